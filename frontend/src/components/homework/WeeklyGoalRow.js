import { MAX_WEEKLY_GOAL_DAYS } from '@etudio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeeklyGoalUpdate } from '../../hooks/homework/assignmentActions';
import useToast from '../../hooks/useToast';
import AppText from '../ui/AppText';
import ChoiceChip from '../ui/ChoiceChip';
import ErrorBanner from '../ui/ErrorBanner';
import OptionSheet from '../ui/OptionSheet';
import Row from '../ui/Row';

export default function WeeklyGoalRow({ link }) {
  const { t } = useTranslation('homework');
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const update = useWeeklyGoalUpdate(link.studentId, () => showToast(t('weeklyGoal.saved')));
  const describeGoal = (count) => t('weeklyGoal.days', { count });
  const options = Array.from({ length: MAX_WEEKLY_GOAL_DAYS }, (_, index) => ({
    value: index + 1,
    label: describeGoal(index + 1),
  }));
  return (
    <>
      <Row spread wrap gap={0}>
        <AppText>{t('weeklyGoal.title')}</AppText>
        <ChoiceChip
          label={describeGoal(link.weeklyGoalDays)}
          trailingIcon="chevron-down"
          disabled={update.isPending}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      <ErrorBanner error={update.error} />
      <OptionSheet
        visible={isOpen}
        title={t('weeklyGoal.title')}
        options={options}
        value={link.weeklyGoalDays}
        onChange={update.run}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
