import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { en } from '../texts/en';

export type Problem = keyof typeof en.problems;
export type FieldProblems = Record<string, string>;

/** Names the text of a custom check: `.refine(test, problem('cents'))`. */
export function problem(key: Problem, values?: object): { params: { key: Problem; values?: object } } {
  return { params: { key, values } };
}

/** Reports a problem from inside `superRefine` or `transform`. */
export function report(context: z.RefinementCtx, path: string[], key: Problem, values?: object): void {
  context.addIssue({ code: 'custom', path, ...problem(key, values) });
}

type Issue = z.core.$ZodRawIssue | z.core.$ZodIssue;

function classify(issue: Issue): { key: Problem; values?: object } {
  if (issue.code === 'custom') return { key: issue.params?.key ?? 'invalid', values: issue.params?.values };
  if (issue.input === undefined || issue.input === null || issue.input === '') return { key: 'required' };
  switch (issue.code) {
    case 'too_small': {
      const values = { minimum: issue.minimum };
      if (issue.origin === 'number') return { key: issue.inclusive ? 'atLeast' : 'above', values };
      return { key: issue.origin === 'string' ? 'tooShort' : 'tooFew', values };
    }
    case 'too_big': {
      const values = { maximum: issue.maximum };
      if (issue.origin === 'array') return { key: 'tooMany', values };
      return { key: issue.origin === 'string' ? 'tooLong' : 'atMost', values };
    }
    case 'invalid_value':
      return { key: 'oneOf', values: { values: issue.values.join(', ') } };
    case 'invalid_format':
      if (issue.format === 'email') return { key: 'email' };
      return { key: issue.format.startsWith('date') ? 'date' : 'invalid' };
    case 'invalid_type':
      return { key: issue.expected === 'int' ? 'wholeNumber' : 'invalid' };
    default:
      return { key: 'invalid' };
  }
}

function explain(issue: Issue, t: TFunction): string {
  const { key, values } = classify(issue);
  return String(t(`problems.${key}`, { replace: values } as never));
}

/** Makes every schema word its errors for people, in a program that has one reader. */
export function explainProblemsWith(t: TFunction): void {
  z.config({ customError: (issue) => explain(issue, t) });
}

/**
 * The first message for each field. A server has readers of several languages, so it parses with
 * `reportInput` and passes the reader's `t`.
 */
export function fieldProblems(error: z.ZodError, t?: TFunction): FieldProblems {
  const fields: FieldProblems = {};
  for (const issue of error.issues)
    fields[String(issue.path[0] ?? 'body')] ??= t ? explain(issue, t) : issue.message;
  return fields;
}
