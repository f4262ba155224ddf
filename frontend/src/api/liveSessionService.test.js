import { watchQuery } from './documentService';
import { createSignalingChannel } from './liveSessionService';

jest.mock('./clientService', () => ({}));
jest.mock('./documentService', () => ({ watchQuery: jest.fn() }));

/** Returns the signals delivered for `snapshots`, each a list of message indexes. */
function receiveSnapshots(...snapshots) {
  const signals = [];
  createSignalingChannel({}, { sessionId: 'session-1' }).watchSignals({ onSignal: (signal) => signals.push(signal) });
  const [, , { onData }] = watchQuery.mock.lastCall;
  for (const indexes of snapshots) {
    onData(indexes.map((index) => ({ payload: JSON.stringify({ index, signal: `signal-${index}` }) })));
  }
  return signals;
}

test('delivers signals in the order in which they were sent', () => {
  expect(receiveSnapshots([2, 0, 1])).toEqual(['signal-0', 'signal-1', 'signal-2']);
});

test('delivers a signal once although each snapshot repeats it', () => {
  expect(receiveSnapshots([0], [1, 0], [1, 0])).toEqual(['signal-0', 'signal-1']);
});
