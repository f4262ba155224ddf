import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import recordingAdapters from '.';

jest.mock('expo-file-system', () => ({ Paths: {} }));

test('reports the free space of the phone', () => {
  Paths.availableDiskSpace = 4096;

  expect(recordingAdapters.getFreeDiskBytes()).toBe(4096);
});

test('does not report a full disk when iOS cannot read the volume', () => {
  Paths.availableDiskSpace = null;

  expect(recordingAdapters.getFreeDiskBytes()).toBe(Infinity);
});

test("opens the app's settings", () => {
  recordingAdapters.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
