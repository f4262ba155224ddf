import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/homework/homeworkQueries';
import useNow from '../../hooks/useNow';
import { formatClock, formatRelativeDay } from '../../utils/dates';
import AttemptPlayer from '../audio/AttemptPlayer';
import ChoiceChip from '../ui/ChoiceChip';
import Row from '../ui/Row';
import CommentBubble from './CommentBubble';

/** Plays the moment of a recording that a comment is pinned to. */
function PinnedMoment({ attemptId, timeSec }) {
  const { t } = useTranslation('homework');
  const [isOpen, setIsOpen] = useState(false);
  const attempt = useAttempt(isOpen && attemptId).data;
  if (attempt) return <AttemptPlayer attempt={attempt} label={t('comments.moment')} startSec={timeSec} autoPlay />;
  return (
    <Row>
      <ChoiceChip
        icon="play"
        label={t('comments.listenAt', { time: formatClock(timeSec) })}
        onPress={() => setIsOpen(true)}
      />
    </Row>
  );
}

export default function CommentList({ comments, authorName }) {
  const { t } = useTranslation();
  const now = useNow();
  return comments.map(({ id, text, createdAt, queueState, attemptId, timeSec }) => (
    <CommentBubble
      key={id}
      authorName={authorName}
      text={text}
      detail={queueState ? t(`unsent.states.${queueState}`) : formatRelativeDay(createdAt, now)}
    >
      {timeSec !== null && <PinnedMoment attemptId={attemptId} timeSec={timeSec} />}
    </CommentBubble>
  ));
}
