import { isSamePassage, isScoredContent } from '@etudio/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import usePreference from '../usePreference';

/**
 * Returns the Practice screen's tempo, passage, count-in and metronome, and their setters. They are route parameters,
 * so that Result can return to the screen with a drill or a tempo step.
 */
export default function usePracticeSettings({ assignment, content, contentId, goal }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  // A teacher sets no tempos for content without scores.
  const startTempoPct = isScoredContent(content) ? goal.startTempo : 100;
  const [savedTempoPct, saveTempoPct] = usePreference(`tempo:${assignment?.id ?? contentId}`, startTempoPct);
  const [hasCountIn, setHasCountIn] = usePreference('hasCountIn', true);

  const assignedPassage = { barRange: assignment?.barRange ?? null, timeRange: null };
  const { tempoPct = savedTempoPct, barRange = assignedPassage.barRange, timeRange = null } = params;
  const passage = { barRange, timeRange };

  // The slower tempo of a drill is not the tempo to come back to.
  const tempoPctToSave = isSamePassage(passage, assignedPassage) ? params.tempoPct : undefined;
  useEffect(() => {
    if (tempoPctToSave) saveTempoPct(tempoPctToSave);
  }, [saveTempoPct, tempoPctToSave]);

  return {
    tempoPct,
    passage,
    hasCountIn,
    hasMetronome: Boolean(params.hasMetronome && content.bpm),
    setTempoPct: (value) => navigation.setParams({ tempoPct: value }),
    setPassage: (value) => navigation.setParams(value),
    resetPassage: () => navigation.setParams({ ...assignedPassage, tempoPct: savedTempoPct }),
    setHasCountIn,
    setHasMetronome: (value) => navigation.setParams({ hasMetronome: value }),
  };
}
