import { queryOpenInvites } from '../../api/inviteService';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';

/** Returns the query of the teacher's invites that are neither accepted nor revoked. */
export default function useOpenInvites() {
  return useLiveQuery(queryOpenInvites(useSession().userId));
}
