import type { Scope } from '@farm/domain/advice/scope';
import type { ShareTerms } from '@farm/domain/community/posts';
import type { Language } from '@farm/domain/texts/translations';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from './api';

/** A post to make of the entry or job `id` once that has synced or, with `false`, one to withdraw. */
export interface WaitingShare {
  kind: 'share';
  id: string;
  share: ShareTerms | false;
}

/** What the grower did with the recommendation `id`, and the `scope` that it had on screen. */
export type WaitingMark = { id: string; scope?: Scope | null } & (
  { kind: 'dismissal'; dismissed: boolean } | { kind: 'plan'; taskId: string }
);

/** The language chosen for the profile `id`. */
export interface WaitingLanguage {
  kind: 'language';
  id: string;
  language: Language;
}

/** What the server has yet to hear, beside the logbook. Sending one twice does no harm. */
export type Waiting = WaitingShare | WaitingMark | WaitingLanguage;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Waiting[],
  reducers: { outboxSet: (_state, { payload }: PayloadAction<Waiting[]>) => payload },
  extraReducers: (builder) => builder.addMatcher(api.util.resetApiState.match, () => []),
});

export const { outboxSet } = outboxSlice.actions;
