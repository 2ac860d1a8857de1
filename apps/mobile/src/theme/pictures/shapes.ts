// Every shape runs clockwise, so that several can be joined into one path without making holes.

/** A path on a square of 48. With a width it is a line, and otherwise it is filled. */
export type Layer = readonly [color: string, path: string, lineWidth?: number];
export type Picture = readonly [ground: string, ...layers: Layer[]];

/** Drawn from its stalk to its tip. */
type Shape = (x: number, y: number, tipX: number, tipY: number, width: number) => string;

export const stalk: Shape = (x, y, tipX, tipY) => `M${x} ${y}L${tipX} ${tipY}`;

export const leaf: Shape = (x, y, tipX, tipY, width) => {
  const [dx, dy] = [tipX - x, tipY - y];
  const bulge = width / Math.hypot(dx, dy);
  const half = (way: number): string =>
    `q${way * (dx / 2 + dy * bulge)} ${way * (dy / 2 - dx * bulge)} ${way * dx} ${way * dy}`;
  return `M${x} ${y}${half(1)}${half(-1)}z`;
};

export const oval: Shape = (x, y, tipX, tipY, width) => {
  const [dx, dy] = [tipX - x, tipY - y];
  const arc = `A${Math.hypot(dx, dy) / 2} ${width / 2} ${(Math.atan2(dy, dx) * 180) / Math.PI} 0 1`;
  return `M${x} ${y}${arc} ${tipX} ${tipY}${arc} ${x} ${y}z`;
};

/** Discs of one radius. Each centre is an x and then a y. */
export function discs(radius: number, ...[x, y, ...rest]: number[]): string {
  if (x === undefined || y === undefined) return '';
  return oval(x - radius, y, x + radius, y, 2 * radius) + discs(radius, ...rest);
}

/** A shape from one point at each of some angles, in degrees from upright. */
export function fan(
  shape: Shape,
  x: number,
  y: number,
  length: number,
  width: number,
  angles: number[],
): string {
  const reach = (part: number): number => Math.round(part * length * 10) / 10;
  return angles
    .map((angle) => (angle * Math.PI) / 180)
    .map((turn) => shape(x, y, x + reach(Math.sin(turn)), y - reach(Math.cos(turn)), width))
    .join('');
}

export const around = (count: number, from = 0): number[] =>
  Array.from({ length: count }, (_, index) => from + (index * 360) / count);
