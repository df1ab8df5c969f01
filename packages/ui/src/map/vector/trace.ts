import { overlap, visibleBox, type Camera, type Size } from './camera';
import type { Outline } from './plane';

interface Pen {
  closed: boolean;
  /** A point nearer than this on screen to the one before is left out. */
  detail: number;
}

/** Short cuts are taken only this far out of view, where no stroke of them shows. */
const BLEED = 4;

/**
 * SVG path data for what a camera sees of some outlines. Its length follows the size of the screen rather than of
 * the shapes, which matters most on Android, where every path is parsed and painted without the GPU.
 */
export function trace(
  outlines: readonly Outline[],
  camera: Camera,
  size: Size,
  { closed, detail }: Pen,
): string {
  const { scale, x: dx, y: dy } = camera;
  const view = visibleBox(camera, size);
  const right = size.width + BLEED;
  const bottom = size.height + BLEED;
  const paths: string[] = [];

  for (const outline of outlines) {
    const across = (outline.right - outline.left + outline.bottom - outline.top) * scale;
    if ((closed && across < 2 * detail) || !overlap(outline, view)) continue;

    const { points } = outline;
    const last = points.length - 2;
    const kept: number[] = [];
    let lastX = Infinity;
    let lastY = Infinity;
    // One bit for each edge of the view that a point lies beyond, for the last two points kept.
    let lastSides = 0;
    let earlierSides = 0;
    for (let i = 0; i <= last; i += 2) {
      const x = points[i] * scale + dx;
      const y = points[i + 1] * scale + dy;
      if ((x - lastX) * (x - lastX) + (y - lastY) * (y - lastY) < detail * detail && i < last) continue;
      const sides = (x < -BLEED ? 1 : x > right ? 2 : 0) | (y < -BLEED ? 4 : y > bottom ? 8 : 0);
      if (sides & lastSides & earlierSides) {
        // Three points beyond one edge enclose nothing in view, so the middle one can go.
        kept[kept.length - 2] = x;
        kept[kept.length - 1] = y;
      } else {
        kept.push(x, y);
        earlierSides = lastSides;
      }
      lastSides = sides;
      lastX = x;
      lastY = y;
    }
    for (let i = 0; i < kept.length; i++) kept[i] = Math.round(kept[i] * 10) / 10;
    paths.push(`M${kept.join(' ')}${closed ? 'Z' : ''}`);
  }
  return paths.join('');
}
