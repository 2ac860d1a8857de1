import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { setYear } from 'date-fns/setYear';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import type { Ledger } from '../costs/ledger';
import { ALL_TIME, itemsIn, localDate, toInstant, yearsOf, type Clock, type Period } from '../costs/periods';

/** A number is a calendar year. */
export type PeriodChoice = 'days30' | 'months12' | 'all' | number;

export function periodChoices({ items }: Ledger, timeZone?: string): PeriodChoice[] {
  const years = yearsOf(items, timeZone).filter((year) => itemsIn(items, year).length > 0);
  return ['days30', 'months12', ...years.map(({ year }) => year), 'all'];
}

/** The last 12 months, unless every entry is older. */
export function firstPeriod({ items: [newest] }: Ledger, clock: Clock): PeriodChoice {
  return newest && newest.entry.at < periodOf('months12', clock).from ? 'all' : 'months12';
}

export function periodOf(choice: PeriodChoice, { now, timeZone }: Clock): Period {
  if (choice === 'all') return ALL_TIME;
  const today = localDate(now, timeZone);
  if (typeof choice === 'number') {
    const start = startOfYear(setYear(today, choice));
    return { from: toInstant(start), to: toInstant(addYears(start, 1)) };
  }
  const dayBefore = choice === 'days30' ? addDays(today, -30) : addYears(today, -1);
  // Left open, because an entry may be dated tomorrow.
  return { from: toInstant(startOfDay(addDays(dayBefore, 1))), to: ALL_TIME.to };
}
