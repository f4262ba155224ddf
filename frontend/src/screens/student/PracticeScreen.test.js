import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildContent } from '../../../tests/homeworkRecords';
import { audioMock } from '../../../tests/mocks/expoAudio';
import {
  advanceSeconds,
  buildScaleAttempt,
  firePressEvent,
  getButton,
  renderPractice,
  setAppState,
} from '../../../tests/practiceSupport';

const AUDIO_ONLY_CONTENT = buildContent({ source: 'audioOnly', bpm: null, firstBar: null, lastBar: null });
const DRILL_PARAMS = { assignmentId: 'assignment-1', tempoPct: 100, barRange: { startBar: 2, endBar: 2 } };

function moveSlider(label, value) {
  return fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
}

function listClickTimes() {
  return audioMock.playClick.mock.calls.flat();
}

describe('the piece', () => {
  test("shows the teacher's note and the notation", async () => {
    await renderPractice({ assignment: { note: 'Use the whole bow.' } });

    expect(screen.getByText('Use the whole bow.')).toBeOnTheScreen();
    expect(screen.getByTestId('notation')).toBeOnTheScreen();
  });

  test('shows the listening view for audio-only content', async () => {
    await renderPractice({ assignment: { content: AUDIO_ONLY_CONTENT } });

    expect(screen.getByText('Listen, then play')).toBeOnTheScreen();
  });

  test("offers an upload's timeline beside its PDF", async () => {
    const media = { scorePdfMediaId: 'pdf-1', notationMediaId: 'notation-1' };
    await renderPractice({
      assignment: { content: buildContent({ source: 'upload', firstBar: null, lastBar: null, ...media }) },
    });

    expect(screen.getByRole('radio', { name: 'Sheet music' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Timeline' })).not.toBeChecked();
  });

  test('names the assigned bars when others are chosen', async () => {
    await renderPractice({ params: DRILL_PARAMS, assignment: { barRange: { startBar: 3, endBar: 4 } } });

    expect(screen.getByText('Only the homework counts toward your goal: bars 3–4.')).toBeOnTheScreen();
  });

  test("keeps an assignment's files on the phone", async () => {
    const { session } = await renderPractice();

    expect(session.mediaCache.pinMedia).toHaveBeenCalledWith(['notation-1', 'reference-1']);
  });
});

describe('the tempo', () => {
  test("starts at the assignment's start tempo", async () => {
    await renderPractice();

    expect(screen.getByText('70% · 63 bpm')).toBeOnTheScreen();
  });

  test('starts at 100% for content without scores', async () => {
    await renderPractice({ assignment: { content: AUDIO_ONLY_CONTENT, startTempo: 70 } });

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('is remembered for the assignment', async () => {
    const { navigation } = await renderPractice();
    await moveSlider('Tempo', 90);

    await act(async () => navigation.goBack());
    await act(async () => navigation.navigate('Practice', { assignmentId: 'assignment-1' }));

    expect(screen.getByText('90% · 81 bpm')).toBeOnTheScreen();
  });

  test('returns to the remembered one after a drill', async () => {
    await renderPractice({ params: DRILL_PARAMS });

    await firePressEvent('Play it all');

    expect(screen.getByText('70% · 63 bpm')).toBeOnTheScreen();
  });
});

describe('Listen', () => {
  test("plays at the slider's tempo with the pitch kept", async () => {
    await renderPractice();

    await firePressEvent('Listen');
    await moveSlider('Tempo', 40);

    expect(audioMock.getPlayingPlayer()).toMatchObject({
      source: 'reference-1',
      playbackRate: 0.4,
      pitchCorrectionQuality: 'high',
    });
  });

  test('highlights the current bar', async () => {
    await renderPractice();

    await firePressEvent('Listen');

    expect(screen.getByTestId('playhead')).toBeOnTheScreen();
  });

  test('loops a passage of bars', async () => {
    await renderPractice({ params: DRILL_PARAMS });

    await firePressEvent('Listen');
    await advanceSeconds(3);

    // Bar 2 lasts from 2.67 to 5.33 seconds.
    expect(audioMock.getPlayingPlayer().currentTime).toBeCloseTo(3, 1);
  });

  test('starts at the chosen bar', async () => {
    await renderPractice();
    await firePressEvent('All bars');
    await firePressEvent('Bar 3');
    await firePressEvent('Increase First bar');
    await firePressEvent('Done');

    await firePressEvent('Listen');

    expect(audioMock.getPlayingPlayer().currentTime).toBe(8);
  });

  test('starts at the chosen time of a piece without bars', async () => {
    await renderPractice({ assignment: { content: AUDIO_ONLY_CONTENT } });
    await firePressEvent('All of it');
    await moveSlider('Start', 12);
    await firePressEvent('Done');

    await firePressEvent('Listen');

    expect(audioMock.getPlayingPlayer().currentTime).toBe(12);
  });

  test('stops when the app goes to the background', async () => {
    await renderPractice();
    await firePressEvent('Listen');

    await setAppState('background');

    expect(audioMock.listPlayingSources()).toEqual([]);
  });

  test('ends when the system pauses the player', async () => {
    await renderPractice();
    await firePressEvent('Listen');
    await advanceSeconds(1);
    const player = audioMock.getPlayingPlayer();

    player.pause();
    await act(async () => player.emitStatus());

    expect(getButton('Listen')).toBeOnTheScreen();
  });

  test('explains a reference that is not on an offline phone', async () => {
    const { session } = await renderPractice({ isOnline: false });
    session.mediaCache.getUri.mockRejectedValue(new Error('network request failed'));

    await firePressEvent('Listen');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't on this phone yet/);
  });

  test('gives way to Last try', async () => {
    await renderPractice({ attempts: [buildScaleAttempt()] });
    await firePressEvent('Listen');

    await firePressEvent('Last try');

    expect(audioMock.listPlayingSources()).toEqual(['attempt-1']);
  });
});

describe('the metronome', () => {
  test('follows the slider, and is still on the beat after 500 beats', async () => {
    await renderPractice();
    await firePressEvent('Metronome');
    await moveSlider('Tempo', 110);

    await advanceSeconds(305);

    const clickTimes = listClickTimes();
    expect(Math.abs(clickTimes[500] - clickTimes[0] - (500 * 60_000) / 99)).toBeLessThan(2);
  });

  test('is silent while the reference plays', async () => {
    await renderPractice();
    await firePressEvent('Metronome');

    await firePressEvent('Listen');
    await advanceSeconds(3);

    expect(listClickTimes()).toEqual([]);
  });

  test('counts in one bar at the chosen tempo, and then stops', async () => {
    await renderPractice({ assignment: { startTempo: 40 } });
    const startTimeMs = Date.now();

    await firePressEvent('Record');
    await advanceSeconds(12);

    expect(listClickTimes().map((timeMs) => timeMs - startTimeMs)).toEqual(
      [0, 1667, 3333, 5000].map((timeMs) => expect.closeTo(timeMs, -1)),
    );
  });
});
