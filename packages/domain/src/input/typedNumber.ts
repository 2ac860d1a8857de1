import { z } from 'zod';
import { report, type Problem } from './problems';

/** The decimal mark that the grower's locale settles on, or `null` when it leaves that open. */
export type DecimalMark = '.' | ',' | null;

export type Reading = { value: number | null } | { problem: Problem; values?: object };

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}([.,])\d{3}$/;

function isAmbiguous(digits: string, mark: DecimalMark): boolean {
  const separator = THOUSANDS_OR_DECIMALS.exec(digits)?.[1];
  return separator !== undefined && separator !== mark;
}

/** Reads a number as people type it: `7,5`, ` 7.50 `, `€3`, `1 234,50`. Blank is `null`. */
export function readNumber(typed: string, mark: DecimalMark): Reading {
  if (typed.trim() === '') return { value: null };
  const digits = typed
    .replace(/^\s*(€|eur)|(€|euros?|eur)\s*$/gi, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  if (/^[-−–]/.test(digits)) return { problem: 'negative' };
  if (/^[\d.,]+e[-+]?\d+$/i.test(digits)) return { problem: 'exponent' };
  if (!/\d/.test(digits) || /[^\d.,' ]/.test(digits)) return { problem: 'notANumber' };
  if (isAmbiguous(digits, mark)) {
    return { problem: 'ambiguousNumber', values: { whole: digits.replace(/\D/, ''), decimal: `${digits}0` } };
  }
  const plain = PLAIN.exec(digits);
  if (plain) return { value: Number(`0${plain[1]}.${plain[2] ?? ''}`) };
  const grouped = GROUPED.exec(digits);
  if (grouped) return { value: Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`) };
  return { problem: 'separators' };
}

/** Without the noise that sums and products leave, and no finer than `writeNumber` shows. */
export const tidy = (value: number): number => Number(value.toFixed(7));

/** A stored number as editable text that `readNumber` reads back unchanged. */
export function writeNumber(value: number | null | undefined, mark: DecimalMark): string {
  if (value === null || value === undefined) return '';
  const digits = value
    .toFixed(7)
    .replace(/\.?0+$/, '')
    .replace('.', mark ?? '.');
  return isAmbiguous(digits, mark) ? `${digits}0` : digits;
}

/** A form's number field. Pipe it into the record's own rule: `typedNumber(mark).pipe(euros)`. */
export function typedNumber(mark: DecimalMark): z.ZodType<number | null, string> {
  return z.string().transform((typed, context) => {
    const reading = readNumber(typed, mark);
    if ('value' in reading) return reading.value;
    report(context, [], reading.problem, reading.values);
    return z.NEVER;
  });
}
