import type { Page } from '@farm/domain/api';
import type { Group } from '@farm/domain/community/groups';
import type { Comment, NewComment, Post, PostedShare, PostInput } from '@farm/domain/community/posts';
import type { FiledReport, NewReport, QueuedReport, ReportStatus } from '@farm/domain/community/reports';
import type { Coordinates } from '@farm/domain/coordinates';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import type { ApiFailure } from './http';
import { byCursor } from './pages';

const POSTS_PER_PAGE = 20;

const tagged = api.enhanceEndpoints({
  addTagTypes: ['groups', 'posts', 'comments', 'reports', 'shares', 'activity', 'Places'],
});

const reads = tagged.injectEndpoints({
  endpoints: (build) => ({
    groups: build.query<Page<Group>, void>({ query: () => ({ url: '/groups' }), providesTags: ['groups'] }),
    joinedGroups: build.query<Page<Group>, void>({
      query: () => ({ url: '/groups', params: { joined: true } }),
      providesTags: ['groups'],
    }),
    shares: build.query<Page<PostedShare>, void>({
      query: () => ({ url: '/shares' }),
      providesTags: ['shares'],
    }),
    hiddenPosts: build.query<Page<Post>, void>({
      query: () => ({ url: '/posts/hidden' }),
      providesTags: ['posts'],
    }),
    /** The feed, or one group's page. */
    posts: build.infiniteQuery<Page<Post>, { groupId?: string } & Partial<Coordinates>, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/posts',
        params: { ...queryArg, limit: POSTS_PER_PAGE, cursor: pageParam },
      }),
      providesTags: ['posts'],
    }),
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

type Cache = Parameters<typeof reads.util.selectCachedArgsForQuery>[0];

/** Puts a post as it now is into every list that holds it, or takes it out, with no wait for their pages. */
const showInLists =
  (id: string, ...latest: Post[]): ThunkAction<void, Cache, unknown, UnknownAction> =>
  (dispatch, getState) => {
    for (const list of reads.util.selectCachedArgsForQuery(getState(), 'posts'))
      dispatch(
        reads.util.updateQueryData('posts', list, ({ pages }) => {
          for (const page of pages) replaceIn(page, id, ...latest);
        }),
      );
  };

export const communityApi = reads.injectEndpoints({
  endpoints: (build) => ({
    post: build.query<Post, string>({
      query: (id) => ({ url: `/posts/${id}` }),
      providesTags: ['comments'],
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => dispatch(showInLists(id, data)),
          ({ error }) => void ((error as ApiFailure).status === 404 && dispatch(showInLists(id))),
        ),
    }),
    setMembership: build.mutation<Group, Pick<Group, 'id' | 'joined'>>({
      query: ({ id, joined }) => ({ method: joined ? 'PUT' : 'DELETE', url: `/groups/${id}/membership` }),
      invalidatesTags: ['groups', 'posts'],
      onQueryStarted: (_change, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) =>
            void dispatch(
              reads.util.updateQueryData('groups', undefined, (page) => replaceIn(page, data.id, data)),
            ),
          () => undefined,
        ),
    }),
    publishPost: build.mutation<Post, PostInput>({
      query: (data) => ({ method: 'POST', url: '/posts', data }),
      invalidatesTags: (post) => (post ? ['posts', 'shares'] : []),
    }),
    deletePost: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/posts/${id}` }),
      invalidatesTags: ['posts', 'comments', 'shares'],
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => dispatch(showInLists(id)),
          () => undefined,
        ),
    }),
    setLike: build.mutation<Post, Pick<Post, 'id' | 'liked'>>({
      query: ({ id, liked }) => ({ method: liked ? 'PUT' : 'DELETE', url: `/posts/${id}/like` }),
      invalidatesTags: ['activity'],
      onQueryStarted: ({ id }, { dispatch, queryFulfilled }): Promise<void> =>
        queryFulfilled.then(
          ({ data }) => {
            dispatch(communityApi.util.updateQueryData('post', id, () => data));
            dispatch(showInLists(id, data));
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
    report: build.mutation<FiledReport, NewReport>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: (report) => (report ? ['posts', 'comments', 'reports'] : []),
    }),
    decideReport: build.mutation<void, { id: string; hidden: boolean }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/reports/${id}/decision`, data }),
      invalidatesTags: ['posts', 'comments', 'reports', 'Places'],
    }),
  }),
});

function replaceIn<Item extends { id: string }>({ items }: Page<Item>, id: string, ...latest: Item[]): void {
  const index = items.findIndex((item) => item.id === id);
  if (index >= 0) items.splice(index, 1, ...latest);
}

export const {
  useGroupsQuery,
  useJoinedGroupsQuery,
  useSharesQuery,
  useHiddenPostsQuery,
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
