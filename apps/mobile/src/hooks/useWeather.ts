import { isInUse } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import type { Weather } from '@farm/domain/weather/forecast';
import { weatherFormats, type WeatherFormats } from '@farm/domain/weather/formats';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useLogbookPart } from './useLogbook';
import { currentLanguage } from '@/i18n/i18n';
import { placesOf, type PlotsPlace } from '@/services/weather/forecasts';
import { store } from '@/store/store';
import { selectForecasts } from '@/store/weatherApi';

/** Each drawing goes over every plot, so a large farm takes its forecasts in batches as they arrive. */
const PAUSE_PER_PLOT_MS = 2;

export function useWeatherFormats(): WeatherFormats {
  // Subscribes the caller to changes of language.
  useTranslation();
  return weatherFormats(currentLanguage());
}

/** An archived plot has no weather. */
export function usePlots(): readonly Plot[] {
  const plots = useLogbookPart((logbook) => logbook.view().plots);
  return useMemo(() => plots.filter(isInUse), [plots]);
}

function useForecasts(pauseMs: number): Record<string, Weather> {
  const [forecasts, setForecasts] = useState(() => selectForecasts(store.getState()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const read = (): void => {
      timer = undefined;
      const held = selectForecasts(store.getState());
      setForecasts((shown) => (shallowEqual(shown, held) ? shown : held));
    };
    read();
    const unsubscribe = store.subscribe(() => (timer ??= setTimeout(read, pauseMs)));
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [pauseMs]);
  return forecasts;
}

/** Each place where the grower has a plot, with the forecast that the phone holds for it. */
export function usePlotWeather(): PlotsPlace[] {
  const plots = usePlots();
  const forecasts = useForecasts(plots.length * PAUSE_PER_PLOT_MS);
  return useMemo(() => placesOf(plots, forecasts), [plots, forecasts]);
}
