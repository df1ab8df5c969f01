import { createNodeStorage } from '@milestones/test/node/storage';
import { distanceKm } from '../../src/distance';
import { RANGE_KM } from '../../src/gazetteer-format';
import { openAtlas } from '../../src/open-atlas';
import { readNotablePlaces } from './notable-places';

const notable = readNotablePlaces();
let atlas;
beforeAll(async () => (atlas = await openAtlas(createNodeStorage())));

async function namesFailing(holds) {
  const verdicts = await Promise.all(notable.map(holds));
  return notable.filter((_, index) => !verdicts[index]).map(({ name }) => name);
}

test('there are over 500, each once, of six kinds', () => {
  expect(notable.length).toBeGreaterThan(500);
  expect(new Set(notable.map(({ name }) => name)).size).toBe(notable.length);
  expect(new Set(notable.map(({ kind }) => kind))).toEqual(
    new Set(['landmark', 'park', 'summit', 'pass', 'cape', 'extreme']),
  );
});

test('each lies in its stated country', async () => {
  const liesThere = ({ lat, lon, countries }) =>
    (countries.length ? countries : [null]).includes(atlas.borders.locate(lat, lon).country);
  expect(await namesFailing(liesThere)).toEqual([]);
});

test('each lies within 80 km of its stated town', async () => {
  const liesNear = async ({ lat, lon, town }) =>
    !town ||
    (await atlas.places.search(town, 100)).some(
      (found) =>
        found.kind === 'town' && found.name === town && distanceKm(lat, lon, found.lat, found.lon) < 80,
    );
  expect(await namesFailing(liesNear)).toEqual([]);
});

test('summits and passes have an elevation, and no reach exceeds the range of a lookup', async () => {
  expect(
    await namesFailing(
      ({ kind, elevationM }) =>
        !['summit', 'pass'].includes(kind) || (elevationM > 200 && elevationM <= 8849),
    ),
  ).toEqual([]);
  expect(await namesFailing(({ reachKm }) => reachKm <= RANGE_KM)).toEqual([]);
});

test('each is found by its name in its first country, and names its own position', async () => {
  const isFound = async ({ name, countries: [country = null] }) =>
    (await atlas.places.search(name, 3)).some(
      (found) => found.name === name && found.countryCode === country,
    );
  const namesItself = async ({ name, lat, lon, reachKm }) =>
    reachKm === 0 || (await atlas.places.reverse(lat, lon))?.name === name;
  expect(await namesFailing(isFound)).toEqual([]);
  expect(await namesFailing(namesItself)).toEqual([]);
});
