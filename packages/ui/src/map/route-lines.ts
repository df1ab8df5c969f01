import { distanceKm, type Position } from '@milestones/atlas/distance';
import { alongGreatCircles } from './lines';
import type { MapLine } from './scene';

/** Two positions farther apart than this say nothing of the way between them, which was most likely flown. */
const HOP_KM = 500;

/** A route as solid lines where it was followed, and thin dashed ones over its gaps. */
export function routeLines(route: readonly Position[], color: string): MapLine[] {
  const runs: { hop: boolean; points: Position[] }[] = [];
  route.slice(1).forEach((to, index) => {
    const from = route[index];
    const hop = distanceKm(from.lat, from.lon, to.lat, to.lon) > HOP_KM;
    if (runs.at(-1)?.hop !== hop) runs.push({ hop, points: [from] });
    runs[runs.length - 1].points.push(to);
  });
  return runs.map(({ hop, points }, index) =>
    hop
      ? { id: `hop-${index}`, points: alongGreatCircles(points), color, width: 1.25, dashed: true }
      : { id: `route-${index}`, points, color, width: 2.25 },
  );
}
