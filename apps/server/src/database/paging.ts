import type { Page, PageQuery } from '@farm/domain/api';
import { id, instant } from '@farm/domain/input/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { parseInput } from '../http/errors';

const positionSchema = z.object({ cursor: z.tuple([instant, id]) });

export interface Keyset {
  where: SQL | undefined;
  orderBy: SQL;
  /** One more than the page holds, which shows whether another follows. */
  limit: number;
  page<Row>(rows: Row[], positionOf: (row: Row) => [instant: string, id: string]): Page<Row>;
}

/** Pages by an instant and a UUID. It wants a plain ascending index that ends in those two columns. */
export function newestFirst(time: SQLWrapper, key: SQLWrapper, { limit, cursor }: PageQuery): Keyset {
  const after = cursor && parseInput(positionSchema, { cursor: cursor.split('_') }).cursor;
  return {
    where: after ? sql`(${time}, ${key}) < (${after[0]}::timestamptz, ${after[1]}::uuid)` : undefined,
    orderBy: sql`${time} desc, ${key} desc`,
    limit: limit + 1,
    page(rows, positionOf) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return { items: rows.slice(0, limit), next: last ? positionOf(last).join('_') : null };
    },
  };
}
