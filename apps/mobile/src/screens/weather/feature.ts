import type { Feature } from '@/navigation/routes';
import { FrostChecklistScreen } from './checklist/FrostChecklistScreen';
import { WeatherScreen } from './WeatherScreen';
import { WeatherWatcher } from './WeatherWatcher';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `night` is the date of its evening. */
    FrostChecklist: { night: string };
  }
}

export const weatherFeature: Feature = {
  tabs: { Weather: WeatherScreen },
  screens: { FrostChecklist: FrostChecklistScreen },
  Watcher: WeatherWatcher,
};
