import { setConnected } from '../connectionSlice';
import createAppStore from '../createAppStore';
import createWriteQueue from './createWriteQueue';

const REFUSAL = Object.assign(new Error('denied'), { code: 'permission-denied' });

function startQueue(sendEntry, { isOnline = true, saveEntries = async () => {} } = {}) {
  const store = createAppStore({ connection: { isConnected: isOnline, isReachable: true } });
  const queue = createWriteQueue({ store, sendEntry, saveEntries });
  queue.resume();

  async function enqueueEntries(...entries) {
    for (const entry of entries) await queue.enqueue({ kind: 'message', payload: {}, ...entry });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { store, queue, enqueueEntries, listIds: () => store.getState().queue.map(({ id }) => id) };
}

test('sends nothing before the entry is stored', async () => {
  const sendEntry = jest.fn();
  const { queue } = startQueue(sendEntry, { saveEntries: () => new Promise(() => {}) });

  queue.enqueue({ kind: 'attempt', payload: {} });
  await jest.advanceTimersByTimeAsync(1000);

  expect(sendEntry).not.toHaveBeenCalled();
});

test('sends nothing while offline', async () => {
  const sendEntry = jest.fn();

  await startQueue(sendEntry, { isOnline: false }).enqueueEntries({ id: 'first' });

  expect(sendEntry).not.toHaveBeenCalled();
});

test('sends in order after reconnecting', async () => {
  const sentIds = [];
  const { store, queue, enqueueEntries } = startQueue(async ({ id }) => sentIds.push(id), { isOnline: false });
  await enqueueEntries({ id: 'first' }, { id: 'second' });

  store.dispatch(setConnected(true));
  queue.resume();
  await jest.advanceTimersByTimeAsync(0);

  expect(sentIds).toEqual(['first', 'second']);
});

test('retries a failed entry after a delay', async () => {
  const { enqueueEntries, listIds } = startQueue(jest.fn().mockRejectedValueOnce(new Error('HTTP 500')));
  await enqueueEntries({ id: 'first' });

  await jest.advanceTimersByTimeAsync(1000);

  expect(listIds()).toEqual([]);
});

test('keeps a refused entry with its reason', async () => {
  const { store, enqueueEntries } = startQueue(jest.fn().mockRejectedValueOnce(REFUSAL));
  await enqueueEntries({ id: 'first' });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(store.getState().queue).toMatchObject([{ state: 'refused', errorReason: 'not-allowed' }]);
});

test('blocks only the entries that depend on a refused one', async () => {
  const { enqueueEntries, listIds } = startQueue(jest.fn().mockRejectedValueOnce(REFUSAL));

  await enqueueEntries({ id: 'refused', orderKey: 'thread' }, { id: 'dependent', orderKey: 'thread' }, { id: 'other' });

  expect(listIds()).toEqual(['refused', 'dependent']);
});

test('sends a message while an upload is still in flight', async () => {
  const { enqueueEntries, listIds } = startQueue(({ kind }) => (kind === 'attempt' ? new Promise(() => {}) : null));

  await enqueueEntries({ id: 'upload', kind: 'attempt' }, { id: 'message' });

  expect(listIds()).toEqual(['upload']);
});
