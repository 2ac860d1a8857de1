import type { z } from 'zod';
import { report } from '../input/problems';
import type { Crop, Plot } from '../logbook/records';
import { allOf, isPlanted, roomOn, sharingEqually, type Ground, type Room } from '../logbook/room';
import { areaIn } from './areaIn';
import type { FormContext } from './formContext';

/** How much of its plot a crop takes. */
export interface TypedGround {
  areaM2: string;
  shareEqually: boolean;
}

export interface Siting {
  plot: Plot;
  crops: readonly Crop[];
  crop: Pick<Crop, 'id' | 'species' | 'status'>;
  /** Its area so far, unless it is new to the plot. */
  storedM2?: number | null;
}

/** What an area left blank stands for, or why it has to be typed. `null` is the whole plot. */
export function blankArea(
  { crop, storedM2 }: Siting,
  room: Room,
): { areaM2: number | null; problem?: 'plotFull' | 'perennialArea' } {
  if (crop.status === 'finished' || storedM2 === null) return { areaM2: null };
  if (room.freeM2 === 0) return { areaM2: null, problem: 'plotFull' };
  const mustSay = storedM2 === undefined && isPlanted(crop.species);
  return { areaM2: allOf(room), problem: mustSay ? 'perennialArea' : undefined };
}

/** A typed area may overlap its neighbours', as in intercropping. A finished crop takes no room from them. */
export function readGround(
  typed: TypedGround,
  siting: Siting,
  { mark, now }: FormContext,
  context: z.RefinementCtx,
): Ground {
  const { plot, crops, crop, storedM2 } = siting;
  const room = roomOn(plot, crops, crop.id);
  if (typed.shareEqually && crop.status !== 'finished') return sharingEqually(room, now());

  const { areaM2, problem } = typed.areaM2.trim()
    ? { areaM2: areaIn(context, typed.areaM2, mark), problem: undefined }
    : blankArea(siting, room);
  if (problem) report(context, ['areaM2'], problem);
  // The plot may have shrunk since, which is no reason to refuse the crop's other changes.
  if (areaM2 && areaM2 > plot.areaM2 && areaM2 !== storedM2)
    report(context, ['areaM2'], 'largerThanPlot', { areaM2: plot.areaM2 });
  return { areaM2, resized: [] };
}
