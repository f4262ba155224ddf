import { createRefusal } from '../core/errors.js';

/** Returns the final refusal of a file's size or content. */
export function createFileRefusal(reason, message) {
  return createRefusal('invalid-argument', reason, message);
}

/** One refusal covers a missing file and a forbidden one, so that a caller cannot tell them apart. */
export function createUnavailableRefusal(mediaId) {
  return createRefusal('permission-denied', 'media-unavailable', `media ${mediaId} is not available to the caller`);
}

/** The phone's write queue repeats an upload after `aborted`. */
export function createIncompleteUploadRefusal(mediaId) {
  return createRefusal('aborted', 'upload-incomplete', `media ${mediaId} has no complete upload`);
}
