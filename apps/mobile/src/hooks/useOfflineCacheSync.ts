import { diaryApi } from '../store/endpoints/diary';
import { savedPlacesApi } from '../store/endpoints/savedPlaces';
import { threadsApi } from '../store/endpoints/threads';
import { useCurrentUser } from './useCurrentUser';

/** Keeps the offline copies of the member's lists current while their screens are closed. Mounted once. */
export function useOfflineCacheSync() {
  const options = { skip: !useCurrentUser() };
  diaryApi.endpoints.listDiary.useInfiniteQuerySubscription(undefined, options);
  savedPlacesApi.endpoints.listSavedPlaces.useInfiniteQuerySubscription(undefined, options);
  threadsApi.endpoints.listThreads.useInfiniteQuerySubscription({}, options);
}
