import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import useSession from '../useSession';

function listMediaIds({ content }) {
  return [content.notationMediaId, content.referenceMediaId, content.scorePdfMediaId].filter(Boolean);
}

/** Downloads the files of `assignments` (undefined while they load) and keeps them, so that practice works offline. */
export default function usePinnedAssignmentMedia(assignments) {
  const { mediaCache } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const mediaIdsJson = assignments && JSON.stringify(assignments.flatMap(listMediaIds));

  // `isOnline` is a dependency so that a failed download starts again when the connection returns.
  useEffect(() => {
    if (mediaIdsJson) mediaCache.pinMedia(JSON.parse(mediaIdsJson));
  }, [isOnline, mediaCache, mediaIdsJson]);
}
