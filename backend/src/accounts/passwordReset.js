import { emailEntrySchema } from '@etudio/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { readRecord } from '../core/firestoreRecords.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { findUserByEmail } from './authUsers.js';
import { buildPasswordResetEmail } from './emails/passwordEmails.js';

const EMAIL_LIMIT = { name: 'passwordResetsByEmail', maxCount: 5, windowMs: millisecondsInHour };
const ADDRESS_LIMIT = { name: 'passwordResetsByAddress', maxCount: 30, windowMs: millisecondsInHour };

// The callable only stores the request, so neither its answer nor its duration tells whether the email has an account.
export const requestPasswordReset = {
  isPublic: true,
  schema: emailEntrySchema,
  async handler(context, { input: { email }, ipAddress }) {
    await consumeRateLimit(context, ADDRESS_LIMIT, ipAddress);
    await consumeRateLimit(context, EMAIL_LIMIT, email);
    await context.db
      .collection('passwordResets')
      .add({ email, deleteAt: new Date(context.getNow() + millisecondsInHour) });
  },
};

/** Emails the link for a stored request. After a failure the trigger repeats it, until the request is swept. */
export async function sendPasswordReset(context, requestId) {
  const reference = context.db.doc(`passwordResets/${requestId}`);
  const request = await readRecord(reference);
  if (!request) return;

  if (await findUserByEmail(context, request.email)) {
    const link = await context.auth.generatePasswordResetLink(request.email);
    await context.mailer.sendEmail(buildPasswordResetEmail({ email: request.email, link }));
  }
  await reference.delete();
}
