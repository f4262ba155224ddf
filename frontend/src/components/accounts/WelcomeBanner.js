import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors, useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';

const STAFF_PATH = [28, 40, 52, 64, 76].map((y) => `M0 ${y}H280`).join('');
const NOTE_POSITIONS = [70, 64, 58, 64, 52, 46].map((y, index) => ({ x: 28 + index * 44, y }));

function StaffIllustration() {
  const { onBrand, accent, onAccent } = useColors();
  return (
    <View aria-hidden>
      <Svg width={280} height={84}>
        <Path d={STAFF_PATH} stroke={onBrand} strokeOpacity={0.35} />
        {NOTE_POSITIONS.map(({ x, y }, index) => (
          <G key={x} transform={`translate(${x} ${y})`} fill={index === NOTE_POSITIONS.length - 1 ? accent : onBrand}>
            <Ellipse rx={8} ry={5.6} transform="rotate(-22)" />
            <Rect x={5.7} y={-40} width={2} height={39} />
          </G>
        ))}
        <Circle cx={269} cy={13} r={10} fill={accent} />
        <Path d="M264.5 13l3 3.5 6-7" stroke={onAccent} strokeWidth={2} strokeLinecap="round" fill="none" />
      </Svg>
    </View>
  );
}

export default function WelcomeBanner() {
  const { t } = useTranslation('accounts');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.banner}>
      <StaffIllustration />
      <View>
        <AppText role="heading" size="display" color="onBrand" bold centered maxFontSizeMultiplier={1.3}>
          {t('appName')}
        </AppText>
        <AppText color="onBrand" centered maxFontSizeMultiplier={1.3}>
          {t('signIn.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    banner: {
      flexGrow: 1,
      maxHeight: 400,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 12,
      padding: 20,
      backgroundColor: colors.brand,
      borderBottomLeftRadius: 24,
      borderBottomRightRadius: 24,
    },
  });
