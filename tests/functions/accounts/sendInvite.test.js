import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expireInvites } from '@etudio/backend/src/accounts/accountJobs.js';
import { readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { readInviteCode } from '@etudio/dev/fixtures/invites.js';
import { millisecondsInDay } from 'date-fns/constants';
import { assertFields } from '../../support/assertFields.js';
import { ADULT_BIRTH_DATE, createAccountStudio, rejectWithOutage } from '../../support/testAccounts.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';

const BOTH_EMAILS = { email: 'student@example.com', parentEmail: 'parent@example.com' };

const RECIPIENT_CASES = [
  { now: '2027-01-13T12:00Z', birthDate: '2009-01-13', expectedRecipient: 'student@example.com' },
  { now: '2027-01-13T12:00Z', birthDate: '2009-01-14', expectedRecipient: 'parent@example.com' },
  { now: '2030-02-28T12:00Z', birthDate: '2012-02-29', expectedRecipient: 'parent@example.com' },
  { now: '2030-03-01T12:00Z', birthDate: '2012-02-29', expectedRecipient: 'student@example.com' },
  {
    now: '2027-01-13T15:00Z',
    birthDate: '2009-01-14',
    expectedRecipient: 'student@example.com',
    timeZone: 'Asia/Tokyo',
  },
];

for (const { now, birthDate, expectedRecipient, timeZone = 'UTC' } of RECIPIENT_CASES) {
  test(`emails ${expectedRecipient} for a student born ${birthDate}, at ${now} in ${timeZone}`, async () => {
    const { context, teacher, sendInvite, sentEmails } = await createAccountStudio();
    context.setNow(Date.parse(now));
    await context.db.doc(`users/${teacher.id}`).update({ timeZone });
    await context.db.doc(`subscriptions/${teacher.id}`).update({ periodEnd: new Date('2031-01-01') });

    await sendInvite({ birthDate, ...BOTH_EMAILS });

    assert.deepEqual(
      sentEmails.map(({ to }) => to),
      [expectedRecipient],
    );
  });
}

test("refuses a child's invite with no parent email", async () => {
  const { sendInvite } = await createAccountStudio();

  await assertRefused(sendInvite({ parentEmail: null }), 'parent-email-required');
});

test('refuses a birth date in the future', async () => {
  const { sendInvite } = await createAccountStudio();

  await assertRefused(sendInvite({ birthDate: '2027-02-01' }), 'birth-date-invalid');
});

test('ignores letter case and surrounding spaces in the address', async () => {
  const { sendInvite, sentEmails } = await createAccountStudio();

  await sendInvite({ email: ' Name@Example.COM ', birthDate: ADULT_BIRTH_DATE });

  assert.equal(sentEmails[0].to, 'name@example.com');
});

test('keeps the code out of every document', async () => {
  const { context, sendInvite } = await createAccountStudio();

  const { code } = await sendInvite();

  const collections = await context.db.listCollections();
  const storedText = JSON.stringify(await Promise.all(collections.map((collection) => readRecords(collection))));
  assert.doesNotMatch(storedText, new RegExp(code.replace('-', '-?'), 'i'));
});

test('keeps the code out of the answer to the teacher', async () => {
  const { context, teacher } = await createAccountStudio();
  const input = {
    requestId: 'a',
    studentName: 'Ava',
    birthDate: ADULT_BIRTH_DATE,
    instrument: 'piano',
    ...BOTH_EMAILS,
  };

  const result = await callAs(context, teacher, 'createInvite', input);

  assert.deepEqual(result, { inviteId: `${teacher.id}_a`, isDelivered: true });
});

test('sends one email for a repeated request', async () => {
  const { sendInvite, sentEmails } = await createAccountStudio();
  await sendInvite({ requestId: 'request-1', ...BOTH_EMAILS });

  await sendInvite({ requestId: 'request-1', ...BOTH_EMAILS });

  assert.equal(sentEmails.length, 1);
});

test('refuses a second open invite for the same student and address', async () => {
  const { sendInvite } = await createAccountStudio();
  await sendInvite(BOTH_EMAILS);

  await assertRefused(sendInvite(BOTH_EMAILS), 'invite-duplicate');
});

test('keeps an invite whose email fails, and marks it for the teacher', async (testContext) => {
  const { context, sendInvite, readDocument } = await createAccountStudio();
  testContext.mock.method(context.mailer, 'sendEmail', rejectWithOutage);

  const { inviteId } = await sendInvite();

  assertFields(await readDocument(`invites/${inviteId}`), { status: 'pending', delivery: 'failed' });
});

test('tells the teacher when a resend fails', async (testContext) => {
  const { context, teacher, sendInvite } = await createAccountStudio();
  const { inviteId } = await sendInvite();
  testContext.mock.method(context.mailer, 'sendEmail', rejectWithOutage);

  await assertRefused(callAs(context, teacher, 'resendInvite', { inviteId }), 'invite-undelivered');
});

test('resends an expired invite with a code that works', async () => {
  const { context, teacher, sendInvite, sentEmails, previewCode } = await createAccountStudio();
  const { inviteId } = await sendInvite();
  context.setNow(TEST_NOW + 15 * millisecondsInDay);
  await expireInvites(context, context.getNow());

  await callAs(context, teacher, 'resendInvite', { inviteId });

  assertFields(await previewCode(readInviteCode(sentEmails[1])), { studentName: 'Ava Nguyen' });
});

test('ends the earlier code on a resend', async () => {
  const { context, teacher, sendInvite, previewCode } = await createAccountStudio();
  const { inviteId, code } = await sendInvite();

  await callAs(context, teacher, 'resendInvite', { inviteId });

  await assertRefused(previewCode(code), 'code-replaced');
});

test('refuses to resend a revoked invite', async () => {
  const { context, teacher, sendInvite } = await createAccountStudio();
  const { inviteId } = await sendInvite();
  await callAs(context, teacher, 'revokeInvite', { inviteId });

  await assertRefused(callAs(context, teacher, 'resendInvite', { inviteId }), 'invite-closed');
});

test('refuses to revoke an accepted invite', async () => {
  const { context, teacher, sendInvite, acceptInvite } = await createAccountStudio();
  const { inviteId, code } = await sendInvite();
  await acceptInvite(code);

  await assertRefused(callAs(context, teacher, 'revokeInvite', { inviteId }), 'invite-closed');
});

test('refuses the eleventh email to one address in a day', async () => {
  const { context, teacher, sendInvite } = await createAccountStudio();
  const { inviteId } = await sendInvite();
  for (let count = 1; count < 10; count += 1) await callAs(context, teacher, 'resendInvite', { inviteId });

  await assertRefused(callAs(context, teacher, 'resendInvite', { inviteId }), 'rate-limited');
});

test('stores an invite as expired after 14 days', async () => {
  const { context, sendInvite, readDocument } = await createAccountStudio();
  const { inviteId } = await sendInvite();

  await expireInvites(context, TEST_NOW + 14 * millisecondsInDay);

  assertFields(await readDocument(`invites/${inviteId}`), { status: 'expired' });
});
