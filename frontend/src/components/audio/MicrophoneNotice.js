import { useTranslation } from 'react-i18next';
import useMicrophonePermission from '../../hooks/audio/useMicrophonePermission';
import useAdapters from '../../hooks/useAdapters';
import NoticeBanner from '../ui/NoticeBanner';
import PillButton from '../ui/PillButton';

/**
 * Explains a denied microphone permission, with a link to the app's page in the phone's settings. Android also reports an
 * expired "Only this time" as denied, and can then show its prompt again.
 */
export default function MicrophoneNotice({ message }) {
  const { t } = useTranslation('practice');
  const { openAppSettings } = useAdapters();
  const { canAskAgain, request } = useMicrophonePermission();
  return (
    <>
      <NoticeBanner
        tone="amber"
        icon="mic-off-outline"
        message={message ?? t('microphone.denied')}
        actionLabel={t('microphone.openSettings')}
        onAction={() => openAppSettings()}
      />
      {canAskAgain && <PillButton icon="mic" label={t('microphone.allow')} onPress={request} />}
    </>
  );
}
