import { useDebouncedSearchText } from '@dorobar/shared/forms';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useAppDispatch } from '../../store/hooks';
import { searchSubmitted } from '../../store/slices/recents';

/**
 * The state of the search field. A search starts on focus and does not end on blur,
 * because a layout change during a tap would move the tapped row.
 */
export function useSearchInput() {
  const dispatch = useAppDispatch();
  // null while no search is active.
  const [activeText, setActiveText] = useState<string | null>(null);
  const text = activeText ?? '';
  const isSearching = activeText !== null;

  const endSearch = useCallback(() => {
    setActiveText(null);
    Keyboard.dismiss();
  }, []);
  useBackHandler(useIsFocused() && isSearching, endSearch);

  function submitSearch(submittedText: string) {
    setActiveText(submittedText);
    dispatch(searchSubmitted(submittedText));
    Keyboard.dismiss();
  }

  return {
    searchText: useDebouncedSearchText(text),
    isSearching,
    submitSearch,
    endSearch,
    fieldProps: {
      value: text,
      onChangeText: setActiveText,
      onFocus: () => setActiveText(current => current ?? ''),
      onSubmitEditing: () => submitSearch(text),
    },
  };
}
