import type { Place } from '@dorobar/shared/api';
import { useCallback } from 'react';
import { useAppNavigation } from '../navigation/types';
import { useAppDispatch } from '../store/hooks';
import { placeViewed } from '../store/slices/recents';

/** Opens Place and records the list's data, from which Place paints its header at once. */
export function useOpenPlace(): (place: Place) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return useCallback(
    place => {
      dispatch(placeViewed(place));
      navigation.navigate('Place', { placeId: place.id });
    },
    [dispatch, navigation],
  );
}
