import { useEffect } from 'react';
import { useServices } from '../services';
import { useAppDispatch } from '../store/hooks';
import { positionFound } from '../store/slices/location';

/** Keeps the location slice current. Mounted once. */
export function useLocationTracking() {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  useEffect(() => {
    void location
      .getPosition('recent')
      .then(result => result.status === 'found' && dispatch(positionFound(result.position)));
  }, [dispatch, location]);
}
