import { z } from 'zod';

// A batch travels column by column, which gzips to three quarters of what its rows do.

export const opTableSchema = z.object({
  resource: z.string(),
  /** By field: a value for each record. */
  columns: z
    .record(z.string(), z.array(z.unknown()))
    .refine((columns) => new Set(Object.values(columns).map(({ length }) => length)).size === 1),
});
type OpTable = z.infer<typeof opTableSchema>;

interface Op {
  resource: string;
  record: Record<string, unknown>;
}

export const rowsIn = ({ columns }: OpTable): number => Object.values(columns)[0]?.length ?? 0;

/** Neighbours of one kind with the same fields share a table, so the order stays and no left-out field is filled. */
export function packOps(ops: readonly Op[]): OpTable[] {
  const tables: OpTable[] = [];
  let lastShape = '';
  for (const { resource, record } of ops) {
    const fields = Object.keys(record);
    const shape = resource + fields.join();
    if (shape !== lastShape)
      tables.push({ resource, columns: Object.fromEntries(fields.map((field) => [field, []])) });
    lastShape = shape;
    const { columns } = tables[tables.length - 1]!;
    for (const field of fields) columns[field]!.push(record[field]);
  }
  return tables;
}

export function unpackOps(tables: readonly OpTable[]): Op[] {
  return tables.flatMap((table) => {
    const columns = Object.entries(table.columns);
    return Array.from({ length: rowsIn(table) }, (_, at) => ({
      resource: table.resource,
      record: Object.fromEntries(columns.map(([field, values]) => [field, values[at]])),
    }));
  });
}
