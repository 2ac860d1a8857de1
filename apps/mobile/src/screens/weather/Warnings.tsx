import { alertsFor } from '@farm/domain/weather/alerts';
import type { Weather } from '@farm/domain/weather/forecast';
import { ALL_CLEAR_HOURS as hours } from '@farm/domain/weather/warnings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { plotsByPlace } from '@/services/weather/forecasts';
import { usePlots } from '@/hooks/useWeather';
import { WarningCard } from './WarningCard';

/** A place's warnings. With none it says so, but only of hours that are all known. */
export function Warnings({
  weather,
  placeKey,
  now,
}: {
  weather: Weather;
  placeKey: string;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const plots = plotsByPlace(usePlots()).get(placeKey) ?? [];
  const alerts = alertsFor([{ plots, weather }]);
  const unknown = (['frost', 'heavyRain'] as const).filter((flag) => weather[flag] === null);
  const [firstUnknown] = unknown;
  return (
    <>
      {alerts.map((alert) => (
        <WarningCard key={alert.kind} alert={alert} now={now} />
      ))}
      {firstUnknown && (
        <Banner
          tone="neutral"
          icon="help-circle-outline"
          title={t(`weather.unsure.${unknown.length > 1 ? 'both' : firstUnknown}`)}
          detail={t('weather.unsure.detail', { hours })}
        />
      )}
      {alerts.length === 0 && !firstUnknown && (
        <Banner tone="accent" icon="check-circle-outline" title={t('weather.allClear', { hours })} />
      )}
    </>
  );
}
