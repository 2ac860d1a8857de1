import pLimit from 'p-limit';
import { store } from '@/store/store';
import { openAccount } from '../openAccount';
import { sendOutbox } from '../outbox/sendOutbox';
import { onSignOut, restoreSession } from '../session';
import { refreshAdvice } from './advice';
import { defineBackgroundRefresh } from './backgroundRefresh';
import { refreshPlotForecasts } from './forecasts';
import { cancelAlerts, scheduleAlerts } from './warningAlerts';

const inTurn = pLimit(1);
let next: Promise<void>;

/** Forecasts come first, so that the alerts and the server's advice rest on the ones on screen. */
async function refresh(): Promise<void> {
  const account = await openAccount();
  if (!account) return;
  await refreshPlotForecasts(account.logbook.view().plots);
  await Promise.allSettled([scheduleAlerts(account), refreshAdvice(account), sendOutbox()]);
}

/** Calls made during a round share the next one. */
export function refreshWeather(): Promise<void> {
  if (inTurn.pendingCount === 0) next = inTurn(refresh);
  return next;
}

defineBackgroundRefresh(() => restoreSession().then(refreshWeather));

onSignOut(async () => {
  const { account } = store.getState().session;
  if (account) await cancelAlerts(account.email);
});
