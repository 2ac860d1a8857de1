import type { z } from 'zod';
import { report } from '../input/problems';
import { readNumber, type DecimalMark } from '../input/typedNumber';

export interface FormContext {
  mark: DecimalMark;
  now(): number;
}

/** Reads one number field. A bad one is reported first, so its cause is the message that the field shows. */
export function numberIn(
  context: z.RefinementCtx,
  field: string,
  typed: string,
  mark: DecimalMark,
): number | null {
  const reading = readNumber(typed, mark);
  if ('value' in reading) return reading.value;
  report(context, [field], reading.problem, reading.values);
  return null;
}
