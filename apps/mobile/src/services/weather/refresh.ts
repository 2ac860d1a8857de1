import type { Plot } from '@farm/domain/logbook/records';
import { store } from '@/store/store';
import { logbookOf } from '../logbook';
import { onSignOut, restoreSession } from '../session';
import { refreshAdvice } from './advice';
import { defineBackgroundRefresh } from './backgroundRefresh';
import { refreshPlotForecasts } from './forecasts';
import { closeWeather } from './keptWeather';
import { cancelAlerts, scheduleAlerts } from './warningAlerts';

/** Forecasts come first, so that the alerts and the server's advice rest on the ones on screen. */
export async function refreshWeather(plots: readonly Plot[]): Promise<void> {
  await refreshPlotForecasts(plots);
  await Promise.allSettled([scheduleAlerts(plots), refreshAdvice()]);
}

defineBackgroundRefresh(async () => {
  await restoreSession();
  const { account } = store.getState().session;
  if (account) await refreshWeather((await logbookOf(account.email)).view().plots);
});

onSignOut(async () => {
  const { account } = store.getState().session;
  closeWeather();
  if (account) await cancelAlerts(account.email);
});
