import { sumOf } from '../../costs/sums';
import { DAY_MS, MINUTE_MS } from '../../durations';
import { writeNumber } from '../../input/typedNumber';
import { oncePerText, type Pace } from '../pace';
import { addRow, MAX_COLUMNS, Refusal, refuseIfTooLong, type Row, type Table } from './table';
import { readBook, textGatherer, type Book } from './xlsxBook';
import { openZippedXml, type XmlListener } from './zippedXml';

/** A smaller count of days is a time or a duration. */
const FIRST_DATE = 366;

function dateText(days: number, { countsFrom1904 }: Book): string {
  const minutes = Math.round((days * DAY_MS) / MINUTE_MS);
  if (days >= 0 && days < FIRST_DATE)
    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  const dayZero = countsFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  // A spreadsheet shows hashes too, for a number that is no date.
  return withoutMidnight(new Date(dayZero + minutes * MINUTE_MS).toJSON() ?? '###');
}

const withoutMidnight = (iso: string): string => iso.slice(0, 16).replace('T00:00', '').replace('T', ' ');

/** Writes a cell as it would stand in a CSV file, so an error such as `#REF!` stays one. */
function cellWriter(book: Book): (stored: string, type?: string, style?: string) => string {
  const asDate = oncePerText((stored) => dateText(Number(stored), book));
  const asNumber = oncePerText((stored) => writeNumber(Number(stored), null));
  return (stored, type = 'n', style = '0') => {
    if (type === 'n') return book.showsDate[Number(style)] ? asDate(stored) : asNumber(stored);
    if (type === 'd') return withoutMidnight(stored);
    if (type === 'b') return String(stored === '1');
    const text = type === 's' ? book.texts[Number(stored)] : stored;
    if (text === undefined) throw new Refusal('notAWorkbook');
    return text;
  };
}

/** 1 for `A7`, and 27 for `AA7`. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charAt(at) >= 'A'; at++)
    column = column * 26 + parseInt(address.charAt(at), 36) - 9;
  return column;
}

/** A row or cell with no address follows the one before. */
function rowCollector(rows: Row[], book: Book): XmlListener {
  const [gatherer, write] = [textGatherer(), cellWriter(book)];
  let [line, column] = [0, 0];
  let cells: string[] = [];
  let cell: Partial<Record<string, string>> = {};
  return {
    text: gatherer.text,
    open(tag, attributes) {
      if (tag === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
      } else if (tag === 'row') [line, column, cells] = [Number(attributes().r ?? line + 1), 0, []];
      else gatherer.open(tag, attributes);
    },
    close(tag) {
      if (tag === 'row') return addRow(rows, line, cells);
      if (tag !== 'c') return gatherer.close(tag);
      const stored = gatherer.take();
      if (!stored) return;
      while (cells.length < Math.min(column - 1, MAX_COLUMNS)) cells.push('');
      cells.push(write(stored, cell.t, cell.s));
    },
  };
}

export async function xlsxTables(fileName: string, bytes: Uint8Array, pace: Pace): Promise<Table[]> {
  const zip = await openZippedXml(bytes, pace);
  const book = await readBook(zip);
  const tables: Table[] = [];
  for (const { name, path } of book.sheets) {
    const rows: Row[] = [];
    await zip.read(path, rowCollector(rows, book));
    tables.push({ name: book.sheets.length > 1 ? name : fileName, rows, isWorkbook: true });
    refuseIfTooLong(sumOf(tables, (table) => table.rows.length));
  }
  return tables;
}
