import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeReason } from '../../utils/errors';
import NoticeBanner from '../ui/NoticeBanner';

/** Says why a content item cannot be assigned yet. It renders nothing for a ready one. */
export default function ContentStatusNotice({ content: { processing, failureReason } }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const openUnsentWrites = () => navigation.navigate('UnsentWrites');

  switch (processing) {
    case 'queued':
      return <NoticeBanner tone="blue" icon="cloud-upload-outline" message={t('notices.queued')} />;
    case 'refused':
      return (
        <NoticeBanner
          tone="red"
          message={describeReason(failureReason)}
          actionLabel={t('unsent.view')}
          onAction={openUnsentWrites}
        />
      );
    case 'processing':
      return <NoticeBanner tone="amber" icon="hourglass-outline" message={t('notices.processing')} />;
    case 'failed':
      return <NoticeBanner tone="red" message={t([`failures.${failureReason}`, 'failures.internal'])} />;
    default:
      return null;
  }
}
