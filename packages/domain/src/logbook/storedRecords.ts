import { z } from 'zod';
import { id, instant } from '../input/fields';
import { ADDED_FIELDS, purgedSchema, type Purged } from './records';
import { RECORD_SCHEMAS, RESOURCES, type LogbookRecord, type Resource } from './resources';

// A stored record may come from an earlier release, and lack fields, or from a later one, and have more.

type Fields = Record<string, unknown>;

interface Layout {
  /** The fields that every release has. */
  first: string[];
  added: string[];
  defaults: Fields;
  choices: [field: string, values: ReadonlySet<unknown>][];
}

function choicesOf(schema: unknown): unknown[] | undefined {
  if (schema instanceof z.ZodEnum) return schema.options;
  if (schema instanceof z.ZodLiteral) return [...schema.values];
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) return choicesOf(schema.unwrap());
  return undefined;
}

function layoutOf(resource: Resource): Layout {
  const { shape } = RECORD_SCHEMAS[resource] as unknown as z.ZodObject;
  const added = Object.keys(ADDED_FIELDS[resource]);
  return {
    first: Object.keys(shape).filter((field) => !added.includes(field)),
    added,
    defaults: z.object(ADDED_FIELDS[resource]).parse({}),
    choices: Object.entries(shape).flatMap(([field, schema]): Layout['choices'] => {
      const values = choicesOf(schema);
      return values ? [[field, new Set([...values, null, undefined])]] : [];
    }),
  };
}

const LAYOUTS = Object.fromEntries(RESOURCES.map((name) => [name, layoutOf(name)])) as Record<
  Resource,
  Layout
>;

/** Changes with each release that adds a kind or a field. */
export const KNOWN_FORMAT = RESOURCES.map((name) => `${name}(${LAYOUTS[name].added.join()})`).join();

/** The added fields that a record does not have. */
export function fieldsLeftOut(resource: Resource, record: object): string[] {
  return LAYOUTS[resource].added.filter((field) => (record as Fields)[field] === undefined);
}

/** The same record if it lacks nothing. */
export function withDefaults<Stored extends object>(resource: Resource, record: Stored): Stored {
  const { added, defaults } = LAYOUTS[resource];
  for (const field of added) if (!(field in record)) return { ...defaults, ...record };
  return record;
}

/** False for a record with a type, unit or status that only a later release has. */
export function hasKnownChoices(resource: Resource, record: object): boolean {
  for (const [field, values] of LAYOUTS[resource].choices)
    if (!values.has((record as Fields)[field])) return false;
  return true;
}

/** An edit, with the value that `held` has for each added field that the edit leaves out. */
export function withHeldFields<Edited extends object>(
  edited: Edited,
  leftOut: readonly string[],
  held: object,
): Edited {
  return { ...edited, ...Object.fromEntries(leftOut.map((field) => [field, (held as Fields)[field]])) };
}

/**
 * A checked edit of `held`, as a phone stores and sends it. It carries the fields that this release does not know.
 * It still lacks those that `held` lacked and the grower has not set, since the server may have a value for them.
 */
export function asEditOf(resource: Resource, held: object, edited: LogbookRecord): LogbookRecord {
  const { defaults } = LAYOUTS[resource];
  const record: Fields = { ...held, ...edited };
  for (const field of fieldsLeftOut(resource, held))
    if (JSON.stringify(record[field]) === JSON.stringify(defaults[field])) delete record[field];
  return record as LogbookRecord;
}

const frameSchema = z.looseObject({ id, updatedAt: instant, deleted: z.boolean() });

/** A record in a reply. Only its frame is checked: the server's rules may be a later release's. */
export function readServerRecord(resource: Resource, body: unknown): LogbookRecord | Purged | undefined {
  const frame = frameSchema.safeParse(body).data;
  if (!frame || frame.purged) return purgedSchema.safeParse(body).data;
  const { ownerId, ...record } = frame;
  return LAYOUTS[resource].first.every((field) => field in record) ? (record as LogbookRecord) : undefined;
}
