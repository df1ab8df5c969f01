import { createNodeStorage } from '@milestones/test/node/storage';
import { openAtlas } from './open-atlas';

let places;
beforeAll(async () => ({ places } = await openAtlas(createNodeStorage())));

test.each([
  ['the world', [-90, -180, 90, 180], ['Shanghai', 'Beijing']],
  ['a city, without its districts', [40.6, -74.1, 40.9, -73.8], ['New York City', 'Jersey City']],
  ['a valley', [45.98, 7.7, 46.08, 7.8], ['Zermatt', 'Täsch']],
  ['a box across the antimeridian', [-22, 179, -16, -175], ['Labasa', 'Nuku‘alofa']],
  ['the ocean', [-50, -130, -45, -120], []],
])('townsIn gives the largest towns of %s', async (_, [south, west, north, east], names) => {
  expect((await places.townsIn({ south, west, north, east }, 2)).map(({ name }) => name)).toEqual(names);
});

test('wellKnown holds capitals, great cities and notable places', async () => {
  const names = (await places.wellKnown()).map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(['Vaduz', 'Chicago', 'North Cape']));
  expect(names).not.toContain('Brooklyn');
  expect(names.length).toBeLessThan(2000);
});
