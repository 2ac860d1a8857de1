import { area } from '@turf/area';
import { kinks } from '@turf/kinks';
import { z } from 'zod';
import type { Coordinates } from '../coordinates';
import { latitude, longitude } from '../input/fields';
import { report, type Problem } from '../input/problems';

export const MAX_OUTLINE_CORNERS = 200;
export const MAX_AREA_M2 = 100_000_000;
const MIN_OUTLINE_M2 = 0.05;
const MAX_RINGS = 5;

const ring = z.array(z.tuple([longitude, latitude])).max(MAX_OUTLINE_CORNERS + 1, { abort: true });
const polygon = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(ring).min(1, { abort: true }).max(MAX_RINGS, { abort: true }),
});

/** A GeoJSON Polygon: closed rings of `[lon, lat]`. */
export type Outline = z.infer<typeof polygon>;
type Ring = z.infer<typeof ring>;

export function outlineAreaM2(outline: Outline): number {
  return Math.round(area(outline) * 100) / 100;
}

const withoutRepeats = (points: Ring): Ring =>
  points.filter((point, at) => String(point) !== String(points[at - 1]));

/** Corners in a line on the map still enclose a sliver of the sphere, so this test is a flat one. */
function isOneLine([origin, next, ...rest]: Ring): boolean {
  if (!origin || !next) return true;
  const [dx, dy] = [next[0] - origin[0], next[1] - origin[1]];
  return rest.every(
    ([x, y]) => Math.abs(dx * (y - origin[1]) - dy * (x - origin[0])) < 1e-7 * Math.hypot(dx, dy),
  );
}

function outlineProblem(outline: Outline): Problem | undefined {
  const isOpen = (points: Ring): boolean => points.length < 4 || String(points[0]) !== String(points.at(-1));
  if (outline.coordinates.some(isOpen)) return 'outlineOpen';
  const coordinates = outline.coordinates.map(withoutRepeats);
  if (coordinates.some(isOneLine)) return 'outlineNoArea';
  if (kinks({ type: 'Polygon', coordinates }).features.length > 0) return 'outlineCrosses';
  const areaM2 = outlineAreaM2(outline);
  if (areaM2 < MIN_OUTLINE_M2) return 'outlineNoArea';
  return areaM2 > MAX_AREA_M2 ? 'outlineTooLarge' : undefined;
}

export const outlineSchema = polygon.superRefine((outline, context) => {
  const found = outlineProblem(outline);
  if (found) report(context, [], found);
});

export function outlineThrough(corners: readonly Coordinates[]): Outline {
  return {
    type: 'Polygon',
    coordinates: [[...corners, ...corners.slice(0, 1)].map(({ lat, lon }) => [lon, lat])],
  };
}

export function cornersOf(outline: Outline): Coordinates[] {
  return (outline.coordinates[0] ?? []).slice(0, -1).map(([lon, lat]) => ({ lat, lon }));
}

export function centreOf(corners: readonly Coordinates[]): Coordinates {
  const mean = (axis: keyof Coordinates): number =>
    Number((corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length).toFixed(7));
  return { lat: mean('lat'), lon: mean('lon') };
}
