import type { Neighborhood } from '@dorobar/shared/api';
import { createSlice } from '@reduxjs/toolkit';

/** The persisted choices about where to search. */
export const searchAreaSlice = createSlice({
  name: 'searchArea',
  initialState: { neighborhood: null as Neighborhood | null },
  reducers: {},
});
