import type { Coordinates } from '@farm/domain/coordinates';
import type { Weather } from '@farm/domain/weather/forecast';
import { localDay, toInstant } from '@farm/domain/weather/localTime';
import { isDaylight } from '@farm/domain/weather/sky';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/theme/icons';
import { Text } from '@/components/Text';
import { colors } from '@/theme/theme';
import { useWeatherFormats } from '@/hooks/useWeather';
import { WEATHER_COLORS } from '@/theme/weatherLooks';
import { SkyIcon } from './SkyIcon';

const TEMPERATURE = { fontSize: 68, lineHeight: 74, letterSpacing: -2 };

interface MeasureProps {
  name: 'wind' | 'humidity' | 'rain' | 'snowAsWater';
  unit: 'wind' | 'percent' | 'rate';
  value: number | null;
  icon: IconName;
  color: string;
}

function Measure({ name, unit, value, icon, color }: MeasureProps): ReactElement {
  const { t, number } = useWeatherFormats();
  return (
    <View className="flex-1">
      <Card className="grow items-center !px-1 !py-2.5">
        <Icon name={icon} size={26} color={color} />
        <Text variant="heading" className="text-center" maxFontSizeMultiplier={1.3}>
          {value === null
            ? '—'
            : t(`weather.units.${unit}`, { value: number(unit === 'rate' ? value : Math.round(value)) })}
        </Text>
        <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
          {t(`weather.${name}`)}
        </Text>
      </Card>
    </View>
  );
}

interface Props {
  weather: Weather;
  place: Coordinates;
  now: number;
  /** How old the forecast is, in words. */
  age: string;
}

export function CurrentWeather({ weather, place, now, age }: Props): ReactElement {
  const { t, degrees, date, number } = useWeatherFormats();
  const { tempC, sky, windKmH, humidity, rainMmH, snowMmH } = weather.current;
  const { elevationM, source } = weather;
  const { minC = null, maxC = null } = weather.days[0] ?? {};
  const summary = [
    sky ? t(`weather.sky.${sky}`) : tempC === null && t('weather.unknown'),
    minC !== null && maxC !== null && t('weather.highLow', { high: degrees(maxC), low: degrees(minC) }),
  ];
  return (
    <View testID="current-weather" className="gap-4">
      <View className="items-center">
        <View className="flex-row items-center gap-3">
          <SkyIcon sky={sky} size={108} isNight={!isDaylight(place, now)} />
          <Text
            variant="display"
            style={TEMPERATURE}
            color={tempC === null ? 'muted' : 'ink'}
            allowFontScaling={false}
          >
            {tempC === null ? '—°' : degrees(tempC)}
          </Text>
        </View>
        <Text variant="heading" className="text-center">
          {summary.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" className="text-center">
          {`${date(localDay(weather, toInstant(now)))} · ${age}`}
        </Text>
        {source === 'forecast' && (
          <Text variant="caption" className="text-center">
            {elevationM === null
              ? t('weather.noHeight')
              : t('weather.height', { metres: number(Math.round(elevationM)) })}
          </Text>
        )}
      </View>
      <View className="flex-row gap-3">
        <Measure name="wind" unit="wind" value={windKmH} icon="weather-windy" color={colors.accent} />
        <Measure
          name="humidity"
          unit="percent"
          value={humidity}
          icon="water-percent"
          color={WEATHER_COLORS.snow}
        />
        {snowMmH && !rainMmH ? (
          <Measure
            name="snowAsWater"
            unit="rate"
            value={snowMmH}
            icon="snowflake"
            color={WEATHER_COLORS.snow}
          />
        ) : (
          <Measure name="rain" unit="rate" value={rainMmH} icon="umbrella" color={WEATHER_COLORS.rain} />
        )}
      </View>
    </View>
  );
}
