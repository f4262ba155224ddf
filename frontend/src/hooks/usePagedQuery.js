import { useMemo, useState } from 'react';
import { fetchPageAfter } from '../api/documentService';
import useAsyncAction from './useAsyncAction';
import useLiveQuery from './useLiveQuery';
import useSession from './useSession';

const NO_PAGES = { records: [], isComplete: false };

/**
 * Returns the loaded records that follow the live page. It is null when the live page no longer overlaps them, because
 * records between the two may be missing.
 */
function findRecordsAfter(livePage, loadedRecords) {
  const overlapIndex = loadedRecords.findIndex(({ id }) => id === livePage?.at(-1)?.id);
  return overlapIndex === -1 ? null : loadedRecords.slice(overlapIndex + 1);
}

/**
 * Like useLiveQuery, for an ordered descriptor whose `maxCount` is the page size. The first page is live and cached;
 * `loadMore` fetches each further page once. Also returns `hasMore`, `isLoadingMore` and `loadMoreError`.
 */
export default function usePagedQuery(descriptor) {
  const { client } = useSession();
  const query = useLiveQuery(descriptor);
  const livePage = query.data;
  const [loaded, setLoaded] = useState(NO_PAGES);
  const olderRecords = useMemo(() => findRecordsAfter(livePage, loaded.records), [livePage, loaded]);
  const data = useMemo(() => (olderRecords ? [...livePage, ...olderRecords] : livePage), [livePage, olderRecords]);
  const hasMore = olderRecords ? !loaded.isComplete : Boolean(livePage) && livePage.length === descriptor.maxCount;

  const nextPage = useAsyncAction(async () => {
    if (!hasMore) return;
    const page = await fetchPageAfter(client, descriptor, data.at(-1).id);
    setLoaded({ records: [...data, ...page], isComplete: page.length < descriptor.maxCount });
  });

  return {
    ...query,
    data,
    hasMore,
    loadMore: nextPage.run,
    isLoadingMore: nextPage.isPending,
    loadMoreError: nextPage.error,
  };
}
