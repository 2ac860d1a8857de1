import type { Scope } from '@farm/domain/advice/scope';
import type { Share } from '@farm/domain/community/posts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from './api';

/** A post to make of the entry `id`, once that has synced. */
export interface WaitingShare {
  kind: 'share';
  id: string;
  share: NonNullable<Share> & { text?: string };
}

/** What the grower did with the recommendation `id`, and the `scope` that it had on screen. */
export type WaitingMark = { id: string; scope?: Scope | null } & (
  { kind: 'dismissal'; dismissed: boolean } | { kind: 'plan'; taskId: string }
);

/** What the server has yet to hear, beside the logbook. Sending one twice does no harm. */
export type Waiting = WaitingShare | WaitingMark;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Waiting[],
  reducers: { outboxSet: (_state, { payload }: PayloadAction<Waiting[]>) => payload },
  extraReducers: (builder) => builder.addMatcher(api.util.resetApiState.match, () => []),
});

export const { outboxSet } = outboxSlice.actions;
