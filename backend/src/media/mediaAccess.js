import { isInLibrary } from '@etudio/domain';
import { canReadStudentRecord } from '../core/access.js';
import { readRecord, readRecords } from '../core/firestoreRecords.js';

const CONTENT_MEDIA_FIELDS = [
  'referenceMediaId',
  'scorePdfMediaId',
  'notationMediaId',
  'incipitMediaId',
  'feedbackRefId',
];

/** Returns the attempt or content record that `media` belongs to, or null when no such record names it. */
export async function readMediaParent(db, media, transaction) {
  const parent = await readRecord(db.doc(`${media.parentCollection}/${media.parentId}`), transaction);
  const mediaFields = media.parentCollection === 'attempts' ? ['audioMediaId'] : CONTENT_MEDIA_FIELDS;
  return mediaFields.some((field) => parent?.[field] === media.id) ? parent : null;
}

async function hasAssignment(db, contentId, userField, userId) {
  const query = db.collection('assignments').where('contentId', '==', contentId).where(userField, '==', userId);
  return !(await query.select().limit(1).get()).empty;
}

async function canReadThroughAssignment(db, caller, contentId) {
  if (caller.role === 'teacher') return hasAssignment(db, contentId, 'teacherId', caller.id);
  if (caller.role === 'student') return hasAssignment(db, contentId, 'studentId', caller.id);

  const childLinks = await readRecords(db.collection('links').where('parentId', '==', caller.id));
  const results = await Promise.all(
    childLinks.map((link) => hasAssignment(db, contentId, 'studentId', link.studentId)),
  );
  return results.includes(true);
}

export async function canReadMedia(context, caller, media) {
  if (media.kind === 'analysis') return false;
  if (media.ownerId === caller.id) return true;

  const parent = await readMediaParent(context.db, media);
  if (!parent) return false;
  if (media.parentCollection === 'attempts') return canReadStudentRecord(context, caller, parent);
  return isInLibrary(parent, caller.id) || canReadThroughAssignment(context.db, caller, parent.id);
}

/** A recording's attempt exists before the upload; a content document is created after its files are verified. */
export async function canUploadMedia({ db }, caller, { mediaId, kind, parentCollection, parentId }) {
  const parent = await readRecord(db.doc(`${parentCollection}/${parentId}`));
  if (parentCollection === 'attempts') {
    return kind === 'audio' && parent?.studentId === caller.id && parent.audioMediaId === mediaId;
  }
  return caller.role === 'teacher' && (!parent || parent.ownerId === caller.id);
}

/** Returns whether a media record has the owner, kind and parent that `expected` names. */
export function matchesMedia(media, expected) {
  return ['ownerId', 'kind', 'parentCollection', 'parentId'].every((field) => media[field] === expected[field]);
}
