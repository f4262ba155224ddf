import { isScoredContent } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { joinDetails, NO_VALUE_TEXT } from '../../utils/text';
import { AssignmentStatusPill } from '../homework/AssignmentRow';
import { describePassage } from '../homework/assignmentText';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

function Figure({ label, value }) {
  return (
    <View accessible style={styles.figure}>
      <AppText size="title" bold centered maxFontSizeMultiplier={1.4}>
        {value ?? NO_VALUE_TEXT}
      </AppText>
      <AppText size="small" color="secondaryText" centered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

/** The best score, attempt count and top tempo of an assignment, above its goal and status. */
export default function AssignmentFigures({ assignment }) {
  const { t } = useTranslation('progress');
  const { bestTotal, attemptCount, topTempoPct, targetScore, goalTempo, minAttempts, barRange } = assignment;
  const isScored = isScoredContent(assignment.content);
  const goalText = t(isScored ? 'figures.goal' : 'figures.unscoredGoal', {
    targetScore,
    goalTempo,
    count: minAttempts,
  });
  return (
    <Panel>
      <Row gap={0}>
        {isScored && <Figure label={t('figures.bestScore')} value={bestTotal} />}
        <Figure label={t('figures.attempts', { count: attemptCount })} value={attemptCount} />
        <Figure label={t('figures.topTempo')} value={topTempoPct && `${topTempoPct}%`} />
      </Row>
      <Divider />
      <Row spread wrap gap={8}>
        <AppText size="small" color="secondaryText" style={styles.goal}>
          {joinDetails(describePassage({ barRange }), goalText)}
        </AppText>
        <AssignmentStatusPill assignment={assignment} />
      </Row>
      {Boolean(assignment.note) && <AppText size="small">{assignment.note}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  goal: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
