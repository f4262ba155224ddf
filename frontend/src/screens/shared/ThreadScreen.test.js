import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { buildTeacherLink } from '../../../tests/records';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { pressButton } from '../../../tests/userActions';
import { removeEntry } from '../../store/queue/queueSlice';

const THREAD = { teacherId: 'teacher-1', studentId: 'student-1' };

function buildMessage(fields) {
  const sentAt = Date.parse('2027-01-13T09:30:00Z');
  return { id: 'message-1', ...THREAD, senderId: 'teacher-1', text: 'Well done', sentAt, readBy: [], ...fields };
}

function buildEntry(fields) {
  const payload = { ...THREAD, senderId: 'teacher-1', text: 'Well done' };
  return {
    id: 'message-1',
    kind: 'message',
    payload,
    orderKey: 'teacher-1_student-1',
    state: 'waiting',
    failureCount: 0,
    createdAt: Date.now(),
    ...fields,
  };
}

function renderThread({ role = 'teacher', messages = [], queue = [], records, ...options } = {}) {
  return renderScreen(role, 'Thread', {
    params: THREAD,
    records: { messages, ...records },
    state: { queue },
    ...options,
  });
}

const getButton = (name) => screen.getByRole('button', { name });
const enterDraft = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);

beforeEach(() => callFunction.mockResolvedValue(null));

describe('reading', () => {
  test('names everyone in the thread', async () => {
    await renderThread();

    expect(screen.getByText('Mia, Yuki (parent) and you')).toBeOnTheScreen();
  });

  test.each([
    ['parent-1', 'Yuki'],
    ['removed-parent', 'Former member'],
  ])('names the sender %s "%s"', async (senderId, expectedName) => {
    await renderThread({ messages: [buildMessage({ senderId })] });

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  test('starts each day with one separator', async () => {
    const yesterdayMessage = buildMessage({ id: 'message-0', sentAt: Date.now() - millisecondsInDay });
    await renderThread({ messages: [yesterdayMessage, buildMessage(), buildMessage({ id: 'message-2' })] });

    expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  });

  test.each([
    [[], '9:30 AM · Sent'],
    [['parent-1'], '9:30 AM · Read by Yuki'],
    [['parent-1', 'student-1'], '9:30 AM · Read'],
  ])('shows readBy %j as "%s"', async (readBy, expectedCaption) => {
    await renderThread({ messages: [buildMessage({ readBy })] });

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test('shows a message as read once a later one is', async () => {
    const laterMessage = buildMessage({ id: 'message-2', sentAt: Date.now(), readBy: ['student-1'] });
    await renderThread({ messages: [buildMessage(), laterMessage] });

    expect(screen.getByText('9:30 AM · Read by Mia')).toBeOnTheScreen();
  });

  test('reports the newest received message as read', async () => {
    await renderThread({
      role: 'parent',
      messages: [buildMessage(), buildMessage({ id: 'message-2', sentAt: Date.now() })],
    });

    expect(callFunction).toHaveBeenCalledWith({}, 'markMessagesRead', { messageId: 'message-2' });
  });

  test('clears an unread count whose messages were deleted', async () => {
    const threads = [{ id: 'teacher-1_student-1', ...THREAD, unreadCounts: { 'teacher-1': 1 } }];
    await renderThread({ messages: [buildMessage()], records: { threads } });

    expect(callFunction).toHaveBeenCalledWith({}, 'markMessagesRead', { messageId: 'message-1' });
  });

  test('reports nothing as read while another screen is on top', async () => {
    const { database } = await renderThread();
    await pressButton('Start a live lesson');

    await act(async () => database.setRecords('messages', [buildMessage({ senderId: 'parent-1' })]));

    expect(callFunction).not.toHaveBeenCalledWith({}, 'markMessagesRead', expect.anything());
  });

  test('loads the next 50 messages at the top of the list', async () => {
    const messages = Array.from({ length: 120 }, (_, index) => buildMessage({ id: `message-${index}`, sentAt: index }));
    await renderThread({ messages });

    await act(async () => fireEvent(screen.getByTestId('message-list'), 'endReached'));

    expect(screen.getByTestId('message-list').props.data).toHaveLength(100);
  });

  test('says when the thread no longer exists', async () => {
    await renderThread({ records: { links: [] } });

    expect(screen.getByText('This conversation is no longer available')).toBeOnTheScreen();
  });
});

describe('writing', () => {
  test('queues the trimmed text in the order of its thread', async () => {
    const { session } = await renderThread({ role: 'parent' });
    enterDraft(' ありがとう 🎻\n');

    await pressButton('Send');

    expect(session.store.getState().queue).toMatchObject([
      { kind: 'message', orderKey: 'teacher-1_student-1', payload: { senderId: 'parent-1', text: 'ありがとう 🎻' } },
    ]);
  });

  test('clears the field after sending', async () => {
    await renderThread();
    enterDraft('Well done');

    await pressButton('Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test.each([
    ['only spaces', ' \n '],
    ['4,001 characters', 'a'.repeat(4001)],
    ['2,001 emoji, which the rules count as 4,002 characters', '🎻'.repeat(2001)],
  ])('cannot send %s', async (description, text) => {
    await renderThread();

    enterDraft(text);

    expect(getButton('Send')).toBeDisabled();
  });

  test('says by how much a pasted text is too long', async () => {
    await renderThread();

    enterDraft('a'.repeat(4250));

    expect(screen.getByText(/250 characters too long/)).toBeOnTheScreen();
  });

  test('keeps a draft after leaving the screen', async () => {
    const { navigation } = await renderThread();
    enterDraft('About Monday');
    await act(async () => navigation.reset({ routes: [{ name: 'Home' }] }));

    await act(async () => navigation.navigate('Thread', THREAD));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('About Monday');
  });

  test("has no composer in an archived student's thread", async () => {
    await renderThread({ records: { links: [buildTeacherLink({ active: false })] } });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('an unsent message', () => {
  test('waits visibly while offline', async () => {
    await renderThread({ queue: [buildEntry()], isOnline: false });

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('is not shown in another thread', async () => {
    await renderThread({ queue: [buildEntry({ orderKey: 'teacher-1_student-2' })] });

    expect(screen.queryByText('Well done')).toBeNull();
  });

  test('is shown once when the listener reports it before the acknowledgment', async () => {
    await renderThread({ queue: [buildEntry()], messages: [buildMessage()] });

    expect(screen.getAllByText('Well done')).toHaveLength(1);
  });

  test('stays on screen when the acknowledgment comes before the listener reports it', async () => {
    const { session } = await renderThread({ queue: [buildEntry()] });

    await act(async () => session.store.dispatch(removeEntry('message-1')));

    expect(screen.getByText('Well done')).toBeOnTheScreen();
  });

  test('is sent again on Retry after a refusal', async () => {
    const { session } = await renderThread({ queue: [buildEntry({ state: 'refused' })] });

    await pressButton('Retry');

    expect(session.store.getState().queue[0].state).toBe('waiting');
  });

  test('is removed after a refusal once its deletion is confirmed', async () => {
    await renderThread({ queue: [buildEntry({ state: 'refused' })] });
    await pressButton('Delete');

    await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

    expect(screen.queryByText('Well done')).toBeNull();
  });
});
