/** `launchTap` is the payload of the notification that started the app. */
export function createFakeNotifications({ permission = 'granted', answer = 'granted', launchTap } = {}) {
  const permissionListeners = new Set();
  return {
    watchPermission(onPermission) {
      permissionListeners.add(onPermission);
      onPermission(permission);
      return () => permissionListeners.delete(onPermission);
    },
    requestPermission: jest.fn(async () => permissionListeners.forEach((listener) => listener(answer))),
    getDevice: jest.fn(async () => ({ platform: 'ios', token: 'token-1' })),
    watchDevice: jest.fn(() => () => {}),
    watchTaps: jest.fn((onTap) => {
      if (launchTap) onTap(launchTap);
      return () => {};
    }),
    watchForegroundPushes: jest.fn(() => () => {}),
    dismissAll: jest.fn(async () => {}),
  };
}

export default function createFakeNotificationAdapters() {
  return { notifications: createFakeNotifications() };
}
