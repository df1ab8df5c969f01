import fc from 'fast-check';
import { boxAround } from './camera';
import { trace } from './trace';

const camera = { scale: 1, x: 0, y: 0 };
const size = { width: 100, height: 100 };
const outlineOf = (points) => ({ points: points.flat(), ...boxAround(points) });
const draw = (points, view = camera) => {
  const numbers =
    trace([outlineOf(points)], view, size, { closed: true, detail: 0.9 }).match(/[-\d.]+/g) ?? [];
  return numbers.flatMap((x, index) => (index % 2 ? [] : [[Number(x), Number(numbers[index + 1])]]));
};
const holds = (ring, x, y) =>
  ring.filter(([ax, ay], index) => {
    const [bx, by] = ring[(index + 1) % ring.length];
    return ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax);
  }).length %
    2 ===
  1;
const circle = Array.from({ length: 50_000 }, (_, index) => {
  const angle = (index / 50_000) * 2 * Math.PI;
  return [50 + 40 * Math.cos(angle), 50 + 40 * Math.sin(angle)];
});

test('a path grows with the screen, not with the shape', () => {
  expect(draw(circle).length).toBeLessThan(300);
  expect(draw(circle, { scale: 100, x: -8950, y: -4950 }).length).toBeLessThan(150);
  expect(draw(circle, { scale: 1, x: 500, y: 0 })).toEqual([]);
});

test('short cuts out of view never change what is filled in view', () => {
  const coordinate = fc.integer({ min: -300, max: 400 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 40, size: 'max' }),
      (ring) => {
        const drawn = draw(ring);
        const probes = [3.137, 41.271, 96.419].flatMap((x) => [2.513, 57.731, 98.317].map((y) => [x, y]));
        return probes.every(([x, y]) => holds(drawn, x, y) === holds(ring, x, y));
      },
    ),
    { seed: 2, numRuns: 400 },
  );
});
