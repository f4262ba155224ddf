import { randomUUID } from 'node:crypto';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { inviteStudent, readInviteCode } from '@etudio/dev/fixtures/invites.js';
import { TEST_PASSWORD } from '@etudio/dev/fixtures/people.js';
import { createTestStudio } from './testStudio.js';

export const ADULT_BIRTH_DATE = '1990-06-01';

export function rejectWithOutage() {
  return Promise.reject(new Error('service is down'));
}

/** Returns the id of the user whom a custom token signs in. */
export function readTokenUserId(customToken) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

/** Returns a test studio whose mailer appends to `sentEmails`, with shorthands for the steps of an invite. */
export async function createAccountStudio() {
  const sentEmails = [];
  const studio = await createTestStudio({
    mailer: { sendEmail: async (email) => sentEmails.push(email) },
    accessCodeSecret: 'test-secret',
    invitePageUrl: 'https://functions.etudio.test/invite',
  });
  const { context, teacher, student, parent } = studio;

  function requestParentInvite(email = 'second@example.com') {
    return callAs(context, teacher, 'requestParentInvite', { requestId: randomUUID(), studentId: student.id, email });
  }

  async function sendParentInvite({ email, approver = parent } = {}) {
    const { inviteId } = await requestParentInvite(email);
    await callAs(context, approver, 'approveParentInvite', { inviteId });
    return { inviteId, code: readInviteCode(sentEmails.at(-1)) };
  }

  function acceptInvite(code, input) {
    const account = { name: 'Linh Nguyen', password: TEST_PASSWORD, timeZone: 'Europe/Oslo', hasConsent: true };
    return callAs(context, null, 'acceptInviteWithNewAccount', { code, ...account, ...input });
  }

  async function addSecondParent(options) {
    const { inviteId, code } = await sendParentInvite(options);
    const { userId } = await acceptInvite(code);
    return { inviteId, secondParent: { id: userId, role: 'parent' } };
  }

  async function countDocuments(collection, field, value) {
    return (await context.db.collection(collection).where(field, '==', value).get()).size;
  }

  return {
    ...studio,
    sentEmails,
    sendInvite: (options) => inviteStudent(context, { teacher, ...options }),
    previewCode: (code, user = null) => callAs(context, user, 'previewCode', { code }),
    countAuthUsers: async () => (await context.auth.listUsers()).users.length,
    acceptInvite,
    addSecondParent,
    countDocuments,
    requestParentInvite,
    sendParentInvite,
  };
}
