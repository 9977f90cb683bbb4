import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { queueSlice } from './queue/queueSlice';
import { transferSlice } from './queue/transferSlice';
import { businessDraftsSlice } from './slices/businessDrafts';
import { connectivitySlice } from './slices/connectivity';
import { conversationsSlice } from './slices/conversations';
import { locationSlice } from './slices/location';
import { messageDraftsSlice } from './slices/messageDrafts';
import { preferencesSlice } from './slices/preferences';
import { recentsSlice } from './slices/recents';
import { reviewDraftsSlice } from './slices/reviewDrafts';
import { searchAreaSlice } from './slices/searchArea';
import { credentialsSlice, sessionSlice } from './slices/session';
import { toastSlice } from './slices/toast';

const persistedSlices = [
  businessDraftsSlice,
  messageDraftsSlice,
  preferencesSlice,
  queueSlice,
  recentsSlice,
  reviewDraftsSlice,
  searchAreaSlice,
  sessionSlice,
] as const;

export const persistedKeys = persistedSlices.map(slice => slice.reducerPath);

export const rootReducer = combineSlices(
  api,
  connectivitySlice,
  conversationsSlice,
  credentialsSlice,
  locationSlice,
  toastSlice,
  transferSlice,
  ...persistedSlices,
);
