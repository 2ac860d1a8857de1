import { HOUR_MS } from '@farm/domain/durations';
import { weatherAt } from '@farm/domain/weather/report';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { signOut } from '@/services/session';
import { aPlot } from '../../../../../packages/domain/test/builders';
import { aForecast } from '../../../../../packages/domain/test/forecasts';
import { openApp, press } from '../../../test/openApp';

const [, backgroundTask] = TaskManager.defineTask.mock.calls[0];
const midnight = Date.parse(new Date().toISOString().slice(0, 10));
let lowC;

async function turnAlertsOn(granted) {
  jest.clearAllMocks();
  lowC = -3;
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  // Fetched an hour ago, so that each refresh asks again.
  const fields = () => ({
    midnight,
    timezone: 'UTC',
    now: Date.now() - HOUR_MS,
    temperature_2m: { 53: lowC },
  });
  const routes = {
    'GET /weather': () => weatherAt(aForecast(fields()), Date.now()),
    'GET /recommendations': { items: [], next: null },
  };
  await openApp({ records: { plots: [aPlot()] }, routes });
  await press('Weather', 'tab');
  await press('Turn on');
}

test('an alert is scheduled for 17:00, cancelled in the background when the frost goes, and ends at sign-out', async () => {
  await turnAlertsOn(true);
  await waitFor(() => expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled());
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(request).toMatchObject({
    content: { title: 'Frost tonight' },
    trigger: { date: midnight + 41 * HOUR_MS },
  });

  lowC = 8;
  await act(backgroundTask);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(request.identifier);

  await act(signOut);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
});

test('a refused permission leaves alerts off', async () => {
  await turnAlertsOn(false);
  await screen.findByText(/Notifications are not allowed/);
  await act(backgroundTask);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
