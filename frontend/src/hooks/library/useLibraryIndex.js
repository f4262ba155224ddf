import { buildLibraryIndex } from '@etudio/domain';
import { useMemo } from 'react';
import { queryOwnContent, queryPublisherContent, querySharedContent } from '../../api/contentService';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';
import useQueuedContent from './useQueuedContent';

/** Returns the query of the user's library, whose `data` is an index for searchLibrary. */
export default function useLibraryIndex() {
  const { userId, role } = useSession();
  const { queuedContents, applyQueuedEdit } = useQueuedContent();
  const publisher = useLiveQuery(queryPublisherContent());
  const own = useLiveQuery(role === 'teacher' && queryOwnContent(userId));
  const shared = useLiveQuery(role === 'teacher' && querySharedContent(userId));

  const data = useMemo(() => {
    const contents = [queuedContents, own.data ?? [], shared.data ?? [], publisher.data ?? []].flat();
    if (contents.length === 0 && !publisher.data) return undefined;
    // The server lists a recording shortly before it leaves the queue.
    const contentsById = new Map(contents.map((content) => [content.id, applyQueuedEdit(content)]));
    return buildLibraryIndex([...contentsById.values()], userId);
  }, [applyQueuedEdit, own.data, publisher.data, queuedContents, shared.data, userId]);

  function retryQueries() {
    for (const query of [publisher, own, shared]) query.retry();
  }

  return { data, error: publisher.error ?? own.error ?? shared.error, retry: retryQueries };
}
