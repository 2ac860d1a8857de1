import pLimit from 'p-limit';
import { store } from '@/store/store';
import { openAccount } from '../openAccount';
import { sendShare } from '../shares';
import { sendMark } from '../weather/advice';
import { removeFromOutbox } from './outbox';

const inTurn = pLimit(1);

async function sendEach(): Promise<void> {
  const account = await openAccount();
  for (const item of store.getState().outbox) {
    const { session, connection } = store.getState();
    if (!account?.isOpen() || !session.token || !connection.online) return;
    const isSettled = await (item.kind === 'share' ? sendShare(item, account) : sendMark(item, account));
    if (isSettled) await removeFromOutbox(account.email, item);
  }
}

/** Sends what can go now. The rest waits for the next call, as it does when storage fails. */
export async function sendOutbox(): Promise<void> {
  if (inTurn.pendingCount === 0) await inTurn(sendEach).catch(() => undefined);
}
