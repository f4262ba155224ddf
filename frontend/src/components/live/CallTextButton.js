import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

/** A pill button for the call screen's dark background. `prominent` fills it with white. */
export default function CallTextButton({ label, icon, prominent = false, loading = false, onPress }) {
  const colors = useColors();
  const color = prominent ? 'brandDeep' : 'onBrand';
  const backgroundColor = prominent ? colors.onBrand : colors.brandOverlay;
  return (
    <Touchable aria-label={label} aria-busy={loading} disabled={loading} onPress={onPress}>
      <Row gap={8} style={[styles.button, { backgroundColor }]}>
        {loading && <ActivityIndicator color={colors[color]} />}
        {icon && <Icon name={icon} size={20} color={color} />}
        <AppText bold color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 50, borderRadius: 25, paddingHorizontal: 20, justifyContent: 'center' },
});
