import type { Plot } from '@farm/domain/logbook/records';
import type { PlaceWeather } from '@farm/domain/weather/alerts';
import { weatherFormats, type WeatherFormats } from '@farm/domain/weather/formats';
import { stillAhead } from '@farm/domain/weather/report';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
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
