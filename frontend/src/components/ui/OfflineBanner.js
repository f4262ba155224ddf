import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import NoticeBanner from './NoticeBanner';

export default function OfflineBanner({ message, style }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  if (isOnline) return null;
  return (
    <NoticeBanner tone="amber" icon="cloud-offline-outline" message={message ?? t('states.offline')} style={style} />
  );
}
