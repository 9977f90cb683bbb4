import { createSlice } from '@reduxjs/toolkit';

export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {},
  reducers: {},
});
