import type { TFunction } from 'i18next';
import type { en } from '../../texts/en';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MB = 20;
export const MAX_INFLATED_MB = 60;
export const MAX_ROWS = 100_000;
export const MAX_COLUMNS = 200;

export interface Row {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: string[];
}

/** A CSV file or a workbook's sheet, without its blank rows. */
export interface Table {
  name: string;
  rows: Row[];
  /** Its numbers were stored as numbers, so they tell nothing of how its owner writes decimals. */
  isWorkbook?: boolean;
}

/** A file that cannot be read at all. */
export class Refusal extends Error {
  constructor(
    readonly reason: keyof typeof en.imports.refusals,
    readonly values: object = {},
  ) {
    super(reason);
  }

  explain(t: TFunction): string {
    return String(t(`imports.refusals.${this.reason}`, { replace: this.values } as never));
  }
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_FILE_MB * MEGABYTE) throw new Refusal('tooLarge', { maximum: MAX_FILE_MB });
}

export function refuseIfTooLong(rows: number): void {
  const titlesAndTotals = 100;
  if (rows > MAX_ROWS + titlesAndTotals) throw new Refusal('tooManyRows', { maximum: MAX_ROWS });
}

export function addRow(rows: Row[], line: number, written: string[]): void {
  if (written.slice(MAX_COLUMNS).some(Boolean))
    throw new Refusal('tooManyColumns', { maximum: MAX_COLUMNS, line });
  const cells = written.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
  if (cells.some(Boolean)) refuseIfTooLong(rows.push({ line, cells }));
}
