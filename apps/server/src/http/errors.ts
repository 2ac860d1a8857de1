import type { ApiErrorBody } from '@farm/domain/api';
import { fieldProblems, type FieldProblems } from '@farm/domain/input/problems';
import { translatorFor, type Language } from '@farm/domain/texts/translations';
import type { ParseKeys, TFunction } from 'i18next';
import type { z } from 'zod';

interface Details {
  /** For the text's placeholders. */
  values?: Record<string, unknown>;
  fields?: (t: TFunction) => FieldProblems;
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
    const t = translatorFor(language);
    const { values, serverTime } = this.details;
    const fields = this.details.fields?.(t);
    const [field, problem] = Object.entries(fields ?? {})[0] ?? [];
    const message = String(t(this.text, { replace: { field, problem, ...values } } as never));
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

export function invalid(fields: Details['fields']): ApiError {
  return new ApiError(400, 'invalid', 'refusals.invalid', { fields });
}

/** The parsed input, or the contract's 400 with a message for each field. */
export function checkInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> | ApiError {
  const result = schema.safeParse(input, { reportInput: true });
  return result.success ? result.data : invalid((t) => fieldProblems(result.error, t));
}

/** Like `checkInput`, but throws the 400. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const checked = checkInput(schema, input);
  if (checked instanceof ApiError) throw checked;
  return checked;
}
