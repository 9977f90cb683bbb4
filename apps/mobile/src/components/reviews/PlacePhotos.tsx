import type { PlaceDetail } from '@dorobar/shared/api';

interface PlacePhotosProps {
  place: PlaceDetail;
}

/** The content of the Photos section of Place, below its heading. */
export function PlacePhotos(props: PlacePhotosProps) {
  return props && null;
}
