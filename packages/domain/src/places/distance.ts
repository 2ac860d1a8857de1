import type { Coordinates } from '../coordinates';

export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** Along the ground, by the haversine formula. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;
  const narrowing = Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS);
  const arc = haversine(b.lat - a.lat) + narrowing * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, arc)));
}

/** How many degrees a circle reaches each way from its centre. Around a pole it reaches every longitude. */
export function reachOf(centre: Coordinates, radiusKm: number): Coordinates {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const sine = Math.sin(angle) / Math.cos(centre.lat * RADIANS);
  return { lat: angle / RADIANS, lon: sine < 1 ? Math.asin(sine) / RADIANS : 180 };
}
