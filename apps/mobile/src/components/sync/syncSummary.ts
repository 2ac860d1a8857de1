import type { SyncStatus } from '@farm/sync';
import type { TFunction } from 'i18next';

export function countNeedingAttention({ pending, photos, replaced, unreadable = 0 }: SyncStatus): number {
  return (
    [...pending.values(), ...photos].filter(({ state }) => state === 'failed').length +
    replaced.length +
    unreadable
  );
}

/** The state of syncing in one line. */
export function syncSummary(
  { activity, pending, photos, lastSyncedAt }: SyncStatus,
  online: boolean,
  t: TFunction,
): string {
  const count = pending.size + photos.length;
  if (count > 0) return t('sync.pending', { count });
  const state = activity === 'idle' && lastSyncedAt === null ? 'syncing' : activity;
  return t(`sync.activities.${online ? state : 'offline'}`);
}
