import { v5 } from 'uuid';
import { z } from 'zod';
import type { Share } from '../community/posts';
import { splitByArea } from '../costs/split';
import { report } from '../input/problems';
import { readNumber, writeNumber, type DecimalMark } from '../input/typedNumber';
import { TYPE_RULES, type InterventionType, type Unit } from '../logbook/interventionTypes';
import type { Intervention, Plot } from '../logbook/records';
import { writeSchemas, type Records } from '../logbook/resources';
import { unfinishedCrops } from './cropForm';
import { numberIn, type FormContext } from './formContext';
import { readAs } from './readAs';

export type TypedUnit = Unit | 'g';

export interface TypedEntry {
  id: string;
  /** True when `id` is the entry's own. Otherwise each plot's entry takes an id made from it. */
  keepsId: boolean;
  /** Of the version that the form was filled from, which a pull may replace while it is open. */
  lineage: Intervention['lineage'];
  type: InterventionType;
  at: string;
  plotIds: string[];
  cropIds: string[];
  quantity: string;
  unit: TypedUnit;
  labourMin: string;
  costEur: string;
  product: string;
  photoKeys: string[];
  notes: string;
  share: Share;
}

const DECIMALS: Record<Unit, number> = { seeds: 0, plants: 0, min: 0, kg: 3, l: 3 };
const UNIT_SUFFIX = /\s*(kg|g|ml|l|min)\s*$/i;

export function unitsFor(type: InterventionType): [TypedUnit, ...TypedUnit[]] {
  const { units } = TYPE_RULES[type];
  return units.includes('kg') ? [...units, 'g'] : [...units];
}

export function typedEntry(
  entry: Pick<Intervention, 'id' | 'type' | 'at'> & Partial<Intervention>,
  keepsId: boolean,
  mark: DecimalMark,
): TypedEntry {
  const { id, type, at, plotId, cropIds = [], photoKeys = [] } = entry;
  const units = unitsFor(type);
  return {
    id,
    keepsId,
    lineage: (keepsId && entry.lineage) || null,
    type,
    at,
    cropIds,
    photoKeys,
    plotIds: plotId ? [plotId] : [],
    quantity: writeNumber(entry.quantity, mark),
    unit: units.find((unit) => unit === entry.unit) ?? units[0],
    labourMin: writeNumber(entry.labourMin || null, mark),
    costEur: writeNumber(entry.costEur, mark),
    product: entry.product ?? '',
    notes: entry.notes ?? '',
    share: null,
  };
}

/** Known before the save, so that saving a draft twice doubles nothing. */
export function entryIdOn(plotId: string, { id, keepsId }: TypedEntry): string {
  return keepsId ? id : v5(plotId, id);
}

export const storedUnit = (unit: TypedUnit): Unit => (unit === 'g' ? 'kg' : unit);

/** A unit typed after the number, as in "750 g", counts before the one chosen. */
function splitQuantity({ quantity, unit }: TypedEntry): { digits: string; thousandths: boolean } {
  const suffix = UNIT_SUFFIX.exec(quantity)?.[1]?.toLowerCase();
  const base = storedUnit(unit);
  const small = ({ kg: 'g', l: 'ml' } as Partial<Record<Unit, string>>)[base];
  if (!suffix || (suffix !== base && suffix !== small))
    return { digits: quantity, thousandths: unit === 'g' };
  return { digits: quantity.replace(UNIT_SUFFIX, ''), thousandths: suffix === small };
}

/** The typed quantity in its stored unit, or `null` while it is blank or unreadable. */
export function quantityOf(typed: TypedEntry, mark: DecimalMark): number | null {
  const { digits, thousandths } = splitQuantity(typed);
  const reading = readNumber(digits, mark);
  if (!('value' in reading) || reading.value === null) return null;
  return thousandths ? Number((reading.value / 1000).toFixed(7)) : reading.value;
}

function sharedBetween(
  plots: Plot[],
  whole: Intervention,
  typed: TypedEntry,
  records: Records,
): Intervention[] {
  const shares = (amount: number | null, decimals: number): (number | null)[] =>
    plots.length === 1 || amount === null ? plots.map(() => amount) : splitByArea(amount, plots, decimals);
  const quantities = shares(whole.quantity, DECIMALS[storedUnit(typed.unit)]);
  const costs = shares(whole.costEur, 2);
  const labour = shares(whole.labourMin, 0);
  const plotOf = new Map(records.crops.map((crop) => [crop.id, crop.plotId]));
  return plots.map((plot, index) => ({
    ...whole,
    id: entryIdOn(plot.id, typed),
    plotId: plot.id,
    cropIds:
      plots.length === 1 ? whole.cropIds : whole.cropIds.filter((cropId) => plotOf.get(cropId) === plot.id),
    quantity: quantities[index] ?? null,
    costEur: costs[index] ?? null,
    labourMin: labour[index] ?? 0,
  }));
}

/** Gives one entry for each chosen plot, with quantity, cost and labour shared by area. */
export function entryFormSchema(
  { mark, now }: FormContext,
  records: Records,
  edited?: Intervention,
): z.ZodType<Intervention[], TypedEntry> {
  const schema = writeSchemas(now).interventions;
  const lacksCrop = (plot: Plot, cropIds: string[]): boolean => {
    // An entry made before the plot had crops may stay as it is.
    if (edited?.plotId === plot.id && String(edited.cropIds) === String(cropIds)) return false;
    const chosen = records.crops.some((crop) => crop.plotId === plot.id && cropIds.includes(crop.id));
    return !chosen && unfinishedCrops(records.crops, plot.id).length > 0;
  };

  return z.custom<TypedEntry>().transform((typed, context) => {
    const plots = records.plots.filter((plot) => typed.plotIds.includes(plot.id));
    if (plots.length === 0) report(context, ['plotIds'], 'choosePlot');

    if (plots.some((plot) => lacksCrop(plot, typed.cropIds))) report(context, ['cropIds'], 'chooseCrop');
    numberIn(context, 'quantity', splitQuantity(typed).digits, mark);
    const built = {
      ...typed,
      plotId: plots[0]?.id,
      quantity: quantityOf(typed, mark),
      unit: storedUnit(typed.unit),
      labourMin: numberIn(context, 'labourMin', typed.labourMin.replace(/\s*min\s*$/i, ''), mark) ?? 0,
      costEur: numberIn(context, 'costEur', typed.costEur, mark),
      updatedAt: new Date(now()).toISOString(),
    };
    const whole = readAs(schema, built, context, { plotId: 'plotIds' });
    if (context.issues.length > 0) return z.NEVER;
    return sharedBetween(plots, whole, typed, records).map((entry) => readAs(schema, entry, context));
  });
}
