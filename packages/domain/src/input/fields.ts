import { z } from 'zod';
import { problem } from './problems';

export const MAX_COST_EUR = 1_000_000;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

export const id = z.uuid().toLowerCase();

const isCanonical = (iso: string): boolean => iso.length === 24 && iso.endsWith('Z');
const isInRange = (iso: string): boolean => iso >= '1900' && iso < '3000';

/** Always spelled as `toISOString` does, so that instants compare and sort as plain strings. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInRange, { ...problem('date'), abort: true })
  .overwrite((iso) => (isCanonical(iso) ? iso : new Date(iso).toISOString()));

/** A calendar day with no time zone: `2027-03-01`. */
export const day = z.iso.date().refine(isInRange, problem('date'));

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const euros = z
  .number()
  .min(0)
  .max(MAX_COST_EUR)
  .refine((amount) => Math.round(amount * 100) / 100 === amount, problem('cents'));

export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), problem('unsafeText'));
}

/** A field that may be left out, and is then `null`. */
export function optional<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null as never);
}

/** Like `optional`, and blank text is `null` too. */
export function optionalText(max: number): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return optional(text(0, max)).overwrite((value) => value || null);
}

export function distinctIds(max: number): z.ZodDefault<z.ZodArray<typeof id>> {
  return z
    .array(id)
    .max(max)
    .refine((ids) => new Set(ids).size === ids.length, problem('repeated'))
    .default([]);
}
