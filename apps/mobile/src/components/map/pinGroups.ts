import { toWorld, type Point } from './camera';
import type { MapPin } from './mapTypes';

/** Nearer than this, in points, a thumb cannot choose between two pins. */
const TOO_NEAR = 40;
const AROUND = [-1, 0, 1];

export interface PinGroup {
  /** Where its first pin is in the world. */
  world: Point;
  pins: [MapPin, ...MapPin[]];
}

/** Joins the pins that would overlap at a scale. One that can be dragged stays alone. */
export function groupPins(pins: readonly MapPin[], scale: number): PinGroup[] {
  const reach = TOO_NEAR / scale;
  const groups: PinGroup[] = [];
  const byCell = new Map<string, PinGroup>();
  for (const pin of pins) {
    const world = toWorld(pin.at);
    const [column, row] = [Math.floor(world.x / reach), Math.floor(world.y / reach)];
    const near = AROUND.flatMap((right) =>
      AROUND.flatMap((down) => byCell.get(`${column + right} ${row + down}`) ?? []),
    ).find(({ world: { x, y } }) => Math.abs(x - world.x) < reach && Math.abs(y - world.y) < reach);
    if (near && !pin.onMove) near.pins.push(pin);
    else {
      const group: PinGroup = { world, pins: [pin] };
      groups.push(group);
      if (!pin.onMove) byCell.set(`${column} ${row}`, group);
    }
  }
  return groups;
}
