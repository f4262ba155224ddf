import { canShareContent, idSchema, MAX_SHARE_COUNT } from '@etudio/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createRefusal } from '../core/errors.js';
import { readRecord, readUser } from '../core/firestoreRecords.js';
import { createContentUnavailableRefusal, requireReadyContent } from './contentRecords.js';

const shareSchema = z.object({ contentId: idSchema, teacherId: idSchema });

function getShareReference(db, { contentId, teacherId }) {
  return db.doc(`lessonShares/${contentId}_${teacherId}`);
}

/** Throws unless `user`, a user record or null, is a teacher other than the caller. */
export function requireColleague(user, caller) {
  // A student's or a parent's account gets the same refusal as no account.
  if (user?.role !== 'teacher') throw createRefusal('not-found', 'teacher-not-found', 'the user is not a teacher');
  if (user.id === caller.id) throw createRefusal('invalid-argument', 'share-with-self', 'the teacher is the caller');
}

function requireShareable(content, { ownerId, teacherId }) {
  if (!canShareContent(content, ownerId)) {
    const message = `content ${content.id} is not an original of teacher ${ownerId}`;
    throw createRefusal('permission-denied', 'content-not-shareable', message);
  }
  if (content.sharedWithIds.filter((id) => id !== teacherId).length >= MAX_SHARE_COUNT) {
    throw createRefusal(
      'failed-precondition',
      'too-many-shares',
      `content ${content.id} has ${MAX_SHARE_COUNT} shares`,
    );
  }
}

export const shareContent = {
  roles: ['teacher'],
  schema: shareSchema,
  async handler({ db, getNow }, { caller, input: { contentId, teacherId } }) {
    const colleague = await readUser(db, teacherId);
    requireColleague(colleague, caller);
    await db.runTransaction(async (transaction) => {
      const content = await requireReadyContent(db, { contentId, teacherId: caller.id }, transaction);
      requireShareable(content, { ownerId: caller.id, teacherId });
      if (content.sharedWithIds.includes(teacherId)) return;

      transaction.update(db.doc(`content/${contentId}`), { sharedWithIds: FieldValue.arrayUnion(teacherId) });
      transaction.set(getShareReference(db, { contentId, teacherId }), {
        contentId,
        fromTeacherId: caller.id,
        toTeacherId: teacherId,
        toTeacherName: colleague.name,
        sharedAt: new Date(getNow()),
      });
    });
  },
};

export function removeShare(db, transaction, { contentId, teacherId }) {
  transaction.update(db.doc(`content/${contentId}`), { sharedWithIds: FieldValue.arrayRemove(teacherId) });
  transaction.delete(getShareReference(db, { contentId, teacherId }));
}

/** Ends the share with `teacherId`. Either of its two teachers can end it. */
export const unshareContent = {
  roles: ['teacher'],
  schema: shareSchema,
  async handler({ db }, { caller, input }) {
    await db.runTransaction(async (transaction) => {
      const share = await readRecord(getShareReference(db, input), transaction);
      if (!share) return;
      const isParticipant = [share.fromTeacherId, share.toTeacherId].includes(caller.id);
      if (!isParticipant) throw createContentUnavailableRefusal(input.contentId);
      removeShare(db, transaction, input);
    });
  },
};
