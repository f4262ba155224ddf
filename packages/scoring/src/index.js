import { decodeAudio } from './decode/decodeAudio.js';
import { containsSignal } from './features/containsSignal.js';
import { summarizeAudio } from './features/summarizeAudio.js';

export { analyzeReference, REFERENCE_VERSION } from './reference/analyzeReference.js';
export { MAX_MARK_COUNT } from './score/createMarks.js';
export { scoreAttempt } from './scoreAttempt.js';
export { ScoringError } from './scoringError.js';

/** Returns `{ durationSec, waveform, hasSignal }` for a recording that is stored without being scored. */
export async function inspectAudio({ audioPath }) {
  const samples = await decodeAudio(audioPath);
  return { ...summarizeAudio(samples), hasSignal: containsSignal(samples) };
}
