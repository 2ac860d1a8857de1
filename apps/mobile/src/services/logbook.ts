import { SECOND_MS } from '@farm/domain/durations';
import {
  keepOnlyUnsent,
  openLogbook,
  wipeLogbook,
  type HttpOutcome,
  type HttpRequest,
  type Logbook,
} from '@farm/sync';
import { AxiosError } from 'axios';
import { followClock } from '@/config/clock';
import { store } from '@/store/store';
import { accountPrefix, dropCaches } from '@/storage/accountStorage';
import { bearer, http } from '@/store/http';
import { gzipBody } from './gzipBody';
import { photoFiles } from './photos/photoFiles';
import { storage } from '@/storage/storage';

type Send = (token: string | null) => Promise<HttpOutcome>;

/** A queue is only ever sent with its own account's token. */
async function asAccount(email: string, send: Send): Promise<HttpOutcome> {
  const { account, token } = store.getState().session;
  return account?.email === email ? send(token) : 'unreachable';
}

async function request(
  { method, path, headers, body, timeoutMs, signal }: HttpRequest,
  token: string | null,
): Promise<HttpOutcome> {
  try {
    const reply = await http.request<string>({
      method,
      url: path,
      headers: { ...headers, ...bearer(token) },
      data: body && headers['content-encoding'] === 'gzip' ? await gzipBody(body) : body,
      signal,
      // The engine's timer comes first, except in the background, where Android holds timers back.
      timeout: timeoutMs + 5 * SECOND_MS,
      responseType: 'text',
      // Left to itself, axios would parse the JSON to check it.
      transformRequest: [],
    });
    return {
      status: reply.status,
      headers: { ...reply.headers } as Record<string, string>,
      text: reply.data,
    };
  } catch (error) {
    return (error as AxiosError).code === AxiosError.ECONNABORTED ? 'timed_out' : 'unreachable';
  }
}

let current: { email: string; logbook: Promise<Logbook> } | undefined;

/** The account's one open logbook, shared by screens and background work. */
export function logbookOf(email: string): Promise<Logbook> {
  if (current?.email === email) return current.logbook;
  const logbook = closeLogbook().then(() =>
    openLogbook({
      storage,
      namespace: accountPrefix(email),
      http: (call) => asAccount(email, (token) => request(call, token)),
      photos: {
        has: (key) => photoFiles.has(email, key),
        upload: (key) => asAccount(email, (token) => photoFiles.upload(email, key, token)),
        remove: (key) => photoFiles.remove(email, key),
      },
      freeSpace: dropCaches,
    }),
  );
  current = { email, logbook };
  logbook.then(followClock, () => {
    if (current?.logbook === logbook) current = undefined;
  });
  return logbook;
}

export async function closeLogbook(): Promise<void> {
  const closing = current;
  current = undefined;
  await closing?.logbook.then(
    (logbook) => logbook.close(),
    () => undefined,
  );
}

/** Closes the logbook and drops what the server holds of it. Resolves with the photos whose files must stay. */
export async function shrinkLogbook(email: string): Promise<ReadonlySet<string> | 'all'> {
  await closeLogbook();
  return keepOnlyUnsent({ storage, namespace: accountPrefix(email), freeSpace: dropCaches });
}

export function eraseLogbook(email: string): Promise<void> {
  return wipeLogbook(storage, accountPrefix(email));
}
