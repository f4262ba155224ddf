import { useTranslation } from 'react-i18next';
import MicrophoneNotice from '../audio/MicrophoneNotice';
import ErrorBanner from '../ui/ErrorBanner';

/** Says why `action`, the result of useStartLesson or useAcceptLesson, cannot join a call. */
export default function JoinNotices({ action }) {
  const { t } = useTranslation('live');
  if (action.isMicrophoneDenied) return <MicrophoneNotice message={t('microphone')} />;
  return <ErrorBanner error={action.error} />;
}
