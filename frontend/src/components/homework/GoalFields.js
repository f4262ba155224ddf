import {
  isScoredContent,
  MAX_REQUIRED_ATTEMPTS,
  MAX_TARGET_SCORE,
  MAX_TEMPO_PCT,
  MIN_TEMPO_PCT,
  scaleBpm,
} from '@etudio/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import FormField from '../forms/FormField';
import SliderField from '../forms/SliderField';
import StepperField from '../forms/StepperField';
import NoticeBanner from '../ui/NoticeBanner';
import Panel from '../ui/Panel';

const SLIDER_STEP = 5;

/** The two tempo sliders. Moving one past the other takes the other along. */
function TempoFields({ form, bpm }) {
  const { t } = useTranslation('homework');
  const [startTempo, goalTempo] = useWatch({ control: form.control, name: ['startTempo', 'goalTempo'] });
  const range = { min: MIN_TEMPO_PCT, max: MAX_TEMPO_PCT, step: SLIDER_STEP };
  const describeTempo = (tempoPct) =>
    joinDetails(`${tempoPct}%`, bpm && t('assign.bpm', { bpm: scaleBpm(bpm, tempoPct) }));

  function setTempos(newStartTempo, newGoalTempo) {
    form.setValue('startTempo', newStartTempo, { shouldDirty: true });
    form.setValue('goalTempo', newGoalTempo, { shouldDirty: true });
  }

  return (
    <>
      <SliderField
        {...range}
        label={t('assign.startTempo')}
        value={startTempo}
        valueText={describeTempo(startTempo)}
        onChange={(tempoPct) => setTempos(tempoPct, Math.max(tempoPct, goalTempo))}
      />
      <SliderField
        {...range}
        label={t('assign.goalTempo')}
        value={goalTempo}
        valueText={describeTempo(goalTempo)}
        onChange={(tempoPct) => setTempos(Math.min(tempoPct, startTempo), tempoPct)}
      />
    </>
  );
}

/** The goal and note of an assignment form. `content` is undefined until a piece is chosen. */
export default function GoalFields({ form, content }) {
  const { t } = useTranslation('homework');
  const isScored = !content || isScoredContent(content);
  return (
    <>
      <Panel>
        {isScored && (
          <FormField
            form={form}
            name="targetScore"
            component={SliderField}
            label={t('assign.targetScore')}
            min={0}
            max={MAX_TARGET_SCORE}
            step={SLIDER_STEP}
          />
        )}
        <FormField
          form={form}
          name="minAttempts"
          component={StepperField}
          label={t('assign.minAttempts')}
          min={1}
          max={MAX_REQUIRED_ATTEMPTS}
        />
        {isScored ? (
          <TempoFields form={form} bpm={content?.bpm} />
        ) : (
          <NoticeBanner tone="blue" icon="ear-outline" message={t('assign.unscoredHint')} />
        )}
      </Panel>
      <Panel>
        <FormField
          form={form}
          name="note"
          multiline
          label={t('assign.note')}
          placeholder={t('assign.notePlaceholder')}
        />
      </Panel>
    </>
  );
}
