import { MAX_PAGE_SIZE } from '@farm/domain/api';
import type { Resource } from '@farm/domain/logbook/resources';
import type { SyncRequest } from '@farm/domain/logbook/syncMessages';
import type { Progress } from '../store/manifest';
import type { Store } from '../store/store';
import { Interruption, type Answer } from './answers';
import type { Api, Exchange } from './api';
import type { Arrivals, Intake } from './intake';

const FIRST_LOOK: [Resource, number][] = [
  ['plots', MAX_PAGE_SIZE],
  ['crops', MAX_PAGE_SIZE],
  ['interventions', 50],
];

export interface SyncParts {
  store: Store;
  api: Api;
  intake: Intake;
  /** Call when the server has answered and the store has changed. */
  onProgress(): void;
}

/** The value of an answer that the run cannot go on without. */
export function required<Value>(answer: Answer<Value>): Value {
  if (answer.kind !== 'ok') throw new Interruption('waiting');
  return answer.value;
}

/** Records received under no known epoch may have been lost too. */
export const mustOfferAll = ({ copy }: Store): boolean =>
  copy.progress.serverReset || (copy.progress.epoch === null && !copy.isEmpty);

export function positionOf({ copy }: Store): Omit<SyncRequest, 'ops'> {
  return { epoch: copy.progress.epoch, cursor: copy.progress.cursor };
}

/** What to store from a reply that pulled. */
export function arrivalsOf({ copy }: Store, { reset, changes, epoch, cursor, more }: Exchange): Arrivals {
  const progress: Partial<Progress> = reset
    ? { serverReset: true }
    : { epoch, cursor, whole: copy.progress.whole || !more };
  return { pulled: reset ? {} : changes, progress };
}

/** Fills a new device's Journal from the list routes while the first page of the pull is on its way. */
async function firstLook({ api, intake, onProgress }: SyncParts): Promise<void> {
  const lists = await Promise.all(
    FIRST_LOOK.map(async ([resource, limit]) => {
      const answer = await api.newest(resource, limit).catch(() => undefined);
      return [resource, answer?.kind === 'ok' ? answer.value : []] as const;
    }),
  );
  if (lists.every(([, rows]) => rows.length === 0)) return;
  await intake.take({ pulled: Object.fromEntries(lists) });
  onProgress();
}

/** Pulls until the server has no more, or `shouldYield`. Resolves with whether the copy is up to date. */
export async function pull(parts: SyncParts, shouldYield: () => boolean): Promise<boolean> {
  const { store, api, intake, onProgress } = parts;
  const ask = (position: Omit<SyncRequest, 'ops'>): Promise<Answer<Exchange>> => {
    const asked = api.exchange(position);
    // It is awaited later, or not at all if the work in between fails.
    asked.catch(() => undefined);
    return asked;
  };
  const looking = store.copy.isEmpty && !store.copy.progress.whole ? firstLook(parts) : undefined;
  let next: Promise<Answer<Exchange>> | undefined = ask(positionOf(store));
  await looking;
  for (;;) {
    const reply: Exchange = required(await next);
    const goesOn = reply.more && !reply.reset && !shouldYield();
    // The next page travels while this one is stored.
    next = goesOn ? ask({ epoch: reply.epoch, cursor: reply.cursor }) : undefined;
    await intake.take(arrivalsOf(store, reply));
    onProgress();
    if (!next) return !reply.more && !reply.reset;
  }
}
