import { DAY_MS } from '../durations';
import { findSpecies } from '../species';
import type { Item } from './items';
import { cropTotalsOf, type CropTotals, type Ledger } from './ledger';
import { itemsIn, localDate, yearsOf, type Clock, type Period } from './periods';
import { sumOf } from './sums';

/** No annual is picked for this long. */
const LONGEST_HARVEST_MS = 300 * DAY_MS;

/** An annual's whole life, or one calendar year of a perennial. */
export interface Season extends CropTotals {
  year: number;
}

const isHarvest = (item: Item): boolean => item.type === 'harvest';

/** A species that we do not know is told by its harvests. */
export function isPerennial({ planting, items }: CropTotals): boolean {
  const known = findSpecies(planting.species);
  if (known) return known.perennial;
  const [last, first] = [items.find(isHarvest), items.findLast(isHarvest)];
  return !!last && !!first && Date.parse(last.entry.at) - Date.parse(first.entry.at) > LONGEST_HARVEST_MS;
}

/** The years that have items, newest first. */
function byYear(items: readonly Item[], timeZone?: string): { year: number; items: readonly Item[] }[] {
  const [newest, oldest] = [items[0], items[items.length - 1]].map(
    (item) => item && localDate(item.entry.at, timeZone).getFullYear(),
  );
  if (newest && newest === oldest) return [{ year: newest, items }];
  return yearsOf(items, timeZone)
    .map((period) => ({ year: period.year, items: itemsIn(items, period) }))
    .filter((year) => year.items.length > 0);
}

/** Newest first. An annual belongs to the year of most of its harvest, and before any, to that of its latest entry. */
export function seasonsOf(crop: CropTotals, timeZone?: string): Season[] {
  const years = byYear(crop.items, timeZone);
  if (years.length < 2) return years.map(({ year }) => ({ ...crop, year }));
  if (isPerennial(crop))
    return years.map(({ year, items }) => ({ ...cropTotalsOf(crop.planting, items), year }));
  const { year } = years
    .map(({ year, items }) => ({ year, kg: sumOf(items.filter(isHarvest), (item) => item.quantity) }))
    .reduce((most, other) => (other.kg > most.kg ? other : most));
  return [{ ...crop, year }];
}

/** Whether no more is to come: the crop is finished, or this is a perennial's past year. */
export function isOver(season: Season, crop: CropTotals, { now, timeZone }: Clock): boolean {
  if (crop.planting.crop.status === 'finished') return true;
  return isPerennial(crop) && season.year < localDate(now, timeZone).getFullYear();
}

/** The seasons with entries whose results are final. */
export function pastSeasons({ crops }: Ledger, clock: Clock): CropTotals[] {
  return [...crops.values()].flatMap((crop) => {
    if (isPerennial(crop))
      return seasonsOf(crop, clock.timeZone).filter((season) => isOver(season, crop, clock));
    return crop.planting.crop.status === 'finished' && crop.items.length > 0 ? crop : [];
  });
}

/** What a period that touches a crop takes of it: an annual's whole life, and each such year of a perennial. */
export function seasonsIn(crop: CropTotals, period: Period, timeZone?: string): CropTotals[] {
  if (!isPerennial(crop)) return [crop];
  return seasonsOf(crop, timeZone).filter(({ items }) => itemsIn(items, period).length > 0);
}
