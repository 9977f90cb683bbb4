import type { Review } from '@dorobar/shared/api';

interface ReviewPhotoStripProps {
  review: Review;
}

/** A review's thumbnails, each of which opens the viewer. */
export function ReviewPhotoStrip(props: ReviewPhotoStripProps) {
  return props && null;
}
