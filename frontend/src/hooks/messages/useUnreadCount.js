import useSession from '../useSession';
import useThreads from './useThreads';

/** Returns the number of unread messages in all of the viewer's threads. */
export default function useUnreadCount() {
  const { userId } = useSession();
  const { data: threads = [] } = useThreads().threads;
  return threads.reduce((count, thread) => count + (thread.unreadCounts[userId] ?? 0), 0);
}
