import type { DecimalMark } from '../../input/typedNumber';
import { en } from '../../texts/en';
import { readDate } from '../cells/dates';
import { findUnit } from '../cells/units';
import { isBlank, isTotal } from '../cells/words';
import { readFiles, type ChosenFile } from '../file/readFiles';
import type { Row, Table } from '../file/table';
import { partOf, type Pace } from '../pace';
import { farmOsLogs, isFarmOs, LOG_COLUMNS } from './farmOs';
import { HEAD_ROWS, knownHeadings } from './headings';
import { isOwnExport, matchColumns, type Column } from './matchColumns';
import { DATE_ROLES, type Role } from './roles';

const SAMPLES = 20;
const SAMPLED_CELLS = 500;

/** A table whose columns have been given their roles. */
export interface Sheet extends Table {
  source: 'spreadsheet' | 'ownExport' | 'farmOs' | 'growstuff';
  columns: Column[];
  /** What stands above the headings. */
  titles: Row[];
  /** The decimal mark that its source is known to write. */
  mark: DecimalMark;
  isLeftOut?: boolean;
}

const filled = ({ cells }: Row): number => cells.filter(Boolean).length;

/** The row with most known headings, or else the widest above the first dated one. -1 if there is none. */
function headingsAt(rows: readonly Row[]): number {
  let best = { at: -1, score: 0 };
  let isBelowData = false;
  for (const [at, row] of rows.slice(0, HEAD_ROWS).entries()) {
    if (row.cells.some((cell) => readDate(cell)?.year)) {
      isBelowData ||= filled(row) > 2;
      continue;
    }
    const known = knownHeadings(row.cells);
    const score = known * 1000 + filled(row);
    if (filled(row) > 1 && score > best.score && (!isBelowData || known > 3)) best = { at, score };
  }
  return best.at;
}

/** A row of units under the headings is part of them. */
function withUnitsBelow(
  headings: string[],
  below: readonly string[],
): { headings: string[]; height: number } {
  const units = below.map((cell) => cell.replace(/[()[\]]/g, ''));
  if (headings.length === 0 || !units.some(findUnit) || /\b\d/.test(units.join()))
    return { headings, height: 1 };
  const withUnit = (heading: string, index: number): string =>
    findUnit(units[index] ?? '') ? `${heading} (${units[index]})` : heading;
  return { headings: headings.map(withUnit), height: 2 };
}

function sampled(headings: readonly string[], rows: readonly Row[]): Omit<Column, 'role'>[] {
  const width = headings.length || Math.max(...rows.slice(0, SAMPLED_CELLS).map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => {
    const samples = new Set<string>();
    let seen = 0;
    for (const { cells } of rows) {
      const cell = cells[index];
      if (!cell || cell === headings[index] || isBlank(cell) || isTotal(cell)) continue;
      if (samples.add(cell).size === SAMPLES || ++seen === SAMPLED_CELLS) break;
    }
    return { heading: headings[index] ?? '', samples: [...samples] };
  });
}

async function sheetOf(table: Table, pace: Pace): Promise<Sheet> {
  const at = headingsAt(table.rows);
  const { headings, height } = withUnitsBelow(table.rows[at]?.cells ?? [], table.rows[at + 1]?.cells ?? []);
  const body = {
    ...table,
    titles: table.rows.slice(0, Math.max(at, 0)),
    rows: table.rows.slice(at + height),
  };
  await pace(0);
  if (isFarmOs(headings)) {
    const rows = await farmOsLogs(headings, body.rows, pace);
    const roles = Object.keys(LOG_COLUMNS) as Role[];
    const columns = sampled(Object.values(LOG_COLUMNS), rows).map((column, index) => ({
      ...column,
      role: roles[index]!,
    }));
    return { ...body, rows, columns, source: 'farmOs', mark: '.' };
  }
  const columns = matchColumns(sampled(headings, body.rows));
  if (isOwnExport(headings))
    return {
      ...body,
      columns,
      source: 'ownExport',
      mark: headings.includes(en.export.columns.plotId) ? '.' : ',',
    };
  const isGrowstuff = [/^crop.name$/i, /^(si.weight|garden.name|growstuff.url)$/i].every((name) =>
    headings.some((heading) => name.test(heading)),
  );
  return {
    ...body,
    columns,
    source: isGrowstuff ? 'growstuff' : 'spreadsheet',
    mark: isGrowstuff ? '.' : null,
  };
}

/** Throws a `Refusal` for a file that cannot be read. */
export async function openSheets(files: readonly ChosenFile[], pace: Pace): Promise<Sheet[]> {
  const sheets = [];
  for (const table of await readFiles(files, partOf(pace, 0, 0.9)))
    sheets.push(await sheetOf(table, partOf(pace, 0.9, 1)));
  return sheets;
}

const hasRole = ({ columns }: Sheet, role: Role): boolean => columns.some((column) => column.role === role);

/** Whether a column of the kind that people fill once for several rows has empty cells. */
export function hasGaps({ columns, rows }: Sheet, index: number): boolean {
  const isGrouping = ['date', 'plot', 'block', 'species', 'type'].includes(columns[index]?.role ?? '');
  return isGrouping && rows.some((row) => !row.cells[index] && filled(row) > 1 && !row.cells.some(isTotal));
}

/** What its rows are. A sheet with no dates holds no entries, but may list plots. */
export function contentsOf(sheet: Sheet): 'plots' | 'crops' | 'interventions' | undefined {
  if (hasRole(sheet, 'cropId')) return 'crops';
  if (DATE_ROLES.some((role) => hasRole(sheet, role))) return 'interventions';
  return hasRole(sheet, 'plot') && hasRole(sheet, 'area') && !hasRole(sheet, 'species') ? 'plots' : undefined;
}
