import { chooseResultHeadline, isAtGoalTempo } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useCountUp from '../../hooks/practice/useCountUp';
import useCompactLayout from '../../hooks/useCompactLayout';
import { joinDetails } from '../../utils/text';
import ScoreBreakdown from '../charts/ScoreBreakdown';
import ScoreRing from '../charts/ScoreRing';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import GoalChecklist from './GoalChecklist';
import { formatPassage } from './practiceText';

function CountingRing({ score, ...ringProps }) {
  return <ScoreRing score={score} shownScore={useCountUp(score)} {...ringProps} />;
}

export default function ScoreSummary({ attempt, piece }) {
  const { t } = useTranslation('practice');
  const isCompact = useCompactLayout();
  const { fontScale } = useWindowDimensions();
  const isStacked = isCompact && fontScale > 1;
  const headline = chooseResultHeadline(attempt, piece.goal);
  const tempoValues = { tempoPct: attempt.tempoPct, playedTempoPct: Math.round(attempt.playedTempoPct) };
  const tempoText = t(isAtGoalTempo(attempt, attempt.tempoPct) ? 'result.playedAt' : 'result.playedBelow', tempoValues);
  return (
    <Panel>
      <View style={[styles.summary, !isStacked && styles.sideBySide]}>
        <CountingRing score={attempt.total} successful={attempt.metGoal} size={isCompact && !isStacked ? 76 : 108} />
        <View style={isStacked ? styles.stackedDetails : styles.details}>
          <AppText role="heading" size="heading" bold>
            {t(`headlines.${headline.kind}`, headline)}
          </AppText>
          <AppText size="small" color="secondaryText">
            {joinDetails(formatPassage(t, attempt), tempoText)}
          </AppText>
          <GoalChecklist assignment={piece.assignment} attempt={attempt} />
        </View>
      </View>
      <ScoreBreakdown attempt={attempt} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 16 },
  sideBySide: { flexDirection: 'row' },
  details: { flex: 1, gap: 4 },
  stackedDetails: { alignSelf: 'stretch', gap: 4 },
});
