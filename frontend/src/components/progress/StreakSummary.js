import { useTranslation } from 'react-i18next';
import { useTeacherLinks } from '../../hooks/homework/homeworkQueries';
import usePracticeWeek from '../../hooks/homework/usePracticeWeek';
import WeekDots from '../charts/WeekDots';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** The streak and the week's practice days, on the teal area of the student's home. */
export default function StreakSummary({ studentId }) {
  const { t } = useTranslation('progress');
  const week = usePracticeWeek(studentId, useTeacherLinks(studentId).data);
  if (!week) return null;
  const { weekCount, mayBeLonger } = week.streak;
  return (
    <>
      <Row spread wrap gap={0}>
        <Row gap={6}>
          <Icon name={weekCount > 0 ? 'flame' : 'flame-outline'} size={20} color="accent" />
          <AppText bold color="onBrand" maxFontSizeMultiplier={1.5}>
            {t(mayBeLonger ? 'week.longStreak' : 'week.streak', { count: weekCount })}
          </AppText>
        </Row>
        <AppText color="onBrand" maxFontSizeMultiplier={1.5}>
          {t('week.days', { practicedDayCount: week.practicedDayCount, count: week.goalDays })}
        </AppText>
      </Row>
      <WeekDots days={week.days} labelColor="onBrand" emptyColor="brandOverlay" />
    </>
  );
}
