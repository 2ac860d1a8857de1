import { MINUTE_MS } from '@farm/domain/durations';
import type { Weather } from '@farm/domain/weather/forecast';
import { stillAhead } from '@farm/domain/weather/report';
import { ALL_CLEAR_HOURS } from '@farm/domain/weather/warnings';
import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { NotLoaded } from '@/components/EmptyState';
import { RegionCentreQuestion } from '@/components/plots/RegionCentreQuestion';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { refreshForecast } from '@/services/weather/forecasts';
import { refreshWeather } from '@/services/weather/refresh';
import type { ApiFailure } from '@/store/http';
import { useOnline } from '@/store/store';
import { weatherApi } from '@/store/weatherApi';
import { CurrentWeather } from './CurrentWeather';
import { DayList } from './DayList';
import { useNow } from '@/hooks/useNow';
import { HourChart } from './HourChart';
import { HourStrip } from './HourStrip';
import { PlaceBar } from './PlaceBar';
import { PlotWarnings } from '@/components/weather/PlotWarnings';
import { RecommendationList } from '@/components/weather/RecommendationList';
import { usePlace, type Place } from '@/hooks/useWeatherPlace';
import { AlertsOffer } from '@/components/weather/AlertChoices';
import { Warnings } from './Warnings';

const Ahead = memo(function Ahead({
  weather,
  place,
  now,
}: {
  weather: Weather;
  place: Place;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('weather.nextHours', { hours: ALL_CLEAR_HOURS })} />
      <HourStrip weather={weather} place={place} />
      <HourChart zone={weather} hours={weather.hours.slice(0, ALL_CLEAR_HOURS)} />
      <RecommendationList />
      {weather.source === 'forecast' && <AlertsOffer />}
      <View>
        <SectionTitle title={t('weather.week')} aside={t('weather.lowToHigh')} />
        <DayList weather={weather} now={now} />
      </View>
      {weather.source === 'forecast' && (
        <Text variant="caption" className="text-center">
          {t('weather.credit')}
        </Text>
      )}
    </>
  );
});

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation();
  const { ago } = useFormats();
  const now = useNow();
  const online = useOnline();
  const { place, locate } = usePlace();
  const { lat, lon } = place;
  const { currentData: kept, error } = weatherApi.endpoints.weather.useQueryState({ lat, lon });
  const failure = error as ApiFailure | undefined;
  const weather = useMemo(() => kept && stillAhead(kept, now), [kept, now]);
  // What lies below the fold is drawn after the warnings are on screen.
  const isSettled = useDeferredValue(true, false);

  const reload = useCallback(() => refreshForecast({ lat, lon }, { force: true }), [lat, lon]);
  useFocusEffect(useCallback(() => void reload(), [reload]));
  useEffect(() => void refreshForecast({ lat, lon }), [lat, lon, now, online]);

  const ageMs = weather ? now - Date.parse(weather.fetchedAt) : 0;
  const age =
    weather && ageMs >= MINUTE_MS
      ? t('weather.updated', { ago: ago(weather.fetchedAt) })
      : t('weather.updatedJustNow');
  const isOffline = !online || (weather !== undefined && failure !== undefined);

  return (
    <Screen
      header={<PlaceBar place={place} onLocate={() => void locate()} />}
      offline={{ show: isOffline, detail: weather && age }}
      onRefresh={() => reload().then(refreshWeather)}
    >
      <View className="gap-2">
        <RegionCentreQuestion />
        {weather?.source === 'sample' && (
          <Banner
            tone="neutral"
            icon="flask-outline"
            title={t('weather.sample')}
            detail={t('weather.sampleDetail')}
          />
        )}
        {weather && <Warnings weather={weather} place={place} now={now} />}
        <PlotWarnings except={place.key} title={place.plotId && t('weather.otherPlots')} />
      </View>
      {weather ? (
        <CurrentWeather weather={weather} place={place} now={now} age={age} />
      ) : (
        <NotLoaded read={{ failure, refetch: reload }} />
      )}
      {weather ? isSettled && <Ahead weather={weather} place={place} now={now} /> : <RecommendationList />}
    </Screen>
  );
}
