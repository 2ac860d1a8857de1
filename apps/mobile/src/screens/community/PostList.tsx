import type { Coordinates } from '@farm/domain/coordinates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { usePages } from '@/hooks/usePages';
import { usePostsInfiniteQuery } from '@/store/communityApi';
import { useOnline } from '@/store/store';
import { PostCard } from './PostCard';

interface Props {
  /** Without one, the feed. */
  groupId?: string;
  /** Where the feed looks for neighbours. Without it, around the profile's position. */
  position?: Coordinates | null;
  canPost?: boolean;
  empty: ReactElement;
}

export function PostList({ groupId, position, canPost = true, empty }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const online = useOnline();
  const query = usePostsInfiniteQuery({ groupId, ...position });
  // What was read before the position was known stays in view meanwhile.
  const pages = usePages({ ...query, currentData: query.data });
  return (
    <PagedList
      pages={pages}
      empty={empty}
      header={
        canPost ? (
          <Button
            icon="plus"
            label={t('feed.newPost')}
            disabled={!online}
            onPress={() => navigation.navigate('NewPost', { groupId })}
            className="mb-1"
          />
        ) : undefined
      }
      renderItem={(post) => (
        <PostCard post={post} onOpen={() => navigation.navigate('Post', { postId: post.id, known: post })} />
      )}
    />
  );
}
