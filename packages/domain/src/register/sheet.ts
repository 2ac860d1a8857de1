import { writeCsv } from '../export/csv';
import type { CsvFile } from '../export/sheets';
import { cellsOf, type Column, type RegisterSettings } from './cells';
import type { Use } from './uses';

/** The page sets each group in one cell, and the sheet gives each of its columns its own. */
export const TREATMENT_COLUMNS: readonly (readonly [Column, ...Column[]])[] = [
  ['date', 'time'],
  ['product'],
  ['authorisationNumber'],
  ['amount', 'unit'],
  ['dose', 'doseUnit'],
  ['plot', 'plotType'],
  ['latitude'],
  ['longitude'],
  ['hectares'],
  ['crop', 'variety'],
  ['eppoCode'],
  ['growthStage'],
  ['target'],
  ['waitDays'],
  ['missing'],
];

export function registerSheet(treatments: readonly Use[], settings: RegisterSettings): CsvFile {
  const { t, language, days } = settings;
  const columns = TREATMENT_COLUMNS.flat();
  const headings = columns.map((column) => t(`register.columns.${column}`));
  const rows = treatments
    .map((use) => cellsOf(use, settings))
    .map((cells) => columns.map((column) => cells[column]));
  return { name: `${t('register.file')}-${days.join('_')}.csv`, text: writeCsv(headings, rows, language) };
}
