import type { PendingChange, PendingPhoto, ReplacedChange } from '@farm/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { WaitingSharesRow } from '@/components/community/WaitingSharesRow';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { now } from '@/config/clock';
import { useLogbook, useSyncStatus } from '@/hooks/useLogbook';
import { useWaitingShares } from '@/hooks/useShareOf';
import { useFormats } from '@/i18n/formats';
import { useOnline } from '@/store/store';
import { colors } from '@/theme/theme';
import { FreshCopyButton } from '@/components/sync/FreshCopyButton';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { SyncBlockedBanner } from '@/components/sync/SyncBlockedBanner';
import { syncSummary } from '@/components/sync/syncSummary';
import { PendingCard, PhotoCard } from './PendingCards';
import { ReplacedCard } from './ReplacedCard';
import { StrandedCard, type Stranded } from './StrandedCard';

type Item = Stranded | ReplacedChange | PendingChange | PendingPhoto;

function keyOf(item: Item): string {
  if ('work' in item) return `stranded-${item.id}`;
  return 'record' in item ? `${'state' in item}-${item.record.id}` : item.key;
}

function renderItem(item: Item): ReactElement {
  if ('work' in item) return <StrandedCard key={item.id} stranded={item} />;
  if (!('record' in item)) return <PhotoCard photo={item} />;
  return 'state' in item ? <PendingCard change={item} /> : <ReplacedCard change={item} />;
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const status = useSyncStatus();
  const online = useOnline();
  const waitingShares = useWaitingShares();
  const { activity, lastSyncedAt, unreadable = 0 } = status;
  const unsent = [...status.pending.values(), ...status.photos];
  const items = [
    ...status.stranded,
    ...status.replaced,
    ...unsent.filter(({ state }) => state === 'failed'),
    ...unsent.filter(({ state }) => state === 'local'),
  ];
  const header = (
    <>
      <SyncBlockedBanner />
      {activity === 'broken' && <FreshCopyButton />}
      {activity === 'waiting' && (
        <Banner tone="caution" icon="timer-sand" title={t('sync.activities.waiting')} />
      )}
      {unreadable > 0 && (
        <Banner tone="danger" icon="file-alert-outline" title={t('sync.unreadable', { count: unreadable })} />
      )}
      <Row
        left={
          <IconDisc
            look={{ icon: 'cloud-sync-outline', color: colors['accent-text'], tint: colors['accent-tint'] }}
          />
        }
        title={syncSummary(status, online, t, waitingShares)}
        detail={
          lastSyncedAt
            ? t('sync.last', { ago: formats.ago(Math.min(lastSyncedAt, now() - 1)) })
            : t('sync.never')
        }
      />
      <WaitingSharesRow />
    </>
  );
  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      footer={
        <Button
          icon="sync"
          label={t('sync.now')}
          busy={activity === 'syncing'}
          onPress={() => logbook.sync()}
        />
      }
    >
      <List
        items={items}
        keyOf={keyOf}
        renderItem={renderItem}
        header={header}
        empty={<EmptyState message={t('sync.promise')} />}
        footer={<RecentlyDeletedRow />}
        onRefresh={() => logbook.sync()}
      />
    </Screen>
  );
}
