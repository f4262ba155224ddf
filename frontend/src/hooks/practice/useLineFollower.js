import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ScrollView's `scrollProps`, and `followLine`, which brings a line of music and the next one into view. */
export default function useLineFollower() {
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  function followLine({ y, height }) {
    const margin = Math.max(0, (viewportHeightRef.current - 2 * height) / 2);
    scrollRef.current?.scrollTo({ y: Math.max(0, y - margin), animated: !isMotionReduced });
  }

  return { scrollProps: { ref: scrollRef, onLayout: handleLayout }, followLine };
}
