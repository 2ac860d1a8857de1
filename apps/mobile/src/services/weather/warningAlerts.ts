import { weatherFormats } from '@farm/domain/weather/formats';
import { planNotifications, type Notice } from '@farm/domain/weather/notificationPlan';
import pLimit from 'p-limit';
import { currentLanguage } from '@/i18n/i18n';
import { store } from '@/store/store';
import { weatherChanged } from '@/store/weather';
import { keptShelf } from '@/storage/accountStorage';
import { selectForecasts } from '@/store/weatherApi';
import { openAccount, type OpenAccount } from '../openAccount';
import { pushService } from '../push/localPush';
import { setBackgroundRefresh } from './backgroundRefresh';
import { plotsByPlace } from './forecasts';
import { SHELF_NAMES } from './keptWeather';

const inTurn = pLimit(1);

async function readNotices(email: string): Promise<Notice[]> {
  return (await keptShelf(email).read<Notice[]>(SHELF_NAMES.notices)) ?? [];
}

/** Cancels what is scheduled. What was shown stays remembered, so that it is not shown twice. */
export function cancelAlerts(email: string): Promise<void> {
  store.dispatch(weatherChanged({ alertsOn: false }));
  return inTurn(async () => {
    await pushService.cancelAll();
    await setBackgroundRefresh(false);
    const now = new Date().toISOString();
    const shown = (await readNotices(email)).filter(({ notifyAt }) => notifyAt <= now);
    await keptShelf(email).write(SHELF_NAMES.notices, shown);
  });
}

/** Brings the scheduled notifications in line with the forecasts that the phone holds. */
export function scheduleAlerts({ email, logbook, isOpen }: OpenAccount): Promise<void> {
  return inTurn(async () => {
    if (!isOpen() || !store.getState().weather.alertsOn) return;
    // Permission can be taken away in the phone's settings.
    if (!(await pushService.isAllowed())) return void store.dispatch(weatherChanged({ alertsOn: false }));
    const earlier = await readNotices(email);
    if (!isOpen()) return;
    const forecasts = selectForecasts(store.getState());
    const places = [...plotsByPlace(logbook.view().plots)].map(([key, here]) => ({
      plots: here,
      weather: forecasts[key],
    }));
    const { schedule, cancel, shown } = planNotifications(
      places,
      earlier,
      Date.now(),
      weatherFormats(currentLanguage()),
    );
    await Promise.all([...cancel.map(pushService.cancel), ...schedule.map(pushService.schedule)]);
    await keptShelf(email).write(SHELF_NAMES.notices, [...shown, ...schedule]);
    await setBackgroundRefresh(true);
  });
}

/** Answers whether alerts are now on: a refused permission leaves them off. */
export async function setAlerts(wanted: boolean): Promise<boolean> {
  const alertsOn = wanted && (await pushService.register());
  const account = await openAccount();
  if (!account) return false;
  await keptShelf(account.email).write(SHELF_NAMES.alertsOn, alertsOn);
  store.dispatch(weatherChanged({ alertsOn }));
  if (!alertsOn) await cancelAlerts(account.email);
  return alertsOn;
}
