import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { http } from '@/store/http';
import { store } from '@/store/store';
import { answer } from '../../test/openApp';
import { recheckConnection, watchConnection } from './connection';

const health = jest.fn();
const serverIs = (state) =>
  health.mockImplementation(() => (state === 'up' ? { status: 'ok' } : '<html>Log in to this Wi-Fi</html>'));
const isOnline = () => store.getState().connection.online;
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const report = (state) => {
  NetInfo.addEventListener.mock.lastCall[0]({ type: 'wifi', isConnected: true, ...state });
  return wait();
};
let stop;

beforeEach(() => {
  jest.useFakeTimers();
  health.mockClear();
  answer({ 'GET /health': health });
  stop = watchConnection();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a network with our server and no internet is online, and only our server is asked', async () => {
  serverIs('up');
  await report({ isInternetReachable: false, details: { strength: 60 } });
  await report({ isInternetReachable: false, details: { strength: 40 } });
  expect(isOnline()).toBe(true);
  expect(health).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('behind a Wi-Fi portal the app stays offline until the server answers', async () => {
  serverIs('hidden');
  await report({ isInternetReachable: true });
  recheckConnection();
  expect(isOnline()).toBe(false);
  serverIs('up');
  await wait(2100);
  expect(isOnline()).toBe(true);
});

test('a silent server is asked less and less often, until the network changes', async () => {
  serverIs('hidden');
  await report();
  await wait(60_000);
  // At 0, 2, 6, 14, 29, 44 and 59 s.
  expect(health).toHaveBeenCalledTimes(7);
  await report({ type: 'cellular' });
  await wait(2100);
  expect(health).toHaveBeenCalledTimes(9);
});

test('a link that answers nothing is offline, and is found back within 15 s', async () => {
  serverIs('up');
  const answering = http.defaults.adapter;
  http.defaults.adapter = () => new Promise(() => undefined);
  await report();
  await wait(61_000);
  expect(isOnline()).toBe(false);
  http.defaults.adapter = answering;
  await wait(15_000);
  expect(isOnline()).toBe(true);
});

test('nothing is asked in the background, and the server is asked on waking', async () => {
  serverIs('hidden');
  await report();
  const becomes = AppState.addEventListener.mock.lastCall[1];
  becomes('background');
  serverIs('up');
  await wait(600_000);
  expect(health).toHaveBeenCalledTimes(1);
  becomes('active');
  await wait();
  expect(isOnline()).toBe(true);
});
