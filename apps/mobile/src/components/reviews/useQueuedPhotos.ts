import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedPhotos } from '../../store/queue/selectors';
import type { PhotoWrite } from '../../store/queue/types';

/** The member's unsent photos that match predicate. Other queue changes cause no render. */
export function useQueuedPhotos(predicate: (write: PhotoWrite) => boolean) {
  return useAppSelector(
    state => selectQueuedPhotos(state).filter(({ write }) => predicate(write)),
    shallowEqual,
  );
}
