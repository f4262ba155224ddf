import { isScoredContent } from '@etudio/domain';
import useNow from '../../hooks/useNow';
import useSession from '../../hooks/useSession';
import ScoreRing from '../charts/ScoreRing';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import StatusPill from '../ui/StatusPill';
import { describeProgress, describeStatus } from './assignmentText';

const BADGE_SIZE = 56;

function AssignmentBadge({ assignment }) {
  if (!isScoredContent(assignment.content)) return <IconTile icon="ear-outline" tone="blue" size={BADGE_SIZE} round />;
  if (assignment.bestTotal === null) return <IconTile icon="musical-notes-outline" size={BADGE_SIZE} round />;
  return <ScoreRing score={assignment.bestTotal} successful={assignment.submittedAt !== null} size={BADGE_SIZE} />;
}

export function AssignmentStatusPill({ assignment }) {
  const { role } = useSession();
  const now = useNow();
  return <StatusPill {...describeStatus(assignment, { role, now })} />;
}

/** An assignment's best score, title, progress and status. Other props go to ListRow. */
export default function AssignmentRow({ assignment, ...rowProps }) {
  return (
    <ListRow
      leading={<AssignmentBadge assignment={assignment} />}
      title={assignment.content.title}
      subtitle={describeProgress(assignment)}
      pill={<AssignmentStatusPill assignment={assignment} />}
      {...rowProps}
    />
  );
}
