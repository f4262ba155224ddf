import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../support/assertFields.js';
import {
  ADULT_BIRTH_DATE,
  createAccountStudio,
  readTokenUserId,
  rejectWithOutage,
} from '../../support/testAccounts.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';

test('creates an adult student from the invite and the typed name', async () => {
  const { sendInvite, acceptInvite, readDocument } = await createAccountStudio();
  const { code, email } = await sendInvite({ birthDate: ADULT_BIRTH_DATE });

  const { userId } = await acceptInvite(code);

  const expectedFields = { role: 'student', name: 'Linh Nguyen', email, birthDate: ADULT_BIRTH_DATE };
  assertFields(await readDocument(`users/${userId}`), expectedFields);
});

test('links an adult student to the teacher', async () => {
  const { teacher, sendInvite, acceptInvite, readDocument } = await createAccountStudio();
  const { code } = await sendInvite({ birthDate: ADULT_BIRTH_DATE, instrument: 'cello' });

  const { userId } = await acceptInvite(code);

  const link = await readDocument(`links/teacher_${teacher.id}_${userId}`);
  assertFields(link, { active: true, isChild: false, instrument: 'cello', studentTimeZone: 'Europe/Oslo' });
});

test('returns a token for a user who has the role claim', async () => {
  const { context, sendInvite, acceptInvite } = await createAccountStudio();
  const { code, email } = await sendInvite();

  const { customToken } = await acceptInvite(code);

  assertFields(await context.auth.getUser(readTokenUserId(customToken)), { email, customClaims: { role: 'parent' } });
});

test('gives a child an Auth user with no email', async () => {
  const { context, sendInvite, acceptInvite } = await createAccountStudio();
  const { code } = await sendInvite();

  const { studentId } = await acceptInvite(code);

  assertFields(await context.auth.getUser(studentId), { email: undefined, customClaims: { role: 'student' } });
});

test("records the parent's consent on the link to the child", async () => {
  const { sendInvite, acceptInvite, readDocument } = await createAccountStudio();
  const { code } = await sendInvite();

  const { userId, studentId } = await acceptInvite(code);

  assertFields(await readDocument(`links/parent_${userId}_${studentId}`), { consentAt: TEST_NOW });
});

test('refuses a parent who gives no consent', async () => {
  const { sendInvite, acceptInvite } = await createAccountStudio();
  const { code } = await sendInvite();

  await assertRefused(acceptInvite(code, { hasConsent: false }), 'consent-required');
});

test('creates one parent and one child for two simultaneous acceptances', async () => {
  const { sendInvite, acceptInvite, countAuthUsers } = await createAccountStudio();
  const { code } = await sendInvite();
  const initialCount = await countAuthUsers();

  const results = await Promise.allSettled([acceptInvite(code), acceptInvite(code)]);

  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  assert.equal(await countAuthUsers(), initialCount + 2);
});

test("creates one parent when two siblings' invites are accepted at once", async () => {
  const { sendInvite, acceptInvite, countDocuments } = await createAccountStudio();
  const { code, email } = await sendInvite();
  const sibling = await sendInvite({ email, studentName: 'Kim Nguyen' });

  await Promise.allSettled([acceptInvite(code), acceptInvite(sibling.code)]);

  assert.equal(await countDocuments('users', 'email', email), 1);
});

// The second call of a method is the child's.
const FAILURE_POINTS = [
  { method: 'createUser', callIndex: 0 },
  { method: 'setCustomUserClaims', callIndex: 0 },
  { method: 'createCustomToken', callIndex: 0 },
  { method: 'createUser', callIndex: 1 },
  { method: 'setCustomUserClaims', callIndex: 1 },
];

for (const { method, callIndex } of FAILURE_POINTS) {
  test(`leaves the invite usable and no extra user when call ${callIndex} of ${method} fails`, async (testContext) => {
    const { context, sendInvite, acceptInvite, countAuthUsers } = await createAccountStudio();
    const { code } = await sendInvite();
    const initialCount = await countAuthUsers();
    testContext.mock.method(context.auth, method).mock.mockImplementationOnce(rejectWithOutage, callIndex);
    await assert.rejects(acceptInvite(code), /service is down/);

    await acceptInvite(code);

    assert.equal(await countAuthUsers(), initialCount + 2);
  });
}

test('replaces a bare Auth user that holds the invited address', async () => {
  const { context, sendInvite, acceptInvite } = await createAccountStudio();
  const { code, email } = await sendInvite();
  const bareUser = await context.auth.createUser({ email, password: 'not-the-invitee' });

  await acceptInvite(code);

  await assert.rejects(context.auth.getUser(bareUser.uid), { code: 'auth/user-not-found' });
});

test('never sets the password of an existing account', async () => {
  const { context, parent, sendInvite, acceptInvite } = await createAccountStudio();
  const { code } = await sendInvite({ email: parent.email });
  const authUser = await context.auth.getUser(parent.id);

  await assertRefused(acceptInvite(code, { password: 'another-password' }), 'account-exists');

  assert.deepEqual(await context.auth.getUser(parent.id), authUser);
});
