import type { ApiErrorBody } from '@farm/domain/api';
import { fieldProblems, type FieldProblems } from '@farm/domain/input/problems';
import { translatorFor, type Language } from '@farm/domain/texts/translations';
import type { ParseKeys } from 'i18next';
import type { z } from 'zod';

interface Details {
  /** For the text's placeholders. */
  values?: Record<string, unknown>;
  fields?: FieldProblems;
  serverTime?: string;
  retryAfterSeconds?: number;
}

/** A refusal of the HTTP contract. `text` is a translation key, worded in the reader's language. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: ParseKeys,
    readonly details: Details = {},
  ) {
    super(code);
  }

  bodyIn(language: Language): ApiErrorBody {
    const { values, fields, serverTime } = this.details;
    const message = String(translatorFor(language)(this.text, { replace: values } as never));
    return { code: this.code, message, fields, serverTime };
  }
}

export const notFound = (): ApiError => new ApiError(404, 'not_found', 'refusals.notFound');
export const forbidden = (): ApiError => new ApiError(403, 'forbidden', 'refusals.forbidden');
export const conflict = (): ApiError => new ApiError(409, 'conflict', 'refusals.conflict');
export const accountDeleted = (): ApiError => new ApiError(401, 'account_deleted', 'refusals.accountDeleted');

export function tooOften(retryAfterSeconds: number): ApiError {
  return new ApiError(429, 'too_often', 'refusals.tooOften', { retryAfterSeconds });
}

export function tooLarge(limitBytes: number): ApiError {
  return new ApiError(413, 'too_large', 'refusals.tooLarge', { values: { megabytes: limitBytes / 2 ** 20 } });
}

export function unreadable({ message }: Error): ApiError {
  return new ApiError(400, 'invalid', 'refusals.unreadable', { values: { cause: message } });
}

export function invalid(fields: FieldProblems): ApiError {
  const [field, problem] = Object.entries(fields)[0] ?? [];
  return new ApiError(400, 'invalid', 'refusals.invalid', { fields, values: { field, problem } });
}

/** Throws the contract's 400, with a message for each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldProblems(result.error));
  return result.data;
}
