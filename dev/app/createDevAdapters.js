import { watchConnection } from '@etudio/frontend/src/adapters/connectivity';
import DatePicker from '@etudio/frontend/src/adapters/DatePicker';
import * as files from '@etudio/frontend/src/adapters/files';
import { createMediaStore } from '@etudio/frontend/src/adapters/mediaStore';
import { createRefreshTokenStorage } from '@etudio/frontend/src/adapters/refreshTokenStorage';
import * as secureStorage from '@etudio/frontend/src/adapters/secureStorage';
import { createClientRegistry } from '@etudio/frontend/src/api/clientService';
import { createAuthPersistence } from '@etudio/frontend/src/api/credentialService';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PORTS, PROJECT_ID } from '../addresses';
import accountAdapters from './accounts';
import billingAdapters from './billing';
import { watchBrowserConnection } from './browser/browserConnectivity';
import BrowserDatePicker from './browser/BrowserDatePicker';
import * as browserFiles from './browser/browserFiles';
import { DEV_HOST, IS_BROWSER } from './devHost';
import libraryAdapters from './library';
import liveAudioAdapters from './liveAudio';
import notificationAdapters from './notifications';
import recordingAdapters from './recording';

const PHONE_MODULES = { DatePicker, files, secureStorage, watchConnection };

const BROWSER_MODULES = {
  DatePicker: BrowserDatePicker,
  files: browserFiles,
  secureStorage: AsyncStorage,
  watchConnection: watchBrowserConnection,
};

function connectEmulators({ auth, firestore, functions }) {
  connectAuthEmulator(auth, `http://${DEV_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, DEV_HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, DEV_HOST, PORTS.functions);
}

export default function createDevAdapters() {
  return {
    getClient: createClientRegistry({
      options: { apiKey: PROJECT_ID, projectId: PROJECT_ID },
      authPersistence: IS_BROWSER
        ? browserLocalPersistence
        : createAuthPersistence(createRefreshTokenStorage(secureStorage)),
      configureClient: connectEmulators,
    }),
    createMediaStore,
    ...(IS_BROWSER ? BROWSER_MODULES : PHONE_MODULES),
    ...accountAdapters,
    ...billingAdapters,
    ...libraryAdapters,
    ...liveAudioAdapters,
    ...notificationAdapters,
    ...recordingAdapters,
  };
}
