import { createSlice } from '@reduxjs/toolkit';

export const reviewDraftsSlice = createSlice({
  name: 'reviewDrafts',
  initialState: {},
  reducers: {},
});
