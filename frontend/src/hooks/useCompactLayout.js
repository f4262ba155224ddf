import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 340;

/** Returns true when the screen is too narrow, for its text size, to put a label and a pill side by side. */
export default function useCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
