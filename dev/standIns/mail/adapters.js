import { createSmtpMailer } from '@etudio/backend/src/adapters/smtpMailer.js';
import { LOOPBACK_HOST, PORTS } from '../../addresses.js';
import { getFunctionsUrl, getPublicHost } from '../../environment.js';

/** Invite links open the browser preview, or Expo Go under `--lan`; neither answers to etudio://. */
function getAppLinkPrefix() {
  const host = getPublicHost();
  return host === LOOPBACK_HOST ? `http://localhost:${PORTS.metro}/` : `exp://${host}:${PORTS.metro}/--/`;
}

export function createMailAdapters() {
  return {
    mailer: createSmtpMailer({ url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`, from: 'Etudio <hello@etudio.test>' }),
    accessCodeSecret: 'dev-access-code-secret',
    invitePageUrl: `${getFunctionsUrl()}/etudio-invitePage`,
    appLinkPrefix: getAppLinkPrefix(),
  };
}
