import { MINUTE_MS } from '@farm/domain/durations';
import type { Plot } from '@farm/domain/logbook/records';
import type { PlaceWeather } from '@farm/domain/weather/alerts';
import { weatherFormats, type WeatherFormats } from '@farm/domain/weather/formats';
import { stillAhead } from '@farm/domain/weather/report';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useLogbookPart } from './useLogbook';
import { currentLanguage } from '@/i18n/i18n';
import { plotsByPlace } from '@/services/weather/forecasts';
import { useAppSelector } from '@/store/store';
import { selectForecasts } from '@/store/weatherApi';

export function useWeatherFormats(): WeatherFormats {
  // Subscribes the caller to changes of language.
  useTranslation();
  return weatherFormats(currentLanguage());
}

/** The time, renewed each minute and on waking, so that what is over leaves the screen. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, MINUTE_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return now;
}

export function usePlots(): readonly Plot[] {
  return useLogbookPart((logbook) => logbook.view().plots);
}

/** What is still ahead at each place where the grower has a plot and the phone has a forecast. */
export function usePlotWeather(now: number): (PlaceWeather & { key: string })[] {
  const plots = usePlots();
  const forecasts = useAppSelector(selectForecasts, shallowEqual);
  return useMemo(
    () =>
      [...plotsByPlace(plots)].flatMap(([key, here]) => {
        const kept = forecasts[key];
        return kept ? { key, plots: here, weather: stillAhead(kept, now) } : [];
      }),
    [plots, forecasts, now],
  );
}
