import { compareByStudentName } from '@etudio/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SubscriptionGate from '../../components/billing/SubscriptionGate';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FieldFrame from '../../components/forms/FieldFrame';
import FormField from '../../components/forms/FormField';
import SubmitScreenLayout from '../../components/forms/SubmitScreenLayout';
import AssignedBarsField from '../../components/homework/AssignedBarsField';
import ContentRow from '../../components/homework/ContentRow';
import DueDateField from '../../components/homework/DueDateField';
import GoalFields from '../../components/homework/GoalFields';
import StudentsField from '../../components/homework/StudentsField';
import IconTile from '../../components/ui/IconTile';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import QueryScreen from '../../components/ui/QueryScreen';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import { useStudentLinks } from '../../hooks/homework/homeworkQueries';
import useAssignForm from '../../hooks/homework/useAssignForm';
import useContent from '../../hooks/library/useContent';
import useCloseForm from '../../hooks/useCloseForm';
import { getFirstName } from '../../utils/names';

function ContentField({ content, error, onPress }) {
  const { t } = useTranslation('homework');
  return (
    <FieldFrame error={error}>
      {content ? (
        <ContentRow content={content} onPress={onPress} />
      ) : (
        <ListRow
          leading={<IconTile icon="library-outline" />}
          title={t('assign.choosePiece')}
          subtitle={t('assign.choosePieceHint')}
          onPress={onPress}
        />
      )}
    </FieldFrame>
  );
}

function AssignForm({ navigation, params, links }) {
  const { t } = useTranslation('homework');
  const closeForm = useCloseForm();
  const { form, submission } = useAssignForm(params, () => closeForm(t('assign.sent')));
  const content = useContent(params.contentId).data;
  const studentIds = useWatch({ control: form.control, name: 'studentIds' });
  const firstStudentName = links.find((link) => link.studentId === studentIds[0])?.studentName ?? '';

  return (
    <SubmitScreenLayout
      title={t('assign.title')}
      closable
      offlineMessage={t('assign.offline')}
      submitLabel={t('assign.submit', { count: studentIds.length, name: getFirstName(firstStudentName) })}
      submission={{ ...submission, submit: form.handleSubmit(submission.run) }}
    >
      <Panel>
        <FormField
          form={form}
          name="contentId"
          component={ContentField}
          content={content}
          onPress={() => navigation.push('Library', { isPicking: true })}
        />
        {content && <FormField form={form} name="barRange" component={AssignedBarsField} content={content} />}
      </Panel>
      <Panel>
        <FormField form={form} name="studentIds" component={StudentsField} links={links} />
        <FormField form={form} name="dueDate" component={DueDateField} />
      </Panel>
      <GoalFields form={form} content={content} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </SubmitScreenLayout>
  );
}

export default function AssignScreen({ navigation, route }) {
  const { t } = useTranslation('homework');
  const linkQuery = useStudentLinks();
  const title = t('assign.title');

  function renderForm(allLinks) {
    const links = allLinks.filter((link) => link.active).sort(compareByStudentName);
    if (links.length > 0) return <AssignForm navigation={navigation} params={route.params ?? {}} links={links} />;
    return (
      <ScreenLayout title={title} closable>
        <StateMessage
          icon="person-add-outline"
          title={t('studio.empty.firstTitle')}
          message={t('assign.noStudents')}
          actionLabel={t('studio.empty.action')}
          onAction={() => navigation.replace('Invite')}
        />
      </ScreenLayout>
    );
  }

  return (
    <SubscriptionGate title={title}>
      <QueryScreen title={title} closable query={linkQuery}>
        {renderForm}
      </QueryScreen>
    </SubscriptionGate>
  );
}
