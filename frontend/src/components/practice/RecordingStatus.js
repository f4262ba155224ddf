import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../utils/dates';
import LevelMeter from '../audio/LevelMeter';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import StatusPill from '../ui/StatusPill';

export default function RecordingStatus({ recorder }) {
  const { t } = useTranslation('practice');
  const isSaving = recorder.phase === 'saving';
  return (
    <View style={styles.container}>
      <Row spread>
        <StatusPill tone={isSaving ? 'blue' : 'red'} label={isSaving ? t('recording.saving') : t('recording.active')} />
        <AppText role="timer" size="display" bold maxFontSizeMultiplier={1.3} style={styles.clock}>
          {formatClock(recorder.playedSec)}
        </AppText>
      </Row>
      <LevelMeter level={recorder.level} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  clock: { fontVariant: ['tabular-nums'] },
});
