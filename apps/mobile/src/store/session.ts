import type { Profile } from '@farm/domain/account/profile';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  email: string;
  profile: Profile;
}

export interface SessionState {
  restored: boolean;
  account: Account | null;
  /** `null` beside an account means the server wants a new sign-in; the logbook stays usable. */
  token: string | null;
}

const initialState: SessionState = { restored: false, account: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionSet: (_state, { payload }: PayloadAction<Omit<SessionState, 'restored'>>) => ({
      ...payload,
      restored: true,
    }),
    tokenRefused: (state, { payload }: PayloadAction<string | null>) => {
      if (state.token === payload) state.token = null;
    },
  },
});

export const { sessionSet, tokenRefused } = sessionSlice.actions;
