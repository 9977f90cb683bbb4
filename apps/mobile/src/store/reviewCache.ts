import {
  flattenPages,
  type Page,
  type Photo,
  type Review,
  type ReviewDetail,
} from '@dorobar/shared/api';
import { api, contributionTags } from './api';
import { placesApi } from './endpoints/places';
import { reviewsApi } from './endpoints/reviews';
import type { AppThunk, RootState } from './types';

// A stored write is put in the query cache as its queue item is removed,
// so that it stays on the screen until the lists are fetched again.

const { selectCachedArgsForQuery, updateQueryData, upsertQueryEntries } = reviewsApi.util;

function findReview(data: { pages: Page<Review>[] } | undefined, reviewId: string) {
  return flattenPages(data).find(({ id }) => id === reviewId);
}

/** Applies update to every cached copy of a review. */
function updateCachedReview(reviewId: string, update: (review: Review) => void): AppThunk {
  return (dispatch, getState) => {
    function updateList(data: { pages: Page<Review>[] }) {
      const review = findReview(data, reviewId);
      if (review) {
        update(review);
      }
    }
    selectCachedArgsForQuery(getState(), 'listPlaceReviews').forEach(argument =>
      dispatch(updateQueryData('listPlaceReviews', argument, updateList)),
    );
    dispatch(updateQueryData('listOwnReviews', undefined, updateList));
    dispatch(updateQueryData('getReview', reviewId, update));
  };
}

export function cacheNewReview(review: ReviewDetail): AppThunk {
  return dispatch => {
    const { id, placeId } = review;
    function prependReview(data: { pages: Page<Review>[] }) {
      if (!findReview(data, id)) {
        data.pages[0]?.items.unshift(review);
      }
    }
    dispatch(updateQueryData('listPlaceReviews', { placeId, filter: 'newest' }, prependReview));
    dispatch(updateQueryData('listOwnReviews', undefined, prependReview));
    dispatch(upsertQueryEntries([{ endpointName: 'getReview', arg: id, value: review }]));
    dispatch(
      placesApi.util.updateQueryData('getPlace', placeId, ({ viewer }) => {
        if (viewer) {
          viewer.reviewId = id;
        }
      }),
    );
  };
}

export function cacheEditedReview({ id, rating, text }: Review): AppThunk {
  return updateCachedReview(id, review => void Object.assign(review, { rating, text }));
}

export function cacheReviewPhoto(reviewId: string, photo: Photo): AppThunk {
  return updateCachedReview(reviewId, ({ photos }) => {
    if (!photos.some(({ id }) => id === photo.id)) {
      photos.push(photo);
    }
  });
}

export function waitForRunningQueries(): AppThunk<Promise<unknown>> {
  return dispatch => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
}

/** Resolves after the refetch, so that no list from before the next upload arrives after it. */
export function refetchContributions(): AppThunk<Promise<unknown>> {
  return dispatch => {
    dispatch(api.util.invalidateTags([...contributionTags]));
    return dispatch(waitForRunningQueries());
  };
}

/** A review from any loaded list of a place's reviews. */
export function selectListedReview(state: RootState, reviewId: string): Review | undefined {
  return selectCachedArgsForQuery(state, 'listPlaceReviews')
    .map(argument => reviewsApi.endpoints.listPlaceReviews.select(argument)(state).data)
    .flatMap(data => findReview(data, reviewId) ?? [])[0];
}

/** The member's review of a place, when My reviews has loaded it. */
export function selectOwnListedReview(state: RootState, placeId: string) {
  const { data } = reviewsApi.endpoints.listOwnReviews.select()(state);
  return flattenPages(data).find(review => review.placeId === placeId);
}
