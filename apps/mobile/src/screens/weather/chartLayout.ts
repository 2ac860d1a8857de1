import type { Hour } from '@farm/domain/weather/forecast';
import { known, spells } from '@farm/domain/weather/hours';
import { FROST_BELOW_C, HEAVY_RAIN_MM_H } from '@farm/domain/weather/warnings';

/** From the top: the temperature panel, the rain panel, then hours and days. */
export const BANDS = {
  temperature: { top: 22, bottom: 112 },
  rain: { top: 146, bottom: 192 },
  hours: 208,
  days: 224,
  height: 230,
};

/** Room for the two thresholds' names. */
const RIGHT_MARGIN = 58;
const LEFT_MARGIN = 4;
const MIN_RANGE_C = 8;
const MIN_BAR = 2;

export interface Mark {
  x: number;
  y: number;
  value: number;
}

export interface ChartLayout {
  left: number;
  right: number;
  step: number;
  /** Where the hour at an index starts. */
  x(index: number): number;
  frostY: number;
  heavyRainY: number;
  /** One for each run of known temperatures, so that a gap is never drawn over. */
  curves: { line: string; area: string }[];
  bars: Mark[];
  low?: Mark;
  high?: Mark;
}

/** Both scales always hold their warning's threshold. */
export function chartLayout(hours: readonly Hour[], width: number): ChartLayout {
  const right = width - RIGHT_MARGIN;
  const step = (right - LEFT_MARGIN) / hours.length;
  const x = (index: number): number => LEFT_MARGIN + index * step;
  const scale = (band: { top: number; bottom: number }, min: number, max: number) => (value: number) =>
    band.bottom - ((value - min) / (max - min)) * (band.bottom - band.top);

  const temperatures = known(hours, 'tempC');
  const coldest = Math.min(FROST_BELOW_C, ...temperatures);
  const temperatureY = scale(
    BANDS.temperature,
    coldest,
    Math.max(FROST_BELOW_C, coldest + MIN_RANGE_C, ...temperatures),
  );
  const rainY = scale(BANDS.rain, 0, Math.max(HEAVY_RAIN_MM_H, ...known(hours, 'rainMm')));
  const frostY = temperatureY(FROST_BELOW_C);

  const runs = spells(hours, ({ tempC }) => tempC !== null).map((run) =>
    run.map((hour) => ({
      x: x(hours.indexOf(hour)),
      y: temperatureY(hour.tempC ?? 0),
      value: hour.tempC ?? 0,
    })),
  );
  const curves = runs.map((points) => {
    const line = `M${points.map((point) => `${point.x.toFixed(1)} ${point.y.toFixed(1)}`).join('L')}h0`;
    return { line, area: `${line}V${frostY}H${points[0]?.x}Z` };
  });
  const markOf = (value: number): Mark | undefined => runs.flat().find((point) => point.value === value);

  return {
    left: LEFT_MARGIN,
    right,
    step,
    x,
    frostY,
    heavyRainY: rainY(HEAVY_RAIN_MM_H),
    curves,
    bars: hours.flatMap(({ rainMm }, index) =>
      rainMm ? { x: x(index), y: Math.min(rainY(rainMm), BANDS.rain.bottom - MIN_BAR), value: rainMm } : [],
    ),
    low: markOf(Math.min(...temperatures)),
    high: markOf(Math.max(...temperatures)),
  };
}
