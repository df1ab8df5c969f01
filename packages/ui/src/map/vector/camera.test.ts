import fc from 'fast-check';
import { between, fit, pan, toPlane, toScreen, visibleBox, zoom } from './camera';

const size = { width: 400, height: 200 };
const extent = { left: -1000, top: -500, right: 1000, bottom: 500 };
const whole = fit(extent, size, 0);
const limits = { size, extent, minScale: whole.scale, maxScale: 5 };

test('fits a box in the middle, and a single point at the closest scale', () => {
  expect(visibleBox(whole, size)).toEqual(extent);
  const camera = fit({ left: 7, top: 9, right: 7, bottom: 9 }, size, 30, 2);
  expect([camera.scale, toScreen(camera, [7, 9])]).toEqual([2, [200, 100]]);
});

test('what is under the fingers stays there all through a zoom', () => {
  const closer = zoom(whole, 4, [310, 60], limits);
  for (const fraction of [0.3, 1]) {
    const [x, y] = toScreen(between(whole, closer, fraction), toPlane(whole, [310, 60]));
    expect([x, y]).toEqual([expect.closeTo(310), expect.closeTo(60)]);
  }
});

test('no run of gestures loses the map', () => {
  const point = fc.tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -900, max: 900 }));
  const gesture = fc.tuple(fc.constantFrom(null, 0.1, 0.5, 2, 30), point);
  fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      const camera = gestures.reduce(
        (from, [factor, at]) => (factor ? zoom(from, factor, at, limits) : pan(from, at, limits)),
        whole,
      );
      const view = visibleBox(camera, size);
      expect(camera.scale).toBeLessThanOrEqual(5);
      expect(Math.max(-view.left, view.right, -2 * view.top, 2 * view.bottom)).toBeLessThan(1000.001);
    }),
    { seed: 1 },
  );
});
