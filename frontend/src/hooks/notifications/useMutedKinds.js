import { useState } from 'react';
import useQueuedWrites from '../useQueuedWrites';
import useSession from '../useSession';

const ORDER_KEY = 'notificationPreferences';

/** Returns `[mutedKinds, setKindEnabled]` for `user`. A change shows at once and is sent through the write queue. */
export default function useMutedKinds(user) {
  const { writeQueue } = useSession();
  const queuedEntry = useQueuedWrites('userUpdate').findLast(({ orderKey }) => orderKey === ORDER_KEY);
  // An entry leaves the queue just before the listener delivers its result. This keeps the switch from flickering.
  const [lastChange, setLastChange] = useState(null);
  const savedPreferences = lastChange?.user === user ? lastChange.preferences : user.preferences;
  const mutedKinds = (queuedEntry?.payload.preferences ?? savedPreferences).mutedNotificationKinds;

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    const preferences = { mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind] };
    setLastChange({ user, preferences });
    writeQueue.enqueue({ kind: 'userUpdate', payload: { preferences }, orderKey: ORDER_KEY });
  }

  return [mutedKinds, setKindEnabled];
}
