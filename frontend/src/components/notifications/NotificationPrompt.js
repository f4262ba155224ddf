import useNotificationPermission from '../../hooks/notifications/useNotificationPermission';
import usePreference from '../../hooks/usePreference';
import PermissionCard from './PermissionCard';

/** The homes' invitation to turn alerts on. It shows until the user answers or dismisses it. */
export default function NotificationPrompt() {
  const permission = useNotificationPermission();
  const [isDismissed, setIsDismissed] = usePreference('notificationPromptDismissed', false);
  if (permission !== 'requestable' || isDismissed) return null;
  return <PermissionCard onDismiss={() => setIsDismissed(true)} />;
}
