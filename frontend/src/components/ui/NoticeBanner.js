import { StyleSheet } from 'react-native';
import { CARD_RADIUS, MIN_TARGET_SIZE } from '../../styles/theme';
import { useColors } from '../../styles/themeHooks';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A tinted message with an optional action. The red tone is announced as an alert. */
export default function NoticeBanner({
  message,
  tone = 'teal',
  icon = 'alert-circle-outline',
  actionLabel,
  onAction,
  style,
}) {
  const { fill, text } = useColors().tones[tone];
  return (
    <Row wrap gap={0} style={[styles.banner, { backgroundColor: fill }, style]}>
      <Row gap={10} accessible role={tone === 'red' ? 'alert' : 'status'} aria-live="polite" style={styles.body}>
        <Icon name={icon} tone={tone} size={20} />
        <AppText size="small" style={[styles.message, { color: text }]}>
          {message}
        </AppText>
      </Row>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText size="small" bold style={[styles.actionLabel, { color: text }]}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: CARD_RADIUS, paddingHorizontal: 14, justifyContent: 'flex-end' },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: 11 },
  message: { flex: 1 },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: 12 },
  actionLabel: { textDecorationLine: 'underline' },
});
