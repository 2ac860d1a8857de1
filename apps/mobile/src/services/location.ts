import type { Coordinates } from '@farm/domain/coordinates';
import { MINUTE_MS, SECOND_MS } from '@farm/domain/durations';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { showToast } from './toast';

const PATIENCE_MS = 15 * SECOND_MS;
/** With no network to help it, a phone is slow to find the satellites. */
const PRECISE_PATIENCE_MS = 30 * SECOND_MS;
const PRECISE_WITHIN_M = 100;

interface Wish {
  /** False uses a permission that is already given, and never shows the system's prompt. */
  ask: boolean;
  /** The grower is told when the phone gives only a rough position, as its settings can make it. */
  precise?: boolean;
}

async function isAllowed(ask: boolean): Promise<boolean> {
  if (!ask) return (await Location.getForegroundPermissionsAsync()).granted;
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return false;
  // Android offers to switch location on. The time that the grower takes to answer is not waiting for a fix.
  if (!(await Location.hasServicesEnabledAsync())) await Location.enableNetworkProviderAsync();
  return true;
}

function newFix({ ask, precise }: Wish): Promise<Location.LocationObject> {
  // Below High, Android goes by Wi-Fi and masts, and finds nothing in a field with no signal.
  const bySatellite = precise || (ask && Platform.OS === 'android');
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, precise ? PRECISE_PATIENCE_MS : PATIENCE_MS, new Error('No fix'));
    Location.getCurrentPositionAsync({
      accuracy: bySatellite ? Location.Accuracy.High : Location.Accuracy.Low,
      // It would demand Google's network location too, and give no position to a grower who declines.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function findPosition(wish: Wish): Promise<Coordinates | null> {
  if (!(await isAllowed(wish.ask))) return null;
  const recent = wish.precise ? null : await Location.getLastKnownPositionAsync({ maxAge: 10 * MINUTE_MS });
  const { latitude, longitude, accuracy } = (recent ?? (await newFix(wish))).coords;
  if (wish.precise && accuracy && accuracy > PRECISE_WITHIN_M) {
    showToast(i18n.t('common.roughLocation', { metres: Math.round(accuracy) }), { failed: true });
  }
  return { lat: latitude, lon: longitude };
}

/** `null` when permission is denied or the phone cannot tell where it is. */
export function currentPosition(wish: Wish): Promise<Coordinates | null> {
  return findPosition(wish).catch(() => null);
}

export function mayLocate({ ask }: Wish): Promise<boolean> {
  return isAllowed(ask).catch(() => false);
}
