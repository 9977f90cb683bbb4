import { savedPlacesApi } from '../store/endpoints/savedPlaces';
import { useCurrentUser } from './useCurrentUser';

const { useInfiniteQuerySubscription } = savedPlacesApi.endpoints.listSavedPlaces;

/** Keeps the offline copy of the saved places current while their screen is closed. Mounted once. */
export function useSavedPlacesSync() {
  useInfiniteQuerySubscription(undefined, { skip: !useCurrentUser() });
}
