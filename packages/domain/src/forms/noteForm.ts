import { z } from 'zod';
import { report } from '../input/problems';
import { interventionSchema, type Intervention } from '../logbook/records';
import type { FormContext } from './formContext';
import { laidOver, readAs } from './readAs';

export type TypedNote = Pick<Intervention, 'id' | 'plotId' | 'cropIds' | 'at' | 'photoKeys'> & {
  notes: string;
};

export function noteFormSchema({ now }: FormContext): z.ZodType<Intervention, TypedNote> {
  return z.custom<TypedNote>().transform((typed, context) => {
    if (typed.photoKeys.length === 0) report(context, ['photoKeys'], 'photoNeeded');
    return readAs(interventionSchema, laidOver(undefined, { ...typed, type: 'upkeep' }, now()), context);
  });
}
