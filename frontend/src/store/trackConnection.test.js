import { watchReachability } from '../api/documentService';
import { selectIsOnline } from './connectionSlice';
import createAppStore from './createAppStore';
import trackConnection from './trackConnection';

jest.mock('../api/clientService', () => ({ reconnectClient: jest.fn() }));
jest.mock('../api/documentService', () => ({ watchReachability: jest.fn() }));

function startTracking() {
  const store = createAppStore();
  const watchConnection = jest.fn();
  const onReconnect = jest.fn();
  trackConnection({ userId: 'student-1', store }, { watchConnection, onReconnect });
  return {
    onReconnect,
    reportLink: watchConnection.mock.lastCall[0],
    reportReachable: watchReachability.mock.lastCall[2],
    isOnline: () => selectIsOnline(store.getState()),
  };
}

test('is offline as soon as the link is lost', () => {
  const { reportLink, isOnline } = startTracking();

  reportLink(false);

  expect(isOnline()).toBe(false);
});

test('is offline after ten seconds without the server', () => {
  const { reportReachable, isOnline } = startTracking();

  reportReachable(false);
  jest.advanceTimersByTime(10_000);

  expect(isOnline()).toBe(false);
});

test('stays online through a short loss of the server', () => {
  const { reportReachable, isOnline } = startTracking();

  reportReachable(false);
  reportReachable(true);
  jest.advanceTimersByTime(10_000);

  expect(isOnline()).toBe(true);
});

test('reports a reconnection when the server answers again', () => {
  const { reportReachable, onReconnect } = startTracking();

  reportReachable(false);
  reportReachable(true);

  expect(onReconnect).toHaveBeenCalledTimes(1);
});
