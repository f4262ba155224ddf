import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { buildAssignment } from '../../../tests/homeworkRecords';
import { buildLiveSession, ROOM } from '../../../tests/liveRecords';
import { audioMock } from '../../../tests/mocks/expoAudio';
import { setAppState } from '../../../tests/practiceSupport';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { pressButton } from '../../../tests/userActions';
import { acquireAudioSession, PLAYBACK_MODE } from '../../hooks/audio/audioSession';
import { setConnected } from '../../store/connectionSlice';

const getCall = () => within(screen.getByTestId('call'));
const queryAudio = () => screen.queryByTestId('live-audio');
const reportAudioState = (state) => act(async () => fireEvent(queryAudio(), 'stateChange', state));
const advanceClock = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderWithSession(role, name, records) {
  const app = await renderScreen(role, name, { records: { liveSessions: [buildLiveSession()], ...records } });
  const updateSession = (fields) =>
    act(async () => app.database.setRecords('liveSessions', [buildLiveSession(fields)]));
  return { ...app, updateSession };
}

function renderIncomingCall(role = 'student') {
  return renderWithSession(role, 'ThreadList');
}

async function renderOutgoingCall(records) {
  const app = await renderWithSession('teacher', 'StartLiveLesson', records);
  await pressButton('Call Mia');
  return app;
}

async function renderConnectedCall(records) {
  const app = await renderOutgoingCall(records);
  await app.updateSession({ state: 'active' });
  await reportAudioState('connected');
  return app;
}

beforeEach(() => {
  audioMock.setPermission('granted');
  callFunction.mockResolvedValue({ session: buildLiveSession(), room: ROOM });
});

describe('an incoming call', () => {
  test('vibrates repeatedly', async () => {
    await renderIncomingCall();

    expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  });

  test('stops vibrating when it is accepted', async () => {
    await renderIncomingCall();
    Vibration.cancel.mockClear();

    await pressButton('Accept');

    expect(Vibration.cancel).toHaveBeenCalled();
  });

  test('stops vibrating when the app goes to the background', async () => {
    await renderIncomingCall();
    Vibration.cancel.mockClear();

    await setAppState('background');

    expect(Vibration.cancel).toHaveBeenCalled();
  });

  test('opens no microphone before it is accepted', async () => {
    await renderIncomingCall();

    expect(queryAudio()).toBeNull();
  });

  test('joins the issued room when it is accepted', async () => {
    await renderIncomingCall();

    await pressButton('Accept');

    expect(queryAudio().props).toMatchObject({ room: ROOM, isCaller: false });
  });

  test('interrupts playback', async () => {
    const stopPlayback = jest.fn();
    await acquireAudioSession(PLAYBACK_MODE, stopPlayback);

    await renderIncomingCall();

    expect(stopPlayback).toHaveBeenCalled();
  });

  test('ends the session when it is declined', async () => {
    await renderIncomingCall();

    await pressButton('Decline');

    expect(callFunction).toHaveBeenCalledWith({}, 'endLiveSession', { sessionId: 'session-1', hasFailed: false });
  });

  test('explains a denied microphone', async () => {
    audioMock.setPermission('denied');

    await renderIncomingCall();

    expect(getCall().getByText(/needs the microphone/)).toBeOnTheScreen();
  });

  test("closes when the student's other phone accepts", async () => {
    const { updateSession } = await renderIncomingCall();

    await updateSession({ state: 'active' });

    expect(screen.queryByTestId('call')).toBeNull();
  });

  test('is missed when the teacher cancels', async () => {
    const { updateSession } = await renderIncomingCall();

    await updateSession({ state: 'missed', endReason: 'canceled' });

    expect(screen.getByText('Missed live lesson')).toBeOnTheScreen();
  });

  test('is missed after 45 seconds without word from the server', async () => {
    await renderIncomingCall();

    await advanceClock(45_000);

    expect(screen.getByText('Missed live lesson')).toBeOnTheScreen();
  });

  test('lets a parent hand the phone to the child', async () => {
    const { navigation } = await renderIncomingCall('parent');

    await pressButton('Hand to Mia');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Handover', params: { studentId: 'student-1' } });
  });
});

describe('an outgoing call', () => {
  test.each([
    [{ state: 'ringing' }, 'Ringing…'],
    [{ state: 'active' }, 'Connecting…'],
    [{ state: 'missed', endReason: 'declined' }, 'Call declined'],
    [{ state: 'missed', endReason: 'unanswered' }, "Mia didn't pick up."],
    [{ state: 'ended', endReason: 'connectionLost', durationSec: 0 }, 'Connection lost'],
    [{ state: 'ended', endReason: 'hungUp', durationSec: 1800 }, '30 minutes'],
  ])('shows %j as "%s"', async (fields, expectedText) => {
    const { updateSession } = await renderOutgoingCall();

    await updateSession(fields);

    expect(getCall().getByText(expectedText)).toBeOnTheScreen();
  });

  test('rings again on Call again', async () => {
    const { updateSession } = await renderOutgoingCall();
    await updateSession({ state: 'missed', endReason: 'unanswered' });
    callFunction.mockResolvedValue({ session: buildLiveSession({ id: 'session-2' }), room: ROOM });

    await pressButton('Call again');

    expect(screen.getByText('Ringing…')).toBeOnTheScreen();
  });
});

describe('a connected call', () => {
  test.each([
    ['connected', 'Connected'],
    ['dropped', 'Reconnecting…'],
    ['ended', 'The sound stopped working'],
  ])('shows the LiveAudio state %s as "%s"', async (state, expectedText) => {
    await renderConnectedCall();

    await reportAudioState(state);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says that a drop is due to being offline', async () => {
    const { session } = await renderConnectedCall();
    await reportAudioState('dropped');

    await act(async () => session.store.dispatch(setConnected(false)));

    expect(screen.getByText("You're offline. Reconnecting…")).toBeOnTheScreen();
  });

  test('ends 55 seconds after a drop without word from the server', async () => {
    await renderConnectedCall();
    await reportAudioState('dropped');

    await advanceClock(55_000);

    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  });

  test('counts the time since acceptance', async () => {
    await renderConnectedCall();

    await advanceClock(65_000);

    expect(screen.getByText('Violin · 1:05')).toBeOnTheScreen();
  });

  test.each([
    ['connected', true],
    ['dropped', false],
  ])('sends a heartbeat while %s with isConnected %s', async (state, isConnected) => {
    await renderConnectedCall();
    await reportAudioState(state);

    await advanceClock(5000);

    expect(callFunction).toHaveBeenLastCalledWith({}, 'sendLiveHeartbeat', { sessionId: 'session-1', isConnected });
  });

  test.each([
    ['Mute', 'isMuted'],
    ['Headphones', 'hasHeadphones'],
  ])('passes the %s switch to LiveAudio', async (name, propName) => {
    await renderConnectedCall();

    await userEvent.press(screen.getByRole('switch', { name }));

    expect(queryAudio()).toHaveProp(propName, true);
  });

  test('is muted while the app is in the background', async () => {
    await renderConnectedCall();

    await setAppState('background');

    expect(queryAudio()).toHaveProp('isMuted', true);
  });

  test('closes the microphone on End even when the server is unreachable', async () => {
    await renderConnectedCall();
    callFunction.mockRejectedValue(new Error('network request failed'));

    await pressButton('End');

    expect(queryAudio()).toBeNull();
  });

  test('keeps the same audio while the score is open', async () => {
    await renderConnectedCall();
    const { signaling } = queryAudio().props;

    await pressButton('Open score');

    expect(queryAudio().props.signaling).toBe(signaling);
  });

  test.each([
    ['engraved notation', { incipitMediaId: 'incipit-1', notationMediaId: 'score-1' }],
    ['PDF', { incipitMediaId: null, scorePdfMediaId: 'score-1' }],
  ])("loads an assignment's %s as the score", async (description, mediaIds) => {
    const content = { ...buildAssignment().content, ...mediaIds };
    const { session } = await renderConnectedCall({ assignments: [{ ...buildAssignment(), content }] });

    await pressButton('Open score');

    expect(session.mediaCache.getUri).toHaveBeenCalledWith('score-1');
  });
});
