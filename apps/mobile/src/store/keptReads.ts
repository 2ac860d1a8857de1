import type { Dispatch, Middleware } from '@reduxjs/toolkit';
import { cacheShelf } from '@/storage/accountStorage';
import { api } from './api';
import type { SessionState } from './session';

interface Entry {
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
}
export interface WithCache {
  api: { queries: Record<string, Entry | undefined> };
}
type State = WithCache & { session: SessionState };

const byArgument = (argument?: object): string => JSON.stringify(argument ?? null);
/** One copy serves every position and radius, so that something still shows a field further on. */
const byRegion = (area?: { region?: string }): string => area?.region ?? 'nearby';
const byGroup = (list?: { groupId?: string }): string => list?.groupId ?? 'feed';

/** The reads that show with no signal, and which of their arguments share a copy. */
const KEPT: Record<string, typeof byArgument> = {
  weather: byArgument,
  recommendations: byArgument,
  medians: byArgument,
  groups: byArgument,
  joinedGroups: byArgument,
  shares: byArgument,
  posts: byGroup,
  progress: byArgument,
  badges: byArgument,
  leaderboard: byArgument,
  allChallenges: byArgument,
  ground: byArgument,
  places: byRegion,
  nearbyActivity: byRegion,
};

function copyName({ endpointName = '', originalArgs }: Entry): string | undefined {
  const variant = KEPT[endpointName]?.(originalArgs as object | undefined);
  return variant && `${endpointName} ${variant}`;
}

/** The entries with a copy on this device, of an endpoint that keeps one for each argument. */
export async function keptEntries(email: string, endpointName: string): Promise<Entry[]> {
  return (await cacheShelf(email).names())
    .filter((name) => name.startsWith(`${endpointName} `))
    .map((name) => ({ endpointName, originalArgs: JSON.parse(name.slice(endpointName.length)) }));
}

export function dropCopy(email: string, entry: Entry): Promise<void> {
  return cacheShelf(email).remove(copyName(entry) ?? '');
}

function firstPageOnly(data: object): object {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages ? { pages: pages.slice(0, 1), pageParams: pageParams?.slice(0, 1) } : data;
}

export function answers(state: WithCache): Entry[] {
  return Object.values(state.api.queries).filter((entry): entry is Entry => entry?.data !== undefined);
}

/** Gives entries the copies that this device holds, unless the server has answered meanwhile. */
export async function restoreReads(
  { getState, dispatch }: { getState(): State; dispatch: Dispatch },
  entries: readonly Entry[],
): Promise<void> {
  const email = getState().session.account?.email;
  if (!email) return;
  const copies = await Promise.all(entries.map((entry) => cacheShelf(email).read(copyName(entry) ?? '')));
  if (getState().session.account?.email !== email || !copies.some(Boolean)) return;
  const identify = ({ endpointName, originalArgs }: Entry): string =>
    JSON.stringify([endpointName, originalArgs]);
  const answered = new Set(answers(getState()).map(identify));
  const restored = entries
    .map((entry, index) => ({ entry, value: copies[index] }))
    .filter(({ entry, value }) => value && !answered.has(identify(entry)))
    .map(({ entry, value }) => ({ endpointName: entry.endpointName, arg: entry.originalArgs, value }));
  if (restored.length > 0) dispatch(api.util.upsertQueryEntries(restored as [], { keepRequestState: true }));
}

/** Persists RTK Query's cache: a new entry starts from the device's copy, and each change replaces that copy. */
export const keepReads: Middleware<object, State> = (store) => (next) => (action) => {
  const before = store.getState().api.queries;
  const result = next(action);
  const { session, api: cache } = store.getState();
  if (cache.queries === before || !session.account || api.util.upsertQueryEntries.match(action))
    return result;
  for (const [key, entry] of Object.entries(cache.queries)) {
    const name = entry && entry !== before[key] && copyName(entry);
    if (!name) continue;
    if (!before[key]) void restoreReads(store, [entry]);
    else if (entry.data && entry.data !== before[key].data)
      void cacheShelf(session.account.email).write(name, firstPageOnly(entry.data));
  }
  return result;
};
