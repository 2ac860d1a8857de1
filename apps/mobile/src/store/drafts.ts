import type { Origin } from '@farm/domain/forms/rebase';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScreenParams } from '@/navigation/routes';

/** A half-filled form, and the screen that opens it. */
export interface Draft {
  values: unknown;
  /** What the form was filled from. Without it, nobody can tell which of the values were typed. */
  origin?: Origin<unknown>;
  route?: { name: keyof ScreenParams; params?: object };
}
export type Drafts = Record<string, Draft>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: { draftsSet: (_state, { payload }: PayloadAction<Drafts>) => payload },
});

export const { draftsSet } = draftsSlice.actions;
