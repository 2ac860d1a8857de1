import type { TFunction } from 'i18next';
import { blanksIn } from '../costs/blanks';
import { ledgerOf, type CropTotals } from '../costs/ledger';
import { localDate, partIn, type Clock } from '../costs/periods';
import { costPerKg } from '../costs/totals';
import { MINUTE_MS } from '../durations';
import { marginOf, valuedSeasons, type Margin } from '../insights/margins';
import { periodOf, type PeriodChoice } from '../insights/periodChoice';
import { INTERVENTION_TYPES, UNITS } from '../logbook/interventionTypes';
import { measureName } from '../logbook/measures';
import type { Intervention, Plot } from '../logbook/records';
import type { Records } from '../logbook/resources';
import { speciesName } from '../species';
import type { en } from '../texts/en';
import type { Language } from '../texts/translations';
import { writeCsv, type Cell } from './csv';

export const SHEETS = ['interventions', 'crops', 'plots'] as const;
export type Sheet = (typeof SHEETS)[number];

export interface CsvFile {
  name: string;
  text: string;
}

/** A file made before the whole logbook has reached the device says so in its name. */
export function markedIfIncomplete(
  file: CsvFile,
  { complete }: { complete: boolean },
  t: TFunction,
): CsvFile {
  return complete ? file : { ...file, name: file.name.replace(/\.csv$/, `-${t('export.incomplete')}.csv`) };
}

export interface ExportSettings extends Clock {
  t: TFunction;
  language: Language;
  /** All time, unless given. */
  period?: PeriodChoice;
}

type Column = keyof typeof en.export.columns;
type Columns<Row> = { [C in Column]?: (row: Row) => Cell };

const money = (euros: number | null): Cell => (euros === null ? null : { value: euros, decimals: 2 });

const json = (value: object | null): Cell => value && JSON.stringify(value);

/** `2027-03-01T23:45…` as the grower's own clock showed it. */
function wallClock(instant: string | number, timeZone?: string): string {
  const date = localDate(instant, timeZone);
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString();
}

const dayOf = (instant: string | number, { timeZone }: Clock): string =>
  wallClock(instant, timeZone).slice(0, 10);

function table<Row>(rows: readonly Row[], columns: Columns<Row>, { t, language }: ExportSettings): string {
  const headings = (Object.keys(columns) as Column[]).map((column) => t(`export.columns.${column}`));
  const cells = Object.values(columns);
  return writeCsv(
    headings,
    rows.map((row) => cells.map((cell) => cell(row))),
    language,
  );
}

function plotsCsv({ plots }: Records, settings: ExportSettings): string {
  const columns: Columns<Plot> = {
    plot: (plot) => plot.name,
    type: (plot) => settings.t(`plotTypes.${plot.type}`),
    area: (plot) => plot.areaM2,
    latitude: (plot) => plot.centerLat,
    longitude: (plot) => plot.centerLon,
    soilNotes: (plot) => plot.soilNotes,
    outline: (plot) => json(plot.outline),
    plotId: (plot) => plot.id,
    block: (plot) => plot.block,
    archivedOn: (plot) => plot.archivedOn,
    earlierAreas: (plot) => json(plot.earlierAreas),
  };
  return table(plots, columns, settings);
}

/** A crop's totals are those of its whole life, whatever the period. */
function cropsCsv({ crops }: Records, settings: ExportSettings, whole: Records): string {
  const { t } = settings;
  const columns: Columns<CropTotals & { margin: Margin }> = {
    species: ({ planting }) => speciesName(planting.crop.species, t),
    variety: ({ planting }) => planting.crop.variety,
    plot: ({ planting }) => planting.plot.name,
    status: ({ planting }) => t(`cropStatuses.${planting.crop.status}`),
    sownOn: ({ planting }) => planting.crop.sownOn,
    area: ({ planting }) => planting.areaM2,
    expectedYield: ({ planting }) => planting.crop.expectedYieldKg,
    harvest: (crop) => crop.harvestKg,
    cost: ({ margin }) => money(margin.cost),
    costPerKg: (crop) => money(costPerKg(crop)),
    cropId: ({ planting }) => planting.id,
    plotId: ({ planting }) => planting.plot.id,
    finishedOn: ({ planting }) => planting.crop.finishedOn,
    value: ({ margin }) => money(margin.value),
    hours: ({ margin }) => margin.hours && { value: margin.hours, decimals: 2 },
    margin: ({ margin }) => money(margin.margin),
    marginPerM2: ({ margin }) => money(margin.perM2),
    marginPerHour: ({ margin }) => money(margin.perHour),
    blankCosts: ({ items }) => blanksIn(items, 'costEur').length,
    blankValues: ({ items }) => blanksIn(items, 'valueEur').length,
    eppoCode: ({ planting }) => planting.crop.eppoCode,
    earlierPlaces: ({ planting }) => json(planting.crop.earlierPlaces),
  };
  const totals = ledgerOf(whole).crops;
  const rows = crops
    .flatMap(({ id }) => totals.get(id) ?? [])
    .map((crop) => ({ ...crop, margin: marginOf(valuedSeasons(crop, settings), null) }));
  return table(rows, columns, settings);
}

function interventionsCsv({ plots, crops, interventions }: Records, settings: ExportSettings): string {
  const { t, timeZone } = settings;
  // Looked up once each: translating is far slower than writing a row.
  const types = new Map(INTERVENTION_TYPES.map((type) => [type, t(`types.${type}`)]));
  const units = new Map(UNITS.map((unit) => [unit, t(`units.${unit}`)]));
  const measures = new Map(
    [...new Set(interventions.map(({ measure }) => measure))].map((key) => [
      key,
      key && measureName(key, 1, t),
    ]),
  );
  const plotNames = new Map(plots.map((plot) => [plot.id, plot.name]));
  const cropNames = new Map(
    crops.map(({ id, species, variety }) => [
      id,
      [speciesName(species, t), variety].filter(Boolean).join(' '),
    ]),
  );
  const columns: Columns<{ entry: Intervention; local: string; cropIds: string[] }> = {
    date: ({ local }) => local.slice(0, 10),
    time: ({ local }) => local.slice(11, 16),
    type: ({ entry }) => types.get(entry.type) ?? null,
    plot: ({ entry }) => plotNames.get(entry.plotId) ?? null,
    crops: ({ cropIds }) => cropIds.map((id) => cropNames.get(id)).join(', '),
    quantity: ({ entry }) => entry.quantity,
    unit: ({ entry }) => (entry.quantity !== null && entry.unit ? (units.get(entry.unit) ?? null) : null),
    labour: ({ entry }) => entry.labourMin,
    cost: ({ entry }) => money(entry.costEur),
    product: ({ entry }) => entry.product,
    notes: ({ entry }) => entry.notes,
    photos: ({ entry }) => entry.photoKeys.length,
    entryId: ({ entry }) => entry.id,
    plotId: ({ entry }) => entry.plotId,
    cropIds: ({ cropIds }) => cropIds.join(' '),
    count: ({ entry }) => entry.count,
    measure: ({ entry }) => measures.get(entry.measure) ?? null,
    value: ({ entry }) => money(entry.valueEur),
    jobId: ({ entry }) => entry.jobId,
    authorisationNumber: ({ entry }) => entry.authorisationNumber,
    target: ({ entry }) => entry.target,
    waitDays: ({ entry }) => entry.waitDays,
    growthStage: ({ entry }) => entry.growthStage,
  };
  const rows = interventions.map((entry) => ({
    entry,
    local: wallClock(entry.at, timeZone),
    cropIds: entry.cropIds.filter((id) => cropNames.has(id)),
  }));
  return table(rows, columns, settings);
}

const WRITERS = { interventions: interventionsCsv, crops: cropsCsv, plots: plotsCsv };

/** A period's entries, the crops that they name or that were sown in it, and every plot. */
export function recordsIn(records: Records, choice: PeriodChoice, clock: Clock): Records {
  if (choice === 'all') return records;
  const period = periodOf(choice, clock);
  const interventions = partIn(records.interventions, period, ({ at }) => at);
  const worked = new Set(interventions.flatMap(({ cropIds }) => cropIds));
  const [from, to] = [dayOf(period.from, clock), dayOf(period.to, clock)];
  const crops = records.crops.filter(
    ({ id, sownOn }) => worked.has(id) || (sownOn && from <= sownOn && sownOn < to),
  );
  return { ...records, crops, interventions };
}

export function exportSheet(sheet: Sheet, records: Records, settings: ExportSettings): CsvFile {
  const { t, now, period = 'all' } = settings;
  const name: string[] = [t(`export.files.${sheet}`)];
  if (sheet === 'plots' || period === 'all') name.push(dayOf(now, settings));
  else if (typeof period === 'number') name.push(String(period));
  else name.push(`${dayOf(periodOf(period, settings).from, settings)}_${dayOf(now, settings)}`);
  return {
    name: `${name.join('-')}.csv`,
    text: WRITERS[sheet](recordsIn(records, period, settings), settings, records),
  };
}
