import { useEffect, useState } from 'react';
import useAdapters from '../useAdapters';

/** Returns `granted`, `requestable`, `blocked` or `unavailable`, and null until the phone has answered. */
export default function useNotificationPermission() {
  const { notifications } = useAdapters();
  const [permission, setPermission] = useState(null);
  useEffect(() => notifications.watchPermission(setPermission), [notifications]);
  return permission;
}
