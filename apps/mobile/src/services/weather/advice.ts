import { store } from '@/store/store';
import { weatherChanged } from '@/store/weather';
import { weatherApi } from '@/store/weatherApi';
import { cacheShelf, keptShelf } from '@/storage/accountStorage';
import type { ApiFailure } from '@/store/http';
import { ASK_NOW } from './forecasts';
import { createQueue, openWeather, SHELF_NAMES, weatherState, type WeatherScope } from './keptWeather';

const inTurn = createQueue();
let waiting: Promise<void> | undefined;

async function setDismissals({ email }: WeatherScope, dismissals: string[]): Promise<void> {
  store.dispatch(weatherChanged({ dismissals }));
  // On a full disk the dismissal still holds until the app closes, and is sent at the next chance.
  await keptShelf(email)
    .write(SHELF_NAMES.dismissals, dismissals)
    .catch(() => undefined);
}

/** Answers the ids that the server now knows of, or has no advice for. */
async function sendDismissals(): Promise<string[]> {
  const sent: string[] = [];
  for (const id of weatherState().dismissals) {
    const { error } = await store.dispatch(
      weatherApi.endpoints.dismissRecommendation.initiate(id, { track: false }),
    );
    if (error && (error as ApiFailure).status !== 404) break;
    sent.push(id);
  }
  return sent;
}

async function exchange(): Promise<void> {
  waiting = undefined;
  const scope = await openWeather();
  if (!scope) return;
  const sent = await sendDismissals();
  const { data, error } = await store.dispatch(
    weatherApi.endpoints.recommendations.initiate(undefined, ASK_NOW),
  );
  if (!scope.isOpen()) return;
  if (error || !data) return void store.dispatch(weatherChanged({ adviceFailed: true }));
  store.dispatch(weatherChanged({ advice: data.items, adviceFailed: false }));
  await cacheShelf(scope.email).write(SHELF_NAMES.advice, data.items);
  if (sent.length > 0 && scope.isOpen())
    await setDismissals(
      scope,
      weatherState().dismissals.filter((id) => !sent.includes(id)),
    );
}

/** Sends waiting dismissals and reads the advice. Calls made during a run share the next one. */
export function refreshAdvice(): Promise<void> {
  return (waiting ??= inTurn(exchange));
}

/** Hides the advice at once, with or without a network. */
export async function dismissAdvice(id: string): Promise<void> {
  const scope = await openWeather();
  if (!scope) return;
  await setDismissals(scope, [...weatherState().dismissals, id]);
  await refreshAdvice();
}
