import { onSnapshot } from 'firebase/firestore';
import { watchQuery } from './documentService';

jest.mock('firebase/firestore', () => ({ collection: jest.fn(), query: jest.fn(), onSnapshot: jest.fn() }));

function deliverSnapshot(snapshot) {
  const onData = jest.fn();
  watchQuery({}, { collection: 'assignments', filters: [] }, { onData });
  const [, , handleSnapshot] = onSnapshot.mock.lastCall;
  handleSnapshot(snapshot);
  return onData;
}

test("ignores the SDK's empty offline result", () => {
  expect(deliverSnapshot({ metadata: { fromCache: true }, docs: [] })).not.toHaveBeenCalled();
});

test('delivers records with timestamps as epoch milliseconds', () => {
  const docs = [{ id: 'assignment-1', data: () => ({ dueAt: { toMillis: () => 5000 } }) }];

  expect(deliverSnapshot({ metadata: {}, docs })).toHaveBeenCalledWith([{ id: 'assignment-1', dueAt: 5000 }]);
});
