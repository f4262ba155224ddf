import { suggestTempoStep } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import usePieceAttempts from '../../hooks/practice/usePieceAttempts';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';

const REPEAT_LABEL_KEYS = { scored: 'result.tryAgain', unscored: 'result.recordAgain', failed: 'result.recordAgain' };

/** A student's next steps: back to Practice and, as the main action when there is one, Retry, Done or a tempo step. */
export default function ResultActions({ attempt, piece, onRetry, onPractice }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const tempoStep = suggestTempoStep(attempt, usePieceAttempts(piece), piece.goal);

  function chooseMainAction() {
    if (onRetry) return { icon: 'refresh', label: t('actions.retry'), onPress: onRetry };
    if (attempt.metGoal) return { icon: 'checkmark', label: t('actions.done'), onPress: () => navigation.popToTop() };
    if (!tempoStep) return null;
    const { direction, tempoPct } = tempoStep;
    const label = t(`result.tempoSteps.${direction}`, { tempoPct });
    return { icon: 'speedometer-outline', label, onPress: () => onPractice({ tempoPct }) };
  }

  const mainAction = chooseMainAction();
  const repeatLabel = t(REPEAT_LABEL_KEYS[attempt.state] ?? 'result.keepPracticing');
  return (
    <Row wrap gap={10}>
      <PillButton grow variant={mainAction ? 'outlined' : 'filled'} label={repeatLabel} onPress={() => onPractice()} />
      {mainAction && <PillButton grow {...mainAction} />}
    </Row>
  );
}
