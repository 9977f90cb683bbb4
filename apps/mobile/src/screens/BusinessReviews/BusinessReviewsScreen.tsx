import { ErrorState } from '@dorobar/shared/components';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ReviewsSkeleton } from '../../components/reviews/ReviewsSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { StackScreenProps } from '../../navigation/types';
import { useGetPlaceQuery } from '../../store/endpoints/places';
import { BusinessReviewList } from './BusinessReviewList';

export function BusinessReviewsScreen({ route }: StackScreenProps<'BusinessReviews'>) {
  const { t } = useTranslation('reviews');
  const user = useCurrentUser();
  const query = useGetPlaceQuery(route.params.placeId);

  function renderContent() {
    if (!user) {
      return (
        <SignInPrompt
          icon={faStore}
          title={t('business.signInTitle')}
          message={t('business.signInMessage')}
        />
      );
    }
    if (query.currentData) {
      return <BusinessReviewList place={query.currentData} />;
    }
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <ReviewsSkeleton />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('business.title')} />
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
