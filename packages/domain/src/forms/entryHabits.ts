import { writeNumber, type DecimalMark } from '../input/typedNumber';
import { TYPE_RULES } from '../logbook/interventionTypes';
import { lastMeasureSize, likeWork, ofSpecies, type History, type Subject } from '../logbook/measures';
import { lastPrice, soldBy } from '../logbook/prices';
import type { Crop, Intervention } from '../logbook/records';
import { speciesKey } from '../species';
import { measureOf, sizeUnitOf, writePrice, writeSize } from './entryAmount';
import { plotOfCrop, sowsNewCrop } from './entryCrops';
import type { TypedEntry } from './entryForm';

/** The form as it is shown and saved. */
export type ShownEntry = {
  [Field in Exclude<keyof TypedEntry, 'share'>]: NonNullable<TypedEntry[Field]>;
} & TypedEntry;

/** The keys of the species that the form names. */
export function speciesIn(typed: TypedEntry, crops: readonly Crop[]): string[] {
  if (sowsNewCrop(typed)) return [speciesKey(typed.species)];
  const ids = new Set(typed.cropIds);
  const chosen = crops.filter(({ id }) => ids.has(id));
  const plotOf = plotOfCrop(typed, chosen, []);
  return [...new Set(chosen.filter(({ id }) => plotOf(id)).map((crop) => speciesKey(crop.species)))];
}

function lastMeasure({ crops, interventions }: History, subject: Subject): string {
  const isLike = likeWork(crops, subject);
  const last = interventions.find((entry) => isLike(entry) && (entry.count || entry.quantity));
  return (last?.count ? last.measure : last?.unit) ?? TYPE_RULES[subject.type].units[0];
}

/** A label gives a waiting time for each crop, so a use on the same species comes first. */
function lastUseOfProduct({ crops, interventions }: History, subject: Subject): Intervention | undefined {
  if (subject.type !== 'treatment' || !subject.product?.trim()) return undefined;
  const uses = interventions
    .filter((entry) => entry.authorisationNumber || entry.target || entry.waitDays !== null)
    .filter(likeWork(crops, subject));
  return uses.find(ofSpecies(crops, subject.species ?? [])) ?? uses[0];
}

/**
 * Fills the fields that the grower has not set from their latest such entry, so that these follow the crop, plot and
 * product. A cost is never filled in: a blank one means something.
 */
export function withHabits(typed: TypedEntry, history: History, mark: DecimalMark): ShownEntry {
  const { type, plotIds, product } = typed;
  const species = speciesIn(typed, history.crops);
  const subject = { type, species, plotIds, product };
  const unit = typed.unit ?? lastMeasure(history, subject);
  const measure = measureOf({ ...typed, unit });
  const per = soldBy({ count: 1, measure });
  const [sold] = type === 'harvest' && typed.price === null && species.length === 1 ? species : [];
  const size = sizeUnitOf(type, measure) && lastMeasureSize(history, subject, measure);
  // A new measure starts with no price. Were one for the kg filled in, the 3 typed over it would be for the kg too.
  const price = sold && (size || per === 'kg') ? lastPrice(history, sold, per) : undefined;
  const use = lastUseOfProduct(history, subject);
  return {
    ...typed,
    unit,
    size: typed.size ?? writeSize(type, measure, size, mark),
    price: typed.price ?? writePrice(price?.eur, mark),
    isPriceByKg: typed.isPriceByKg ?? (price?.per ?? per) === 'kg',
    authorisationNumber: typed.authorisationNumber ?? use?.authorisationNumber ?? '',
    target: typed.target ?? use?.target ?? '',
    waitDays: typed.waitDays ?? writeNumber(use?.waitDays, mark),
  };
}
