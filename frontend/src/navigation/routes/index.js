import { ROLES } from '@etudio/domain';
import ParentHomeScreen from '../../screens/parent/ParentHomeScreen';
import SignInScreen from '../../screens/public/SignInScreen';
import UnsentWritesScreen from '../../screens/shared/UnsentWritesScreen';
import StudentHomeScreen from '../../screens/student/StudentHomeScreen';
import TeacherHomeScreen from '../../screens/teacher/TeacherHomeScreen';
import accountRoutes from './accountRoutes';
import billingRoutes from './billingRoutes';
import communicationRoutes from './communicationRoutes';
import homeworkRoutes from './homeworkRoutes';
import libraryRoutes from './libraryRoutes';
import notificationRoutes from './notificationRoutes';
import practiceRoutes from './practiceRoutes';
import progressRoutes from './progressRoutes';

// A route is `{ name, component, roles, options?, getId? }`. Detail routes take ids as parameters, never records.
const ROUTES = [
  { name: 'Home', component: SignInScreen, roles: ['guest'] },
  { name: 'Home', component: TeacherHomeScreen, roles: ['teacher'] },
  { name: 'Home', component: StudentHomeScreen, roles: ['student'] },
  { name: 'Home', component: ParentHomeScreen, roles: ['parent'] },
  { name: 'UnsentWrites', component: UnsentWritesScreen, roles: ROLES },
  ...accountRoutes,
  ...billingRoutes,
  ...communicationRoutes,
  ...homeworkRoutes,
  ...libraryRoutes,
  ...notificationRoutes,
  ...practiceRoutes,
  ...progressRoutes,
];

export function getRoutes(role) {
  return ROUTES.filter((route) => route.roles.includes(role));
}
