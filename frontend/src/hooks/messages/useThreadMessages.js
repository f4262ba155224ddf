import { getThreadId } from '@etudio/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { queryMessages } from '../../api/messageService';
import { selectIsOnline } from '../../store/connectionSlice';
import usePagedQuery from '../usePagedQuery';
import useSession from '../useSession';
import buildMessageRows from './buildMessageRows';
import useReadReceipt from './useReadReceipt';
import useUnsentMessages from './useUnsentMessages';

/** Returns the paged query of a thread's `rows`, which include unsent messages, and `sendMessage(text)`. */
export default function useThreadMessages({ teacherId, studentId }) {
  const { userId, writeQueue } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const threadId = getThreadId({ teacherId, studentId });
  const query = usePagedQuery(queryMessages({ teacherId, studentId }));
  const messages = query.data;
  const unsentEntries = useUnsentMessages(threadId, messages);
  useReadReceipt(threadId, messages);

  const rows = useMemo(() => {
    if (!messages && unsentEntries.length === 0) return undefined;
    return buildMessageRows({ messages: messages ?? [], unsentEntries, isOnline });
  }, [isOnline, messages, unsentEntries]);

  function sendMessage(text) {
    const payload = { teacherId, studentId, senderId: userId, text };
    return writeQueue.enqueue({ kind: 'message', orderKey: threadId, payload });
  }

  return { rows: { ...query, data: rows }, sendMessage };
}
