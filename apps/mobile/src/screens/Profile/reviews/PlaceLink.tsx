import type { Place } from '@dorobar/shared/api';
import { Touchable } from '@dorobar/shared/components';
import { ReviewedPlace } from '../../../components/reviews/ReviewedPlace';
import { useOpenPlace } from '../../../hooks/useOpenPlace';

export function PlaceLink({ place }: { place: Place }) {
  const openPlace = useOpenPlace();
  return (
    <Touchable onPress={() => openPlace(place)}>
      <ReviewedPlace place={place} />
    </Touchable>
  );
}
