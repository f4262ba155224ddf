import { isUnreadBy } from '@etudio/domain';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { markMessagesRead } from '../../api/messageService';
import { selectIsOnline } from '../../store/connectionSlice';
import useIsScreenVisible from '../audio/useIsScreenVisible';
import useLiveLesson from '../live/useLiveLesson';
import useSession from '../useSession';

/** Reports `messages` (newest first) as read while the user can see them. */
export default function useReadReceipt(messages = []) {
  const { client, userId } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const { call } = useLiveLesson();
  const isVisible = useIsScreenVisible() && !call;
  const newestReceived = messages.find(({ senderId }) => senderId !== userId);
  const unreadId = newestReceived && isUnreadBy(newestReceived, userId) ? newestReceived.id : null;

  useEffect(() => {
    if (!unreadId || !isVisible || !isOnline) return;
    // After a failure the messages stay unread, and are reported with the next message or visit.
    markMessagesRead(client, unreadId).catch(() => {});
  }, [client, isOnline, isVisible, unreadId]);
}
