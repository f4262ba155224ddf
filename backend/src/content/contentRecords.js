import { isInLibrary } from '@etudio/domain';
import { createRefusal } from '../core/errors.js';
import { readRecord, readRecords } from '../core/firestoreRecords.js';

const DEFAULT_FIELDS = {
  publisher: null,
  composer: null,
  bpm: null,
  beatsPerBar: 4,
  durationSec: null,
  firstBar: null,
  lastBar: null,
  scorePdfMediaId: null,
  notationMediaId: null,
  incipitMediaId: null,
  waveform: null,
  feedbackEnabled: false,
  feedbackRefId: null,
  copiedFromId: null,
};

/** Returns the fields of a new, unshared content document of the user record `owner`. */
export function buildContentFields(owner, fields, now) {
  return {
    ...DEFAULT_FIELDS,
    ...fields,
    ownerId: owner.id,
    ownerName: owner.name,
    sharedWithIds: [],
    archived: false,
    createdAt: new Date(now),
  };
}

/** One refusal covers missing content and another teacher's, so that a caller cannot tell them apart. */
export function createContentUnavailableRefusal(contentId) {
  return createRefusal('not-found', 'content-unavailable', `content ${contentId} is not available to the caller`);
}

/** Returns the content record that `ownerId` owns, or null when it does not exist. Refuses anyone else's. */
export async function readOwnContent(db, { contentId, ownerId }, transaction) {
  const content = await readRecord(db.doc(`content/${contentId}`), transaction);
  if (content && content.ownerId !== ownerId) throw createContentUnavailableRefusal(contentId);
  return content;
}

/** Returns the content record if it is in the library of `teacherId` and processed, or throws. */
export async function requireReadyContent(db, { contentId, teacherId }, transaction) {
  const content = await readRecord(db.doc(`content/${contentId}`), transaction);
  if (!content || content.archived || !isInLibrary(content, teacherId)) {
    throw createContentUnavailableRefusal(contentId);
  }
  if (content.processing !== 'ready') {
    const message = `processing of content ${contentId} must be ready, received ${content.processing}`;
    throw createRefusal('failed-precondition', 'content-not-ready', message);
  }
  return content;
}

/** Returns whether any teacher has ever assigned `contentId`. */
export async function isContentAssigned(db, contentId, transaction) {
  const query = db.collection('assignments').where('contentId', '==', contentId).select().limit(1);
  return (await readRecords(query, transaction)).length > 0;
}
