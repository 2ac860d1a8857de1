import type { Coordinates } from '@farm/domain/coordinates';
import { placeKey, USELESS_AFTER_MS } from '@farm/domain/weather/forecast';
import { now } from '@/config/clock';
import { keptShelf } from '@/storage/accountStorage';
import { dropCopy, keptEntries, restoreReads } from '@/store/keptReads';
import { store } from '@/store/store';
import { weatherChanged, type WeatherChoices } from '@/store/weather';
import { selectForecasts } from '@/store/weatherApi';
import type { OpenAccount } from '../openAccount';

export const SHELF_NAMES = { alertsOn: 'warning-alerts', notices: 'warning-notices', ticks: 'frost-ticks' };

/** Every plot's warnings must show at once, without each waiting for its turn to be asked for. */
export async function restoreWeather({ email, isOpen }: OpenAccount): Promise<void> {
  const alertsOn = (await keptShelf(email).read<boolean>(SHELF_NAMES.alertsOn)) ?? null;
  const ticks = await keptShelf(email).read<WeatherChoices['ticks']>(SHELF_NAMES.ticks);
  if (isOpen()) store.dispatch(weatherChanged({ alertsOn, ticks }));
  const forecasts = await keptEntries(email, 'weather');
  await restoreReads(store, [{ endpointName: 'recommendations' }, ...forecasts]);
  const held = selectForecasts(store.getState());
  for (const entry of forecasts) {
    const weather = held[placeKey(entry.originalArgs as Coordinates)];
    if (weather && now() - Date.parse(weather.fetchedAt) > USELESS_AFTER_MS) void dropCopy(email, entry);
  }
}
