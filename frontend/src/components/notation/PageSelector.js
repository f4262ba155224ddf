import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import { formatLineRange } from './positionLabels';

export const PAGE_SELECTOR_HEIGHT = 52;
const MAX_FONT_SCALE = 1.4;

export default function PageSelector({ pageIndex, pageCount, lines, onChange }) {
  const { t } = useTranslation('notation');
  return (
    <Row spread style={styles.row}>
      <IconAction
        icon="chevron-back"
        label={t('previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <View>
        <AppText bold centered size="small" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatLineRange(t, lines[0], lines.at(-1))}
        </AppText>
        <AppText centered size="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('page', { pageNumber: pageIndex + 1, pageCount })}
        </AppText>
      </View>
      <IconAction
        icon="chevron-forward"
        label={t('nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: PAGE_SELECTOR_HEIGHT },
});
