import { SECOND_MS } from '@farm/domain/durations';
import { weatherFormats } from '@farm/domain/weather/formats';
import { toInstant } from '@farm/domain/weather/localTime';
import { planNotifications, type Notice } from '@farm/domain/weather/notificationPlan';
import pLimit from 'p-limit';
import { now } from '@/config/clock';
import { currentLanguage } from '@/i18n/i18n';
import { keptShelf } from '@/storage/accountStorage';
import { store } from '@/store/store';
import { weatherChanged } from '@/store/weather';
import { selectForecasts } from '@/store/weatherApi';
import { openAccount, type OpenAccount } from '../openAccount';
import { pushService } from '../push/localPush';
import type { PushMessage } from '../push/PushService';
import { setBackgroundRefresh } from './backgroundRefresh';
import { placesOf } from './forecasts';
import { SHELF_NAMES } from './keptWeather';

/** `arrived` is set once its time has come and the device is not suspected of having dropped it. */
type KeptNotice = Notice & { arrived?: boolean };

const inTurn = pLimit(1);

async function readNotices(email: string): Promise<KeptNotice[]> {
  return (await keptShelf(email).read<KeptNotice[]>(SHELF_NAMES.notices)) ?? [];
}

/** Without those that the device may have dropped, so that they are planned again while their event is ahead. */
async function withoutDropped(notices: readonly KeptNotice[], instant: string): Promise<Notice[]> {
  const dropped = await Promise.all(
    notices.map(
      ({ id, notifyAt, arrived }) => !arrived && notifyAt <= instant && pushService.mayHaveDropped(id),
    ),
  );
  return notices.filter((_, index) => !dropped[index]);
}

/** In whole seconds, so that two readings agree. */
export function clockAheadMs(): number {
  return Math.round((Date.now() - now()) / SECOND_MS) * SECOND_MS;
}

/** The system goes by the phone's own clock, however wrong that is. */
function messageOf({ id, title, body, notifyAt, kind, date, plotIds }: Notice): PushMessage {
  const showAt = Date.parse(notifyAt) + clockAheadMs();
  return { id, title, body, showAt, about: { kind, date, plotId: plotIds[0] } };
}

/** Cancels what is scheduled. What was shown stays remembered, so that it is not shown twice. */
export function cancelAlerts(email: string): Promise<void> {
  store.dispatch(weatherChanged({ alertsOn: false }));
  return inTurn(async () => {
    await pushService.cancelAll();
    await setBackgroundRefresh(false);
    const shown = (await readNotices(email)).filter(({ notifyAt }) => notifyAt <= toInstant(now()));
    await keptShelf(email).write(SHELF_NAMES.notices, shown);
  });
}

/** Brings the scheduled notifications in line with the forecasts that the phone holds. */
export function scheduleAlerts({ email, logbook, isOpen }: OpenAccount): Promise<void> {
  return inTurn(async () => {
    if (!isOpen() || !store.getState().weather.alertsOn) return;
    // Permission can be taken away in the phone's settings.
    if (!(await pushService.isAllowed())) return void store.dispatch(weatherChanged({ alertsOn: false }));
    const time = now();
    const instant = toInstant(time);
    const earlier = await withoutDropped(await readNotices(email), instant);
    if (!isOpen()) return;
    const { plots, crops } = logbook.view();
    const farm = { places: placesOf(plots, selectForecasts(store.getState())), crops };
    const { schedule, cancel, shown } = planNotifications(
      farm,
      earlier,
      time,
      weatherFormats(currentLanguage()),
    );
    await Promise.all([
      ...cancel.map(pushService.cancel),
      ...schedule.map(messageOf).map(pushService.schedule),
    ]);
    const kept = [...shown, ...schedule].map((notice) => ({
      ...notice,
      arrived: notice.notifyAt <= instant,
    }));
    await keptShelf(email).write(SHELF_NAMES.notices, kept);
    await setBackgroundRefresh(true);
  });
}

/** Answers whether alerts are now on: a refused permission leaves them off. */
export async function setAlerts(wanted: boolean): Promise<boolean> {
  const alertsOn = wanted && (await pushService.register());
  const account = await openAccount();
  if (!account) return false;
  await keptShelf(account.email).write(SHELF_NAMES.alertsOn, alertsOn);
  if (alertsOn) store.dispatch(weatherChanged({ alertsOn }));
  else await cancelAlerts(account.email);
  return alertsOn;
}
