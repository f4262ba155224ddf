import nodemailer from 'nodemailer';

// Shorter than the app's 15-second call timeout, so that a teacher learns of a silent server.
const SMTP_TIMEOUT_MS = 10_000;

/** Returns `{ sendEmail({ to, subject, text, html }) }`. `url` has the form `smtps://user:password@host:465`. */
export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return { sendEmail: (email) => transport.sendMail({ from, ...email }) };
}
