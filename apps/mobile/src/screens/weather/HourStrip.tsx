import type { Coordinates } from '@farm/domain/coordinates';
import { HOUR_MS } from '@farm/domain/durations';
import type { Hour, Weather } from '@farm/domain/weather/forecast';
import { isDaylight } from '@farm/domain/weather/sky';
import { QUALIFIES } from '@farm/domain/weather/warnings';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/Text';
import { useWeatherFormats } from '@/hooks/useWeather';
import { SkyIcon } from './SkyIcon';

const HOURS = 24;

function groundOf(hour: Hour): string {
  if (QUALIFIES.frost(hour)) return 'bg-cold-tint';
  return QUALIFIES.heavy_rain(hour) ? 'bg-caution-tint' : 'bg-field';
}

export function HourStrip({ weather, place }: { weather: Weather; place: Coordinates }): ReactElement {
  const { t, clock, degrees, celsius, millimetres } = useWeatherFormats();
  const { tempC: currentC, sky: currentSky } = weather.current;
  // The first tile agrees with the large figure above it.
  const hours = weather.hours
    .slice(0, HOURS)
    .map((hour, index) => (index ? hour : { ...hour, tempC: currentC, sky: currentSky }));
  const isWet = hours.some(({ rainMm, snowMm }) => rainMm || snowMm);
  const unknown = t('weather.unknown');
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {hours.map((hour, index) => {
        const { at, sky, tempC, rainMm, snowMm } = hour;
        const time = index === 0 ? t('weather.now') : clock(weather, at);
        const label = t('weather.hourLabel', {
          time,
          sky: sky ? t(`weather.sky.${sky}`) : unknown,
          temperature: tempC === null ? unknown : celsius(tempC),
          rain: rainMm === null ? unknown : millimetres(rainMm),
        });
        return (
          <View
            key={at}
            accessible
            role="img"
            aria-label={snowMm ? t('weather.withSnow', { label, snow: millimetres(snowMm) }) : label}
            className={`min-w-[58px] items-center gap-0.5 rounded-2xl px-1.5 py-2 ${groundOf(hour)}`}
          >
            <Text variant="caption">{time}</Text>
            <SkyIcon sky={sky} size={32} isNight={!isDaylight(place, Date.parse(at) + HOUR_MS / 2)} />
            <Text variant="heading" color={QUALIFIES.frost(hour) ? 'cold' : 'ink'}>
              {tempC === null ? '—' : degrees(tempC)}
            </Text>
            {isWet && (
              <Text variant="caption" className="!text-xs">
                {rainMm ? millimetres(rainMm) : snowMm ? t('weather.snow') : ' '}
              </Text>
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}
