import type { Plot } from '@farm/domain/logbook/records';
import { weatherFormats } from '@farm/domain/weather/formats';
import { planNotifications, type Notice } from '@farm/domain/weather/notificationPlan';
import { currentLanguage } from '@/i18n/i18n';
import { store } from '@/store/store';
import { weatherChanged } from '@/store/weather';
import { keptShelf } from '@/storage/accountStorage';
import { pushService } from '../push/localPush';
import { setBackgroundRefresh } from './backgroundRefresh';
import { plotsByPlace } from './forecasts';
import { createQueue, openWeather, SHELF_NAMES, weatherState } from './keptWeather';

const inTurn = createQueue();

async function readNotices(email: string): Promise<Notice[]> {
  return (await keptShelf(email).read<Notice[]>(SHELF_NAMES.notices)) ?? [];
}

/** Cancels what is scheduled. What was shown stays remembered, so that it is not shown twice. */
export function cancelAlerts(email: string): Promise<void> {
  return inTurn(async () => {
    await pushService.cancelAll();
    await setBackgroundRefresh(false);
    const now = new Date().toISOString();
    const shown = (await readNotices(email)).filter(({ notifyAt }) => notifyAt <= now);
    await keptShelf(email).write(SHELF_NAMES.notices, shown);
  });
}

/** Brings the scheduled notifications in line with the forecasts that the phone holds. */
export function scheduleAlerts(plots: readonly Plot[]): Promise<void> {
  return inTurn(async () => {
    const scope = await openWeather();
    if (!scope || !weatherState().alertsOn) return;
    // Permission can be taken away in the phone's settings.
    if (!(await pushService.isAllowed())) return void store.dispatch(weatherChanged({ alertsOn: false }));
    const earlier = await readNotices(scope.email);
    if (!scope.isOpen()) return;
    const places = [...plotsByPlace(plots)].map(([key, here]) => ({
      plots: here,
      weather: weatherState().forecasts[key],
    }));
    const { schedule, cancel, shown } = planNotifications(
      places,
      earlier,
      Date.now(),
      weatherFormats(currentLanguage()),
    );
    await Promise.all([...cancel.map(pushService.cancel), ...schedule.map(pushService.schedule)]);
    await keptShelf(scope.email).write(SHELF_NAMES.notices, [...shown, ...schedule]);
    await setBackgroundRefresh(true);
  });
}

/** Answers whether alerts are now on: a refused permission leaves them off. */
export async function setAlerts(wanted: boolean): Promise<boolean> {
  const alertsOn = wanted && (await pushService.register());
  const scope = await openWeather();
  if (!scope) return false;
  await keptShelf(scope.email).write(SHELF_NAMES.alertsOn, alertsOn);
  store.dispatch(weatherChanged({ alertsOn }));
  if (!alertsOn) await cancelAlerts(scope.email);
  return alertsOn;
}
