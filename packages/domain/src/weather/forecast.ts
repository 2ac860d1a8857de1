import { z } from 'zod';
import { approximate, type Coordinates } from '../coordinates';
import { DAY_MS, MINUTE_MS } from '../durations';
import type { Plot } from '../logbook/records';
import { SKIES } from './sky';

export const FORECAST_DAYS = 7;
/** How long the server answers from its cache. */
export const FRESH_MS = 30 * MINUTE_MS;
/** By this age a forecast has no hour left. */
export const USELESS_AFTER_MS = FORECAST_DAYS * DAY_MS;

export const WARNING_KINDS = ['frost', 'heavy_rain', 'frost_risk'] as const;
export type WarningKind = (typeof WARNING_KINDS)[number];

/** `null` is always "unknown", never zero. */
const measure = z.number().nullable();
/** A field that older servers do not send. */
const added = measure.default(null) as unknown as typeof measure;
const sky = z.enum(SKIES).nullable();

/** The hour that starts at `at`: the temperature at that instant, and the rain that falls until the next. */
export const hourSchema = z.object({
  at: z.string(),
  tempC: measure,
  rainMm: measure,
  /** As water. It is no part of `rainMm`. */
  snowMm: added,
  rainChance: measure,
  windKmH: measure,
  humidity: measure,
  sky,
});

export const currentSchema = z.object({
  at: z.string(),
  tempC: measure,
  rainMmH: measure,
  snowMmH: added,
  windKmH: measure,
  humidity: measure,
  sky,
});

export const daySchema = z.object({
  date: z.string(),
  hourCount: z.number(),
  minC: measure,
  maxC: measure,
  rainMm: measure,
  maxRainMmH: measure,
  snowMm: added,
  sky,
  /** Some hours are unknown, so the day may be colder or wetter than these figures. */
  partial: z.boolean(),
  /** So far ahead that the model spreads rain over three hours, which hides downpours. */
  smoothedRain: z.boolean(),
});

export const warningSchema = z.object({
  kind: z.enum(WARNING_KINDS),
  startsAt: z.string(),
  endsAt: z.string(),
  /** The lowest °C, or the highest mm/h. */
  peak: z.number(),
});

/** The reply of `GET /weather`. Its hours follow each other without a gap, from the one under way. */
export const weatherSchema = z.object({
  source: z.enum(['sample', 'forecast']),
  fetchedAt: z.string(),
  /** The height above the sea that the temperatures are for. */
  elevationM: added,
  timeZone: z.string(),
  /** The zone's offsets, oldest first, so that a phone needs no time zone database. */
  utcOffsets: z.array(z.object({ from: z.string(), minutes: z.number() })).min(1),
  current: currentSchema,
  hours: z.array(hourSchema),
  days: z.array(daySchema),
  frost: z.boolean().nullable(),
  heavyRain: z.boolean().nullable(),
  warnings: z.array(warningSchema),
  /** The last few nights that had frost, by the dates of their evenings. */
  pastFrostNights: z.array(z.string()).default([]) as z.ZodType<string[], string[]>,
});

export type Hour = z.infer<typeof hourSchema>;
export type Current = z.infer<typeof currentSchema>;
export type Day = z.infer<typeof daySchema>;
export type Warning = z.infer<typeof warningSchema>;
export type Weather = z.infer<typeof weatherSchema>;

export interface SourceHour extends Hour {
  cloudCover: number | null;
  /** FAO-56 reference evapotranspiration. */
  et0Mm: number | null;
}

/** What a source knows about a place, from three days back. Nothing in it depends on the time of reading. */
export interface Forecast extends Pick<
  Weather,
  'source' | 'fetchedAt' | 'elevationM' | 'timeZone' | 'utcOffsets' | 'current'
> {
  hours: SourceHour[];
}

/** Everything within about a kilometre shares one forecast. */
export function placeKey(place: Coordinates): string {
  const { lat, lon } = approximate(place);
  return `${lat},${lon}`;
}

export function centreOf(plot: Pick<Plot, 'centerLat' | 'centerLon'>): Coordinates {
  return approximate({ lat: plot.centerLat, lon: plot.centerLon });
}
