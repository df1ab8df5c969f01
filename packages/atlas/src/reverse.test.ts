import { createNodeStorage } from '@milestones/test/node/storage';
import fc from 'fast-check';
import { openAtlas } from './open-atlas';

let places, borders;
beforeAll(async () => ({ places, borders } = await openAtlas(createNodeStorage())));

test('names a landmark, with its city', async () => {
  expect(await places.reverse(48.8584, 2.2945)).toEqual({
    lat: 48.8584,
    lon: 2.2945,
    name: 'Tour Eiffel',
    city: 'Paris',
    state: 'Île-de-France',
    country: 'France',
    countryCode: 'FR',
    kind: 'landmark',
    elevationM: null,
  });
});

test.each([
  ['a district', 48.85, 2.265, 'Paris'],
  ['a borough', 40.68, -73.97, 'New York City'],
  ['a ward', 35.69, 139.7, 'Tokyo'],
  ['an outer district', 52.535, 13.2, 'Berlin'],
  ['a town beside a great city', 48.885, 2.27, 'Neuilly-sur-Seine'],
  ['a town inside one', 34.073, -118.4, 'Beverly Hills'],
  ['a town across the river from one', 48.573, 7.8152, 'Kehl'],
  ['an airport', 51.472, -0.488, 'London Heathrow Airport'],
  ['a hike above a village', 46, 7.73, 'Zermatt'],
  ['a park', 44.72, -110.49, 'Yellowstone National Park'],
  ['a sight in a park', 44.461, -110.829, 'Old Faithful'],
  ['a summit from the north', 27.9895, 86.925, 'Mount Everest'],
  ['a summit from the south', 27.987, 86.924, 'Mount Everest'],
  ['a pole from any meridian', -90, 100, 'South Pole'],
  ['a pole across the antimeridian', 89.95, -179, 'North Pole'],
])('%s: %d, %d is %s', async (_, lat, lon, name) => {
  expect((await places.reverse(lat, lon)).name).toBe(name);
});

test.each([
  [23, 12],
  [0, 0],
  [10, 180],
  [NaN, 0],
  [91, 0],
])('has no name for %d, %d', async (lat, lon) => {
  expect(await places.reverse(lat, lon)).toBeNull();
});

test.each([
  ['Basel', 47.58, 7.59],
  ['El Paso', 31.76, -106.5],
  ['New York', 40.75, -74.01],
  ['Shenzhen', 22.52, 114.06],
])('never names a place across a border around %s', async (_, lat, lon) => {
  const offset = fc.integer({ min: -1000, max: 1000 }).map((steps) => steps / 1e4);
  const property = fc.asyncProperty(offset, offset, async (northward, eastward) => {
    const { country, usState } = borders.locate(lat + northward, lon + eastward);
    const place = await places.reverse(lat + northward, lon + eastward);
    expect(place.countryCode).toBe(country);
    expect(borders.locate(place.lat, place.lon)).toMatchObject({ country, usState });
  });
  await fc.assert(property, { seed: 1 });
});
