import { createNodeStorage } from '@milestones/test/node/storage';
import { geoArea, geoContains } from 'd3-geo';
import { openShapes } from './open-shapes';

const shapes = openShapes(createNodeStorage());
const millionKm2 = (geometry) => geoArea(geometry) * 6.371 ** 2;

describe.each(['coarse', 'fine'])('%s shapes', (detail) => {
  test.each(['country', 'us_state', 'continent'])(
    'of each %s are closed, within bounds and free of streaks',
    async (level) => {
      const faulty = (await shapes.load(level, detail)).filter(
        ({ geometry, bounds: { south, west, north, east } }) =>
          geometry.coordinates.flat().some((ring) => {
            const strays = ring.some(([lon, lat]) => lon < west || lon > east || lat < south || lat > north);
            const streaks = ring.some(
              ([lon], index) => index > 0 && (lon - ring[index - 1][0]) ** 2 > 2.001 ** 2,
            );
            return strays || streaks || west < -180 || east > 180 || String(ring[0]) !== String(ring.at(-1));
          }),
      );
      expect(faulty.map(({ code }) => code)).toEqual([]);
    },
  );

  test('of continents have their true areas', async () => {
    const areas = (await shapes.load('continent', detail)).map(({ code, geometry }) => [
      code,
      millionKm2(geometry),
    ]);
    const about = (area) => expect.closeTo(area, 0);
    expect(Object.fromEntries(areas)).toEqual({
      AF: about(30),
      AN: about(12.3),
      AS: about(43.8),
      EU: about(9.9),
      NA: about(24.2),
      OC: about(8.9),
      SA: about(17.8),
    });
  });

  test('come with lakes, rivers and state lines', async () => {
    const { lakes, rivers, stateLines } = await shapes.scenery(detail);
    const inLake = (point) => lakes.some(({ geometry }) => geoContains(geometry, point));
    expect([inLake([-87, 43.5]), inLake([-90, 43.5])]).toEqual([true, false]);
    expect(rivers.length).toBeGreaterThan(300);
    expect(stateLines.length).toBeGreaterThan(50);
  });

  test('come in parts, each with its own bounds', async () => {
    const italy = (await shapes.load('country', detail)).find(({ code }) => code === 'IT');
    expect(italy.parts.map(({ geometry }) => geometry.coordinates)).toEqual(italy.geometry.coordinates);
    for (const { bounds, geometry } of [
      ...italy.parts,
      ...(await shapes.scenery(detail)).rivers.slice(-20),
    ]) {
      const numbers = geometry.coordinates.flat(2);
      const [lons, lats] = [0, 1].map((axis) => numbers.filter((_, index) => index % 2 === axis));
      expect(bounds).toEqual({
        south: Math.min(...lats),
        west: Math.min(...lons),
        north: Math.max(...lats),
        east: Math.max(...lons),
      });
    }
  });
});

test.each([
  ['French Guiana', 4, -53, 'country', 'GF'],
  ['Kosovo', 42.6, 20.9, 'country', 'XK'],
  ['Crimea', 45.2, 34.2, 'country', 'UA'],
  ['Western Sahara', 26.5, -13, 'country', 'EH'],
  ['Somaliland', 9.56, 44.07, 'country', 'SO'],
  ['northern Cyprus', 35.25, 33.6, 'country', 'CY'],
  ['Svalbard', 78.8, 17.5, 'country', 'SJ'],
  ['Lesotho', -29.5, 28.2, 'country', 'LS'],
  ['Baikonur', 45.95, 63.3, 'country', 'KZ'],
  ['Chukotka', 67, -177, 'country', 'RU'],
  ['the polar plateau', -88, 30, 'country', 'AQ'],
  ['Moscow', 55.8, 37.6, 'continent', 'EU'],
  ['Yekaterinburg', 56.84, 60.6, 'continent', 'AS'],
  ['Thrace', 41.4, 27.3, 'continent', 'EU'],
  ['Sinai', 29.5, 33.8, 'continent', 'AS'],
  ['Hawaii', 19.6, -155.5, 'continent', 'OC'],
  ['Papua', -4, 139, 'continent', 'OC'],
  ['Tenerife', 28.25, -16.6, 'continent', 'AF'],
  ['Alaska', 64, -150, 'us_state', 'US-AK'],
])('draws %s as the borders count it', async (_, lat, lon, level, code) => {
  const holders = (await shapes.load(level, 'coarse')).filter(({ geometry }) =>
    geoContains(geometry, [lon, lat]),
  );
  expect(holders.map((shape) => shape.code)).toEqual([code]);
});

test('a whole-world view is light, and is decoded once', async () => {
  const countries = await shapes.load('country', 'coarse');
  expect(countries.flatMap(({ geometry }) => geometry.coordinates.flat(2)).length).toBeLessThan(25_000);
  expect((await shapes.load('country', 'coarse'))[0].geometry).toBe(countries[0].geometry);
});
