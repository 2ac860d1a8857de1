import { TZDate } from '@date-fns/tz';
import { expect, test } from 'vitest';
import { DAY_MS } from '../durations';
import { REGIONS } from '../regions';
import { daysBetween, daysFrom } from './periods';

// The last three change their clocks at midnight, or lie far from UTC.
const ZONES = new Set([
  ...REGIONS.map(({ timeZone }) => timeZone),
  'Atlantic/Azores',
  'America/Santiago',
  'Pacific/Auckland',
]);

test.for([...ZONES])('each day of a year in %s begins at its first instant', (zone) => {
  const dayAt = (time) => new TZDate(time, zone).toISOString().slice(0, 10);
  for (let time = Date.UTC(2026, 0, 1); time < Date.UTC(2027, 0, 1); time += DAY_MS) {
    const day = new Date(time).toISOString().slice(0, 10);
    const period = daysBetween(day, day, zone);
    const from = Date.parse(period.from);
    expect([dayAt(from - 1) < day, dayAt(from)]).toEqual([true, day]);
    expect(daysFrom(new Date(Date.parse(period.to) - 1).toISOString(), 1, zone)).toEqual(period);
  }
});
