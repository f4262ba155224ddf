import { useTranslation } from 'react-i18next';
import useNotificationPermission from '../../hooks/notifications/useNotificationPermission';
import useAdapters from '../../hooks/useAdapters';
import NoticeBanner from '../ui/NoticeBanner';
import PermissionCard from './PermissionCard';

/** Says why this phone gets no alerts and how to change that, or nothing when it gets them. */
export default function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const { openAppSettings } = useAdapters();
  const permission = useNotificationPermission();
  if (permission === 'requestable') return <PermissionCard />;
  if (permission === 'unavailable') {
    return <NoticeBanner tone="blue" icon="information-circle-outline" message={t('unavailable')} />;
  }
  if (permission !== 'blocked') return null;
  return (
    <NoticeBanner
      tone="amber"
      icon="notifications-off-outline"
      message={t('blocked')}
      actionLabel={t('openSettings')}
      onAction={() => openAppSettings()}
    />
  );
}
