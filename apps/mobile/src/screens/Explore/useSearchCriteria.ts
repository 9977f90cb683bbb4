import type { Coordinates } from '@dorobar/shared/geo';
import { useCallback, useMemo, useState } from 'react';
import type { SearchCriteria } from '../../store/endpoints/search';

const WIDE_RADIUS_METERS = 50_000;

export type SearchFilters = Pick<SearchCriteria, 'category' | 'openNow' | 'sort'>;

export function useSearchCriteria({ lat, lng }: Coordinates, searchText: string) {
  const [{ category, openNow, sort }, setFilters] = useState<SearchFilters>({});
  const scope = useMemo(
    () => ({ lat, lng, q: searchText || undefined, category, openNow }),
    [lat, lng, searchText, category, openNow],
  );
  // The wide radius applies only to the scope that it was requested for.
  const [widenedScope, setWidenedScope] = useState<typeof scope>();
  const radius = scope === widenedScope ? WIDE_RADIUS_METERS : undefined;

  return {
    criteria: useMemo<SearchCriteria>(() => ({ ...scope, radius, sort }), [scope, radius, sort]),
    updateFilters: useCallback(
      (changes: SearchFilters) => setFilters(current => ({ ...current, ...changes })),
      [],
    ),
    widenSearch: useCallback(() => setWidenedScope(scope), [scope]),
  };
}
