import { useEffect } from 'react';
import { useLogbookPart } from '@/hooks/useLogbook';
import { sendOutbox } from '@/services/outbox/sendOutbox';
import { useJoinedGroupsQuery, useSharesQuery } from '@/store/communityApi';
import { useAppSelector, useOnline, useToken } from '@/store/store';

/** Tries the outbox when it changes, when a sync ends, and when an entry or photo leaves the logbook's queue. */
export function CommunityWatcher(): null {
  const outbox = useAppSelector((state) => state.outbox);
  const online = useOnline();
  const token = useToken();
  // The entry form needs these where there is no signal.
  useJoinedGroupsQuery();
  useSharesQuery();
  const progress = useLogbookPart((logbook) => {
    const { lastSyncedAt, pending, photos } = logbook.status();
    return `${lastSyncedAt} ${pending.size} ${photos.length}`;
  });
  useEffect(() => void sendOutbox(), [outbox, online, token, progress]);
  return null;
}
