import type { Feature } from '@/navigation/routes';
import { WeatherScreen } from './WeatherScreen';
import { WeatherWatcher } from './WeatherWatcher';

export const weatherFeature: Feature = { tabs: { Weather: WeatherScreen }, Watcher: WeatherWatcher };
