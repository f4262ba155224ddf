import { ROLES } from '@etudio/domain';
import ThreadListScreen from '../../screens/shared/ThreadListScreen';
import ThreadScreen from '../../screens/shared/ThreadScreen';
import StartLiveLessonScreen from '../../screens/teacher/StartLiveLessonScreen';

export default [
  { name: 'ThreadList', component: ThreadListScreen, roles: ROLES },
  { name: 'Thread', component: ThreadScreen, roles: ROLES },
  { name: 'StartLiveLesson', component: StartLiveLessonScreen, roles: ['teacher'] },
];
