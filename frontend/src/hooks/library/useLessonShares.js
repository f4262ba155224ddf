import { queryLessonShares } from '../../api/contentService';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';

export default function useLessonShares(contentId) {
  return useLiveQuery(queryLessonShares(useSession().userId, contentId));
}
