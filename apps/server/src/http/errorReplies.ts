import type { IncomingHttpHeaders } from 'node:http';
import { LANGUAGES, type Language } from '@farm/domain/texts/translations';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import type { ParseKeys } from 'i18next';
import { ApiError, conflict, tooLarge } from './errors';

// SQLSTATEs of a race with another request: a row that was just deleted or just made, or a deadlock.
const RACE = /^(23503|23505|40P01)$/;
// Socket errors, and the SQLSTATE classes of a server that is unreachable, short of resources or shutting down.
const OUTAGE = /^(ECONN.*|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|53...|57P..)$/;
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// The pg driver gives these no code.
const LOST_CONNECTION = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

// Fastify words these in English only.
const UNREADABLE: Record<string, ParseKeys> = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'refusals.notJson',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'refusals.wrongType',
  FST_CP_ERR_INVALID_CONTENT: 'refusals.notGzip',
  FST_CP_ERR_INVALID_CONTENT_ENCODING: 'refusals.notGzip',
  FST_ERR_BAD_URL: 'refusals.badAddress',
  FST_ERR_MAX_PARAM_LENGTH: 'refusals.badAddress',
};

/** The first of the device's languages that we have. */
export function acceptedLanguage(headers: IncomingHttpHeaders): Language {
  const tags = headers['accept-language']?.toLowerCase().split(',') ?? [];
  const accepted = tags.map((tag) => tag.trim().split(/[-_;]/)[0]);
  return accepted.find((tag): tag is Language => LANGUAGES.includes(tag as Language)) ?? 'en';
}

/** The grower's language or, for a guest, the device's. */
export function languageOf(request: FastifyRequest): Language {
  return request.grower?.language ?? acceptedLanguage(request.headers);
}

/** What to answer when handling a request or a socket's event threw. It logs whatever is the server's fault. */
export function refusalOf(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  const cause = (error instanceof DrizzleQueryError ? error.cause : error) as NodeJS.ErrnoException;
  if (RACE.test(cause.code ?? '')) return conflict();
  log.error(error);
  if (DISK_FULL.test(cause.code ?? '')) return new ApiError(503, 'disk_full', 'refusals.diskFull');
  return OUTAGE.test(cause.code ?? '') || LOST_CONNECTION.test(cause.message)
    ? new ApiError(503, 'unavailable', 'refusals.unavailable')
    : new ApiError(500, 'internal', 'refusals.internal');
}

function requestRefusal(
  error: Error & { statusCode?: number; code?: string },
  request: FastifyRequest,
): ApiError {
  const { statusCode = 500, code = `HTTP ${statusCode}` } = error;
  if (error instanceof ApiError || statusCode >= 500) return refusalOf(error, request.log);
  if (statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  return new ApiError(400, 'invalid', UNREADABLE[code] ?? 'refusals.unreadable', { values: { cause: code } });
}

export function replyWithError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = requestRefusal(error, request);
  if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.bodyIn(languageOf(request)));
}
