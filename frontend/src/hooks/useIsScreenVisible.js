import { useIsFocused } from '@react-navigation/native';
import useIsAppVisible from './useIsAppVisible';

/** Returns whether this screen is the top one and the app is not in the background. */
export default function useIsScreenVisible() {
  const isFocused = useIsFocused();
  return useIsAppVisible() && isFocused;
}
