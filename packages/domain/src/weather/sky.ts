import type { Coordinates } from '../coordinates';
import { DAY_MS } from '../durations';

/** From fairest to foulest. */
export const SKIES = [
  'clear',
  'partly_cloudy',
  'cloudy',
  'fog',
  'drizzle',
  'rain',
  'snow',
  'thunder',
] as const;
export type Sky = (typeof SKIES)[number];

const WMO_CODES: Record<Sky, number[]> = {
  clear: [0, 1],
  partly_cloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 99],
};
const byCode = new Map(SKIES.flatMap((sky) => WMO_CODES[sky].map((code) => [code, sky] as const)));

/** From the WMO weather code or, where the source has none, from rain and cloud. */
export function skyFrom(code: number | null, rainMmH: number | null, cloudCover: number | null): Sky | null {
  const coded = code === null ? undefined : byCode.get(code);
  if (coded) return coded;
  if (rainMmH) return rainMmH < 1 ? 'drizzle' : 'rain';
  if (rainMmH === null || cloudCover === null) return null;
  if (cloudCover < 50) return 'clear';
  return cloudCover < 80 ? 'partly_cloudy' : 'cloudy';
}

/** Whether the sun is up, to within about twenty minutes: enough to choose between sun and moon. */
export function isDaylight({ lat, lon }: Coordinates, time: number): boolean {
  const radians = Math.PI / 180;
  const days = time / DAY_MS;
  const sinceWinterSolstice = (days + 10) / 365.2422;
  const declination = -23.44 * radians * Math.cos(2 * Math.PI * sinceWinterSolstice);
  const hourAngle = 2 * Math.PI * (days - 0.5) + lon * radians;
  const latitude = lat * radians;
  return (
    Math.sin(latitude) * Math.sin(declination) +
      Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle) >
    0
  );
}
