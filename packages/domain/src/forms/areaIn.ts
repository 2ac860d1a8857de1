import type { z } from 'zod';
import { readArea } from '../input/typedArea';
import type { DecimalMark } from '../input/typedNumber';
import { valueIn } from './formContext';

/** Reads a form's `areaM2` field. */
export function areaIn(context: z.RefinementCtx, typed: string, mark: DecimalMark): number | null {
  return valueIn(context, 'areaM2', readArea(typed, mark));
}
