export type Point = readonly [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Takes a point of the flattened Earth to the screen: first scale, then move. */
export interface Camera {
  scale: number;
  x: number;
  y: number;
}

/** Where a camera may go. */
export interface Limits {
  size: Size;
  extent: Box;
  minScale: number;
  maxScale: number;
}

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const toScreen = ({ scale, x, y }: Camera, point: Point): Point => [
  point[0] * scale + x,
  point[1] * scale + y,
];

export const toPlane = ({ scale, x, y }: Camera, point: Point): Point => [
  (point[0] - x) / scale,
  (point[1] - y) / scale,
];

export function boxAround(points: readonly Point[]): Box {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

export const cornersOf = (box: Box): Point[] => [
  [box.left, box.top],
  [box.right, box.bottom],
];

export const squareAt = ([x, y]: Point, radius: number): Box => ({
  left: x - radius,
  top: y - radius,
  right: x + radius,
  bottom: y + radius,
});

export const overlap = (a: Box, b: Box): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

/** The part of the plane that fills the screen. */
export const visibleBox = (camera: Camera, size: Size): Box =>
  boxAround([toPlane(camera, [0, 0]), toPlane(camera, [size.width, size.height])]);

/** The closest camera, up to `maxScale`, that shows the whole box with `padding` points to spare. */
export function fit(box: Box, size: Size, padding: number, maxScale = Infinity): Camera {
  const room = (length: number): number => Math.max(length - 2 * padding, length / 2);
  const scale = Math.min(
    maxScale,
    room(size.width) / (box.right - box.left),
    room(size.height) / (box.bottom - box.top),
  );
  return {
    scale,
    x: (size.width - (box.left + box.right) * scale) / 2,
    y: (size.height - (box.top + box.bottom) * scale) / 2,
  };
}

/** Along one axis: centres what is smaller than the screen, and lets no edge of anything larger come inside it. */
function confineAxis(offset: number, from: number, to: number, length: number): number {
  return to - from <= length ? (length - from - to) / 2 : clamp(offset, length - to, -from);
}

export function confine({ scale, x, y }: Camera, { extent, size }: Pick<Limits, 'extent' | 'size'>): Camera {
  return {
    scale,
    x: confineAxis(x, extent.left * scale, extent.right * scale, size.width),
    y: confineAxis(y, extent.top * scale, extent.bottom * scale, size.height),
  };
}

export const pan = (camera: Camera, [dx, dy]: Point, limits: Limits): Camera =>
  confine({ scale: camera.scale, x: camera.x + dx, y: camera.y + dy }, limits);

/** What lies under `anchor` stays under it, as far as the limits allow. */
export function zoom(camera: Camera, factor: number, anchor: Point, limits: Limits): Camera {
  const scale = clamp(camera.scale * factor, limits.minScale, limits.maxScale);
  const [x, y] = toPlane(camera, anchor);
  return confine({ scale, x: anchor[0] - x * scale, y: anchor[1] - y * scale }, limits);
}

/** Mixing all three numbers alike keeps the anchor of a zoom still all the way. */
export const between = (from: Camera, to: Camera, fraction: number): Camera => ({
  scale: from.scale * (1 - fraction) + to.scale * fraction,
  x: from.x * (1 - fraction) + to.x * fraction,
  y: from.y * (1 - fraction) + to.y * fraction,
});
