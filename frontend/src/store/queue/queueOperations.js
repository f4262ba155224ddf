import { markAssignmentReviewed } from '../../api/assignmentService';
import { createAttempt, deleteUnsentAttempt, requestScoring } from '../../api/attemptService';
import { createComment } from '../../api/commentService';
import { createContent, updateContent } from '../../api/contentService';
import { createMessage } from '../../api/messageService';
import { updateUser } from '../../api/peopleService';

async function sendAttempt(
  { client, files, mediaStore, mediaCache },
  { id, payload: { attempt, filePath, sizeBytes } },
) {
  await createAttempt(client, id, attempt);
  // The uri is null on a repeat after the last step; the server's copy is then verified and nothing is uploaded.
  const uri = await files.findUri(filePath);
  await mediaStore.upload({ id, uri, sizeBytes, parentCollection: 'attempts', parentId: id }, 'audio');
  await requestScoring(client, id);
  if (uri) await mediaCache.adoptRecording(id, uri);
}

async function sendAudioOnlyContent({ client, files, mediaStore, mediaCache }, { id: contentId, payload }) {
  const { title, instrument, level, referenceMediaId, filePath, sizeBytes } = payload;
  const uri = await files.findUri(filePath);
  const file = { id: referenceMediaId, uri, sizeBytes, parentCollection: 'content', parentId: contentId };
  await mediaStore.upload(file, 'audio');
  await createContent(client, { contentId, source: 'audioOnly', title, instrument, level, referenceMediaId });
  if (uri) await mediaCache.adoptRecording(referenceMediaId, uri);
}

/** How each kind of queue entry is sent: `(session, entry) => Promise`. Each can be repeated after any failure. */
const OPERATIONS_BY_KIND = {
  attempt: sendAttempt,
  attemptDeletion: ({ client }, { payload }) => deleteUnsentAttempt(client, payload.attemptId),
  attemptRetry: ({ client }, { payload }) => requestScoring(client, payload.attemptId),
  comment: ({ client }, { id, payload }) => createComment(client, id, payload),
  content: sendAudioOnlyContent,
  contentUpdate: ({ client }, { payload }) => updateContent(client, payload),
  message: ({ client }, { id, payload }) => createMessage(client, id, payload),
  review: ({ client }, { payload }) => markAssignmentReviewed(client, payload.assignmentId),
  userUpdate: ({ client, userId }, { payload }) => updateUser(client, userId, payload),
};

export function sendQueueEntry(session, entry) {
  return OPERATIONS_BY_KIND[entry.kind](session, entry);
}
