import { useEffect } from 'react';
import { Platform } from 'react-native';
import { clearDirectory } from '../../store/media/mediaPaths';

// Where expo-audio records within the document directory. A saved recording is moved to its profile's directory.
const RECORDER_DIRECTORY = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

/** Deletes the recordings that an earlier launch never saved. Call it once, at the root of the app. */
export default function useAbandonedRecordingCleanup(files) {
  useEffect(() => {
    clearDirectory(files, RECORDER_DIRECTORY);
  }, [files]);
}
