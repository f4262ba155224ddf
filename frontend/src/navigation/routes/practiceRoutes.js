import PracticeScreen from '../../screens/student/PracticeScreen';
import ResultScreen from '../../screens/student/ResultScreen';

export default [
  // The iOS back swipe would compete with the left end of the tempo slider.
  { name: 'Practice', component: PracticeScreen, roles: ['student'], options: { gestureEnabled: false } },
  { name: 'Result', component: ResultScreen, roles: ['student', 'parent'], getId: ({ params }) => params.attemptId },
];
