import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const MIN_METER_WIDTH = 76;

/** A labeled bar filled to `fraction` (0-1). Several share the width of a wrapping Row. */
export default function MeterBar({ label, valueText, fraction }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${valueText}`}
      style={[styles.meter, { flexBasis: MIN_METER_WIDTH * fontScale }]}
    >
      <Row spread wrap gap={0}>
        <AppText size="small" color="secondaryText">
          {label}
        </AppText>
        <AppText size="small" bold>
          {valueText}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * Math.min(fraction, 1)}%` }]} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    meter: { flexGrow: 1, gap: 6 },
    track: { height: 8, borderRadius: 4, backgroundColor: colors.divider },
    fill: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
  });
