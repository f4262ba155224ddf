import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import useGoalCelebration from '../../hooks/practice/useGoalCelebration';
import { useColors } from '../../styles/themeHooks';

const FALL_OPTIONS = { duration: 2800, easing: Easing.linear };

// Positions are fractions of the window. Each particle starts above it and ends below it.
const PARTICLES = Array.from({ length: 48 }, () => ({
  x: Math.random(),
  startY: -0.05 - 0.4 * Math.random(),
  fallDistance: 1.5 + Math.random(),
  drift: 0.3 * (Math.random() - 0.5),
  turnCount: 6 * (Math.random() - 0.5),
}));

function Particle({ particle, color, progress }) {
  const { width, height } = useWindowDimensions();
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: width * (particle.x + particle.drift * progress.get()) },
      { translateY: height * (particle.startY + particle.fallDistance * progress.get()) },
      { rotate: `${360 * particle.turnCount * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, fallStyle]} />;
}

function Confetti() {
  const { accent, primary, success, danger } = useColors();
  const palette = [accent, primary, accent, success, danger];
  const progress = useSharedValue(0);

  useEffect(() => progress.set(withTiming(1, FALL_OPTIONS)), [progress]);

  return (
    <View testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} particle={particle} color={palette[index % palette.length]} progress={progress} />
      ))}
    </View>
  );
}

/** Celebrates once, over the whole screen, when the finished `attempt` met its goal. */
export default function GoalCelebration({ attempt }) {
  const isCelebrating = useGoalCelebration(attempt);
  const isMotionReduced = useReducedMotion();
  return isCelebrating && !isMotionReduced ? <Confetti /> : null;
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
