import { flattenPages, type Neighborhood } from '@dorobar/shared/api';
import {
  Button,
  EmptyState,
  Icon,
  ListRow,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useListNeighborhoodsInfiniteQuery } from '../../store/endpoints/neighborhoods';
import { PagedList } from '../PagedList';

const SKELETON_WIDTHS = ['42%', '55%', '36%', '48%', '60%', '40%'] as const;

export interface NeighborhoodSelectionProps {
  onSelect: (neighborhood: Neighborhood) => void;
  selectedId?: string;
}

interface NeighborhoodResultsProps extends NeighborhoodSelectionProps {
  searchText: string;
  onChangeText: (text: string) => void;
}

export const NeighborhoodResults = memo(function NeighborhoodResults({
  searchText,
  onChangeText,
  ...selectionProps
}: NeighborhoodResultsProps) {
  const { t } = useTranslation('location');
  const query = useListNeighborhoodsInfiniteQuery(searchText);
  const neighborhoods = flattenPages(query.data);
  const listRef = useRef<FlashListRef<Neighborhood>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      keepsPreviousItems
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          {item.city !== neighborhoods[index - 1]?.city && (
            <Text role="heading" variant="secondary" color="textMuted" style={styles.city}>
              {item.city}
            </Text>
          )}
          <NeighborhoodRow neighborhood={item} {...selectionProps} />
        </>
      )}
      skeleton={
        <Skeleton style={styles.skeleton}>
          {SKELETON_WIDTHS.map(width => (
            <SkeletonBlock key={width} width={width} height={14} />
          ))}
        </Skeleton>
      }
      emptyState={
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
        >
          <Button label={t('picker.showAll')} variant="plain" onPress={() => onChangeText('')} />
        </EmptyState>
      }
    />
  );
});

function NeighborhoodRow({
  neighborhood,
  selectedId,
  onSelect,
}: NeighborhoodSelectionProps & { neighborhood: Neighborhood }) {
  const name = useFormatters().formatName(neighborhood);
  const isSelected = neighborhood.id === selectedId;
  return (
    <ListRow
      title={name}
      hasChevron={!isSelected}
      trailing={
        <>
          {name !== neighborhood.name && (
            <Text variant="bodySmall" color="textMuted" numberOfLines={1} style={styles.localName}>
              {neighborhood.name}
            </Text>
          )}
          {isSelected && <Icon icon={faCheck} size={14} color="accent" />}
        </>
      }
      onPress={() => {
        Keyboard.dismiss();
        onSelect(neighborhood);
      }}
    />
  );
}

const styles = StyleSheet.create({
  city: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  skeleton: { gap: 38, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 24 },
  localName: { maxWidth: '45%' },
});
