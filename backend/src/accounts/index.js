import { convertToRecord } from '@etudio/domain';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { deleteExpiredDocuments, expireInvites } from './accountJobs.js';
import { archiveStudent, restoreStudent } from './archiveStudent.js';
import { createChildCode, createChildToken, redeemChildCode, signOutChild } from './childAccess.js';
import { deleteAccount, deleteChildAccount } from './deletion/deleteAccount.js';
import { getAccountStatus } from './deletion/getAccountStatus.js';
import { acceptInviteWithNewAccount, acceptInviteWithOwnAccount } from './invites/acceptInvite.js';
import { createInvite } from './invites/createInvite.js';
import { resendInvite, revokeInvite } from './invites/manageInvite.js';
import { approveParentInvite, declineParentInvite, requestParentInvite } from './invites/parentInvites.js';
import { serveInvitePage } from './invites/serveInvitePage.js';
import { requestPasswordReset, sendPasswordReset } from './passwordReset.js';
import { previewCode } from './previewCode.js';
import { refreshUserCopies } from './refreshUserCopies.js';

export default {
  callables: {
    acceptInviteWithNewAccount,
    acceptInviteWithOwnAccount,
    approveParentInvite,
    archiveStudent,
    createChildCode,
    createChildToken,
    createInvite,
    declineParentInvite,
    deleteAccount,
    deleteChildAccount,
    getAccountStatus,
    previewCode,
    redeemChildCode,
    requestParentInvite,
    requestPasswordReset,
    resendInvite,
    restoreStudent,
    revokeInvite,
    signOutChild,
  },
  jobs: {
    expireInvites: { schedule: 'every 60 minutes', run: expireInvites },
    deleteExpiredDocuments: { schedule: 'every 60 minutes', run: deleteExpiredDocuments },
  },
  functions: {
    invitePage: (getContext) => onRequest((request, response) => serveInvitePage(getContext(), response)),
    sendPasswordReset: (getContext) =>
      onDocumentCreated({ document: 'passwordResets/{requestId}', retry: true }, ({ params }) =>
        sendPasswordReset(getContext(), params.requestId),
      ),
    refreshUserCopies: (getContext) =>
      onDocumentUpdated({ document: 'users/{userId}', retry: true }, ({ data }) =>
        refreshUserCopies(getContext(), { before: convertToRecord(data.before), after: convertToRecord(data.after) }),
      ),
  },
};
