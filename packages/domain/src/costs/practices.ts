import { fold } from '../input/fold';
import type { InterventionType } from '../logbook/interventionTypes';
import type { CropTotals, Ledger } from './ledger';
import { groupBy } from './sums';
import { costPerKg, hasCost, pooled } from './totals';

export const MIN_FINISHED_CROPS = 2;

export interface Practice {
  type: InterventionType;
  /** As the grower typed it; `null` for work logged with no product. */
  product: string | null;
  /** `null` when the crops that used it gave nothing. */
  costPerKg: number | null;
  crops: CropTotals[];
  /** Of the compared crops that did not use it. */
  costPerKgWithout: number | null;
}

const UNRANKED = Number.MAX_VALUE;

function practicesOf(crops: readonly CropTotals[]): Practice[] {
  const practices = new Map<string, Omit<Practice, 'costPerKg' | 'costPerKgWithout'>>();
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
    .filter((practice) => practice.crops.length < crops.length)
    .map((practice) => {
      const users = new Set(practice.crops);
      const others = crops.filter((crop) => !users.has(crop));
      return {
        ...practice,
        costPerKg: costPerKg(pooled(practice.crops)),
        costPerKgWithout: costPerKg(pooled(others)),
      };
    })
    .sort(
      (a, b) =>
        (a.costPerKg ?? UNRANKED) - (b.costPerKg ?? UNRANKED) ||
        Number(a.product === null) - Number(b.product === null),
    );
}

/** By species key, the finished crops where there are enough to compare. One with no cost would look free. */
export function comparedCrops({ crops }: Ledger): Map<string, CropTotals[]> {
  const costed = [...crops.values()].filter(
    (crop) => crop.planting.crop.status === 'finished' && hasCost(crop),
  );
  const bySpecies = groupBy(costed, (crop) => crop.planting.species);
  return new Map([...bySpecies].filter(([, own]) => own.length >= MIN_FINISHED_CROPS));
}

/** By species key, cheapest kilo first. What every crop had tells none apart, so it is left out. */
export function rankedPractices(ledger: Ledger): Map<string, Practice[]> {
  const ranked = new Map<string, Practice[]>();
  for (const [species, crops] of comparedCrops(ledger)) {
    const practices = practicesOf(crops);
    if (practices.some((practice) => practice.costPerKg !== null)) ranked.set(species, practices);
  }
  return ranked;
}
