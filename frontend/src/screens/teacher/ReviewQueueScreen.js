import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReviewView from '../../components/homework/ReviewView';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import useStudio from '../../hooks/homework/useStudio';

export default function ReviewQueueScreen({ navigation }) {
  const { t } = useTranslation('homework');
  const { assignmentsToReview, queries } = useStudio();
  const [passedIds, setPassedIds] = useState([]);
  const [currentId, setCurrentId] = useState();
  const remainingAssignments = assignmentsToReview.filter(({ id }) => !passedIds.includes(id));

  // The open assignment stays on screen when an older submission arrives from a phone that was offline.
  const assignment = remainingAssignments.find(({ id }) => id === currentId) ?? remainingAssignments[0];
  if (assignment?.id !== currentId) setCurrentId(assignment?.id);

  if (!assignment) {
    const skippedCount = assignmentsToReview.length;
    return (
      <ScreenLayout title={t('review.title')}>
        <QueryView queries={queries}>
          {() => (
            <StateMessage
              icon="checkmark-done"
              tone="green"
              title={t('review.finishedTitle', { count: skippedCount })}
              message={t('review.finished', { count: skippedCount })}
              actionLabel={t('actions.done')}
              onAction={() => navigation.goBack()}
            />
          )}
        </QueryView>
      </ScreenLayout>
    );
  }

  const handleNext = () => setPassedIds([...passedIds, assignment.id]);
  return (
    <ReviewView
      key={assignment.id}
      title={t('review.position', {
        position: passedIds.length + 1,
        total: passedIds.length + remainingAssignments.length,
      })}
      action={{ icon: 'play-skip-forward-outline', label: t('review.skip'), onPress: handleNext }}
      assignment={assignment}
      onReviewed={handleNext}
    />
  );
}
