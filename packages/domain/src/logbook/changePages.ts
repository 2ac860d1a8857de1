import { z } from 'zod';
import { purgedSchema, type Purged } from './records';
import { RECORD_SCHEMAS, RESOURCES, type RecordOf, type Resource } from './resources';

export type Changes = { [R in Resource]: (RecordOf[R] | Purged)[] };

/** How `changes` travels in a reply to `POST /sync`. */
export function packChanges(changes: Changes): unknown {
  return changes;
}

const changesSchema = z.object(
  Object.fromEntries(RESOURCES.map((name) => [name, z.array(z.union([purgedSchema, RECORD_SCHEMAS[name]]))])),
);

/** Returns nothing when the page is not one that `packChanges` made. */
export function unpackChanges(packed: unknown): Changes | undefined {
  return changesSchema.safeParse(packed).data as Changes | undefined;
}
