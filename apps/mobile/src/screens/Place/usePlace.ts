import { isApiError, type Place, type PlaceDetail } from '@dorobar/shared/api';
import { useEffect, useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { api } from '../../store/api';
import { useGetPlaceQuery } from '../../store/endpoints/places';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { placeViewed, selectRecentPlace } from '../../store/slices/recents';

/** Loads a place. Until detail arrives, place holds the data of the list that opened it. */
export function usePlace(placeId: string) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const recentPlace = useAppSelector(state => selectRecentPlace(state, placeId));
  const { currentData: detail, error, isFetching, refetch } = useGetPlaceQuery(placeId);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isNotFound = isApiError(error) && error.status === 404;

  useEffect(() => {
    if (detail) {
      dispatch(placeViewed(omitDetailFields(detail)));
    }
  }, [detail, dispatch]);

  async function refreshPlace() {
    setIsRefreshing(true);
    dispatch(api.util.invalidateTags(['Reviews', 'Photos']));
    const result = await refetch();
    setIsRefreshing(false);
    if (result.error && detail) {
      showError(result.error);
    }
  }

  return {
    place: isNotFound ? undefined : (detail ?? recentPlace),
    detail,
    error: isFetching ? undefined : error,
    refetch,
    isRefreshing,
    refreshPlace,
  };
}

/** Keeps the persisted list of recent places small. */
function omitDetailFields({
  menuItems,
  neighborhood,
  photos,
  ratingSummary,
  transitStops,
  viewer,
  ...place
}: PlaceDetail): Place {
  return place;
}
