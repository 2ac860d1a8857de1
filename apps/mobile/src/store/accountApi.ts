import type { Profile, ProfileEdit } from '@farm/domain/account/profile';
import type { CodeReply, SignedIn } from '@farm/domain/account/signIn';
import { api } from './api';

export const accountApi = api.enhanceEndpoints({ addTagTypes: ['profile'] }).injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<CodeReply, { email: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifyCode: build.mutation<SignedIn, { email: string; code: string }>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    profile: build.query<Profile, void>({ query: () => ({ url: '/me' }), providesTags: ['profile'] }),
    editProfile: build.mutation<Profile, ProfileEdit>({
      query: (data) => ({ method: 'PUT', url: '/me', data }),
      // A read that is under way would put the old settings back.
      invalidatesTags: (profile) => (profile ? ['profile'] : []),
    }),
    deleteAccount: build.mutation<void, void>({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useProfileQuery,
  useEditProfileMutation,
  useDeleteAccountMutation,
} = accountApi;
