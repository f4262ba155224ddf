import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { useColors } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const THUMB_SIZE = 22;

/** A labeled slider. `markerValue` draws an amber tick on the track, such as a goal. */
export default function SliderField({ label, valueText, value, min, max, step = 1, markerValue, onChange }) {
  const colors = useColors();
  return (
    <View>
      <Row spread wrap gap={0}>
        <AppText>{label}</AppText>
        <AppText bold>{valueText ?? value}</AppText>
      </Row>
      <View>
        {markerValue !== undefined && (
          <View style={styles.markerTrack}>
            <View
              style={[
                styles.marker,
                { left: `${(100 * (markerValue - min)) / (max - min)}%`, backgroundColor: colors.accent },
              ]}
            />
          </View>
        )}
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: String(valueText ?? value) }}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          tapToSeek
          thumbSize={THUMB_SIZE}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the track, and overlaps the gap below.
  slider: { height: MIN_TARGET_SIZE, marginBottom: -6 },
  markerTrack: { position: 'absolute', top: 14, left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  marker: { width: 4, height: 16, marginLeft: -2, borderRadius: 2 },
});
