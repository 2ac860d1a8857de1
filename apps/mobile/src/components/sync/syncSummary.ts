import type { SyncStatus } from '@farm/sync';
import type { TFunction } from 'i18next';

export function countNeedingAttention({
  failed,
  photos,
  replaced,
  stranded,
  unreadable = 0,
}: SyncStatus): number {
  const failedPhotos = photos.filter(({ state }) => state === 'failed').length;
  return failed + failedPhotos + replaced.length + stranded.length + unreadable;
}

/** The state of syncing in one line. It is no all-clear while anything waits for the grower. */
export function syncSummary(status: SyncStatus, online: boolean, t: TFunction, waitingShares = 0): string {
  const { activity, pending, photos, lastSyncedAt, needsUpdate } = status;
  const count = pending.size + photos.length + waitingShares;
  if (count > 0) return t('sync.pending', { count });
  if (!online) return t('sync.activities.offline');
  if (activity !== 'idle') return t(`sync.activities.${activity}`);
  if (countNeedingAttention(status) + needsUpdate > 0) return t('sync.toReview');
  return t(`sync.activities.${lastSyncedAt === null ? 'syncing' : 'idle'}`);
}
