import { between, pan, toScreen, visibleBox, zoom, type Camera, type Limits, type Point } from './camera';

/** How far a drawing reaches beyond the view on every side, so that a drag has something to pull in. */
export const MARGIN = 128;
/** A drawing stretched by more than this is too blurred to keep. */
const MAX_STRETCH = 2.2;
const GLIDE_MS = 260;
/** A flick carries on for as far as the finger would have gone in this many seconds. */
const COAST_S = 0.09;
/** A wheel has no end of its own, so this long a pause counts as one. */
const REST_MS = 140;

interface Listener {
  /** Called for every frame, and so must only move the drawing that is there. */
  move(camera: Camera): void;
  /** Called on coming to rest, and sooner if the drawing no longer covers the view. */
  redraw(camera: Camera): void;
}

export interface Steering {
  camera(): Camera;
  drag(by: Point): void;
  /** False if the map is already as close, or as far out, as it goes. */
  stretch(factor: number, anchor: Point): boolean;
  /** In points a second. */
  release(velocity: Point): void;
  /** Glides closer or farther, about the middle unless given an anchor. */
  step(factor: number, anchor?: Point): void;
  stop(): void;
}

/** Turns gestures into camera moves, and decides when a new drawing is due. */
export function createSteering(opening: Camera, limits: Limits, listener: Listener): Steering {
  const { width, height } = limits.size;
  let camera = opening;
  let drawn = opening;
  /** Where the glide under way will end, so that quick presses of a button add up. */
  let target = opening;
  let frame = 0;
  let rest: ReturnType<typeof setTimeout> | undefined;

  function isCovered(): boolean {
    const view = visibleBox(camera, limits.size);
    const [left, top] = toScreen(drawn, [view.left, view.top]);
    const [right, bottom] = toScreen(drawn, [view.right, view.bottom]);
    return (
      Math.max(-left, -top, right - width, bottom - height) <= MARGIN &&
      camera.scale < drawn.scale * MAX_STRETCH
    );
  }

  function redraw(at: Camera): void {
    if (at.scale !== drawn.scale || at.x !== drawn.x || at.y !== drawn.y) listener.redraw((drawn = at));
  }

  function stop(): void {
    cancelAnimationFrame(frame);
    clearTimeout(rest);
  }

  function jump(to: Camera): void {
    stop();
    listener.move((camera = target = to));
    if (isCovered()) rest = setTimeout(() => redraw(to), REST_MS);
    else redraw(to);
  }

  function glide(to: Camera): void {
    stop();
    const from = camera;
    target = to;
    // The wider view holds all that a glide outwards passes over, so one drawing does for the whole way.
    if (to.scale < from.scale) redraw(to);
    let started: number | undefined;
    frame = requestAnimationFrame(function advance(now: number): void {
      const fraction = Math.min(1, (now - (started ??= now - 16)) / GLIDE_MS);
      listener.move((camera = between(from, to, 1 - (1 - fraction) ** 3)));
      if (fraction === 1 || !isCovered()) redraw(camera);
      if (fraction < 1) frame = requestAnimationFrame(advance);
    });
  }

  return {
    camera: () => camera,
    drag: (by) => jump(pan(camera, by, limits)),
    stretch(factor, anchor) {
      const { scale } = camera;
      jump(zoom(camera, factor, anchor, limits));
      return camera.scale !== scale;
    },
    release: ([x, y]) => glide(pan(camera, [x * COAST_S, y * COAST_S], limits)),
    step: (factor, anchor = [width / 2, height / 2]) => glide(zoom(target, factor, anchor, limits)),
    stop,
  };
}
