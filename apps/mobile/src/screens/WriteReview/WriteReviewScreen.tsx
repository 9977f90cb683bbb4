import { ErrorState } from '@dorobar/shared/components';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateScreen } from '../../components/StateScreen';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { REVIEW_POINTS } from '../../store/reviewRules';
import { selectUserId } from '../../store/slices/session';
import { OwnerExplanation, RemovalExplanation } from './Explanations';
import { ReviewForm } from './ReviewForm';
import { ReviewFormSkeleton } from './ReviewFormSkeleton';
import { useReviewTarget } from './useReviewTarget';

export function WriteReviewScreen({ route }: StackScreenProps<'WriteReview'>) {
  const { t } = useTranslation('reviews');
  const userId = useAppSelector(selectUserId);
  const { target, error, refetch } = useReviewTarget(route.params.placeId);

  if (!userId) {
    return (
      <StateScreen title={t('write')} leading="close">
        <SignInPrompt
          icon={faStar}
          title={t('form.signInTitle')}
          message={t('empty.message', { points: REVIEW_POINTS })}
        />
      </StateScreen>
    );
  }
  if (!target) {
    return (
      <StateScreen leading="close">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ReviewFormSkeleton />}
      </StateScreen>
    );
  }
  if (target.place.ownerId === userId) {
    return <OwnerExplanation placeId={target.place.id} />;
  }
  if (target.storedReview?.status === 'removed') {
    return <RemovalExplanation review={target.storedReview} />;
  }
  return <ReviewForm userId={userId} target={target} />;
}
