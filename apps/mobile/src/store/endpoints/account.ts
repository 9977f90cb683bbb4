import {
  UPLOAD_OPTIONS,
  type CodeRequestInput,
  type CodeVerificationInput,
  type Session,
  type User,
  type UserExport,
  type UserInput,
  type UserStats,
} from '@dorobar/shared/api';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from '../api';
import { userUpdated } from '../slices/session';

/** The data that shows the member's name, avatar or home neighborhood. */
const profileTags = ['Account', 'Feed', 'Leaderboard', 'Reviews'] as const;

/** Copies a successful response to the session. The caller of the endpoint handles a failure. */
function storeUser(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
) {
  return queryFulfilled.then(
    ({ data }) => void dispatch(userUpdated(data)),
    () => undefined,
  );
}

const accountApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<void, CodeRequestInput>({
      query: data => ({ url: '/auth/request', method: 'post', data }),
    }),
    verifyCode: build.mutation<Session, CodeVerificationInput>({
      query: data => ({ url: '/auth/verify', method: 'post', data }),
    }),
    getAccount: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
      onQueryStarted: storeUser,
    }),
    getUserStats: build.query<UserStats, void>({
      query: () => ({ url: '/me/stats', cacheAs: { group: 'profile', key: 'stats' } }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<User, UserInput>({
      query: data => ({ url: '/me', method: 'patch', data }),
      invalidatesTags: profileTags,
      onQueryStarted: storeUser,
    }),
    setAvatar: build.mutation<User, FormData>({
      query: data => ({ url: '/me/avatar', method: 'put', data, ...UPLOAD_OPTIONS }),
      invalidatesTags: profileTags,
      onQueryStarted: storeUser,
    }),
    deleteAvatar: build.mutation<User, void>({
      query: () => ({ url: '/me/avatar', method: 'delete' }),
      invalidatesTags: profileTags,
      onQueryStarted: storeUser,
    }),
    // A mutation, so that the export is never cached or refetched.
    exportAccount: build.mutation<UserExport, void>({
      query: () => ({ url: '/me/export' }),
    }),
  }),
});

export const {
  useDeleteAvatarMutation,
  useExportAccountMutation,
  useGetAccountQuery,
  useGetUserStatsQuery,
  useRequestCodeMutation,
  useSetAvatarMutation,
  useUpdateAccountMutation,
  useVerifyCodeMutation,
} = accountApi;
