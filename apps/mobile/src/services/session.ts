import type { Profile } from '@farm/domain/account/profile';
import type { SignedIn } from '@farm/domain/account/signIn';
import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import { SERVER_URL } from '@/config/server';
import { i18n } from '@/i18n/i18n';
import { api } from '@/store/api';
import { isNewcomer, sessionSet, type Account, type SignOutCause } from '@/store/session';
import { store } from '@/store/store';
import { wipeAccountStorage } from '@/storage/accountStorage';
import { callServer } from '@/store/http';
import { dropServerCopies } from './dropServerCopies';
import { closeLogbook, eraseLogbook } from './logbook';
import { photoFiles } from './photos/photoFiles';
import { storage } from '@/storage/storage';
import { tokenVault } from './tokenVault';

const ACCOUNT_KEY = `${SERVER_URL}|account|v1`;

/** A sign-in must not open what a sign-out is still clearing. */
const inTurn = pLimit(1);
const signOutListeners = new Set<() => Promise<void>>();
/** A locked phone may refuse to give the token, which is not the same as having none. */
let tokenUnread = false;

/** For what must stop with the session, such as scheduled notifications. */
export function onSignOut(listener: () => Promise<void>): void {
  signOutListeners.add(listener);
}

function enter(account: Account, token: string | null): void {
  if (account.profile.displayName && account.profile.language !== i18n.language) {
    void i18n.changeLanguage(account.profile.language);
  }
  store.dispatch(sessionSet({ account, token }));
}

function leave(signedOutBy?: SignOutCause): void {
  store.dispatch(sessionSet({ account: null, token: null, signedOutBy }));
}

function readAccount(stored: string): Account | undefined {
  try {
    const account: Account = JSON.parse(stored);
    return account.email && account.profile.id ? account : undefined;
  } catch {
    return undefined;
  }
}

/** Needs no network, so the app opens in a field. Rejects if storage cannot be read, and can be called again. */
export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    if (store.getState().session.restored && !tokenUnread) return;
    const [stored, token] = await Promise.all([
      storage.getItem(ACCOUNT_KEY),
      tokenVault.read().catch(() => undefined),
    ]);
    const account = stored === null ? undefined : readAccount(stored);
    tokenUnread = account !== undefined && token === undefined;
    if (account) enter(account, token ?? null);
    else leave(stored === null ? undefined : 'damaged');
  });
}

export function beginSession(email: string, { token, profile }: SignedIn): Promise<void> {
  return inTurn(async () => {
    // The old token goes first: a kill between these writes must never pair it with another account's queue.
    await tokenVault.clear();
    await storage.setItem(ACCOUNT_KEY, JSON.stringify({ email, profile }));
    await tokenVault.write(token);
    tokenUnread = false;
    enter({ email, profile }, token);
    // What the ended session was refused is asked for again.
    store.dispatch(api.internalActions.onFocus());
  });
}

async function updateAccount(account: Account): Promise<void> {
  enter(account, store.getState().session.token);
  // The server holds the profile, so a full disk loses nothing here.
  await storage.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(() => undefined);
}

export async function rememberProfile(fetched: Profile): Promise<void> {
  const { account } = store.getState().session;
  if (account?.profile.id !== fetched.id) return;
  const unsent = store.getState().outbox.find((item) => item.kind === 'language');
  const profile = { ...fetched, language: (unsent ?? fetched).language };
  // Each start fetches the profile, and a new account in the store draws every open screen again.
  if (shallowEqual(account.profile, profile)) return;
  await updateAccount({ ...account, profile, onboarding: account.onboarding || isNewcomer(account.profile) });
}

export async function finishOnboarding(): Promise<void> {
  const { account } = store.getState().session;
  if (account) await updateAccount({ ...account, onboarding: false });
}

async function endSession(cause?: SignOutCause): Promise<void> {
  void callServer({ method: 'POST', url: '/auth/sign-out' }, store.getState().session.token);
  await Promise.allSettled([...signOutListeners].map((listener) => listener()));
  await tokenVault.clear();
  await storage.removeItem(ACCOUNT_KEY);
  leave(cause);
  await closeLogbook();
  store.dispatch(api.util.resetApiState());
}

/** What the server lacks stays on the device, for that account alone. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    const { account } = store.getState().session;
    await endSession();
    if (account) await dropServerCopies(account.email);
  });
}

/** After the server has deleted the account. */
export function forgetAccount(email: string): Promise<void> {
  return inTurn(async () => {
    await endSession('account_deleted');
    await Promise.all([eraseLogbook(email), wipeAccountStorage(email), photoFiles.wipe(email)]);
  });
}
