import { findTroubleSpots } from '@etudio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaJson } from '../../hooks/useMediaFile';
import { describePassage } from '../homework/assignmentText';
import NotationView from '../notation/NotationView';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import StatusPill from '../ui/StatusPill';

const MAX_NAMED_SPOT_COUNT = 3;

function describeLocation(spot) {
  const { bar } = spot;
  return describePassage(bar === undefined ? { timeRange: spot } : { barRange: { startBar: bar, endBar: bar } });
}

/** The notation shaded by how often each bar went wrong in `attempts`. Shows nothing when none did. */
export default function TroubleSpotsCard({ attempts, content }) {
  const { t } = useTranslation('progress');
  const notation = useMediaJson(content.notationMediaId).data;
  const spots = useMemo(() => (notation ? findTroubleSpots(attempts, notation) : []), [attempts, notation]);
  if (spots.length === 0) return null;
  return (
    <Panel>
      <AppText role="heading" bold>
        {t('troubleSpots.title')}
      </AppText>
      <Row wrap gap={4}>
        {spots.slice(0, MAX_NAMED_SPOT_COUNT).map((spot) => (
          <StatusPill
            key={spot.startSec}
            tone="red"
            label={t('troubleSpots.spot', {
              location: describeLocation(spot),
              errorCount: spot.errorCount,
              count: spot.attemptCount,
            })}
          />
        ))}
      </Row>
      <NotationView notation={notation} troubleSpots={spots} />
      <AppText size="small" color="secondaryText">
        {t('troubleSpots.hint')}
      </AppText>
    </Panel>
  );
}
