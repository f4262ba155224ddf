import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useColors } from '../../styles/themeHooks';
import { formatFullDate } from '../../utils/dates';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import StatusPill from '../ui/StatusPill';
import { STATUS_STYLES } from './statusStyles';

function DetailLine({ label, value }) {
  return (
    <Row spread wrap gap={4} accessible>
      <AppText color="secondaryText">{label}</AppText>
      <AppText bold>{value}</AppText>
    </Row>
  );
}

/** The card with the plan, its status, its dates and who bills it. `children` follow the details. */
export default function PlanSummary({ subscription, status, children }) {
  const { t } = useTranslation('billing');
  const { divider } = useColors();
  const { plan, source, periodEnd, finalRenewalAt } = subscription;
  return (
    <Panel>
      <Row spread wrap>
        <Row>
          <IconTile icon="musical-notes" />
          <AppText size="heading" bold maxFontSizeMultiplier={1.5}>
            {t(`plans.${plan}`)}
          </AppText>
        </Row>
        <StatusPill label={t(`statuses.${status}`)} tone={STATUS_STYLES[status].tone} />
      </Row>
      <Divider bold style={{ backgroundColor: divider }} />
      {status === 'canceling' && Boolean(finalRenewalAt) && (
        <DetailLine label={t('finalRenewal')} value={formatFullDate(finalRenewalAt)} />
      )}
      <DetailLine label={t(`dates.${status}`)} value={formatFullDate(periodEnd)} />
      <DetailLine label={t('billedThrough')} value={t(`sources.${source}`)} />
      {children}
    </Panel>
  );
}
