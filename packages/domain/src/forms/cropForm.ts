import { z } from 'zod';
import { cropAreaM2 } from '../costs/items';
import { sumOf } from '../costs/sums';
import { report } from '../input/problems';
import { writeNumber, type DecimalMark } from '../input/typedNumber';
import type { Crop, Plot } from '../logbook/records';
import { writeSchemas, type Records } from '../logbook/resources';
import { numberIn, type FormContext } from './formContext';
import { laidOver, readAs } from './readAs';
import type { Linked } from './rebase';

export type TypedCrop = Pick<Crop, 'id' | 'plotId' | 'species' | 'sownOn' | 'status'> &
  Record<'variety' | 'areaM2' | 'expectedYieldKg', string> & { shareEqually: boolean };

export const LINKED_CROP_FIELDS: Linked<TypedCrop> = [['areaM2', 'shareEqually']];

const hundredths = (areaM2: number): number => Math.floor(areaM2 * 100 + 1e-6) / 100;

export function unfinishedCrops(crops: readonly Crop[], plotId: string): Crop[] {
  return crops.filter((crop) => crop.plotId === plotId && crop.status !== 'finished');
}

export interface Room {
  /** The plot's other unfinished crops. */
  neighbours: Crop[];
  freeM2: number;
  equalShareM2: number;
}

export function roomOn(plot: Plot, crops: readonly Crop[], cropId: string): Room {
  const neighbours = unfinishedCrops(crops, plot.id).filter((crop) => crop.id !== cropId);
  const freeM2 = plot.areaM2 - sumOf(neighbours, (crop) => cropAreaM2(crop, plot));
  // An equal split leaves a few square centimetres over, which are no room for a crop.
  return {
    neighbours,
    freeM2: freeM2 < 0.01 * (neighbours.length + 1) ? 0 : hundredths(freeM2),
    equalShareM2: hundredths(plot.areaM2 / (neighbours.length + 1)),
  };
}

export function typedCrop(crop: Pick<Crop, 'id' | 'plotId'> & Partial<Crop>, mark: DecimalMark): TypedCrop {
  return {
    id: crop.id,
    plotId: crop.plotId,
    species: crop.species ?? '',
    variety: crop.variety ?? '',
    sownOn: crop.sownOn ?? null,
    status: crop.status ?? 'growing',
    areaM2: writeNumber(crop.areaM2, mark),
    expectedYieldKg: writeNumber(crop.expectedYieldKg, mark),
    shareEqually: false,
  };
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
    if (!plot) report(context, ['plotId'], 'required');
    const shares = typed.shareEqually && typed.status !== 'finished';
    const shared = plot && shares ? roomOn(plot, records.crops, typed.id) : undefined;
    const areaM2 = shared?.equalShareM2 ?? numberIn(context, 'areaM2', typed.areaM2, mark);
    if (plot && areaM2 && areaM2 > plot.areaM2)
      report(context, ['areaM2'], 'largerThanPlot', { areaM2: plot.areaM2 });
    const expectedYieldKg = numberIn(context, 'expectedYieldKg', typed.expectedYieldKg, mark);
    const crop = readAs(schema, laidOver(edited, { ...typed, areaM2, expectedYieldKg }, now()), context);
    return [crop, ...(shared?.neighbours ?? []).map((neighbour) => ({ ...neighbour, areaM2 }))];
  });
}
