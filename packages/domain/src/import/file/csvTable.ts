import Papa from 'papaparse';
import { HEAD_ROWS, knownHeadings } from '../columns/headings';
import { partOf, type Pace } from '../pace';
import { addRow, MAX_COLUMNS, Refusal, type Row, type Table } from './table';

const CHUNK = 64 * 1024;
const SEPARATORS = [',', ';', '\t', '|'];

async function decode(bytes: Uint8Array, pace: Pace): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let from = 0; from < bytes.length; from += CHUNK) {
    await pace(from / bytes.length);
    try {
      text += decoder.decode(bytes.subarray(from, from + CHUNK), { stream: from + CHUNK < bytes.length });
    } catch {
      throw new Refusal('notText');
    }
  }
  if (text.includes('\0')) throw new Refusal('notText');
  return text;
}

/** The one that sets most known headings apart. Papa's own guess is misled by titles and decimal commas. */
function separatorOf(start: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: HEAD_ROWS });
    const split = data.filter((cells) => cells.length > 1).map((cells) => cells.slice(0, MAX_COLUMNS));
    return Math.max(0, ...split.map(knownHeadings)) * HEAD_ROWS + split.length;
  });
  // The comma loses a tie, as it is also a decimal mark.
  return SEPARATORS[scores.lastIndexOf(Math.max(...scores))]!;
}

export async function csvTable(name: string, bytes: Uint8Array, pace: Pace): Promise<Table> {
  const text = (await decode(bytes, partOf(pace, 0, 0.2))).replace(/\r+\n?/g, '\n');
  const rows: Row[] = [];
  let line = 0;
  const take = async ({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> => {
    // A stray quote swallows the rows after it. The row that a chunk cuts is read again with the next.
    const stray = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    if (stray) throw new Refusal('strayQuote', { line: line + (stray.row ?? 0) + 1 });
    for (const cells of data) addRow(rows, ++line, cells);
    await partOf(pace, 0.2, 1)(meta.cursor / text.length);
  };
  await new Promise((complete, fail) =>
    // Papa's types allow chunks for files only, though it cuts a string the same way.
    Papa.parse<string[]>(text as never, {
      delimiter: separatorOf(text.slice(0, CHUNK)),
      chunkSize: CHUNK,
      chunk: (results: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        take(results).then(() => parser.resume(), fail);
      },
      complete,
    }),
  );
  return { name, rows };
}
