import { sumOf } from '../../costs/sums';
import { partOf, type Pace } from '../pace';
import { csvTable } from './csvTable';
import { Refusal, refuseIfTooLarge, refuseIfTooLong, type Table } from './table';
import { xlsxTables } from './xlsxTables';

export interface ChosenFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

/** The tables of files that are imported together, each under a name of its own. Throws a `Refusal`. */
export async function readFiles(files: readonly ChosenFile[], pace: Pace): Promise<Table[]> {
  refuseIfTooLarge(sumOf(files, (file) => file.size));
  const tables: Table[] = [];
  for (const [index, file] of files.entries()) {
    const bytes = await file.bytes();
    const read = ZIP_SIGNATURE.every((byte, at) => bytes[at] === byte) ? xlsxTables : csvTable;
    const found = await read(
      file.name,
      bytes,
      partOf(pace, index / files.length, (index + 1) / files.length),
    );
    for (const table of [found].flat()) {
      const isTaken = tables.some(({ name }) => name === table.name);
      if (table.rows.length > 0)
        tables.push(isTaken ? { ...table, name: `${table.name} (${index + 1})` } : table);
    }
    refuseIfTooLong(sumOf(tables, ({ rows }) => rows.length));
  }
  if (tables.length === 0) throw new Refusal('empty');
  return tables;
}
