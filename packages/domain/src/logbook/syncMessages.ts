import { z } from 'zod';
import { apiErrorSchema } from '../api';
import { MINUTE_MS } from '../durations';
import { id, instant } from '../input/fields';
import { opTableSchema, rowsIn } from './opTables';

export const MAX_OPS_PER_SYNC = 1000;
// About half a second on a weak link, and a short pause for a phone that stores it.
export const MAX_CHANGES_PER_SYNC = 2000;
/** The server refuses a stamp further ahead of its own clock. */
export const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

export const syncRequestSchema = z
  .object({
    epoch: z.string().max(100).nullish(),
    /** The revision up to which this device holds every change. Left out, the pull starts from the beginning. */
    cursor: z.number().int().min(0).nullish(),
    /** False pushes without pulling; the reply then keeps the cursor. */
    pull: z.boolean().default(true),
    /** The most records that the reply's page may hold. */
    limit: z.number().int().min(1).max(MAX_CHANGES_PER_SYNC).default(MAX_CHANGES_PER_SYNC),
    // Each op is checked on its own, so that a bad one fails alone.
    ops: z.array(z.unknown()).default([]),
    /** More ops, which follow those. */
    tables: z.array(opTableSchema).max(MAX_OPS_PER_SYNC).default([]),
  })
  .superRefine(({ ops, tables }, context) => {
    if (tables.reduce((count, table) => count + rowsIn(table), ops.length) > MAX_OPS_PER_SYNC)
      context.addIssue({
        code: 'too_big',
        origin: 'array',
        maximum: MAX_OPS_PER_SYNC,
        inclusive: true,
        path: ['ops'],
      });
  });

export const syncResultSchema = z.object({
  /** Left out for a table's op: ids would be nearly all of the reply. */
  id: z.string().nullish(),
  /** What the `PUT` would have answered. A refusal carries the error's fields. */
  status: z.number().int(),
  ...apiErrorSchema.partial().shape,
  /** The stored record, when it differs from the one sent. */
  record: z.unknown().optional(),
  /** The stored record's photos whose files the server lacks. */
  missingPhotos: z.array(id).optional(),
});

export const syncReplySchema = z.object({
  /** One for each op, in the same order. */
  results: z.array(syncResultSchema),
  changes: z.unknown(),
  cursor: z.number().int(),
  more: z.boolean(),
  /**
   * Where the next page will end, so that the one after it can be asked for at the same time. A request
   * with a cursor and no ops that does not pull is told too.
   */
  nextCursor: z.number().int().optional(),
  /** The photos named in `changes` whose files the server lacks. */
  missingPhotos: z.array(id).optional(),
  epoch: z.string(),
  /** The request's epoch was another, or its cursor was past the server's: offer everything again. */
  reset: z.boolean(),
  serverTime: instant,
});

export type SyncRequest = z.input<typeof syncRequestSchema>;
export type SyncResult = z.infer<typeof syncResultSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;
