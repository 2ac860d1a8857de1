import { DAY_MS } from '../durations';
import type { InterventionType } from '../logbook/interventionTypes';

/** Something that happened to a species on a plot. */
export interface Mark {
  day: string;
  type?: InterventionType;
}

export interface Season<M extends Mark = Mark> {
  marks: M[];
  first: string;
  last: string;
  isSown: boolean;
  isHarvested: boolean;
}

const WINTER_DAYS = 150;
const LONGEST_SEASON_DAYS = 420;
const QUIET_DAYS = 60;

const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;
const yearOf = (day: string): string => day.slice(0, 4);

function endsBefore({ first, last, isSown, isHarvested }: Season, { day, type }: Mark): boolean {
  if (type === 'sowing' && isHarvested) return true;
  if (yearOf(day) === yearOf(first)) return false;
  if (daysBetween(first, day) > LONGEST_SEASON_DAYS) return true;
  if (type === 'sowing') return daysBetween(last, day) > QUIET_DAYS;
  // Garlic that was sown in the autumn waits for its harvest.
  const overwinters = isSown && !isHarvested && first.slice(5) >= '07' && daysBetween(first, day) < 365;
  return !overwinters && daysBetween(last, day) > WINTER_DAYS;
}

/** Cuts the marks of one species and variety on one plot into seasons, which may run over a winter. */
export function seasonsOf<M extends Mark>(marks: readonly M[], isPerennial: boolean): Season<M>[] {
  const runs: Season<M>[] = [];
  for (const mark of [...marks].sort((a, b) => (a.day < b.day ? -1 : a.day > b.day ? 1 : 0))) {
    let run = runs.at(-1);
    if (!run || (!isPerennial && endsBefore(run, mark)))
      runs.push((run = { marks: [], first: mark.day, last: mark.day, isSown: false, isHarvested: false }));
    run.marks.push(mark);
    run.last = mark.day;
    run.isSown ||= mark.type === 'sowing';
    run.isHarvested ||= mark.type === 'harvest';
  }

  // Successive sowings within one year are one season.
  const seasons: Season<M>[] = [];
  for (const run of runs) {
    const before = seasons.at(-1);
    if (!before || yearOf(before.first) !== yearOf(run.last)) seasons.push(run);
    else Object.assign(before, run, { first: before.first, marks: before.marks.concat(run.marks) });
  }
  return seasons;
}

/** Whether an annual's season is over: picking has stopped, or a harvest today would be another season's. */
export function isPast(season: Season, today: string): boolean {
  if (season.isHarvested) return daysBetween(season.last, today) > QUIET_DAYS;
  return endsBefore(season, { day: today, type: 'harvest' });
}
