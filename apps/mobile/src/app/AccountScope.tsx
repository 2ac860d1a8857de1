import { MINUTE_MS } from '@farm/domain/durations';
import type { Logbook } from '@farm/sync';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { LogbookContext, useLogbook, useLogbookPart } from '@/hooks/useLogbook';
import { recheckConnection } from '@/services/connection';
import { restoreDrafts } from '@/services/drafts';
import { logbookOf } from '@/services/logbook';
import { forgetAccount, rememberProfile } from '@/services/session';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { useProfileQuery } from '@/store/accountApi';
import { tokenRefused } from '@/store/session';
import { store, useAccount, useOnline, useToken } from '@/store/store';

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
    if (activity === 'offline') recheckConnection();
    if (activity === 'needs_sign_in') store.dispatch(tokenRefused(store.getState().session.token));
    if (activity === 'account_deleted') void forgetAccount(email);
  }, [activity, email]);

  useEffect(() => {
    if (profile) void rememberProfile(profile);
  }, [profile]);
  return null;
}

/** Opens the signed-in account's logbook for the screens inside. */
export function AccountScope({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [logbook, setLogbook] = useState<Logbook | 'opening' | 'failed'>('opening');
  useEffect(() => {
    if (logbook !== 'opening') return;
    Promise.all([logbookOf(email), restoreDrafts(email)]).then(
      ([opened]) => {
        // A new device's first requests travel while the screens are being drawn.
        if (opened.status().lastSyncedAt === null && store.getState().session.token) void opened.sync();
        setLogbook(opened);
      },
      () => setLogbook('failed'),
    );
  }, [email, logbook]);

  if (logbook === 'opening')
    return (
      <Screen>
        <ListSkeleton />
      </Screen>
    );
  if (logbook === 'failed') {
    return (
      <Screen>
        <EmptyState icon="database-alert-outline" message={t('common.openFailed')}>
          <Button label={t('common.retry')} onPress={() => setLogbook('opening')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <LogbookContext value={logbook}>
      <SyncTriggers />
      {children}
    </LogbookContext>
  );
}
