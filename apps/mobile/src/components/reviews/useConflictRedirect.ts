import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../../navigation/types';
import type { QueueItem, ReviewWrite } from '../../store/queue/types';

/** Opens the edit when the server answers item with review_exists while this screen is focused. */
export function useConflictRedirect(item: QueueItem<ReviewWrite> | undefined) {
  const navigation = useAppNavigation();
  const conflictingItem = item?.error?.reviewId ? item : undefined;
  const handledItemId = useRef(conflictingItem?.id);

  useEffect(() => {
    if (conflictingItem && conflictingItem.id !== handledItemId.current && navigation.isFocused()) {
      navigation.navigate('WriteReview', { placeId: conflictingItem.write.place.id });
    }
    handledItemId.current = conflictingItem?.id;
  }, [conflictingItem, navigation]);
}
