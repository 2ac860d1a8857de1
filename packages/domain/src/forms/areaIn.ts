import type { z } from 'zod';
import { report } from '../input/problems';
import { readArea } from '../input/typedArea';
import type { DecimalMark } from '../input/typedNumber';

/** Reads a form's `areaM2` field. */
export function areaIn(context: z.RefinementCtx, typed: string, mark: DecimalMark): number | null {
  const reading = readArea(typed, mark);
  if ('value' in reading) return reading.value;
  report(context, ['areaM2'], reading.problem, reading.values);
  return null;
}
