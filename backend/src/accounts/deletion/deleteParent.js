import { readRecords } from '../../core/firestoreRecords.js';
import { buildLastMessage, queryThreadMessages } from '../../messages/threadRecords.js';
import { revokeChildSessions } from '../childAccess.js';
import { unlinkParent } from '../familyLinks.js';
import { closeInvite, getApprovalReference } from '../invites/inviteRecords.js';
import { deleteWhere } from './deleteDocuments.js';
import { deleteStudent } from './deleteStudent.js';
import { deleteUser } from './deleteUser.js';

async function deleteMessages(db, senderId) {
  await deleteWhere(db, ['messages'], 'senderId', senderId);
  for (const thread of await readRecords(db.collection('threads').where('lastMessage.senderId', '==', senderId))) {
    const reference = db.doc(`threads/${thread.id}`);
    const [message] = await readRecords(queryThreadMessages(db, thread).limit(1));
    if (message) {
      await reference.update({ lastMessage: buildLastMessage(message) });
    } else {
      await reference.delete();
    }
  }
}

/** Parents who have joined stay linked; an invite that is still open loses its approval. */
function withdrawApprovals(db, parentId) {
  const query = db.collection('parentApprovals').where('approvedBy', '==', parentId);
  return db.runTransaction(async (transaction) => {
    for (const { id, acceptedBy } of await readRecords(query, transaction)) {
      if (acceptedBy) transaction.delete(getApprovalReference(db, id));
      else closeInvite(db, transaction, id, 'declined');
    }
  });
}

/** Deletes a parent and each child who has no other parent. Returns the ids of the deleted users. */
export async function deleteParent(context, parentId) {
  const { db } = context;
  await withdrawApprovals(db, parentId);

  const deletedUserIds = [parentId];
  for (const link of await readRecords(db.collection('links').where('parentId', '==', parentId))) {
    const hasOtherParent = await unlinkParent(db, link);
    // This parent's phones may hold the profile of a child who stays.
    if (hasOtherParent) await revokeChildSessions(context, link.studentId);
    else deletedUserIds.push(...(await deleteStudent(context, link.studentId)));
  }

  await deleteMessages(db, parentId);
  await deleteWhere(db, ['invites', 'parentApprovals'], 'acceptedBy', parentId);
  await deleteUser(context, parentId);
  return deletedUserIds;
}
