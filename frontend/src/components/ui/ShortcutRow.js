import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import useCompactLayout from '../../hooks/useCompactLayout';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Panel from './Panel';
import Row from './Row';

const MIN_TILE_WIDTH = 64;

/** A home's row of `shortcuts`, each `{ icon, label, badgeCount?, onPress }`. */
export default function ShortcutRow({ shortcuts }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isCompact = useCompactLayout();
  return (
    <Row wrap gap={8} style={styles.row}>
      {shortcuts.map(({ icon, label, badgeCount, onPress }) => (
        <Panel
          key={icon}
          aria-label={badgeCount ? t('unreadLabel', { label, count: badgeCount }) : label}
          onPress={onPress}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon name={icon} size={24} color="primary" />
          <AppText size={isCompact ? 'caption' : 'small'} centered numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          <CountBadge count={badgeCount} style={styles.badge} />
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: 12, gap: 2 },
  label: { fontWeight: '500' },
  badge: { position: 'absolute', top: 6, left: '54%' },
});
