import { countsTowardGoal } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import MicrophoneNotice from '../audio/MicrophoneNotice';
import NoticeBanner from '../ui/NoticeBanner';
import { formatInlinePassage } from './practiceText';

/** What a student should read before playing. */
export default function PracticeNotices({ assignment, settings, recorder }) {
  const { t } = useTranslation('practice');
  const isUncounted = assignment && !countsTowardGoal(settings.passage, assignment);
  const passage = assignment && formatInlinePassage(t, assignment);
  return (
    <>
      {recorder.isMicrophoneDenied && <MicrophoneNotice />}
      {Boolean(assignment?.withdrawnAt) && <NoticeBanner tone="gray" message={t('withdrawn')} />}
      {Boolean(assignment?.note) && <NoticeBanner icon="chatbubble-ellipses-outline" message={assignment.note} />}
      {isUncounted && (
        <NoticeBanner
          tone="blue"
          icon="repeat"
          message={passage ? t('passage.otherBars', { passage }) : t('passage.partial')}
          actionLabel={passage ? t('passage.resetToAssigned') : t('passage.reset')}
          onAction={recorder.isActive ? undefined : settings.resetPassage}
        />
      )}
    </>
  );
}
