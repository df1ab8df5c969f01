import fc from 'fast-check';
import { touches } from '../bounds';
import { alongGreatCircles } from '../lines';
import { openingViewport, pointOf, positionAt, visibleBounds } from './viewport';

const size = { width: 360, height: 260 };
const position = fc.record({
  lat: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
  lon: fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10),
});
const around = (points, spanKm = 300) => openingViewport({ projection: 'globe', points, spanKm }, size);

test('any two places, and the way between them, open in view', () => {
  fc.assert(
    fc.property(position, position, (home, spot) => {
      const way = alongGreatCircles([home, spot]);
      const viewport = around(way);
      return way.every((each) => pointOf(viewport, each) !== null);
    }),
    {
      seed: 3,
      examples: [
        [
          { lat: 40, lon: -3 },
          { lat: -40, lon: 177 },
        ],
      ],
    },
  );
});

test('neighbours across the antimeridian are framed closely, west on the left', () => {
  const [suva, tonga] = [
    { lat: -18.1, lon: 178.4 },
    { lat: -21.1, lon: -175.2 },
  ];
  const viewport = around([suva, tonga]);
  expect(pointOf(viewport, tonga)[0] - pointOf(viewport, suva)[0]).toBeGreaterThan(250);
});

test('nothing in view is culled, at the poles and the antimeridian as anywhere', () => {
  const point = fc.tuple(fc.integer({ min: 0, max: 360 }), fc.integer({ min: 0, max: 260 }));
  fc.assert(
    fc.property(position, fc.constantFrom(60, 900, 5000), point, (centre, spanKm, at) => {
      const viewport = around([centre], spanKm);
      const { lat, lon } = positionAt(viewport, at);
      return touches(visibleBounds(viewport), { south: lat, north: lat, west: lon, east: lon });
    }),
    { seed: 5, numRuns: 600 },
  );
});

test('a tap beside the Earth is nowhere', () => {
  const world = openingViewport({ projection: 'world', points: [] }, size);
  expect(positionAt(world, [180, 130])).toEqual({ lat: expect.closeTo(0), lon: expect.closeTo(0) });
  expect(positionAt(world, [4, 50])).toBeNull();
  expect(positionAt(world, [180, 2])).toBeNull();
});

test('the map of the states holds Alaska and Hawaii, and a tap on either finds it', () => {
  const usa = openingViewport({ projection: 'usa', points: [] }, size);
  for (const [lat, lon] of [
    [61.2, -149.9],
    [21.3, -157.9],
    [44.8, -67],
    [24.6, -81.8],
    [48.4, -124.7],
  ]) {
    expect(positionAt(usa, pointOf(usa, { lat, lon }))).toEqual({
      lat: expect.closeTo(lat),
      lon: expect.closeTo(lon),
    });
  }
});
