import type { Bounds, Part } from '@milestones/atlas/atlas';
import { EARTH_RADIUS_KM, type Position } from '@milestones/atlas/distance';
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

/** Null for a point that the plane does not show. */
type Place = (lonLat: [number, number]) => Point | null;

const RADIANS = Math.PI / 180;

const nothing = (): void => undefined;

const begin = (): Outline => ({
  points: [],
  left: Infinity,
  top: Infinity,
  right: -Infinity,
  bottom: -Infinity,
});

function extend(outline: Outline, x: number, y: number): void {
  outline.points.push(x, y);
  if (x < outline.left) outline.left = x;
  if (x > outline.right) outline.right = x;
  if (y < outline.top) outline.top = y;
  if (y > outline.bottom) outline.bottom = y;
}

/** Cuts the object wherever it reaches the edge of the projection. */
function flatten(object: GeoPermissibleObjects, projection: GeoProjection): Outline[] {
  const outlines: Outline[] = [];
  const sink = {
    lineStart: () => outlines.push(begin()),
    point: (x: number, y: number) => extend(outlines[outlines.length - 1], x, y),
    lineEnd: nothing,
    polygonStart: nothing,
    polygonEnd: nothing,
  };
  geoStream(object, projection.stream(sink));
  return outlines.filter(({ points }) => points.length > 0);
}

/** Several times quicker, since it looks for nowhere to cut. Null if some of the part is not shown. */
function flattenWhole({ geometry }: Part, place: Place): Outline[] | null {
  const outlines: Outline[] = [];
  for (const line of geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates]) {
    const outline = begin();
    for (let i = 0; i < line.length; i++) {
      const point = place(line[i] as [number, number]);
      if (!point) return null;
      extend(outline, point[0], point[1]);
    }
    outlines.push(outline);
  }
  return outlines;
}

interface PlaneOptions {
  extent: Box;
  /** Gives what the projection would, sooner. */
  place?: Place;
  /** Whether a shape within these bounds may need cutting, though every point of it is shown. */
  mayCut?: (bounds: Bounds) => boolean;
}

function createPlane(create: () => GeoProjection, options: PlaneOptions): Plane {
  // Shapes have points enough of their own, so resampling them would only cost time.
  const projection = create().scale(EARTH_RADIUS_KM).translate([0, 0]).precision(0);
  const { extent, place = projection, mayCut } = options;
  const projected = new WeakMap<Part, Outline[]>();
  const project = (position: Position): Point | null => place(lonLat(position));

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
        outlines =
          (mayCut?.(part.bounds) ? null : flattenWhole(part, place)) ?? flatten(part.geometry, projection);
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
  return kept(`world ${lon}`, () =>
    createPlane(() => geoNaturalEarth1().rotate([-lon, 0]), {
      extent: radii(-2.736, -1.423, 2.736, 1.423),
      mayCut: (bounds) => lon !== 0 && touches({ south: -90, west: edge, north: 90, east: edge }, bounds),
    }),
  );
}

/** The orthographic projection, with half the trigonometry that d3 spends on turning the globe first. */
function seenFromAbove(centreLon: number, centreLat: number): Place {
  const [sinCentre, cosCentre] = [Math.sin(centreLat * RADIANS), Math.cos(centreLat * RADIANS)];
  return (point) => {
    const lon = (point[0] - centreLon) * RADIANS;
    const north = EARTH_RADIUS_KM * Math.sin(point[1] * RADIANS);
    const fromAxis = EARTH_RADIUS_KM * Math.cos(point[1] * RADIANS);
    const forward = fromAxis * Math.cos(lon);
    if (sinCentre * north + cosCentre * forward < 0) return null;
    return [fromAxis * Math.sin(lon), sinCentre * forward - cosCentre * north];
  };
}

/** The Earth seen from above a place: true shapes there, at a pole or on the antimeridian as anywhere. */
export function globePlane(centre: Position): Plane {
  const [lon, lat] = lonLat(centre).map(Math.round);
  return kept(`globe ${lon} ${lat}`, () =>
    createPlane(() => geoOrthographic().rotate([-lon, -lat]), {
      extent: radii(-1, -1, 1, 1),
      place: seenFromAbove(lon, lat),
    }),
  );
}

/** The United States with Alaska and Hawaii as insets, across which no curve could run. Florida is kept clear of the zoom buttons. */
export const usaPlane = (): Plane =>
  kept('usa', () => ({
    ...createPlane(geoAlbersUsa, { extent: radii(-0.385, -0.226, 0.362, 0.285) }),
    curves: () => () => '',
  }));
