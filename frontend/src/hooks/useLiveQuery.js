import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { watchQuery } from '../api/documentService';
import { getQueryKey, releaseQuery, retainQuery, selectQueryData, storeQueryResult } from '../store/cache/cacheSlice';
import useSession from './useSession';

/**
 * Listens to a query descriptor (null for none) while the component is mounted. Returns `{ data, error, retry }`.
 * `data` is the cached result until the server answers, undefined when there is neither, and null for a missing document.
 */
export default function useLiveQuery(queryDescriptor) {
  const { client } = useSession();
  const dispatch = useDispatch();
  const key = getQueryKey(queryDescriptor || null);
  const descriptor = useMemo(() => JSON.parse(key), [key]);
  const data = useSelector((state) => (descriptor ? selectQueryData(state, descriptor) : undefined));
  const [failure, setFailure] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!descriptor) return undefined;
    dispatch(retainQuery(key));
    const unsubscribe = watchQuery(client, descriptor, {
      onData: (result) => dispatch(storeQueryResult(descriptor, result)),
      onError: (error) => setFailure({ descriptor, error }),
    });
    return () => {
      unsubscribe();
      dispatch(releaseQuery(key));
    };
  }, [client, descriptor, dispatch, key, retryCount]);

  function retryQuery() {
    setFailure(null);
    setRetryCount(retryCount + 1);
  }

  return { data, error: failure?.descriptor === descriptor ? failure.error : null, retry: retryQuery };
}
