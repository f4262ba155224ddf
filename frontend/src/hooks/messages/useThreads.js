import { queryThreadLinks, queryThreads } from '../../api/messageService';
import useLiveQuery from '../useLiveQuery';
import useMemberFilter from '../useMemberFilter';

const NO_RECORDS = [];

/** Returns two queries: the viewer's teacher `links`, and the `threads` of those that have a message. */
export default function useThreads() {
  const memberFilter = useMemberFilter();
  const links = useLiveQuery(memberFilter.data && queryThreadLinks(memberFilter.data));
  const threads = useLiveQuery(memberFilter.data && queryThreads(memberFilter.data));
  if (memberFilter.data) return { links, threads };

  const query = memberFilter.data === null ? { ...memberFilter, data: NO_RECORDS } : memberFilter;
  return { links: query, threads: query };
}
