import { decodeAudio } from './decode/decodeAudio.js';
import { summarizeAudio } from './features/summarizeAudio.js';

export { analyzeReference, REFERENCE_VERSION } from './reference/analyzeReference.js';
export { scoreAttempt } from './scoreAttempt.js';
export { ScoringError } from './scoringError.js';

/** Returns `{ durationSec, waveform }` for a recording that is stored without being scored. */
export async function inspectAudio({ audioPath }) {
  return summarizeAudio(await decodeAudio(audioPath));
}
