import { useTranslation } from 'react-i18next';
import useAdapters from '../../hooks/useAdapters';
import NoticeBanner from '../ui/NoticeBanner';

/** Explains a denied microphone permission, with a link to the app's page in the phone's settings. */
export default function MicrophoneNotice({ message }) {
  const { t } = useTranslation('practice');
  const { openAppSettings } = useAdapters();
  return (
    <NoticeBanner
      tone="amber"
      icon="mic-off-outline"
      message={message ?? t('microphone.denied')}
      actionLabel={t('microphone.openSettings')}
      onAction={() => openAppSettings()}
    />
  );
}
