import type { Coordinates } from '@farm/domain/coordinates';
import { EARTH_RADIUS_KM } from '@farm/domain/places/distance';
import type { Viewport } from './viewport';

const RADIANS = Math.PI / 180;
const EQUATOR_M = 2000 * Math.PI * EARTH_RADIUS_KM;
/** From a continent or two across a phone, to a few metres. */
const SCALES = { least: 2 ** 10, most: 2 ** 31 };

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What a map shows. `x` and `y` are its middle in the world, and `scale` is the world's width in points. */
export interface Camera extends Point, Size {
  scale: number;
}

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

export const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Web Mercator: the world is a square from 0 to 1, with north at the top. */
export function toWorld({ lat, lon }: Coordinates): Point {
  const y = 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y: clamp(y, 0, 1) };
}

function fromWorld({ x, y }: Point): Coordinates {
  return { lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS, lon: (clamp(x, 0, 1) - 0.5) * 360 };
}

export function toScreen({ x, y, scale, width, height }: Camera, world: Point): Point {
  return { x: width / 2 + (world.x - x) * scale, y: height / 2 + (world.y - y) * scale };
}

export function fromScreen({ x, y, scale, width, height }: Camera, point: Point): Point {
  return { x: x + (point.x - width / 2) / scale, y: y + (point.y - height / 2) / scale };
}

export function coordinatesAt(camera: Camera, point: Point): Coordinates {
  return fromWorld(fromScreen(camera, point));
}

export function isInView({ width, height }: Size, { x, y }: Point, margin: number): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

export function metresPerPoint(camera: Camera): number {
  return (EQUATOR_M * Math.cos(fromWorld(camera).lat * RADIANS)) / camera.scale;
}

export function cameraOn(viewport: Viewport, { width, height }: Size): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = viewport;
  const fitting =
    360 * Math.min(width / longitudeDelta, (height * Math.cos(latitude * RADIANS)) / latitudeDelta);
  const scale = clamp(fitting, SCALES.least, SCALES.most);
  return { ...toWorld({ lat: latitude, lon: longitude }), scale, width, height };
}

/** Zooms by `factor`, and brings the ground that was under `from` under `to`. */
export function moveCamera(camera: Camera, from: Point, to: Point, factor: number): Camera {
  const zoomed = { ...camera, scale: clamp(camera.scale * factor, SCALES.least, SCALES.most) };
  const [held, reached] = [fromScreen(camera, from), fromScreen(zoomed, to)];
  return {
    ...zoomed,
    x: clamp(camera.x + held.x - reached.x, 0, 1),
    y: clamp(camera.y + held.y - reached.y, 0, 1),
  };
}

/** The longest of 1, 2, 5, 10… metres that fits in so many points. */
export function roundLength(camera: Camera, mostPoints: number): { metres: number; points: number } {
  const most = mostPoints * metresPerPoint(camera);
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, points: (mostPoints * metres) / most };
}
