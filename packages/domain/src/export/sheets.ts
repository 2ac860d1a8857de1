import type { TFunction } from 'i18next';
import { ledgerOf, type CropTotals } from '../costs/ledger';
import { toEuros } from '../costs/money';
import { localDate, type Clock } from '../costs/periods';
import { costPerKg } from '../costs/totals';
import { MINUTE_MS } from '../durations';
import { INTERVENTION_TYPES, UNITS } from '../logbook/interventionTypes';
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

export interface ExportSettings extends Clock {
  t: TFunction;
  language: Language;
}

type Column = keyof typeof en.export.columns;
type Columns<Row> = { [C in Column]?: (row: Row) => Cell };

const money = (euros: number | null): Cell => (euros === null ? null : { value: euros, decimals: 2 });

/** `2027-03-01T23:45…` as the grower's own clock showed it. */
function wallClock(instant: string | number, timeZone?: string): string {
  const date = localDate(instant, timeZone);
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString();
}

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
    outline: (plot) => plot.outline && JSON.stringify(plot.outline),
    plotId: (plot) => plot.id,
  };
  return table(plots, columns, settings);
}

function cropsCsv(records: Records, settings: ExportSettings): string {
  const { t } = settings;
  const columns: Columns<CropTotals> = {
    species: ({ planting }) => speciesName(planting.crop.species, t),
    variety: ({ planting }) => planting.crop.variety,
    plot: ({ planting }) => planting.plot.name,
    status: ({ planting }) => t(`cropStatuses.${planting.crop.status}`),
    sownOn: ({ planting }) => planting.crop.sownOn,
    area: ({ planting }) => planting.areaM2,
    expectedYield: ({ planting }) => planting.crop.expectedYieldKg,
    harvest: (crop) => crop.harvestKg,
    cost: (crop) => money(toEuros(crop.costCents)),
    costPerKg: (crop) => money(costPerKg(crop)),
    cropId: ({ planting }) => planting.id,
    plotId: ({ planting }) => planting.plot.id,
  };
  return table([...ledgerOf(records).crops.values()], columns, settings);
}

function interventionsCsv({ plots, crops, interventions }: Records, settings: ExportSettings): string {
  const { t, timeZone } = settings;
  // Looked up once each: translating is far slower than writing a row.
  const types = new Map(INTERVENTION_TYPES.map((type) => [type, t(`types.${type}`)]));
  const units = new Map(UNITS.map((unit) => [unit, t(`units.${unit}`)]));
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
  };
  const rows = interventions.map((entry) => ({
    entry,
    local: wallClock(entry.at, timeZone),
    cropIds: entry.cropIds.filter((id) => cropNames.has(id)),
  }));
  return table(rows, columns, settings);
}

const WRITERS = { interventions: interventionsCsv, crops: cropsCsv, plots: plotsCsv };

export function exportSheet(sheet: Sheet, records: Records, settings: ExportSettings): CsvFile {
  const today = wallClock(settings.now, settings.timeZone).slice(0, 10);
  return {
    name: `${settings.t(`export.files.${sheet}`)}-${today}.csv`,
    text: WRITERS[sheet](records, settings),
  };
}
