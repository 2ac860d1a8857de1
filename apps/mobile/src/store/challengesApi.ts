import type { Page } from '@farm/domain/api';
import type {
  Badge,
  Challenge,
  ChallengeTerms,
  Leaderboard,
  Progress,
  Scope,
} from '@farm/domain/challenges/challenge';
import { api } from './api';
import { byCursor } from './pages';

export const challengesApi = api.enhanceEndpoints({ addTagTypes: ['Challenges'] }).injectEndpoints({
  endpoints: (build) => ({
    progress: build.infiniteQuery<Page<Progress>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: '/progress', params: { cursor: pageParam } }),
      providesTags: ['Challenges'],
    }),
    badges: build.infiniteQuery<Page<Badge>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: '/badges', params: { cursor: pageParam } }),
      providesTags: ['Challenges'],
    }),
    leaderboard: build.infiniteQuery<Leaderboard, Scope, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/leaderboard',
        params: { scope: queryArg, cursor: pageParam },
      }),
      providesTags: ['Challenges'],
    }),
    allChallenges: build.infiniteQuery<Page<Challenge>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: '/challenges', params: { cursor: pageParam } }),
      providesTags: ['Challenges'],
    }),
    saveChallenge: build.mutation<Challenge, ChallengeTerms>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/challenges/${id}`, data }),
      invalidatesTags: ['Challenges'],
    }),
    deleteChallenge: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/challenges/${id}` }),
      invalidatesTags: ['Challenges'],
    }),
  }),
});

export const {
  useProgressInfiniteQuery,
  useBadgesInfiniteQuery,
  useLeaderboardInfiniteQuery,
  useAllChallengesInfiniteQuery,
  useSaveChallengeMutation,
  useDeleteChallengeMutation,
} = challengesApi;
