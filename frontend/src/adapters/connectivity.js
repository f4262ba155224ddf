import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange(isOnline)` now and after each change. Returns an unsubscribe. */
export function watchConnection(onChange) {
  // NetInfo's reachability test polls a Google address. The app needs only the link state.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
