import Papa from 'papaparse';
import type { Language } from '../texts/translations';

/** A number with a fixed count of decimals, as money has. */
export interface Fixed {
  value: number;
  decimals: number;
}

export type Cell = string | number | Fixed | null;

/** What a spreadsheet set to that language expects. */
const CONVENTIONS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};

// Without it, Excel reads the file in a legacy encoding and mangles accents.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern misses a formula that holds a line break, and would turn a negative longitude into text.
const FORMULA = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

// Enough for coordinates, and few enough to drop the noise of summed fractions.
const MAX_DECIMALS = 6;

export function writeCsv(fields: string[], rows: readonly Cell[][], language: Language): string {
  const { delimiter, decimalMark } = CONVENTIONS[language];
  const write = (cell: Cell): string | null => {
    if (cell === null || typeof cell === 'string') return cell;
    const digits =
      typeof cell === 'number'
        ? String(Number(cell.toFixed(MAX_DECIMALS)))
        : cell.value.toFixed(cell.decimals);
    return digits.replace('.', decimalMark);
  };
  const table = [fields, ...rows.map((row) => row.map(write))];
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: FORMULA });
}
