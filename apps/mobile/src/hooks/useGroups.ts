import type { Page } from '@farm/domain/api';
import type { Group } from '@farm/domain/community/groups';
import { readOf, type Read } from '@/store/api';
import { useGroupsQuery } from '@/store/communityApi';

/** Every group. With `skip`, none: the server is not asked. */
export function useGroups({ skip = false } = {}): Read<Page<Group>> {
  return readOf(useGroupsQuery(undefined, { skip }));
}

/** `undefined` while unknown. */
export function useJoinedGroups(options?: { skip: boolean }): Group[] | undefined {
  return useGroups(options).data?.items.filter((group) => group.joined);
}
