import { calculateSubscriptionStatus, hasEntitlement } from '@etudio/domain';
import { querySubscription } from '../../api/subscriptionService';
import useLiveQuery from '../useLiveQuery';
import useNow from '../useNow';
import useSession from '../useSession';

/** Returns the query of the teacher's subscription, with its `status` and `isEntitled` at this moment. */
export default function useSubscription() {
  const { userId, role } = useSession();
  const query = useLiveQuery(role === 'teacher' && querySubscription(userId));
  const now = useNow();
  return {
    ...query,
    status: calculateSubscriptionStatus(query.data, now),
    isEntitled: hasEntitlement(query.data, now),
  };
}
