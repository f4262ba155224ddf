import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import Touchable from '../ui/Touchable';

/** A round button beside Record. While its sound plays it turns amber and shows a stop icon and `stopLabel`. */
export default function TransportButton({ icon, label, stopLabel, isPlaying, isLoading, disabled, onPress }) {
  const activeIcon = isLoading ? 'ellipsis-horizontal' : 'stop';
  const text = isPlaying ? stopLabel : label;
  return (
    <Touchable
      aria-label={text}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <IconTile icon={isPlaying ? activeIcon : icon} tone={isPlaying ? 'amber' : 'teal'} size={56} round />
      <AppText size="small" centered numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'flex-end', alignItems: 'center', gap: 8 },
  disabled: { opacity: 0.45 },
});
