import AssignScreen from '../../screens/teacher/AssignScreen';
import AttemptReviewScreen from '../../screens/teacher/AttemptReviewScreen';
import EditAssignmentScreen from '../../screens/teacher/EditAssignmentScreen';
import ReviewQueueScreen from '../../screens/teacher/ReviewQueueScreen';
import StudentDetailScreen from '../../screens/teacher/StudentDetailScreen';

export default [
  { name: 'Assign', component: AssignScreen, roles: ['teacher'] },
  { name: 'AttemptReview', component: AttemptReviewScreen, roles: ['teacher'] },
  { name: 'EditAssignment', component: EditAssignmentScreen, roles: ['teacher'] },
  { name: 'ReviewQueue', component: ReviewQueueScreen, roles: ['teacher'] },
  { name: 'StudentDetail', component: StudentDetailScreen, roles: ['teacher'] },
];
