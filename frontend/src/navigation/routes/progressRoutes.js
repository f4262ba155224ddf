import AssignmentProgressScreen from '../../screens/shared/AssignmentProgressScreen';
import ProgressScreen from '../../screens/shared/ProgressScreen';

export default [
  { name: 'AssignmentProgress', component: AssignmentProgressScreen, roles: ['teacher', 'student', 'parent'] },
  { name: 'Progress', component: ProgressScreen, roles: ['student', 'parent'] },
];
