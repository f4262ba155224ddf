import { createHash } from 'node:crypto';
import apn from '@parse/node-apn';
import { getUnixTime } from 'date-fns';

// `BadDeviceToken` (400) keeps the token: a wrong `host` setting gives that answer for every phone.
const UNREGISTERED_STATUS_CODE = 410;

/**
 * Returns the push sender of docs/notifications.md for iOS. `privateKey` is the PEM text of the APNs key, and `ca` an
 * optional list of trusted certificates for `host`.
 */
export function createApnsSender({ teamId, keyId, privateKey, bundleId, host, port = 443, ca }) {
  const provider = new apn.Provider({ token: { key: privateKey, keyId, teamId }, address: host, port, ca });

  return {
    async sendPush({ token, title, body, payload, collapseKey, ttlSec }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        expiry: getUnixTime(Date.now()) + ttlSec,
        // APNs allows 64 bytes.
        collapseId: createHash('sha256').update(collapseKey).digest('base64url'),
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads a push's data from the top-level `body` key.
        payload: { body: payload },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      if (failure.status === UNREGISTERED_STATUS_CODE) return 'unregistered';
      throw failure.error ?? new Error(`APNs returned ${failure.status}: ${failure.response?.reason}`);
    },

    close: () => provider.shutdown(),
  };
}
