import { z } from 'zod';
import { report } from '../input/problems';
import { typedNumber, type DecimalMark } from '../input/typedNumber';
import type { InterventionType } from '../logbook/interventionTypes';
import { baselineSchema, type Baseline } from '../logbook/records';

export interface TypedBaseline {
  cropSpecies: string;
  type: InterventionType;
  costPerM2: string;
  waterLPerM2: string;
}

export type BaselineFields = Pick<Baseline, keyof TypedBaseline>;

export function baselineFormSchema(mark: DecimalMark): z.ZodType<BaselineFields, TypedBaseline> {
  const { cropSpecies, type, costPerM2, waterLPerM2 } = baselineSchema.shape;
  const fields = z.object({
    cropSpecies,
    type,
    costPerM2: typedNumber(mark).pipe(costPerM2.unwrap()),
    waterLPerM2: typedNumber(mark).pipe(waterLPerM2.unwrap()),
  });
  return (
    z
      .custom<TypedBaseline>()
      // The water field is hidden for the other types, so what it still holds must not count.
      .transform((typed) => (typed.type === 'watering' ? typed : { ...typed, waterLPerM2: '' }))
      .pipe(fields)
      .superRefine((read, context) => {
        if (read.costPerM2 === null && read.waterLPerM2 === null)
          report(context, ['costPerM2'], read.type === 'watering' ? 'baselineEmpty' : 'required');
      })
  );
}
