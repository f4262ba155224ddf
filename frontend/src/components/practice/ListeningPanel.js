import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../utils/dates';
import Waveform from '../audio/Waveform';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

const WAVEFORM_HEIGHT = 72;

/** Stands in for the score of a piece that has only audio. */
export default function ListeningPanel({ content, currentTimeSec }) {
  const { t } = useTranslation('practice');
  const [width, setWidth] = useState(0);
  const positionSec = Math.min(currentTimeSec ?? 0, content.durationSec);
  return (
    <Panel style={styles.panel}>
      <IconTile icon="ear-outline" tone="blue" size={80} round />
      <AppText role="heading" size="heading" bold centered>
        {t('listening.title')}
      </AppText>
      <AppText color="secondaryText" centered>
        {t('listening.message')}
      </AppText>
      <View style={styles.waveform} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Waveform
          levels={content.waveform}
          playedFraction={positionSec / content.durationSec}
          width={width}
          height={WAVEFORM_HEIGHT}
        />
        <Row spread>
          <AppText size="small" color="secondaryText">
            {formatClock(positionSec)}
          </AppText>
          <AppText size="small" color="secondaryText">
            {formatClock(content.durationSec)}
          </AppText>
        </Row>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  waveform: { alignSelf: 'stretch', marginTop: 12, gap: 4, overflow: 'hidden' },
});
