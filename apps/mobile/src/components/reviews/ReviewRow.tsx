import type { PlaceDetail, Review } from '@dorobar/shared/api';
import { Button } from '@dorobar/shared/components';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/types';
import { OwnerReply } from './OwnerReply';
import { ReviewAuthor } from './ReviewAuthor';
import { ReviewDetails } from './ReviewDetails';
import { ReviewLayout } from './ReviewLayout';
import { ReviewPhotoStrip } from './ReviewPhotoStrip';
import { useReviewActions } from './useReviewActions';

interface ReviewRowProps {
  review: Review;
  place: PlaceDetail;
}

/** A stored review in the list of its place. */
export const ReviewRow = memo(function ReviewRow({ review, place }: ReviewRowProps) {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  const actions = useReviewActions(review, place);
  return (
    <ReviewLayout
      heading={<ReviewAuthor author={review.author} />}
      menu={{ label: t('menu.label', { name: review.author.displayName }), actions }}
      rating={review.rating}
      details={<ReviewDetails review={review} />}
      text={review.text}
    >
      <ReviewPhotoStrip
        review={review}
        layout="fullBleed"
        isPrivate={place.status !== 'approved'}
      />
      <OwnerReply review={review} />
      {place.viewer?.isOwner && (
        <Button
          label={t(review.ownerReply ? 'reply.edit' : 'reply.write')}
          icon={review.ownerReply ? faPen : faReply}
          variant={review.ownerReply ? 'plain' : 'secondary'}
          isCompact
          onPress={() => navigation.navigate('Reply', { reviewId: review.id })}
          style={styles.replyButton}
        />
      )}
    </ReviewLayout>
  );
});

const styles = StyleSheet.create({
  replyButton: { alignSelf: 'flex-start' },
});
