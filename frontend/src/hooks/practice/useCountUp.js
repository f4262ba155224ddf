import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const COUNT_UP_OPTIONS = { duration: 900, easing: Easing.out(Easing.cubic), useNativeDriver: false };

/** Returns a whole number that rises from 0 to `target`, or `target` at once when motion is reduced. */
export default function useCountUp(target) {
  const isMotionReduced = useReducedMotion();
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => setCount(Math.round(value)));
    const animation = Animated.timing(progress, { ...COUNT_UP_OPTIONS, toValue: target });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, target]);

  return isMotionReduced ? target : count;
}
