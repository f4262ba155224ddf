import { MAX_RECORDING_SEC } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useMicrophonePermission from '../../hooks/audio/useMicrophonePermission';
import useRecorder from '../../hooks/audio/useRecorder';
import { formatClock } from '../../utils/dates';
import LevelMeter from '../audio/LevelMeter';
import MicrophoneNotice from '../audio/MicrophoneNotice';
import RecordButton from '../audio/RecordButton';
import AppText from '../ui/AppText';
import ErrorBanner from '../ui/ErrorBanner';
import Panel from '../ui/Panel';
import ScreenLayout from '../ui/ScreenLayout';
import StatusPill from '../ui/StatusPill';
import AudioOnlyExplanation from './AudioOnlyExplanation';

/** The first step of an audio-only assignment. `onFinish` is that of useRecorder; other props go to ScreenLayout. */
export default function ReferenceRecorder({ onFinish, ...layoutProps }) {
  const { t } = useTranslation('library');
  const microphone = useMicrophonePermission();
  const recorder = useRecorder({ onFinish });
  const isRecording = recorder.phase !== 'idle';

  async function handleRecord() {
    if (await microphone.request()) await recorder.start();
  }

  const footer = (
    <RecordButton
      isRecording={isRecording}
      disabled={microphone.isDenied || recorder.phase === 'saving'}
      onPress={isRecording ? recorder.stop : handleRecord}
    />
  );
  return (
    <ScreenLayout footer={footer} {...layoutProps}>
      {microphone.isDenied && <MicrophoneNotice message={t('record.microphoneDenied')} />}
      <ErrorBanner error={recorder.error} />
      <Panel style={styles.meterPanel}>
        <StatusPill tone={isRecording ? 'red' : 'gray'} label={isRecording ? t('record.active') : t('record.idle')} />
        <AppText role="timer" bold maxFontSizeMultiplier={1.2} style={styles.timer}>
          {formatClock(recorder.elapsedSec)}
        </AppText>
        <LevelMeter level={recorder.level} />
        <AppText size="small" color="secondaryText" centered>
          {t('record.limit', { limit: formatClock(MAX_RECORDING_SEC) })}
        </AppText>
      </Panel>
      <AudioOnlyExplanation />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  meterPanel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 16 },
  timer: { fontSize: 64, lineHeight: 76, fontVariant: ['tabular-nums'] },
});
