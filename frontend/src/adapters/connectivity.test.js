import NetInfo from '@react-native-community/netinfo';
import { watchConnection } from './connectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expectedIsOnline) => {
  const onChange = jest.fn();
  watchConnection(onChange);

  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  reportState({ isConnected });

  expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
});
