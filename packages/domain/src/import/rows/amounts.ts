import { readMinutes } from '../../input/typedMinutes';
import { tidy } from '../../input/typedNumber';
import { TYPE_RULES, type InterventionType } from '../../logbook/interventionTypes';
import { isMetric, measureStem } from '../../logbook/measures';
import type { Intervention } from '../../logbook/records';
import { findUnit, sizeIn, splitAmount } from '../cells/units';
import { oncePerText } from '../pace';
import type { Field, SheetReader } from './sheetReader';

export interface Amounts extends Pick<Intervention, 'quantity' | 'unit' | 'count' | 'measure' | 'labourMin'> {
  /** What a unit price multiplies: the bunches or the pounds, but the kg of a weight in grams. */
  pricedUnits: number | null;
}

interface Amount {
  value: number;
  /** A known unit's key, or the grower's own word. */
  unit: string;
}

const LIKELY_UNITS: Record<InterventionType, string[]> = {
  sowing: ['seeds', 'plants', 'g', 'packet'],
  harvest: ['kg', 'g', 'lb', 'oz', 'piece', 'bunch'],
  watering: ['l', 'm3', 'can', 'min'],
  fertilising: ['kg', 'g', 't', 'l'],
  treatment: ['l', 'ml', 'g', 'kg'],
  upkeep: ['min', 'h'],
};
const POUNDS_AND_OUNCES = /^(\d+) ?(?:lbs?|pounds?)[ .,]*(\d+(?:\.\d+)?) ?(?:oz|ounces?)\.?$/i;

/** Reads how much was sown, picked or spread, and how long it took. */
export class AmountReader {
  /** The first spelling of each of the grower's own measures. */
  private readonly ownWords = new Map<string, string>();
  private readonly unitNamed = oncePerText((word) => findUnit(word) ?? this.ownMeasure(word));
  private labourShowsMinutes: boolean | undefined;

  constructor(private readonly reader: SheetReader) {}

  /** Of several columns, the first in the type's own unit is the quantity, and one in another measure the count. */
  amounts(fields: readonly (Field | undefined)[], type: InterventionType): Amounts {
    const { units } = TYPE_RULES[type];
    const read: Amounts = {
      quantity: null,
      unit: units[0],
      count: null,
      measure: null,
      labourMin: 0,
      pricedUnits: null,
    };
    for (const field of fields) {
      const amount = field && this.amountIn(field, type);
      if (!amount) continue;
      const unit = units.find((stored) => sizeIn(stored, amount.unit));
      const minutes = amount.value * (sizeIn('min', amount.unit) ?? 0);
      const counted = { count: amount.value, measure: amount.unit };
      if (unit && !read.quantity) {
        Object.assign(read, { quantity: tidy(amount.value * sizeIn(unit, amount.unit)!), unit });
        // As in the entry form, 750 g is shown as it was written.
        if (isMetric(amount.unit) && amount.unit !== unit && !read.count) Object.assign(read, counted);
      } else if (minutes && type === 'watering') Object.assign(read, { count: minutes, measure: 'drip' });
      else if (minutes) read.labourMin = Math.round(minutes);
      else if (amount.value && amount.unit !== unit) Object.assign(read, counted);
      const isSmall = amount.unit === 'g' || amount.unit === 'ml';
      if (!unit || !read.pricedUnits) read.pricedUnits = isSmall ? amount.value / 1000 : amount.value;
    }
    return read;
  }

  labourMin(): number {
    const { reader } = this;
    const field = reader.field.labour;
    const text = reader.text(field).replace(/^(\d+:\d\d):\d\d$/, '$1');
    if (!field || !text) return 0;
    const minutes = reader.number(field, text, readMinutes) ?? 0;
    if (/[a-z:]/i.test(text) || minutes === 0) return Math.round(minutes);
    // Among "20 min" and "1h30", a bare 45 is minutes. A bare 1.5 or 2 may well be hours.
    this.labourShowsMinutes ??= reader.sheet.rows.some(({ cells }) =>
      /\d ?(m|h ?\d)/i.test(cells[field.index] ?? ''),
    );
    const shown = this.labourShowsMinutes && minutes >= 10 ? 'min' : undefined;
    const unit = (sizeIn('min', field.unit ?? '') ? field.unit : shown) ?? this.askUnit(field, text);
    return Math.round(minutes * (sizeIn('min', unit ?? '') ?? 0));
  }

  private amountIn(field: Field, type: InterventionType): Amount | undefined {
    const { reader } = this;
    const text = reader.text(field);
    const besideOz = field.role === 'weight' && reader.number(reader.field.ounces);
    if (besideOz && (!text || field.unit === 'lb'))
      return { value: (reader.number(field) ?? 0) + besideOz / 16, unit: 'lb' };
    if (!text) return undefined;
    const [, pounds, ounces] = POUNDS_AND_OUNCES.exec(text) ?? [];
    if (pounds) return { value: Number(pounds) + Number(ounces) / 16, unit: 'lb' };
    if (/^\d+ ?[h:] ?\d\d/i.test(text))
      return { value: reader.number(field, text, readMinutes) ?? 0, unit: 'min' };

    const { digits, word } = splitAmount(text);
    const value = reader.number(field, digits);
    const unit = word ? this.unitNamed(word) : this.unitBeside(field, type);
    // Nothing is nothing in any unit.
    const settled = unit ?? (value === 0 ? TYPE_RULES[type].units[0] : this.askUnit(field, text, type));
    return value === null || !settled ? undefined : { value, unit: settled };
  }

  /** From the row's unit column, or else the heading. */
  private unitBeside(field: Field, type: InterventionType): string | undefined {
    const { reader } = this;
    const { quantity, count, unit, weightUnit, measure } = reader.field;
    const own = reader.text(field.role === 'weight' ? weightUnit : field === count ? measure : undefined);
    if (own) return field.unit ?? this.unitNamed(own);
    const word = reader.text(unit);
    const inRow = word ? this.unitNamed(word) : undefined;
    if (field === quantity) return inRow ?? field.unit;
    if (field.unit) return field.unit;
    // With several amounts in a row, "bunches" is the count's unit and "kg" the weight's.
    const isWeighed = sizeIn('kg', inRow ?? '') !== undefined;
    if (field === count) return inRow && !isWeighed ? inRow : type === 'harvest' ? 'piece' : undefined;
    return isWeighed || !(reader.text(quantity) || reader.text(count)) ? inRow : undefined;
  }

  private askUnit(field: Field, example: string, type?: InterventionType): string | undefined {
    // A column for each crop is one question for them all.
    const key = `unit:${field.role === 'cropHarvest' ? field.role : field.key}:${type ?? ''}`;
    const units = LIKELY_UNITS[type ?? 'upkeep'];
    return this.reader.ask(key, { kind: 'unit', column: field.name, example, type, units });
  }

  private ownMeasure(word: string): string {
    const stem = measureStem(word);
    if (!this.ownWords.has(stem)) this.ownWords.set(stem, word);
    return this.ownWords.get(stem)!;
  }
}
