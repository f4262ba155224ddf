import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import CallPill from './CallPill';

const ICONS_BY_STATUS = {
  ringing: { icon: 'call' },
  connecting: { icon: 'cellular-outline' },
  connected: { icon: 'cellular', iconColor: 'successOnBrand' },
  dropped: { icon: 'sync', iconColor: 'accent' },
  offline: { icon: 'cloud-offline', iconColor: 'accent' },
};

export default function ConnectionIndicator({ status }) {
  const { t } = useTranslation('live');
  const isOnline = useSelector(selectIsOnline);
  // Audio between two phones on one network can outlast their connection to the server.
  const shownStatus = isOnline || status === 'connected' ? status : 'offline';
  return <CallPill label={t(`status.${shownStatus}`)} {...ICONS_BY_STATUS[shownStatus]} />;
}
