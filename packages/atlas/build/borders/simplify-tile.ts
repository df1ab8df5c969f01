import { simplifyLine, type Point, type Ring } from '../geometry';
import type { Cell } from './layer';

/** How far, in grid units, a line may stray from a point. */
type Tolerance = (point: Point) => number;

function comparePoints(a: Point, b: Point): number {
  return a[0] - b[0] || a[1] - b[1];
}

/** Gives the same points whichever way the run is walked, since two neighbours walk it in opposite ways. */
function simplifyRun(run: Point[], toleranceAt: Tolerance): Point[] {
  if (run.length < 3) return run;
  const backward =
    (comparePoints(run[0], run[run.length - 1]) || comparePoints(run[1], run[run.length - 2])) > 0;
  const kept = simplifyLine(backward ? run.reverse() : run, toleranceAt(run[1]));
  return backward ? kept.reverse() : kept;
}

/**
 * Simplifies the outlines of one tile so that they still meet each other and the next tile. Points on the tile's
 * sides stay, and so do those where a border changes neighbour or tolerance; the runs between them are thinned.
 */
export function simplifyTile(outlines: Ring[][], { x, y, size }: Cell, toleranceAt: Tolerance): Ring[][] {
  const keyOf = (point: Point): number => (point[0] - x - size / 2) * (size + 1) + point[1] - y;
  const owners = new Map<number, number>();
  if (outlines.length > 1) {
    outlines.forEach((rings, index) => {
      for (const ring of rings) {
        for (const point of ring) owners.set(keyOf(point), (owners.get(keyOf(point)) ?? 0) | (1 << index));
      }
    });
  }

  function simplifyRing(ring: Ring): Ring {
    const count = ring.length - 1;
    const shared = ring.map((point) => owners.get(keyOf(point)) ?? 0);
    const tolerances = ring.map(toleranceAt);
    const pins: number[] = [];
    let least = 0;
    for (let i = 0; i < count; i += 1) {
      const point = ring[i];
      const onSide = point[0] <= x || point[0] >= x + size || point[1] <= y || point[1] >= y + size;
      const previous = (i + count - 1) % count;
      const losesNeighbour = shared[i] & ~(shared[previous] & shared[i + 1]);
      const losesDetail = tolerances[i] < Math.max(tolerances[previous], tolerances[i + 1]);
      if (onSide || losesNeighbour || losesDetail) pins.push(i);
      if (comparePoints(point, ring[least]) < 0) least = i;
    }
    if (!pins.length) pins.push(least);
    const runs = pins.map((pin, index) =>
      index + 1 < pins.length
        ? ring.slice(pin, pins[index + 1] + 1)
        : ring.slice(pin, count).concat(ring.slice(0, pins[0] + 1)),
    );
    return [ring[pins[0]], ...runs.flatMap((run) => simplifyRun(run, toleranceAt).slice(1))];
  }

  return outlines.map((rings) => rings.map(simplifyRing));
}
