import type { Place } from '@dorobar/shared/api';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { PagedList } from '../../components/PagedList';
import { PlaceRow } from '../../components/PlaceRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  hasFilters,
  isDefaultSearch,
  useListPopularPlacesQuery,
  useSearchPlacesInfiniteQuery,
  type SearchCriteria,
} from '../../store/endpoints/search';
import { useAppDispatch } from '../../store/hooks';
import { refreshLocation } from '../../store/locationThunks';
import { LastPlaceList, useLastPlaces } from './LastPlaceList';
import { LocationNotice } from './LocationNotice';
import { NoResults, type NoResultsActions } from './NoResults';
import { PopularPlaces } from './PopularPlaces';
import { ResultsHeader } from './ResultsHeader';
import { useOpenResult } from './useOpenResult';
import type { SearchFilters } from './useSearchCriteria';

interface SearchResultsProps extends NoResultsActions {
  criteria: SearchCriteria;
  isSearching: boolean;
  onChangeFilters: (changes: SearchFilters) => void;
}

export const SearchResults = memo(function SearchResults({
  criteria,
  isSearching,
  onChangeFilters,
  ...noResultsActions
}: SearchResultsProps) {
  const dispatch = useAppDispatch();
  const query = useSearchPlacesInfiniteQuery(criteria);
  const popularQuery = useListPopularPlacesQuery({ lat: criteria.lat, lng: criteria.lng });
  const result = query.currentData?.pages[0];
  const isUnavailable = !useIsOnline() || query.isError;
  const lastPlaces = useLastPlaces(!result && isUnavailable && isDefaultSearch(criteria));
  const openResult = useOpenResult(criteria.q);

  const listRef = useRef<FlashListRef<Place>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [criteria]);

  function refreshLocationAndPopularPlaces() {
    void dispatch(refreshLocation());
    void popularQuery.refetch();
  }

  if (lastPlaces) {
    return <LastPlaceList places={lastPlaces} failedQuery={query} />;
  }
  return (
    <PagedList
      ref={listRef}
      query={query}
      keepsPreviousItems
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PlaceRow place={item} onPress={openResult} />}
      onRefresh={refreshLocationAndPopularPlaces}
      ListHeaderComponent={
        <>
          {!isSearching && <LocationNotice />}
          {!isSearching && !hasFilters(criteria) && (
            <PopularPlaces places={popularQuery.currentData?.items} onPress={openResult} />
          )}
          <ResultsHeader
            criteria={criteria}
            result={query.isError ? result : query.data?.pages[0]}
            isUpdating={query.isFetching && !result && !!query.data}
            onChangeFilters={onChangeFilters}
          />
        </>
      }
      emptyState={
        <NoResults
          criteria={criteria}
          radiusMeters={result?.radiusMeters ?? 0}
          {...noResultsActions}
        />
      }
    />
  );
});
