import fc from 'fast-check';
import { mergeFix } from './merge-fix';

// A stamp stands for one write, so it decides the rest of the entry.
const copy = fc
  .record({
    stamp: fc.constantFrom('1', '2', '3'),
    accuracyM: fc.constantFrom(null, 5, 50),
    altitudeM: fc.constantFrom(null, 0, 100),
    flight: fc.boolean(),
    takenAt: fc.constantFrom(0, 400),
  })
  .map((fix) => ({
    lat: 1,
    lon: 2,
    sequence: 0,
    utcOffsetMin: 0,
    verticalAccuracyM: null,
    speedMps: null,
    ...fix,
    deleted: fix.stamp === '2',
  }));

test('copies of a fix join to the latest entry and the best measurement, in any order', () => {
  const property = fc.property(copy, copy, copy, (a, b, c) => {
    const merged = mergeFix(mergeFix(a, b), c);
    expect(mergeFix(mergeFix(c, b), a)).toEqual(merged);
    expect(mergeFix(b, mergeFix(a, c))).toEqual(merged);
    expect(mergeFix(merged, b)).toBe(merged);
    expect(merged.stamp).toBe([a, b, c].map(({ stamp }) => stamp).sort()[2]);
    expect(merged.accuracyM ?? Infinity).toBe(
      Math.min(...[a, b, c].map(({ accuracyM }) => accuracyM ?? Infinity)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
