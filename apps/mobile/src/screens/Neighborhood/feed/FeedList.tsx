import type { FeedFilter } from '@dorobar/shared/api';
import { Chip, ChipStrip, EmptyState, SkeletonRows } from '@dorobar/shared/components';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExploreButton } from '../../../components/ExploreButton';
import { PagedList } from '../../../components/PagedList';
import { useGetFeedInfiniteQuery } from '../../../store/endpoints/community';
import { FEED_AVATAR_SIZE, FeedRow } from './FeedRow';

const FILTERS: FeedFilter[] = ['all', 'places', 'residents'];

export function FeedList({ neighborhoodId }: { neighborhoodId: string }) {
  const { t } = useTranslation('community');
  const [filter, setFilter] = useState<FeedFilter>('all');
  const query = useGetFeedInfiniteQuery({ neighborhoodId, filter }, { refetchOnFocus: true });
  return (
    <>
      <View role="radiogroup" style={styles.filters}>
        <ChipStrip>
          {FILTERS.map(key => (
            <Chip
              key={key}
              label={t(`feed.filters.${key}`)}
              isSelected={key === filter}
              onPress={() => setFilter(key)}
            />
          ))}
        </ChipStrip>
      </View>
      <PagedList
        key={filter}
        query={query}
        keyExtractor={item => item.id}
        getItemType={item => item.kind}
        renderItem={({ item }) => <FeedRow item={item} />}
        skeleton={<SkeletonRows rowCount={8} imageSize={FEED_AVATAR_SIZE} isImageRound />}
        emptyState={
          <EmptyState
            icon={faComments}
            title={t('feed.emptyTitle')}
            message={t(`feed.emptyMessages.${filter}`)}
          >
            <ExploreButton />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: 8, paddingBottom: 2 },
});
