import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendPasswordReset } from '@etudio/backend/src/accounts/passwordReset.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createAccountStudio, rejectWithOutage } from '../../support/testAccounts.js';
import { assertRefused } from '../../support/testContext.js';

function requestReset(context, email) {
  return callAs(context, null, 'requestPasswordReset', { email });
}

async function runTriggers(context) {
  for (const { id } of await context.db.collection('passwordResets').listDocuments())
    await sendPasswordReset(context, id);
}

test('emails a reset link to an account, however its address is typed', async () => {
  const { context, parent, sentEmails } = await createAccountStudio();

  await requestReset(context, ` ${parent.email.toUpperCase()} `);
  await runTriggers(context);

  assert.equal(sentEmails[0].to, parent.email);
  assert.match(sentEmails[0].text, /mode=resetPassword.*oobCode=/);
});

test('answers the same for a known and an unknown address', async () => {
  const { context, parent } = await createAccountStudio();

  assert.deepEqual(await requestReset(context, 'nobody@example.com'), await requestReset(context, parent.email));
});

test('emails nothing to a bare Auth user', async () => {
  const { context, sentEmails } = await createAccountStudio();
  await context.auth.createUser({ email: 'bare@example.com' });

  await requestReset(context, 'bare@example.com');
  await runTriggers(context);

  assert.deepEqual(sentEmails, []);
});

test('sends the link once when the trigger repeats after an SMTP failure', async (testContext) => {
  const { context, parent, sentEmails } = await createAccountStudio();
  testContext.mock.method(context.mailer, 'sendEmail').mock.mockImplementationOnce(rejectWithOutage);
  await requestReset(context, parent.email);
  await assert.rejects(runTriggers(context));

  await runTriggers(context);
  await runTriggers(context);

  assert.equal(sentEmails.length, 1);
});

test('refuses the sixth request for one address in an hour', async () => {
  const { context } = await createAccountStudio();
  for (let count = 0; count < 5; count += 1) await requestReset(context, 'nobody@example.com');

  await assertRefused(requestReset(context, 'nobody@example.com'), 'rate-limited');
});
