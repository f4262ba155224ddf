import { listGoalConditions } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import { formatInlinePassage } from './practiceText';

function ConditionRow({ condition }) {
  const { t } = useTranslation('practice');
  const { kind, isMet, minAttempts, attemptCount, ...values } = condition;
  const text = t(`goal.${kind}`, { ...values, count: minAttempts, attemptCount: Math.min(attemptCount, minAttempts) });
  const label = t(isMet ? 'goal.met' : 'goal.open', { condition: text });
  return (
    <Row gap={6} accessible role="img" aria-label={label}>
      <Icon
        name={isMet ? 'checkmark-circle' : 'ellipse-outline'}
        size={20}
        color={isMet ? 'success' : 'secondaryText'}
      />
      <AppText size="small" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** The conditions of an assignment's goal, or why `attempt` did not count toward it. */
export default function GoalChecklist({ assignment, attempt }) {
  const { t } = useTranslation('practice');
  if (!assignment) return null;
  if (!attempt.countsTowardGoal) {
    const passage = formatInlinePassage(t, assignment);
    return <AppText size="small">{passage ? t('result.otherBars', { passage }) : t('result.passageOnly')}</AppText>;
  }
  return listGoalConditions(assignment).map((condition) => <ConditionRow key={condition.kind} condition={condition} />);
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
