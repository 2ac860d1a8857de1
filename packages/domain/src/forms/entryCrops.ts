import { placeAt } from '../costs/ground';
import { groupBy } from '../costs/sums';
import type { Crop, Intervention } from '../logbook/records';
import { unfinishedCrops } from '../logbook/room';
import type { TypedEntry } from './entryForm';

type Where = Pick<TypedEntry, 'type' | 'at' | 'plotIds' | 'cropIds' | 'species'>;

export const sowsNewCrop = ({ type, species }: Where): boolean => type === 'sowing' && species !== '';

/**
 * Tells on which of the chosen plots a crop counts. One that has been moved or deleted stays where the stored entries
 * have it, and work dated before a move finds it where it grew then.
 */
export function plotOfCrop(
  { at, plotIds }: Where,
  crops: readonly Crop[],
  stored: readonly Intervention[],
): (cropId: string) => string | undefined {
  const chosen = new Set(plotIds);
  const plotOf = new Map<string, string>();
  const put = (cropId: string, plotId: string): unknown => chosen.has(plotId) && plotOf.set(cropId, plotId);
  for (const crop of crops) {
    put(crop.id, crop.plotId);
    if (crop.earlierPlaces) put(crop.id, placeAt(crop, at).plotId);
  }
  for (const { cropIds, plotId } of stored) for (const id of cropIds) put(id, plotId);
  return (cropId) => plotOf.get(cropId);
}

/** The unfinished crops of each chosen plot that has none chosen. An entry stored with no crop may stay so. */
export function cropsToChooseFrom(
  typed: Where,
  crops: readonly Crop[],
  stored: readonly Intervention[],
): Map<string, Crop[]> {
  if (sowsNewCrop(typed)) return new Map();
  const open = new Set<string | undefined>(typed.plotIds);
  for (const plotId of typed.cropIds.map(plotOfCrop(typed, crops, stored))) open.delete(plotId);
  for (const { plotId, cropIds } of stored) if (cropIds.length === 0) open.delete(plotId);
  return groupBy(
    crops.filter(({ plotId, status }) => status !== 'finished' && open.has(plotId)),
    (crop) => crop.plotId,
  );
}

/** The chosen crops and those that need no tap: a plot's only one, and all that grow where several plots are tended. */
export function withObviousCrops(
  typed: Where,
  crops: readonly Crop[],
  stored: readonly Intervention[] = [],
): string[] {
  const { type, plotIds, cropIds } = typed;
  const tendsAll = plotIds.length > 1 && type !== 'sowing' && type !== 'harvest';
  const obvious = [...cropsToChooseFrom(typed, crops, stored).values()].flatMap((unfinished) => {
    const ready = unfinished.filter(({ status }) => (status === 'planned') === (type === 'sowing'));
    const likely = ready.length > 0 ? ready : unfinished;
    return tendsAll || likely.length === 1 ? likely : [];
  });
  return [...new Set([...cropIds, ...obvious.map((crop) => crop.id)])];
}

/** The crops once the type has changed. Those that were only obvious for the old type give way to the new type's. */
export function cropsForType(typed: Where, type: Where['type'], crops: readonly Crop[]): string[] {
  const chosen = typed.cropIds.filter(plotOfCrop(typed, crops, []));
  const obvious = new Set(withObviousCrops({ ...typed, cropIds: [] }, crops));
  const wereObvious = chosen.length === obvious.size && chosen.every((id) => obvious.has(id));
  return withObviousCrops({ ...typed, type, cropIds: wereObvious ? [] : typed.cropIds }, crops);
}

/**
 * The crops of an entry that is logged again. Finished ones give way to what grows there now, and the form asks
 * if that leaves none. A harvest keeps them, as a late pick is not of the next crop.
 */
export function repeatedCropIds(
  { type, plotId, cropIds, jobId }: Intervention,
  crops: readonly Crop[],
): string[] {
  const growing = unfinishedCrops(crops, plotId);
  // A job's crops are not all in view, so a cleared bed must not go on charging its last one.
  const eligible = type === 'harvest' || (growing.length === 0 && !jobId) ? crops : growing;
  return cropIds.filter((id) => eligible.some((crop) => crop.id === id));
}
