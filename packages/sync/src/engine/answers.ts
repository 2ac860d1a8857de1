import { apiErrorSchema } from '@farm/domain/api';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import type { HttpOutcome } from '../ports';
import { parseJson } from '../store/accountStorage';

export const MAX_TRIES = 5;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** Ends a run. Whatever was being sent stays as it was and uses up no tries. */
export class Interruption extends Error {
  constructor(
    readonly reason: 'offline' | 'needs_sign_in' | 'account_deleted' | 'waiting',
    /** How long the server asked to be left alone. */
    readonly waitMs = 0,
  ) {
    super(reason);
  }
}

export interface Failure {
  kind: 'refused' | 'server_error' | 'timed_out';
  code?: string;
  message: string | null;
}
export type Answer<Value> = { kind: 'ok'; value: Value } | Failure;

function retryAfterMs(header: string | undefined, now: number): number {
  const asked = /^\d+$/.test(header ?? '') ? Number(header) * SECOND_MS : Date.parse(header ?? '') - now;
  return Number.isNaN(asked) ? MINUTE_MS : Math.min(Math.max(asked, SECOND_MS), HOUR_MS);
}

/** Sorts an error status, of a request or of one op in a batch. */
export function failureOf(status: number, error: { code?: string; message?: string } | undefined): Failure {
  return {
    kind: status >= 500 ? 'server_error' : 'refused',
    code: error?.code,
    message: error?.message ?? null,
  };
}

/** `read` returns nothing for a body that is not what our API sends. */
export async function interpret<Value>(
  call: Promise<HttpOutcome>,
  read: (body: unknown) => Value | undefined,
  now: () => number,
): Promise<Answer<Value>> {
  const reply = await call.catch(() => 'unreachable' as const);
  if (reply === 'unreachable') throw new Interruption('offline');
  if (reply === 'timed_out') return { kind: 'timed_out', message: null };
  const { status, headers } = reply;
  const body = parseJson(reply.text);
  if (status < 400) {
    const value = read(body);
    if (value === undefined) throw new Interruption('offline');
    return { kind: 'ok', value };
  }
  if (status === 429) throw new Interruption('waiting', retryAfterMs(headers['retry-after'], now()));
  const error = apiErrorSchema.safeParse(body).data;
  // A proxy in front of the server words these its own way. Any other foreign page is a Wi-Fi portal's.
  const mayBeProxy = status === 413 || (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED);
  if (!error && !mayBeProxy) throw new Interruption('offline');
  if (status === 401)
    throw new Interruption(error?.code === 'account_deleted' ? error.code : 'needs_sign_in');
  return failureOf(status, error);
}
