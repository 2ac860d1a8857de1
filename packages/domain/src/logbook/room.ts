import { cropAreaM2, cropChangedFrom } from '../costs/ground';
import { sumOf } from '../costs/sums';
import { findSpecies, speciesKey } from '../species';
import type { Crop, Plot } from './records';

const hundredths = (areaM2: number): number => Math.floor(areaM2 * 100 + 1e-6) / 100;

/** Whether a species is planted for years, rather than sown for a season. */
export const isPlanted = (species: string): boolean => findSpecies(species)?.perennial ?? false;

export function unfinishedCrops(crops: readonly Crop[], plotId: string): Crop[] {
  return crops.filter((crop) => crop.plotId === plotId && crop.status !== 'finished');
}

export interface Room {
  /** The plot's other unfinished crops. */
  neighbours: Crop[];
  freeM2: number;
  equalShareM2: number;
}

export function roomOn(plot: Plot, crops: readonly Crop[], cropId?: string): Room {
  const neighbours = unfinishedCrops(crops, plot.id).filter((crop) => crop.id !== cropId);
  if (neighbours.length === 0) return { neighbours, freeM2: plot.areaM2, equalShareM2: plot.areaM2 };
  const freeM2 = plot.areaM2 - sumOf(neighbours, (crop) => cropAreaM2(crop, plot));
  const equalShareM2 = plot.areaM2 / (neighbours.length + 1);
  // An equal split leaves a few square centimetres over, which are no room for a crop.
  return {
    neighbours,
    freeM2: freeM2 < 0.01 * (neighbours.length + 1) ? 0 : hundredths(freeM2),
    equalShareM2: hundredths(equalShareM2) || equalShareM2,
  };
}

/** All the free ground, as a crop stores it: alone on its plot, a crop follows the plot's area. */
export const allOf = ({ neighbours, freeM2 }: Room): number | null => (neighbours.length > 0 ? freeM2 : null);

export interface Ground {
  areaM2: number | null;
  /** The neighbours that make room, to be saved with the crop. */
  resized: Crop[];
}

/** The neighbours' figures before `now` stay as they are. */
export function sharingEqually({ neighbours, equalShareM2: areaM2 }: Room, now: number): Ground {
  const resized = neighbours
    .filter((crop) => crop.areaM2 !== areaM2)
    .map((crop) => cropChangedFrom(new Date(now).toISOString(), crop, { ...crop, areaM2 }));
  return { areaM2, resized };
}

/** The ground of a new crop whose area nobody was asked. A perennial takes no more than another of its species. */
export function defaultGround(plot: Plot, crops: readonly Crop[], species: string, now: number): Ground {
  const room = roomOn(plot, crops);
  if (room.freeM2 === 0) return sharingEqually(room, now);
  const key = isPlanted(species) && speciesKey(species);
  const usualM2 = key && crops.find((crop) => crop.areaM2 && speciesKey(crop.species) === key)?.areaM2;
  return { areaM2: usualM2 && usualM2 < room.freeM2 ? usualM2 : allOf(room), resized: [] };
}
