import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import createObservableState from '../../utils/createObservableState';

const permission = createObservableState({ status: 'undetermined', granted: false, canAskAgain: true });

async function readPermission() {
  permission.update(await getRecordingPermissionsAsync());
}

async function requestPermission() {
  // On Android even a request that needs no prompt can pause the activity, which would end a new recording.
  await readPermission();
  if (!permission.getState().granted) permission.update(await requestRecordingPermissionsAsync());
  return permission.getState().granted;
}

/**
 * Returns `{ isDenied, canAskAgain, request }`. `request` prompts when it has to, and resolves with whether recording is
 * allowed. The permission is read again whenever the app becomes active, as on return from the phone's settings.
 */
export default function useMicrophonePermission() {
  const { status, canAskAgain } = useSyncExternalStore(permission.subscribe, permission.getState);

  useEffect(() => {
    readPermission();
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && readPermission());
    return () => subscription.remove();
  }, []);

  return { isDenied: status === 'denied', canAskAgain, request: requestPermission };
}
