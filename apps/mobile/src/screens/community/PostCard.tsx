import type { Post } from '@farm/domain/community/posts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useDeletePostMutation, useSetLikeMutation } from '@/store/communityApi';
import { useOnline } from '@/store/store';
import { colors, softShadow } from '@/theme/theme';
import { attempt } from '@/services/attempt';
import { Byline } from './Byline';
import { LinkedEntryRow } from './LinkedEntryRow';

const LINES_IN_LIST = 8;

function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [setLike] = useSetLikeMutation();
  // The tap shows at once, while the server is being told.
  const [wish, setWish] = useState<Pick<Post, 'id' | 'liked'>>();
  const liked = wish?.id === post.id ? wish.liked : post.liked;
  const count = post.likeCount + Number(liked) - Number(post.liked);
  const toggle = async (): Promise<void> => {
    const change = { id: post.id, liked: !liked };
    setWish(change);
    await attempt(setLike(change));
    setWish((latest) => (latest === change ? undefined : latest));
  };
  return (
    <Touch
      aria-label={`${t(liked ? 'feed.unlike' : 'feed.like')}, ${t('feed.likes', { count })}`}
      disabled={!online}
      onPress={toggle}
      className="flex-row items-center gap-2 pr-4"
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} color={liked ? colors.danger : colors.muted} />
      <Text variant="label" color="muted">
        {t('feed.likes', { count })}
      </Text>
    </Touch>
  );
}

interface Props {
  post: Post;
  /** In a list. Without it, the whole text shows. */
  onOpen?(): void;
}

export function PostCard({ post, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const [deletePost] = useDeletePostMutation();
  const Opener = onOpen ? Touch : View;
  const isBare = !post.text && !post.intervention && post.photoKeys.length === 0;
  return (
    <View testID="post" style={softShadow} className="rounded-xl border border-hairline bg-page">
      <View className="border-b border-hairline py-2 pl-4 pr-1">
        <Byline
          kind="post"
          item={post}
          onDelete={() => attempt(deletePost(post.id), t('feed.postDeleted'))}
        />
      </View>
      <View className="gap-3 px-4 py-3">
        {post.hidden && (
          <Banner
            tone="caution"
            icon="eye-off-outline"
            title={t('moderation.isHidden')}
            detail={t('feed.hiddenDetail')}
          />
        )}
        {post.text ? (
          <Text numberOfLines={onOpen && LINES_IN_LIST} selectable={!onOpen} onPress={onOpen}>
            {post.text}
          </Text>
        ) : null}
        {post.intervention && <LinkedEntryRow entry={post.intervention} />}
        {isBare && <Text color="muted">{t('feed.entryGone')}</Text>}
        <PhotoStrip key={post.id} photoKeys={post.photoKeys} />
      </View>
      <View className="flex-row flex-wrap gap-x-2 border-t border-hairline px-4">
        <LikeButton post={post} />
        <Opener onPress={onOpen} className="min-h-12 flex-row items-center gap-2">
          <Icon name="comment-outline" color={colors.muted} />
          <Text variant="label" color="muted">
            {t('feed.comments', { count: post.commentCount })}
          </Text>
        </Opener>
      </View>
    </View>
  );
}
