/** Returns the push sender of docs/notifications.md for Android. `messaging` is the Admin SDK's `getMessaging()`. */
export function createFcmSender(messaging) {
  return {
    async sendPush({ token, title, body, payload, collapseKey, ttlSec }) {
      // expo-notifications drops a message without `notification` while the app is open, and parses `data.body` as JSON.
      const message = {
        token,
        notification: { title, body },
        data: { body: JSON.stringify(payload) },
        android: { priority: 'high', ttl: ttlSec * 1000, notification: { channelId: payload.kind, tag: collapseKey } },
      };
      try {
        await messaging.send(message);
        return 'sent';
      } catch (error) {
        if (error.code === 'messaging/registration-token-not-registered') return 'unregistered';
        throw error;
      }
    },
  };
}
