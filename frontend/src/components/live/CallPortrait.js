import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import InitialsAvatar from '../ui/InitialsAvatar';

const MIN_FULL_SIZE_HEIGHT = 700;

/** The middle of a call screen: the other person's avatar, a title, a subtitle and `children`. */
export default function CallPortrait({ name, title = name, subtitle, children }) {
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.outerRing}>
        <View style={styles.outerRingFill} />
        <View style={styles.innerRing}>
          <InitialsAvatar name={name} tone="teal" size={height / fontScale < MIN_FULL_SIZE_HEIGHT ? 80 : 132} />
        </View>
      </View>
      <AppText role="heading" size="title" color="onBrand" bold centered maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText size="heading" color="onBrand" centered style={styles.subtitle}>
        {subtitle}
      </AppText>
      {children}
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
    outerRing: { padding: 20, marginBottom: 16 },
    outerRingFill: {
      position: 'absolute',
      inset: 0,
      borderRadius: 120,
      backgroundColor: colors.brandOverlay,
      opacity: 0.4,
    },
    innerRing: { padding: 16, borderRadius: 120, backgroundColor: colors.brandOverlay },
    subtitle: { opacity: 0.9, fontVariant: ['tabular-nums'], marginBottom: 8 },
  });
