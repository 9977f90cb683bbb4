import { OpenStateText } from '@dorobar/shared/components';
import { getOpenState, type PlaceSchedule } from '@dorobar/shared/hours';
import type { TextVariant } from '@dorobar/shared/theme';
import { useNow } from '../hooks/useNow';

/** The place's state at the current minute. */
export function PlaceOpenState({
  place,
  variant,
}: {
  place: PlaceSchedule;
  variant?: TextVariant;
}) {
  return <OpenStateText state={getOpenState(place, useNow())} variant={variant} />;
}
