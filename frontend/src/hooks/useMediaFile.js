import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectionSlice';
import useSession from './useSession';

function useMediaFile(mediaId, readFile) {
  const { files, mediaCache } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const { data, error = null } = result.mediaId === mediaId ? result : {};
  const isLoaded = data !== undefined;

  // `isOnline` is a dependency so that a failed download starts again when the connection returns.
  useEffect(() => {
    if (!mediaId || isLoaded) return undefined;
    let isCurrent = true;
    mediaCache
      .getUri(mediaId)
      .then((uri) => readFile(files, uri))
      .then((content) => isCurrent && setResult({ mediaId, data: content }))
      .catch((loadError) => isCurrent && setResult({ mediaId, error: loadError }));
    return () => {
      isCurrent = false;
    };
  }, [files, isLoaded, isOnline, mediaCache, mediaId, readFile, retryCount]);

  function retryLoad() {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  return { data: mediaId ? data : null, error, retry: retryLoad };
}

const readUri = (files, uri) => uri;
const readJson = async (files, uri) => JSON.parse(await files.readText(uri));

/** Returns `{ data, error, retry }`, where `data` is the local uri of `mediaId`, or null without a `mediaId`. */
export function useMediaUri(mediaId) {
  return useMediaFile(mediaId, readUri);
}

/** Like useMediaUri, where `data` is the parsed content of a JSON file, such as a notation. */
export function useMediaJson(mediaId) {
  return useMediaFile(mediaId, readJson);
}
