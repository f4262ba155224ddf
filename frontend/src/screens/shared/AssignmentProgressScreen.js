import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AssignmentMenu from '../../components/homework/AssignmentMenu';
import CommentList from '../../components/homework/CommentList';
import AssignmentFigures from '../../components/progress/AssignmentFigures';
import AttemptHistoryList from '../../components/progress/AttemptHistoryList';
import AttemptRow from '../../components/progress/AttemptRow';
import RecordingComparison from '../../components/progress/RecordingComparison';
import ScoreTrendCard from '../../components/progress/ScoreTrendCard';
import TroubleSpotsCard from '../../components/progress/TroubleSpotsCard';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import PillButton from '../../components/ui/PillButton';
import QueryScreen from '../../components/ui/QueryScreen';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SectionHeading from '../../components/ui/SectionHeading';
import StateMessage from '../../components/ui/StateMessage';
import { useAssignment } from '../../hooks/homework/homeworkQueries';
import useAttemptHistory from '../../hooks/homework/useAttemptHistory';
import useComments from '../../hooks/homework/useComments';
import useNow from '../../hooks/useNow';
import useSession from '../../hooks/useSession';

const MAIN_ACTIONS_BY_ROLE = {
  teacher: { icon: 'headset-outline', labelKey: 'mainAction.review', routeName: 'AttemptReview' },
  student: { icon: 'mic', labelKey: 'mainAction.practice', routeName: 'Practice' },
};

function AssignmentProgress({ assignment, navigation }) {
  const { t } = useTranslation('progress');
  const { role } = useSession();
  const { id: assignmentId, studentId, content } = assignment;
  const history = useAttemptHistory({ studentId, assignmentId });
  const comments = useComments(assignment);
  const now = useNow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const attempts = history.data;

  const menuAction = { icon: 'ellipsis-horizontal', label: t('mainAction.more'), onPress: () => setIsMenuOpen(true) };
  const mainAction = !assignment.withdrawnAt && MAIN_ACTIONS_BY_ROLE[role];
  const footer = mainAction && (
    <PillButton
      icon={mainAction.icon}
      label={t(mainAction.labelKey, { context: attempts?.length === 0 ? 'empty' : undefined })}
      onPress={() => navigation.navigate(mainAction.routeName, { assignmentId }, { pop: true })}
    />
  );
  const placeholder = (
    <QueryView queries={[history]}>
      {() => <StateMessage icon="mic-outline" title={t('history.emptyTitle')} message={t('history.empty')} />}
    </QueryView>
  );

  return (
    <ScreenLayout title={content.title} action={role === 'teacher' && menuAction} scrollable={false} footer={footer}>
      <AttemptHistoryList
        history={history}
        placeholder={placeholder}
        renderAttempt={(attempt) => <AttemptRow attempt={attempt} now={now} />}
      >
        <AssignmentFigures assignment={assignment} />
        {attempts && <ScoreTrendCard attempts={attempts} targetScore={assignment.targetScore} now={now} />}
        {attempts && role === 'teacher' && <TroubleSpotsCard attempts={attempts} content={content} />}
        <RecordingComparison assignment={assignment} now={now} />
        {comments.length > 0 && (
          <Panel>
            <AppText role="heading" bold>
              {t('sections.comments')}
            </AppText>
            <CommentList comments={comments} authorName={assignment.teacherName} />
          </Panel>
        )}
        {attempts?.length > 0 && <SectionHeading title={t('history.title')} />}
      </AttemptHistoryList>
      {isMenuOpen && <AssignmentMenu assignment={assignment} onDismiss={() => setIsMenuOpen(false)} />}
    </ScreenLayout>
  );
}

export default function AssignmentProgressScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useAssignment(route.params.assignmentId);
  return (
    <QueryScreen title={t('shortcuts.progress')} query={query}>
      {(assignment) => <AssignmentProgress key={assignment.id} assignment={assignment} navigation={navigation} />}
    </QueryScreen>
  );
}
