import { createId } from '../../utils/ids';
import { deletePath, getRecordingPath } from '../media/mediaPaths';

/**
 * Moves a finished recording into the profile's directory and queues it. `attempt` holds the fields that the student
 * writes, and `title` names the piece in the list of unsent writes. Resolves with the attempt's id once both are stored.
 */
export async function queueRecording({ userId, files, writeQueue }, { uri, title, attempt }) {
  const id = createId();
  const filePath = getRecordingPath(userId, id);
  const sizeBytes = await files.getSize(uri);
  await files.moveToPath(uri, filePath);
  return writeQueue.enqueue({ id, kind: 'attempt', payload: { attempt, title, filePath, sizeBytes } });
}

/** Removes a queue entry, and its recording when it has one. */
export async function discardQueuedWrite({ files, writeQueue }, entry) {
  if (entry.kind === 'attempt') await writeQueue.enqueue({ kind: 'attemptDeletion', payload: { attemptId: entry.id } });
  await writeQueue.discardEntry(entry.id);
  if (entry.payload.filePath) await deletePath(files, entry.payload.filePath);
}
