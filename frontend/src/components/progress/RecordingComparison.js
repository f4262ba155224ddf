import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_RADIUS } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import { formatRelativeDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AttemptPlayer from '../audio/AttemptPlayer';
import ScoreRing from '../charts/ScoreRing';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

/** The first and the best recording side by side. Without scores, the best is the latest. */
export default function RecordingComparison({ assignment: { firstAttempt, bestAttempt }, now }) {
  const { t } = useTranslation('progress');
  const styles = useStyles(createStyles);
  const [playingId, setPlayingId] = useState(null);
  if (firstAttempt?.id === bestAttempt?.id) return null;

  const sides = [
    { attempt: firstAttempt, label: t('comparison.first') },
    { attempt: bestAttempt, label: bestAttempt.total === null ? t('comparison.latest') : t('comparison.best') },
  ];
  const playingSide = sides.find(({ attempt }) => attempt.id === playingId);
  return (
    <Panel>
      <AppText role="heading" bold>
        {t('comparison.title')}
      </AppText>
      <Row gap={8} style={styles.sides}>
        {sides.map(({ attempt, label }) => (
          <Touchable
            key={attempt.id}
            aria-selected={attempt.id === playingId}
            onPress={() => setPlayingId(attempt.id)}
            style={[styles.side, attempt.id === playingId && styles.playing]}
          >
            {attempt.total !== null && <ScoreRing score={attempt.total} />}
            <Row gap={4}>
              <Icon name="play" size={14} color="primary" />
              <AppText size="small" bold color="primary" maxFontSizeMultiplier={1.3} style={styles.label}>
                {label}
              </AppText>
            </Row>
            <AppText size="caption" color="secondaryText" centered>
              {joinDetails(formatRelativeDay(attempt.recordedAt, now), `${attempt.tempoPct}%`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      {playingSide && <AttemptPlayer {...playingSide} autoPlay />}
    </Panel>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    sides: { alignItems: 'stretch' },
    side: {
      flex: 1,
      alignItems: 'center',
      gap: 4,
      paddingVertical: 12,
      paddingHorizontal: 4,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.background,
    },
    playing: { backgroundColor: colors.primaryTint },
    label: { flexShrink: 1 },
  });
