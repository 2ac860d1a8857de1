import type { Page } from '@farm/domain/api';
import type { Group } from '@farm/domain/community/groups';
import type { Comment, NewComment, Post, PostInput } from '@farm/domain/community/posts';
import type { NewReport, QueuedReport, ReportStatus } from '@farm/domain/community/reports';
import { api } from './api';
import { byCursor } from './pages';

const POSTS_PER_PAGE = 20;

const tagged = api.enhanceEndpoints({ addTagTypes: ['groups', 'posts', 'comments', 'reports'] });

const reads = tagged.injectEndpoints({
  endpoints: (build) => ({
    groups: build.query<Page<Group>, void>({ query: () => ({ url: '/groups' }), providesTags: ['groups'] }),
    /** The feed, or one group's page. */
    posts: build.infiniteQuery<Page<Post>, { groupId?: string }, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/posts',
        params: { ...queryArg, limit: POSTS_PER_PAGE, cursor: pageParam },
      }),
      providesTags: ['posts'],
    }),
    post: build.query<Post, string>({ query: (id) => ({ url: `/posts/${id}` }), providesTags: ['comments'] }),
    comments: build.infiniteQuery<Page<Comment>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: `/posts/${queryArg}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: ['comments'],
    }),
    reports: build.infiniteQuery<Page<QueuedReport>, ReportStatus, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/reports',
        params: { status: queryArg, cursor: pageParam },
      }),
      providesTags: ['reports'],
    }),
  }),
});

export const communityApi = reads.injectEndpoints({
  endpoints: (build) => ({
    setMembership: build.mutation<Group, Pick<Group, 'id' | 'joined'>>({
      query: ({ id, joined }) => ({ method: joined ? 'PUT' : 'DELETE', url: `/groups/${id}/membership` }),
      invalidatesTags: ['groups', 'posts'],
      onQueryStarted: (_change, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) =>
            void dispatch(reads.util.updateQueryData('groups', undefined, (page) => replaceIn(page, data))),
          () => undefined,
        ),
    }),
    publishPost: build.mutation<Post, PostInput>({
      query: (data) => ({ method: 'POST', url: '/posts', data }),
      invalidatesTags: (post) => (post ? ['posts'] : []),
    }),
    deletePost: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/posts/${id}` }),
      invalidatesTags: ['posts', 'comments'],
    }),
    setLike: build.mutation<Post, Pick<Post, 'id' | 'liked'>>({
      query: ({ id, liked }) => ({ method: liked ? 'PUT' : 'DELETE', url: `/posts/${id}/like` }),
      // The answer goes into every list that holds the post, which spares fetching all their pages again.
      onQueryStarted: (_change, { dispatch, getState, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => {
            dispatch(reads.util.updateQueryData('post', data.id, () => data));
            for (const list of reads.util.selectCachedArgsForQuery(getState(), 'posts'))
              dispatch(
                reads.util.updateQueryData('posts', list, ({ pages }) =>
                  pages.forEach((page) => replaceIn(page, data)),
                ),
              );
          },
          () => undefined,
        ),
    }),
    addComment: build.mutation<Comment, NewComment & { postId: string }>({
      query: ({ postId, ...data }) => ({ method: 'POST', url: `/posts/${postId}/comments`, data }),
      invalidatesTags: (comment) => (comment ? ['posts', 'comments'] : []),
    }),
    deleteComment: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/comments/${id}` }),
      invalidatesTags: ['posts', 'comments'],
    }),
    report: build.mutation<unknown, NewReport>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: (report) => (report ? ['posts', 'comments', 'reports'] : []),
    }),
    decideReport: build.mutation<void, { id: string; hidden: boolean }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/reports/${id}/decision`, data }),
      invalidatesTags: ['posts', 'comments', 'reports'],
    }),
  }),
});

function replaceIn<Item extends { id: string }>({ items }: Page<Item>, item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index >= 0) items[index] = item;
}

export const {
  useGroupsQuery,
  usePostsInfiniteQuery,
  usePostQuery,
  useCommentsInfiniteQuery,
  useReportsInfiniteQuery,
  useSetMembershipMutation,
  usePublishPostMutation,
  useDeletePostMutation,
  useSetLikeMutation,
  useAddCommentMutation,
  useDeleteCommentMutation,
  useReportMutation,
  useDecideReportMutation,
} = communityApi;
