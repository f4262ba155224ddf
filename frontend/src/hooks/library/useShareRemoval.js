import { unshareContent } from '../../api/contentService';
import useConfirmedAction from '../useConfirmedAction';
import useSession from '../useSession';

/** Returns the confirmed action that ends a lesson share. */
export default function useShareRemoval({ contentId, toTeacherId }) {
  const { client } = useSession();
  return useConfirmedAction(() => unshareContent(client, { contentId, teacherId: toTeacherId }));
}
