import { fold } from '../input/fold';
import type { InterventionType } from '../logbook/interventionTypes';
import { finishedCrops, type CropTotals, type Ledger } from './ledger';
import { groupBy } from './sums';
import { costPerKg, pooled } from './totals';

export const MIN_FINISHED_CROPS = 2;

export interface Practice {
  type: InterventionType;
  /** As the grower typed it; `null` for work logged with no product. */
  product: string | null;
  /** `null` when the crops that used it gave nothing. */
  costPerKg: number | null;
  crops: CropTotals[];
}

const UNRANKED = Number.MAX_VALUE;

function practicesOf(crops: readonly CropTotals[]): Practice[] {
  const practices = new Map<string, Omit<Practice, 'costPerKg'>>();
  // Each spelling is folded once, however many entries use it.
  const bySpelling: Partial<Record<InterventionType, Map<string | null, CropTotals[]>>> = {};
  for (const crop of crops) {
    for (const { entry } of crop.items) {
      const { type, product } = entry;
      if (type === 'harvest') continue;
      const spellings = (bySpelling[type] ??= new Map());
      let users = spellings.get(product);
      if (!users) {
        const key = `${type} ${fold(product ?? '')}`;
        const practice = practices.get(key) ?? { type, product, crops: [] };
        practices.set(key, practice);
        spellings.set(product, (users = practice.crops));
      }
      if (users[users.length - 1] !== crop) users.push(crop);
    }
  }
  return [...practices.values()]
    .map((practice) => ({ ...practice, costPerKg: costPerKg(pooled(practice.crops)) }))
    .sort(
      (a, b) =>
        (a.costPerKg ?? UNRANKED) - (b.costPerKg ?? UNRANKED) ||
        Number(a.product === null) - Number(b.product === null),
    );
}

/** By species key, cheapest kilo first. A crop with no cost logged would look free, so it is left out. */
export function rankedPractices(ledger: Ledger): Map<string, Practice[]> {
  const costed = finishedCrops(ledger).filter((crop) => crop.hasCost);
  const ranked = new Map<string, Practice[]>();
  for (const [species, crops] of groupBy(costed, (crop) => crop.planting.species)) {
    const practices = crops.length >= MIN_FINISHED_CROPS ? practicesOf(crops) : [];
    if (practices.some((practice) => practice.costPerKg !== null)) ranked.set(species, practices);
  }
  return ranked;
}
