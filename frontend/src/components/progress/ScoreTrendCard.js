import { useTranslation } from 'react-i18next';
import { formatRelativeDay } from '../../utils/dates';
import ScoreHistoryChart from '../charts/ScoreHistoryChart';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import StatusPill from '../ui/StatusPill';

const MAX_POINT_COUNT = 20;

/** Charts the totals of the latest `attempts` (newest first) that counted toward a goal. */
export default function ScoreTrendCard({ attempts, targetScore, now }) {
  const { t } = useTranslation('progress');
  const points = attempts
    .filter((attempt) => attempt.state === 'scored' && attempt.countsTowardGoal)
    .slice(0, MAX_POINT_COUNT)
    .reverse();
  if (points.length === 0) return null;
  const isOnePiece = points.every((attempt) => attempt.contentId === points[0].contentId);
  const gain = points.at(-1).total - points[0].total;
  return (
    <Panel>
      <Row spread wrap gap={4}>
        <AppText role="heading" bold>
          {t('chart.title')}
        </AppText>
        {isOnePiece && gain > 0 && <StatusPill tone="green" label={t('chart.gain', { gain, count: points.length })} />}
      </Row>
      <ScoreHistoryChart
        scores={points.map((attempt) => attempt.total)}
        targetScore={targetScore}
        startLabel={points.length > 1 && formatRelativeDay(points[0].recordedAt, now)}
        endLabel={formatRelativeDay(points.at(-1).recordedAt, now)}
      />
    </Panel>
  );
}
