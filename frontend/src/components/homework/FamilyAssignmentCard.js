import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AttemptPlayer from '../audio/AttemptPlayer';
import Panel from '../ui/Panel';
import AssignmentRow from './AssignmentRow';
import CommentBubble from './CommentBubble';

/** An assignment on the parent's home, with its best recording and the teacher's latest comment. */
export default function FamilyAssignmentCard({ assignment }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { id, bestAttempt, latestComment } = assignment;
  return (
    <Panel>
      <AssignmentRow
        stacked
        assignment={assignment}
        onPress={() => navigation.navigate('AssignmentProgress', { assignmentId: id })}
      />
      {bestAttempt && <AttemptPlayer attempt={bestAttempt} label={t('comparison.best')} />}
      {latestComment && <CommentBubble {...latestComment} />}
    </Panel>
  );
}
