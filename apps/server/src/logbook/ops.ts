import { setImmediate } from 'node:timers/promises';
import { id, instant } from '@farm/domain/input/fields';
import { fieldProblems } from '@farm/domain/input/problems';
import {
  RESOURCES,
  type LogbookRecord,
  type RecordSchemas,
  type Resource,
} from '@farm/domain/logbook/resources';
import { z } from 'zod';
import { invalid, type ApiError } from '../http/errors';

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
  /** A tombstone that a phone offers back to a server that has lost it. */
  purged?: boolean;
}

function parseOp(schemas: RecordSchemas, sent: unknown): Op | ApiError {
  const envelope = envelopeSchema.safeParse(sent);
  if (!envelope.success) return invalid(fieldProblems(envelope.error));
  const { resource, record } = envelope.data;
  const whole = schemas[resource].safeParse(record);
  if (whole.success)
    return { resource, id: whole.data.id, updatedAt: whole.data.updatedAt, record: whole.data };
  const bare = deletionSchema.safeParse(record).data;
  return bare ? { resource, ...bare } : invalid(fieldProblems(whole.error));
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
