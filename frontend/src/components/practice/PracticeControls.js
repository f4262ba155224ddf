import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RecordButton from '../audio/RecordButton';
import DiscardGuard from '../forms/DiscardGuard';
import ErrorBanner from '../ui/ErrorBanner';
import NoticeBanner from '../ui/NoticeBanner';
import Row from '../ui/Row';
import CountIn from './CountIn';
import PracticeOptions from './PracticeOptions';
import RecordingStatus from './RecordingStatus';
import TransportButton from './TransportButton';

/** The Practice screen's footer. `practice` is the result of usePracticeSession. */
export default function PracticeControls({ piece, practice }) {
  const { t } = useTranslation('practice');
  const { countIn, listening, notationQuery, recorder, settings } = practice;
  const hasUnsavedRecording = Boolean(recorder.retrySave);

  function handleRecordPress() {
    if (!recorder.isActive) recorder.start();
    else if (countIn) recorder.cancel();
    else recorder.stop();
  }

  return (
    <>
      <ErrorBanner error={recorder.error ?? listening.error} />
      {hasUnsavedRecording && (
        <NoticeBanner
          tone="red"
          message={t('recording.notSaved')}
          actionLabel={t('actions.retry')}
          onAction={recorder.retrySave}
        />
      )}
      <DiscardGuard hasChanges={hasUnsavedRecording} message={t('recording.discard')} />
      <View style={styles.options}>
        {!recorder.isActive && <PracticeOptions piece={piece} notation={notationQuery.data} settings={settings} />}
        {countIn && <CountIn {...countIn} />}
        {recorder.isActive && !countIn && <RecordingStatus recorder={recorder} />}
      </View>
      <Row gap={0}>
        <TransportButton
          icon="headset-outline"
          label={t('controls.listen')}
          stopLabel={t('controls.stopListening')}
          isLoading={listening.isLoading}
          isPlaying={listening.isReferencePlaying}
          disabled={recorder.isActive}
          onPress={listening.toggleReference}
        />
        <RecordButton
          isRecording={recorder.isActive}
          label={countIn ? t('actions.cancel') : undefined}
          disabled={recorder.isMicrophoneDenied || recorder.phase === 'saving' || hasUnsavedRecording}
          onPress={handleRecordPress}
        />
        <TransportButton
          icon="play-outline"
          label={t('controls.lastTry')}
          stopLabel={t('controls.stopListening')}
          isLoading={listening.isLoading}
          isPlaying={listening.isLastAttemptPlaying}
          disabled={recorder.isActive || !listening.hasLastAttempt}
          onPress={listening.toggleLastAttempt}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of the options, so that the music does not move when a recording starts.
  options: { minHeight: 110, justifyContent: 'center' },
});
