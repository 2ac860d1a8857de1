import type { Profile } from '@farm/domain/account/profile';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  email: string;
  profile: Profile;
  /** The profile is filled in, and the steps after it are still to do. */
  onboarding?: boolean;
}

export const isNewcomer = ({ displayName, region }: Profile): boolean => !displayName || !region;

export type SignOutCause = 'account_deleted' | 'damaged';

export interface SessionState {
  restored: boolean;
  account: Account | null;
  /** `null` beside an account means the server wants a new sign-in; the logbook stays usable. */
  token: string | null;
  signedOutBy?: SignOutCause;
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
