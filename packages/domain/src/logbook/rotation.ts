import { cropTotalsOf, ledgerOf, type CostRecords, type CropTotals } from '../costs/ledger';
import { localDate, type Clock } from '../costs/periods';
import { isPerennial, seasonsOf } from '../costs/seasons';
import { findSpecies } from '../species';
import type { en } from '../texts/en';
import { staysOf, type Stay } from './moves';
import type { Crop } from './records';

const ROTATION_YEARS = 3;

export type Family = keyof typeof en.families;

export const familyOf = (species: string): Family | undefined =>
  (findSpecies(species)?.family ?? undefined) as Family | undefined;

/** One crop's year on a plot. */
export interface PlotYear {
  year: number;
  crop: Crop;
  /** Picked on this plot. */
  harvestKg: number;
  /** `null` without a harvest. */
  kgPerM2: number | null;
}

const hasBeenOn = (plotId: string, crop: Crop): boolean =>
  crop.plotId === plotId || Boolean(crop.earlierPlaces?.some((place) => place.plotId === plotId));

function yearsOfCrop(totals: CropTotals, plotId: string, { now, timeZone }: Clock): PlotYear[] {
  const { crop } = totals.planting;
  const workHere = totals.items.filter(({ entry }) => entry.plotId === plotId);
  const seasons = seasonsOf(cropTotalsOf(totals.planting, workHere), timeZone);
  const stays = staysOf(crop).filter((stay) => stay.plotId === plotId);
  const [{ from }, { until }] = [stays[0], stays[stays.length - 1]] as [Stay, Stay];
  const yearAt = (instant: string | number): number => localDate(instant, timeZone).getFullYear();
  const yearOf = (instant: string | null, day: string | null): number | undefined =>
    instant ? yearAt(instant) : Number(day?.slice(0, 4)) || undefined;
  const [came, left] = [yearOf(from, crop.sownOn), yearOf(until, crop.finishedOn)];

  const latest = seasons[0]?.year ?? left ?? came ?? yearAt(crop.createdAt ?? crop.updatedAt);
  const [first, last] = isPerennial(totals)
    ? [
        Math.min(came ?? latest, ...seasons.map(({ year }) => year)),
        Math.max(latest, left ?? (crop.status === 'finished' ? latest : yearAt(now))),
      ]
    : [latest, latest];
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const year = last - index;
    const { harvestKg = 0, areaM2 = 0 } = seasons.find((season) => season.year === year) ?? {};
    return { year, crop, harvestKg, kgPerM2: harvestKg > 0 ? harvestKg / areaM2 : null };
  }).filter(({ year, harvestKg }) => harvestKg > 0 || year === first || year === last);
}

/**
 * What grew on a plot, latest year first. An annual has one year, whatever the calendar. A perennial has its first,
 * its last, and those between in which it was picked.
 */
export function yearsOn(records: CostRecords, plotId: string, clock: Clock): PlotYear[] {
  const crops = records.crops.filter((crop) => hasBeenOn(plotId, crop));
  const interventions = records.interventions.filter((entry) => entry.plotId === plotId);
  return [...ledgerOf({ ...records, crops, interventions }).crops.values()]
    .filter(({ planting }) => planting.crop.status !== 'planned')
    .flatMap((totals) => yearsOfCrop(totals, plotId, clock))
    .sort((a, b) => b.year - a.year || b.harvestKg - a.harvestKg);
}

/** Of a plot's years, those of the species' family in `year` or the three before. */
export function recentOfFamily(years: readonly PlotYear[], species: string, year: number): PlotYear[] {
  const family = familyOf(species);
  if (!family) return [];
  return years.filter(
    (past) =>
      past.year <= year && past.year >= year - ROTATION_YEARS && familyOf(past.crop.species) === family,
  );
}
