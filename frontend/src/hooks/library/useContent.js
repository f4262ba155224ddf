import { queryContent } from '../../api/contentService';
import { isRefusal } from '../../utils/errors';
import useLiveQuery from '../useLiveQuery';

/** Returns the query of one content item. `data` is null without a `contentId`, or once it is deleted or unshared. */
export default function useContent(contentId) {
  const query = useLiveQuery(contentId && queryContent(contentId));
  // The rules deny reading a document that does not exist.
  const isUnavailable = !contentId || (query.error !== null && isRefusal(query.error));
  return isUnavailable ? { ...query, data: null } : query;
}
