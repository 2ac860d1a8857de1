import { z } from 'zod';
import type { Purged } from './records';
import { RESOURCES, type RecordOf, type Resource } from './resources';

export type Changes = { [R in Resource]: (RecordOf[R] | Purged)[] };

type Row = Record<string, unknown>;

/** Each is sent as its distance from the one before, which is small and often 0. */
const INSTANT_FIELDS = ['at', 'createdAt', 'updatedAt'];
const REQUIRED_FIELDS = ['updatedAt', 'deleted'];
const UUID_GROUPS = /(.{8})(.{4})(.{4})(.{4})(.{12})/g;

// Only the frame is checked. The server validated each record, and doing it again is slow without a JIT.
const list = <Item>(): z.ZodType<Item[]> => z.custom<Item[]>(Array.isArray);
const columnSchema = z.object({
  field: z.string(),
  /** One for each row, or the distinct ones when `picks` has an index for each row. */
  values: list<unknown>(),
  picks: list<number>().optional(),
});
const tableSchema = z.object({
  /** The rows' UUIDs, run together without dashes: they are nearly half of a page's bytes. */
  ids: z.string().refine(({ length }) => length % 32 === 0),
  columns: z.array(columnSchema),
  /** In milliseconds: the first column from row to row, each other from the column before it. */
  instants: z.array(z.object({ field: z.string(), steps: list<number>() })),
});
// A kind that only a later release knows is skipped.
const pageSchema = z.object(
  Object.fromEntries(RESOURCES.map((name) => [name, z.array(tableSchema).optional()])),
);

type Column = z.infer<typeof columnSchema>;
type Table = z.infer<typeof tableSchema>;

function packColumn(field: string, rows: Row[]): Column {
  const indexes = new Map<unknown, number>();
  const values: unknown[] = [];
  const picks = rows.map(({ [field]: value }) => {
    const key = typeof value === 'object' ? JSON.stringify(value) : `=${typeof value}${value}`;
    if (!indexes.has(key)) indexes.set(key, values.push(value) - 1);
    return indexes.get(key)!;
  });
  return values.length <= rows.length / 10
    ? { field, values, picks }
    : { field, values: rows.map((row) => row[field]) };
}

function packTable(rows: Row[]): Table {
  const fields = Object.keys(rows[0]!);
  let before: number[] | undefined;
  const instants = INSTANT_FIELDS.filter((field) => fields.includes(field)).map((field) => {
    const times = rows.map((row) => Date.parse(row[field] as string));
    const steps = times.map((time, at) => time - ((before ? before[at] : times[at - 1]) ?? 0));
    before = times;
    return { field, steps };
  });
  const columns = fields
    .filter((field) => field !== 'id' && !INSTANT_FIELDS.includes(field))
    .map((field) => packColumn(field, rows));
  const ids = rows
    .map(({ id }) => id)
    .join('')
    .replaceAll('-', '');
  return { ids, columns, instants };
}

/**
 * How `changes` travels in a reply to `POST /sync`: column by column, which gzips to little over half of what rows
 * do. A resource has one table for its records, which must all have the same fields, and one for purged ones.
 */
export function packChanges(changes: Changes): unknown {
  const tablesOf = (rows: Row[]): Table[] =>
    [rows.filter((row) => !row.purged), rows.filter((row) => row.purged)]
      .filter((some) => some.length > 0)
      .map(packTable);
  const changed = RESOURCES.filter((resource) => changes[resource].length > 0);
  return Object.fromEntries(changed.map((resource) => [resource, tablesOf(changes[resource])]));
}

function unpackTable(table: Table): Row[] {
  const { columns, instants } = table;
  const ids = table.ids.replace(UUID_GROUPS, '$1-$2-$3-$4-$5 ').split(' ').slice(0, -1);
  const count = ids.length;
  const fields = [...instants, ...columns].map(({ field }) => field);
  const lists = [
    ...columns.map(({ values, picks }) => picks ?? values),
    ...instants.map(({ steps }) => steps),
  ];
  if (
    lists.some(({ length }) => length !== count) ||
    REQUIRED_FIELDS.some((field) => !fields.includes(field))
  )
    throw new RangeError('The table is incomplete.');

  // Copies of one blank row share its layout, which keeps them small and quick to read.
  const blank = Object.fromEntries(['id', ...fields].map((field) => [field, null]));
  const rows: Row[] = ids.map((id) => ({ ...blank, id }));
  for (const { field, values, picks } of columns)
    for (let at = 0; at < count; at++) rows[at]![field] = values[picks ? picks[at]! : at];

  let rowStart = 0;
  for (let at = 0; at < count; at++) {
    let time = rowStart;
    let iso = '';
    for (let column = 0; column < instants.length; column++) {
      const { field, steps } = instants[column]!;
      time += steps[at]!;
      if (column === 0) rowStart = time;
      if (column === 0 || steps[at] !== 0) iso = new Date(time).toISOString();
      rows[at]![field] = iso;
    }
  }
  return rows;
}

/** Returns nothing when the page is not one that `packChanges` made. */
export function unpackChanges(packed: unknown): Changes | undefined {
  try {
    const page = pageSchema.parse(packed);
    return Object.fromEntries(
      RESOURCES.map((name) => [name, (page[name] ?? []).flatMap(unpackTable)]),
    ) as Changes;
  } catch {
    return undefined;
  }
}
