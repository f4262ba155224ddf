import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { formatClock } from '../../utils/dates';
import Waveform from './Waveform';

const STEP_SEC_BY_ACTION = { increment: 5, decrement: -5 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_SEC_BY_ACTION).map((name) => ({ name }));

/** A waveform that shows the playback position, and seeks to where it is pressed. */
export default function SeekBar({ label, waveform, positionSec, durationSec, onSeek }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const seekWithinFile = (timeSec) => onSeek(Math.max(0, Math.min(durationSec, timeSec)));
  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position', { label })}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationSec)}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={formatClock(positionSec)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekWithinFile(positionSec + STEP_SEC_BY_ACTION[nativeEvent.actionName])
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => seekWithinFile((durationSec * nativeEvent.locationX) / width)}
      style={styles.target}
    >
      <View style={styles.drawing}>
        <Waveform
          levels={waveform}
          playedFraction={durationSec && positionSec / durationSec}
          width={width}
          height={30}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
