import type { Profile } from '@farm/domain/account/profile';
import type { SignedIn } from '@farm/domain/account/signIn';
import { shallowEqual } from 'react-redux';
import { SERVER_URL } from '@/config/server';
import { i18n } from '@/i18n/i18n';
import { api } from '@/store/api';
import { sessionSet, type Account } from '@/store/session';
import { store } from '@/store/store';
import { wipeAccountStorage } from '@/storage/accountStorage';
import { callServer } from '@/store/http';
import { closeLogbook, eraseLogbook } from './logbook';
import { photoFiles } from './photos/photoFiles';
import { storage } from '@/storage/storage';
import { tokenVault } from './tokenVault';

const ACCOUNT_KEY = `${SERVER_URL}|account|v1`;

const signOutListeners = new Set<() => Promise<void>>();

/** For what must stop with the session, such as scheduled notifications. */
export function onSignOut(listener: () => Promise<void>): void {
  signOutListeners.add(listener);
}

function enter(account: Account | null, token: string | null): void {
  if (account?.profile.displayName && account.profile.language !== i18n.language) {
    void i18n.changeLanguage(account.profile.language);
  }
  store.dispatch(sessionSet({ account, token }));
}

/** Needs no network, so the app opens in a field. */
export async function restoreSession(): Promise<void> {
  if (store.getState().session.restored) return;
  const [stored, token] = await Promise.all([
    storage.getItem(ACCOUNT_KEY),
    tokenVault.read().catch(() => null),
  ]);
  enter(stored ? JSON.parse(stored) : null, stored ? token : null);
}

export async function beginSession(email: string, { token, profile }: SignedIn): Promise<void> {
  // The old token goes first: a kill between these writes must never pair it with another account's queue.
  await tokenVault.clear();
  await storage.setItem(ACCOUNT_KEY, JSON.stringify({ email, profile }));
  await tokenVault.write(token);
  enter({ email, profile }, token);
}

export async function rememberProfile(profile: Profile): Promise<void> {
  const { account, token } = store.getState().session;
  if (account?.profile.id !== profile.id) return;
  // Each start fetches the profile, and a new account in the store draws every open screen again.
  if (shallowEqual(account.profile, profile)) return;
  const updated = { ...account, profile };
  enter(updated, token);
  // The server holds the profile, so a full disk loses nothing here.
  await storage.setItem(ACCOUNT_KEY, JSON.stringify(updated)).catch(() => undefined);
}

/** The account's records and pending changes stay on the device, for that account alone. */
export async function signOut(): Promise<void> {
  void callServer({ method: 'POST', url: '/auth/sign-out' }, store.getState().session.token);
  await Promise.allSettled([...signOutListeners].map((listener) => listener()));
  await tokenVault.clear();
  await storage.removeItem(ACCOUNT_KEY);
  enter(null, null);
  await closeLogbook();
  store.dispatch(api.util.resetApiState());
}

/** After the server has deleted the account. */
export async function forgetAccount(email: string): Promise<void> {
  await signOut();
  await Promise.all([eraseLogbook(email), wipeAccountStorage(email), photoFiles.wipe(email)]);
}
