import type { Post } from '@farm/domain/community/posts';
import type { Feature } from '@/navigation/routes';
import { FeedScreen } from './FeedScreen';
import { GroupScreen } from './GroupScreen';
import { GroupsScreen } from './GroupsScreen';
import { NewPostScreen } from './NewPostScreen';
import { PostScreen } from './PostScreen';
import { CommunityWatcher } from './CommunityWatcher';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `known` shows until the server has answered, and with no network. */
    Post: { postId: string; known?: Post };
    NewPost: { groupId?: string } | undefined;
    Groups: undefined;
    Group: { groupId: string; tab?: 'posts' | 'chat' };
  }
}

export const communityFeature: Feature = {
  screens: {
    Feed: FeedScreen,
    Post: PostScreen,
    NewPost: NewPostScreen,
    Groups: GroupsScreen,
    Group: GroupScreen,
  },
  tiles: [
    { screen: 'Feed', label: 'feed.title', icon: 'newspaper-variant-outline', color: '#7FE3D0' },
    { screen: 'Groups', label: 'groups.title', icon: 'account-group', color: '#FFB3C7' },
  ],
  Watcher: CommunityWatcher,
};
