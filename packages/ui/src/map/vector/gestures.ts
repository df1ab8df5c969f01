import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { Point } from './camera';
import type { Steering } from './steering';

const DOUBLE_TAP_MS = 220;
const TAP_SLOP = 10;

/** A map at its widest has nowhere to go up or down, so it leaves those drags to the page. */
export function mapGestures(
  steering: Steering,
  atWidest: boolean,
  onTap: (point: Point) => void,
): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minPointers(atWidest ? 2 : 1)
    // Less than a scroll view waits for, so that the map gets the drag.
    .minDistance(4)
    .onChange(({ changeX, changeY }) => steering.drag([changeX, changeY]))
    .onEnd(({ velocityX, velocityY }) => steering.release([velocityX, velocityY]));

  // A pinch's own focal point is measured from the page in a browser, and from the view on a phone.
  let focus: Point = [0, 0];
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches: [a, b = a] }) => {
      focus = [(a.x + b.x) / 2, (a.y + b.y) / 2];
    })
    .onChange(({ scaleChange }) => steering.stretch(scaleChange, focus));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(3 * TAP_SLOP)
    .onStart(({ x, y }) => steering.step(2, [x, y]));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => onTap([x, y]));

  return Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Exclusive(doubleTap, tap));
}

const ARROWS: Partial<Record<string, Point>> = {
  ArrowLeft: [60, 0],
  ArrowRight: [-60, 0],
  ArrowUp: [0, 60],
  ArrowDown: [0, -60],
};

/** A browser's wheel and arrow keys. Returns a function that stops listening. */
export function listenToDesk(element: HTMLElement, steering: Steering): () => void {
  function onWheel(event: WheelEvent): void {
    const { left, top } = element.getBoundingClientRect();
    // A pinch on a trackpad arrives as a wheel with Control held, in much smaller steps.
    const factor = 2 ** (-event.deltaY * (event.ctrlKey ? 0.02 : 0.004));
    const zoomed = steering.stretch(factor, [event.clientX - left, event.clientY - top]);
    if (zoomed || event.ctrlKey) event.preventDefault();
  }
  function onKey(event: KeyboardEvent): void {
    const by = ARROWS[event.key];
    if (!by) return;
    event.preventDefault();
    steering.drag(by);
  }
  const listening = new AbortController();
  element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
  element.addEventListener('keydown', onKey, { signal: listening.signal });
  return () => listening.abort();
}
