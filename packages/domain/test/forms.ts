import { fieldProblems } from '../src/input/problems';

export const NOW = Date.parse('2026-06-01T12:00:00.000Z');
export const context = { mark: '.', now: () => NOW };

/** What a form gives for what was typed: its records, or its message for each wrong field. */
export function submit(schema, typed) {
  const { data, error } = schema.safeParse(typed);
  return data ?? fieldProblems(error);
}
