import { buildUserFields } from '../src/accounts/accountRecords.js';
import { findUserByEmail, withNewAuthUser, withUnusedEmail } from '../src/accounts/authUsers.js';
import { buildTeacherWelcomeEmail } from '../src/accounts/emails/passwordEmails.js';

function createTeacherAccount(context, { email, name }) {
  const role = 'teacher';
  // The app stores the phone's time zone at the first sign-in.
  const fields = buildUserFields({ role, name, email, timeZone: 'UTC' }, context.getNow());
  return withUnusedEmail(context, email, () =>
    withNewAuthUser(context, { role, email }, (userId) => context.db.doc(`users/${userId}`).create(fields)),
  );
}

/** Creates a teacher with no password and emails a link to set one. For an existing teacher it only emails the link. */
export async function createTeacher(context, { email, name }) {
  const user = await findUserByEmail(context, email);
  if (user && user.role !== 'teacher') throw new Error(`${email} cannot be used for a teacher account`);
  if (!user) await createTeacherAccount(context, { email, name });

  const link = await context.auth.generatePasswordResetLink(email);
  await context.mailer.sendEmail(buildTeacherWelcomeEmail({ email, name, link }));
}
