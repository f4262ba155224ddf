import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createAccountStudio, readTokenUserId } from '../../support/testAccounts.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';

async function createStudioWithCode() {
  const studio = await createAccountStudio();
  const callAsParent = (operation) =>
    callAs(studio.context, studio.parent, operation, { studentId: studio.student.id });
  const { code } = await callAsParent('createChildCode');
  const redeemCode = (enteredCode = code) => callAs(studio.context, null, 'redeemChildCode', { code: enteredCode });
  return { ...studio, code, callAsParent, redeemCode };
}

test("gives a parent their child's token", async () => {
  const { student, callAsParent } = await createStudioWithCode();

  const { customToken } = await callAsParent('createChildToken');

  assert.equal(readTokenUserId(customToken), student.id);
});

test("previews a sign-in code with the child's name", async () => {
  const { code, previewCode } = await createStudioWithCode();

  assert.deepEqual(await previewCode(code), { kind: 'childSignIn', studentName: 'Mia Tanaka' });
});

test("exchanges a sign-in code for the child's token", async () => {
  const { student, redeemCode } = await createStudioWithCode();

  const { customToken } = await redeemCode();

  assert.equal(readTokenUserId(customToken), student.id);
});

test('refuses the second use of a sign-in code', async () => {
  const { redeemCode } = await createStudioWithCode();
  await redeemCode();

  await assertRefused(redeemCode(), 'child-code-used');
});

test('refuses a sign-in code after 15 minutes', async () => {
  const { context, redeemCode } = await createStudioWithCode();

  context.setNow(TEST_NOW + 15 * 60_000);

  await assertRefused(redeemCode(), 'child-code-expired');
});

for (const operation of ['createChildCode', 'signOutChild']) {
  test(`${operation} ends an unused sign-in code`, async () => {
    const { callAsParent, redeemCode } = await createStudioWithCode();

    await callAsParent(operation);

    await assertRefused(redeemCode(), 'child-code-expired');
  });
}

test('refuses an invite code as a sign-in code', async () => {
  const { sendParentInvite, redeemCode } = await createStudioWithCode();
  const invite = await sendParentInvite();

  await assertRefused(redeemCode(invite.code), 'code-unknown');
});

test("revokes the child's refresh tokens on sign-out", async (testContext) => {
  const { context, student, callAsParent } = await createStudioWithCode();
  const { mock } = testContext.mock.method(context.auth, 'revokeRefreshTokens');

  await callAsParent('signOutChild');

  assert.deepEqual(mock.calls[0].arguments, [student.id]);
});

test("removes the child's push tokens on sign-out", async () => {
  const { context, student, callAsParent, countDocuments } = await createStudioWithCode();
  await callAs(context, student, 'registerDevice', { token: 'a'.repeat(64), platform: 'ios' });

  await callAsParent('signOutChild');

  assert.equal(await countDocuments('deviceTokens', 'userId', student.id), 0);
});
