import { MAX_PAGE_SIZE } from '@farm/domain/api';
import type { Resource } from '@farm/domain/logbook/resources';
import type { SyncRequest } from '@farm/domain/logbook/syncMessages';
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
function required<Value>(answer: Answer<Value>): Value {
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
export function arrivalsOf({ copy }: Store, reply: Exchange): Arrivals {
  if (reply.reset) return { progress: { serverReset: true } };
  const { changes, missingPhotos, epoch, cursor, more } = reply;
  return { pulled: changes, missingPhotos, progress: { epoch, cursor, whole: copy.progress.whole || !more } };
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
  let next = ask(positionOf(store));
  let afterNext: { from: number; asked: typeof next } | undefined;
  await looking;
  for (;;) {
    const reply = required(await next);
    const { epoch, cursor, nextCursor, more, reset } = reply;
    const goesOn = more && !reset && !shouldYield();
    if (goesOn) {
      // Two pages are asked for before this one is stored, so the link stays busy while either side works.
      next = afterNext && afterNext.from <= cursor ? afterNext.asked : ask({ epoch, cursor });
      afterNext = nextCursor ? { from: nextCursor, asked: ask({ epoch, cursor: nextCursor }) } : undefined;
    }
    await intake.take(arrivalsOf(store, reply));
    onProgress();
    if (!goesOn) return !more && !reset;
  }
}
