import { createSteering, MARGIN } from './steering';

const size = { width: 400, height: 200 };
const limits = {
  size,
  extent: { left: -9000, top: -9000, right: 9000, bottom: 9000 },
  minScale: 0.25,
  maxScale: 8,
};

function start() {
  const listener = { move: jest.fn(), redraw: jest.fn() };
  return { ...listener, steering: createSteering({ scale: 1, x: 0, y: 0 }, limits, listener) };
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(Date.now()), 16);
  globalThis.cancelAnimationFrame = (frame) => clearTimeout(frame);
});

test('a drag moves the drawing for every frame, and draws again only at rest', () => {
  const { steering, move, redraw } = start();
  for (let frame = 0; frame < 60; frame++) {
    steering.drag([2, 0]);
    jest.advanceTimersByTime(16);
  }
  expect([move.mock.calls.length, redraw.mock.calls.length]).toEqual([60, 0]);
  jest.runAllTimers();
  expect(redraw.mock.calls).toEqual([[{ scale: 1, x: 120, y: 0 }]]);
});

test('it draws again before a drag or a pinch can show the edge of the drawing', () => {
  const { steering, redraw } = start();
  steering.drag([0, -MARGIN - 1]);
  steering.stretch(0.5, [200, 100]);
  expect(redraw).toHaveBeenCalledTimes(2);
});

test('a flick coasts on, and quick presses of a zoom button add up', () => {
  const { steering, redraw } = start();
  steering.release([1000, 0]);
  jest.runAllTimers();
  expect(steering.camera().x).toBeGreaterThan(50);
  steering.step(2);
  jest.advanceTimersByTime(50);
  steering.step(2);
  jest.runAllTimers();
  expect(redraw).toHaveBeenLastCalledWith(expect.objectContaining({ scale: 4 }));
});

test('at its widest it hands the wheel back to the page', () => {
  const { steering } = start();
  expect([steering.stretch(0.1, [0, 0]), steering.stretch(0.9, [0, 0])]).toEqual([true, false]);
});
