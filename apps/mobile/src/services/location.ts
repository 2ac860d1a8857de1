import type { Coordinates } from '@farm/domain/coordinates';
import { MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import * as Location from 'expo-location';

const PATIENCE_MS = 15 * SECOND_MS;

interface Wish {
  /** False uses a permission that is already given, and never shows the system's prompt. */
  ask: boolean;
  precise?: boolean;
}

async function findPosition({ ask, precise }: Wish): Promise<Coordinates | null> {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return null;
  const recent = precise ? null : await Location.getLastKnownPositionAsync({ maxAge: 10 * MINUTE_MS });
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Low;
  const position =
    recent ??
    (await Promise.race([
      // With location switched off, Android offers to switch it on: a prompt too.
      Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: ask }),
      new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null)),
    ]));
  return position && { lat: position.coords.latitude, lon: position.coords.longitude };
}

/** `null` when permission is denied or the phone cannot tell where it is. */
export function currentPosition(wish: Wish): Promise<Coordinates | null> {
  return findPosition(wish).catch(() => null);
}
