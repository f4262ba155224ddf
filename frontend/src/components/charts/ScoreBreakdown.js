import { useTranslation } from 'react-i18next';
import Row from '../ui/Row';
import MeterBar from './MeterBar';

const SCORE_FIELDS = ['pitch', 'rhythm', 'tempo'];

export default function ScoreBreakdown({ attempt }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {SCORE_FIELDS.map((field) => (
        <MeterBar key={field} label={t(`scores.${field}`)} valueText={attempt[field]} fraction={attempt[field] / 100} />
      ))}
    </Row>
  );
}
