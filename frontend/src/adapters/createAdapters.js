import { createClientRegistry } from '../api/clientService';
import { createAuthPersistence } from '../api/credentialService';
import { readFirebaseOptions } from '../config/settings';
import accountAdapters from './accounts';
import billingAdapters from './billing';
import { watchConnection } from './connectivity';
import DatePicker from './DatePicker';
import * as files from './files';
import libraryAdapters from './library';
import liveAudioAdapters from './liveAudio';
import { createMediaStore } from './mediaStore';
import notificationAdapters from './notifications';
import recordingAdapters from './recording';
import { createRefreshTokenStorage } from './refreshTokenStorage';
import * as secureStorage from './secureStorage';

/** Returns the production implementation of everything that App needs from the phone or a server. */
export default function createAdapters() {
  const authPersistence = createAuthPersistence(createRefreshTokenStorage(secureStorage));
  return {
    getClient: createClientRegistry({ options: readFirebaseOptions(), authPersistence }),
    createMediaStore,
    DatePicker,
    files,
    secureStorage,
    watchConnection,
    ...accountAdapters,
    ...billingAdapters,
    ...libraryAdapters,
    ...liveAudioAdapters,
    ...notificationAdapters,
    ...recordingAdapters,
  };
}
