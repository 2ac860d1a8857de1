import type { PendingChange, PendingPhoto, ReplacedChange } from '@farm/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useLogbook, useSyncStatus } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { useOnline } from '@/store/store';
import { colors } from '@/theme/theme';
import { PendingCard, PhotoCard, ReplacedCard } from './ChangeCards';
import { SyncBlockedBanner } from '@/components/sync/SyncBlockedBanner';
import { syncSummary } from '@/components/sync/syncSummary';

type Item = ReplacedChange | PendingChange | PendingPhoto;

const keyOf = (item: Item): string =>
  !('record' in item) ? item.key : `${'state' in item}-${item.record.id}`;

function renderItem(item: Item): ReactElement {
  if (!('record' in item)) return <PhotoCard photo={item} />;
  return 'state' in item ? <PendingCard change={item} /> : <ReplacedCard change={item} />;
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const logbook = useLogbook();
  const status = useSyncStatus();
  const online = useOnline();
  const { activity, lastSyncedAt, unreadable = 0 } = status;
  const unsent = [...status.pending.values(), ...status.photos];
  const items = [
    ...status.replaced,
    ...unsent.filter(({ state }) => state === 'failed'),
    ...unsent.filter(({ state }) => state === 'local'),
  ];
  const header = (
    <>
      <SyncBlockedBanner />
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
        title={syncSummary(status, online, t)}
        detail={
          lastSyncedAt
            ? t('sync.last', { ago: formats.ago(Math.min(lastSyncedAt, Date.now() - 1)) })
            : t('sync.never')
        }
      />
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
        onRefresh={() => logbook.sync()}
      />
    </Screen>
  );
}
