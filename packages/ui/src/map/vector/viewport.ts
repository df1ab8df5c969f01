import type { Bounds } from '@milestones/atlas/atlas';
import { distanceKm, KM_PER_DEGREE, type Position } from '@milestones/atlas/distance';
import { geoCentroid } from 'd3-geo';
import { boundsAround, centreOf, degreesWide, lonLat, WHOLE_EARTH, widen } from '../bounds';
import type { MapFrame } from '../scene';
import {
  boxAround,
  confine,
  cornersOf,
  fit,
  toPlane,
  toScreen,
  visibleBox,
  type Camera,
  type Limits,
  type Point,
  type Size,
} from './camera';
import { globePlane, usaPlane, worldPlane, type Plane } from './plane';

/** A window on a plane. Planes are in kilometres, so the camera's scale is points to the kilometre. */
export interface Viewport {
  plane: Plane;
  camera: Camera;
  size: Size;
}

/** Beyond this a globe is seen too much from the side to recognise a place. */
const GLOBE_REACH_KM = 55 * KM_PER_DEGREE;
/** Closer than this, the shapes have no more detail to give. */
const MAX_SCALE = 5;
/** Room for a pin at the edge of a frame. */
const PIN_ROOM = 34;
const EDGE_ROOM = 6;

/** Where a globe is seen from to show one position or more, if they fit on one side of it. */
export function vantageOver(points: readonly Position[]): Position | undefined {
  const showsAll = (from: Position): boolean =>
    points.every((to) => distanceKm(from.lat, from.lon, to.lat, to.lon) < GLOBE_REACH_KM);
  // From above the middle of their box a long flight bows as people expect; from their centroid it is straight.
  const middle = centreOf(boundsAround(points));
  if (showsAll(middle)) return middle;
  const [lon, lat] = geoCentroid({ type: 'MultiPoint', coordinates: points.map(lonLat) });
  return showsAll({ lat, lon }) ? { lat, lon } : undefined;
}

function planeFor({ projection, points }: MapFrame): Plane {
  if (projection === 'usa') return usaPlane();
  if (projection === 'world' || points.length === 0) return worldPlane();
  const centre = vantageOver(points);
  return centre ? globePlane(centre) : worldPlane(centreOf(boundsAround(points)).lon);
}

/** Where a map of this size opens. */
export function openingViewport(frame: MapFrame, size: Size): Viewport {
  const { spanKm = 0, room = PIN_ROOM } = frame;
  const plane = planeFor(frame);
  const points = frame.points.map(plane.project).filter((point) => point !== null);
  const whole = fit(plane.extent, size, Math.min(room, EDGE_ROOM));
  if (points.length === 0) return { plane, camera: whole, size };

  const closest = Math.min(MAX_SCALE, Math.min(size.width, size.height) / spanKm);
  const centred = fit(boxAround(points), size, room, closest);
  // Rather than show blank paper beside the Earth, give up some of the room around the points.
  const filled = centred.scale < whole.scale ? whole : confine(centred, { extent: plane.extent, size });
  const seen = boxAround(points.map((point) => toScreen(filled, point)));
  const spare = Math.min(seen.left, seen.top, size.width - seen.right, size.height - seen.bottom);
  return { plane, camera: spare >= room * 0.4 ? filled : centred, size };
}

/** From the whole plane to the closest useful view, and always including the opening one. */
export function limitsOf({ plane, camera, size }: Viewport): Limits {
  return {
    size,
    extent: boxAround([...cornersOf(plane.extent), ...cornersOf(visibleBox(camera, size))]),
    minScale: Math.min(camera.scale, fit(plane.extent, size, EDGE_ROOM).scale),
    maxScale: MAX_SCALE,
  };
}

/** The same view with `margin` more points on every side. */
export const withMargin = ({ plane, camera, size }: Viewport, margin: number): Viewport => ({
  plane,
  camera: { scale: camera.scale, x: camera.x + margin, y: camera.y + margin },
  size: { width: size.width + 2 * margin, height: size.height + 2 * margin },
});

/** Null where it is out of view. */
export function pointOf({ plane, camera, size }: Viewport, position: Position): Point | null {
  const onPlane = plane.project(position);
  if (!onPlane) return null;
  const [x, y] = toScreen(camera, onPlane);
  return x >= 0 && x <= size.width && y >= 0 && y <= size.height ? [x, y] : null;
}

export const positionAt = ({ plane, camera }: Viewport, point: Point): Position | null =>
  plane.invert(toPlane(camera, point));

const SAMPLES = [0, 0.25, 0.5, 0.75, 1];

/** Holds everything in view, and a little more. */
export function visibleBounds(viewport: Viewport): Bounds {
  const { width, height } = viewport.size;
  const positions: Position[] = [];
  for (const across of SAMPLES) {
    for (const down of SAMPLES) {
      const position = positionAt(viewport, [across * width, down * height]);
      if (!position) return WHOLE_EARTH;
      positions.push(position);
    }
  }
  const poles = [90, -90].map((lat) => ({ lat, lon: 0 })).filter((pole) => pointOf(viewport, pole));
  const bounds = boundsAround([...positions, ...poles]);
  return widen(bounds, (bounds.north - bounds.south) / 10, poles.length > 0 ? 180 : degreesWide(bounds) / 10);
}
