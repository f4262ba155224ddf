import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';

const SEGMENT_COUNT = 28;
const FIRST_LOUD_INDEX = 25;

/** Shows the microphone's `level`, 0-1. The last segments are amber, where the sound is close to clipping. */
export default function LevelMeter({ level }) {
  const { t } = useTranslation('practice');
  const styles = useStyles(createStyles);
  const litCount = Math.round(level * SEGMENT_COUNT);
  return (
    <View accessible role="img" aria-label={t('recording.level')} style={styles.meter}>
      {Array.from({ length: SEGMENT_COUNT }, (unused, index) => (
        <View
          key={index}
          style={[styles.segment, index < litCount && (index < FIRST_LOUD_INDEX ? styles.lit : styles.loud)]}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    meter: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
    segment: { width: '2%', height: 24, borderRadius: 4, backgroundColor: colors.divider },
    lit: { backgroundColor: colors.primary },
    loud: { backgroundColor: colors.accent },
  });
