import type { Item } from '../costs/items';
import type { CropTotals, Ledger } from '../costs/ledger';
import { itemsIn, type Clock, type Period } from '../costs/periods';
import { savingsOver, type Savings } from '../costs/savings';
import { groupBy, sumOf } from '../costs/sums';
import { totalsOf, type Totals } from '../costs/totals';
import type { InterventionType } from '../logbook/interventionTypes';
import type { Plot } from '../logbook/records';

export interface TypeTotals extends Totals {
  type: InterventionType;
}

export interface Harvest {
  /** The crop's whole life, which its cost per kg is taken from. `null` gathers harvests logged with no crop. */
  crop: CropTotals | null;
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
  harvestedCrops: CropTotals[];
  workedCrops: CropTotals[];
  water: WaterUse;
  moneySaved: Savings;
  waterSaved: Savings;
}

function waterUse(items: readonly Item[], allPlots: readonly Plot[]): WaterUse {
  const watered = new Set(items.map((item) => item.entry.plotId));
  const plots = allPlots.filter((plot) => watered.has(plot.id));
  const litres = sumOf(items, (item) => item.quantity);
  const areaM2 = sumOf(plots, (plot) => plot.areaM2);
  return { litres, areaM2, litresPerM2: areaM2 > 0 ? litres / areaM2 : null, plots, items };
}

/** Everything in Insights that depends on the chosen period and needs no server. */
export function periodFigures(ledger: Ledger, period: Period, clock: Clock): PeriodFigures {
  const items = itemsIn(ledger.items, period);
  const byType = groupBy(items, (item) => item.type);
  const worked = new Set(items.map((item) => item.planting));
  const harvests = [...groupBy(byType.get('harvest') ?? [], (item) => item.planting)]
    .map(([planting, picked]) => ({
      crop: (planting && ledger.crops.get(planting.id)) ?? null,
      kg: sumOf(picked, (item) => item.quantity),
      items: picked,
    }))
    .sort((a, b) => b.kg - a.kg);
  return {
    totals: totalsOf(items),
    costByType: [...byType]
      .map(([type, ofType]) => ({ type, ...totalsOf(ofType) }))
      .filter(({ costCents }) => costCents > 0)
      .sort((a, b) => b.costCents - a.costCents),
    harvests,
    harvestedCrops: harvests.flatMap(({ crop }) => crop ?? []),
    workedCrops: [...ledger.crops.values()].filter(({ planting }) => worked.has(planting)),
    water: waterUse(byType.get('watering') ?? [], ledger.records.plots),
    moneySaved: savingsOver(ledger, 'cost', period, clock),
    waterSaved: savingsOver(ledger, 'water', period, clock),
  };
}
