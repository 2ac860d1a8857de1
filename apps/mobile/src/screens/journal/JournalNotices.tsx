import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useWatcherFault } from '@/hooks/useWatcherFault';
import { faultCause } from '@/i18n/faultWords';
import { NewReleaseBanner } from '@/components/sync/NewReleaseBanner';
import { SyncBlockedBanner } from '@/components/sync/SyncBlockedBanner';
import { countNeedingAttention } from '@/components/sync/syncSummary';
import type { Draft } from '@/store/drafts';
import { useAppSelector } from '@/store/store';

function DraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const route = useAppSelector((state) =>
    focused ? Object.values<Draft>(state.drafts).find((draft) => draft.route)?.route : undefined,
  );
  if (!route) return null;
  return (
    <Banner
      tone="accent"
      icon="history"
      title={t('drafts.waiting')}
      action={{
        label: t('drafts.continue'),
        onPress: () => navigation.dispatch(CommonActions.navigate(route.name, route.params)),
      }}
    />
  );
}

function WatcherFaultBanner(): ReactElement | null {
  const { t } = useTranslation();
  const fault = useWatcherFault();
  if (!fault) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('fault.watcher')}
      detail={faultCause(fault.error, t)}
      action={{ label: t('common.retry'), onPress: fault.restart }}
    />
  );
}

/** What waits for the grower: a sign-in, a refused or replaced change, a form cut short. */
export function JournalNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useLogbookPart((logbook) => countNeedingAttention(logbook.status()));
  return (
    <>
      <SyncBlockedBanner />
      {count > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('sync.attention', { count })}
          action={{ label: t('sync.review'), onPress: () => navigation.navigate('Sync') }}
        />
      )}
      <WatcherFaultBanner />
      <DraftBanner />
      <NewReleaseBanner />
    </>
  );
}
