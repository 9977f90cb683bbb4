import type { PlaceDetail } from '@dorobar/shared/api';
import { Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { NoReviews } from '../../components/reviews/NoReviews';
import { RatingOverview } from '../../components/reviews/RatingOverview';
import { ReviewRow } from '../../components/reviews/ReviewRow';
import { ReviewsSkeleton } from '../../components/reviews/ReviewsSkeleton';
import { useListPlaceReviewsInfiniteQuery } from '../../store/endpoints/reviews';

export function BusinessReviewList({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('reviews');
  const query = useListPlaceReviewsInfiniteQuery({ placeId: place.id, filter: 'unansweredFirst' });
  const header = (
    <View style={styles.header}>
      <RatingOverview summary={place.ratingSummary} />
      <Text variant="secondary" weight="semibold" color="textMuted" style={styles.order}>
        {t('business.order')}
      </Text>
    </View>
  );
  return (
    <PagedList
      query={query}
      keyExtractor={review => review.id}
      renderItem={({ item }) => <ReviewRow review={item} place={place} />}
      ListHeaderComponent={place.ratingSummary.count > 0 ? header : null}
      skeleton={<ReviewsSkeleton />}
      emptyState={<NoReviews place={place} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: 8 },
  order: { paddingHorizontal: SCREEN_MARGIN },
});
