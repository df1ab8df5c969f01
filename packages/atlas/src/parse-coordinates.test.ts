import fc from 'fast-check';
import { parseAngle, parseCoordinates } from './parse-coordinates';

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });

test.each([
  '-33.8575, 151.215',
  '-33.8575,151.215',
  '-33.8575\t151.215',
  '(-33.8575, +151.215)',
  '−33.8575° 151.215°',
  '-33,8575 151,215',
  '-33,8575, 151,215',
  '-33,8575,151,215',
  '-33,8575; 151,215',
  '-33.8575 / 151.215',
  '-33.8575+151.215',
  '33.8575° S, 151.215° E',
  '33.8575s 151.215e',
  'S33.8575 E151.215',
  '33.8575S151.215E',
  '151.215 E, 33.8575 S',
  '33.8575 degrees south, 151.215 degrees east',
  '33°51\'27"S 151°12\'54"E',
  '33° 51′ 27″ S, 151° 12′ 54″ E',
  '33º51’27”S 151º12’54”E',
  "33°51'27''S 151°12'54''E",
  '33 deg 51\' 27.00" S, 151 deg 12\' 54.00" E',
  '33 51 27 S 151 12 54 E',
  '33:51:27S 151:12:54E',
  '-33 51 27, 151 12 54',
  'S 33° 51.450 E 151° 12.900',
  "33°51,45'S 151°12,9'E",
  'Lat: -33.8575, Long: 151.215',
  '(-33.8575, 151.215).',
  'POINT (151.215 -33.8575)',
  'lon=151.215 lat=-33.8575',
  '{"lat": -33.8575, "lng": 151.215}',
  'geo:-33.8575,151.215;u=35',
  'https://www.google.com/maps/@-33.8575,151.215,17z',
  'https://www.google.com/maps/place/Opera/@-33.85,151.2,15z/data=!4m6!3d-33.8575!4d151.215',
  'https://maps.apple.com/?ll=-33.8575%2C151.215&q=Pin',
  'https://www.openstreetmap.org/#map=17/-33.8575/151.215',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual(near(-33.8575, 151.215));
});

test.each([
  ['40, -105', 40, -105],
  ['40 -105', 40, -105],
  ['40,-105', 40, -105],
  ['46,14', 46, 14],
  ['90 S, 0 E', -90, 0],
  ["40°30'N 105°W", 40.5, -105],
])('reads the whole degrees in %s', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
});

test.each([
  '',
  'paris',
  'paris 16',
  '48.8584',
  '48,8584',
  '91, 10',
  '10, 181',
  "48°61'N 2°E",
  '48 N 2 S',
  '-48 N, 2 E',
  "48°51'",
  '48°51\'30"N',
  '1,2,3',
])('reads no position in %j', (text) => expect(parseCoordinates(text)).toBeNull());

test('reads back any position, with points or commas', () => {
  const degrees = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
  const property = fc.property(
    degrees(90),
    degrees(180),
    fc.constantFrom('.', ','),
    fc.constantFrom(' ', ', ', ',', ';'),
    (lat, lon, point, gap) => {
      const text = [lat, lon].map((value) => value.toFixed(5).replace('.', point)).join(gap);
      expect(parseCoordinates(text)).toEqual(near(lat, lon));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('parseAngle reads one coordinate', () => {
  expect(['105°30′ W', '12,5', 'west'].map(parseAngle)).toEqual([-105.5, 12.5, null]);
});
