import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { readRecords } from '../core/firestoreRecords.js';

/** Returns `{ teacherLinks, parentLinks }` of a student. `transaction` is optional. */
export async function readStudentLinks(db, studentId, transaction) {
  const links = await readRecords(db.collection('links').where('studentId', '==', studentId), transaction);
  return {
    teacherLinks: links.filter((link) => link.kind === 'teacher'),
    parentLinks: links.filter((link) => link.kind === 'parent'),
  };
}

/** Ends a parent's access to a child and returns true, or returns false when the child would be left with no parent. */
export function unlinkParent(db, { parentId, studentId }) {
  return db.runTransaction(async (transaction) => {
    const { teacherLinks, parentLinks } = await readStudentLinks(db, studentId, transaction);
    const parentLink = parentLinks.find((link) => link.parentId === parentId);
    if (!parentLink) return true;
    if (parentLinks.length === 1) return false;

    transaction.delete(db.doc(`links/${parentLink.id}`));
    for (const { id } of teacherLinks) {
      transaction.update(db.doc(`links/${id}`), new FieldPath('parentNames', parentId), FieldValue.delete());
    }
    return true;
  });
}
