import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import Panel from './Panel';
import Row from './Row';

const ROW_OPACITIES = [1, 0.7, 0.4];

export default function SkeletonList({ style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={[styles.list, style]}>
      {ROW_OPACITIES.map((opacity) => (
        <Panel key={opacity} style={{ opacity }}>
          <Row>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </View>
          </Row>
        </Panel>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { gap: 12 },
    circle: { width: 44, height: 44, borderRadius: 22, backgroundColor: colors.divider },
    lines: { flex: 1, gap: 8 },
    line: { width: '40%', height: 12, borderRadius: 6, backgroundColor: colors.divider },
    longLine: { width: '70%' },
  });
