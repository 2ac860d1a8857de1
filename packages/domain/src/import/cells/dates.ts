import { fold } from '../../input/fold';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface WrittenDate {
  /** `null` when the cell leaves it out. */
  year: number | null;
  /** `03-17` for 17 March, as each order reads it. `null` where that gives no day of any year. */
  dmy: string | null;
  mdy: string | null;
  /** `14:05` */
  time?: string;
  /** `Z` or `+02:00` */
  offset?: string;
}

const MONTHS = [
  'january janvier',
  'february fevrier',
  'march mars',
  'april avril',
  'may mai',
  'june juin',
  'july juillet',
  'august aout',
  'september septembre',
  'october octobre',
  'november novembre',
  'december decembre',
].map((names) => names.split(' '));
const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mardi|mar(?=\.? \d+(?:er)?(?: [a-z]|\/))|le)\b/;
const TIME =
  /(?:^|t|,? (?:at |a )?)(\d{1,2}) ?[:h] ?(\d\d)?(?::\d\d(?:\.\d+)?)? ?([ap]m)? ?(z|utc|[+-][01]\d:?[0-5]\d)?$/;
const LEAP_YEAR = 2000;

const two = (value: number | string): string => String(value).padStart(2, '0');

/** `2025-03-17`, if that year has such a day. */
export function dayIn(year: number, monthAndDay: string): string | null {
  const [month = 0, day] = monthAndDay.split('-').map(Number);
  const exists = new Date(Date.UTC(year, month - 1, day)).toISOString().slice(5, 10) === monthAndDay;
  return exists && year >= 1900 && year < 3000 ? `${year}-${monthAndDay}` : null;
}

function monthDay(month: string, day: string): string | null {
  const written = `${two(month)}-${two(day)}`;
  return /^\d\d-\d\d$/.test(written) && dayIn(LEAP_YEAR, written) ? written : null;
}

function monthNamed(word: string): string {
  const named = MONTHS.filter((names) => word.length >= 3 && names.some((name) => name.startsWith(word)));
  return named.length === 1 ? String(MONTHS.indexOf(named[0]!) + 1) : word;
}

function splitTime(text: string): Pick<WrittenDate, 'time' | 'offset'> & { rest: string } {
  const [found, hours, minutes = '00', half, zone] = TIME.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  if (!found || hour > 23 || minutes > '59') return { rest: text };
  const offset = zone && (/\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(-2)}` : 'Z');
  return { rest: text.slice(0, -found.length), time: `${two(hour)}:${minutes}`, offset };
}

/** A time of day: `14:05`, `2:05 PM`, `14h`. */
export function readTime(cell: string): string | undefined {
  const { rest, time } = splitTime(fold(cell));
  return rest === '' ? time : undefined;
}

function partsOf(text: string): string[] {
  // What a spreadsheet shows of a date that has lost its format: the days since the end of 1899.
  if (/^[34]\d{4}$/.test(text))
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().slice(0, 10).split('-');
  const spaced = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th|er)\b(?: of)?/, '$1');
  return spaced.match(/\d+|[a-z]+|[^\s/.,'-]/g) ?? [];
}

/** Reads a date however it is spelled, in English or French, and leaves open what the cell leaves open. */
export function readDate(cell: string): WrittenDate | undefined {
  const { rest, ...clock } = splitTime(fold(cell));
  const parts = partsOf(rest);
  const isYearFirst = /^\d{4}$/.test(parts[0] ?? '');
  const [first, second, year, extra] = isYearFirst ? [parts[2], parts[1], parts[0], parts[3]] : parts;
  if (!first || !second || extra || (year && !/^(\d\d){1,2}$/.test(year))) return undefined;

  const dmy = monthDay(monthNamed(second), first);
  const mdy = isYearFirst ? dmy : monthDay(monthNamed(first), second);
  if (!dmy && !mdy) return undefined;
  const century = year?.length === 2 ? (year < '70' ? 2000 : 1900) : 0;
  const readings = /[a-z]/.test(first + second) ? { dmy: dmy ?? mdy, mdy: dmy ?? mdy } : { dmy, mdy };
  // Programs write midnight for a day that has no time.
  return { year: year ? century + Number(year) : null, ...readings, ...(clock.time !== '00:00' && clock) };
}

/** The order that a column shows by a date such as 17/03, unless another of its dates shows the opposite. */
export function orderShownBy(dates: readonly WrittenDate[]): DateOrder | undefined {
  const possible = DATE_ORDERS.filter((order) => dates.every((date) => date[order]));
  return possible.length === 1 ? possible[0] : undefined;
}
