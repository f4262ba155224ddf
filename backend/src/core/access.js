import { getParentLinkId, getTeacherLinkId, hasEntitlement } from '@etudio/domain';
import { createRefusal } from './errors.js';
import { readRecord } from './firestoreRecords.js';

export async function requireSubscription({ db, getNow }, teacherId) {
  const subscription = await readRecord(db.doc(`subscriptions/${teacherId}`));
  if (!hasEntitlement(subscription, getNow())) {
    throw createRefusal('permission-denied', 'subscription-required', `teacher ${teacherId} has no entitlement`);
  }
}

/** Returns the active link between `teacherId` and `studentId`, or throws. */
export async function requireTeacherLink({ db }, teacherId, studentId) {
  const link = await readRecord(db.doc(`links/${getTeacherLinkId(teacherId, studentId)}`));
  if (!link?.active) {
    throw createRefusal('permission-denied', 'not-linked', `teacher ${teacherId} has no active link to ${studentId}`);
  }
  return link;
}

function readParentLink(db, parentId, studentId) {
  return readRecord(db.doc(`links/${getParentLinkId(parentId, studentId)}`));
}

/** Returns the link between `parentId` and `studentId`, or throws. */
export async function requireParentLink({ db }, parentId, studentId) {
  const link = await readParentLink(db, parentId, studentId);
  if (!link) throw createRefusal('permission-denied', 'not-linked', `parent ${parentId} has no link to ${studentId}`);
  return link;
}

/** Returns whether `caller` is the teacher, the student or a parent of the student that `record` is about. */
export async function canReadStudentRecord({ db }, caller, record) {
  if (caller.role === 'teacher') return record.teacherId === caller.id;
  if (caller.role === 'student') return record.studentId === caller.id;
  return (await readParentLink(db, caller.id, record.studentId)) !== null;
}
