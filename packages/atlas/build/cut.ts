import ClipperLib from 'clipper-lib';
import { SHAPE_UNITS_PER_DEGREE as UNITS } from '../src/shapes-format';
import { box, simplifyLine, type Polygon, type Ring } from './geometry';

function toPath(ring: Ring): ClipperLib.Path {
  return ring.map(([lon, lat]) => ({ X: Math.round(lon * UNITS), Y: Math.round(lat * UNITS) }));
}

function toRing(path: ClipperLib.Path): Ring {
  return path.map(({ X, Y }) => [X / UNITS, Y / UNITS]);
}

/** The parts of a polygon on one side of a ring. */
export function cut(polygon: Polygon, ring: Ring, side: 'inside' | 'outside'): Polygon[] {
  const clipper = new ClipperLib.Clipper();
  // Neighbours are later joined along the points that they share.
  clipper.PreserveCollinear = true;
  clipper.AddPaths(polygon.map(toPath), ClipperLib.PolyType.ptSubject, true);
  clipper.AddPath(toPath(ring), ClipperLib.PolyType.ptClip, true);
  const tree = new ClipperLib.PolyTree();
  clipper.Execute(
    side === 'inside' ? ClipperLib.ClipType.ctIntersection : ClipperLib.ClipType.ctDifference,
    tree,
  );
  return ClipperLib.JS.PolyTreeToExPolygons(tree).map(({ outer, holes }) =>
    [outer, ...holes].map((path) => toRing([...path, path[0]])),
  );
}

/** Lets longitudes run past ±180° so that no edge jumps. A ring around the South Pole is closed through it. */
function unwrap(ring: Ring): Ring {
  let previous = ring[0][0];
  const path = ring.map(([lon, lat]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
  const [start] = path;
  return Math.abs(previous - start[0]) < 180 ? path : [...path, [previous, -90], [start[0], -90], start];
}

/** Turns a polygon on the sphere into flat ones between −180° and 180°, on the grid of shapes.bin. */
export function flatten(polygon: Polygon): Polygon[] {
  const jumps = polygon.some((ring) =>
    ring.some(([lon], index) => index > 0 && Math.abs(lon - ring[index - 1][0]) > 180),
  );
  if (!jumps) return [polygon.map((ring) => toRing(toPath(ring)))];
  // Starting at the antimeridian keeps Antarctica in one piece.
  const rings = polygon.map((ring) => {
    const westmost = ring.reduce((best, point, index) => (point[0] < ring[best][0] ? index : best), 0);
    return unwrap([...ring.slice(westmost, -1), ...ring.slice(0, westmost + 1)]);
  });
  return [-360, 0, 360].flatMap((shift) =>
    cut(
      rings.map((ring) => ring.map(([lon, lat]) => [lon + shift, lat])),
      box(-180, -90, 180, 90),
      'inside',
    ),
  );
}

/** The polygons with a margin of so many degrees around them, and without holes. */
export function widen(polygons: Polygon[], degrees: number): Polygon[] {
  const offset = new ClipperLib.ClipperOffset();
  const shores = polygons.map(([outer]) => toPath(simplifyLine(outer, degrees / 6)));
  offset.AddPaths(shores, ClipperLib.JoinType.jtSquare, ClipperLib.EndType.etClosedLine);
  const tree = new ClipperLib.PolyTree();
  offset.Execute(tree, degrees * UNITS);
  return tree.Childs().map((outer) => [toRing([...outer.Contour(), outer.Contour()[0]])]);
}
