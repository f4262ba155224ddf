import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStartLesson } from '../../hooks/live/useJoinLesson';
import useSession from '../../hooks/useSession';
import { getFirstName } from '../../utils/names';
import PillButton from '../ui/PillButton';
import CallPill from './CallPill';
import CallPortrait from './CallPortrait';
import formatLessonLength from './formatLessonLength';
import JoinNotices from './JoinNotices';

function CallAgainButton({ studentId }) {
  const { t } = useTranslation('live');
  const start = useStartLesson();
  return (
    <>
      <JoinNotices action={start} />
      <PillButton
        variant="translucent"
        icon="call-outline"
        label={t('outcome.callAgain')}
        loading={start.isPending}
        onPress={() => start.run(studentId)}
      />
    </>
  );
}

/** The last screen of a call. `outcome` is a key under `outcome` in the locale file. */
export default function CallOutcome({ session: { teacherId, studentId, durationSec }, peerName, outcome, onClose }) {
  const { t } = useTranslation('live');
  const { role } = useSession();
  const navigation = useNavigation();

  function handleOpenThread() {
    onClose();
    navigation.navigate('Thread', { teacherId, studentId });
  }

  return (
    <>
      <CallPortrait
        name={peerName}
        title={t(`outcome.${outcome}.title`)}
        subtitle={t(`outcome.${outcome}.message`, { name: getFirstName(peerName) })}
      >
        {durationSec > 0 && <CallPill icon="time-outline" label={formatLessonLength(durationSec)} />}
      </CallPortrait>
      {role === 'teacher' && outcome !== 'hungUp' && <CallAgainButton studentId={studentId} />}
      <PillButton
        variant="translucent"
        icon="chatbubbles-outline"
        label={t('outcome.message')}
        onPress={handleOpenThread}
      />
      <PillButton variant="light" label={t('actions.done')} onPress={onClose} />
    </>
  );
}
