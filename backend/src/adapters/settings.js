import { createS3Storage } from './s3Storage.js';
import { createSmtpMailer } from './smtpMailer.js';

/** Returns `variableNames` with each name replaced by its environment variable, or throws and names the missing ones. */
export function readSettings(variableNames) {
  const missingNames = Object.values(variableNames).filter((name) => !process.env[name]);
  if (missingNames.length > 0) throw new Error(`Missing required settings: ${missingNames.join(', ')}`);
  return Object.fromEntries(Object.entries(variableNames).map(([key, name]) => [key, process.env[name]]));
}

export function createMailerFromSettings() {
  return createSmtpMailer(readSettings({ url: 'SMTP_URL', from: 'MAIL_FROM' }));
}

export function createStorageFromSettings() {
  return createS3Storage(
    readSettings({
      endpoint: 'S3_ENDPOINT',
      region: 'S3_REGION',
      bucket: 'S3_BUCKET',
      accessKeyId: 'S3_ACCESS_KEY_ID',
      secretAccessKey: 'S3_SECRET_ACCESS_KEY',
    }),
  );
}
