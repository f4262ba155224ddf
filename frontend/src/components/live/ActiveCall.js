import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useCallAudio from '../../hooks/live/useCallAudio';
import useElapsedSec from '../../hooks/live/useElapsedSec';
import useAdapters from '../../hooks/useAdapters';
import useIsAppVisible from '../../hooks/useIsAppVisible';
import { formatClock } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import AppText from '../ui/AppText';
import PillButton from '../ui/PillButton';
import CallButton, { CallButtonRow } from './CallButton';
import CallPortrait from './CallPortrait';
import ConnectionIndicator from './ConnectionIndicator';
import LessonScorePanel from './LessonScorePanel';

function CallSwitch({ value, onChange, ...props }) {
  return (
    <CallButton
      role="switch"
      aria-checked={value}
      variant={value ? 'checked' : 'plain'}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

function CallCaption(props) {
  return <AppText size="small" color="onBrand" centered {...props} />;
}

/** A call that this phone has joined, from ringing until it ends. */
export default function ActiveCall({ session, room, peerName, onHangUp, onFailure }) {
  const { t } = useTranslation('live');
  const { LiveAudio } = useAdapters();
  const { status, liveAudioProps } = useCallAudio(session, onFailure);
  const isAppVisible = useIsAppVisible();
  const [isMuted, setIsMuted] = useState(false);
  const [hasHeadphones, setHasHeadphones] = useState(false);
  const [isScoreOpen, setIsScoreOpen] = useState(false);
  const isActive = session.state === 'active';
  const clock = formatClock(useElapsedSec(isActive));
  const name = getFirstName(peerName);

  return (
    <>
      <ConnectionIndicator status={status} />
      {isScoreOpen ? (
        <>
          <CallCaption numberOfLines={1}>{joinDetails(name, clock)}</CallCaption>
          <LessonScorePanel session={session} onClose={() => setIsScoreOpen(false)} />
        </>
      ) : (
        <CallPortrait name={peerName} subtitle={joinDetails(t(`instruments.${session.instrument}`), isActive && clock)}>
          {isActive && (
            <PillButton
              variant="translucent"
              icon="musical-notes-outline"
              label={t('score.open')}
              onPress={() => setIsScoreOpen(true)}
            />
          )}
          {isMuted && <CallCaption>{t('controls.mutedHint', { name })}</CallCaption>}
          {hasHeadphones && !isMuted && <CallCaption>{t('controls.headphonesHint', { name })}</CallCaption>}
        </CallPortrait>
      )}
      <CallButtonRow>
        <CallSwitch icon="mic-off-outline" label={t('controls.mute')} value={isMuted} onChange={setIsMuted} />
        <CallButton variant="hangUp" label={t('controls.end')} onPress={onHangUp} />
        <CallSwitch
          icon="headset-outline"
          label={t('controls.headphones')}
          value={hasHeadphones}
          onChange={setHasHeadphones}
        />
      </CallButtonRow>
      <LiveAudio room={room} isMuted={isMuted || !isAppVisible} hasHeadphones={hasHeadphones} {...liveAudioProps} />
    </>
  );
}
