import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import AppText from './AppText';

/** `tone` is `teal`, `green`, `amber`, `blue`, `red` or `gray`. */
export default function StatusPill({ label, tone = 'gray' }) {
  const { fill, text } = useColors().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <AppText size="caption" bold style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, borderRadius: 16, paddingHorizontal: 10, paddingVertical: 4 },
});
