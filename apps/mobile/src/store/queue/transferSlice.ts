import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Transfer {
  itemId: string;
  /** The uploaded fraction, from 0 to 1. */
  progress: number;
}

/** The queue item that is being sent. Not persisted. */
export const transferSlice = createSlice({
  name: 'transfer',
  initialState: { current: null as Transfer | null },
  reducers: {
    transferChanged: (_state, action: PayloadAction<Transfer | null>) => ({
      current: action.payload,
    }),
  },
  selectors: {
    /** The item's progress, or undefined unless it is being sent. */
    selectTransferProgress: ({ current }, itemId: string) =>
      current?.itemId === itemId ? current.progress : undefined,
  },
});

export const { transferChanged } = transferSlice.actions;
export const { selectTransferProgress } = transferSlice.selectors;
