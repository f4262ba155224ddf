import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import ScoreBreakdown from '../charts/ScoreBreakdown';
import ScoreRing from '../charts/ScoreRing';
import { describeAttempt } from '../progress/attemptText';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import { describeProgress } from './assignmentText';

function describeRank(t, assignment, attempt) {
  if (attempt.id !== assignment.bestAttempt?.id)
    return attempt.attemptNumber && t('review.attemptNumber', { number: attempt.attemptNumber });
  return t(attempt.state === 'scored' ? 'review.bestOf' : 'review.latestOf', { count: assignment.attemptCount });
}

/** Who played what, with the four scores. `attempt` is null when there is no recording. */
export default function ReviewSummary({ assignment, attempt, studentName }) {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const isScored = attempt?.state === 'scored';
  const details = attempt
    ? joinDetails(describeRank(t, assignment, attempt), describeAttempt(attempt))
    : describeProgress(assignment);
  return (
    <Panel>
      <ListRow
        leading={<InitialsAvatar name={studentName} />}
        title={joinDetails(getFirstName(studentName), assignment.content.title)}
        subtitle={joinDetails(details, assignment.submittedLate && t('review.late'))}
        trailing={isScored && <ScoreRing score={attempt.total} successful={attempt.total >= assignment.targetScore} />}
        accessibilityHint={t('review.allAttempts')}
        onPress={() => navigation.navigate('AssignmentProgress', { assignmentId: assignment.id })}
      />
      {isScored && <ScoreBreakdown attempt={attempt} />}
    </Panel>
  );
}
