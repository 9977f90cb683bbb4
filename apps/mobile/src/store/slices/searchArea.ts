import type { Neighborhood } from '@dorobar/shared/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationPermission } from '../../services/location';

interface SearchAreaState {
  /** Chosen by hand. null searches around the device. */
  neighborhood: Neighborhood | null;
  /** The latest answer to the system prompt, or null when it was never shown. */
  permissionAnswer: LocationPermission | null;
}

const initialState: SearchAreaState = { neighborhood: null, permissionAnswer: null };

/** The persisted choices about where to search. */
export const searchAreaSlice = createSlice({
  name: 'searchArea',
  initialState,
  reducers: {
    neighborhoodChosen(state, action: PayloadAction<Neighborhood>) {
      state.neighborhood = action.payload;
    },
    devicePositionChosen(state) {
      state.neighborhood = null;
    },
    permissionAnswered(state, action: PayloadAction<LocationPermission>) {
      state.permissionAnswer = action.payload;
    },
  },
  selectors: {
    selectChosenNeighborhood: state => state.neighborhood,
    selectPermissionAnswer: state => state.permissionAnswer,
  },
});

export const { neighborhoodChosen, devicePositionChosen, permissionAnswered } =
  searchAreaSlice.actions;
export const { selectChosenNeighborhood, selectPermissionAnswer } = searchAreaSlice.selectors;
