import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../src/services/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test('turns off the reachability requests', () => {
  createNetworkMonitor();

  const [configuration] = configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isOnline $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  const [emitState] = addEventListener.mock.lastCall;
  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
