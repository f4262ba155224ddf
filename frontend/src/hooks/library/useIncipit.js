import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import { useMediaJson } from '../useMediaFile';
import useSession from '../useSession';

// Incipits only decorate cards, so their downloads must not delay the piece that the user opens.
const limitDownloads = pLimit(2);

/** Returns `{ incipit, isUnavailable }`. A card that unmounts before its turn downloads nothing. */
export default function useIncipit(mediaId) {
  const { mediaCache } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const [status, setStatus] = useState('waiting');

  // `isOnline` is a dependency so that a failed download starts again when the connection returns.
  useEffect(() => {
    let isCurrent = true;
    limitDownloads(async () => {
      if (!isCurrent) return;
      await mediaCache.getUri(mediaId);
      setStatus('downloaded');
    }).catch(() => setStatus('failed'));
    return () => {
      isCurrent = false;
    };
  }, [isOnline, mediaCache, mediaId]);

  const { data: incipit } = useMediaJson(status === 'downloaded' ? mediaId : null);
  return { incipit, isUnavailable: status === 'failed' };
}
