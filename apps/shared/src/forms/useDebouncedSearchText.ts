import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';

export const SEARCH_DEBOUNCE_MS = 150;

/** The trimmed text of a search field once typing pauses. A cleared field applies at once. */
export function useDebouncedSearchText(text: string): string {
  const trimmedText = text.trim();
  const [debouncedText, { flush }] = useDebounce(trimmedText, SEARCH_DEBOUNCE_MS);
  useEffect(() => {
    if (!trimmedText) {
      flush();
    }
  }, [flush, trimmedText]);
  return trimmedText && debouncedText;
}
