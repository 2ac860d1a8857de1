import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: { connectionChanged: (_state, { payload }: PayloadAction<boolean>) => ({ online: payload }) },
});

export const { connectionChanged } = connectionSlice.actions;
