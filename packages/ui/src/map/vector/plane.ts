import type { Bounds } from '@milestones/atlas/atlas';
import { distanceKm, EARTH_RADIUS_KM, KM_PER_DEGREE, type Position } from '@milestones/atlas/distance';
import {
  geoAlbersUsa,
  geoNaturalEarth1,
  geoOrthographic,
  geoPath,
  geoStream,
  type GeoPermissibleObjects,
  type GeoProjection,
} from 'd3-geo';
import { lonLat, touches } from '../bounds';
import type { Box, Camera, Point, Size } from './camera';
import type { Part } from './parts';

/** A projected ring or line: x, y, x, y, … and the box around them. */
export interface Outline extends Box {
  points: number[];
}

/** The Earth flattened one way, in kilometres. Each shape is projected the first time that it is seen, and kept. */
export interface Plane {
  extent: Box;
  /** Null for what the plane does not show, such as the far side of a globe. */
  project(position: Position): Point | null;
  /** Null off the edge of the Earth. */
  invert(point: Point): Position | null;
  outlines(part: Part): Outline[];
  /** SVG path data for things of few points that must stay smooth at any zoom: the horizon, the graticule, routes. */
  curves(camera: Camera, size: Size): (object: GeoPermissibleObjects) => string;
  /** Where on the screen such a curve runs. */
  follow(line: readonly Position[], camera: Camera, size: Size): Outline[];
}

const nothing = (): void => undefined;

function flatten(object: GeoPermissibleObjects, projection: GeoProjection): Outline[] {
  const outlines: Outline[] = [];
  const begin = (): Outline => ({
    points: [],
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  });
  let outline = begin();
  const sink = {
    point(x: number, y: number): void {
      if (outline.points.push(x, y) === 2) outlines.push(outline);
      if (x < outline.left) outline.left = x;
      if (x > outline.right) outline.right = x;
      if (y < outline.top) outline.top = y;
      if (y > outline.bottom) outline.bottom = y;
    },
    lineEnd(): void {
      outline = begin();
    },
    lineStart: nothing,
    polygonStart: nothing,
    polygonEnd: nothing,
  };
  geoStream(object, projection.stream(sink));
  return outlines;
}

/** `isClear` says of a shape's bounds that it cannot reach the edge of the plane. */
function createPlane(create: () => GeoProjection, extent: Box, isClear?: (bounds: Bounds) => boolean): Plane {
  // Shapes have points enough of their own, so resampling them would only cost time.
  const flat = (): GeoProjection => create().scale(EARTH_RADIUS_KM).translate([0, 0]).precision(0);
  const projection = flat();
  // Looking for where to cut a shape takes longer than projecting it.
  const uncut = isClear ? flat().preclip((stream) => stream) : projection;
  const projected = new WeakMap<Part, Outline[]>();

  function project(position: Position): Point | null {
    const [found] = flatten({ type: 'Point', coordinates: lonLat(position) }, projection);
    return found ? [found.left, found.top] : null;
  }

  const onScreen = ({ scale, x, y }: Camera, { width, height }: Size): GeoProjection =>
    create()
      .scale(EARTH_RADIUS_KM * scale)
      .translate([x, y])
      .precision(0.2)
      .clipExtent([
        [-8, -8],
        [width + 8, height + 8],
      ]);

  return {
    extent,
    project,
    invert([x, y]) {
      const [lon, lat] = projection.invert?.([x, y]) ?? [NaN, NaN];
      // d3 gives an answer off the edge too, but not one that leads back to the point.
      const back = Math.abs(lat) <= 90 ? project({ lat, lon }) : null;
      return back && Math.hypot(back[0] - x, back[1] - y) < 1 ? { lat, lon } : null;
    },
    outlines(part) {
      let outlines = projected.get(part);
      if (!outlines) {
        outlines = flatten(part.geometry, isClear?.(part.bounds) ? uncut : projection);
        projected.set(part, outlines);
      }
      return outlines;
    },
    curves(camera, size) {
      const path = geoPath(onScreen(camera, size)).digits(1);
      return (object) => path(object) ?? '';
    },
    follow: (line, camera, size) =>
      flatten({ type: 'LineString', coordinates: line.map(lonLat) }, onScreen(camera, size)),
  };
}

/** Enough for every map of a few screens. */
const PLANES_KEPT = 24;
const planes = new Map<string, Plane>();

function kept(key: string, create: () => Plane): Plane {
  const plane = planes.get(key) ?? create();
  planes.delete(key);
  planes.set(key, plane);
  if (planes.size > PLANES_KEPT) planes.delete([...planes.keys()][0]);
  return plane;
}

const radii = (left: number, top: number, right: number, bottom: number): Box => ({
  left: left * EARTH_RADIUS_KM,
  top: top * EARTH_RADIUS_KM,
  right: right * EARTH_RADIUS_KM,
  bottom: bottom * EARTH_RADIUS_KM,
});

/** The whole world in the Natural Earth projection. */
export function worldPlane(middleLon = 0): Plane {
  const lon = Math.round(middleLon);
  const edge = lon > 0 ? lon - 180 : lon + 180;
  const isClear = (bounds: Bounds): boolean =>
    lon === 0 || !touches({ south: -90, west: edge, north: 90, east: edge }, bounds);
  return kept(`world ${lon}`, () =>
    createPlane(() => geoNaturalEarth1().rotate([-lon, 0]), radii(-2.736, -1.423, 2.736, 1.423), isClear),
  );
}

/** The Earth seen from above a place: true shapes there, at a pole or on the antimeridian as anywhere. */
export function globePlane(centre: Position): Plane {
  const [lon, lat] = lonLat(centre).map(Math.round);
  const isClear = ({ south, west, north, east }: Bounds): boolean =>
    [south, north].every((y) =>
      [west, (west + east) / 2, east].every((x) => distanceKm(lat, lon, y, x) < 85 * KM_PER_DEGREE),
    ) && east - west <= 180;
  return kept(`globe ${lon} ${lat}`, () =>
    createPlane(() => geoOrthographic().rotate([-lon, -lat]), radii(-1, -1, 1, 1), isClear),
  );
}

/** The United States with Alaska and Hawaii as insets, across which no curve could run. Florida is kept clear of the zoom buttons. */
export const usaPlane = (): Plane =>
  kept('usa', () => ({
    ...createPlane(geoAlbersUsa, radii(-0.385, -0.226, 0.362, 0.285)),
    curves: () => () => '',
  }));
