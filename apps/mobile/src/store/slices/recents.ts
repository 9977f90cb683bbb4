import type { Place } from '@dorobar/shared/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

const MAX_RECENT_PLACES = 20;
const MAX_RECENT_SEARCHES = 5;

/** Both lists are newest first. */
interface RecentsState {
  /** As their lists showed them. */
  places: Place[];
  searches: string[];
}

const initialState: RecentsState = { places: [], searches: [] };

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    placeViewed(state, { payload: place }: PayloadAction<Place>) {
      const others = state.places.filter(({ id }) => id !== place.id);
      state.places = [place, ...others].slice(0, MAX_RECENT_PLACES);
    },
    searchSubmitted(state, action: PayloadAction<string>) {
      const text = action.payload.trim();
      if (text) {
        const others = state.searches.filter(other => other.toLowerCase() !== text.toLowerCase());
        state.searches = [text, ...others].slice(0, MAX_RECENT_SEARCHES);
      }
    },
    recentsCleared(state, { payload: listName }: PayloadAction<keyof RecentsState>) {
      state[listName] = [];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectRecents: state => state,
    selectHasRecents: state => state.places.length + state.searches.length > 0,
    selectRecentPlace: (state, placeId: string) => state.places.find(({ id }) => id === placeId),
  },
});

export const { placeViewed, searchSubmitted, recentsCleared } = recentsSlice.actions;
export const { selectRecents, selectHasRecents, selectRecentPlace } = recentsSlice.selectors;
