import { RING_TIMEOUT_MS } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { useAcceptLesson } from '../../hooks/live/useJoinLesson';
import useIsAppVisible from '../../hooks/useIsAppVisible';
import useSession from '../../hooks/useSession';
import useTimeout from '../../hooks/useTimeout';
import { getFirstName } from '../../utils/names';
import OfflineBanner from '../ui/OfflineBanner';
import CallButton, { CallButtonRow } from './CallButton';
import CallOutcome from './CallOutcome';
import CallPill from './CallPill';
import CallPortrait from './CallPortrait';
import JoinNotices from './JoinNotices';

const VIBRATION_PATTERN_MS = [0, 800, 1200];

function useRingVibration(isRinging) {
  // In the background Android keeps vibrating, but stops the timer that ends the ring.
  const isAppVisible = useIsAppVisible();
  useEffect(() => {
    if (!isRinging || !isAppVisible) return undefined;
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, [isAppVisible, isRinging]);
}

/** A parent cannot join, but can open the child's profile, where the call rings again. */
function ParentButtons({ session: { studentId, studentName }, onClose }) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();

  function handleHandOver() {
    onClose();
    navigation.navigate('Handover', { studentId });
  }

  return (
    <CallButtonRow>
      <CallButton icon="close" label={t('incoming.dismiss')} onPress={onClose} />
      <CallButton
        variant="accept"
        icon="swap-horizontal"
        label={t('incoming.handOver', { name: getFirstName(studentName) })}
        onPress={handleHandOver}
      />
    </CallButtonRow>
  );
}

function StudentButtons({ acceptance, onDecline }) {
  const { t } = useTranslation('live');
  return (
    <>
      <JoinNotices action={acceptance} />
      <CallButtonRow>
        <CallButton
          variant="hangUp"
          label={t('incoming.decline')}
          disabled={acceptance.isPending}
          onPress={onDecline}
        />
        <CallButton
          variant="accept"
          label={t('incoming.accept')}
          loading={acceptance.isPending}
          onPress={acceptance.run}
        />
      </CallButtonRow>
    </>
  );
}

export default function IncomingCall({ session, peerName, onDecline, onClose }) {
  const { t } = useTranslation('live');
  const isParent = useSession().role === 'parent';
  const acceptance = useAcceptLesson(session.id);
  // The server marks the call missed, but an offline phone never hears of it.
  const hasTimedOut = useTimeout(RING_TIMEOUT_MS).hasElapsed && !acceptance.isPending;
  const isAnsweredElsewhere = session.state === 'active' && !acceptance.isPending && !acceptance.error;
  useRingVibration(!hasTimedOut && !acceptance.isPending);

  useEffect(() => {
    if (isAnsweredElsewhere) onClose();
  }, [isAnsweredElsewhere, onClose]);

  if (hasTimedOut) return <CallOutcome session={session} peerName={peerName} outcome="missed" onClose={onClose} />;
  const details = { instrument: t(`instruments.${session.instrument}`), name: getFirstName(session.studentName) };
  return (
    <>
      <CallPill icon="musical-notes" label={t('incoming.title')} />
      <CallPortrait name={peerName} subtitle={t(isParent ? 'incoming.forParent' : 'incoming.forStudent', details)} />
      <OfflineBanner message={t('start.offline')} />
      {isParent ? (
        <ParentButtons session={session} onClose={onClose} />
      ) : (
        <StudentButtons acceptance={acceptance} onDecline={onDecline} />
      )}
    </>
  );
}
