import { LOOPBACK_HOST, PORTS } from '../../addresses.js';

/** Returns a push sender that records each push on the stand-in server. */
function createFakePushSender() {
  return {
    async sendPush(push) {
      await fetch(`http://${LOOPBACK_HOST}:${PORTS.standIns}/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(push),
      });
      return 'sent';
    },
  };
}

export function createPushAdapters() {
  const sender = createFakePushSender();
  return { pushSenders: { android: sender, ios: sender } };
}
