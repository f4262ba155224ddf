import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import { addRegistration, removeRegistrations } from '../../store/notifications/deviceRegistrations';
import useAdapters from '../useAdapters';
import useProfiles from '../useProfiles';
import useNotificationPermission from './useNotificationPermission';

const RETRY_DELAY_MS = 30_000;

/** Runs `task`, and again after each failure. Returns a function that stops the retries. */
function retryUntilSuccess(task) {
  let isStopped = false;
  function runTask() {
    if (!isStopped) task().catch(() => setTimeout(runTask, RETRY_DELAY_MS));
  }
  runTask();
  return () => {
    isStopped = true;
  };
}

/** Returns this phone's `{ token, platform }`, which are undefined until it has permission and a token. */
function useDevice(isOnline) {
  const { notifications } = useAdapters();
  const isGranted = useNotificationPermission() === 'granted';
  const [device, setDevice] = useState({});

  useEffect(() => {
    if (!isGranted || !isOnline) return undefined;
    const stopWatching = notifications.watchDevice(setDevice);
    const stopRetrying = retryUntilSuccess(async () => setDevice(await notifications.getDevice()));
    return () => {
      stopWatching();
      stopRetrying();
    };
  }, [notifications, isGranted, isOnline]);

  return device;
}

/** Keeps the server's push tokens equal to the profiles on this phone. */
export default function useDeviceRegistration() {
  const { getClient } = useAdapters();
  const { profiles } = useProfiles();
  const isOnline = useSelector(selectIsOnline);
  const { token, platform } = useDevice(isOnline);

  useEffect(() => {
    if (!isOnline) return undefined;
    const userIds = profiles.map(({ userId }) => userId);
    const isObsolete = (registration) =>
      !userIds.includes(registration.userId) || (token !== undefined && registration.token !== token);
    return retryUntilSuccess(() => removeRegistrations(getClient, isObsolete));
  }, [getClient, profiles, isOnline, token]);

  useEffect(() => {
    if (!isOnline || !token) return undefined;
    const stopFunctions = profiles.map(({ userId }) =>
      retryUntilSuccess(() => addRegistration(getClient, userId, { token, platform })),
    );
    return () => stopFunctions.forEach((stopRetrying) => stopRetrying());
  }, [getClient, profiles, isOnline, token, platform]);
}
