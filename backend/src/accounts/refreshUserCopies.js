import { readUser } from '../core/firestoreRecords.js';

/** Returns each `{ query, fields }`: documents that hold a copy of something in `user`, and the copy's current value. */
function listCopies(db, { id, role, name, timeZone }) {
  const queryBy = (collection, field) => db.collection(collection).where(field, '==', id);
  const parentNameField = `parentNames.${id}`;
  const copiesByRole = {
    teacher: [
      { query: queryBy('links', 'teacherId'), fields: { teacherName: name } },
      { query: queryBy('assignments', 'teacherId').where('open', '==', true), fields: { teacherName: name } },
      { query: queryBy('parentApprovals', 'teacherId'), fields: { teacherName: name } },
      { query: queryBy('content', 'ownerId'), fields: { ownerName: name } },
      { query: queryBy('lessonShares', 'toTeacherId'), fields: { toTeacherName: name } },
    ],
    student: [
      { query: queryBy('links', 'studentId'), fields: { studentName: name, studentTimeZone: timeZone } },
      { query: queryBy('invites', 'studentId'), fields: { studentName: name } },
      { query: queryBy('parentApprovals', 'studentId'), fields: { studentName: name } },
    ],
    parent: [
      { query: queryBy('links', 'parentId'), fields: { parentName: name } },
      { query: db.collection('links').where(parentNameField, '!=', name), fields: { [parentNameField]: name } },
    ],
  };
  return copiesByRole[role];
}

/** Carries a change of a user's name or time zone, from the record `before` to `after`, into the copies of them. */
export async function refreshUserCopies({ db }, { before, after }) {
  if (before.name === after.name && before.timeZone === after.timeZone) return;

  await db.runTransaction(async (transaction) => {
    // Events arrive in any order, so the copies are made from the current document.
    const user = await readUser(db, after.id, transaction);
    if (!user) return;
    const updates = await Promise.all(
      listCopies(db, user).map(async ({ query, fields }) => {
        const { docs } = await transaction.get(query.select());
        return docs.map(({ ref }) => ({ ref, fields }));
      }),
    );
    for (const { ref, fields } of updates.flat()) transaction.update(ref, fields);
  });
}
