import fc from 'fast-check';
import { plot, sampleAt } from './plot';

const BOX = { left: 40, top: 10, right: 340, bottom: 150 };
const year = (number) => Date.UTC(number, 0, 1);
const steps = (samples, more = {}) =>
  plot({ shape: 'steps', samples, to: year(2027), leastSpan: 1, ...more }, BOX, 50);
const inBox = ({ x, y }) => x >= BOX.left && x <= BOX.right && y >= BOX.top && y <= BOX.bottom;

test('time runs evenly, however unevenly the records came', () => {
  const { at } = steps([2017, 2018, 2026].map((each, value) => ({ time: year(each), value })));
  expect((at(2).x - at(1).x) / (at(1).x - at(0).x)).toBeCloseTo(8, 1);
});

test('one record, or equal ones, draw a level line to the present, clear of the edges', () => {
  for (const years of [[2027], [2020], [2020, 2020, 2024]]) {
    const drawn = steps(years.map((each) => ({ time: year(each), value: 40 })));
    const { y } = drawn.at(0);
    expect(drawn.line.endsWith(`${BOX.right},${y}`)).toBe(true);
    expect(Math.abs(y - 80)).toBeLessThan(20);
    expect(drawn.valueTicks.length).toBeGreaterThan(1);
    expect(drawn.timeTicks.length).toBeGreaterThan(1);
  }
});

test('the axis stops at the pole', () => {
  const { valueTicks } = steps([{ time: year(2020), value: 90 }], { limits: [-90, 90] });
  expect(Math.max(...valueTicks.map(({ value }) => value))).toBe(90);
});

test('a bar below sea level hangs from it', () => {
  const samples = [-430, 2000].map((value, index) => ({ time: year(2020 + index), value }));
  const { at, valueTicks } = steps(samples, { shape: 'bars', fromZero: true });
  const seaLevel = valueTicks.find(({ value }) => value === 0).y;
  expect((at(0).y - seaLevel) / (seaLevel - at(1).y)).toBeCloseTo(430 / 2000);
});

test('10,000 steps draw in a few hundred corners, and end at the record', () => {
  const samples = Array.from({ length: 10_000 }, (_, index) => ({
    time: year(2017) + index * 3e7,
    value: index,
  }));
  const drawn = steps(samples);
  expect(drawn.line.split('L').length).toBeLessThan(2 * 300 + 10);
  expect(drawn.marks.length).toBeLessThan(50);
  expect(sampleAt(drawn, BOX.right, BOX.top)).toBe(9999);
});

test('thinning bars keeps the one high day among thousands', () => {
  const samples = Array.from({ length: 3650 }, (_, day) => ({
    time: year(2017) + day * 864e5,
    value: day === 1234 ? 5895 : 100,
  }));
  const drawn = steps(samples, { shape: 'bars', fromZero: true });
  expect(drawn.marks.length).toBeLessThanOrEqual(301);
  expect(sampleAt(drawn, drawn.at(1234).x + 9, BOX.top)).toBe(1234);
});

test('any series stays in its box, with labels apart, and a touch on a dot picks it', () => {
  const sample = fc.record({
    time: fc.integer({ min: year(1950), max: year(2027) }),
    value: fc.integer({ min: -45_000, max: 900_000 }).map((value) => value / 100),
  });
  fc.assert(
    fc.property(fc.array(sample, { minLength: 1, maxLength: 60 }), fc.boolean(), (samples, bars) => {
      samples.sort((a, b) => a.time - b.time);
      const drawn = steps(samples, bars ? { shape: 'bars', fromZero: true } : {});
      expect(samples.every((_, index) => inBox(drawn.at(index)))).toBe(true);
      expect(drawn.line + drawn.area).not.toContain('NaN');
      expect(drawn.timeTicks.slice(1).every(({ x }, index) => x - drawn.timeTicks[index].x > 37)).toBe(true);
      expect(drawn.marks.every(({ x, y, index }) => sampleAt(drawn, x, y) === index)).toBe(true);
    }),
    { seed: 4 },
  );
});
