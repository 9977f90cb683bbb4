import { ErrorState } from '@dorobar/shared/components';
import { useTranslation } from 'react-i18next';
import { ReviewsSkeleton } from '../../components/reviews/ReviewsSkeleton';
import { StateScreen } from '../../components/StateScreen';
import type { StackScreenProps } from '../../navigation/types';
import { useGetReviewQuery } from '../../store/endpoints/reviews';
import { useAppSelector } from '../../store/hooks';
import { selectListedReview } from '../../store/reviewCache';
import { ReplyForm } from './ReplyForm';

export function ReplyScreen({ route }: StackScreenProps<'Reply'>) {
  const { t } = useTranslation('reviews');
  const { reviewId } = route.params;
  const query = useGetReviewQuery(reviewId);
  const listedReview = useAppSelector(state => selectListedReview(state, reviewId));
  const review = query.currentData ?? listedReview;
  if (review) {
    return <ReplyForm review={review} />;
  }
  return (
    <StateScreen title={t('reply.write')} leading="close">
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ReviewsSkeleton rowCount={1} />
      )}
    </StateScreen>
  );
}
