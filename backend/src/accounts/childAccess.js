// A child has no email or password, and signs in only with a custom token that a parent asks for.
import { CHILD_CODE_LIFETIME_MINUTES, codeEntrySchema, idSchema } from '@etudio/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { requireParentLink } from '../core/access.js';
import { createRefusal } from '../core/errors.js';
import { readRecord } from '../core/firestoreRecords.js';
import { deleteDeviceTokens } from '../notifications/deviceTokens.js';
import { createAccessCode, requireAccessCode } from './accessCodes.js';

/** Returns a callable for a parent of `input.studentId`, whose handler is `handleRequest(context, parentLink)`. */
function defineParentCallable(handleRequest) {
  return {
    roles: ['parent'],
    schema: z.object({ studentId: idSchema }),
    handler: async (context, { caller, input }) =>
      handleRequest(context, await requireParentLink(context, caller.id, input.studentId)),
  };
}

async function expireChildCodes({ db, getNow }, transaction, studentId) {
  const query = db.collection('accessCodes').where('studentId', '==', studentId).where('isUsed', '==', false);
  const { docs } = await transaction.get(query.select());
  for (const { ref } of docs) transaction.update(ref, { expiresAt: new Date(getNow()) });
}

export function requireUsableChildCode(accessCode, now) {
  if (accessCode.isUsed) throw createRefusal('failed-precondition', 'child-code-used', 'code was already redeemed');
  if (now >= accessCode.expiresAt) throw createRefusal('failed-precondition', 'child-code-expired', 'code has expired');
}

/** Ends every session and unused code of a child. `signedOutAt` tells an open app to check its credentials at once. */
export async function revokeChildSessions(context, studentId) {
  const { auth, db, getNow } = context;
  await auth.revokeRefreshTokens(studentId);
  await deleteDeviceTokens(context, studentId);
  await db.runTransaction(async (transaction) => {
    await expireChildCodes(context, transaction, studentId);
    transaction.update(db.doc(`users/${studentId}`), { signedOutAt: new Date(getNow()) });
  });
}

export const createChildToken = defineParentCallable(async ({ auth }, { studentId }) => ({
  customToken: await auth.createCustomToken(studentId),
}));

export const createChildCode = defineParentCallable((context, { studentId }) =>
  context.db.runTransaction(async (transaction) => {
    await expireChildCodes(context, transaction, studentId);
    const expiresAt = context.getNow() + CHILD_CODE_LIFETIME_MINUTES * millisecondsInMinute;
    const fields = { kind: 'childSignIn', studentId, isUsed: false, expiresAt: new Date(expiresAt) };
    return { code: createAccessCode(context, transaction, fields), expiresAt };
  }),
);

export const signOutChild = defineParentCallable((context, { studentId }) => revokeChildSessions(context, studentId));

export const redeemChildCode = {
  isPublic: true,
  schema: codeEntrySchema,
  async handler(context, { input: { code }, ipAddress }) {
    const { auth, db, getNow } = context;
    const { id, studentId } = await requireAccessCode(context, { code, kind: 'childSignIn', ipAddress });
    // Signed first, so that a failure to sign leaves the code usable.
    const customToken = await auth.createCustomToken(studentId);
    await db.runTransaction(async (transaction) => {
      const reference = db.doc(`accessCodes/${id}`);
      requireUsableChildCode(await readRecord(reference, transaction), getNow());
      transaction.update(reference, { isUsed: true });
    });
    return { customToken };
  },
};
