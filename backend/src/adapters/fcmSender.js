/** Returns the push sender of docs/notifications.md for Android. `messaging` is the Admin SDK's `getMessaging()`. */
export function createFcmSender(messaging) {
  return {
    async sendPush({ token, title, body, payload, collapseKey, ttlSec }) {
      // expo-notifications builds the notification from these keys of a data message.
      const data = { title, message: body, channelId: payload.kind, tag: collapseKey, body: JSON.stringify(payload) };
      try {
        await messaging.send({ token, data, android: { priority: 'high', ttl: ttlSec * 1000 } });
        return 'sent';
      } catch (error) {
        if (error.code === 'messaging/registration-token-not-registered') return 'unregistered';
        throw error;
      }
    },
  };
}
