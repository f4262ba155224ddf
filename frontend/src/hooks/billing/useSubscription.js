import { calculateSubscriptionStatus, hasEntitlement } from '@etudio/domain';
import { useSelector } from 'react-redux';
import { querySubscription } from '../../api/subscriptionService';
import { selectIsOnline } from '../../store/connectionSlice';
import useLiveQuery from '../useLiveQuery';
import useNow from '../useNow';
import useSession from '../useSession';

/** Returns the query of the teacher's subscription, with its `status` and `isEntitled` at this moment. */
export default function useSubscription() {
  const { userId, role } = useSession();
  const query = useLiveQuery(role === 'teacher' && querySubscription(userId));
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  // An offline phone cannot have seen the renewal, so its saved periodEnd is no sign of a missed payment.
  if (!isOnline && query.data?.status === 'active') return { ...query, status: 'active', isEntitled: true };
  return {
    ...query,
    status: calculateSubscriptionStatus(query.data, now),
    isEntitled: hasEntitlement(query.data, now),
  };
}
