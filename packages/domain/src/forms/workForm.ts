import { z } from 'zod';
import type { DecimalMark } from '../input/typedNumber';
import { cropsMovedBy, sownCropId, wasLastPick } from '../logbook/cropLife';
import { wholeOf, type Job } from '../logbook/jobs';
import type { Crop, Intervention } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { NO_AMOUNT } from './entryAmount';
import { repeatedCropIds, sowsNewCrop, withObviousCrops } from './entryCrops';
import { entryFormSchema, typedEntry, type TypedEntry } from './entryForm';
import { withHabits } from './entryHabits';
import type { FormContext } from './formContext';
import { readAs } from './readAs';
import { sownCrops } from './sownCrops';

/** Everything that one save of the entry form writes. */
export interface LoggedWork {
  entries: Intervention[];
  /** The entries of the plots that an edit took out of the job. */
  dropped: Intervention[];
  /** Only those that change. */
  crops: Crop[];
}

/** A form with all that can be left to the grower's habits left to them. */
export function newEntry(
  entry: Parameters<typeof typedEntry>[0],
  keepsId: boolean,
  crops: readonly Crop[],
  mark: DecimalMark,
): TypedEntry {
  const typed = typedEntry(entry, keepsId, mark);
  const productFacts = { authorisationNumber: null, target: null, waitDays: null };
  return { ...typed, ...NO_AMOUNT, ...productFacts, cropIds: withObviousCrops(typed, crops) };
}

export function editedJob(job: Job, crops: readonly Crop[], mark: DecimalMark): TypedEntry {
  return {
    ...typedEntry(wholeOf(job), true, mark),
    plotIds: job.map((entry) => entry.plotId),
    isLastPick: job.every((entry) => wasLastPick(entry, crops)),
  };
}

/** The crop that a stored sowing started, as the form names a new one. */
export function sownBy(
  entries: readonly Intervention[],
  crops: readonly Crop[],
): Pick<TypedEntry, 'species' | 'variety' | 'cropIds'> | undefined {
  const crop = crops.find(({ id, species }) =>
    entries.some(
      (entry) => entry.type === 'sowing' && entry.cropIds.includes(id) && sownCropId(entry, species) === id,
    ),
  );
  return crop && { species: crop.species, variety: crop.variety ?? '', cropIds: [] };
}

/** The same work on the plots still in use, at today's prices. A sowing that started a crop starts the next one. */
export function repeatedJob(
  job: Job,
  fresh: Pick<Intervention, 'id' | 'at'>,
  { plots, crops }: Records,
  mark: DecimalMark,
): TypedEntry {
  const inUse = job.filter(({ plotId }) => plots.some((plot) => plot.id === plotId && !plot.archivedOn));
  const typed = {
    ...typedEntry({ ...wholeOf(job), ...fresh, photoKeys: [], notes: null, growthStage: null }, false, mark),
    ...(job[0].type === 'harvest' && { size: null }),
    price: null,
    isPriceByKg: null,
    authorisationNumber: null,
    waitDays: null,
    plotIds: inUse.map((entry) => entry.plotId),
    cropIds: inUse.flatMap((entry) => repeatedCropIds(entry, crops)),
    ...sownBy(job, crops),
  };
  return job.length > 1 ? { ...typed, cropIds: withObviousCrops(typed, crops) } : typed;
}

/** The entry form whole: its entries, read with the grower's habits, and what they do to crops. */
export function workFormSchema(
  form: FormContext,
  records: Records,
  job?: Job,
): z.ZodType<LoggedWork, TypedEntry> {
  return z.custom<TypedEntry>().transform((typed, context) => {
    const read = readAs(entryFormSchema(form, records, job), withHabits(typed, records, form.mark), context);
    if (context.issues.length > 0) return z.NEVER;
    const entries = sowsNewCrop(typed)
      ? read.map((entry) => ({ ...entry, cropIds: [sownCropId(entry, typed.species)] }))
      : read;

    const before = job ?? [];
    const moved = cropsMovedBy({ before, after: entries, isLastPick: typed.isLastPick }, records);
    const changed = new Map(moved.map((crop) => [crop.id, crop]));
    if (sowsNewCrop(typed)) {
      const crops = records.crops.map((crop) => changed.get(crop.id) ?? crop).filter((crop) => !crop.deleted);
      for (const sowing of entries) {
        const plot = records.plots.find(({ id }) => id === sowing.plotId)!;
        for (const crop of sownCrops(typed, { sowing, plot, crops }, form, context))
          changed.set(crop.id, crop);
      }
    }
    const dropped = before.filter(({ id }) => !entries.some((entry) => entry.id === id));
    return { entries, dropped, crops: [...changed.values()] };
  });
}
