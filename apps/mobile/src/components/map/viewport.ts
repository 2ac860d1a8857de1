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
