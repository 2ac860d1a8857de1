import type { Plot } from '@farm/domain/logbook/records';
import { weatherFormats, type WeatherFormats } from '@farm/domain/weather/formats';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useLogbookPart } from './useLogbook';
import { currentLanguage } from '@/i18n/i18n';
import { placesOf, type PlotsPlace } from '@/services/weather/forecasts';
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

/** Each place where the grower has a plot, with the forecast that the phone holds for it. */
export function usePlotWeather(): PlotsPlace[] {
  const plots = usePlots();
  const forecasts = useAppSelector(selectForecasts, shallowEqual);
  return useMemo(() => placesOf(plots, forecasts), [plots, forecasts]);
}
