import { deleteBillingRecords } from '../../billing/deleteBillingRecords.js';
import { deleteTeacherContent } from '../../content/deleteContent.js';
import { readRecords } from '../../core/firestoreRecords.js';
import { archiveLink } from '../archiveStudent.js';
import { deleteDocuments, deleteWhere } from './deleteDocuments.js';
import { deleteUser } from './deleteUser.js';

/** Deletes a teacher. The archived links, assignments, attempts, comments and messages stay as the families' history. */
export async function deleteTeacher(context, teacherId) {
  const { db } = context;
  await deleteBillingRecords(context, teacherId);
  // An accepted approval stays, because it lets one parent remove the other.
  const approvals = db.collection('parentApprovals').where('teacherId', '==', teacherId);
  await deleteDocuments(approvals.where('acceptedBy', '==', null));
  await deleteWhere(db, ['invites'], 'teacherId', teacherId);
  for (const link of await readRecords(db.collection('links').where('teacherId', '==', teacherId))) {
    await archiveLink(context, link);
  }
  await deleteTeacherContent(context, teacherId);
  await deleteUser(context, teacherId);
  return [teacherId];
}
