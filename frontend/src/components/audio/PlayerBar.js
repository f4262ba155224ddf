import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CARD_RADIUS, MIN_TARGET_SIZE } from '../../styles/theme';
import { useColors, useStyles } from '../../styles/themeHooks';
import { formatClock } from '../../utils/dates';
import AppText from '../ui/AppText';
import ErrorBanner from '../ui/ErrorBanner';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import SeekBar from './SeekBar';

/** The play button, waveform and clock of a `playback` from usePlayback. */
export default function PlayerBar({ playback, label, waveform, durationSec }) {
  const { t } = useTranslation('practice');
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { isActive, isLoading } = playback;
  // A stored duration is rounded, and an upload has none until it is processed.
  const lengthSec = Math.max(durationSec ?? 0, playback.positionSec);
  return (
    <View style={styles.container}>
      <Row gap={10} style={styles.bar}>
        <Touchable
          aria-label={isActive ? t('player.pause', { label }) : t('player.play', { label })}
          aria-busy={isLoading}
          onPress={() => (isActive ? playback.pause() : playback.play())}
          style={styles.button}
        >
          {isLoading && <ActivityIndicator color={colors.onPrimary} />}
          {!isLoading && <Icon name={isActive ? 'pause' : 'play'} size={20} color="onPrimary" />}
        </Touchable>
        <SeekBar
          label={label}
          waveform={waveform}
          positionSec={playback.positionSec}
          durationSec={lengthSec}
          onSeek={playback.seek}
        />
        <AppText size="small" color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.clock}>
          {t('playerClock', { position: formatClock(playback.positionSec), duration: formatClock(lengthSec) })}
        </AppText>
      </Row>
      <ErrorBanner error={playback.error} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: 8 },
    bar: { borderRadius: CARD_RADIUS, backgroundColor: colors.background, padding: 6, paddingRight: 12 },
    button: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      borderRadius: MIN_TARGET_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
    clock: { fontVariant: ['tabular-nums'] },
  });
