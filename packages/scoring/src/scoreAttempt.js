import { extent, median } from 'd3-array';
import { alignEvents } from './align/alignEvents.js';
import { groupEvents } from './align/groupEvents.js';
import { decodeAudio } from './decode/decodeAudio.js';
import { summarizeAudio } from './features/summarizeAudio.js';
import { judgeNotes } from './judge/judgeNotes.js';
import { judgeTiming } from './judge/judgeTiming.js';
import { roundToDigits } from './numeric.js';
import { selectPassage } from './reference/selectPassage.js';
import { calculateScores } from './score/calculateScores.js';
import { createMarks } from './score/createMarks.js';
import { ScoringError } from './scoringError.js';
import { containsMusic } from './transcribe/containsMusic.js';
import { transcribeAudio } from './transcribe/transcribeAudio.js';

const MAX_MISMATCH = 0.9;

export async function scoreAttempt({ audioPath, reference, tempoPct, barRange, timeRange }) {
  const { profile } = reference;
  const expectedNotes = selectPassage(reference, { barRange, timeRange });
  const samples = await decodeAudio(audioPath);
  const getClearPitch = (note) => (note.confidence >= 0.5 ? note.pitch : undefined);
  const [lowest, highest] = extent(expectedNotes, getClearPitch);
  const range = profile.isOctaveFree
    ? {}
    : { minPitch: Math.min(lowest - 2, Math.max(profile.minPitch, lowest - 7)), maxPitch: highest + 12 };
  let playedNotes = transcribeAudio(samples, { ...profile, ...range });
  if (profile.isOctaveFree) {
    const shift = 12 * Math.round((median(expectedNotes, getClearPitch) - median(playedNotes, getClearPitch)) / 12);
    playedNotes = playedNotes.map((note) => ({ ...note, pitch: note.pitch + shift }));
  }
  const alignment = alignEvents(groupEvents(expectedNotes), groupEvents(playedNotes), 100 / tempoPct);
  if (!(alignment.mismatch <= MAX_MISMATCH)) {
    if (!containsMusic(samples)) throw new ScoringError('no-signal', 'The attempt audio contains no notes');
    throw new ScoringError('no-match', 'The notes of the attempt do not match the reference');
  }
  const runs = alignment.runs.map(judgeTiming);
  const verdicts = judgeNotes(expectedNotes, playedNotes, runs);
  return {
    ...calculateScores({ verdicts, runs, tempoPct }),
    playedTempoPct: roundToDigits(100 / alignment.timeScale, 1),
    noteMarks: createMarks(verdicts, profile),
    ...summarizeAudio(samples),
  };
}
