// A draft is a teacher's finished recording that is not saved yet. Its file name holds all of its data, so that moving
// the file is the only write: no crash, restart or sign-out can separate a recording from its description.
import { createId } from '../../utils/ids';
import { selectQueueEntries } from '../queue/queueSlice';
import { getRecordingDirectory, getRecordingPath } from './mediaPaths';

const DRAFT_MEDIA_ID = /reference_([\da-f-]+)_(\d+)/;

function parseDraft({ path, sizeBytes }) {
  const [referenceMediaId, contentId, durationText] = path.match(DRAFT_MEDIA_ID);
  return { contentId, referenceMediaId, durationSec: Number(durationText), filePath: path, sizeBytes };
}

/** Moves a finished recording into the profile's directory, and returns its draft. */
export async function storeRecordingDraft({ userId, files }, { uri, durationSec }) {
  const path = getRecordingPath(userId, `reference_${createId()}_${Math.floor(durationSec)}`);
  const sizeBytes = await files.getSize(uri);
  await files.moveToPath(uri, path);
  return parseDraft({ path, sizeBytes });
}

/** Returns the profile's draft, or null when it has none. */
export async function findRecordingDraft({ userId, files, store }) {
  const queuedIds = selectQueueEntries(store.getState()).map(({ id }) => id);
  const recordings = await files.listFiles(getRecordingDirectory(userId));
  const drafts = recordings.filter(({ path }) => DRAFT_MEDIA_ID.test(path)).map(parseDraft);
  return drafts.find(({ contentId }) => !queuedIds.includes(contentId)) ?? null;
}

/** Queues `draft` as audio-only content with `details`, `{ title, instrument, level }`. */
export function queueRecordingDraft({ writeQueue }, { contentId, ...recording }, details) {
  return writeQueue.enqueue({ id: contentId, kind: 'content', payload: { ...recording, ...details } });
}
