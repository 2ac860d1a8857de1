import pLimit from 'p-limit';
import { i18n } from '@/i18n/i18n';
import type { ApiFailure } from '@/store/http';
import type { WaitingMark } from '@/store/outbox';
import { store } from '@/store/store';
import { ASK_NOW, weatherApi } from '@/store/weatherApi';
import type { OpenAccount } from '../openAccount';
import { addToOutbox, isFinal } from '../outbox/outbox';
import { showToast } from '../toast';

/** RTK Query would join a read that began before a change, and so bring dismissed advice back. */
const inTurn = pLimit(1);

/** Answers whether the advice is now the server's. */
export function refreshAdvice({ isOpen }: OpenAccount): Promise<boolean> {
  const read = weatherApi.endpoints.recommendations.initiate(undefined, ASK_NOW);
  return inTurn(async () => isOpen() && (await store.dispatch(read)).isSuccess);
}

/** Shows at once, with or without a network. If the device cannot keep it, tells the grower and answers false. */
export async function markAdvice(email: string, mark: WaitingMark): Promise<boolean> {
  try {
    await addToOutbox(email, mark);
    return true;
  } catch {
    showToast(i18n.t('common.saveFailed'), { failed: true });
    return false;
  }
}

/** True once the advice on screen no longer needs the mark: the server took it, or never will. */
export async function sendMark(mark: WaitingMark, account: OpenAccount): Promise<boolean> {
  const { error } = await store.dispatch(weatherApi.endpoints.markAdvice.initiate(mark, { track: false }));
  return error ? isFinal(error as ApiFailure) : refreshAdvice(account);
}
