import type { Share } from '@farm/domain/community/posts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from './api';

/** A post to make of the entry `id`, once that has synced. */
export interface WaitingShare {
  kind: 'share';
  id: string;
  share: NonNullable<Share> & { text?: string };
}

/** The grower's last word on the recommendation `id`. */
export interface WaitingDismissal {
  kind: 'dismissal';
  id: string;
  dismissed: boolean;
}

/** What the server has yet to hear, beside the logbook. Sending one twice does no harm. */
export type Waiting = WaitingShare | WaitingDismissal;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Waiting[],
  reducers: { outboxSet: (_state, { payload }: PayloadAction<Waiting[]>) => payload },
  extraReducers: (builder) => builder.addMatcher(api.util.resetApiState.match, () => []),
});

export const { outboxSet } = outboxSlice.actions;
