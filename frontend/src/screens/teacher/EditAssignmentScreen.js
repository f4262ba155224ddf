import { assignmentGoalSchema, pickGoal } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import SubscriptionGate from '../../components/billing/SubscriptionGate';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FormField from '../../components/forms/FormField';
import SubmitScreenLayout from '../../components/forms/SubmitScreenLayout';
import AssignedBarsField from '../../components/homework/AssignedBarsField';
import ContentRow from '../../components/homework/ContentRow';
import DueDateField from '../../components/homework/DueDateField';
import GoalFields from '../../components/homework/GoalFields';
import Panel from '../../components/ui/Panel';
import QueryScreen from '../../components/ui/QueryScreen';
import { useGoalUpdate } from '../../hooks/homework/assignmentActions';
import { useAssignment } from '../../hooks/homework/homeworkQueries';
import useCloseForm from '../../hooks/useCloseForm';
import useSchemaForm from '../../hooks/useSchemaForm';

function EditAssignmentForm({ assignment, dueDate = assignment.dueDate }) {
  const { t } = useTranslation('homework');
  const closeForm = useCloseForm();
  const form = useSchemaForm(assignmentGoalSchema, { ...pickGoal(assignment), dueDate });
  const update = useGoalUpdate(assignment.id, () => closeForm(t('edit.saved')));

  return (
    <SubmitScreenLayout
      title={t('edit.title')}
      closable
      offlineMessage={t('assign.offline')}
      submitLabel={t('edit.submit')}
      submission={{ ...update, submit: form.handleSubmit(update.run) }}
    >
      <Panel>
        <ContentRow content={assignment.content} />
        <FormField form={form} name="barRange" component={AssignedBarsField} content={assignment.content} />
        <FormField form={form} name="dueDate" component={DueDateField} />
      </Panel>
      <GoalFields form={form} content={assignment.content} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </SubmitScreenLayout>
  );
}

export default function EditAssignmentScreen({ route }) {
  const { t } = useTranslation('homework');
  const query = useAssignment(route.params.assignmentId);
  return (
    <SubscriptionGate title={t('edit.title')}>
      <QueryScreen title={t('edit.title')} closable query={query}>
        {(assignment) => <EditAssignmentForm assignment={assignment} dueDate={route.params.dueDate} />}
      </QueryScreen>
    </SubscriptionGate>
  );
}
