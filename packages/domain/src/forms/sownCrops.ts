import type { z } from 'zod';
import { report } from '../input/problems';
import { readArea } from '../input/typedArea';
import { dayOf, sownCropId } from '../logbook/cropLife';
import { cropSchema, type Crop, type Intervention, type Plot } from '../logbook/records';
import { defaultGround, roomOn } from '../logbook/room';
import type { TypedEntry } from './entryForm';
import { valueIn, type FormContext } from './formContext';
import { laidOver, readAs } from './readAs';

/**
 * The crop that a sowing starts on its plot, then those that make room for it. With no area typed it takes the free
 * ground. If there is none, it replaces the plot's crops or shares equally with them from the sowing on.
 */
export function sownCrops(
  typed: TypedEntry,
  { sowing, plot, crops }: { sowing: Intervention; plot: Plot; crops: readonly Crop[] },
  { mark, now }: FormContext,
  context: z.RefinementCtx,
): Crop[] {
  const { species, variety } = typed;
  const id = sownCropId(sowing, species);
  const typedM2 = valueIn(context, 'areaM2', readArea(typed.areaM2, mark));
  if (typedM2 && typedM2 > plot.areaM2)
    report(context, ['areaM2'], 'largerThanPlot', { areaM2: plot.areaM2 });
  const stored = crops.find((crop) => crop.id === id);
  const sownOn = dayOf(sowing.at);
  const covering = (areaM2: number | null): Crop => {
    const crop = stored ?? { id, plotId: plot.id, species, sownOn, status: 'growing' };
    return readAs(cropSchema, laidOver(crop, { variety, areaM2 }, now()), context);
  };

  if (stored || typedM2 !== null) return [covering(typedM2 ?? stored?.areaM2 ?? null)];

  const { neighbours, freeM2 } = roomOn(plot, crops);
  const replaced =
    typed.replacesCrops && freeM2 === 0 ? neighbours.filter(({ status }) => status !== 'planned') : [];
  const staying = crops.filter((crop) => !replaced.includes(crop));
  const { areaM2, resized } = defaultGround(plot, staying, species, Date.parse(sowing.at));
  const finished = replaced.map((crop): Crop => ({ ...crop, status: 'finished', finishedOn: sownOn }));
  return [covering(areaM2), ...resized, ...finished];
}
