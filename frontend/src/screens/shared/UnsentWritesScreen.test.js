import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/renderScreen';

const REFUSED_MESSAGE = {
  id: 'message-1',
  kind: 'message',
  payload: { text: 'See you on Monday' },
  orderKey: 'thread-1',
  state: 'refused',
  errorReason: 'not-allowed',
  failureCount: 0,
  createdAt: 0,
};

function renderWithRefusedMessage() {
  return renderScreen('parent', 'UnsentWrites', { state: { queue: [REFUSED_MESSAGE] } });
}

test('shows the text of a refused message', async () => {
  await renderWithRefusedMessage();

  expect(screen.getByText('See you on Monday')).toBeOnTheScreen();
});

test('queues a refused write again on Retry', async () => {
  const { session } = await renderWithRefusedMessage();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(session.store.getState().queue[0].state).toBe('waiting');
});

test('keeps a refused write until its deletion is confirmed', async () => {
  const { session } = await renderWithRefusedMessage();

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(session.store.getState().queue).toHaveLength(1);
});
