import { v5 } from 'uuid';
import { z } from 'zod';
import type { Share } from '../community/posts';
import { splitByArea } from '../costs/split';
import { report } from '../input/problems';
import { readNumber, writeNumber, type DecimalMark } from '../input/typedNumber';
import { TYPE_RULES, type InterventionType, type Unit } from '../logbook/interventionTypes';
import { minutesOf } from '../logbook/planner';
import type { Crop, Intervention, Plot } from '../logbook/records';
import { writeSchemas, type Records } from '../logbook/resources';
import { unfinishedCrops } from './cropForm';
import { numberIn, type FormContext } from './formContext';
import { laidOver, readAs } from './readAs';
import { isSame, type Linked } from './rebase';

export type TypedUnit = Unit | 'g';

export interface TypedEntry {
  id: string;
  /** True when `id` is the entry's own. Otherwise each plot's entry takes an id made from it. */
  keepsId: boolean;
  type: InterventionType;
  at: string;
  plotIds: string[];
  /** Crops of a plot that is no longer chosen stay here, in case it is chosen again. */
  cropIds: string[];
  quantity: string;
  /** The last one chosen, which may be another type's: read it with `unitOf`. */
  unit: TypedUnit;
  labourMin: string;
  costEur: string;
  product: string;
  photoKeys: string[];
  notes: string;
  share: Share;
}

export const LINKED_ENTRY_FIELDS: Linked<TypedEntry> = [
  ['type', 'quantity', 'unit'],
  ['plotIds', 'cropIds'],
];

const DECIMALS: Record<Unit, number> = { seeds: 0, plants: 0, min: 0, kg: 3, l: 3 };
const UNIT_SUFFIX = /\s*(kg|g|ml|l|min)\s*$/i;

export function unitsFor(type: InterventionType): [TypedUnit, ...TypedUnit[]] {
  const { units } = TYPE_RULES[type];
  return units.includes('kg') ? [...units, 'g'] : [...units];
}

export function unitOf({ type, unit }: { type: InterventionType; unit?: TypedUnit | null }): TypedUnit {
  const units = unitsFor(type);
  return units.find((option) => option === unit) ?? units[0];
}

/** Such work has one minutes field, its labour, which is stored as its quantity too. */
export const isMeasuredInTime = (type: InterventionType): boolean => TYPE_RULES[type].units[0] === 'min';

export function typedEntry(
  entry: Pick<Intervention, 'id' | 'type' | 'at'> & Partial<Intervention>,
  keepsId: boolean,
  mark: DecimalMark,
): TypedEntry {
  const { id, type, at, plotId, cropIds = [], photoKeys = [] } = entry;
  return {
    id,
    keepsId,
    type,
    at,
    cropIds,
    photoKeys,
    plotIds: plotId ? [plotId] : [],
    quantity: isMeasuredInTime(type) ? '' : writeNumber(entry.quantity, mark),
    unit: unitOf(entry),
    labourMin: writeNumber(minutesOf(entry) || null, mark),
    costEur: writeNumber(entry.costEur, mark),
    product: entry.product ?? '',
    notes: entry.notes ?? '',
    share: null,
  };
}

/** A draft from when upkeep had two minutes fields, known by its `lineage`, keeps the one that was in view. */
export function upgradedEntryDraft(draft: TypedEntry): TypedEntry {
  const hasBoth = 'lineage' in draft && isMeasuredInTime(draft.type) && draft.quantity.trim() !== '';
  return hasBoth ? { ...draft, quantity: '', labourMin: draft.quantity } : draft;
}

/**
 * The crops of an entry that is logged again. Finished ones give way to what grows there now, and the form asks
 * if that leaves none. A harvest keeps them, as a late pick is not of the next crop.
 */
export function repeatedCropIds({ type, plotId, cropIds }: Intervention, crops: readonly Crop[]): string[] {
  const growing = unfinishedCrops(crops, plotId);
  const eligible = type === 'harvest' || growing.length === 0 ? crops : growing;
  return cropIds.filter((id) => eligible.some((crop) => crop.id === id));
}

/** Known before the save, so that saving a draft twice doubles nothing. */
export function entryIdOn(plotId: string, { id, keepsId }: TypedEntry): string {
  return keepsId ? id : v5(plotId, id);
}

export const storedUnit = (unit: TypedUnit): Unit => (unit === 'g' ? 'kg' : unit);

/** A unit typed after the number, as in "750 g", counts before the one chosen. */
function splitQuantity(typed: TypedEntry): { digits: string; thousandths: boolean } {
  const unit = unitOf(typed);
  const quantity = isMeasuredInTime(typed.type) ? typed.labourMin : typed.quantity;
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

type Amounts = Pick<Intervention, 'quantity' | 'unit' | 'labourMin'>;

function amountsOf(typed: TypedEntry, mark: DecimalMark, context: z.RefinementCtx): Amounts {
  if (!isMeasuredInTime(typed.type)) numberIn(context, 'quantity', splitQuantity(typed).digits, mark);
  return {
    quantity: quantityOf(typed, mark),
    unit: storedUnit(unitOf(typed)),
    labourMin: numberIn(context, 'labourMin', typed.labourMin.replace(/\s*min\s*$/i, ''), mark) ?? 0,
  };
}

function sharedBetween(plots: Plot[], whole: Intervention, typed: TypedEntry): Intervention[] {
  const shares = (amount: number | null, decimals: number): (number | null)[] =>
    plots.length === 1 || amount === null ? plots.map(() => amount) : splitByArea(amount, plots, decimals);
  const quantities = shares(whole.quantity, DECIMALS[storedUnit(unitOf(typed))]);
  const costs = shares(whole.costEur, 2);
  const labour = shares(whole.labourMin, 0);
  return plots.map((plot, index) => ({
    ...whole,
    id: entryIdOn(plot.id, typed),
    plotId: plot.id,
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
  const stored = edited && typedEntry(edited, true, mark);
  const typedAmounts = (typed: TypedEntry): unknown => [
    typed.type,
    splitQuantity(typed),
    unitOf(typed),
    typed.labourMin,
  ];

  return z.custom<TypedEntry>().transform((typed, context) => {
    const plots = records.plots.filter((plot) => typed.plotIds.includes(plot.id));
    if (plots.length === 0) report(context, ['plotIds'], 'choosePlot');

    const plotOf = new Map(records.crops.map((crop) => [crop.id, crop.plotId]));
    // An entry keeps a crop that has since been deleted.
    edited?.cropIds.forEach((cropId) => plotOf.set(cropId, edited.plotId));
    const cropsOn = (plotId: string): string[] => typed.cropIds.filter((id) => plotOf.get(id) === plotId);
    const lacksCrop = ({ id }: Plot): boolean =>
      cropsOn(id).length === 0 &&
      unfinishedCrops(records.crops, id).length > 0 &&
      // An entry made before the plot had crops may stay as it is.
      !(edited?.plotId === id && edited.cropIds.length === 0);
    if (plots.some(lacksCrop)) report(context, ['cropIds'], 'chooseCrop');

    // Stored upkeep may hold its minutes in either field, so amounts left alone are not read back.
    const isLeftAlone = edited && stored && isSame(typedAmounts(typed), typedAmounts(stored));
    const { quantity, unit, labourMin } = isLeftAlone ? edited : amountsOf(typed, mark, context);
    const costEur = numberIn(context, 'costEur', typed.costEur, mark);
    const fields = { ...typed, plotId: plots[0]?.id, cropIds: [], quantity, unit, labourMin, costEur };
    const whole = readAs(schema, laidOver(edited, fields, now()), context, {
      plotId: 'plotIds',
      quantity: isMeasuredInTime(typed.type) ? 'labourMin' : 'quantity',
    });
    if (context.issues.length > 0) return z.NEVER;
    return sharedBetween(plots, whole, typed).map((entry) =>
      readAs(schema, { ...entry, cropIds: cropsOn(entry.plotId) }, context),
    );
  });
}
