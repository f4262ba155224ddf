import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

// Both calls reject on Android once the activity is gone, when there is no screen to keep on.
function ignoreError() {}

/** Keeps the screen on while `isActive`. */
export default function useWakeLock(isActive) {
  const tag = useId();
  useEffect(() => {
    if (!isActive) return undefined;
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreError);
    };
  }, [isActive, tag]);
}
