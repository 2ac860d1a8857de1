import { format } from 'date-fns/format';
import { z } from 'zod';
import { cropChangedFrom } from '../costs/ground';
import { DAY_MS } from '../durations';
import { report } from '../input/problems';
import { writeNumber, type DecimalMark } from '../input/typedNumber';
import type { Crop } from '../logbook/records';
import { writeSchemas, type Records } from '../logbook/resources';
import { readGround, type TypedGround } from './cropGround';
import { numberIn, type FormContext } from './formContext';
import { laidOver, readAs } from './readAs';
import type { Linked } from './rebase';

export type TypedCrop = Pick<Crop, 'id' | 'plotId' | 'species' | 'sownOn' | 'status' | 'finishedOn'> &
  Record<'variety' | 'expectedYieldKg' | 'eppoCode', string> &
  TypedGround;

export const LINKED_CROP_FIELDS: Linked<TypedCrop> = [
  ['areaM2', 'shareEqually'],
  ['status', 'finishedOn'],
];

const coded = z.object({
  eppoCode: z
    .string()
    .trim()
    .toUpperCase()
    .min(5)
    .regex(/^[0-9A-Z]+$/),
});

export function typedCrop(crop: Pick<Crop, 'id' | 'plotId'> & Partial<Crop>, mark: DecimalMark): TypedCrop {
  return {
    id: crop.id,
    plotId: crop.plotId,
    species: crop.species ?? '',
    variety: crop.variety ?? '',
    sownOn: crop.sownOn ?? null,
    status: crop.status ?? 'growing',
    finishedOn: crop.finishedOn ?? null,
    areaM2: writeNumber(crop.areaM2, mark),
    expectedYieldKg: writeNumber(crop.expectedYieldKg, mark),
    eppoCode: crop.eppoCode ?? '',
    shareEqually: false,
  };
}

function finishedOnIn(context: z.RefinementCtx, typed: TypedCrop, now: number): string | null {
  const { status, sownOn, finishedOn } = typed;
  if (status !== 'finished' || !finishedOn) return null;
  if (sownOn && finishedOn < sownOn) report(context, ['finishedOn'], 'endsBeforeStart');
  if (finishedOn > format(now + DAY_MS, 'yyyy-MM-dd')) report(context, ['finishedOn'], 'future');
  return finishedOn;
}

/** Gives the crop, then the neighbours whose areas change with it. */
export function cropFormSchema(
  { mark, now }: FormContext,
  records: Records,
  edited?: Crop,
): z.ZodType<[Crop, ...Crop[]], TypedCrop> {
  const schema = writeSchemas(now).crops;
  return z.custom<TypedCrop>().transform((typed, context) => {
    const plot = records.plots.find(({ id }) => id === typed.plotId);
    if (!plot) {
      report(context, ['plotId'], 'required');
      return z.NEVER;
    }
    const siting = { plot, crops: records.crops, crop: typed, storedM2: edited?.areaM2 };
    const { areaM2, resized } = readGround(typed, siting, { mark, now }, context);
    const isNewCode = typed.eppoCode.trim() && typed.eppoCode !== edited?.eppoCode;
    const fields = {
      ...typed,
      eppoCode: isNewCode ? readAs(coded, typed, context).eppoCode : typed.eppoCode,
      areaM2,
      finishedOn: finishedOnIn(context, typed, now()),
      expectedYieldKg: numberIn(context, 'expectedYieldKg', typed.expectedYieldKg, mark),
    };
    const crop = readAs(schema, laidOver(edited, fields, now()), context);
    // Sharing starts today for the crop itself too.
    return [edited && typed.shareEqually ? cropChangedFrom(crop.updatedAt, edited, crop) : crop, ...resized];
  });
}
