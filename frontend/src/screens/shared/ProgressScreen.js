import { useTranslation } from 'react-i18next';
import AssignmentSections from '../../components/progress/AssignmentSections';
import AttemptHistoryList from '../../components/progress/AttemptHistoryList';
import AttemptRow from '../../components/progress/AttemptRow';
import WeekCard from '../../components/progress/WeekCard';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SectionHeading from '../../components/ui/SectionHeading';
import StateMessage from '../../components/ui/StateMessage';
import { useTeacherLinks } from '../../hooks/homework/homeworkQueries';
import useAttemptHistory from '../../hooks/homework/useAttemptHistory';
import useContent from '../../hooks/library/useContent';
import useNow from '../../hooks/useNow';

function LibraryAttemptRow({ attempt, now }) {
  const content = useContent(attempt.contentId).data;
  return <AttemptRow attempt={attempt} title={content?.title} now={now} />;
}

/** A student's week, every assignment, and their practice from the library. */
export default function ProgressScreen({ route }) {
  const { t } = useTranslation('progress');
  const { studentId } = route.params;
  const teacherLinks = useTeacherLinks(studentId).data;
  const libraryHistory = useAttemptHistory({ studentId, assignmentId: null });
  const now = useNow();
  const hasLibraryPractice = libraryHistory.data?.length > 0;

  return (
    <ScreenLayout title={t('shortcuts.progress')} scrollable={false}>
      <AttemptHistoryList
        history={libraryHistory}
        renderAttempt={(attempt) => <LibraryAttemptRow attempt={attempt} now={now} />}
      >
        <WeekCard studentId={studentId} teacherLinks={teacherLinks} />
        <AssignmentSections
          studentId={studentId}
          placeholder={
            !hasLibraryPractice && (
              <StateMessage icon="trending-up" title={t('empty.title')} message={t('empty.message')} />
            )
          }
        />
        {hasLibraryPractice && <SectionHeading title={t('sections.library')} />}
      </AttemptHistoryList>
    </ScreenLayout>
  );
}
