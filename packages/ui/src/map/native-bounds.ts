import type { Bounds } from '@milestones/atlas/atlas';
import { KM_PER_DEGREE } from '@milestones/atlas/distance';
import { boundsAround, centreOf, degreesWide, widen } from './bounds';
import type { MapFrame } from './scene';

/** From Hawaii and Alaska to Maine. */
const UNITED_STATES: Bounds = { south: 17, west: -168, north: 71.5, east: -66 };
/** MapKit zooms out no farther than about this on a phone, and its Mercator has no poles. */
const REACH = { degreesWide: 110, degreesHigh: 80, latitude: 82 };
const PIN_ROOM = 0.15;

/** Where the platform's map opens for a frame, or null if it could not show all of it. */
export function nativeBounds({ projection, points, spanKm = 0 }: MapFrame): Bounds | null {
  if (points.length === 0) return projection === 'usa' ? UNITED_STATES : null;
  const tight = boundsAround(points);
  const least = spanKm / KM_PER_DEGREE;
  const spare = (span: number, atLeast: number): number => Math.max(span * PIN_ROOM, (atLeast - span) / 2);
  const bounds = widen(
    tight,
    spare(tight.north - tight.south, least),
    spare(degreesWide(tight), least / Math.cos((centreOf(tight).lat * Math.PI) / 180)),
  );
  const fits =
    degreesWide(bounds) <= REACH.degreesWide &&
    bounds.north - bounds.south <= REACH.degreesHigh &&
    Math.max(bounds.north, -bounds.south) <= REACH.latitude;
  return fits ? bounds : null;
}
