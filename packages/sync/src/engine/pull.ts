import { MAX_PAGE_SIZE } from '@farm/domain/api';
import type { Resource } from '@farm/domain/logbook/resources';
import type { SyncRequest } from '@farm/domain/logbook/syncMessages';
import type { Clock } from '../ports';
import type { Store } from '../store/store';
import type { Api, Exchange } from './api';
import type { Arrivals, Intake } from './intake';
import { PageReader } from './pageReader';

const FIRST_LOOK: [Resource, number][] = [
  ['plots', MAX_PAGE_SIZE],
  ['crops', MAX_PAGE_SIZE],
  ['interventions', 50],
];

export interface SyncParts {
  store: Store;
  api: Api;
  clock: Clock;
  intake: Intake;
  /** Call when the server has answered and the store has changed. */
  onProgress(): void;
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
  const { store, api, clock, intake, onProgress } = parts;
  const looking = store.copy.isEmpty && !store.copy.progress.whole ? firstLook(parts) : undefined;
  const pages = new PageReader(api, clock, positionOf(store));
  try {
    await looking;
    for (;;) {
      const reply = await pages.read();
      const isLast = !reply.more && !reply.reset;
      const goesOn = reply.more && !reply.reset && !shouldYield();
      if (goesOn) pages.askAfter(reply);
      await intake.take(arrivalsOf(store, reply));
      onProgress();
      if (!goesOn) return isLast;
    }
  } finally {
    pages.stop();
  }
}
