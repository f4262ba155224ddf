import { formatCalendarDate, getExtendedDueDate, pickGoal } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawal } from '../../hooks/homework/assignmentActions';
import { formatLongDate } from '../../utils/dates';
import BottomSheet from '../ui/BottomSheet';
import ConfirmPrompt from '../ui/ConfirmPrompt';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';

/** What a teacher can do with an assignment, in a sheet that is open while mounted. */
export default function AssignmentMenu({ assignment, onDismiss }) {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const { id: assignmentId, contentId, studentId } = assignment;
  const withdrawal = useWithdrawal(assignmentId, onDismiss);
  const dueDate = getExtendedDueDate(assignment, formatCalendarDate(new Date()));

  function openScreen(routeName, params) {
    onDismiss();
    navigation.navigate(routeName, params);
  }

  if (isConfirmingWithdrawal) {
    return (
      <BottomSheet visible title={t('menu.withdrawTitle')} onDismiss={onDismiss}>
        <ConfirmPrompt
          message={t('menu.withdrawMessage')}
          confirmLabel={t('menu.withdrawConfirm')}
          destructive
          loading={withdrawal.isPending}
          error={withdrawal.error}
          onConfirm={withdrawal.run}
          onDismiss={() => setIsConfirmingWithdrawal(false)}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet visible title={assignment.content.title} onDismiss={onDismiss}>
      <ListRow
        leading={<IconTile icon="repeat" />}
        title={t('menu.assignAgain')}
        subtitle={t('menu.assignAgainHint')}
        onPress={() => openScreen('Assign', { contentId, studentIds: [studentId], goal: pickGoal(assignment) })}
      />
      {assignment.open && (
        <>
          <ListRow
            leading={<IconTile icon="create-outline" />}
            title={t('menu.edit')}
            subtitle={t('menu.editHint')}
            onPress={() => openScreen('EditAssignment', { assignmentId })}
          />
          <ListRow
            leading={<IconTile icon="calendar-outline" />}
            title={t('menu.extend')}
            subtitle={t('menu.extendHint', { date: formatLongDate(parseISO(dueDate)) })}
            onPress={() => openScreen('EditAssignment', { assignmentId, dueDate })}
          />
          <ListRow
            leading={<IconTile icon="close-circle-outline" tone="red" />}
            title={t('menu.withdraw')}
            titleColor="danger"
            onPress={() => setIsConfirmingWithdrawal(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}
