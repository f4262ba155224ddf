import useDeviceRegistration from '../../hooks/notifications/useDeviceRegistration';
import useNotificationRouting from '../../hooks/notifications/useNotificationRouting';

export default function NotificationListener() {
  useDeviceRegistration();
  useNotificationRouting();
  return null;
}
