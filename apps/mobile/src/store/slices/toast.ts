import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  message: string;
  /** Shown as an animated badge, with haptic feedback. */
  awardedPoints?: number;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null as Toast | null },
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    toastDismissed: () => ({ current: null }),
  },
  selectors: { selectToast: state => state.current },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
