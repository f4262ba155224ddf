import { removeRegistrations } from '../../store/notifications/deviceRegistrations';
import useAdapters from '../useAdapters';

/**
 * Returns `unregisterDevice(userId)`, which stops that user's alerts on this phone and clears the delivered ones.
 * It does not wait for the network: after a failure, useDeviceRegistration repeats the removal.
 */
export default function useUnregisterDevice() {
  const { getClient, notifications } = useAdapters();

  return function unregisterDevice(userId) {
    Promise.allSettled([
      removeRegistrations(getClient, (registration) => registration.userId === userId),
      notifications.dismissAll(),
    ]);
  };
}
