import type { Day, Weather } from '@farm/domain/weather/forecast';
import { known } from '@farm/domain/weather/hours';
import { localDay, toInstant } from '@farm/domain/weather/localTime';
import { FROST_BELOW_C, HEAVY_RAIN_MM_H } from '@farm/domain/weather/warnings';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { colors } from '@/theme/theme';
import { useWeatherFormats } from '@/hooks/useWeather';
import { HourChart } from './HourChart';
import { temperatureColor } from '@/theme/weatherLooks';
import { SkyIcon } from './SkyIcon';

interface Range {
  minC: number;
  maxC: number;
}

/** The day's temperatures on the scale of the whole week. */
function RangeBar({ day: { minC, maxC }, week }: { day: Day; week: Range }): ReactElement {
  const percent = (celsius: number): `${number}%` => `${(100 * celsius) / (week.maxC - week.minC || 1)}%`;
  return (
    <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-field">
      {minC !== null && maxC !== null && (
        <LinearGradient
          colors={[temperatureColor(minC), temperatureColor((minC + maxC) / 2), temperatureColor(maxC)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{
            left: percent(minC - week.minC),
            width: percent(maxC - minC),
            minWidth: 6,
            height: 6,
            borderRadius: 3,
          }}
        />
      )}
    </View>
  );
}

interface RowProps {
  day: Day;
  name: string;
  week: Range;
  isOpen: boolean;
  onPress(): void;
}

function DayRow({ day, name, week, isOpen, onPress }: RowProps): ReactElement {
  const { t, date, degrees, celsius, millimetres } = useWeatherFormats();
  const { sky, minC, maxC, rainMm, maxRainMmH, snowMm, partial } = day;
  const isFrosty = minC !== null && minC < FROST_BELOW_C;
  const isHeavy = (maxRainMmH ?? 0) >= HEAVY_RAIN_MM_H;
  const orUnknown = (value: number | null, format: (value: number) => string): string =>
    value === null ? t('weather.unknown') : format(value);
  const label = t('weather.dayLabel', {
    day: date(day.date),
    sky: sky ? t(`weather.sky.${sky}`) : t('weather.unknown'),
    low: orUnknown(minC, celsius),
    high: orUnknown(maxC, celsius),
    rain: orUnknown(rainMm, millimetres),
  });
  return (
    <Touch
      aria-label={snowMm ? t('weather.withSnow', { label, snow: millimetres(snowMm) }) : label}
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2"
    >
      <View className="min-w-[76px]">
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        {rainMm ? (
          <Text
            variant="caption"
            color={isHeavy ? 'caution' : 'muted'}
            className={isHeavy ? 'font-bold' : ''}
            maxFontSizeMultiplier={1.4}
          >
            {millimetres(rainMm)}
          </Text>
        ) : null}
        {snowMm ? (
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {t('weather.snow')}
          </Text>
        ) : null}
        {partial && !rainMm && (
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {t('weather.incomplete')}
          </Text>
        )}
      </View>
      <SkyIcon sky={sky} size={34} />
      <Text
        color={isFrosty ? 'cold' : 'muted'}
        className={`min-w-11 text-right ${isFrosty ? 'font-bold' : ''}`}
        maxFontSizeMultiplier={1.4}
      >
        {minC === null ? '—' : degrees(minC)}
      </Text>
      <RangeBar day={day} week={week} />
      <Text variant="heading" className="min-w-9 text-right" maxFontSizeMultiplier={1.4}>
        {maxC === null ? '—' : degrees(maxC)}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={colors.muted} />
    </Touch>
  );
}

/** The days, each of which opens on its own chart. */
export function DayList({ weather, now }: { weather: Weather; now: number }): ReactElement {
  const { t, shortWeekday, weekday } = useWeatherFormats();
  const [openDate, setOpenDate] = useState<string>();
  const { days } = weather;
  const today = localDay(weather, toInstant(now));
  const week = { minC: Math.min(...known(days, 'minC')), maxC: Math.max(...known(days, 'maxC')) };
  const firstSmoothed = days.find(({ smoothedRain, rainMm }) => smoothedRain && rainMm !== null);
  return (
    <View>
      {days.map((day) => {
        const isOpen = day.date === openDate;
        const name =
          day.date === today ? t('common.today') : `${shortWeekday(day.date)} ${Number(day.date.slice(8))}`;
        return (
          <View key={day.date} className="border-b border-field">
            <DayRow
              day={day}
              name={name}
              week={week}
              isOpen={isOpen}
              onPress={() => setOpenDate(isOpen ? undefined : day.date)}
            />
            {isOpen && (
              <View className="gap-2 pb-3">
                <HourChart
                  zone={weather}
                  hours={weather.hours.filter(({ at }) => localDay(weather, at) === day.date)}
                />
                {day.partial && <Text variant="caption">{t('weather.partialDay')}</Text>}
              </View>
            )}
          </View>
        );
      })}
      {firstSmoothed && (
        <Text variant="caption" className="pt-2">
          {t('weather.smoothedRain', { weekday: weekday(firstSmoothed.date) })}
        </Text>
      )}
    </View>
  );
}
