import i18n from '../../locales/i18n';
import { joinDetails } from '../../utils/text';
import { describePassage } from '../homework/assignmentText';

const t = i18n.getFixedT(null, 'progress');

/** "Bars 3–4 · 80% tempo", with the state in place of the tempo when there is no result. */
export function describeAttempt(attempt) {
  const { state, tempoPct } = attempt;
  const hasResult = state === 'scored' || state === 'unscored';
  return joinDetails(
    describePassage(attempt),
    hasResult ? t('history.tempo', { tempoPct }) : t(`history.states.${state}`),
  );
}
