import { SECOND_MS } from '@farm/domain/durations';
import { useEffect, useRef } from 'react';
import { useLogbookPart } from '@/hooks/useLogbook';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/services/toast';
import { useBadgesInfiniteQuery } from '@/store/challengesApi';

/** Lets the save's own toast be read, and a run of saves ask once. */
const PAUSE_MS = 3 * SECOND_MS;

/** Asks for the badges once this device's changes have synced, and announces those that are new. */
export function BadgeWatcher(): null {
  const { data, refetch } = useBadgesInfiniteQuery();
  const allSent = useLogbookPart((logbook) => logbook.status().pending.size === 0);
  const hasSaved = useRef(false);
  useEffect(() => {
    hasSaved.current ||= !allSent;
    if (!allSent || !hasSaved.current) return undefined;
    const timer = setTimeout(refetch, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [allSent, refetch]);

  const badges = data?.pages[0]?.items;
  const known = useRef(badges);
  useEffect(() => {
    const earned = badges?.filter(({ id }) => known.current?.every((badge) => badge.id !== id)) ?? [];
    known.current = badges;
    const titles = earned.map(({ title }) => title).join(', ');
    if (titles) showToast(i18n.t('challenges.earned', { count: earned.length, titles }));
  }, [badges]);
  return null;
}
