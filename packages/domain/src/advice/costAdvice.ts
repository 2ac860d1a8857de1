import type { Ledger } from '../costs/ledger';
import { toCents } from '../costs/money';
import { rankedPractices, type Practice } from '../costs/practices';
import type { WeatherFormats } from '../weather/formats';
import { cropName } from './findings';
import type { Advice } from './recommendation';

export type Cheapest = Pick<Practice, 'type' | 'product' | 'costPerKg'>;

export interface CostPerKg {
  species: string;
  costPerKg: number;
  medianCostPerKg: number | null;
  cheapest: Cheapest | null;
}

/** By species key, for those with enough finished crops to tell. */
export function cheapestPractices(ledger: Ledger): Map<string, Cheapest> {
  const cheapest = new Map<string, Cheapest>();
  for (const [species, [first]] of rankedPractices(ledger))
    if (first)
      cheapest.set(species, { type: first.type, product: first.product, costPerKg: first.costPerKg });
  return cheapest;
}

/** The median has two significant digits, so the grower who is the median must not look dearer than it. */
export function isAboveMedian({
  costPerKg,
  medianCostPerKg,
}: Pick<CostPerKg, 'costPerKg' | 'medianCostPerKg'>): boolean {
  return medianCostPerKg !== null && Number(costPerKg.toPrecision(2)) > medianCostPerKg;
}

/** For each species that costs the grower more per kg than the regional median: their own cheapest practice. */
export function costAdvice(costs: readonly CostPerKg[], formats: WeatherFormats): Advice[] {
  const { t, euros } = formats;
  return costs.filter(isAboveMedian).map(({ species, costPerKg, medianCostPerKg, cheapest }) => {
    const crop = cropName(species, formats);
    // To the cent, as the reason shows both.
    const better =
      cheapest && toCents(cheapest.costPerKg ?? costPerKg) < toCents(costPerKg) ? cheapest : null;
    const type = better && t(`types.${better.type}`).toLowerCase();
    const practice = better?.product ? t('advice.cost.practice', { type, product: better.product }) : type;
    const reason = better ? 'reason' : cheapest ? 'reasonNoCheaper' : 'reasonNoPractice';
    return {
      rule: 'cost',
      event: species,
      plotIds: [],
      cropId: null,
      text: practice ? t('advice.cost.text', { crop, practice }) : t('advice.cost.noPractice', { crop }),
      reason: t(`advice.cost.${reason}`, {
        own: euros(costPerKg),
        median: euros(medianCostPerKg ?? 0),
        cheapest: euros(cheapest?.costPerKg ?? 0),
      }),
      expiresAt: null,
      task: { title: t('advice.cost.task', { crop }), type: 'upkeep', dueOn: null },
    };
  });
}
