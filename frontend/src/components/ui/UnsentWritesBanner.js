import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import { selectQueueEntries } from '../../store/queue/queueSlice';
import NoticeBanner from './NoticeBanner';

/** Tells of queued writes that were refused or are delayed. A write that is simply in flight shows nothing. */
export default function UnsentWritesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const entries = useSelector(selectQueueEntries);
  const refusedCount = entries.filter((entry) => entry.state === 'refused').length;
  const isDelayed = entries.some((entry) => !isOnline || entry.failureCount > 0);

  const action = { actionLabel: t('unsent.view'), onAction: () => navigation.navigate('UnsentWrites') };
  if (refusedCount > 0)
    return <NoticeBanner tone="red" message={t('unsent.refusedCount', { count: refusedCount })} {...action} />;
  if (!isDelayed) return null;
  return (
    <NoticeBanner
      tone="blue"
      icon="cloud-upload-outline"
      message={t('unsent.waitingCount', { count: entries.length })}
      {...action}
    />
  );
}
