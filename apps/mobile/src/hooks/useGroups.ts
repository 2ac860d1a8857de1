import type { Page } from '@farm/domain/api';
import type { Group } from '@farm/domain/community/groups';
import { useCachedRead, type CachedRead } from './useCachedRead';
import { useGroupsQuery } from '@/store/communityApi';

/** Every group. With `skip`, the server is not asked. */
export function useGroups({ skip = false } = {}): CachedRead<Page<Group>> {
  return useCachedRead('groups', useGroupsQuery(undefined, { skip }));
}

/** `undefined` while unknown. */
export function useJoinedGroups(options?: { skip: boolean }): Group[] | undefined {
  return useGroups(options).data?.items.filter((group) => group.joined);
}
