import { alignEvents } from './align/alignEvents.js';
import { removeDrift } from './align/followSinger.js';
import { groupEvents } from './align/groupEvents.js';
import { isSamePiece } from './align/isSamePiece.js';
import { decodeAudio } from './decode/decodeAudio.js';
import { containsMusic } from './features/classifyAudio.js';
import { summarizeAudio } from './features/summarizeAudio.js';
import { judgeNotes } from './judge/judgeNotes.js';
import { judgeTiming } from './judge/judgeTiming.js';
import { roundToDigits } from './numeric.js';
import { REFERENCE_VERSION } from './reference/analyzeReference.js';
import { selectPassage } from './reference/selectPassage.js';
import { calculateScores } from './score/calculateScores.js';
import { createMarks } from './score/createMarks.js';
import { ScoringError } from './scoringError.js';
import { transcribeAttempt } from './transcribe/transcribeAttempt.js';

/** Speech or noise can agree with this many events by chance. */
const MAX_CHANCE_MATCH_COUNT = 12;

function assertValidOptions({ reference, tempoPct }) {
  if (!(reference.version <= REFERENCE_VERSION)) {
    throw new RangeError(`reference.version must be at most ${REFERENCE_VERSION}, received ${reference.version}`);
  }
  if (!(Number.isFinite(tempoPct) && tempoPct > 0))
    throw new RangeError(`tempoPct must be a positive number, received ${tempoPct}`);
}

function assertRecognized({ samples, profile, runs, expectedEvents, playedEvents }) {
  const isMatch = isSamePiece(runs, expectedEvents, playedEvents);
  if (isMatch && runs.flat().length > MAX_CHANCE_MATCH_COUNT) return;
  if (!containsMusic(samples, profile)) throw new ScoringError('no-signal', 'The attempt audio contains no notes');
  if (!isMatch) throw new ScoringError('no-match', 'The notes of the attempt do not match the reference');
}

/**
 * Scores the recording at `audioPath` against `reference` played at `tempoPct`, optionally within `barRange` or
 * `timeRange`. Returns `{ pitch, rhythm, tempo, playedTempoPct, noteMarks, durationSec, waveform }`.
 */
export async function scoreAttempt({ audioPath, reference, tempoPct, barRange, timeRange }) {
  assertValidOptions({ reference, tempoPct });
  const expectedNotes = selectPassage(reference, { barRange, timeRange });
  const samples = await decodeAudio(audioPath);
  const { playedNotes, profile } = transcribeAttempt(samples, reference.profile, expectedNotes);

  const expectedEvents = groupEvents(expectedNotes);
  const playedEvents = groupEvents(playedNotes);
  const alignment = alignEvents(expectedEvents, playedEvents, 100 / tempoPct);
  assertRecognized({ samples, profile: reference.profile, runs: alignment.runs, expectedEvents, playedEvents });

  const runs = judgeTiming(alignment.runs);
  const tunedNotes = profile.isVoice ? removeDrift(playedNotes, runs) : playedNotes;
  const verdicts = judgeNotes({ expectedNotes, playedNotes: tunedNotes, runs, profile });
  return {
    ...calculateScores({ verdicts, runs, tempoPct }),
    playedTempoPct: roundToDigits(100 / alignment.timeScale, 1),
    noteMarks: createMarks(verdicts, profile),
    ...summarizeAudio(samples),
  };
}
