import { touches } from './bounds';
import { nativeBounds } from './native-bounds';
import { wholeFrame } from './scene';

const around = (...points) =>
  nativeBounds({ projection: 'globe', points: points.map(([lat, lon]) => ({ lat, lon })), spanKm: 300 });
const holds = (bounds, lat, lon) => touches(bounds, { south: lat, north: lat, west: lon, east: lon });

test('the whole world, a pole and a flight to the far side are left to our own map', () => {
  expect(nativeBounds(wholeFrame('country'))).toBeNull();
  expect(around([-90, 0])).toBeNull();
  expect(around([51.5, 0], [-33.9, 151.2])).toBeNull();
});

test('the states open with Alaska, Hawaii and Maine in view', () => {
  const bounds = nativeBounds(wholeFrame('us_state'));
  expect([holds(bounds, 71.3, -156.8), holds(bounds, 19, -155.7), holds(bounds, 44.8, -67)]).toEqual([
    true,
    true,
    true,
  ]);
});

test('a frame across the antimeridian takes the short way', () => {
  const bounds = around([-18.1, 178.4], [-21.1, -175.2]);
  expect([holds(bounds, -20, 180), holds(bounds, -20, 0)]).toEqual([true, false]);
});
