import { clamp, type Box, type Point } from './camera';
import type { Outline } from './plane';

/** A level stretch of land, on the plane. */
interface Clearing {
  middle: Point;
  width: number;
}

/** How far down a region's name may lie, the best first. */
const LEVELS = [0.5, 0.4, 0.6, 0.28, 0.72, 0.16, 0.84];

/**
 * Where the part of a ring that is in view has room for a name, the best first.
 * Its centroid would not do: Norway's and Croatia's lie abroad.
 */
export function clearingsOf(ring: Outline, view: Box, height: number): Clearing[] {
  const { points } = ring;
  const [top, bottom] = [Math.max(ring.top, view.top), Math.min(ring.bottom, view.bottom)];
  // Only a few of a large country's edges are level with the view.
  const edges: number[] = [];
  for (let i = 0, j = points.length - 2; i < points.length; j = i, i += 2) {
    const from = points[i + 1];
    const to = points[j + 1];
    if ((from >= top || to >= top) && (from <= bottom || to <= bottom))
      edges.push(points[i], from, points[j], to);
  }

  function landAlong(y: number): [from: number, to: number][] {
    const xs: number[] = [];
    for (let i = 0; y >= top && y <= bottom && i < edges.length; i += 4) {
      if (edges[i + 1] > y === edges[i + 3] > y) continue;
      const along = (y - edges[i + 1]) / (edges[i + 3] - edges[i + 1]);
      xs.push(clamp(edges[i] + along * (edges[i + 2] - edges[i]), view.left, view.right));
    }
    return xs.sort((a, b) => a - b).flatMap((x, index) => (index % 2 ? [] : [[x, xs[index + 1]]]));
  }

  return LEVELS.flatMap((level) => {
    const y = top + (bottom - top) * level;
    const below = landAlong(y + height / 2);
    return landAlong(y - height / 2).flatMap((above) =>
      below.map(([from, to]) => {
        const [left, right] = [Math.max(from, above[0]), Math.min(to, above[1])];
        const width = right - left;
        return {
          middle: [(left + right) / 2, y] as const,
          width,
          merit: width * (1 - 1.5 * Math.abs(level - 0.5)),
        };
      }),
    );
  })
    .filter(({ width }) => width > 0)
    .sort((a, b) => b.merit - a.merit);
}
