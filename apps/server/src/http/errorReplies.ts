import { LANGUAGES, type Language } from '@farm/domain/texts/translations';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, conflict, tooLarge, unreadable } from './errors';

// SQLSTATEs of a race with another request: a row that was just deleted or just made, or a deadlock.
const RACE = /^(23503|23505|40P01)$/;
// Socket errors, and the SQLSTATE classes of a server that is unreachable, full or shutting down.
const OUTAGE = /^(ECONN.*|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|53...|57P..)$/;
// The pg driver gives these no code.
const LOST_CONNECTION = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** The grower's language or, for a guest, the first of the device's that we have. */
export function languageOf(request: FastifyRequest): Language {
  const accepted = request.headers['accept-language']?.split(',').map((tag) => tag.trim().slice(0, 2)) ?? [];
  return (
    request.grower?.language ??
    accepted.find((tag): tag is Language => LANGUAGES.includes(tag as Language)) ??
    'en'
  );
}

function toRefusal(error: Error & { statusCode?: number }, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (statusCode < 500) return unreadable(error);

  const cause = (error instanceof DrizzleQueryError ? error.cause : error) as NodeJS.ErrnoException;
  if (RACE.test(cause.code ?? '')) return conflict();
  request.log.error(error);
  return OUTAGE.test(cause.code ?? '') || LOST_CONNECTION.test(cause.message)
    ? new ApiError(503, 'unavailable', 'refusals.unavailable')
    : new ApiError(500, 'internal', 'refusals.internal');
}

export function replyWithError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request);
  if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.bodyIn(languageOf(request)));
}
