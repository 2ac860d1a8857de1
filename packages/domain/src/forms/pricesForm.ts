import { z } from 'zod';
import type { MoneyField } from '../costs/blanks';
import { plantingsOf } from '../costs/items';
import { toCents, toEuros } from '../costs/money';
import { splitWhole } from '../costs/split';
import { groupBy, sumOf } from '../costs/sums';
import { MAX_COST_EUR } from '../input/fields';
import { fold } from '../input/fold';
import { report } from '../input/problems';
import { tidy, type DecimalMark } from '../input/typedNumber';
import { groupJobs, jobOf, wholeOf, type Job } from '../logbook/jobs';
import { metricSize } from '../logbook/measures';
import { lastPrice } from '../logbook/prices';
import type { Intervention } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { numberIn } from './formContext';
import { lastUnitPrice } from './suggestions';

/** What a price is for: one of the entry's measure, one of its unit, or the job itself when it has no amount. */
type Basis = 'count' | 'quantity' | 'job';

/** Blank entries that one price fills: of one species or product, and counted alike. */
export interface PriceGroup {
  /** Its first entry's id, which also names its field in the form. */
  id: string;
  sample: Intervention;
  /** Of a harvest or a sowing. */
  species: string[];
  basis: Basis;
  jobs: Job[];
  amount: number;
  lastPrice: number | null;
}

function basisOf({ count, measure, quantity, unit }: Intervention): Basis {
  if (count && measure && !metricSize(measure, unit)) return 'count';
  return quantity && unit !== 'min' ? 'quantity' : 'job';
}

function amountOf(job: Job, basis: Basis): number {
  return basis === 'job' ? 1 : sumOf(job, (entry) => entry[basis] ?? 0);
}

function countedAs(entry: Intervention): string | null {
  return { count: entry.measure, quantity: entry.unit, job: null }[basisOf(entry)];
}

type Unpriced = Omit<PriceGroup, 'lastPrice'>;

/** Turns a price for the unit into one for the group's basis. */
function fromUnitPrice(eur: number, { jobs, amount }: Unpriced): number | null {
  const quantities = jobs.map((job) => amountOf(job, 'quantity'));
  return quantities.includes(0) ? null : (eur * sumOf(quantities, Number)) / amount;
}

function lastValue(group: Unpriced, records: Records): number | null {
  const [species, ...others] = group.species;
  const per = countedAs(group.sample) ?? 'kg';
  const price = species && others.length === 0 ? lastPrice(records, species, per) : undefined;
  if (!price) return null;
  return price.per === per ? price.eur : fromUnitPrice(price.eur, group);
}

/** `costed` holds the entries of the group's product or species. */
function lastCost(group: Unpriced, costed: readonly Intervention[]): number | null {
  const { type, product, unit } = group.sample;
  const per = countedAs(group.sample);
  if (!per) {
    const last = costed.find((entry) => basisOf(entry) === 'job');
    return last ? wholeOf(jobOf(last, costed)).costEur : null;
  }
  const priceFor = (one: string): number | undefined => lastUnitPrice(costed, type, product ?? '', one);
  const unitPrice = unit && priceFor(unit);
  return priceFor(per) ?? (unitPrice ? fromUnitPrice(unitPrice, group) : null);
}

/** With the fewest decimals that still give the whole amount its cost to the cent. */
function plainest(price: number, amount: number): number {
  const rounded = [2, 3, 4, 5, 6].map((decimals) => Number(price.toFixed(decimals)));
  return rounded.find((plain) => toCents(plain * amount) === toCents(price * amount)) ?? price;
}

/** The blanks among these entries and the rest of their jobs. */
export function priceGroups(records: Records, field: MoneyField, entryIds: readonly string[]): PriceGroup[] {
  const { interventions } = records;
  const plantings = plantingsOf(records);
  const speciesOf = ({ type, cropIds }: Intervention): string[] =>
    type === 'harvest' || type === 'sowing'
      ? [...new Set(cropIds.flatMap((id) => plantings.get(id)?.species ?? []))].sort()
      : [];
  const products = new Map(
    [...new Set(interventions.map(({ product }) => product))].map((product) => [
      product,
      fold(product ?? ''),
    ]),
  );
  const subjectOf = (entry: Intervention): string =>
    `${entry.type} ${speciesOf(entry).join()} ${products.get(entry.product)}`;

  const ids = new Set(entryIds);
  const jobIds = new Set(interventions.filter(({ id }) => ids.has(id)).map(({ id, jobId }) => jobId ?? id));
  const blanks = interventions.filter(
    (entry) => entry[field] === null && jobIds.has(entry.jobId ?? entry.id),
  );
  const costed = groupBy(
    field === 'costEur' ? interventions.filter(({ costEur }) => costEur !== null) : [],
    subjectOf,
  );
  return [...groupBy(blanks, (entry) => `${subjectOf(entry)} ${countedAs(entry)}`).values()].map(
    (entries) => {
      const [sample] = entries as Job;
      const [basis, jobs] = [basisOf(sample), groupJobs(entries)];
      const amount = sumOf(jobs, (job) => amountOf(job, basis));
      const group = { id: sample.id, sample, species: speciesOf(sample), basis, jobs, amount };
      const eur =
        field === 'valueEur'
          ? lastValue(group, records)
          : lastCost(group, costed.get(subjectOf(sample)) ?? []);
      return { ...group, lastPrice: eur && plainest(eur, amount) };
    },
  );
}

export interface Filling {
  id: string;
  eur: number;
}

const centsAt = (price: number, job: Job, basis: Basis): number =>
  Math.round(tidy(100 * price * amountOf(job, basis)));

export function totalAt(price: number, { jobs, basis }: PriceGroup): number {
  return toEuros(sumOf(jobs, (job) => centsAt(price, job, basis)));
}

/** Each job's sum is rounded once, and shared between its plots as its amount is, or else by their areas. */
function fillingsAt(price: number, { jobs, basis }: PriceGroup, plots: Records['plots']): Filling[] {
  const areas = new Map(plots.map(({ id, areaM2 }) => [id, areaM2]));
  const weightOf = (entry: Intervention): number =>
    (basis === 'job' ? areas.get(entry.plotId) : entry[basis]) ?? 1;
  return jobs.flatMap((job) => {
    const weights = job.map((entry) => ({ id: entry.id, areaM2: weightOf(entry) }));
    const cents = splitWhole(centsAt(price, job, basis), weights);
    return job.map(({ id }, index) => ({ id, eur: toEuros(cents[index] ?? 0) }));
  });
}

/** Reads a typed price for each group's id. A group left blank stays as it is. */
export function pricesFormSchema(
  groups: readonly PriceGroup[],
  plots: Records['plots'],
  mark: DecimalMark,
): z.ZodType<Filling[], Record<string, string>> {
  return z.custom<Record<string, string>>().transform((typed, context) => {
    const [first] = groups;
    if (first && groups.every(({ id }) => !typed[id]?.trim())) report(context, [first.id], 'required');
    return groups.flatMap((group) => {
      const price = numberIn(context, group.id, typed[group.id] ?? '', mark);
      const fillings = price === null ? [] : fillingsAt(price, group, plots);
      const dearest = fillings.reduce((most, { eur }) => Math.max(most, eur), 0);
      if (price && dearest > MAX_COST_EUR)
        report(context, [group.id], 'atMost', {
          maximum: toEuros(Math.floor((toCents(MAX_COST_EUR) * price) / dearest)),
        });
      return fillings;
    });
  });
}
