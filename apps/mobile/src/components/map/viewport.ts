import type { Coordinates } from '@farm/domain/coordinates';

const METRES_PER_DEGREE = 111_320;
const MARGIN = 1.4;

export interface Viewport {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function viewportAround(points: Coordinates[], spanM: number): Viewport {
  const extent = (axis: keyof Coordinates): [middle: number, size: number] => {
    const values = points.length > 0 ? points.map((point) => point[axis]) : [0];
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, (high - low) * MARGIN];
  };
  const [latitude, height] = extent('lat');
  const [longitude, width] = extent('lon');
  const least = spanM / METRES_PER_DEGREE;
  return {
    latitude,
    longitude,
    latitudeDelta: Math.max(height, least),
    longitudeDelta: Math.max(width, least / Math.cos((latitude * Math.PI) / 180)),
  };
}

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  pointsPerMetre: number;
  toPoint(at: Coordinates): Point;
  toCoordinates(point: Point): Coordinates;
}

/** Fits a viewport into a box, at one scale in both directions. */
export function projectionOf(
  viewport: Viewport,
  { width, height }: { width: number; height: number },
): Projection {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = viewport;
  const narrowing = Math.cos((latitude * Math.PI) / 180);
  const perLat = Math.min(height / latitudeDelta, width / (longitudeDelta * narrowing));
  const perLon = perLat * narrowing;
  return {
    pointsPerMetre: perLat / METRES_PER_DEGREE,
    toPoint: ({ lat, lon }) => ({
      x: width / 2 + (lon - longitude) * perLon,
      y: height / 2 - (lat - latitude) * perLat,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: latitude - (y - height / 2) / perLat,
      lon: longitude + (x - width / 2) / perLon,
    }),
  };
}
