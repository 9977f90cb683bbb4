import type {
  CheckIn,
  CheckInInput,
  CheckInResult,
  CheckInSharingInput,
} from '@dorobar/shared/api';
import { api, contributionTags } from '../api';

const checkInsApi = api.injectEndpoints({
  endpoints: build => ({
    createCheckIn: build.mutation<CheckInResult, CheckInInput & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...data }) => ({
        url: '/checkins',
        method: 'post',
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
      invalidatesTags: (_result, error) => (error ? [] : contributionTags),
    }),
    updateCheckIn: build.mutation<CheckIn, CheckInSharingInput & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/checkins/${id}`, method: 'patch', data }),
      invalidatesTags: (_result, error) => (error ? [] : ['Diary', 'Feed', 'PlaceList']),
    }),
    deleteCheckIn: build.mutation<void, string>({
      query: id => ({ url: `/checkins/${id}`, method: 'delete' }),
      invalidatesTags: (_result, error) => (error ? [] : contributionTags),
    }),
  }),
});

export const { useCreateCheckInMutation, useUpdateCheckInMutation, useDeleteCheckInMutation } =
  checkInsApi;
