import type { Logbook } from '@farm/sync';
import { dropOutdatedCaches } from '@/storage/accountStorage';
import { store } from '@/store/store';
import { logbookOf } from './logbook';
import { restoreOutbox } from './outbox/outbox';
import { restoreWeather } from './weather/keptWeather';

/** The signed-in account, for work that needs no screen and must stop at sign-out. */
export interface OpenAccount {
  email: string;
  logbook: Logbook;
  isOpen(): boolean;
}

const signedIn = (): string | undefined => store.getState().session.account?.email;
const restored = new WeakMap<Logbook, Promise<unknown>>();

/** Puts the account's outbox and weather into the store, once for each sign-in. Answers nothing when signed out. */
export async function openAccount(): Promise<OpenAccount | undefined> {
  const email = signedIn();
  if (!email) return undefined;
  const logbook = await logbookOf(email);
  const account = { email, logbook, isOpen: () => signedIn() === email };
  if (!restored.has(logbook))
    restored.set(
      logbook,
      Promise.allSettled([restoreOutbox(email), restoreWeather(account), dropOutdatedCaches()]),
    );
  await restored.get(logbook);
  return account.isOpen() ? account : undefined;
}
