import type { Page, PageQuery } from '@farm/domain/api';
import { id, instant } from '@farm/domain/input/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { parseInput } from '../http/errors';

const positionSchema = z.object({ cursor: z.tuple([instant, id]) });

const BEFORE_FIRST_ROW = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

export interface Keyset {
  /** What a prepared query gives to `following`. */
  position: { instant: string; id: string };
  where: SQL;
  orderBy: SQL;
  /** One more than the page holds, which shows whether another follows. */
  limit: number;
  page<Row>(rows: Row[], positionOf: (row: Row) => [instant: string, id: string]): Page<Row>;
}

/** The rows after a position, in the pages' order. */
export function following(
  time: SQLWrapper,
  key: SQLWrapper,
  position: Record<'instant' | 'id', unknown>,
): Pick<Keyset, 'where' | 'orderBy'> {
  return {
    where: sql`(${time}, ${key}) < (${position.instant}::timestamptz, ${position.id}::uuid)`,
    orderBy: sql`${time} desc, ${key} desc`,
  };
}

/** Pages by an instant and a UUID. It wants a plain ascending index that ends in those two columns. */
export function newestFirst(time: SQLWrapper, key: SQLWrapper, { limit, cursor }: PageQuery): Keyset {
  const after = cursor ? parseInput(positionSchema, { cursor: cursor.split('_') }).cursor : BEFORE_FIRST_ROW;
  const position = { instant: after[0], id: after[1] };
  return {
    ...following(time, key, position),
    position,
    limit: limit + 1,
    page(rows, positionOf) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return { items: rows.slice(0, limit), next: last ? positionOf(last).join('_') : null };
    },
  };
}
