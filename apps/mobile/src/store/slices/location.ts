import type { Neighborhood } from '@dorobar/shared/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../../services/location';

/** The device's position. It is never persisted. */
interface LocationState {
  position: Position | null;
  /** The neighborhood that contains position. */
  neighborhood: Neighborhood | null;
}

const initialState: LocationState = { position: null, neighborhood: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionFound(state, action: PayloadAction<Position>) {
      state.position = action.payload;
    },
  },
  selectors: {
    selectDevicePosition: state => state.position,
    selectDeviceNeighborhood: state => state.neighborhood,
  },
});

export const { positionFound } = locationSlice.actions;
export const { selectDevicePosition, selectDeviceNeighborhood } = locationSlice.selectors;
