import { MAX_COMMENT_LENGTH } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { useAttempt, useStudentLinks } from '../../hooks/homework/homeworkQueries';
import useComments from '../../hooks/homework/useComments';
import useReview from '../../hooks/homework/useReview';
import { formatClock } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import TextField from '../forms/TextField';
import AttemptFeedback from '../practice/AttemptFeedback';
import AppText from '../ui/AppText';
import ChoiceChip from '../ui/ChoiceChip';
import Panel from '../ui/Panel';
import PillButton from '../ui/PillButton';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import ScreenLayout from '../ui/ScreenLayout';
import CommentList from './CommentList';
import ReviewSummary from './ReviewSummary';

function CommentBox({ review, assignment, canPin }) {
  const { t } = useTranslation('homework');
  const comments = useComments(assignment);
  const isPinned = review.pinnedTimeSec !== null;
  const pinLabel = isPinned ? t('review.pinnedAt', { time: formatClock(review.pinnedTimeSec) }) : t('review.pin');
  return (
    <Panel>
      <Row spread wrap gap={0}>
        <AppText bold>{t('review.comment')}</AppText>
        {canPin && (
          <ChoiceChip
            icon="time-outline"
            trailingIcon={isPinned && 'close'}
            label={pinLabel}
            selected={isPinned}
            onPress={review.togglePin}
          />
        )}
      </Row>
      <TextField
        multiline
        aria-label={t('review.comment')}
        placeholder={t('review.commentPlaceholder')}
        value={review.draft}
        onChange={review.setDraft}
        error={review.isTooLong && t('review.commentTooLong', { maxLength: MAX_COMMENT_LENGTH })}
      />
      <CommentList comments={comments} authorName={t('review.you')} />
    </Panel>
  );
}

/** The review screen of one assignment. Other props go to ScreenLayout. */
export default function ReviewView({
  assignment,
  attemptId = assignment.bestAttempt?.id ?? null,
  onReviewed,
  ...layoutProps
}) {
  const { t } = useTranslation('homework');
  const attemptQuery = useAttempt(attemptId);
  const studentName =
    useStudentLinks().data?.find((link) => link.studentId === assignment.studentId)?.studentName ?? t('review.student');
  const review = useReview({ assignment, attemptId, onReviewed });

  const footer = (
    <Row gap={8}>
      <PillButton
        variant="outlined"
        grow={!review.canMarkReviewed}
        label={t('review.send')}
        disabled={!review.hasComment || review.isTooLong}
        onPress={review.sendComment}
      />
      {review.canMarkReviewed && (
        <PillButton
          grow
          icon="checkmark-done"
          label={t('review.markReviewed')}
          disabled={review.isTooLong}
          onPress={review.markReviewed}
        />
      )}
    </Row>
  );

  return (
    <ScreenLayout footer={footer} offlineMessage={t('review.offline')} {...layoutProps}>
      <ReviewSummary assignment={assignment} attempt={attemptQuery.data} studentName={studentName} />
      {attemptId && (
        <QueryView queries={[attemptQuery]}>
          {(attempt) =>
            attempt && (
              <AttemptFeedback
                attempt={attempt}
                content={assignment.content}
                performerLabel={getFirstName(studentName)}
                positionRef={review.positionRef}
              />
            )
          }
        </QueryView>
      )}
      <CommentBox review={review} assignment={assignment} canPin={attemptId !== null} />
    </ScreenLayout>
  );
}
