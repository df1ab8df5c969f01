import type { Bounds, RegionLevel, Shape, Shapes } from '@milestones/atlas/atlas';
import { touches } from './bounds';

/** A coarse shape with more points than this has a fine one of tens of thousands, each an object to hand over. */
const MOST_POINTS = 500;

/** Shapes to lay over a platform's map, whose own coasts are exact: fine ones in view, but for the very largest. */
export async function overlayShapes(shapes: Shapes, level: RegionLevel, view: Bounds): Promise<Shape[]> {
  const coarse = new Map((await shapes.load(level, 'coarse')).map((shape) => [shape.code, shape]));
  return (await shapes.load(level, 'fine')).flatMap((fine) => {
    const rough = coarse.get(fine.code);
    const light = (rough?.geometry.coordinates.flat(2).length ?? 0) <= MOST_POINTS;
    return light && touches(view, fine.bounds) ? fine : (rough ?? []);
  });
}
