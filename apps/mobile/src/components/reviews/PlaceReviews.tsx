import type { PlaceDetail } from '@dorobar/shared/api';

interface PlaceReviewsProps {
  place: PlaceDetail;
}

/** The content of the Reviews section of Place, below its heading. */
export function PlaceReviews(props: PlaceReviewsProps) {
  return props && null;
}
