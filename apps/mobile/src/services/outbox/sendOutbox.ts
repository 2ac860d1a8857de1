import { isSame } from '@farm/domain/forms/rebase';
import pLimit from 'p-limit';
import type { Waiting } from '@/store/outbox';
import { store } from '@/store/store';
import { sendLanguage } from '../language';
import { openAccount, type OpenAccount } from '../openAccount';
import { sendShare } from '../shares';
import { sendMark } from '../weather/advice';
import { replaceInOutbox } from './outbox';

const inTurn = pLimit(1);

/** True once the item needs no other try. */
function send(item: Waiting, account: OpenAccount): Promise<boolean> {
  if (item.kind === 'share') return sendShare(item, account);
  return item.kind === 'language' ? sendLanguage(item) : sendMark(item, account);
}

async function sendEach(): Promise<void> {
  const account = await openAccount();
  for (const item of store.getState().outbox) {
    const { session, connection, outbox } = store.getState();
    if (!account?.isOpen() || !session.token || !connection.online) return;
    const isStillWanted = outbox.some((waiting) => isSame(waiting, item));
    if (isStillWanted && (await send(item, account))) await replaceInOutbox(account.email, item);
  }
}

/** Sends what can go now. The rest waits for the next call, as it does when storage fails. */
export async function sendOutbox(): Promise<void> {
  if (inTurn.pendingCount === 0) await inTurn(sendEach).catch(() => undefined);
}
