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

/** Open-Meteo counts 0.7 cm of snow to a millimetre of water. */
const SNOW_CM_PER_MM = 0.7;

/** An hour's precipitation, both parts as water. */
export type Fall = Record<'rainMm' | 'snowMm', number | null>;

type Reading = Record<'totalMm' | 'snowCm' | 'code' | 'tempC', number | null>;

/** Parts snow from rain by the source's snowfall or, where it has none, by its weather code and then by the cold. */
export function fallFrom({ totalMm, snowCm, code, tempC }: Reading): Fall {
  if (!totalMm) return { rainMm: totalMm, snowMm: totalMm };
  const coded = code === null ? undefined : byCode.get(code);
  const isSnow = coded && coded !== 'thunder' ? coded === 'snow' : tempC !== null && tempC < 0;
  const tenths = (mm: number): number => Math.round(mm * 10) / 10;
  const snowMm =
    snowCm === null ? Number(isSnow) * totalMm : Math.min(totalMm, tenths(snowCm / SNOW_CM_PER_MM));
  return { rainMm: snowMm ? tenths(totalMm - snowMm) : totalMm, snowMm };
}

/** From the WMO weather code or, where the source has none, from what falls and the cloud. */
export function skyFrom(
  code: number | null,
  { rainMm: rainMmH, snowMm }: Fall,
  cloudCover: number | null,
): Sky | null {
  if (snowMm && !rainMmH) return 'snow';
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
