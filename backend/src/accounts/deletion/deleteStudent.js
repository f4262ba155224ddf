import { deleteMedia } from '../../media/mediaFiles.js';
import { deleteDocuments, deleteInPages, deleteWhere } from './deleteDocuments.js';
import { deleteUser } from './deleteUser.js';

function deleteEach(query, deleteDocument) {
  return deleteInPages(query, (references) => Promise.all(references.map(deleteDocument)));
}

export async function deleteStudent(context, studentId) {
  const { db } = context;
  const links = db.collection('links').where('studentId', '==', studentId);

  // These go first, because new documents about the student can be written only while they exist.
  await deleteDocuments(links.where('kind', '==', 'teacher'));
  await deleteWhere(db, ['accessCodes', 'assignments', 'invites', 'parentApprovals'], 'studentId', studentId);

  await deleteWhere(db, ['attempts', 'comments', 'messages', 'practiceWeeks', 'threads'], 'studentId', studentId);
  const liveSessions = db.collection('liveSessions').where('studentId', '==', studentId);
  await deleteEach(liveSessions, (reference) => db.recursiveDelete(reference));
  await deleteEach(db.collection('media').where('ownerId', '==', studentId), ({ id }) => deleteMedia(context, id));
  await deleteUser(context, studentId);

  // A parent's link goes last, because it authorizes repeating an interrupted deletion.
  await deleteDocuments(links);
  return [studentId];
}
