import { useTranslation } from 'react-i18next';
import usePracticeWeek from '../../hooks/homework/usePracticeWeek';
import { joinDetails } from '../../utils/text';
import WeekDots from '../charts/WeekDots';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

/** The days, attempts and recorded minutes of a student's current week. */
export default function WeekCard({ studentId, teacherLinks, children }) {
  const { t } = useTranslation('progress');
  const week = usePracticeWeek(studentId, teacherLinks);
  if (!week) return null;
  const totals = joinDetails(
    t('week.days', { practicedDayCount: week.practicedDayCount, count: week.goalDays }),
    t('week.attempts', { count: week.attemptCount }),
    t('week.minutes', { count: Math.ceil(week.durationSec / 60) }),
  );
  return (
    <Panel>
      <Row spread wrap gap={0}>
        <AppText role="heading" bold>
          {t('week.title')}
        </AppText>
        <AppText size="small" color="secondaryText">
          {totals}
        </AppText>
      </Row>
      <WeekDots days={week.days} />
      {children}
    </Panel>
  );
}
