import type { CategoryId } from '@dorobar/shared/api';
import { Button, SearchField } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { CategoryChips } from '../../components/CategoryChips';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import { useAppSelector } from '../../store/hooks';
import { selectHasRecents } from '../../store/slices/recents';
import { ExploreHeader } from './ExploreHeader';
import { Recents } from './Recents';
import { SearchResults } from './SearchResults';
import { useSearchCriteria } from './useSearchCriteria';
import { useSearchInput } from './useSearchInput';

interface PlaceSearchProps {
  origin: SearchOrigin;
  onChangeArea: () => void;
}

export function PlaceSearch({ origin, onChangeArea }: PlaceSearchProps) {
  const { t } = useTranslation(['explore', 'common']);
  const { fieldProps, searchText, isSearching, submitSearch, endSearch } = useSearchInput();
  const { criteria, updateFilters, widenSearch } = useSearchCriteria(origin, searchText);
  const showsRecents = useAppSelector(selectHasRecents) && isSearching && !searchText;

  const selectCategory = useCallback(
    (category: CategoryId | undefined) => {
      updateFilters({ category });
      if (showsRecents) {
        endSearch();
      }
    },
    [endSearch, showsRecents, updateFilters],
  );

  const clearFilters = useCallback(() => {
    updateFilters({ category: undefined, openNow: undefined });
    endSearch();
  }, [endSearch, updateFilters]);

  return (
    <Screen>
      {!isSearching && <ExploreHeader origin={origin} onChangeArea={onChangeArea} />}
      <View style={styles.searchBar}>
        <View style={styles.field}>
          <SearchField placeholder={t('searchPlaceholder')} {...fieldProps} />
        </View>
        {isSearching && (
          <Button
            label={t('common:actions.cancel')}
            variant="plain"
            isCompact
            onPress={endSearch}
            style={styles.cancelButton}
          />
        )}
      </View>
      <CategoryChips selectedId={criteria.category} onSelect={selectCategory} />
      <OfflineBanner style={styles.offlineBanner} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {showsRecents ? (
          <Recents onSelectSearch={submitSearch} />
        ) : (
          <SearchResults
            criteria={criteria}
            isSearching={isSearching}
            onChangeFilters={updateFilters}
            onClearFilters={clearFilters}
            onWidenSearch={widenSearch}
            onChangeArea={onChangeArea}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  field: { flex: 1 },
  cancelButton: { marginEnd: -12 },
  content: { flex: 1 },
  offlineBanner: { marginTop: 4 },
});
