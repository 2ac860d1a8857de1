import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { fieldProblems, type Problem } from '../input/problems';
import type { en } from '../texts/en';
import type { Row } from './file/table';

export type Cause =
  | { reason: keyof typeof en.imports.causes; values?: object }
  | { problem: Problem; values?: object }
  | { error: z.ZodError };

/** A row that is left out. It is put in words only when shown, as that is slow. */
export interface RowProblem extends Row {
  sheet: string;
  cause: Cause;
  /** The cell at fault. */
  cell?: { column: string; text: string };
}

const LONGEST_QUOTE = 40;

function explainCause(cause: Cause, t: TFunction): string {
  if ('error' in cause) return Object.values(fieldProblems(cause.error, t))[0] ?? '';
  const key =
    'reason' in cause ? (`imports.causes.${cause.reason}` as const) : (`problems.${cause.problem}` as const);
  return String(t(key, { replace: cause.values } as never));
}

export function explainProblem({ cause, cell }: RowProblem, t: TFunction): string {
  const why = explainCause(cause, t);
  if (!cell) return why;
  const text = cell.text.length > LONGEST_QUOTE ? `${cell.text.slice(0, LONGEST_QUOTE)}…` : cell.text;
  return t('imports.inCell', { column: cell.column, text, why });
}
