import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const PULSE_SCALE = 1.25;

// Reanimated skips the pulse when motion is reduced.
function BeatDot({ number, isCurrent }) {
  const styles = useStyles(createStyles);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isCurrent) scale.set(withSequence(withTiming(PULSE_SCALE, { duration: 60 }), withTiming(1, { duration: 240 })));
  }, [isCurrent, scale]);

  return (
    <Animated.View style={[styles.dot, isCurrent && styles.currentDot, pulseStyle]}>
      <AppText size="title" bold color={isCurrent ? 'onPrimary' : 'primary'} allowFontScaling={false}>
        {number}
      </AppText>
    </Animated.View>
  );
}

export default function CountIn({ beatsPerBar, beatNumber }) {
  const { t } = useTranslation('practice');
  const styles = useStyles(createStyles);
  return (
    <View accessible role="timer" aria-label={t('recording.countInBeat', { beatNumber })} style={styles.container}>
      <AppText bold centered maxFontSizeMultiplier={1.5}>
        {t('recording.getReady')}
      </AppText>
      <Row style={styles.dots}>
        {Array.from({ length: beatsPerBar }, (unused, index) => (
          <BeatDot key={index} number={index + 1} isCurrent={index + 1 === beatNumber} />
        ))}
      </Row>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: 12 },
    dots: { justifyContent: 'center' },
    dot: {
      flex: 1,
      maxWidth: 56,
      aspectRatio: 1,
      borderRadius: 28,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primaryTint,
    },
    currentDot: { backgroundColor: colors.primary },
  });
