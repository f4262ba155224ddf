import { ROLES } from '@etudio/domain';
import AssignmentProgressScreen from '../../screens/shared/AssignmentProgressScreen';
import ProgressScreen from '../../screens/shared/ProgressScreen';

export default [
  { name: 'AssignmentProgress', component: AssignmentProgressScreen, roles: ROLES },
  { name: 'Progress', component: ProgressScreen, roles: ['student', 'parent'] },
];
