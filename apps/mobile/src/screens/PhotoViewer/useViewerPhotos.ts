import { flattenPages } from '@dorobar/shared/api';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useListPlacePhotosInfiniteQuery } from '../../store/endpoints/photos';
import { useGetPlaceQuery } from '../../store/endpoints/places';
import { useGetReviewQuery } from '../../store/endpoints/reviews';
import { useAppSelector } from '../../store/hooks';
import { selectListedReview } from '../../store/reviewCache';

/** The next page is requested when fewer photos than this follow the current one. */
const PREFETCH_PHOTO_COUNT = 4;

/** The photos of reviewId when it is set, else those of the place, loaded beyond photoId. */
export function useViewerPhotos(placeId: string, reviewId: string | undefined, photoId: string) {
  const place = useGetPlaceQuery(placeId).currentData;
  const listedReview = useAppSelector(state =>
    reviewId ? selectListedReview(state, reviewId) : undefined,
  );
  const reviewQuery = useGetReviewQuery(reviewId ?? skipToken);
  const pagesQuery = useListPlacePhotosInfiniteQuery(reviewId ? skipToken : placeId);
  const query = reviewId ? reviewQuery : pagesQuery;

  // What the previous screen loaded is shown until the request succeeds.
  const placePhotos = pagesQuery.currentData ? flattenPages(pagesQuery.currentData) : place?.photos;
  const photos = (reviewId ? (reviewQuery.currentData ?? listedReview)?.photos : placePhotos) ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);

  const { hasNextPage, fetchNextPage, isFetching, isError } = pagesQuery;
  const isNearEnd = index === -1 || index + PREFETCH_PHOTO_COUNT >= photos.length;
  const needsNextPage = hasNextPage && isNearEnd && !isFetching && !isError;
  const loadedCount = photos.length;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [fetchNextPage, needsNextPage, loadedCount]);

  const isComplete = reviewId !== undefined || (pagesQuery.currentData && !hasNextPage);
  return {
    photos,
    index,
    totalCount: isComplete ? loadedCount : Math.max(loadedCount, place?.photoCount ?? 0),
    isPrivate: place !== undefined && place.status !== 'approved',
    isLoading: query.isFetching || needsNextPage,
    error: query.isFetching ? undefined : query.error,
    refetch: query.refetch,
  };
}
