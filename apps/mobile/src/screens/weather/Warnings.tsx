import { certainty } from '@farm/domain/weather/certainty';
import { farmEvents, nextOfEachKind } from '@farm/domain/weather/events';
import { centreOf, placeKey, type Weather } from '@farm/domain/weather/forecast';
import { ALL_CLEAR_HOURS as hours } from '@farm/domain/weather/warnings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { usePlots } from '@/hooks/useWeather';
import type { Place } from '@/hooks/useWeatherPlace';
import { useFormats } from '@/i18n/formats';
import { WarningCard } from './WarningCard';

interface Props {
  weather: Weather;
  place: Place;
  now: number;
}

function Doubt({ weather, isOld }: { weather: Weather; isOld: boolean }): ReactElement {
  const { t } = useTranslation();
  const { ago } = useFormats();
  if (isOld) {
    const detail = t('weather.oldDetail', { ago: ago(weather.fetchedAt) });
    return <Banner tone="neutral" icon="clock-alert-outline" title={t('weather.stale')} detail={detail} />;
  }
  const [unknown = 'both', other] = (['frost', 'heavyRain'] as const).filter(
    (flag) => weather[flag] === null,
  );
  return (
    <Banner
      tone="neutral"
      icon="help-circle-outline"
      title={t(`weather.unsure.${other ? 'both' : unknown}`)}
      detail={t('weather.unsure.detail', { hours })}
    />
  );
}

/** Heavy rain with no warning falls where every plot is under glass. */
function AllClear({ weather, place }: Omit<Props, 'now'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      icon="check-circle-outline"
      title={t(weather.heavyRain ? 'weather.allClearGlass' : 'weather.allClearAt', {
        place: place.name,
        hours,
      })}
      detail={weather.heavyRain ? t('weather.rainOutside') : undefined}
    />
  );
}

/** A place's warnings. With none it says so, but only from a recent forecast whose hours are all known. */
export function Warnings({ weather, place, now }: Props): ReactElement {
  const plots = usePlots().filter((plot) => placeKey(centreOf(plot)) === place.key);
  const events = nextOfEachKind(farmEvents([{ plots, weather }], now));
  const trust = certainty(weather, now);
  return (
    <>
      {events.map((event) => (
        <WarningCard key={event.kind} event={event} now={now} />
      ))}
      {trust !== 'sure' && <Doubt weather={weather} isOld={trust === 'old'} />}
      {trust === 'sure' && events.length === 0 && <AllClear weather={weather} place={place} />}
    </>
  );
}
