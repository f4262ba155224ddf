import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { watchQuery } from '../api/documentService';
import {
  getQueryKey,
  releaseQuery,
  removeQueryResult,
  retainQuery,
  selectQueryData,
  storeQueryResult,
} from '../store/cache/cacheSlice';
import { isRefusal } from '../utils/errors';
import useSession from './useSession';

const RETRY_DELAY_MS = 30_000;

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

  const retryQuery = useCallback(() => {
    setFailure(null);
    setRetryCount((count) => count + 1);
  }, []);

  useEffect(() => {
    if (!descriptor) return undefined;
    let retryTimer;

    // An error ends a Firestore listener.
    function handleError(error) {
      setFailure({ descriptor, error });
      if (isRefusal(error)) dispatch(removeQueryResult(key));
      else retryTimer = setTimeout(retryQuery, RETRY_DELAY_MS);
    }

    dispatch(retainQuery(key));
    const unsubscribe = watchQuery(client, descriptor, {
      onData: (result) => dispatch(storeQueryResult(descriptor, result)),
      onError: handleError,
    });
    return () => {
      unsubscribe();
      clearTimeout(retryTimer);
      dispatch(releaseQuery(key));
    };
  }, [client, descriptor, dispatch, key, retryCount, retryQuery]);

  const error = failure?.descriptor === descriptor ? failure.error : null;
  return { data: error && isRefusal(error) ? undefined : data, error, retry: retryQuery };
}
