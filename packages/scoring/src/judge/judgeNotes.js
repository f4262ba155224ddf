import { greatest, least } from 'd3-array';
import { isOvertoneOf, isSamePitch } from '../align/comparePitches.js';
import { sliceByStart } from '../numeric.js';

const SEARCH_RADIUS_SEC = 0.13;
const MIN_PRESENCE = 0.3;
const MIN_WRONG_CONFIDENCE = 0.4;
const MIN_ERROR_CONFIDENCE = 0.85;

function locateNotes(expectedNotes, runs) {
  const located = [];
  for (const run of runs) {
    const own = new Map(run.flatMap((match) => match.expected.notes.map((note) => [note, match])));
    let index = 0;
    for (const note of sliceByStart(
      expectedNotes,
      run[0].expected.startSec - 0.2,
      run.at(-1).expected.startSec + 0.2,
    )) {
      while (run[index + 1]?.expected.startSec <= note.startSec) index++;
      const anchor =
        own.get(note) ??
        least(run.slice(index, index + 2), (match) => Math.abs(match.expected.startSec - note.startSec));
      located.push({
        note,
        match: own.get(note),
        startSec: anchor.played.startSec + anchor.timeScale * (note.startSec - anchor.expected.startSec),
        durationSec: note.durationSec * anchor.timeScale,
      });
    }
  }
  return located.sort((a, b) => a.startSec - b.startSec);
}

export function judgeNotes(expectedNotes, playedNotes, runs) {
  const targets = locateNotes(expectedNotes, runs);
  const near = (items, { startSec }, radius = SEARCH_RADIUS_SEC) =>
    sliceByStart(items, startSec - radius, startSec + radius);
  const isExplained = (played) =>
    near(targets, played).some(
      ({ note }) =>
        (isSamePitch(note, played) && note.presence >= MIN_PRESENCE) ||
        (note.confidence >= 0.5 && (isOvertoneOf(played, note) || isOvertoneOf(note, played))),
    );
  const unexplained = playedNotes.filter((played) => played.confidence >= MIN_WRONG_CONFIDENCE && !isExplained(played));
  const claimed = new Set();
  const verdicts = new Map();
  for (const target of targets) {
    const { note, match } = target;
    if (note.noteIndex === null) continue;
    const played = greatest(
      near(playedNotes, target).filter((other) => isSamePitch(note, other) && other.presence >= MIN_PRESENCE),
      (other) => other.confidence + other.presence - Math.abs(other.startSec - target.startSec),
    );
    const rival = least(
      near(unexplained, target).filter((other) => !claimed.has(other)),
      (other) => Math.abs(other.pitch - note.pitch) - other.confidence,
    );
    const isMasked = near(targets, target).some(
      (other) => other.note.confidence >= 0.5 && isOvertoneOf(note, other.note),
    );
    const isHeld = sliceByStart(playedNotes, target.startSec - 8, target.startSec + target.durationSec / 2).some(
      (other) =>
        isSamePitch(note, other) &&
        other.presence > 0.9 &&
        other.startSec + other.durationSec > target.startSec + target.durationSec / 2,
    );
    let verdict = { type: 'correct', played, startSec: played?.startSec ?? target.startSec };
    if (
      rival &&
      ((!played && match) ||
        (Math.abs(rival.pitch - note.pitch) < 2.6 && rival.confidence > (played?.confidence ?? 0) + 0.4))
    ) {
      claimed.add(rival);
      verdict = { type: 'wrongPitch', played: rival, startSec: rival.startSec };
    } else if (!played && !isMasked && !isHeld && note.confidence >= MIN_ERROR_CONFIDENCE) verdict = { type: 'missed' };
    else if (match?.isMistimed && Math.min(match.played.confidence, match.expected.confidence) >= 0.5)
      verdict.type = match.deviationSec < 0 ? 'early' : 'late';
    verdicts.set(note, verdict);
  }
  return [
    ...expectedNotes
      .filter((note) => note.noteIndex !== null)
      .map((note) => ({ expected: note, ...(verdicts.get(note) ?? { type: 'missed' }) })),
    ...unexplained
      .filter((played) => !claimed.has(played) && played.confidence >= MIN_ERROR_CONFIDENCE)
      .map((played) => ({ type: 'extra', played, startSec: played.startSec })),
  ];
}
