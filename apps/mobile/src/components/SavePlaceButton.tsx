import type { PlaceDetail } from '@dorobar/shared/api';

interface SavePlaceButtonProps {
  place: PlaceDetail;
  variant: 'plain' | 'floating';
}

/** The bookmark button of a place. */
export function SavePlaceButton(props: SavePlaceButtonProps) {
  return props && null;
}
