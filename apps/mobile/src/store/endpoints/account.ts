import type { User } from '@dorobar/shared/api';
import { api } from '../api';
import { userUpdated } from '../slices/session';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
      onQueryStarted: (_argument, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(userUpdated(data)),
          () => undefined,
        ),
    }),
  }),
});

export const { useGetAccountQuery } = accountApi;
