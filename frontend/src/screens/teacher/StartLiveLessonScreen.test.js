import { screen, userEvent } from '@testing-library/react-native';
import { buildLiveSession, ROOM } from '../../../tests/liveRecords';
import { audioMock } from '../../../tests/mocks/expoAudio';
import { buildSubscription, buildTeacherLink } from '../../../tests/records';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { pressButton } from '../../../tests/userActions';
import { createAppError } from '../../utils/errors';

const LINKS = [buildTeacherLink(), buildTeacherLink({ studentId: 'student-2', studentName: 'Ken Tanaka' })];

const renderStart = (options) => renderScreen('teacher', 'StartLiveLesson', options);
const getButton = (name) => screen.getByRole('button', { name });

beforeEach(() => {
  audioMock.setPermission('granted');
  callFunction.mockResolvedValue({ session: buildLiveSession(), room: ROOM });
});

test('rings the chosen student', async () => {
  await renderStart({ records: { links: LINKS } });
  await userEvent.press(screen.getByRole('radio', { name: 'Ken Tanaka' }));

  await pressButton('Call Ken');

  expect(callFunction).toHaveBeenCalledWith({}, 'startLiveSession', {
    sessionId: expect.any(String),
    studentId: 'student-2',
  });
});

test('preselects the student of the route', async () => {
  await renderStart({ records: { links: LINKS }, params: { studentId: 'student-1' } });

  expect(getButton('Call Mia')).toBeEnabled();
});

test('leaves out archived students', async () => {
  await renderStart({ records: { links: [buildTeacherLink({ active: false })] } });

  expect(screen.getByText('No students yet')).toBeOnTheScreen();
});

test('cannot call while offline', async () => {
  await renderStart({ isOnline: false });

  expect(getButton('Call Mia')).toBeDisabled();
});

test('cannot call after the subscription has lapsed', async () => {
  await renderStart({ records: { subscriptions: [buildSubscription({ status: 'expired' })] } });

  expect(screen.queryByRole('button', { name: 'Call Mia' })).toBeNull();
});

test('rings nobody when the microphone is denied', async () => {
  audioMock.setPermission('denied');
  await renderStart();

  await pressButton('Call Mia');

  expect(callFunction).not.toHaveBeenCalledWith({}, 'startLiveSession', expect.anything());
});

test('says when the student is busy', async () => {
  await renderStart();
  callFunction.mockRejectedValue(createAppError('student-busy', 'student-1 has an open live session'));

  await pressButton('Call Mia');

  expect(screen.getByText(/on another call/)).toBeOnTheScreen();
});
