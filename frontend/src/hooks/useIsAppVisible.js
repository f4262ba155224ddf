import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns false while the app is in the background. */
export default function useIsAppVisible() {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
}
