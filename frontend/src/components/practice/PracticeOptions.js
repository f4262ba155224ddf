import { isScoredContent, MAX_TEMPO_PCT, MIN_TEMPO_PCT, scaleBpm, TEMPO_SLIDER_STEP_PCT } from '@etudio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { joinDetails } from '../../utils/text';
import SliderField from '../forms/SliderField';
import ChoiceChip from '../ui/ChoiceChip';
import PassageSheet from './PassageSheet';
import { formatPassage } from './practiceText';

function ToggleChip({ label, value, onChange }) {
  return <ChoiceChip label={label} selected={value} icon={value && 'checkmark'} onPress={() => onChange(!value)} />;
}

/** The tempo slider, and the chips for the passage, the count-in and the metronome. */
export default function PracticeOptions({ piece, notation, settings }) {
  const { t } = useTranslation('practice');
  const [isChoosingPassage, setIsChoosingPassage] = useState(false);
  const { assignment, content } = piece;
  const { tempoPct, passage } = settings;
  const bpmText = content.bpm && t('controls.bpm', { bpm: scaleBpm(content.bpm, tempoPct) });
  const passageText = formatPassage(t, passage);
  const wholePieceText = content.lastBar === null ? t('passage.wholePiece') : t('passage.allBars');

  function handlePassageChoice(newPassage) {
    setIsChoosingPassage(false);
    settings.setPassage(newPassage);
  }

  return (
    <>
      <SliderField
        label={t('controls.tempo')}
        valueText={joinDetails(t('controls.percent', { tempoPct }), bpmText)}
        value={tempoPct}
        min={MIN_TEMPO_PCT}
        max={MAX_TEMPO_PCT}
        step={TEMPO_SLIDER_STEP_PCT}
        markerValue={isScoredContent(content) ? assignment?.goalTempo : undefined}
        onChange={settings.setTempoPct}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipStrip}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChip
          icon="repeat"
          label={passageText ?? wholePieceText}
          selected={passageText !== null}
          onPress={() => setIsChoosingPassage(true)}
        />
        <ToggleChip label={t('controls.countIn')} value={settings.hasCountIn} onChange={settings.setHasCountIn} />
        {content.bpm !== null && (
          <ToggleChip
            label={t('controls.metronome')}
            value={settings.hasMetronome}
            onChange={settings.setHasMetronome}
          />
        )}
      </ScrollView>
      {isChoosingPassage && (
        <PassageSheet
          content={content}
          notation={notation}
          initialPassage={passage}
          onChoose={handlePassageChoice}
          onDismiss={() => setIsChoosingPassage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipStrip: { flexGrow: 0, marginHorizontal: -16 },
  chips: { paddingHorizontal: 16, gap: 8 },
});
