import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const BUTTON_SIZE = 84;

/** The red button that reads "Record" or "Stop", unless it is given a `label`. */
export default function RecordButton({ isRecording, label, disabled, onPress }) {
  const { t } = useTranslation('practice');
  const styles = useStyles(createStyles);
  const text = label ?? (isRecording ? t('controls.stop') : t('controls.record'));
  return (
    <Touchable
      aria-label={text}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View style={styles.ring}>
        <View style={styles.circle}>
          <Icon name={isRecording ? 'stop' : 'mic'} size={32} color="onBrand" />
        </View>
      </View>
      <AppText size="small" bold maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: { alignSelf: 'center', alignItems: 'center', gap: 2 },
    ring: {
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: BUTTON_SIZE / 2,
      padding: 6,
      backgroundColor: colors.tones.red.fill,
    },
    circle: {
      flex: 1,
      borderRadius: BUTTON_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.record,
    },
    disabled: { opacity: 0.45 },
  });
