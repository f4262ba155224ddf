import { isUnreadBy } from '@etudio/domain';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { markMessagesRead } from '../../api/messageService';
import { selectIsOnline } from '../../store/connectionSlice';
import useLiveLesson from '../live/useLiveLesson';
import useIsScreenVisible from '../useIsScreenVisible';
import useSession from '../useSession';
import useThreads from './useThreads';

/** Reports `messages` (newest first) as read while the user can see them. */
export default function useReadReceipt(threadId, messages = []) {
  const { client, userId } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const { call } = useLiveLesson();
  const isVisible = useIsScreenVisible() && !call;
  const newestReceived = messages.find(({ senderId }) => senderId !== userId);
  const thread = useThreads().threads.data?.find(({ id }) => id === threadId);
  // A new message arrives before its count, and a count can outlast the messages of a deleted account.
  const hasUnread = (newestReceived && isUnreadBy(newestReceived, userId)) || thread?.unreadCounts[userId] > 0;
  const messageId = hasUnread ? messages[0]?.id : null;

  useEffect(() => {
    if (!messageId || !isVisible || !isOnline) return;
    // After a failure the messages stay unread, and are reported with the next message or visit.
    markMessagesRead(client, messageId).catch(() => {});
  }, [client, isOnline, isVisible, messageId]);
}
