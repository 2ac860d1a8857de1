import type { Recommendation } from '@farm/domain/advice/recommendation';
import type { Coordinates } from '@farm/domain/coordinates';
import type { Weather } from '@farm/domain/weather/forecast';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from './http';

export type PlaceChoice = { plotId: string } | { position: Coordinates };

export interface WeatherState {
  /** The spec's WeatherCache, by "lat,lon". */
  forecasts: Record<string, Weather>;
  /** Why the last try for a place failed, until one works. */
  failures: Record<string, ApiFailure>;
  /** `null` until the server has answered once. */
  advice: Recommendation[] | null;
  adviceFailed: boolean;
  /** Dismissals that the server has not heard of yet. */
  dismissals: string[];
  /** `null` until the grower has been asked. */
  alertsOn: boolean | null;
  choice: PlaceChoice | null;
}

const initialState: WeatherState = {
  forecasts: {},
  failures: {},
  advice: null,
  adviceFailed: false,
  dismissals: [],
  alertsOn: null,
  choice: null,
};

export const weatherSlice = createSlice({
  name: 'weather',
  initialState,
  reducers: {
    weatherCleared: () => initialState,
    weatherChanged: (state, { payload }: PayloadAction<Partial<WeatherState>>) => ({ ...state, ...payload }),
    forecastReceived: (state, { payload }: PayloadAction<{ key: string; weather: Weather }>) => {
      state.forecasts[payload.key] = payload.weather;
      delete state.failures[payload.key];
    },
    forecastFailed: (state, { payload }: PayloadAction<{ key: string; failure: ApiFailure }>) => {
      state.failures[payload.key] = payload.failure;
    },
  },
});

export const { weatherCleared, weatherChanged, forecastReceived, forecastFailed } = weatherSlice.actions;
