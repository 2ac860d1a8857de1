import { blanksIn, MONEY_FIELDS } from '../costs/blanks';
import type { Item } from '../costs/items';
import type { CropTotals, Ledger } from '../costs/ledger';
import { toEuros } from '../costs/money';
import { itemsIn, type Clock } from '../costs/periods';
import { isOver, seasonsOf, type Season } from '../costs/seasons';
import { groupBy, knownSumOf, sumOf } from '../costs/sums';
import { hasCost, labourCents, totalsOf, type Totals } from '../costs/totals';
import { periodOf } from './periodChoice';

export const COLUMN_SETS = {
  margins: ['margin', 'perM2', 'perHour', 'afterLabour'],
  totals: ['harvest', 'value', 'cost', 'hours'],
} as const;
export type ColumnSet = keyof typeof COLUMN_SETS;
export type Column = (typeof COLUMN_SETS)[ColumnSet][number];

/** Some seasons taken together, in euros, kg and hours. What is `null` is unknown. */
export interface Margin extends Record<Column, number | null> {
  items: readonly Item[];
  areaM2: number;
  labour: number | null;
  /** Something behind it has no price or no cost. */
  isPartial: boolean;
}

export interface SpeciesMargin extends Margin {
  species: string;
}

/** A season that is over with nothing picked was worth nothing. Until then, its worth is unknown. */
export function valuedSeasons(crop: CropTotals, clock: Clock): Season[] {
  return seasonsOf(crop, clock.timeZone).map((season) =>
    season.harvestKg === 0 && isOver(season, crop, clock) ? { ...season, valueCents: 0 } : season,
  );
}

/** Still growing, with nothing picked. Its ground and costs would water down the margin of its species. */
export const isAwaited = ({ harvestKg, valueCents }: Season): boolean =>
  harvestKg === 0 && valueCents === null;

/** Newest year first. */
export function seasonsByYear({ crops }: Ledger, clock: Clock): Map<number, Season[]> {
  const seasons = [...crops.values()].flatMap((crop) => valuedSeasons(crop, clock));
  return new Map([...groupBy(seasons, ({ year }) => year)].sort(([a], [b]) => b - a));
}

export function marginOf(seasons: readonly Season[], hourlyRateEur: number | null): Margin {
  const picked = seasons.filter((season) => season.harvestKg > 0);
  // A failed crop's nil must not make a known value of the others' unknown one.
  const value = knownSumOf(picked.length > 0 ? picked : seasons, (season) => season.valueCents);
  const cost = knownSumOf(seasons, (season) => season.costCents);
  const margin = value === null || cost === null ? null : value - cost;
  const labourMin = sumOf(seasons, (season) => season.labourMin);
  const labour = hourlyRateEur && labourMin > 0 ? labourCents({ labourMin }, hourlyRateEur) : null;
  const areaM2 = sumOf(seasons, (season) => season.areaM2);
  const items = seasons.flatMap((season) => season.items);
  const euros = (cents: number | null, per = 1): number | null =>
    cents === null || per === 0 ? null : toEuros(cents / per);
  return {
    items,
    areaM2,
    labour: euros(labour),
    isPartial: !picked.every(hasCost) || MONEY_FIELDS.some((field) => blanksIn(items, field).length > 0),
    harvest: sumOf(picked, (season) => season.harvestKg),
    value: euros(value),
    cost: euros(cost),
    hours: labourMin / 60 || null,
    margin: euros(margin),
    perM2: euros(margin, areaM2),
    perHour: euros(margin, labourMin / 60),
    afterLabour: margin === null || labour === null ? null : euros(margin - labour),
  };
}

export function marginsBySpecies(seasons: readonly Season[], hourlyRateEur: number | null): SpeciesMargin[] {
  return [...groupBy(seasons, (season) => season.planting.species)].map(([species, own]) => ({
    species,
    ...marginOf(own, hourlyRateEur),
  }));
}

export interface Sort {
  column: Column;
  lowestFirst: boolean;
}

/** Unknown figures come last either way, the heaviest harvest first among them. */
export function sortMargins(rows: readonly SpeciesMargin[], { column, lowestFirst }: Sort): SpeciesMargin[] {
  return [...rows].sort(
    (a, b) =>
      Number(a[column] === null) - Number(b[column] === null) ||
      ((b[column] ?? 0) - (a[column] ?? 0)) * (lowestFirst ? -1 : 1) ||
      (b.harvest ?? 0) - (a.harvest ?? 0),
  );
}

/** A year's work that names no crop, and so is in no species' margin. */
export function outsideMargins({ items }: Ledger, year: number, clock: Clock): Totals {
  return totalsOf(itemsIn(items, periodOf(year, clock)).filter(({ planting }) => !planting));
}
