import { format } from 'date-fns/format';
import { z } from 'zod';
import { cropChangedFrom } from '../costs/ground';
import { DAY_MS } from '../durations';
import { report } from '../input/problems';
import { writeNumber, type DecimalMark } from '../input/typedNumber';
import type { Crop } from '../logbook/records';
import { writeSchemas, type Records } from '../logbook/resources';
import { allOf, isPlanted, roomOn, sharingEqually, type Room } from '../logbook/room';
import { areaIn } from './areaIn';
import { numberIn, type FormContext } from './formContext';
import { laidOver, readAs } from './readAs';
import type { Linked } from './rebase';

export { unfinishedCrops } from '../logbook/room';

export type TypedCrop = Pick<Crop, 'id' | 'plotId' | 'species' | 'sownOn' | 'status' | 'finishedOn'> &
  Record<'variety' | 'areaM2' | 'expectedYieldKg', string> & { shareEqually: boolean };

export const LINKED_CROP_FIELDS: Linked<TypedCrop> = [
  ['areaM2', 'shareEqually'],
  ['status', 'finishedOn'],
];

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
    shareEqually: false,
  };
}

/** A finished crop takes no room on its plot. */
export const sharesEqually = (typed: TypedCrop): boolean => typed.shareEqually && typed.status !== 'finished';

/** What an area left blank stands for, or why it has to be typed. `null` is the whole plot. */
export function blankArea(
  { species, status }: TypedCrop,
  room: Room,
  edited?: Crop,
): { areaM2: number | null; problem?: 'plotFull' | 'perennialArea' } {
  if (status === 'finished' || edited?.areaM2 === null) return { areaM2: null };
  if (room.freeM2 === 0) return { areaM2: null, problem: 'plotFull' };
  return { areaM2: allOf(room), problem: !edited && isPlanted(species) ? 'perennialArea' : undefined };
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
    const room = roomOn(plot, records.crops, typed.id);
    const readArea = (): number | null => {
      if (sharesEqually(typed)) return room.equalShareM2;
      if (typed.areaM2.trim()) return areaIn(context, typed.areaM2, mark);
      const { areaM2, problem } = blankArea(typed, room, edited);
      if (problem) report(context, ['areaM2'], problem);
      return areaM2;
    };
    const areaM2 = readArea();
    // The plot may have shrunk since, which is no reason to refuse the crop's other changes.
    if (areaM2 && areaM2 > plot.areaM2 && areaM2 !== edited?.areaM2)
      report(context, ['areaM2'], 'largerThanPlot', { areaM2: plot.areaM2 });
    const fields = {
      ...typed,
      areaM2,
      finishedOn: finishedOnIn(context, typed, now()),
      expectedYieldKg: numberIn(context, 'expectedYieldKg', typed.expectedYieldKg, mark),
    };
    const crop = readAs(schema, laidOver(edited, fields, now()), context);
    if (!sharesEqually(typed)) return [crop];
    return [edited ? cropChangedFrom(crop.updatedAt, edited, crop) : crop, ...sharingEqually(room, now())];
  });
}
