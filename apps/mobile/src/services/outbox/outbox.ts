import { isSame } from '@farm/domain/forms/rebase';
import pLimit from 'p-limit';
import { keptShelf } from '@/storage/accountStorage';
import type { ApiFailure } from '@/store/http';
import { outboxSet, type Waiting, type WaitingShare } from '@/store/outbox';
import { store } from '@/store/store';

const OUTBOX = 'outbox';
/** Where release 91917e5 kept each kind. */
const EARLIER = { shares: 'shares', dismissals: 'recommendation-dismissals' };

const inTurn = pLimit(1);

const isAboutSame = (a: Waiting, b: Waiting): boolean => a.kind === b.kind && a.id === b.id;

/** A refusal that no later try would change. */
export function isFinal({ status }: ApiFailure): boolean {
  return [400, 403, 404].includes(status);
}

async function readOutbox(email: string): Promise<Waiting[]> {
  const shelf = keptShelf(email);
  const outbox = await shelf.read<Waiting[]>(OUTBOX);
  if (outbox) return outbox;
  const shares = (await shelf.read<Record<string, WaitingShare['share']>>(EARLIER.shares)) ?? {};
  const dismissals = (await shelf.read<string[]>(EARLIER.dismissals)) ?? [];
  return [
    ...Object.entries(shares).map(([id, share]): Waiting => ({ kind: 'share', id, share })),
    ...dismissals.map((id): Waiting => ({ kind: 'dismissal', id, dismissed: true })),
  ];
}

function show(email: string, outbox: Waiting[]): void {
  if (store.getState().session.account?.email === email) store.dispatch(outboxSet(outbox));
}

function changeOutbox(email: string, change: (outbox: Waiting[]) => Waiting[]): Promise<void> {
  return inTurn(async () => {
    const outbox = change(await readOutbox(email));
    await keptShelf(email).write(OUTBOX, outbox);
    show(email, outbox);
    await Promise.all(Object.values(EARLIER).map(keptShelf(email).remove));
  });
}

export function restoreOutbox(email: string): Promise<void> {
  return inTurn(async () => show(email, await readOutbox(email)));
}

/** Replaces what was waiting about the same thing. Rejects if the device could not keep it. */
export function addToOutbox(email: string, item: Waiting): Promise<void> {
  return changeOutbox(email, (outbox) => [...outbox.filter((other) => !isAboutSame(other, item)), item]);
}

/** With no `successors`, removes it. Whole items are compared, so that a change of mind made meanwhile stays. */
export function replaceInOutbox(email: string, earlier: Waiting, ...successors: Waiting[]): Promise<void> {
  return changeOutbox(email, (outbox) =>
    outbox.flatMap((item) => (isSame(item, earlier) ? successors : item)),
  );
}
