import { z } from 'zod';
import { HOUR_MS } from '../durations';
import { id, instant } from '../input/fields';
import { enclosing, total } from '../weather/hours';

/** Advice comes back when a low falls this far below what the grower saw. */
const RETURNS_AFTER_FALL_C = 2;
/** Rain that stays this close to the hours that the grower saw is the same rain, on whichever side of midnight. */
const SAME_RAIN_WITHIN_MS = 6 * HOUR_MS;

/** As many as a logbook may hold. */
const MAX_PLOTS = 10_000;

const lowC = z.number().nullable();

/** What a piece of advice or an alert tells the grower. Dismissals, tasks and mails each keep the one that was seen. */
export const scopeSchema = z.object({
  rule: z.string().regex(/^\w{1,40}$/),
  /** The local night or day; for `cost`, the species. */
  event: z.string().max(200),
  /** Only for rain. */
  hours: z.object({ startsAt: instant, endsAt: instant }).nullable(),
  /** Only for cold. */
  lowC,
  plots: z.array(z.object({ id, lowC })).max(MAX_PLOTS),
});
export type Scope = z.infer<typeof scopeSchema>;

export function isSameEvent(seen: Scope, current: Scope): boolean {
  if (seen.rule !== current.rule) return false;
  if (seen.event === current.event) return true;
  if (!seen.hours || !current.hours) return false;
  const beyond = Math.max(
    Date.parse(current.hours.endsAt) - Date.parse(seen.hours.endsAt),
    Date.parse(seen.hours.startsAt) - Date.parse(current.hours.startsAt),
  );
  return beyond <= SAME_RAIN_WITHIN_MS;
}

function hasFallen(seen: number | null, current: number | null): boolean {
  return seen !== null && current !== null && total([seen, -current]) >= RETURNS_AFTER_FALL_C;
}

/** Whether a grower who saw one has nothing to learn from the other: no plot has joined, and no low has fallen. */
export function covers(seen: Scope, current: Scope): boolean {
  if (!isSameEvent(seen, current)) return false;
  // A frost that threatens no plot is no news to one who was told to cover some.
  if (current.plots.length === 0) return seen.plots.length > 0 || !hasFallen(seen.lowC, current.lowC);
  const lows = new Map(seen.plots.map((plot) => [plot.id, plot.lowC]));
  return current.plots.every((plot) => {
    const low = lows.get(plot.id);
    return low !== undefined && !hasFallen(low, plot.lowC);
  });
}

const colder = (a: number | null | undefined, b: number | null): number | null =>
  b === null ? null : Math.min(a ?? b, b);

/** All that was seen of one event on two occasions. */
export function widest(earlier: Scope | null | undefined, later: Scope): Scope {
  if (!earlier) return later;
  const lows = new Map(earlier.plots.map((plot) => [plot.id, plot.lowC]));
  for (const plot of later.plots) lows.set(plot.id, colder(lows.get(plot.id), plot.lowC));
  return {
    ...later,
    hours: earlier.hours && later.hours ? enclosing([earlier.hours, later.hours]) : later.hours,
    lowC: colder(earlier.lowC, later.lowC),
    plots: [...lows].map(([plotId, low]) => ({ id: plotId, lowC: low })),
  };
}
