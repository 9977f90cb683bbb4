import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  message: string;
  tone: 'success' | 'warning';
}

const initialState: { current?: Toast } = {};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => ({ current: payload }),
    toastDismissed: () => initialState,
  },
  selectors: { selectToast: state => state.current },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
