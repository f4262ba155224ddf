import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDevices } from '@etudio/backend/src/notifications/deviceTokens.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { assertRefused, createTestContext, TEST_NOW } from '../../support/testContext.js';

const PARENT = { id: 'parent-1', role: 'parent' };
const CHILD = { id: 'student-1', role: 'student' };
const TOKEN = 'a'.repeat(64);

function registerToken(context, user, token = TOKEN) {
  return callAs(context, user, 'registerDevice', { token, platform: 'ios' });
}

async function readTokens(context, user) {
  return (await readDevices(context, user.id)).map(({ token }) => token);
}

test('stores a token once however often it is registered', async () => {
  const context = createTestContext();

  await registerToken(context, PARENT);
  await registerToken(context, PARENT);

  assert.deepEqual(await readTokens(context, PARENT), [TOKEN]);
});

test('keeps the ten newest phones of a user', async () => {
  const context = createTestContext();
  const tokens = [...'abcdefghijk'].map((letter) => letter.repeat(64));

  for (const [index, token] of tokens.entries()) {
    context.setNow(TEST_NOW + index);
    await registerToken(context, PARENT, token);
  }

  assert.deepEqual((await readTokens(context, PARENT)).sort(), tokens.slice(1));
});

test('lets a signed-out phone remove one of its profiles', async () => {
  const context = createTestContext();
  await Promise.all([registerToken(context, PARENT), registerToken(context, CHILD)]);

  await callAs(context, null, 'unregisterDevice', { userId: CHILD.id, token: TOKEN });

  assert.deepEqual(await readTokens(context, CHILD), []);
  assert.deepEqual(await readTokens(context, PARENT), [TOKEN]);
});

test('removes nothing for a caller with another token', async () => {
  const context = createTestContext();
  await registerToken(context, PARENT);

  await callAs(context, null, 'unregisterDevice', { userId: PARENT.id, token: 'b'.repeat(64) });

  assert.deepEqual(await readTokens(context, PARENT), [TOKEN]);
});

for (const [description, user, token, expectedReason] of [
  ['a signed-out caller', null, TOKEN, 'signed-out'],
  ['an account with no role', { id: 'user-1' }, TOKEN, 'wrong-role'],
  ['a token with a path', PARENT, `${TOKEN}/other`, 'invalid-input'],
  ['an oversized token', PARENT, 'a'.repeat(1025), 'invalid-input'],
]) {
  test(`registerDevice refuses ${description}`, () =>
    assertRefused(registerToken(createTestContext(), user, token), expectedReason));
}

test('unregisterDevice refuses a request with no token', () =>
  assertRefused(callAs(createTestContext(), null, 'unregisterDevice', { userId: PARENT.id }), 'invalid-input'));
