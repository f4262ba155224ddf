// Each email goes through the production mailer to a local SMTP server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildInviteEmail } from '@etudio/backend/src/accounts/emails/inviteEmail.js';
import { createSmtpMailer } from '@etudio/backend/src/adapters/smtpMailer.js';
import { LOOPBACK_HOST } from '@etudio/dev/addresses.js';
import { startSmtpServer } from '@etudio/dev/standIns/mail/smtpServer.js';

const INVITE = { role: 'parent', email: 'linh@example.com', studentName: 'Ava Nguyen', instrument: 'violin' };

async function deliverInviteEmail({ teacherName = 'Clara Novak', ...inviteFields } = {}) {
  const receivedEmails = [];
  const server = await startSmtpServer({ port: 0, onEmail: (email) => receivedEmails.push(email) });
  const url = `smtp://${LOOPBACK_HOST}:${server.address().port}`;
  const invite = { ...INVITE, ...inviteFields };
  const email = buildInviteEmail({
    invite,
    teacherName,
    code: 'ACDE2345',
    invitePageUrl: 'https://etudio.test/invite',
  });
  try {
    await createSmtpMailer({ url, from: 'hello@etudio.test' }).sendEmail(email);
  } finally {
    server.close();
  }
  return receivedEmails[0];
}

test('prints the code in the text and in the HTML', async () => {
  const { text, html } = await deliverInviteEmail();

  assert.match(text, /^ACDE-2345$/m);
  assert.match(html, />ACDE-2345</);
});

test('links to an HTTPS page, with the code in the fragment', async () => {
  const { text } = await deliverInviteEmail();

  assert.match(text, /^https:\/\/etudio\.test\/invite#ACDE2345$/m);
});

test('escapes markup in a name in the HTML', async () => {
  const { html } = await deliverInviteEmail({ studentName: '<b>Ava', teacherName: '<b>Clara' });

  assert.match(html, /&lt;b&gt;Clara invited you to follow &lt;b&gt;Ava/);
  assert.doesNotMatch(html, /<b>/);
});

test('leaves a name as typed in the text', async () => {
  const { text } = await deliverInviteEmail({ studentName: "<b>Zoë O'Neil" });

  assert.match(text, /<b>Zoë O'Neil gets violin homework/);
});

test('keeps a name with a line break inside the subject', async () => {
  const { subject, to } = await deliverInviteEmail({ role: 'student', teacherName: 'Clara\r\nBcc: x@example.com' });

  assert.equal(subject, 'Clara Bcc: x@example.com invited you to Etudio');
  assert.equal(to, 'linh@example.com');
});

test('rejects when the server refuses the recipient', async () => {
  await assert.rejects(deliverInviteEmail({ email: 'bounce@example.com' }), /Mailbox unavailable/);
});
