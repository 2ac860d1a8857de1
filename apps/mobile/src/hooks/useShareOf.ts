import type { ShareTerms } from '@farm/domain/community/posts';
import type { Intervention } from '@farm/domain/logbook/records';
import { workIdOf } from '@farm/domain/logbook/workId';
import { communityApi } from '@/store/communityApi';
import { useAppSelector } from '@/store/store';

export interface ShareState {
  terms: ShareTerms;
  stage: 'waiting' | 'posted' | 'withdrawing';
}

/** What has become of sharing an entry, or its job. `undefined` when it has no post and none is waiting. */
export function useShareOf(entry: Intervention | undefined): ShareState | undefined {
  const id = entry && workIdOf(entry);
  const item = useAppSelector(({ outbox }) => outbox.find((item) => item.kind === 'share' && item.id === id));
  const waiting = item?.kind === 'share' ? item.share : undefined;
  const posted = communityApi.endpoints.shares
    .useQueryState()
    .data?.items.find(({ workId }) => workId === id);
  if (posted) return { terms: posted, stage: waiting === false ? 'withdrawing' : 'posted' };
  return waiting ? { terms: waiting, stage: 'waiting' } : undefined;
}

/** How many posts are still to be made or withdrawn. */
export function useWaitingShares(): number {
  return useAppSelector(({ outbox }) => outbox.filter(({ kind }) => kind === 'share').length);
}
