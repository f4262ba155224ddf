import { queryUser } from '../api/peopleService';
import useLiveQuery from './useLiveQuery';
import useSession from './useSession';

export default function useCurrentUser() {
  return useLiveQuery(queryUser(useSession().userId));
}
