import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import Icon from './Icon';

/** An icon on a tinted square, or on a circle with `round`. */
export default function IconTile({ icon, tone = 'teal', size = 44, round = false }) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: round ? size / 2 : 10, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
