import type { Bounds, Part, Scenery, Shape } from '@milestones/atlas/atlas';
import { KM_PER_DEGREE } from '@milestones/atlas/distance';
import { geoGraticule } from 'd3-geo';
import type { MultiLineString } from 'geojson';
import { degreesWide, touches } from '../bounds';
import { worldPlane, type Outline } from './plane';
import { trace } from './trace';
import { visibleBounds, type Viewport } from './viewport';

export interface Geography {
  shapes: readonly Shape[];
  scenery: Scenery | null;
}

/** The base map of one view, as SVG path data. */
export interface Ground {
  /** Empty where the sea fills the view. */
  horizon: string;
  graticule: string;
  /** A `seamed` one is cut at ±180° in the middle of the map, and wants filling again to hide the cut. */
  regions: { code: string; path: string; outlines: Outline[]; seamed: boolean }[];
  land: string;
  /** The land in fewer points, for the wide stroke that lies under it. */
  shallows: string;
  lakes: string;
  rivers: string;
  stateLines: string;
}

/** Kilometres to the point below which each is worth drawing. */
const SHOWN_BELOW = { stateLines: 24, rivers: 16 };
const GRATICULE_STEPS = [0.5, 1, 2, 5, 10, 15];
const GRATICULE_GAP = 56;

function graticuleOf(view: Bounds, scale: number): MultiLineString {
  const stepFor = (kmPerDegree: number): number =>
    GRATICULE_STEPS.find((step) => step * kmPerDegree * scale >= GRATICULE_GAP) ?? 30;
  const middle = ((view.south + view.north) / 2) * (Math.PI / 180);
  const step: [number, number] = [stepFor(KM_PER_DEGREE * Math.cos(middle)), stepFor(KM_PER_DEGREE)];
  return geoGraticule()
    .extent([
      [view.west, view.south + 1e-6],
      [view.west + degreesWide(view), view.north - 1e-6],
    ])
    .stepMinor(step)
    .precision(Math.min(3, step[0] / 2))();
}

export function drawGround(viewport: Viewport, { shapes, scenery }: Geography): Ground {
  const { plane, camera, size } = viewport;
  const view = visibleBounds(viewport);
  const curve = plane.curves(camera, size);

  const outlinesOf = (parts: readonly Part[]): Outline[] =>
    parts.flatMap((part) => (touches(view, part.bounds) ? plane.outlines(part) : []));
  const area = (outlines: Outline[], detail = 0.9): string =>
    trace(outlines, camera, size, { closed: true, detail });
  const lines = (name: keyof typeof SHOWN_BELOW): string =>
    scenery && 1 / camera.scale < SHOWN_BELOW[name]
      ? trace(outlinesOf(scenery[name]), camera, size, { closed: false, detail: 1.2 })
      : '';

  const seamShows = plane !== worldPlane() && view.west + degreesWide(view) >= 180;
  const regions = shapes
    .filter((shape) => touches(view, shape.bounds))
    .map((shape) => {
      const outlines = outlinesOf(shape.parts);
      return {
        code: shape.code,
        outlines,
        path: area(outlines),
        seamed: seamShows && shape.bounds.east === 180,
      };
    })
    .filter(({ path }) => path);

  return {
    horizon: view.south === -90 && view.north === 90 ? curve({ type: 'Sphere' }) : '',
    graticule: curve(graticuleOf(view, camera.scale)),
    regions,
    land: regions.map(({ path }) => path).join(''),
    shallows: area(
      regions.flatMap(({ outlines }) => outlines),
      2.5,
    ),
    lakes: scenery ? area(outlinesOf(scenery.lakes), 1.2) : '',
    rivers: lines('rivers'),
    stateLines: lines('stateLines'),
  };
}
