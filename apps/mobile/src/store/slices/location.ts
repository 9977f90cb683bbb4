import type { Coverage } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import { getDistanceMeters } from '@dorobar/shared/geo';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationPermission, Position } from '../../services/location';

const MIN_SEARCH_POINT_SHIFT_METERS = 100;

type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'timeout';

/** The device's position. It is never persisted. */
interface LocationState {
  /** The result of the latest finished attempt, or null before the first one with this permission. */
  result: 'found' | LocationFailure | null;
  isLocating: boolean;
  isApproximate: boolean;
  position: Position | null;
  /** Follows position only beyond MIN_SEARCH_POINT_SHIFT_METERS, so that jitter reloads no list. */
  searchPoint: Coordinates | null;
  /** The coverage of searchPoint, or null while it is unknown. */
  coverage: Coverage | null;
}

const initialState: LocationState = {
  result: null,
  isLocating: false,
  isApproximate: false,
  position: null,
  searchPoint: null,
  coverage: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locatingStarted(state, { payload: permission }: PayloadAction<LocationPermission>) {
      state.isLocating = true;
      state.isApproximate = permission === 'approximate';
      if (state.result === 'denied' || state.result === 'blocked') {
        state.result = null;
      }
    },
    positionFound(state, { payload: position }: PayloadAction<Position>) {
      state.result = 'found';
      state.isLocating = false;
      state.position = position;
      if (
        !state.searchPoint ||
        getDistanceMeters(state.searchPoint, position) > MIN_SEARCH_POINT_SHIFT_METERS
      ) {
        state.searchPoint = { lat: position.lat, lng: position.lng };
        state.coverage = null;
      }
    },
    /** A timeout keeps the previous position; any other failure discards it. */
    locatingFailed: (state, { payload: result }: PayloadAction<LocationFailure>) => ({
      ...(result === 'timeout' ? state : initialState),
      result,
      isLocating: false,
    }),
    coverageFound(state, action: PayloadAction<Coverage>) {
      state.coverage = action.payload;
    },
  },
  selectors: {
    selectDevicePosition: state => state.position,
    selectDeviceNeighborhood: state => state.coverage?.neighborhood ?? null,
    selectDeviceSearchPoint: state => state.searchPoint,
    selectLocationResult: state => state.result,
    selectIsLocating: state => state.isLocating,
    selectIsLocationApproximate: state => state.isApproximate,
    selectIsOutsideCoverage: state => state.coverage !== null && !state.coverage.neighborhood,
  },
});

export const { locatingStarted, positionFound, locatingFailed, coverageFound } =
  locationSlice.actions;
export const {
  selectDevicePosition,
  selectDeviceNeighborhood,
  selectDeviceSearchPoint,
  selectLocationResult,
  selectIsLocating,
  selectIsLocationApproximate,
  selectIsOutsideCoverage,
} = locationSlice.selectors;
