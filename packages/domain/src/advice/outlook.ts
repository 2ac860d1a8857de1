import { groupBy } from '../costs/sums';
import { HOUR_MS } from '../durations';
import type { Forecast } from '../weather/forecast';
import { gapsIn, hoursFrom, known, overlaps, spanOf, total, type Span } from '../weather/hours';
import { atLocalHour, localDay, toInstant, type Zoned } from '../weather/localTime';
import { eventsAhead, frostRisks, type WeatherEvent } from '../weather/warnings';
import type { Rule } from './recommendation';

export const RAIN_THAT_WATERS = { mm: 5, withinHours: 24 };
const HOLD_INPUTS_HOURS = 48;
export const WATER_BALANCE_HOURS = 72;

export type WeatherRule = Exclude<Rule, 'cost'>;

/** The weather behind a piece of advice, whoever's plot it falls on. */
export interface Cause extends Span, Zoned {
  rule: WeatherRule;
  /** The local night or day. */
  date: string;
  /** The low in °C, the downpour in mm/h, the rain ahead in mm or, for `water`, the past ET0 in mm. */
  amount: number;
  isSample: boolean;
  /** When its forecast was made. Causes stored by earlier releases do not say. */
  fetchedAt?: string;
  /** `water`: the rain of the same past hours. */
  pastRainMm?: number;
}

/** All that the rules need from a forecast: small enough for the daily job to hold one for every place. */
export interface Outlook {
  causes: Cause[];
  /** When the forecast cannot tell whether a rule's cause is there. */
  gaps: Record<WeatherRule, Span[]>;
}

type Found = Omit<Cause, 'rule' | 'isSample' | 'utcOffsets'>;

const ALWAYS: Span[] = [{ startsAt: '0000', endsAt: '9999' }];

const fromEvent = ({ date, startsAt, endsAt, peak }: WeatherEvent): Found => ({
  date,
  startsAt,
  endsAt,
  amount: peak,
});

/** Dated by its wettest day, which changes less often than its first hour. */
function rainAhead(forecast: Forecast, now: number): Found[] {
  const wet = hoursFrom(forecast.hours, now, RAIN_THAT_WATERS.withinHours).filter(({ rainMm }) => rainMm);
  const amount = total(known(wet, 'rainMm'));
  if (amount < RAIN_THAT_WATERS.mm) return [];
  const { date } = [...groupBy(wet, ({ at }) => localDay(forecast, at))]
    .map(([day, hours]) => ({ date: day, mm: total(known(hours, 'rainMm')) }))
    .reduce((wettest, day) => (day.mm > wettest.mm ? day : wettest));
  return [{ date, ...spanOf(wet), amount }];
}

function pastWaterUse(forecast: Forecast, now: number): Found[] {
  const hours = hoursFrom(forecast.hours, now - WATER_BALANCE_HOURS * HOUR_MS, WATER_BALANCE_HOURS);
  const [et0, rain] = [known(hours, 'et0Mm'), known(hours, 'rainMm')];
  if (Math.min(et0.length, rain.length) < WATER_BALANCE_HOURS) return [];
  const date = localDay(forecast, toInstant(now));
  const endsAt = atLocalHour(forecast, date, 24);
  return [{ date, startsAt: spanOf(hours).startsAt, endsAt, amount: total(et0), pastRainMm: total(rain) }];
}

export function outlookOf(forecast: Forecast, now: number): Outlook {
  const soon = toInstant(now + HOLD_INPUTS_HOURS * HOUR_MS);
  const found: Record<WeatherRule, Found[]> = {
    cover_crops: eventsAhead(forecast, 'frost', now).map(fromEvent),
    frost_risk: frostRisks(forecast, now).map(fromEvent),
    hold_inputs: eventsAhead(forecast, 'heavy_rain', now)
      .filter(({ startsAt }) => startsAt < soon)
      .map(fromEvent),
    skip_watering: rainAhead(forecast, now),
    water: pastWaterUse(forecast, now),
  };
  const { source, utcOffsets, fetchedAt } = forecast;
  const shared = { isSample: source === 'sample', utcOffsets, fetchedAt };
  const [cold, wet] = [gapsIn(forecast.hours, 'tempC', now), gapsIn(forecast.hours, 'rainMm', now)];
  return {
    causes: (Object.keys(found) as WeatherRule[]).flatMap((rule) =>
      found[rule].map((cause) => ({ ...cause, ...shared, rule })),
    ),
    gaps: {
      cover_crops: cold,
      frost_risk: cold,
      hold_inputs: wet,
      skip_watering: wet,
      water: found.water.length > 0 ? [] : ALWAYS,
    },
  };
}

/** A place's causes now, and the earlier ones that its forecast, or the lack of one, cannot rule out. */
export function standingCauses(
  outlook: Outlook | undefined,
  earlier: readonly Cause[],
  now: number,
): Cause[] {
  const causes = outlook?.causes ?? [];
  const inDoubt = earlier.filter(
    (old) =>
      !old.isSample &&
      old.endsAt > toInstant(now) &&
      !causes.some(({ rule, date }) => rule === old.rule && date === old.date) &&
      (outlook?.gaps[old.rule] ?? ALWAYS).some((gap) => overlaps(gap, old)),
  );
  return [...causes, ...inDoubt];
}
