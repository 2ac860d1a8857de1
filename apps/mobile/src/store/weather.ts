import type { Coordinates } from '@farm/domain/coordinates';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from './api';

export type PlaceChoice = { plotId: string } | { position: Coordinates };

/** A plot that has been covered, and the entry that logs the work. */
export interface Tick {
  entryId?: string;
}

/** What the grower has chosen on this device. Forecasts and advice are in RTK Query's cache. */
export interface WeatherChoices {
  /** `null` when the grower has not been asked, and absent until that has been read. */
  alertsOn?: boolean | null;
  choice?: PlaceChoice;
  /** By night, then by plot id. */
  ticks?: Record<string, Record<string, Tick | undefined>>;
}

export const weatherSlice = createSlice({
  name: 'weather',
  initialState: {} as WeatherChoices,
  reducers: {
    weatherChanged: (state, { payload }: PayloadAction<WeatherChoices>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addMatcher(api.util.resetApiState.match, () => ({})),
});

export const { weatherChanged } = weatherSlice.actions;
