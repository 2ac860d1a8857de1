import { setImmediate } from 'node:timers/promises';
import { id, instant } from '@farm/domain/input/fields';
import {
  RESOURCES,
  type LogbookRecord,
  type RecordSchemas,
  type Resource,
} from '@farm/domain/logbook/resources';
import { fieldsLeftOut } from '@farm/domain/logbook/storedRecords';
import { z } from 'zod';
import { ApiError, checkInput } from '../http/errors';

const envelopeSchema = z.object({ resource: z.enum(RESOURCES), record: z.unknown() });
const deletionSchema = z.object({
  id,
  updatedAt: instant,
  deleted: z.literal(true),
  purged: z.boolean().optional(),
});

export interface Op {
  resource: Resource;
  id: string;
  updatedAt: string;
  /** Left out for a bare deletion, which keeps the stored contents. */
  record?: LogbookRecord;
  /** The added fields that the client did not send, perhaps because it does not know them. */
  leftOut?: string[];
  /** A tombstone that a phone offers back to a server that has lost it. */
  purged?: boolean;
}

function parseOp(schemas: RecordSchemas, sent: unknown): Op | ApiError {
  const envelope = checkInput(envelopeSchema, sent);
  if (envelope instanceof ApiError) return envelope;
  const { resource, record } = envelope;
  const whole = checkInput(schemas[resource], record);
  if (!(whole instanceof ApiError)) {
    const leftOut = fieldsLeftOut(resource, record as object);
    return { resource, id: whole.id, updatedAt: whole.updatedAt, record: whole, leftOut };
  }
  const bare = deletionSchema.safeParse(record).data;
  return bare ? { resource, ...bare } : whole;
}

const TURN_MS = 20;

/** A batch of large outlines takes seconds to check, so other requests get their turns meanwhile. */
export async function parseOps(schemas: RecordSchemas, sent: readonly unknown[]): Promise<(Op | ApiError)[]> {
  const parsed: (Op | ApiError)[] = [];
  let turnBegan = performance.now();
  for (const op of sent) {
    if (performance.now() - turnBegan > TURN_MS)
      turnBegan = await setImmediate().then(() => performance.now());
    parsed.push(parseOp(schemas, op));
  }
  return parsed;
}
