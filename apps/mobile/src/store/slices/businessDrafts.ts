import { createSlice } from '@reduxjs/toolkit';

export const businessDraftsSlice = createSlice({
  name: 'businessDrafts',
  initialState: {},
  reducers: {},
});
