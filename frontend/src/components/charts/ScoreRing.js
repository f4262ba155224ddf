import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../styles/themeHooks';
import { NO_VALUE_TEXT } from '../../utils/text';
import AppText from '../ui/AppText';

/** A 0-100 `score` (null for none) in a ring that is green when `successful`. `shownScore` lets a caller animate it. */
export default function ScoreRing({ score, shownScore = score, successful = false, size = 56 }) {
  const { t } = useTranslation();
  const colors = useColors();
  const strokeWidth = size / 10;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('scores.none') : t('scores.total', { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.divider} />
        {shownScore > 0 && (
          <Circle
            {...circle}
            stroke={successful ? colors.success : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * shownScore) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText bold allowFontScaling={false} style={{ fontSize: size / 3, lineHeight: size / 2 }}>
        {shownScore ?? NO_VALUE_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
