import type { Hour } from '@farm/domain/weather/forecast';
import { known, spells } from '@farm/domain/weather/hours';
import { wallClock, type Zoned } from '@farm/domain/weather/localTime';
import { FROST_BELOW_C, HEAVY_RAIN_MM_H } from '@farm/domain/weather/warnings';
import { Fragment, useId, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
  type TextProps,
} from 'react-native-svg';
import { Text } from '@/components/Text';
import { colors } from '@/theme/theme';
import { BANDS, chartLayout, type ChartLayout, type Mark } from './chartLayout';
import { useWeatherFormats } from '@/hooks/useWeather';
import { WEATHER_COLORS } from '@/theme/weatherLooks';

const FONT = Platform.select({ web: '-apple-system, Roboto, Helvetica, Arial, sans-serif' });
const LABEL_HALF_WIDTH = 14;
const DAY_NAME_WIDTH = 30;

interface Props {
  hours: readonly Hour[];
  zone: Zoned;
}
type Drawn = Props & { layout: ChartLayout };

function Label(props: TextProps): ReactElement {
  return <SvgText fontFamily={FONT} fontSize={12} fill={colors.muted} {...props} />;
}

function Threshold({
  layout,
  y,
  color,
  label,
}: {
  layout: ChartLayout;
  y: number;
  color: string;
  label: string;
}): ReactElement {
  return (
    <>
      <Line x1={layout.left} x2={layout.right} y1={y} y2={y} stroke={color} strokeDasharray="4 4" />
      <Label x={layout.right + 4} y={y + 4} fill={color} fontSize={11} fontWeight="600">
        {label}
      </Label>
    </>
  );
}

function TimeAxis({ hours, zone, layout }: Drawn): ReactElement[] {
  const { shortWeekday } = useWeatherFormats();
  const clocks = hours.map(({ at }) => wallClock(zone, at));
  const hoursOfDay = clocks.map((clock) => Number(clock.slice(11, 13)));
  const every = layout.step > 8 ? 3 : 6;
  return clocks.map((clock, index) => {
    const hour = hoursOfDay[index] ?? 0;
    const x = layout.x(index);
    const startsDay = index === 0 || hour === 0;
    const room = Math.min(layout.x(index + 24 - hour), layout.right + DAY_NAME_WIDTH) - x;
    return (
      <Fragment key={index}>
        {hour % every === 0 && (
          <>
            <Line
              x1={x}
              x2={x}
              y1={6}
              y2={BANDS.rain.bottom + 3}
              stroke={hour ? colors.field : colors.hairline}
            />
            <Label x={Math.max(x, 7)} y={BANDS.hours} textAnchor="middle" fontSize={11}>
              {clock.slice(11, 13)}
            </Label>
          </>
        )}
        {startsDay && room > DAY_NAME_WIDTH && (
          <Label x={Math.max(0, x - 7)} y={BANDS.days} fill={colors.ink} fontWeight="600">
            {shortWeekday(clock.slice(0, 10))}
          </Label>
        )}
      </Fragment>
    );
  });
}

function Temperature({ layout }: Drawn): ReactElement {
  const { degrees, celsius } = useWeatherFormats();
  const id = useId().replace(/\W/g, '');
  const { curves, frostY, low, high } = layout;
  const freezing = frostY / BANDS.height;
  const paint = (name: string, above: [number, number], below: number): ReactElement => (
    <LinearGradient id={id + name} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={BANDS.height}>
      <Stop offset={0} stopColor={WEATHER_COLORS.warm} stopOpacity={above[0]} />
      <Stop offset={freezing} stopColor={WEATHER_COLORS.warm} stopOpacity={above[1]} />
      <Stop offset={freezing} stopColor={colors.cold} stopOpacity={below} />
    </LinearGradient>
  );
  const extreme = ({ x, y, value }: Mark, shift: number): ReactElement => (
    <>
      <Circle
        cx={x}
        cy={y}
        r={3.5}
        fill={colors.page}
        strokeWidth={2}
        stroke={value < FROST_BELOW_C ? colors.cold : WEATHER_COLORS.warm}
      />
      <Label
        x={Math.max(x, LABEL_HALF_WIDTH)}
        y={y + shift}
        textAnchor="middle"
        fontSize={13}
        fontWeight="700"
        fill={value < FROST_BELOW_C ? colors.cold : colors.ink}
      >
        {degrees(value)}
      </Label>
    </>
  );
  return (
    <>
      <Defs>
        {paint('line', [1, 1], 1)}
        {paint('area', [0.3, 0.03], 0.22)}
      </Defs>
      {curves.map(({ line, area }) => (
        <Fragment key={line}>
          <Path d={area} fill={`url(#${id}area)`} />
          <Path
            d={line}
            fill="none"
            stroke={`url(#${id}line)`}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
      <Threshold layout={layout} y={frostY} color={colors.cold} label={celsius(FROST_BELOW_C)} />
      {high && extreme(high, -8)}
      {low && low !== high && extreme(low, low.y < frostY && frostY - low.y < 22 ? -10 : 18)}
    </>
  );
}

function Rain({ layout, hours }: Drawn): ReactElement {
  const { t, number } = useWeatherFormats();
  const { bars, step, left, right, heavyRainY } = layout;
  const { top, bottom } = BANDS.rain;
  const peak = bars.find(({ value }) => bars.every((other) => other.value <= value));
  return (
    <>
      {spells(hours, ({ rainMm }) => rainMm === null).map((gap) => {
        const x = layout.x(hours.findIndex((hour) => gap.includes(hour)));
        return (
          <Rect key={x} x={x} y={top} width={gap.length * step} height={bottom - top} fill={colors.field} />
        );
      })}
      <Line x1={left} x2={right} y1={bottom} y2={bottom} stroke={colors.hairline} />
      {bars.map(({ x, y, value }) => (
        <Rect
          key={x}
          x={x + 0.5}
          y={y}
          width={step - 1}
          height={bottom - y}
          rx={1.5}
          fill={value >= HEAVY_RAIN_MM_H ? WEATHER_COLORS.downpour : WEATHER_COLORS.rain}
        />
      ))}
      <Threshold
        layout={layout}
        y={heavyRainY}
        color={colors.caution}
        label={t('weather.units.rate', { value: HEAVY_RAIN_MM_H })}
      />
      {peak && (
        <Label
          x={Math.max(peak.x + step / 2, LABEL_HALF_WIDTH)}
          y={peak.y - 4}
          textAnchor="middle"
          fontWeight="700"
          fill={colors.ink}
        >
          {number(peak.value)}
        </Label>
      )}
    </>
  );
}

/** Temperature over rain, each against the line at which it becomes a warning. */
export function HourChart({ hours, zone }: Props): ReactElement {
  const { t, celsius, number } = useWeatherFormats();
  const [width, setWidth] = useState(0);
  const [temperatures, rain] = [known(hours, 'tempC'), known(hours, 'rainMm')];
  if (temperatures.length + rain.length === 0)
    return <Text variant="caption">{t('weather.chart.noHours')}</Text>;

  const drawn = { hours, zone, layout: chartLayout(hours, width) };
  const unknown = t('weather.unknown');
  const label = t('weather.chart.label', {
    low: temperatures.length ? celsius(Math.min(...temperatures)) : unknown,
    high: temperatures.length ? celsius(Math.max(...temperatures)) : unknown,
    rate: rain.length ? t('weather.units.rate', { value: number(Math.max(...rain)) }) : unknown,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: BANDS.height }}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      {width > 0 && (
        <Svg width={width} height={BANDS.height}>
          <TimeAxis {...drawn} />
          <Rain {...drawn} />
          <Temperature {...drawn} />
        </Svg>
      )}
    </View>
  );
}
