import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../../addresses.js';
import { storeEmail } from './inbox.js';

/** An address that starts with this is refused, to show how the app handles a failed delivery. */
export const REFUSED_ADDRESS_PREFIX = 'bounce';

function checkRecipient({ address }, session, callback) {
  callback(address.startsWith(REFUSED_ADDRESS_PREFIX) ? new Error('Mailbox unavailable') : null);
}

async function parseEmail(stream, { envelope }) {
  const { from, subject, text, html } = await simpleParser(stream);
  const to = envelope.rcptTo.map(({ address }) => address).join(', ');
  return { id: randomUUID(), from: from.text, to, subject, text, html, receivedAt: Date.now() };
}

/** Starts an SMTP server on loopback that passes each email to `onEmail` and relays nothing. Returns its net.Server. */
export async function startSmtpServer({ port = PORTS.smtp, onEmail = storeEmail } = {}) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: checkRecipient,
    onData: (stream, session, callback) =>
      parseEmail(stream, session)
        .then(onEmail)
        .then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  const server = smtpServer.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
