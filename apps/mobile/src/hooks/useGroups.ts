import type { Page } from '@farm/domain/api';
import type { Group } from '@farm/domain/community/groups';
import { readOf, type Read } from '@/store/api';
import { communityApi, useGroupsQuery } from '@/store/communityApi';

export function useGroups(): Read<Page<Group>> {
  return readOf(useGroupsQuery());
}

/** `undefined` while unknown. It asks the server nothing: `CommunityWatcher` keeps them at hand. */
export function useJoinedGroups(): Group[] | undefined {
  return communityApi.endpoints.joinedGroups.useQueryState().data?.items;
}
