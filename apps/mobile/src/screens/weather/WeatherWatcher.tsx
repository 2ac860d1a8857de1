import { MINUTE_MS } from '@farm/domain/durations';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useLogbookPart } from '@/hooks/useLogbook';
import { pushService } from '@/services/push/localPush';
import { refreshWeather } from '@/services/weather/refresh';
import { useAppSelector, useOnline, useToken } from '@/store/store';
import { usePlots } from '@/hooks/useWeather';

const EVERY_MS = 15 * MINUTE_MS;

/** Keeps every plot's forecast, the advice and the alerts up to date, whichever screen is open. */
export function WeatherWatcher(): null {
  const navigation = useNavigation();
  const plots = usePlots();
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
  }, [plots, synced, online, token, language, alertsOn]);

  useEffect(() => {
    // When a tap starts the app, the navigator mounts just after this.
    const openWeather = (): void =>
      void setTimeout(() => navigation.navigate('Tabs', { screen: 'Weather' }, { pop: true }));
    return pushService.onNotification(openWeather);
  }, [navigation]);
  return null;
}
