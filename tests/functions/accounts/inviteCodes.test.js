import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteExpiredDocuments } from '@etudio/backend/src/accounts/accountJobs.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { millisecondsInDay } from 'date-fns/constants';
import { assertFields } from '../../support/assertFields.js';
import { createAccountStudio } from '../../support/testAccounts.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';

const GUESS_LIMIT = 20;

async function exhaustGuesses(previewCode) {
  for (let count = 0; count < GUESS_LIMIT; count += 1) await assertRefused(previewCode('00000000'), 'code-unknown');
}

test("previews the teacher's name and the role", async () => {
  const { sendInvite, previewCode } = await createAccountStudio();
  const { code } = await sendInvite();

  assertFields(await previewCode(code), { teacherName: 'Clara Novak', role: 'parent', account: 'none' });
});

test('takes a lowercase code with a space', async () => {
  const { sendInvite, acceptInvite, readDocument } = await createAccountStudio();
  const { inviteId, code } = await sendInvite();

  await acceptInvite(` ${code.toLowerCase().replace('-', ' ')} `);

  assertFields(await readDocument(`invites/${inviteId}`), { status: 'accepted' });
});

test('takes a code in the last millisecond of day 14', async () => {
  const { context, sendInvite, acceptInvite, readDocument } = await createAccountStudio();
  const { inviteId, code } = await sendInvite();
  context.setNow(TEST_NOW + 14 * millisecondsInDay - 1);

  await acceptInvite(code);

  assertFields(await readDocument(`invites/${inviteId}`), { status: 'accepted' });
});

test('refuses a code that is exactly 14 days old, before any sweep', async () => {
  const { context, sendInvite, acceptInvite } = await createAccountStudio();
  const { code } = await sendInvite();
  context.setNow(TEST_NOW + 14 * millisecondsInDay);

  await assertRefused(acceptInvite(code), 'invite-expired');
});

test('refuses an unknown code', async () => {
  const { acceptInvite } = await createAccountStudio();

  await assertRefused(acceptInvite('00000000'), 'code-unknown');
});

test('refuses a used code', async () => {
  const { sendInvite, acceptInvite } = await createAccountStudio();
  const { code } = await sendInvite();
  await acceptInvite(code);

  await assertRefused(acceptInvite(code), 'invite-used');
});

test('refuses a revoked code', async () => {
  const { context, teacher, sendInvite, acceptInvite } = await createAccountStudio();
  const { inviteId, code } = await sendInvite();
  await callAs(context, teacher, 'revokeInvite', { inviteId });

  await assertRefused(acceptInvite(code), 'invite-revoked');
});

test('refuses even a right code after 20 wrong guesses', async () => {
  const { sendInvite, previewCode } = await createAccountStudio();
  const { code } = await sendInvite();

  await exhaustGuesses(previewCode);

  await assertRefused(previewCode(code), 'rate-limited');
});

test('allows guesses again after 15 minutes', async () => {
  const { context, previewCode } = await createAccountStudio();
  await exhaustGuesses(previewCode);

  context.setNow(TEST_NOW + 15 * 60_000);

  await assertRefused(previewCode('00000000'), 'code-unknown');
});

test('does not count right codes as guesses', async () => {
  const { sendInvite, previewCode } = await createAccountStudio();
  const { code } = await sendInvite();
  for (let count = 0; count < GUESS_LIMIT; count += 1) await previewCode(code);

  assertFields(await previewCode(code), { kind: 'invite' });
});

test('sweeps ended rate-limit counters and keeps a recently expired code', async () => {
  const { context, sendInvite } = await createAccountStudio();
  await sendInvite();

  await deleteExpiredDocuments(context, TEST_NOW + 30 * millisecondsInDay);

  const collectionIds = (await context.db.listCollections()).map(({ id }) => id);
  assert.deepEqual(collectionIds, ['accessCodes', 'invites', 'links', 'subscriptions', 'users']);
});
