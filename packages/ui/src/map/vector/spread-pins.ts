import type { MapPin } from '../scene';
import { clamp, type Point, type Size } from './camera';

/** The way that each pin leaves a shared spot, so that together they open like a compass rose around home. */
const LEAN: Record<MapPin['look'], Point> = {
  home: [0, 0],
  place: [0.3, -0.1],
  north: [0, -1],
  south: [0, 1],
  east: [1, 0],
  west: [-1, 0],
  highest: [1, -1],
  farthest: [-1, 1],
};
const ROUNDS = 40;

/** Nudges pins until they are `gap` apart and on the map. One fix often holds several records at once. */
export function spreadPins<T extends { look: MapPin['look']; point: Point }>(
  pins: T[],
  gap: number,
  size: Size,
): T[] {
  function nudge(pin: T, _index: number, all: T[]): T {
    let [x, y] = pin.point;
    for (const other of all) {
      const [dx, dy] = [0, 1].map((axis) => pin.point[axis] - other.point[axis]);
      const short = gap - Math.hypot(dx, dy);
      if (other === pin || short < 0.25) continue;
      const away = Math.atan2(
        dy + LEAN[pin.look][1] - LEAN[other.look][1],
        dx + LEAN[pin.look][0] - LEAN[other.look][0],
      );
      x = clamp(x + (Math.cos(away) * short) / 6, gap / 2, size.width - gap / 2);
      y = clamp(y + (Math.sin(away) * short) / 6, gap / 2, size.height - gap / 2);
    }
    return x === pin.point[0] && y === pin.point[1] ? pin : { ...pin, point: [x, y] };
  }

  let spread = pins;
  for (let round = 0; round < ROUNDS; round++) {
    const before = spread;
    spread = before.map(nudge);
    if (spread.every((pin, index) => pin === before[index])) break;
  }
  return spread;
}
