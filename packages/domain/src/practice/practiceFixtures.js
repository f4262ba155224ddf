// A small piece and attempts on it, for this directory's tests: eight bars of four one-second notes in D major.
const BAR_NOTES = [
  { midi: 62, writtenName: 'D' },
  { midi: 64, writtenName: 'E' },
  { midi: 66, writtenName: 'F♯' },
  { midi: 69, writtenName: 'A' },
];

/** Returns a timeline that plays the written `bars` in order, four seconds each. */
export function buildTimeline(bars) {
  return bars.map((bar, index) => ({ bar, startSec: 4 * index, endSec: 4 * index + 4 }));
}

const timeline = buildTimeline([1, 2, 3, 4, 5, 6, 7, 8]);
const notes = timeline.flatMap(({ bar, startSec }) =>
  BAR_NOTES.map((note, beatIndex) => ({ ...note, bar, startSec: startSec + beatIndex })),
);

export const ENGRAVING = { kind: 'engraving', keyFifths: 2, transposeSemitones: 0, durationSec: 32, timeline, notes };

export const PIANO_ROLL = {
  kind: 'pianoRoll',
  durationSec: 32,
  notes: notes.map(({ midi, startSec }) => ({ midi, startSec })),
};

/** `errors` gives mark fields by note index, and `getAttemptTime` when the note at a reference time was played. */
export function buildScoredAttempt({ errors = {}, getAttemptTime = (timeSec) => timeSec + 2, ...fields } = {}) {
  const noteMarks = notes.map(({ midi, startSec }, noteIndex) => {
    const mark = { type: 'correct', noteIndex, midi, referenceTimeSec: startSec, ...errors[noteIndex] };
    return mark.type === 'missed' ? mark : { playedMidi: midi, attemptTimeSec: getAttemptTime(startSec), ...mark };
  });
  return { state: 'scored', tempoPct: 100, playedTempoPct: 100, barRange: null, timeRange: null, noteMarks, ...fields };
}
