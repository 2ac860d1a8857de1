/** A path on a square of 48. With a width it is a line, and otherwise it is filled. */
export type Layer = readonly [color: string, path: string, lineWidth?: number];
export type Picture = readonly [ground: string, ...layers: Layer[]];

/** Pointed at both ends: from its stalk to its tip. */
export function leaf(x: number, y: number, tipX: number, tipY: number, width: number): string {
  const [dx, dy] = [tipX - x, tipY - y];
  const bulge = width / Math.hypot(dx, dy);
  const half = (way: number): string =>
    `q${way * (dx / 2 + dy * bulge)} ${way * (dy / 2 - dx * bulge)} ${way * dx} ${way * dy}`;
  return `M${x} ${y}${half(1)}${half(-1)}z`;
}
