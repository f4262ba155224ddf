import { greatest, least } from 'd3-array';
import { isProbable, MIN_PRESENCE, STRONG_PRESENCE } from '../evidence.js';
import { sliceAround, sliceByStart } from '../numeric.js';
import { isSamePitch, measureInterval } from '../pitch.js';

/** Two onsets this close are simultaneous. */
export const ONSET_RADIUS_SEC = 0.1;
/** A bow takes this long to cross the strings of a chord. */
export const SPREAD_CHORD_SEC = 0.2;
const LONG_NOTE_SEC = 0.3;
/** In semitones. A voice is still moving toward the pitch when a quick note ends. */
const QUICK_SUNG_TOLERANCE = 0.85;
const SEARCH_RADIUS_SEC = 0.13;
/** Includes a faint note, or the rest of a spread chord, at either end of a run. */
const RUN_MARGIN_SEC = 0.8;

function locateRunNotes(expectedNotes, run) {
  const matchByNote = new Map(run.flatMap((match) => match.expected.notes.map((note) => [note, match])));
  const fromSec = run[0].expected.startSec - RUN_MARGIN_SEC;
  const toSec = run.at(-1).expected.startSec + RUN_MARGIN_SEC;
  let index = 0;
  return sliceByStart(expectedNotes, fromSec, toSec).map((note) => {
    while (run[index + 1]?.expected.startSec <= note.startSec) index++;
    const match = matchByNote.get(note);
    const getOffsetSec = ({ expected }) => note.startSec - expected.startSec;
    const anchor = match ?? least(run.slice(index, index + 2), (neighbor) => Math.abs(getOffsetSec(neighbor)));
    return {
      note,
      match,
      startSec: anchor.played.startSec + anchor.timeScale * getOffsetSec(anchor),
      durationSec: anchor.timeScale * note.durationSec,
    };
  });
}

function findPlayedNote(target, playedNotes, radiusSec, { isStruck, hasChords, isVoice }) {
  // Nothing masks a long note of a solo line, so a brief trace of its pitch is a click or an inflection.
  const isExposed = !isStruck && !hasChords && target.durationSec > LONG_NOTE_SEC;
  const minPresence = isExposed ? STRONG_PRESENCE : MIN_PRESENCE;
  const isQuickSungNote = isVoice && target.durationSec <= LONG_NOTE_SEC;
  const hasPitch = (played) =>
    isQuickSungNote ? measureInterval(played, target.note) < QUICK_SUNG_TOLERANCE : isSamePitch(played, target.note);
  return greatest(
    sliceAround(playedNotes, target, radiusSec).filter((played) => hasPitch(played) && played.presence >= minPresence),
    (played) => played.confidence + played.presence - Math.abs(played.startSec - target.startSec) / SPREAD_CHORD_SEC,
  );
}

/** Returns true if the target's played note is clearly nearer to another expected note of the same pitch. */
function isPlayedNoteShared(target, targets) {
  if (!target.played) return false;
  const getDistance = (other) => Math.abs(other.startSec - target.played.startSec);
  return sliceAround(targets, target.played, getDistance(target) - ONSET_RADIUS_SEC * 0.8).some(
    (other) => other.played === target.played && isProbable(other.note),
  );
}

/**
 * Returns targets in time order: where each expected `note` belongs in the attempt (`startSec`, `durationSec`), its
 * event's `match`, and the `played` note of that pitch there. A skipped note has no target, and a repeated one two.
 */
export function locateNotes({ expectedNotes, playedNotes, runs, profile }) {
  const radiusSec = profile.hasChords && !profile.isStruck ? SPREAD_CHORD_SEC : SEARCH_RADIUS_SEC;
  return runs
    .flatMap((run, index) => {
      const fromSec = (runs[index - 1]?.at(-1).played.startSec ?? -Infinity) + radiusSec;
      const toSec = (runs[index + 1]?.[0].played.startSec ?? Infinity) - radiusSec;
      return locateRunNotes(expectedNotes, run).filter(
        ({ match, startSec }) => match || (startSec > fromSec && startSec < toSec),
      );
    })
    .map((target) => ({ ...target, played: findPlayedNote(target, playedNotes, radiusSec, profile) }))
    .sort((a, b) => a.startSec - b.startSec)
    .map((target, _, targets) => ({ ...target, isShared: isPlayedNoteShared(target, targets) }));
}
