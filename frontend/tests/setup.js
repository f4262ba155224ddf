import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-crypto', () => require('./mocks/expoCrypto'));
jest.mock('expo-audio', () => require('./mocks/expoAudio'));
// The real component loads its font after mounting, which updates state outside `act`.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
