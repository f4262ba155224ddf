import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { LOOPBACK_HOST, PORTS } from '../addresses';

export const IS_BROWSER = Platform.OS === 'web';

export const DEV_HOST = IS_BROWSER ? LOOPBACK_HOST : Constants.expoConfig.extra.devHost;

export const STAND_IN_URL = `http://${DEV_HOST}:${PORTS.standIns}`;
