import { MAX_COMMENT_LENGTH, type Comment } from '@farm/domain/community/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState, NotLoaded } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePages } from '@/hooks/usePages';
import type { ApiFailure } from '@/store/http';
import {
  useAddCommentMutation,
  useCommentsInfiniteQuery,
  useDeleteCommentMutation,
  usePostQuery,
} from '@/store/communityApi';
import { useOnline } from '@/store/store';
import { attempt } from '@/services/attempt';
import { Byline } from './Byline';
import { Composer } from './Composer';
import { PostCard } from './PostCard';

function CommentRow({ comment }: { comment: Comment }): ReactElement {
  const [deleteComment] = useDeleteCommentMutation();
  return (
    <View testID="comment">
      <Byline kind="comment" item={comment} onDelete={() => attempt(deleteComment(comment.id))} />
      <Text selectable className="pl-11">
        {comment.text}
      </Text>
    </View>
  );
}

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactElement {
  const { postId, known } = route.params;
  const { t } = useTranslation();
  const online = useOnline();
  const { currentData: post = known, error, refetch } = usePostQuery(postId);
  const comments = usePages(useCommentsInfiniteQuery(postId));
  const [addComment] = useAddCommentMutation();
  const failure = error as ApiFailure | undefined;
  const isGone = failure?.status === 404;

  return (
    <Screen
      title={t('feed.post')}
      scroll={false}
      footer={
        <Composer
          name={`comment:${postId}`}
          label={t('feed.writeComment')}
          maxLength={MAX_COMMENT_LENGTH}
          disabled={!online || isGone}
          onSend={(id, text) => addComment({ postId, id, text })}
        />
      }
    >
      {isGone ? (
        <EmptyState icon="eye-off-outline" message={t('feed.gone')}>
          <Button kind="secondary" label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : post ? (
        <PagedList
          pages={comments}
          header={
            <>
              <PostCard post={post} />
              <SectionTitle title={t('feed.commentsTitle')} />
            </>
          }
          empty={<Text color="muted">{t('feed.noComments')}</Text>}
          renderItem={(comment) => <CommentRow comment={comment} />}
        />
      ) : (
        <View className="px-4">
          <NotLoaded read={{ failure, refetch }} />
        </View>
      )}
    </Screen>
  );
}
