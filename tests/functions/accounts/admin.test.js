// Runs the production command, pointed at the emulators and a local SMTP server by environment variables alone.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { readRecord } from '@etudio/backend/src/core/firestoreRecords.js';
import { LOOPBACK_HOST } from '@etudio/dev/addresses.js';
import { EMULATOR_ENVIRONMENT, ROOT_DIRECTORY } from '@etudio/dev/environment.js';
import { createParent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { startSmtpServer } from '@etudio/dev/standIns/mail/smtpServer.js';
import { assertFields } from '../../support/assertFields.js';
import { createTestContext } from '../../support/testContext.js';

const context = createTestContext();
const receivedEmails = [];
const smtpServer = await startSmtpServer({ port: 0, onEmail: (email) => receivedEmails.push(email) });
smtpServer.unref();
after(() => smtpServer.close());

function runAdmin(commandArguments, environment) {
  const env = {
    ...process.env,
    ...EMULATOR_ENVIRONMENT,
    GCLOUD_PROJECT: context.auth.app.options.projectId,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpServer.address().port}`,
    MAIL_FROM: 'hello@etudio.test',
    ...environment,
  };
  return new Promise((resolve) => {
    execFile(
      'node',
      ['backend/admin/index.js', ...commandArguments],
      { cwd: ROOT_DIRECTORY, env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('create-teacher creates a teacher and emails a set-password link', async () => {
  await runAdmin(['create-teacher', '--email', ' Name@Example.COM ', '--name', 'Clara Novak']);

  assertFields(await context.auth.getUserByEmail('name@example.com'), { customClaims: { role: 'teacher' } });
  assert.match(receivedEmails.find(({ to }) => to === 'name@example.com').text, /mode=resetPassword/);
});

test('create-teacher answers the same for an existing teacher', async () => {
  const { email } = await createTeacher(context);

  const { stdout } = await runAdmin(['create-teacher', '--email', email, '--name', 'Clara Novak']);

  assert.equal(stdout, `Emailed ${email} a link to set a password.\n`);
});

test('create-teacher never changes the role of an account', async () => {
  const { id, email } = await createParent(context);

  const { exitCode } = await runAdmin(['create-teacher', '--email', email, '--name', 'Yuki Tanaka']);

  assert.equal(exitCode, 1);
  assertFields(await context.auth.getUser(id), { customClaims: { role: 'parent' } });
});

test('create-teacher names a missing setting', async () => {
  const { stderr } = await runAdmin(['create-teacher', '--email', 'a@example.com', '--name', 'A'], { SMTP_URL: '' });

  assert.match(stderr, /Missing required settings: SMTP_URL/);
});

test('set-subscription writes a web subscription', async () => {
  const { id, email } = await createTeacher(context, { subscription: null });

  await runAdmin(['set-subscription', '--email', email, '--plan', 'annual', '--period-end', '2099-03-01']);

  assertFields(await readRecord(context.db.doc(`subscriptions/${id}`)), {
    plan: 'annual',
    status: 'active',
    source: 'web',
    periodEnd: Date.parse('2099-03-01T00:00:00Z'),
  });
});

test('set-subscription refuses a date that does not exist', async () => {
  const { stderr } = await runAdmin(['set-subscription', '--email', 'a@example.com', '--period-end', '2027-02-30']);

  assert.match(stderr, /Expected YYYY-MM-DD/);
});
