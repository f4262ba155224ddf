import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import { MARK_STYLES } from './markStyles';
import MarkSymbol from './MarkSymbol';

export default function MarkLegend() {
  const { t } = useTranslation('notation');
  return (
    <Row spread wrap gap={4}>
      {Object.keys(MARK_STYLES).map((type) => (
        <Row key={type} gap={2}>
          <MarkSymbol type={type} />
          <AppText size="caption" color="secondaryText">
            {t(`legend.${type}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
