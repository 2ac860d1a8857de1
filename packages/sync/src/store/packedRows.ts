/** Rows as they are stored: each list of field names once, and no trailing null, which is where added fields lie. */
export interface PackedRows {
  shapes: string[][];
  /** A row's values, and last the index of its shape. */
  rows: unknown[][];
}

export const MAX_ROWS_PER_VALUE = 250;
// At three bytes a character this is still far below Android's 2 MB for one value.
const MAX_VALUE_CHARS = 250_000;

export function packRows(list: readonly object[]): PackedRows {
  const shapes: string[][] = [];
  const indexes = new Map<string, number>();
  const rows = list.map((row) => {
    const fields = Object.keys(row);
    const shape = fields.join();
    if (!indexes.has(shape)) indexes.set(shape, shapes.push(fields) - 1);
    const values = Object.values(row);
    while (values[values.length - 1] === null) values.pop();
    values.push(indexes.get(shape));
    return values;
  });
  return { shapes, rows };
}

/** Throws on anything that `packRows` did not make. */
export function unpackRows<Row>({ shapes, rows }: PackedRows): Row[] {
  const blanks = shapes.map((fields) => Object.fromEntries(fields.map((field) => [field, null])));
  return rows.map((values) => {
    const count = values.length - 1;
    const shape = values[count] as number;
    const fields = shapes[shape]!;
    const row: Record<string, unknown> = { ...blanks[shape] };
    for (let at = 0; at < count; at++) row[fields[at]!] = values[at];
    return row as Row;
  });
}

/** Halves a list until the text of each piece fits one stored value. */
export function splitToFit<Row>(
  rows: readonly Row[],
  pack: (rows: readonly Row[]) => unknown,
): { rows: readonly Row[]; text: string }[] {
  if (rows.length === 0) return [];
  const text = rows.length <= MAX_ROWS_PER_VALUE ? JSON.stringify(pack(rows)) : undefined;
  if (text && (text.length <= MAX_VALUE_CHARS || rows.length === 1)) return [{ rows, text }];
  const half = rows.length >> 1;
  return [...splitToFit(rows.slice(0, half), pack), ...splitToFit(rows.slice(half), pack)];
}
