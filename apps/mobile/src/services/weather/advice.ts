import pLimit from 'p-limit';
import type { ApiFailure } from '@/store/http';
import type { WaitingDismissal } from '@/store/outbox';
import { store } from '@/store/store';
import { ASK_NOW, weatherApi } from '@/store/weatherApi';
import type { OpenAccount } from '../openAccount';

/** A read that crossed a dismissal would bring the advice back. */
const inTurn = pLimit(1);

export function refreshAdvice({ isOpen }: OpenAccount): Promise<void> {
  return inTurn(async () => {
    if (isOpen()) await store.dispatch(weatherApi.endpoints.recommendations.initiate(undefined, ASK_NOW));
  });
}

/** True when the server knows of it, or has no such advice. */
export function sendDismissal(dismissal: WaitingDismissal, { isOpen }: OpenAccount): Promise<boolean> {
  return inTurn(async () => {
    if (!isOpen()) return false;
    const { error } = await store.dispatch(
      weatherApi.endpoints.setDismissal.initiate(dismissal, { track: false }),
    );
    if (error && (error as ApiFailure).status !== 404) return false;
    store.dispatch(
      weatherApi.util.updateQueryData('recommendations', undefined, ({ items }) => {
        for (const item of items) if (item.id === dismissal.id) item.dismissed = dismissal.dismissed;
      }),
    );
    return true;
  });
}
