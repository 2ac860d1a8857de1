import { approximate, type Coordinates } from '@farm/domain/coordinates';
import { findRegion, type Region } from '@farm/domain/regions';
import { centreOf, placeKey } from '@farm/domain/weather/forecast';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';
import { byName } from '@/i18n/names';
import { currentPosition } from '@/services/location';
import type { PushSubject } from '@/services/push/PushService';
import { store, useAccount, useAppSelector } from '@/store/store';
import { weatherChanged, type PlaceChoice } from '@/store/weather';
import { usePlots } from './useWeather';

export interface Place extends Coordinates {
  key: string;
  name: string;
  plotId?: string;
}

export function choosePlace(choice: PlaceChoice): void {
  store.dispatch(weatherChanged({ choice }));
}

/** Frost leads to its night's checklist, and anything else to a plot's weather. */
export function useOpenWarning(): (warning: PushSubject) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ kind, date, plotId }) => {
      if (kind === 'frost' && date) return navigation.navigate('FrostChecklist', { night: date });
      if (plotId) choosePlace({ plotId });
      navigation.navigate('Tabs', { screen: 'Weather' }, { pop: true });
    },
    [navigation],
  );
}

async function chooseMyLocation(ask: boolean): Promise<boolean> {
  const position = await currentPosition({ ask });
  if (position) choosePlace({ position: approximate(position) });
  return position !== null;
}

/** The grower's choice, or else a plot's centre, where they are, or the centre of their region. */
export function usePlace(): { place: Place; locate(): Promise<void> } {
  const { t } = useTranslation();
  const { lat, lon, region } = useAccount().profile;
  const choice = useAppSelector((state) => state.weather.choice);
  const plots = usePlots();
  const hasPlots = plots.length > 0;

  const place = useMemo((): Place => {
    const named = (name: string, at: Coordinates): Place => ({ ...approximate(at), key: placeKey(at), name });
    if (choice && 'position' in choice) return named(t('weather.myLocation'), choice.position);
    const plot = plots.find(({ id }) => id === choice?.plotId) ?? byName(plots)[0];
    if (plot) return { ...named(plot.name, centreOf(plot)), plotId: plot.id };
    if (lat !== null && lon !== null) return named(t('weather.myLocation'), { lat, lon });
    // Onboarding lets nobody through without a region.
    const centre = findRegion(region) as Region;
    return named(centre.name, centre);
  }, [choice, plots, lat, lon, region, t]);

  useEffect(() => {
    if (!hasPlots) void chooseMyLocation(false);
  }, [hasPlots]);

  async function locate(): Promise<void> {
    if (!(await chooseMyLocation(true)))
      showToast(t('weather.locationDenied', { place: place.name }), { failed: true });
  }
  return { place, locate };
}
