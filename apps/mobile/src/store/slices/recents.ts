import type { Place } from '@dorobar/shared/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

const MAX_RECENT_PLACES = 20;

interface RecentsState {
  /** Newest first, as their lists showed them. */
  places: Place[];
}

const initialState: RecentsState = { places: [] };

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    placeViewed(state, { payload: place }: PayloadAction<Place>) {
      state.places = [place, ...state.places.filter(({ id }) => id !== place.id)].slice(
        0,
        MAX_RECENT_PLACES,
      );
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectRecentPlace: (state, placeId: string) => state.places.find(({ id }) => id === placeId),
  },
});

export const { placeViewed } = recentsSlice.actions;
export const { selectRecentPlace } = recentsSlice.selectors;
