import { useTranslation } from 'react-i18next';
import StudentFamilySection from '../../components/accounts/StudentFamilySection';
import StudentRow from '../../components/homework/StudentRow';
import WeeklyGoalRow from '../../components/homework/WeeklyGoalRow';
import PastLessonList from '../../components/live/PastLessonList';
import AssignmentSections from '../../components/progress/AssignmentSections';
import ScoreTrendCard from '../../components/progress/ScoreTrendCard';
import WeekCard from '../../components/progress/WeekCard';
import IconAction from '../../components/ui/IconAction';
import Panel from '../../components/ui/Panel';
import PillButton from '../../components/ui/PillButton';
import QueryScreen from '../../components/ui/QueryScreen';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import { useRecentAttempts, useStudentLinks } from '../../hooks/homework/homeworkQueries';
import useNow from '../../hooks/useNow';
import { getFirstName } from '../../utils/names';

function StudentDetail({ link, navigation }) {
  const { t } = useTranslation('homework');
  const { teacherId, studentId, active } = link;
  const recentAttempts = useRecentAttempts(studentId).data ?? [];
  const now = useNow();
  const name = getFirstName(link.studentName);
  const callAction = {
    icon: 'call-outline',
    label: t('home.liveLesson'),
    onPress: () => navigation.navigate('StartLiveLesson', { studentId }),
  };
  const messageButton = (
    <IconAction
      icon="chatbubbles-outline"
      color="primary"
      fill="primaryTint"
      label={t('shortcuts.messages')}
      onPress={() => navigation.navigate('Thread', { teacherId, studentId })}
    />
  );

  return (
    <ScreenLayout
      title={name}
      action={active && callAction}
      footer={
        active && (
          <PillButton
            icon="add"
            label={t('assign.title')}
            onPress={() => navigation.navigate('Assign', { studentIds: [studentId] })}
          />
        )
      }
    >
      <Panel>
        <StudentRow student={link} now={now} trailing={messageButton} />
      </Panel>
      {active && (
        <WeekCard studentId={studentId} teacherLinks={[link]}>
          <WeeklyGoalRow link={link} />
        </WeekCard>
      )}
      <ScoreTrendCard attempts={recentAttempts} now={now} />
      <AssignmentSections
        studentId={studentId}
        placeholder={
          <StateMessage
            icon="musical-notes-outline"
            title={t('detail.noAssignmentsTitle')}
            message={t('detail.noAssignments', { name })}
          />
        }
      />
      <PastLessonList studentId={studentId} />
      <StudentFamilySection link={link} />
    </ScreenLayout>
  );
}

export default function StudentDetailScreen({ navigation, route }) {
  const { t } = useTranslation('homework');
  const linkQuery = useStudentLinks();
  const link = linkQuery.data && (linkQuery.data.find(({ studentId }) => studentId === route.params.studentId) ?? null);
  return (
    <QueryScreen title={t('review.student')} query={{ ...linkQuery, data: link }}>
      {() => <StudentDetail link={link} navigation={navigation} />}
    </QueryScreen>
  );
}
