import type { Place } from '@dorobar/shared/api';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useAppDispatch } from '../../store/hooks';
import { searchSubmitted } from '../../store/slices/recents';

/**
 * Returns a function that opens a place and records searchText as a recent search.
 * Its identity does not depend on searchText, so a new query re-renders no row.
 */
export function useOpenResult(searchText = ''): (place: Place) => void {
  const dispatch = useAppDispatch();
  const openPlace = useOpenPlace();
  const searchTextRef = useRef(searchText);
  useEffect(() => {
    searchTextRef.current = searchText;
  }, [searchText]);

  return useCallback(
    place => {
      Keyboard.dismiss();
      dispatch(searchSubmitted(searchTextRef.current));
      openPlace(place);
    },
    [dispatch, openPlace],
  );
}
