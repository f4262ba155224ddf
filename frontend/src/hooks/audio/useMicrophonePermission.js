import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns `{ isDenied, request }`. `request` prompts when it has to, and resolves with whether recording is allowed.
 * The permission is read again whenever the app becomes active, as on return from the phone's settings.
 */
export default function useMicrophonePermission() {
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    async function readPermission() {
      const { status } = await getRecordingPermissionsAsync();
      setIsDenied(status === 'denied');
    }
    readPermission();
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && readPermission());
    return () => subscription.remove();
  }, []);

  async function requestPermission() {
    // On Android even a request that needs no prompt can pause the activity, which would end a new recording.
    const current = await getRecordingPermissionsAsync();
    const { granted } = current.granted ? current : await requestRecordingPermissionsAsync();
    setIsDenied(!granted);
    return granted;
  }

  return { isDenied, request: requestPermission };
}
