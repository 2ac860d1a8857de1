import { strFromU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { MINUTE_MS } from '../../durations';
import { writeNumber } from '../../input/typedNumber';
import { inSteps, partOf, type Pace } from '../pace';
import { addRow, MAX_INFLATED_MB, MEGABYTE, Refusal, type Row, type Table } from './table';

/** A time or a duration is stored as a date counted from one of these. */
const EPOCHS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];

const MAX_SPANNED_CELLS = 20_000_000;

/** The reader fills in every cell up to a sheet's last, which may be a stray one far from the rest. */
function cellsSpanned(part: Uint8Array): number {
  const [, letters = '', rows = 0] =
    /dimension ref="\w+:([A-Z]+)(\d+)"/.exec(strFromU8(part.subarray(0, 4000), true)) ?? [];
  return [...letters].reduce((columns, letter) => columns * 26 + parseInt(letter, 36) - 9, 0) * Number(rows);
}

/** The reader would inflate any size, and in a Worker, which Hermes lacks. So it gets the parts ready inflated. */
function inflated(bytes: Uint8Array): Uint8Array {
  const tooFar = new Refusal('inflatesTooFar', { maximum: MAX_INFLATED_MB });
  let size = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      size += originalSize;
      if (size > MAX_INFLATED_MB * MEGABYTE) throw tooFar;
      return true;
    },
  });
  if (Object.values(parts).some((part) => cellsSpanned(part) > MAX_SPANNED_CELLS)) throw tooFar;
  return zipSync(parts, { level: 0 });
}

function dateText(date: Date): string {
  const time = Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
  const epoch = date.getUTCFullYear() < 1905 && EPOCHS.find((start) => start <= time);
  if (!epoch) return new Date(time).toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
  const minutes = (time - epoch) / MINUTE_MS;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '#' : dateText(cell);
  return typeof cell === 'number' ? writeNumber(cell, null) : String(cell ?? '');
}

async function sheetsOf(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    return await readWorkbook(inflated(bytes).buffer as ArrayBuffer);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('notAWorkbook');
  }
}

export async function xlsxTables(fileName: string, bytes: Uint8Array, pace: Pace): Promise<Table[]> {
  await pace(0);
  const sheets = await sheetsOf(bytes);
  const tables: Table[] = [];
  for (const [index, { sheet, data }] of sheets.entries()) {
    const rows: Row[] = [];
    let line = 0;
    await inSteps(data, partOf(pace, index / sheets.length, (index + 1) / sheets.length), (cells) =>
      addRow(rows, ++line, cells.map(textOf)),
    );
    tables.push({ name: sheets.length > 1 ? sheet : fileName, rows, isWorkbook: true });
  }
  return tables;
}
