import { readNumber, type DecimalMark, type Reading } from './typedNumber';

const MINUTES = /(\d)\s*(?:m|mn|mins?|minutes?)\s*$/i;
const HOURS = /^([^a-z:]*\d)\s*(?:h|hrs?|hours?|heures?|:)\s*([0-5]?\d)?\s*$/i;

/** Reads a length of time into minutes: `90`, `90 min`, `1h30`, `1:30`, `1,5 h`. Blank is `null`. */
export function readMinutes(typed: string, mark: DecimalMark): Reading {
  const text = typed.replace(MINUTES, '$1');
  const [, hours, minutes = 0] = HOURS.exec(text) ?? [];
  if (!hours) return readNumber(text, mark);
  const reading = readNumber(hours, mark);
  return 'value' in reading ? { value: Math.round((reading.value ?? 0) * 60) + Number(minutes) } : reading;
}
