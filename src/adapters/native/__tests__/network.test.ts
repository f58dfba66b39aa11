import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const SERVER_URL = 'https://shiftproof.test';

beforeEach(() => jest.clearAllMocks());

it('checks reachability against the current server', () => {
  const monitor = createNetworkMonitor();

  monitor.subscribe('https://previous.test', jest.fn());
  monitor.subscribe(SERVER_URL, jest.fn());

  expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://shiftproof.test/health');
});

it('does not reconfigure for a second subscriber of the same server', () => {
  const monitor = createNetworkMonitor();

  monitor.subscribe(SERVER_URL, jest.fn());
  monitor.subscribe(SERVER_URL, jest.fn());

  expect(configure).toHaveBeenCalledTimes(1);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expectedIsOnline) => {
  const onChange = jest.fn();
  createNetworkMonitor().subscribe(SERVER_URL, onChange);

  addEventListener.mock.lastCall[0](state);

  expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
});
