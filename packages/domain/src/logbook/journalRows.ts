import { toCents, toEuros } from '../costs/money';
import { sumOf } from '../costs/sums';
import { tidy } from '../input/typedNumber';
import type { InterventionType } from './interventionTypes';
import { groupJobs, type Job } from './jobs';
import type { Intervention } from './records';

export interface DayTotals {
  harvestKg: number;
  waterL: number;
  costEur: number;
}

export interface JournalRow {
  job: Job;
  /** On the first row of each day. */
  day?: DayTotals;
}

/** How much of an entry counts in a total. */
export type Counted = (entry: Intervention) => { quantity: number; costCents: number | null };

export const countWhole: Counted = ({ quantity, costEur }) => ({
  quantity: quantity ?? 0,
  costCents: toCents(costEur ?? 0),
});

function totalsOf(entries: readonly Intervention[], counted: Counted): DayTotals {
  const quantityOf = (type: InterventionType): number =>
    tidy(sumOf(entries, (entry) => (entry.type === type ? counted(entry).quantity : 0)));
  return {
    harvestKg: quantityOf('harvest'),
    waterL: quantityOf('watering'),
    costEur: toEuros(sumOf(entries, (entry) => counted(entry).costCents ?? 0)),
  };
}

interface Options {
  /** Whole days are read until there are this many rows, so a save costs the same in a logbook of any size. */
  least: number;
  /** The instant at which an instant's day began. */
  dayStart(at: string): string;
  counted?: Counted;
}

/** The first rows of the Journal, from entries that are newest first. */
export function journalRows(
  entries: readonly Intervention[],
  { least, dayStart, counted = countWhole }: Options,
): JournalRow[] {
  const rows: JournalRow[] = [];
  for (let next = 0; next < entries.length && rows.length < least;) {
    const first = next;
    const start = dayStart(entries[first]!.at);
    while ((entries[++next]?.at ?? '') >= start);
    const ofDay = entries.slice(first, next);
    for (const [index, job] of groupJobs(ofDay).entries())
      rows.push(index === 0 ? { job, day: totalsOf(ofDay, counted) } : { job });
  }
  return rows;
}
