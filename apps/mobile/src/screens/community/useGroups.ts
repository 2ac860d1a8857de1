import type { Page } from '@farm/domain/api';
import type { Group } from '@farm/domain/community/groups';
import { useCachedRead, type CachedRead } from '@/hooks/useCachedRead';
import { useGroupsQuery } from '@/store/communityApi';

/** Seconds for which a form trusts the last answer, which lists every group. */
const FRESH_FOR_FORMS = 300;

export function useGroups(refetchOnMountOrArgChange: true | number = true): CachedRead<Page<Group>> {
  return useCachedRead('groups', useGroupsQuery(undefined, { refetchOnMountOrArgChange }));
}

/** `undefined` while unknown. */
export function useJoinedGroups(): Group[] | undefined {
  return useGroups(FRESH_FOR_FORMS).data?.items.filter((group) => group.joined);
}
