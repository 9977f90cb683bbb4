import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useGetCoverageQuery } from '../store/endpoints/neighborhoods';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshLocation } from '../store/locationThunks';
import { coverageFound, selectDeviceSearchPoint } from '../store/slices/location';

/** Updates the location slice at launch and on each return to the foreground. Mounted once. */
export function useLocationTracking() {
  const dispatch = useAppDispatch();
  const searchPoint = useAppSelector(selectDeviceSearchPoint);
  const { currentData: coverage } = useGetCoverageQuery(searchPoint ?? skipToken);

  useEffect(() => {
    void dispatch(refreshLocation());
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        void dispatch(refreshLocation());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (coverage) {
      dispatch(coverageFound(coverage));
    }
  }, [coverage, dispatch]);
}
