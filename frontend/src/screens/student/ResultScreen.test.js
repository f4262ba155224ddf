import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useReducedMotion } from 'react-native-reanimated';
import { audioMock } from '../../../tests/mocks/expoAudio';
import {
  advanceSeconds,
  buildScaleAttempt,
  firePressEvent,
  getButton,
  renderWithScale,
  SCALE_CONTENT,
} from '../../../tests/practiceSupport';

jest.mock('expo-haptics');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const NO_SCORES = { total: null, noteMarks: null, attemptNumber: null };

beforeEach(() => useReducedMotion.mockReturnValue(false));

function renderResult(attemptFields, options) {
  const attempts = [buildScaleAttempt(attemptFields)];
  return renderWithScale('Result', { params: { attemptId: 'attempt-1' }, attempts, ...options });
}

function renderQueuedResult(entryFields, options) {
  const { assignmentId, contentId, durationSec, tempoPct } = buildScaleAttempt();
  const payload = { attempt: { assignmentId, contentId, durationSec, tempoPct } };
  const entry = { id: 'attempt-1', kind: 'attempt', payload, state: 'waiting', errorReason: null, ...entryFields };
  return renderResult({}, { attempts: [], state: { queue: [entry] }, ...options });
}

function chooseReference() {
  return fireEventAsync.press(screen.getByRole('radio', { name: 'Reference' }));
}

describe('an attempt without scores', () => {
  test('waits as uploading while offline', async () => {
    await renderQueuedResult({}, { isOnline: false });

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.getByText('Uploading')).toBeOnTheScreen();
  });

  test('is sent again on Retry after a refusal', async () => {
    await renderQueuedResult({ state: 'refused', errorReason: 'not-allowed' });

    await firePressEvent('Retry');

    expect(screen.getByText('Sending your recording')).toBeOnTheScreen();
  });

  test('shows as scoring as soon as the queue has sent it', async () => {
    const { session } = await renderQueuedResult();

    await act(() => session.writeQueue.discardEntry('attempt-1'));

    expect(screen.getByText('Listening to every note')).toBeOnTheScreen();
  });

  test('says so when scoring takes over 15 seconds', async () => {
    await renderResult({ ...NO_SCORES, state: 'scoring' });

    await advanceSeconds(15);

    expect(screen.getByText('This is taking longer than usual')).toBeOnTheScreen();
  });

  test('is queued for scoring on Retry after a timeout', async () => {
    const { session } = await renderResult({ ...NO_SCORES, state: 'failed', failureReason: 'timeout' });

    await firePressEvent('Retry');

    expect(session.store.getState().queue).toMatchObject([
      { kind: 'attemptRetry', payload: { attemptId: 'attempt-1' } },
    ]);
  });

  test.each([
    ['no-signal', "We couldn't hear any playing"],
    ['no-match', 'That sounded like different music'],
    ['invalid-audio', "This recording didn't come out right"],
    ['too-long', 'This recording is too long'],
  ])('explains the failure %s and offers no Retry', async (failureReason, expectedTitle) => {
    await renderResult({ ...NO_SCORES, state: 'failed', failureReason });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('counts toward the attempts of audio-only homework', async () => {
    const assignment = { content: { ...SCALE_CONTENT, source: 'audioOnly' }, attemptCount: 1 };
    await renderResult({ ...NO_SCORES, state: 'unscored' }, { assignment });

    expect(screen.getByLabelText('Still to do: 1 of 3 attempts')).toBeOnTheScreen();
  });
});

describe('a scored attempt', () => {
  test('counts up to its total', async () => {
    await renderResult();
    expect(screen.getByLabelText('Score 88')).toHaveTextContent('0');

    await advanceSeconds(1);

    expect(screen.getByLabelText('Score 88')).toHaveTextContent('88');
  });

  test('announces a personal best', async () => {
    await renderResult({ previousBestTotal: 76 });

    expect(screen.getByText('New best, up 12!')).toBeOnTheScreen();
  });

  test('shows which condition of the goal is still open', async () => {
    await renderResult({}, { assignment: { attemptCount: 3 } });

    expect(screen.getByLabelText('Done: 3 of 3 attempts')).toBeOnTheScreen();
    expect(screen.getByLabelText('Still to do: Score 80 at 100% tempo')).toBeOnTheScreen();
  });

  test('gets praise when it is clean', async () => {
    await renderResult();

    expect(screen.getByText('Every note was right!')).toBeOnTheScreen();
  });

  test("opens a tip's passage at a slower tempo", async () => {
    await renderResult({ wrongIndexes: [6] });

    await firePressEvent(/Bar 2: you played C, not C♯/);

    expect(getButton('Bars 2–3')).toBeOnTheScreen();
    expect(screen.getByText('80% · 72 bpm')).toBeOnTheScreen();
  });

  test('offers a slower tempo after a second miss', async () => {
    const attempts = [
      buildScaleAttempt({ total: 60 }),
      buildScaleAttempt({ id: 'attempt-0', total: 55, recordedAt: 1 }),
    ];
    await renderResult({}, { attempts });

    await firePressEvent('Slow to 90%');

    expect(screen.getByText('90% · 81 bpm')).toBeOnTheScreen();
  });

  test('is read-only for a parent', async () => {
    await renderResult({ wrongIndexes: [6] }, { role: 'parent' });

    expect(screen.getByText('Bar 2: you played C, not C♯')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /you played|Try again/ })).toBeNull();
  });
});

describe('playback', () => {
  test('downloads nothing until it is pressed', async () => {
    const { session } = await renderResult({ ...NO_SCORES, state: 'unscored' });

    expect(session.mediaCache.getUri).not.toHaveBeenCalledWith('attempt-1');
  });

  test('starts where the waveform was pressed', async () => {
    await renderResult({ ...NO_SCORES, state: 'unscored' });
    const seekBar = screen.getByLabelText('Position in the recording');
    await fireEventAsync(seekBar, 'layout', { nativeEvent: { layout: { width: 200 } } });
    await fireEventAsync(seekBar, 'responderRelease', { nativeEvent: { locationX: 100 } });

    await firePressEvent('Play the recording');

    expect(audioMock.getPlayingPlayer().currentTime).toBe(7);
  });

  test('stops when another screen opens', async () => {
    const { navigation } = await renderResult();
    await firePressEvent('Play the recording');

    await act(async () => navigation.navigate('UnsentWrites'));

    expect(audioMock.listPlayingSources()).toEqual([]);
  });

  test('of a marked note says what happened', async () => {
    await renderResult({ wrongIndexes: [6] });

    await firePressEvent('Bar 2: wrong note');

    expect(screen.getByText('Bar 2: C instead of C♯')).toBeOnTheScreen();
  });

  test('of a marked note starts a second before it', async () => {
    await renderResult({ wrongIndexes: [6] });

    await firePressEvent('Bar 2: wrong note');

    expect(audioMock.getPlayingPlayer()).toMatchObject({ source: 'attempt-1', currentTime: 6 });
  });

  test('of a marked note repeats in the reference', async () => {
    await renderResult({ wrongIndexes: [6] });
    await firePressEvent('Bar 2: wrong note');

    await chooseReference();

    expect(audioMock.getPlayingPlayer()).toMatchObject({ source: 'reference-1', currentTime: 3 });
  });

  test('switches to the reference at the start of the same bar', async () => {
    await renderResult();
    await firePressEvent('Play the recording');
    await advanceSeconds(12);

    await chooseReference();

    expect(audioMock.getPlayingPlayer()).toMatchObject({ source: 'reference-1', currentTime: 8 });
  });
});

describe('a met goal', () => {
  test('is celebrated once, with a haptic', async () => {
    const { navigation } = await renderResult({ metGoal: true });
    expect(screen.getByTestId('confetti')).toBeOnTheScreen();

    await firePressEvent('Done');
    await act(async () => navigation.navigate('Result', { attemptId: 'attempt-1' }));

    expect(screen.queryByTestId('confetti')).toBeNull();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('has no animation when motion is reduced', async () => {
    useReducedMotion.mockReturnValue(true);

    await renderResult({ metGoal: true });

    expect(screen.queryByTestId('confetti')).toBeNull();
    expect(screen.getByLabelText('Score 88')).toHaveTextContent('88');
  });
});
