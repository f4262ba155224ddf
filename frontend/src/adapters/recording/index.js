import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';

export default {
  // iOS reports null when it cannot read the volume, which is no reason to refuse a recording.
  getFreeDiskBytes: () => Paths.availableDiskSpace ?? Infinity,
  openAppSettings: () => Linking.openSettings(),
};
