import { apiErrorSchema, type ApiErrorBody } from '@farm/domain/api';
import { SECOND_MS } from '@farm/domain/durations';
import axios, { type AxiosRequestConfig } from 'axios';
import { SERVER_URL } from '@/config/server';
import { i18n } from '@/i18n/i18n';

export const http = axios.create({ baseURL: SERVER_URL, timeout: 15 * SECOND_MS, validateStatus: null });

/** `status` is 0 when our server gave no answer. */
export type ApiFailure = ApiErrorBody & { status: number };

export function bearer(token: string | null): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** A deleted account is not a session to renew: the sync engine meets it too, and the device's copy is wiped. */
export function endsSession({ status, code }: Pick<ApiFailure, 'status' | 'code'>): boolean {
  return status === 401 && code !== 'account_deleted';
}

export async function callServer<Data>(
  request: AxiosRequestConfig,
  token: string | null,
): Promise<{ data: Data } | { error: ApiFailure }> {
  const reply = await http
    .request({ ...request, headers: { 'accept-language': i18n.language, ...bearer(token) } })
    .catch(() => undefined);
  // A Wi-Fi portal answers 200 too, but not in JSON.
  if (reply && reply.status < 300 && (reply.status === 204 || typeof reply.data === 'object')) {
    return { data: reply.data };
  }
  const refusal = apiErrorSchema.safeParse(reply?.data);
  if (reply && refusal.success) return { error: { ...refusal.data, status: reply.status } };
  return { error: { status: 0, code: 'unreachable', message: i18n.t('common.unreachable') } };
}
