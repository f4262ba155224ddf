import { isScoredContent } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import MeterBar from '../charts/MeterBar';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';
import AssignmentRow from './AssignmentRow';
import { describePassage, describeProgress } from './assignmentText';
import CommentBubble from './CommentBubble';

function GoalMeters({ assignment: { attemptCount, minAttempts, topTempoPct, goalTempo, content } }) {
  const { t } = useTranslation('homework');
  return (
    <Row wrap gap={16}>
      <MeterBar
        label={t('card.attempts')}
        valueText={t('card.attemptsValue', { attemptCount, minAttempts })}
        fraction={attemptCount / minAttempts}
      />
      {isScoredContent(content) && (
        <MeterBar
          label={t('scores.tempo')}
          valueText={
            topTempoPct ? t('card.tempoValue', { topTempoPct, goalTempo }) : t('card.tempoGoal', { goalTempo })
          }
          fraction={(topTempoPct ?? 0) / goalTempo}
        />
      )}
    </Row>
  );
}

function describeCard(t, assignment, featured) {
  const { status, teacherName, content, bestTotal, targetScore, barRange } = assignment;
  if (status === 'submitted') return t('card.waitingFor', { teacherName });
  if (!featured || !isScoredContent(content)) return describeProgress(assignment);
  const scoreText = bestTotal === null ? t('scores.none') : t('card.bestScore', { bestTotal });
  return joinDetails(describePassage({ barRange }), scoreText, t('summary.goal', { targetScore }));
}

/** An assignment on the student's home. The `featured` one shows its goal and a Practice button. */
export default function HomeworkCard({ assignment, featured }) {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const routeName = assignment.open ? 'Practice' : 'AssignmentProgress';
  const handleOpen = () => navigation.navigate(routeName, { assignmentId: assignment.id });
  return (
    <Panel>
      <AssignmentRow
        stacked
        assignment={assignment}
        subtitle={describeCard(t, assignment, featured)}
        onPress={featured ? undefined : handleOpen}
      />
      {featured && <GoalMeters assignment={assignment} />}
      {assignment.latestComment && <CommentBubble {...assignment.latestComment} />}
      {featured && <PillButton icon="mic" label={t('card.practice')} onPress={handleOpen} />}
    </Panel>
  );
}
