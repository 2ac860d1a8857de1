import { measureName } from '@farm/domain/logbook/measures';
import type { Crop, Intervention, Plot } from '@farm/domain/logbook/records';
import type { RecordOf, Resource } from '@farm/domain/logbook/resources';
import { speciesName } from '@farm/domain/species';
import type { Logbook } from '@farm/sync';
import type { ParseKeys, TFunction } from 'i18next';
import type { Formats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';

export interface Wording {
  t: TFunction;
  formats: Formats;
  logbook: Pick<Logbook, 'find'>;
}

export interface Difference {
  field: string;
  label: string;
  mine: string;
  theirs: string;
}

/** A field's label, and its value in words, or `null` when blank. */
type Words<Version> = [label: ParseKeys, say: (version: Version, wording: Wording) => string | null];
type Stamp = 'id' | 'createdAt' | 'updatedAt' | 'lineage' | 'seenWork' | 'importId';
/** A field added to a record does not compile until it has its words here. */
type FieldWords = { [R in Resource]: Record<Exclude<keyof RecordOf[R], Stamp>, Words<RecordOf[R]>> };

const unlessBlank = <Value>(value: Value | null, say: (value: Value) => string): string | null =>
  value === null ? null : say(value);
const yesOrNo = (value: boolean, t: TFunction): string => t(value ? 'versions.yes' : 'versions.no');

const nameOfPlot = (id: string, { t, logbook }: Wording): string =>
  logbook.find('plots', id)?.name ?? t('versions.gone');

function nameOfCrop(id: string, { t, logbook }: Wording): string {
  const crop = logbook.find('crops', id);
  return crop ? cropName(crop, t) : t('versions.gone');
}

const deleted: Words<{ deleted: boolean }> = ['versions.deleted', (it, { t }) => yesOrNo(it.deleted, t)];
const plotId: Words<{ plotId: string | null }> = [
  'entry.plot',
  (it, wording) => unlessBlank(it.plotId, (id) => nameOfPlot(id, wording)),
];
const type: Words<Pick<Intervention, 'type'>> = ['entry.type', (it, { t }) => t(`types.${it.type}`)];
const areaM2: Words<Pick<Crop, 'areaM2'>> = [
  'plots.area',
  (it, { formats }) => unlessBlank(it.areaM2, (area) => formats.quantity(area, 'm2')),
];
const centre: Words<Plot> = [
  'plots.centre',
  (it) => `${it.centerLat.toFixed(5)}, ${it.centerLon.toFixed(5)}`,
];
const quantity: Words<Intervention> = [
  'entry.quantity',
  ({ quantity, unit }, { t, formats }) =>
    unit &&
    (quantity === null ? `${t('versions.blank')} (${t(`units.${unit}`)})` : formats.quantity(quantity, unit)),
];
const INSTANT = 'd MMM yyyy, HH:mm';

const FIELD_WORDS: FieldWords = {
  plots: {
    deleted,
    name: ['plots.name', (it) => it.name],
    type: ['plots.type', (it, { t }) => t(`plotTypes.${it.type}`)],
    outline: [
      'versions.outline',
      (it, { t }) =>
        unlessBlank(it.outline, ({ coordinates }) =>
          t('versions.corners', { count: coordinates.flat().length - coordinates.length }),
        ),
    ],
    centerLat: centre,
    centerLon: centre,
    areaM2,
    soilNotes: ['plots.soilNotes', (it) => it.soilNotes],
    block: ['versions.block', (it) => it.block],
    archivedOn: ['versions.archivedOn', (it, { formats }) => unlessBlank(it.archivedOn, formats.date)],
    earlierAreas: [
      'versions.earlierAreas',
      (it, { formats }) =>
        (it.earlierAreas ?? []).map((area) => formats.quantity(area.areaM2, 'm2')).join(', '),
    ],
  },
  crops: {
    deleted,
    plotId,
    species: ['crops.species', (it, { t }) => speciesName(it.species, t)],
    variety: ['crops.variety', (it) => it.variety],
    sownOn: ['crops.sownOn', (it, { formats }) => unlessBlank(it.sownOn, formats.date)],
    status: ['crops.status', (it, { t }) => t(`cropStatuses.${it.status}`)],
    expectedYieldKg: [
      'crops.expectedYield',
      (it, { formats }) => unlessBlank(it.expectedYieldKg, (kg) => formats.quantity(kg, 'kg')),
    ],
    areaM2,
    finishedOn: ['versions.finishedOn', (it, { formats }) => unlessBlank(it.finishedOn, formats.date)],
    earlierPlaces: [
      'versions.earlierPlaces',
      (it, wording) => (it.earlierPlaces ?? []).map((place) => nameOfPlot(place.plotId, wording)).join(', '),
    ],
    eppoCode: ['versions.eppoCode', (it) => it.eppoCode],
  },
  interventions: {
    deleted,
    type,
    plotId,
    cropIds: ['entry.crops', (it, wording) => it.cropIds.map((id) => nameOfCrop(id, wording)).join(', ')],
    at: ['entry.when', (it, { formats }) => formats.date(it.at, INSTANT)],
    quantity,
    unit: quantity,
    labourMin: ['entry.labour', (it, { formats }) => formats.quantity(it.labourMin, 'min')],
    costEur: ['entry.cost', (it, { formats }) => unlessBlank(it.costEur, formats.money)],
    product: ['entry.product', (it) => it.product],
    photoKeys: ['versions.photos', (it, { t }) => t('journal.hasPhotos', { count: it.photoKeys.length })],
    notes: ['entry.notes', (it) => it.notes],
    count: [
      'versions.counted',
      (it, { formats }) => unlessBlank(it.count, (count) => formats.number(count, 3)),
    ],
    measure: [
      'versions.measure',
      (it, { t }) => unlessBlank(it.measure, (measure) => measureName(measure, 1, t)),
    ],
    valueEur: ['versions.value', (it, { formats }) => unlessBlank(it.valueEur, formats.money)],
    jobId: ['versions.job', (it, { t }) => unlessBlank(it.jobId, () => t('versions.linked'))],
    authorisationNumber: ['versions.authorisationNumber', (it) => it.authorisationNumber],
    target: ['versions.target', (it) => it.target],
    waitDays: ['versions.waitDays', (it) => unlessBlank(it.waitDays, String)],
    growthStage: ['versions.growthStage', (it) => it.growthStage],
  },
  tasks: {
    deleted,
    title: ['planner.taskTitle', (it) => it.title],
    type,
    plotId,
    cropId: ['planner.crop', (it, wording) => unlessBlank(it.cropId, (id) => nameOfCrop(id, wording))],
    dueOn: ['planner.dueOn', (it, { formats }) => formats.date(it.dueOn)],
    plannedMin: ['planner.plannedMin', (it, { formats }) => formats.quantity(it.plannedMin, 'min')],
    status: ['crops.status', (it, { t }) => t(`planner.statuses.${it.status}`)],
    entryId: ['versions.task', (it, { t }) => unlessBlank(it.entryId, () => t('versions.linked'))],
    fromRecommendation: ['planner.fromAdvice', (it, { t }) => yesOrNo(it.fromRecommendation, t)],
  },
  baselines: {
    deleted,
    cropSpecies: ['crops.species', (it, { t }) => speciesName(it.cropSpecies, t)],
    type,
    costPerM2: [
      'baselines.fields.cost',
      (it, { t, formats }) =>
        unlessBlank(it.costPerM2, (cost) => `${formats.number(cost, 4)} ${t('baselines.suffixes.cost')}`),
    ],
    waterLPerM2: [
      'baselines.fields.water',
      (it, { t, formats }) =>
        unlessBlank(
          it.waterLPerM2,
          (water) => `${formats.number(water, 4)} ${t('baselines.suffixes.water')}`,
        ),
    ],
    source: ['versions.source', (_, { t }) => t('baselines.manual')],
    setAt: ['versions.setAt', (it, { formats }) => unlessBlank(it.setAt, (at) => formats.date(at, INSTANT))],
  },
};

/** One row for each way in which two versions of a record differ. The two sides of a row never read the same. */
export function differences<R extends Resource>(
  resource: R,
  mine: RecordOf[R],
  theirs: RecordOf[R],
  wording: Wording,
): Difference[] {
  const { t } = wording;
  const fields = Object.entries(FIELD_WORDS[resource]) as [keyof RecordOf[R] & string, Words<RecordOf[R]>][];
  const rows = fields
    .filter(([field]) => JSON.stringify(mine[field]) !== JSON.stringify(theirs[field]))
    .map(([field, [label, say]]) => {
      const read = (version: RecordOf[R]): string => say(version, wording) || t('versions.blank');
      const [own, other] = [read(mine), read(theirs)];
      const shown = own === other ? t('versions.another', { value: other }) : other;
      return { field, label: t(label), mine: own, theirs: shown };
    });
  return rows.filter(({ label }, at) => rows[at - 1]?.label !== label);
}
