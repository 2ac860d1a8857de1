import { MINUTE_MS } from '@farm/domain/durations';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useLogbookPart } from '@/hooks/useLogbook';
import { pushService } from '@/services/push/localPush';
import { refreshWeather } from '@/services/weather/refresh';
import { clockAheadMs } from '@/services/weather/warningAlerts';
import { useAppSelector, useOnline, useToken } from '@/store/store';
import { usePlots } from '@/hooks/useWeather';
import { useOpenWarning } from '@/hooks/useWeatherPlace';

const EVERY_MS = 15 * MINUTE_MS;

/** Keeps every plot's forecast, the advice and the alerts up to date, whichever screen is open. */
export function WeatherWatcher(): null {
  const open = useOpenWarning();
  const plots = usePlots();
  const crops = useLogbookPart((logbook) => logbook.view().crops);
  const clockErrorMin = useLogbookPart(() => Math.round(clockAheadMs() / MINUTE_MS));
  const online = useOnline();
  const token = useToken();
  const { language } = useTranslation().i18n;
  const alertsOn = useAppSelector((state) => state.weather.alertsOn === true);
  // The server's advice changes once it has the grower's edits.
  const synced = useLogbookPart((logbook) => {
    const isSending = [...logbook.status().pending.values()].some(({ state }) => state === 'local');
    return !isSending && logbook.view().complete && logbook.view();
  });

  useEffect(() => {
    const refresh = (): void => void (AppState.currentState !== 'background' && refreshWeather());
    refresh();
    const timer = setInterval(refresh, EVERY_MS);
    const waking = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [plots, crops, clockErrorMin, synced, online, token, language, alertsOn]);

  // When a tap starts the app, the navigator mounts just after this.
  useEffect(() => pushService.onNotification((about) => void setTimeout(() => open(about))), [open]);
  return null;
}
