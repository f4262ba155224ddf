import { NOTIFICATION_KINDS } from '@etudio/domain';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import i18n from '../../locales/i18n';

async function readPermission() {
  // Expo Go has no push on Android, and on iOS its token belongs to Expo's app.
  if (isRunningInExpoGo()) return 'unavailable';
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before it has asked, so `status` cannot tell these two apart.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

/** A push names its kind as its Android channel, so the phone's settings list the same kinds as the app's. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  for (const kind of NOTIFICATION_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: i18n.t(`notifications:kinds.${kind}`),
      importance: kind === 'liveLesson' || kind === 'message' ? HIGH : DEFAULT,
    });
  }
}

function convertToDevice({ type, data }) {
  return { platform: type, token: data };
}

function getPayload(notification) {
  return notification.request.content.data ?? {};
}

/** Returns the notifications adapter of docs/notifications.md. Each `watch` function returns an unsubscribe. */
export default function createNotifications() {
  const permissionListeners = new Set();

  async function publishPermission() {
    const permission = await readPermission();
    for (const listener of permissionListeners) listener(permission);
  }

  return {
    watchPermission(onPermission) {
      permissionListeners.add(onPermission);
      const subscription = AppState.addEventListener('change', publishPermission);
      publishPermission();
      return () => {
        permissionListeners.delete(onPermission);
        subscription.remove();
      };
    },

    async requestPermission() {
      await createChannels();
      await Notifications.requestPermissionsAsync();
      await publishPermission();
    },

    async getDevice() {
      await createChannels();
      return convertToDevice(await Notifications.getDevicePushTokenAsync());
    },

    watchDevice(onDevice) {
      const subscription = Notifications.addPushTokenListener((pushToken) => onDevice(convertToDevice(pushToken)));
      return () => subscription.remove();
    },

    watchTaps(onTap) {
      function handleResponse({ notification }) {
        // Otherwise the next profile that opens would receive this tap again.
        Notifications.clearLastNotificationResponse();
        onTap(getPayload(notification));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    watchForegroundPushes(choosePresentation) {
      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const { isVisible, hasSound } = choosePresentation(getPayload(notification));
          return {
            shouldShowBanner: isVisible,
            shouldShowList: isVisible,
            shouldPlaySound: hasSound,
            shouldSetBadge: false,
          };
        },
      });
      return () => Notifications.setNotificationHandler(null);
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
