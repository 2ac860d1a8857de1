import { v5 } from 'uuid';
import { z } from 'zod';
import type { Share } from '../community/posts';
import { groupBy } from '../costs/sums';
import { report } from '../input/problems';
import { readMinutes } from '../input/typedMinutes';
import { writeNumber, type DecimalMark } from '../input/typedNumber';
import { TYPE_RULES, type InterventionType } from '../logbook/interventionTypes';
import { wholeOf, type Job } from '../logbook/jobs';
import { metricSize } from '../logbook/measures';
import { minutesOf } from '../logbook/planner';
import type { Intervention } from '../logbook/records';
import { writeSchemas, type Records } from '../logbook/resources';
import { measureOf, readAmount, sizeUnitOf, typedAmount, type TypedAmount } from './entryAmount';
import { cropsToChooseFrom, plotOfCrop } from './entryCrops';
import { numberIn, valueIn, type FormContext } from './formContext';
import { jobParts } from './jobParts';
import { laidOver, readAs } from './readAs';
import type { Linked } from './rebase';

export interface TypedEntry extends TypedAmount {
  id: string;
  /** True when one of the entries has `id` for its own. Otherwise each plot's entry takes an id made from it. */
  keepsId: boolean;
  at: string;
  plotIds: string[];
  /** Crops of a plot that is no longer chosen stay here, in case it is chosen again. */
  cropIds: string[];
  /** Of the crop that a sowing starts on each plot, in place of `cropIds`. */
  species: string;
  variety: string;
  areaM2: string;
  /** On a full plot, the new crop finishes those that are there. Otherwise they share it. */
  replacesCrops: boolean;
  isLastPick: boolean;
  labourMin: string;
  costEur: string;
  product: string;
  authorisationNumber: string | null;
  target: string | null;
  waitDays: string | null;
  growthStage: string;
  photoKeys: string[];
  notes: string;
  share: Share;
}

export const LINKED_ENTRY_FIELDS: Linked<TypedEntry> = [
  ['type', 'quantity', 'unit', 'size'],
  ['price', 'isPriceByKg'],
  ['plotIds', 'cropIds'],
];

const NO_TREATMENT = { authorisationNumber: null, target: null, waitDays: null, growthStage: null };

/** Such work has one minutes field, its labour, which is stored as its quantity too. */
const isMeasuredInTime = (type: InterventionType): boolean => TYPE_RULES[type].units[0] === 'min';

export function typedEntry(
  entry: Pick<Intervention, 'id' | 'type' | 'at'> & Partial<Intervention>,
  keepsId: boolean,
  mark: DecimalMark,
): TypedEntry {
  const { id, at, plotId, cropIds = [], photoKeys = [] } = entry;
  return {
    ...typedAmount(entry, mark),
    id,
    keepsId,
    at,
    cropIds,
    photoKeys,
    plotIds: plotId ? [plotId] : [],
    species: '',
    variety: '',
    areaM2: '',
    replacesCrops: false,
    isLastPick: false,
    labourMin: writeNumber(minutesOf(entry) || null, mark),
    costEur: writeNumber(entry.costEur, mark),
    product: entry.product ?? '',
    authorisationNumber: entry.authorisationNumber ?? '',
    target: entry.target ?? '',
    waitDays: writeNumber(entry.waitDays, mark),
    growthStage: entry.growthStage ?? '',
    notes: entry.notes ?? '',
    share: null,
  };
}

/** Reads a draft that an earlier release kept. */
export function upgradedEntryDraft(draft: TypedEntry): TypedEntry {
  const { type, quantity, unit, size } = draft;
  if (size !== undefined) return draft;
  // Upkeep once had two minutes fields, in drafts known by their `lineage`. The one that was in view stays.
  if ('lineage' in draft && isMeasuredInTime(type) && quantity.trim() !== '')
    return { ...draft, quantity: '', unit: 'min', labourMin: quantity };
  // The unit may be one that was chosen for another type, while the form showed this type's first.
  const { units } = TYPE_RULES[type];
  const wasShown = units.some((own) => own === unit || metricSize(unit ?? '', own));
  return wasShown ? draft : { ...draft, unit: units[0] };
}

/** Known before the save, so that saving a draft twice doubles nothing. */
export const entryIdOn = (plotId: string, { id }: TypedEntry): string => v5(plotId, id);

/** Each plot keeps its entry. The form's own entry goes to the first plot that has none, if its own is not chosen. */
function entryIds(typed: TypedEntry, plotIds: string[], stored: readonly Intervention[]): string[] {
  const kept = plotIds.map((plotId) => stored.find((entry) => entry.plotId === plotId)?.id);
  const heir = typed.keepsId && !kept.includes(typed.id) ? kept.indexOf(undefined) : -1;
  // A plot that rejoins a job must not take the id of the entry that was dropped, which may be gone for good.
  const version = stored[0]?.updatedAt ?? '';
  return plotIds.map(
    (plotId, at) => kept[at] ?? (at === heir ? typed.id : entryIdOn(plotId + version, typed)),
  );
}

/** Amounts left alone are not read back: a size is shown rounded, and upkeep may hold its minutes in either field. */
function amountsOf(
  typed: TypedEntry,
  edited: Intervention | undefined,
  mark: DecimalMark,
  context: z.RefinementCtx,
): Partial<Intervention> {
  const stored = edited && typedEntry(edited, true, mark);
  const keeps = (...fields: (keyof TypedEntry)[]): boolean =>
    fields.every((field) => typed[field] === stored?.[field]);
  const labourMin = valueIn(context, 'labourMin', readMinutes(typed.labourMin, mark));
  const isTime = isMeasuredInTime(typed.type);
  const read = {
    ...readAmount(isTime ? { ...typed, quantity: '' } : typed, mark, context),
    ...(isTime && { quantity: labourMin }),
    labourMin: labourMin ?? 0,
  };
  if (!edited || !keeps('type', 'quantity', 'unit', 'size') || (isTime && !keeps('labourMin'))) return read;
  const { quantity, unit, count, measure } = edited;
  return {
    quantity,
    unit,
    count,
    measure,
    labourMin: (keeps('labourMin') ? edited : read).labourMin,
    valueEur: (keeps('price', 'isPriceByKg') ? edited : read).valueEur,
  };
}

/** Gives one entry for each chosen plot. Several are a job, whose amounts are shared by area. */
export function entryFormSchema(
  { mark, now }: FormContext,
  records: Records,
  job?: Job,
): z.ZodType<Intervention[], TypedEntry> {
  return z.custom<TypedEntry>().transform((typed, context) => {
    const schema = writeSchemas(now).interventions;
    const stored = job ?? [];
    const edited = job && wholeOf(job);
    const plots = records.plots.filter((plot) => typed.plotIds.includes(plot.id));
    if (plots.length === 0) report(context, ['plotIds'], 'choosePlot');
    if (cropsToChooseFrom(typed, records.crops, stored).size > 0) report(context, ['cropIds'], 'chooseCrop');

    const amounts = amountsOf(typed, edited, mark, context);
    const fields = {
      ...typed,
      ...amounts,
      ...(typed.type === 'treatment'
        ? { waitDays: numberIn(context, 'waitDays', typed.waitDays ?? '', mark) }
        : NO_TREATMENT),
      plotId: plots[0]?.id,
      cropIds: [],
      costEur: numberIn(context, 'costEur', typed.costEur, mark),
      jobId: edited?.jobId ?? (plots.length > 1 ? typed.id : null),
    };
    const lacksSize = amounts.count && !amounts.quantity && sizeUnitOf(typed.type, measureOf(typed));
    const whole = readAs(schema, laidOver(edited, fields, now()), context, {
      plotId: 'plotIds',
      count: 'quantity',
      measure: 'quantity',
      valueEur: 'price',
      ...(lacksSize && { quantity: 'size' }),
      ...(isMeasuredInTime(typed.type) && { quantity: 'labourMin' }),
    });
    if (context.issues.length > 0) return z.NEVER;

    const ids = entryIds(
      typed,
      plots.map(({ id }) => id),
      stored,
    );
    const cropsOn = groupBy(typed.cropIds, plotOfCrop(typed, records.crops, stored));
    return jobParts(whole, plots, job).map((part, index) =>
      readAs(schema, { ...part, id: ids[index], cropIds: cropsOn.get(part.plotId) }, context),
    );
  });
}
