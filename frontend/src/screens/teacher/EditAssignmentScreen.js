import { assignmentGoalSchema } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import PaidActionError from '../../components/accounts/PaidActionError';
import SubscriptionGate from '../../components/billing/SubscriptionGate';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FormField from '../../components/forms/FormField';
import AssignedBarsField from '../../components/homework/AssignedBarsField';
import ContentSummary from '../../components/homework/ContentSummary';
import DueDateField from '../../components/homework/DueDateField';
import GoalFields from '../../components/homework/GoalFields';
import Panel from '../../components/ui/Panel';
import PillButton from '../../components/ui/PillButton';
import RecordScreen from '../../components/ui/RecordScreen';
import ScreenLayout from '../../components/ui/ScreenLayout';
import { pickGoal, useGoalUpdate } from '../../hooks/homework/assignmentActions';
import { useAssignment } from '../../hooks/homework/homeworkQueries';
import useCloseForm from '../../hooks/useCloseForm';
import useSchemaForm from '../../hooks/useSchemaForm';

function EditAssignmentForm({ assignment, dueDate = assignment.dueDate }) {
  const { t } = useTranslation('homework');
  const closeForm = useCloseForm();
  const form = useSchemaForm(assignmentGoalSchema, { ...pickGoal(assignment), dueDate });
  const update = useGoalUpdate(assignment.id, () => closeForm(t('edit.saved')));

  const footer = (
    <>
      <PaidActionError error={update.error} />
      <PillButton label={t('edit.submit')} loading={update.isPending} onPress={form.handleSubmit(update.run)} />
    </>
  );

  return (
    <ScreenLayout title={t('edit.title')} closable offlineMessage={t('assign.offline')} footer={footer}>
      <Panel>
        <ContentSummary content={assignment.content} />
        <FormField form={form} name="barRange" component={AssignedBarsField} content={assignment.content} />
        <FormField form={form} name="dueDate" component={DueDateField} />
      </Panel>
      <GoalFields form={form} content={assignment.content} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </ScreenLayout>
  );
}

export default function EditAssignmentScreen({ route }) {
  const { t } = useTranslation('homework');
  const query = useAssignment(route.params.assignmentId);
  return (
    <SubscriptionGate title={t('edit.title')}>
      <RecordScreen title={t('edit.title')} closable query={query}>
        {(assignment) => <EditAssignmentForm assignment={assignment} dueDate={route.params.dueDate} />}
      </RecordScreen>
    </SubscriptionGate>
  );
}
