import type { PlaceDetail } from '@dorobar/shared/api';
import { Button, type ButtonProps } from '@dorobar/shared/components';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetReviewQuery } from '../../store/endpoints/reviews';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedReview } from '../../store/queue/reviewSelectors';
import { useOpenReviewForm } from './useOpenReviewForm';

interface WriteReviewButtonProps extends Pick<ButtonProps, 'style'> {
  place: PlaceDetail;
}

export function WriteReviewButton({ place, style }: WriteReviewButtonProps) {
  const { t } = useTranslation('reviews');
  const openReviewForm = useOpenReviewForm(place.id);
  const reviewId = place.viewer?.reviewId;
  const isQueued = useAppSelector(state => selectQueuedReview(state, place.id) !== undefined);
  // This request also caches the review, so that it can be edited offline.
  const isRemoved = useGetReviewQuery(reviewId ?? skipToken).currentData?.status === 'removed';
  const formLabel = t(reviewId || isQueued ? 'edit' : 'write');
  return (
    <Button
      label={isRemoved ? t('explainRemoval') : formLabel}
      icon={isRemoved ? faCircleInfo : faPen}
      variant="secondary"
      onPress={openReviewForm}
      style={style}
    />
  );
}
