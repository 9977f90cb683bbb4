import type { Review } from '@dorobar/shared/api';
import { PhotoStrip, type PhotoStripProps } from './PhotoStrip';

interface ReviewPhotoStripProps extends Pick<PhotoStripProps, 'layout' | 'isPrivate'> {
  review: Review;
}

/** A review's thumbnails, each of which opens the viewer. */
export function ReviewPhotoStrip({ review, ...props }: ReviewPhotoStripProps) {
  return <PhotoStrip reviewId={review.id} photos={review.photos} {...props} />;
}
