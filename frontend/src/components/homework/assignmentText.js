import { calculateAssignmentStatus, isScoredContent } from '@etudio/domain';
import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import i18n from '../../locales/i18n';
import { joinDetails } from '../../utils/text';
import { formatPassage } from '../practice/practiceText';

const t = i18n.getFixedT(null, 'homework');

function describeDueDate(dueDate, now) {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), now);
  if (dayCount <= 0) return t('status.dueToday');
  if (dayCount === 1) return t('status.dueTomorrow');
  return t('status.dueOn', { day: format(parseISO(dueDate), dayCount < 7 ? 'EEE' : 'MMM d') });
}

/** Returns the `label` and `tone` of an assignment's status pill, as `role` sees it. */
export function describeStatus(assignment, { role, now }) {
  if (assignment.withdrawnAt) return { label: t('status.withdrawn'), tone: 'gray' };
  const status = calculateAssignmentStatus(assignment, now);
  const context = assignment.submittedLate ? 'late' : undefined;
  if (status === 'reviewed') return { label: t('status.reviewed'), tone: 'green' };
  if (status === 'submitted' && role === 'teacher') return { label: t('status.toReview', { context }), tone: 'blue' };
  if (status === 'submitted') return { label: t('status.goalMet', { context }), tone: 'green' };
  if (status === 'overdue') return { label: t('status.overdue'), tone: 'red' };
  return { label: describeDueDate(assignment.dueDate, now), tone: 'amber' };
}

/** Words the `barRange` or `timeRange` of an assignment or attempt; null for the whole piece. */
export function describePassage(passage) {
  return formatPassage(i18n.getFixedT(null, 'practice'), passage);
}

/** "2 of 3 attempts", or "5 attempts" once there are enough. */
function describeAttemptCount({ attemptCount, minAttempts }) {
  if (attemptCount >= minAttempts) return t('summary.attempts', { count: attemptCount });
  return t('summary.attemptsOf', { attemptCount, count: minAttempts });
}

/** "2 of 3 attempts · goal 80" */
export function describeProgress(assignment) {
  const goalText = isScoredContent(assignment.content)
    ? t('summary.goal', { targetScore: assignment.targetScore })
    : t('summary.unscored');
  return joinDetails(describePassage(assignment), describeAttemptCount(assignment), goalText);
}
