import { format } from 'date-fns/format';
import { v5 } from 'uuid';
import { localDate } from '../costs/periods';
import { SECOND_MS } from '../durations';
import type { Crop, Intervention } from './records';
import type { Records } from './resources';
import { isPlanted } from './room';

/** One save or deletion: a job's entries as they were stored, and as they will be. */
export interface WorkChange {
  before: readonly Intervention[];
  after: readonly Intervention[];
  isLastPick?: boolean;
}

export const dayOf = (at: string, timeZone?: string): string => format(localDate(at, timeZone), 'yyyy-MM-dd');

/** The id of a crop that a sowing starts, by which it is known as that sowing's own. */
export const sownCropId = ({ id, plotId }: Intervention, species: string): string =>
  v5(`${plotId} ${species}`, id);

const endedWith = ({ status, finishedOn }: Crop, harvest: Intervention): boolean =>
  status === 'finished' && finishedOn === dayOf(harvest.at);

export function wasLastPick(entry: Intervention, crops: readonly Crop[]): boolean {
  const picked = crops.filter(({ id }) => entry.type === 'harvest' && entry.cropIds.includes(id));
  return picked.length > 0 && picked.every((crop) => endedWith(crop, entry));
}

/** The change as one crop sees it, in one type of work. */
interface Step {
  was?: Intervention;
  is?: Intervention;
  /** The crop's entries of every type, outside the job. */
  others: Intervention[];
}

function afterSowing(crop: Crop, { was, is, others }: Step): Crop {
  if (!was)
    return is && crop.status === 'planned' ? { ...crop, status: 'growing', sownOn: dayOf(is.at) } : crop;
  if (crop.sownOn !== dayOf(was.at)) return crop;
  if (is) return { ...crop, sownOn: dayOf(is.at) };
  // A planned crop gets no frost warning, so only one that was on record before its sowing day goes back to that.
  const wasPlanned = crop.status === 'growing' && crop.createdAt && dayOf(crop.createdAt) < crop.sownOn;
  return wasPlanned && !others.some(({ at, type }) => at > was.at || type === 'sowing')
    ? { ...crop, status: 'planned' }
    : crop;
}

function afterHarvest(crop: Crop, { was, is, others }: Step, lastPick: { was: boolean; is: boolean }): Crop {
  const picks = others.filter(({ type }) => type === 'harvest');
  const hadEnded = was && endedWith(crop, was);
  if (crop.status === 'finished' && !hadEnded) return crop;
  if (is && lastPick.is)
    return isPlanted(crop.species) && !hadEnded
      ? { ...crop, status: 'growing' }
      : { ...crop, status: 'finished', finishedOn: dayOf(is.at) };
  if (is && was) return lastPick.was ? { ...crop, status: 'harvesting', finishedOn: null } : crop;
  // A pick that is logged late says nothing of the crop today.
  if (is) return picks.some(({ at }) => at > is.at) ? crop : { ...crop, status: 'harvesting' };
  const isUndone = hadEnded
    ? !picks.some((pick) => pick.at > was.at && endedWith(crop, pick))
    : was && crop.status === 'harvesting';
  return isUndone ? { ...crop, status: picks.length > 0 ? 'harvesting' : 'growing', finishedOn: null } : crop;
}

/** A crop that gave up ground to a sowing takes it back. */
function withGroundBack(crop: Crop, sowing: Intervention): Crop | undefined {
  const places = crop.earlierPlaces ?? [];
  const last = places.at(-1);
  if (last?.until !== sowing.at || last.plotId !== sowing.plotId || crop.plotId !== sowing.plotId)
    return undefined;
  return { ...crop, areaM2: last.areaM2, earlierPlaces: places.length > 1 ? places.slice(0, -1) : null };
}

/** The save that made the sown crop also finished this one, and nobody has changed it since. */
function wasReplacedBy(sown: Crop, crop: Crop): boolean {
  const apartMs = Math.abs(Date.parse(crop.updatedAt) - Date.parse(sown.createdAt ?? ''));
  return crop !== sown && crop.plotId === sown.plotId && crop.status === 'finished' && apartMs < SECOND_MS;
}

/** The crops that made room for a sown one, as they were before. */
function withoutSown(sown: Crop, sowing: Intervention, { crops, interventions }: Records): Crop[] {
  return crops.flatMap((crop): Crop | never[] => {
    if (!wasReplacedBy(sown, crop)) return withGroundBack(crop, sowing) ?? [];
    const isPicked = interventions.some(
      ({ type, cropIds }) => type === 'harvest' && cropIds.includes(crop.id),
    );
    return { ...crop, status: isPicked ? 'harvesting' : 'growing', finishedOn: null };
  });
}

/**
 * The crops that a change moves on, or moves back because the entry that moved them is gone. A crop that a sowing
 * started is deleted with it, unless other work names it.
 */
export function cropsMovedBy({ before, after, isLastPick = false }: WorkChange, records: Records): Crop[] {
  const { crops, interventions, tasks } = records;
  const job = [...before, ...after];
  const entryIds = new Set(job.map(({ id }) => id));
  const cropIds = new Set(
    job.flatMap((entry) => (['sowing', 'harvest'].includes(entry.type) ? entry.cropIds : [])),
  );
  const lastPick = { was: before.every((entry) => wasLastPick(entry, crops)), is: isLastPick };

  return crops
    .filter(({ id }) => cropIds.has(id))
    .flatMap((crop) => {
      const namesIt = (entry: Intervention): boolean => entry.cropIds.includes(crop.id);
      const others = interventions.filter((entry) => namesIt(entry) && !entryIds.has(entry.id));
      const step = (type: Intervention['type']): Step => {
        const isStep = (entry: Intervention): boolean => entry.type === type && namesIt(entry);
        return { was: before.find(isStep), is: after.find(isStep), others };
      };
      const origin = before.find((entry) => sownCropId(entry, crop.species) === crop.id);
      const isUsed =
        others.length > 0 || after.some(namesIt) || tasks.some(({ cropId }) => cropId === crop.id);
      if (origin && !isUsed) return [...withoutSown(crop, origin, records), { ...crop, deleted: true }];
      const moved = afterHarvest(afterSowing(crop, step('sowing')), step('harvest'), lastPick);
      // The later save of a crop wins whole, so a needless one could undo what another phone did to it.
      return (['status', 'sownOn', 'finishedOn'] as const).some((field) => moved[field] !== crop[field])
        ? moved
        : [];
    });
}
