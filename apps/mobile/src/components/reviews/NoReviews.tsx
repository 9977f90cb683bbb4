import type { PlaceDetail } from '@dorobar/shared/api';
import { Button, EmptyState } from '@dorobar/shared/components';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/types';
import { REVIEW_POINTS } from '../../store/reviewRules';
import { WriteReviewButton } from './WriteReviewButton';

export function NoReviews({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation(['reviews', 'common']);
  const navigation = useAppNavigation();
  if (place.status !== 'approved') {
    return <EmptyState icon={faStar} title={t('common:noReviews')} />;
  }
  if (place.viewer?.isOwner) {
    return (
      <EmptyState icon={faStar} title={t('common:noReviews')} message={t('empty.ownerMessage')}>
        <Button
          label={t('empty.sharePage')}
          variant="secondary"
          onPress={() => navigation.navigate('BusinessWebPage', { placeId: place.id })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={faStar}
      title={t('empty.title')}
      message={t('empty.message', { points: REVIEW_POINTS })}
    >
      <WriteReviewButton place={place} />
    </EmptyState>
  );
}
