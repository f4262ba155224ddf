import { useTranslation } from 'react-i18next';
import ReviewView from '../../components/homework/ReviewView';
import QueryScreen from '../../components/ui/QueryScreen';
import { useAssignment } from '../../hooks/homework/homeworkQueries';
import useCloseForm from '../../hooks/useCloseForm';

export default function AttemptReviewScreen({ route }) {
  const { t } = useTranslation('homework');
  const closeForm = useCloseForm();
  const query = useAssignment(route.params.assignmentId);
  return (
    <QueryScreen title={t('review.title')} query={query}>
      {(assignment) => (
        <ReviewView
          key={assignment.id}
          title={t('review.title')}
          assignment={assignment}
          attemptId={route.params.attemptId}
          onReviewed={() => closeForm(t('review.done'))}
        />
      )}
    </QueryScreen>
  );
}
