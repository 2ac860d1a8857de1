import { toEuros } from '../costs/money';
import { tidy } from '../input/typedNumber';
import { groupJobs, jobOf, wholeOf } from './jobs';
import { isMetric, likeWork, type History } from './measures';
import type { Intervention } from './records';

export interface Price {
  eur: number;
  /** `kg`, or a measure such as `bunch`. */
  per: string;
}

type Harvest = Pick<Intervention, 'quantity' | 'count' | 'measure'>;

/** What a harvest's price is for: its measure if it was counted, or else the kg. */
export function soldBy({ count, measure }: Omit<Harvest, 'quantity'>): string {
  return count && measure && !isMetric(measure) ? measure : 'kg';
}

function amountIn(per: string, { quantity, count, measure }: Harvest): number | null {
  if (per === 'kg') return quantity;
  return per === measure ? count : null;
}

/** To the cent. A price for the bunch gives no value to a harvest that was not counted in bunches. */
export function valueAt({ eur, per }: Price, harvest: Harvest): number | null {
  const amount = amountIn(per, harvest);
  return amount ? toEuros(Math.round(tidy(eur * amount * 100))) : null;
}

/** Only the value is stored, rounded to the cent. This is the plainest price that gives it, for the measure or the kg. */
export function priceOf(
  harvest: Harvest & Pick<Intervention, 'valueEur'>,
  choices: readonly string[] = [soldBy(harvest), 'kg'],
): Price | undefined {
  const { valueEur } = harvest;
  if (valueEur === null) return undefined;
  const rounded = (per: string, decimals: number): Price => ({
    eur: Number((valueEur / (amountIn(per, harvest) || 1)).toFixed(decimals)),
    per,
  });
  return [
    [0, 1, 2],
    [3, 4, 5, 6, 7],
  ]
    .flatMap((places) => choices.flatMap((per) => places.map((decimals) => rounded(per, decimals))))
    .find((price) => valueAt(price, harvest) === valueEur);
}

/**
 * The latest price of a species that suits a harvest sold by `per`: that of one sold the same way, or else what a kg
 * came to in any other.
 */
export function lastPrice(
  { crops, interventions }: History,
  species: string,
  per: string,
): Price | undefined {
  const isLike = likeWork(crops, { type: 'harvest', species: [species] });
  // A harvest that was given away sets no price.
  const priced = interventions.filter((entry) => entry.valueEur && isLike(entry));
  const alike = priced.find((entry) => soldBy(entry) === per);
  if (alike) return priceOf(wholeOf(jobOf(alike, interventions)));
  return priced[0] && priceOf(wholeOf(jobOf(priced[0], interventions)), ['kg']);
}

/** When these entries give a species its first price: an entry of each of its other harvests, which could take it too. */
export function unpricedBeforeFirstPrice(
  { crops, interventions }: History,
  entries: readonly Intervention[],
): Intervention[] {
  const ids = new Set(entries.flatMap((entry) => (entry.valueEur ? entry.cropIds : [])));
  const species = crops.filter(({ id }) => ids.has(id)).map((crop) => crop.species);
  const isLike = likeWork(crops, { type: 'harvest', species: species.slice(0, 1) });
  if (species.length === 0 || !entries.every(isLike)) return [];
  const harvests = interventions.filter(isLike);
  if (harvests.some(({ valueEur }) => valueEur)) return [];
  const others = harvests.filter(
    ({ id, valueEur }) => valueEur === null && !entries.some((own) => own.id === id),
  );
  return groupJobs(others).map(([first]) => first);
}
