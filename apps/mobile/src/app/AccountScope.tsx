import { MINUTE_MS } from '@farm/domain/durations';
import { NewerStoreError, type Logbook } from '@farm/sync';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { FreshCopyButton, FreshCopyContext } from '@/components/sync/FreshCopyButton';
import { LedgerProvider } from '@/hooks/useLedger';
import { LogbookContext, useLogbook, useLogbookPart } from '@/hooks/useLogbook';
import { recheckConnection } from '@/services/connection';
import { restoreDrafts } from '@/services/drafts';
import { logbookOf, shrinkLogbook } from '@/services/logbook';
import { recoverPhotos } from '@/services/photos/interruptedPhotos';
import { forgetAccount, rememberProfile } from '@/services/session';
import { webApp } from '@/services/webApp';
import { useProfileQuery } from '@/store/accountApi';
import { tokenRefused } from '@/store/session';
import { store, useAccount, useOnline, useToken } from '@/store/store';
import { FaultScreen } from './FaultScreen';
import { OpeningScreen } from './OpeningScreen';

/** Syncs at start, on reconnect, after a new sign-in, on foreground and every minute. */
function SyncTriggers(): null {
  const logbook = useLogbook();
  const activity = useLogbookPart(() => logbook.status().activity);
  const { email } = useAccount();
  const token = useToken();
  const online = useOnline();
  const { currentData: profile } = useProfileQuery(undefined, { skip: !token });

  useEffect(() => {
    if (!token) return undefined;
    const syncIfOpen = (): void => void (AppState.currentState !== 'background' && logbook.sync());
    if (online) void logbook.sync();
    const timer = setInterval(syncIfOpen, MINUTE_MS);
    const foreground = AppState.addEventListener('change', syncIfOpen);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [logbook, online, token]);

  useEffect(() => {
    if (activity === 'offline' || activity === 'waiting') recheckConnection();
    if (activity === 'needs_sign_in') store.dispatch(tokenRefused(store.getState().session.token));
    if (activity === 'account_deleted') void forgetAccount(email);
  }, [activity, email]);

  useEffect(() => {
    if (profile) void rememberProfile(profile);
  }, [profile]);
  return null;
}

async function openAccount(email: string): Promise<Logbook> {
  const [logbook] = await Promise.all([
    logbookOf(email),
    restoreDrafts(email).then(() => recoverPhotos(email)),
  ]);
  // A new device's first requests travel while the screens are being drawn.
  if (logbook.status().lastSyncedAt === null && store.getState().session.token) void logbook.sync();
  return logbook;
}

/** Opens the signed-in account's logbook for the screens inside. */
export function AccountScope({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [state, setState] = useState<Logbook | 'opening' | 'afresh' | { error: unknown }>('opening');
  const startAfresh = useCallback(() => setState('afresh'), []);
  useEffect(() => webApp.protectStorage(), []);
  useEffect(() => {
    const fail = (error: unknown): void => setState({ error });
    if (state === 'afresh') shrinkLogbook(email).then(() => setState('opening'), fail);
    if (state === 'opening') openAccount(email).then(setState, fail);
  }, [email, state]);

  if (typeof state === 'string') return <OpeningScreen />;
  return (
    <FreshCopyContext value={startAfresh}>
      {'error' in state ? (
        <FaultScreen error={state.error} message={t('common.openFailed')} onRetry={() => setState('opening')}>
          {!(state.error instanceof NewerStoreError) && <FreshCopyButton />}
        </FaultScreen>
      ) : (
        <LogbookContext value={state}>
          <SyncTriggers />
          <LedgerProvider>{children}</LedgerProvider>
        </LogbookContext>
      )}
    </FreshCopyContext>
  );
}
