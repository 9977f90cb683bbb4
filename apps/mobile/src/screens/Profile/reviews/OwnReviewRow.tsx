import type { ReviewDetail } from '@dorobar/shared/api';
import { Badge, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerReply } from '../../../components/reviews/OwnerReply';
import { RemovalBanner } from '../../../components/reviews/RemovalBanner';
import { ReviewDetails } from '../../../components/reviews/ReviewDetails';
import { ReviewLayout } from '../../../components/reviews/ReviewLayout';
import { ReviewPhotoStrip } from '../../../components/reviews/ReviewPhotoStrip';
import { useAuthorActions, useReviewActions } from '../../../components/reviews/useReviewActions';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { PlaceLink } from './PlaceLink';

interface OwnReviewRowProps {
  review: ReviewDetail;
}

export const OwnReviewRow = memo(function OwnReviewRow({ review }: OwnReviewRowProps) {
  const { t } = useTranslation('reviews');
  const { formatName } = useFormatters();
  const authorActions = useAuthorActions(review);
  const actions = useReviewActions(review, review.place);
  return (
    <SwipeableRow key={review.id} actions={authorActions}>
      <ReviewLayout
        heading={<PlaceLink place={review.place} />}
        menu={{ label: t('menu.ownLabel', { name: formatName(review.place) }), actions }}
        rating={review.rating}
        details={<ReviewDetails review={review} />}
        text={review.text}
      >
        <ReviewPhotoStrip review={review} layout="wrapped" />
        <OwnerReply review={review} />
      </ReviewLayout>
    </SwipeableRow>
  );
});

export const RemovedReviewRow = memo(function RemovedReviewRow({ review }: OwnReviewRowProps) {
  const { t } = useTranslation('reviews');
  return (
    <ReviewLayout
      heading={<PlaceLink place={review.place} />}
      rating={review.rating}
      details={<Badge tone="neutral" icon={faEyeSlash} label={t('removed.badge')} />}
      text={review.text}
    >
      <RemovalBanner review={review} />
      <Text variant="secondary" color="textMuted">
        {t('removed.message')}
      </Text>
    </ReviewLayout>
  );
});
