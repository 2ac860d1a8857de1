import { plotAreaAt } from '../costs/ground';
import type { Item, Planting } from '../costs/items';
import type { CropTotals, Ledger } from '../costs/ledger';
import { itemsIn, type Clock, type Period } from '../costs/periods';
import { savingsOver, type Savings } from '../costs/savings';
import { seasonsIn } from '../costs/seasons';
import { groupBy, sumOf } from '../costs/sums';
import { totalsOf, type Totals } from '../costs/totals';
import type { InterventionType } from '../logbook/interventionTypes';
import type { Plot } from '../logbook/records';

export interface TypeTotals extends Totals {
  type: InterventionType;
  costCents: number;
}

export interface Harvest {
  /** `null` gathers harvests logged with no crop. */
  planting: Planting | null;
  /** The whole seasons that its cost per kg is taken from. */
  seasons: CropTotals[];
  /** Picked in the period. */
  kg: number;
  items: readonly Item[];
}

export interface WaterUse {
  litres: number;
  areaM2: number;
  litresPerM2: number | null;
  plots: readonly Plot[];
  items: readonly Item[];
}

export interface PeriodFigures {
  totals: Totals;
  /** Dearest first, for the types that cost something. */
  costByType: TypeTotals[];
  /** Heaviest first. */
  harvests: Harvest[];
  /** Both hold a perennial once for each year. */
  harvestedCrops: CropTotals[];
  workedCrops: CropTotals[];
  water: WaterUse;
  moneySaved: Savings;
  waterSaved: Savings;
}

/** Where a plot's area changed between waterings, the one that gives the same depth of water in all. */
function wateredM2(plot: Plot, items: readonly Item[]): number {
  const depth = plot.earlierAreas && sumOf(items, (item) => item.quantity / plotAreaAt(plot, item.entry.at));
  return depth ? sumOf(items, (item) => item.quantity) / depth : plot.areaM2;
}

function waterUse(items: readonly Item[], allPlots: readonly Plot[]): WaterUse {
  const watered = groupBy(items, (item) => item.entry.plotId);
  const plots = allPlots.filter((plot) => watered.has(plot.id));
  const litres = sumOf(items, (item) => item.quantity);
  const areaM2 = sumOf(plots, (plot) => wateredM2(plot, watered.get(plot.id) ?? []));
  return { litres, areaM2, litresPerM2: areaM2 > 0 ? litres / areaM2 : null, plots, items };
}

/** Everything in Insights that depends on the chosen period and needs no server. */
export function periodFigures(ledger: Ledger, period: Period, clock: Clock): PeriodFigures {
  const items = itemsIn(ledger.items, period);
  const byType = groupBy(items, (item) => item.type);
  const worked = new Set(items.map((item) => item.planting));
  const seasons = new Map<Planting | null, CropTotals[]>();
  for (const crop of ledger.crops.values())
    if (worked.has(crop.planting)) seasons.set(crop.planting, seasonsIn(crop, period, clock.timeZone));
  const harvests = [...groupBy(byType.get('harvest') ?? [], (item) => item.planting)]
    .map(([planting, picked]) => ({
      planting,
      seasons: seasons.get(planting) ?? [],
      kg: sumOf(picked, (item) => item.quantity),
      items: picked,
    }))
    .sort((a, b) => b.kg - a.kg);
  return {
    totals: totalsOf(items),
    costByType: [...byType]
      .map(([type, ofType]) => ({ type, ...totalsOf(ofType) }))
      .filter((totals): totals is TypeTotals => Boolean(totals.costCents))
      .sort((a, b) => b.costCents - a.costCents),
    harvests,
    harvestedCrops: harvests.flatMap((harvest) => harvest.seasons),
    workedCrops: [...seasons.values()].flat(),
    water: waterUse(byType.get('watering') ?? [], ledger.records.plots),
    moneySaved: savingsOver(ledger, 'cost', period, clock),
    waterSaved: savingsOver(ledger, 'water', period, clock),
  };
}
