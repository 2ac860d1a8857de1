import { useEffect } from 'react';
import { useLogbookPart } from '@/hooks/useLogbook';
import { postWaitingShares } from '@/services/shares';
import { useAccount, useOnline } from '@/store/store';

/** Looks at the waiting shares whenever a sync ends, or an entry or photo leaves the queue. */
export function ShareWatcher(): null {
  const { email } = useAccount();
  const online = useOnline();
  const progress = useLogbookPart((logbook) => {
    const { lastSyncedAt, pending, photos } = logbook.status();
    return `${lastSyncedAt} ${pending.size} ${photos.length}`;
  });
  useEffect(() => void postWaitingShares(email), [email, online, progress]);
  return null;
}
