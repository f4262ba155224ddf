import SCALE_NOTATION from '@etudio/catalog/built/notation/d-major-scale-violin.json';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildAssignment, buildAttempt, buildContent } from './homeworkRecords';
import { renderScreen } from './renderScreen';

export const SCALE_CONTENT = buildContent({
  title: 'D major scale',
  bpm: 90,
  durationSec: 11,
  lastBar: 4,
  notationMediaId: 'notation-1',
});

/** Returns an attempt at 100% whose first note is at 0:03. The notes at `wrongIndexes` are a semitone flat. */
export function buildScaleAttempt({ wrongIndexes = [], ...fields } = {}) {
  const noteMarks = SCALE_NOTATION.notes.map(({ midi, startSec }, noteIndex) => ({
    noteIndex,
    midi,
    referenceTimeSec: startSec,
    attemptTimeSec: 3 + startSec,
    ...(wrongIndexes.includes(noteIndex) ? { type: 'wrongPitch', playedMidi: midi - 1 } : { type: 'correct' }),
  }));
  return buildAttempt({ durationSec: 14, noteMarks, ...fields });
}

/** Renders a screen over one assignment of the scale, whose fields `assignment` overrides. */
export function renderWithScale(name, { role = 'student', assignment, attempts = [], ...options } = {}) {
  const assignments = [buildAssignment({ content: SCALE_CONTENT, ...assignment })];
  return renderScreen(role, name, {
    records: { assignments, attempts, content: [SCALE_CONTENT] },
    mediaJson: { 'notation-1': SCALE_NOTATION },
    ...options,
  });
}

export function renderPractice(options) {
  return renderWithScale('Practice', { params: { assignmentId: 'assignment-1' }, ...options });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Unlike userEvent, this leaves the clock alone. */
export function firePressEvent(name) {
  return fireEventAsync.press(getButton(name));
}

export function advanceSeconds(durationSec) {
  return act(() => jest.advanceTimersByTimeAsync(1000 * durationSec));
}

export function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(appState)));
}
