import { NOTIFICATION_KINDS } from '@etudio/domain';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import createNotifications from './createNotifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'token-1' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PAYLOAD = { kind: 'message' };
const NOTIFICATION = { request: { content: { data: PAYLOAD } } };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

async function watchPermission(response) {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  const notifications = createNotifications();
  const onPermission = jest.fn();
  notifications.watchPermission(onPermission);
  await jest.advanceTimersByTimeAsync(0);
  return { notifications, onPermission };
}

test.each([
  ['after consent', 'granted', GRANTED],
  ['before iOS has asked', 'requestable', UNDETERMINED],
  ['before Android 13 has asked', 'requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['after a final refusal', 'blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ["when off in Android's settings", 'blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('reports the permission %s as %s', async (description, expectedPermission, response) => {
  const { onPermission } = await watchPermission(response);

  expect(onPermission).toHaveBeenLastCalledWith(expectedPermission);
});

test('reports the permission in Expo Go as unavailable', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  const { onPermission } = await watchPermission(GRANTED);

  expect(onPermission).toHaveBeenLastCalledWith('unavailable');
});

test("publishes the user's answer to a permission request", async () => {
  const { notifications, onPermission } = await watchPermission(UNDETERMINED);
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  });

  await notifications.requestPermission();

  expect(onPermission).toHaveBeenLastCalledWith('granted');
});

test("reads the permission again on return from the phone's settings", async () => {
  const { onPermission } = await watchPermission(UNDETERMINED);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

  await AppState.addEventListener.mock.lastCall[1]('active');

  expect(onPermission).toHaveBeenLastCalledWith('granted');
});

test('returns the native push token', async () => {
  expect(await createNotifications().getDevice()).toEqual({ platform: 'ios', token: 'token-1' });
});

test('reports a token that the push service has replaced', () => {
  const onDevice = jest.fn();
  createNotifications().watchDevice(onDevice);

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: 'android', data: 'token-2' });

  expect(onDevice).toHaveBeenCalledWith({ platform: 'android', token: 'token-2' });
});

test('creates a channel for each kind on Android only', async () => {
  await createNotifications().getDevice();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.select({ android: NOTIFICATION_KINDS, ios: [] }));
});

test('delivers the tap that started the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
  const onTap = jest.fn();

  createNotifications().watchTaps(onTap);

  expect(onTap).toHaveBeenCalledWith(PAYLOAD);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('delivers a tap while the app runs', () => {
  const onTap = jest.fn();
  createNotifications().watchTaps(onTap);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: NOTIFICATION });

  expect(onTap.mock.calls).toEqual([[PAYLOAD]]);
});

test('presents a foreground push as the app chooses', async () => {
  createNotifications().watchForegroundPushes(({ kind }) => ({ isVisible: kind === 'message', hasSound: false }));

  const behavior = await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(NOTIFICATION);

  expect(behavior).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});
