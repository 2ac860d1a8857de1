import { z } from 'zod';

/**
 * Checks what a form built against the record's own schema, so that no rule is written twice.
 * Problems land on the form's fields; `rename` maps a record's field to the form's.
 */
export function readAs<Read>(
  schema: z.ZodType<Read>,
  built: object,
  context: z.RefinementCtx,
  rename: Record<string, string> = {},
): Read {
  const { data, error } = schema.safeParse(built);
  if (!error) return data;
  for (const { path, message } of error.issues) {
    const field = String(path[0]);
    context.addIssue({ code: 'custom', path: [rename[field] ?? field], message });
  }
  return z.NEVER;
}

/** What a form does not show stays as stored. Saving brings back a record that was deleted meanwhile. */
export function laidOver(edited: object | undefined, fields: object, now: number): object {
  return { ...edited, ...fields, deleted: false, updatedAt: new Date(now).toISOString() };
}
