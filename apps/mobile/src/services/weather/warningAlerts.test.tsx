import { HOUR_MS } from '@farm/domain/durations';
import { weatherAt } from '@farm/domain/weather/report';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { now } from '@/config/clock';
import { signOut } from '@/services/session';
import { keptShelf } from '@/storage/accountStorage';
import { aCrop, aPlot } from '../../../../../packages/domain/test/builders';
import { aForecast } from '../../../../../packages/domain/test/forecasts';
import { EMAIL, openApp, press } from '../../../test/openApp';

const [, backgroundTask] = TaskManager.defineTask.mock.calls[0];
const midnight = Date.parse(new Date().toISOString().slice(0, 10));
const HARD_FROST = { temperature_2m: { 53: -3 } };
const scheduled = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
let variables;

async function turnAlertsOn(weather, { granted = true, species = [] } = {}) {
  variables = weather;
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  // Fetched an hour ago, so that each refresh asks again.
  const fields = () => ({ midnight, timezone: 'UTC', now: now() - HOUR_MS, ...variables });
  const routes = {
    'GET /weather': () => weatherAt(aForecast(fields()), now()),
    'GET /recommendations': { items: [], next: null },
  };
  const plot = aPlot();
  const crops = species.map((name) => aCrop({ plotId: plot.id, species: name }));
  const logbook = await openApp({ records: { plots: [plot], crops }, routes });
  await press('Weather', 'tab');
  await press('Turn on');
  await act(backgroundTask);
  return logbook;
}

beforeEach(() => jest.clearAllMocks());

test('an alert is scheduled for 17:00, cancelled in the background when the frost goes, and ends at sign-out', async () => {
  await turnAlertsOn(HARD_FROST);
  await waitFor(() => expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled());
  const [request] = scheduled();
  expect(request).toMatchObject({
    content: { title: 'Frost tonight' },
    trigger: { date: midnight + 41 * HOUR_MS },
  });

  variables = {};
  jest.clearAllMocks();
  await act(backgroundTask);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(request.identifier);
  expect(scheduled()).toEqual([]);

  await act(signOut);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
});

test('a refused permission leaves alerts off', async () => {
  await turnAlertsOn(HARD_FROST, { granted: false });
  await screen.findByText(/Notifications are not allowed/);
  expect(scheduled()).toEqual([]);
});

test.each([
  ['kale', 1],
  ['tomato', 3],
])('three frosty nights over %s give %d alerts', async (species, count) => {
  await turnAlertsOn({ temperature_2m: { 53: -2, 77: -2, 101: -2 } }, { species: [species] });
  await waitFor(() => expect(new Set(scheduled().map(({ identifier }) => identifier)).size).toBe(count));
});

test('a tap on a frost alert opens that night’s checklist', async () => {
  await turnAlertsOn(HARD_FROST, { species: ['tomato'] });
  const [tapped] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => tapped({ notification: { request: scheduled()[0] } }));
  await screen.findByRole('checkbox', { name: /North bed/ });
});

test('on a phone whose clock is a year ahead, the alert is set for the moment that is truly 17:00', async () => {
  const logbook = await turnAlertsOn(HARD_FROST);
  const YEAR_MS = 365 * 24 * HOUR_MS;
  const trueNow = Date.now;
  jest.spyOn(logbook, 'now').mockImplementation(trueNow);
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => trueNow() + YEAR_MS);
  await act(backgroundTask);
  clock.mockRestore();
  expect(scheduled().pop().trigger.date).toBe(midnight + 41 * HOUR_MS + YEAR_MS);
});

// The case that issues nothing comes first, as the app knows of what it has issued since it started.
test.each([
  ['is in the tray', true, 0],
  ['left no trace', false, Platform.OS === 'android' ? 1 : 0],
])('an alert that fell due while the app was closed, and %s', async (_, isInTray, count) => {
  const hour = Math.floor((Date.now() - midnight) / HOUR_MS) + 3;
  const startsAt = new Date(midnight + hour * HOUR_MS).toISOString();
  const id = `heavy_rain-${startsAt.slice(0, 10)}`;
  const notifyAt = new Date(Date.now() - HOUR_MS).toISOString();
  await keptShelf(EMAIL).write('warning-notices', [
    { id, kind: 'heavy_rain', notifyAt, startsAt, endsAt: startsAt, plotIds: [] },
  ]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(
    isInTray ? [{ request: { identifier: id } }] : [],
  );

  await turnAlertsOn({ precipitation: { [hour + 1]: 14 } });
  await waitFor(() => expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled());
  await act(backgroundTask);
  expect(scheduled().map(({ identifier }) => identifier)).toEqual(Array(count).fill(id));
});
