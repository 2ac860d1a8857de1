import type { z } from 'zod';
import { report } from '../input/problems';
import { readNumber, type DecimalMark, type Reading } from '../input/typedNumber';

export interface FormContext {
  mark: DecimalMark;
  now(): number;
}

/** What one field was read as. A bad one is reported first, so its cause is the message that the field shows. */
export function valueIn(
  context: z.RefinementCtx | undefined,
  field: string,
  reading: Reading,
): number | null {
  if ('value' in reading) return reading.value;
  if (context) report(context, [field], reading.problem, reading.values);
  return null;
}

export function numberIn(
  context: z.RefinementCtx,
  field: string,
  typed: string,
  mark: DecimalMark,
): number | null {
  return valueIn(context, field, readNumber(typed, mark));
}
