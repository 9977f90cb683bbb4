import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

export const tagTypes = [
  'Account',
  'Blocks',
  'Businesses',
  'Config',
  'Diary',
  'Feed',
  'Leaderboard',
  'Messages',
  'Neighborhoods',
  'Photos',
  'Place',
  'PlaceList',
  'Reviews',
  'SavedPlaces',
  'Threads',
] as const;

/** The data that changes with a review, a photo or a check-in. */
export const contributionTags = [
  'Account',
  'Businesses',
  'Diary',
  'Feed',
  'Leaderboard',
  'Photos',
  'Place',
  'PlaceList',
  'Reviews',
] as const;

const MAX_FRESH_SECONDS = 30;

/** Each file in endpoints/ injects the endpoints of one resource. */
export const api = createApi({
  baseQuery,
  tagTypes,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_FRESH_SECONDS,
  endpoints: () => ({}),
});
