import { queryChildrenOfParent } from '../../api/peopleService';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';

/** Returns the query of a parent's links to their children. For another role it never has data. */
export default function useChildLinks() {
  const { userId, role } = useSession();
  return useLiveQuery(role === 'parent' && queryChildrenOfParent(userId));
}
