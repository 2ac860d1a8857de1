import type { z } from 'zod';
import { readMinutes } from '../input/typedMinutes';
import { readNumber, tidy, writeNumber, type DecimalMark, type Reading } from '../input/typedNumber';
import { TYPE_RULES, type InterventionType, type Unit } from '../logbook/interventionTypes';
import { countOf, findMeasure, isMetric, metricSize } from '../logbook/measures';
import { priceOf, soldBy, valueAt } from '../logbook/prices';
import type { Intervention } from '../logbook/records';
import { valueIn } from './formContext';

/** A field that is `null` has been left to the grower's habits: see `withHabits`. */
export interface TypedAmount {
  type: InterventionType;
  /** A number of `unit`. */
  quantity: string;
  /** One of the type's units, or a measure. */
  unit: string | null;
  /** How much one of the measure is, in its `sizeUnitOf`. */
  size: string | null;
  price: string | null;
  isPriceByKg: boolean | null;
}

export type Amount = Pick<Intervention, 'quantity' | 'count' | 'measure' | 'valueEur'> & { unit: Unit };

export const NO_AMOUNT = { quantity: '', unit: null, size: null, price: null, isPriceByKg: null };

const SIZE_UNITS = { g: 0.001, kg: 1, l: 1, lPerHour: 1 / 60 };
type SizeUnit = keyof typeof SIZE_UNITS;
const WEIGHED_IN_GRAMS = ['bunch', 'head', 'piece', 'punnet'];

const storedUnit = (type: InterventionType, measure: string | null): Unit =>
  TYPE_RULES[type].units.find((unit) => unit === measure) ?? TYPE_RULES[type].units[0];

/** What the size of a measure is asked in, if it is asked at all. */
export function sizeUnitOf(type: InterventionType, measure: string): SizeUnit | undefined {
  const unit = storedUnit(type, measure);
  if ((unit !== 'kg' && unit !== 'l') || metricSize(measure, unit)) return undefined;
  if (isMetric(measure) && !TYPE_RULES[type].needsQuantity) return undefined;
  if (unit === 'l') return measure === 'drip' ? 'lPerHour' : 'l';
  return WEIGHED_IN_GRAMS.includes(measure) ? 'g' : 'kg';
}

export function writeSize(
  type: InterventionType,
  measure: string,
  size: number | undefined,
  mark: DecimalMark,
): string {
  const unit = sizeUnitOf(type, measure);
  return unit && size ? writeNumber(Number((size / SIZE_UNITS[unit]).toPrecision(6)), mark) : '';
}

/** "750 g" and "40 bunches" name their own measure. */
export function splitMeasure(type: InterventionType, text: string): { digits: string; measure?: string } {
  const [, digits = '', word = ''] = /^(.*?\d)\s*([^\d\s.,'’].*)$/.exec(text) ?? [];
  const measure = findMeasure(word);
  const { units, measures } = TYPE_RULES[type];
  return measure && [...units, ...measures].includes(measure) ? { digits, measure } : { digits: text };
}

/** A measure typed after the number counts before the one chosen. */
export function measureOf({ type, quantity, unit }: TypedAmount): string {
  return splitMeasure(type, quantity).measure ?? unit ?? TYPE_RULES[type].units[0];
}

export function typedAmount(
  entry: Pick<Intervention, 'type'> & Partial<Intervention>,
  mark: DecimalMark,
): TypedAmount {
  const { type, quantity = null, unit = null, measure = null, valueEur = null } = entry;
  const count = countOf({ ...entry, quantity, unit });
  const shownIn = (count && measure) || storedUnit(type, unit);
  const price = priceOf({ quantity, count, measure, valueEur });
  return {
    type,
    quantity: shownIn === 'min' ? '' : writeNumber(count || quantity, mark),
    unit: shownIn,
    size: writeSize(type, shownIn, count && quantity ? quantity / count : undefined, mark),
    price: writePrice(price?.eur, mark),
    isPriceByKg: (price?.per ?? soldBy({ count, measure })) === 'kg',
  };
}

/** 1.8 is written 1.80. */
export const writePrice = (eur: number | undefined, mark: DecimalMark): string =>
  writeNumber(eur, mark).replace(/[.,]\d$/, (decimal) => `${decimal}0`);

/** What cannot be read is `null`, and is reported to `context` under its field. */
export function readAmount(typed: TypedAmount, mark: DecimalMark, context?: z.RefinementCtx): Amount {
  const valueOf = (field: keyof TypedAmount, reading: Reading): number | null =>
    valueIn(context, field, reading);
  const { type } = typed;
  const measure = measureOf(typed);
  const unit = storedUnit(type, measure);
  const read = measure === 'drip' ? readMinutes : readNumber;
  const number = valueOf('quantity', read(splitMeasure(type, typed.quantity).digits, mark));
  if (number === null) return { quantity: null, unit, count: null, measure: null, valueEur: null };
  if ((measure === 'seeds' || measure === 'plants') && !Number.isInteger(number))
    valueOf('quantity', { problem: 'wholeNumber' });

  const sizeOfOne = (): number | null | undefined => {
    const sizeUnit = sizeUnitOf(type, measure);
    if (!sizeUnit) return metricSize(measure, unit);
    const text = typed.size?.trim() ?? '';
    if (!text && TYPE_RULES[type].needsQuantity) return valueOf('size', { problem: 'required' });
    const named = splitMeasure(type, text);
    const scale = sizeUnit === 'lPerHour' ? undefined : metricSize(named.measure ?? '', unit);
    const size = valueOf('size', readNumber(scale ? named.digits : text, mark));
    return size && size * (scale ?? SIZE_UNITS[sizeUnit]);
  };
  const size = sizeOfOne();
  const amount =
    measure === unit
      ? { quantity: number, unit, count: null, measure: null }
      : { quantity: size ? tidy(number * size) : null, unit, count: number, measure };

  const eur = type === 'harvest' ? valueOf('price', readNumber(typed.price ?? '', mark)) : null;
  const per = typed.isPriceByKg ? 'kg' : soldBy(amount);
  return { ...amount, valueEur: eur === null ? null : valueAt({ eur, per }, amount) };
}
