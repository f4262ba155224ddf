import ContentDetailScreen from '../../screens/shared/ContentDetailScreen';
import LibraryScreen from '../../screens/shared/LibraryScreen';
import ScoreScreen from '../../screens/shared/ScoreScreen';
import EditContentScreen from '../../screens/teacher/EditContentScreen';
import RecordContentScreen from '../../screens/teacher/RecordContentScreen';
import ShareLessonScreen from '../../screens/teacher/ShareLessonScreen';
import UploadContentScreen from '../../screens/teacher/UploadContentScreen';

export default [
  { name: 'Library', component: LibraryScreen, roles: ['teacher', 'student'] },
  { name: 'ContentDetail', component: ContentDetailScreen, roles: ['teacher', 'student'] },
  // Panning a zoomed page must not start the swipe that goes back.
  { name: 'Score', component: ScoreScreen, roles: ['teacher', 'student'], options: { gestureEnabled: false } },
  { name: 'UploadContent', component: UploadContentScreen, roles: ['teacher'] },
  { name: 'RecordContent', component: RecordContentScreen, roles: ['teacher'] },
  { name: 'EditContent', component: EditContentScreen, roles: ['teacher'] },
  { name: 'ShareLesson', component: ShareLessonScreen, roles: ['teacher'] },
];
