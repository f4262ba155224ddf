import { countsTowardGoal } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import MicrophoneNotice from '../audio/MicrophoneNotice';
import NoticeBanner from '../ui/NoticeBanner';

/** What a student should read before playing. */
export default function PracticeNotices({ assignment, settings, recorder }) {
  const { t } = useTranslation('practice');
  const isPartial = assignment && !countsTowardGoal(settings.passage, assignment);
  return (
    <>
      {recorder.isMicrophoneDenied && <MicrophoneNotice />}
      {Boolean(assignment?.withdrawnAt) && <NoticeBanner tone="gray" message={t('withdrawn')} />}
      {Boolean(assignment?.note) && <NoticeBanner icon="chatbubble-ellipses-outline" message={assignment.note} />}
      {isPartial && (
        <NoticeBanner
          tone="blue"
          icon="repeat"
          message={t('passage.partial')}
          actionLabel={t('passage.reset')}
          onAction={recorder.isActive ? undefined : settings.resetPassage}
        />
      )}
    </>
  );
}
