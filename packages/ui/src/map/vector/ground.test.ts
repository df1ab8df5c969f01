import { openAtlas } from '@milestones/atlas/open-atlas';
import { openShapes } from '@milestones/atlas/open-shapes';
import { createNodeStorage } from '@milestones/test/node/storage';
import { wholeFrame } from '../scene';
import { smallRegions } from '../small-regions';
import { drawGround } from './ground';
import { openingViewport, pointOf } from './viewport';

const files = createNodeStorage();
const shapes = openShapes(files);
const size = { width: 390, height: 250 };

async function draw(level, frame = wholeFrame(level), detail = 'coarse') {
  const viewport = openingViewport(frame, size);
  const geography = { shapes: await shapes.load(level, detail), scenery: await shapes.scenery(detail) };
  const ground = drawGround(viewport, geography);
  const ringsOf = (path) =>
    path.match(/[^MZ]+/g).map((ring) => ring.match(/\S+ \S+/g).map((pair) => pair.split(' ').map(Number)));
  const edges = new Map(
    ground.regions.map(({ code, path }) => [
      code,
      ringsOf(path).flatMap((ring) =>
        ring.map((from, index) => [...from, ...ring[(index + 1) % ring.length]]),
      ),
    ]),
  );
  function drawnAt(lat, lon) {
    const [x, y] = pointOf(viewport, { lat, lon });
    const crosses = ([ax, ay, bx, by]) => ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax);
    return [...edges].flatMap(([code, own]) => (own.filter(crosses).length % 2 ? [code] : [])).join();
  }
  return { ground, edges, drawnAt };
}

const around = (lat, lon, spanKm) => ({ projection: 'globe', points: [{ lat, lon }], spanKm });

test('Russia, Fiji and Antarctica draw without streaks across the world', async () => {
  const { edges, drawnAt } = await draw('country');
  const streaks = [...edges].flatMap(([code, own]) =>
    own.filter(([ax, , bx]) => Math.abs(ax - bx) > 45).map(([, y]) => [code, y]),
  );
  // All but the bottom edge of the map, which is the pole itself.
  expect(streaks.filter(([code, y]) => code !== 'AQ' || y < 222)).toEqual([]);
  expect([drawnAt(62, 100), drawnAt(67, -177), drawnAt(66, -30), drawnAt(-17, -100)]).toEqual([
    'RU',
    'RU',
    '',
    '',
  ]);
  expect([drawnAt(-80, 60), drawnAt(-87, -120), drawnAt(-58, 60)]).toEqual(['AQ', 'AQ', '']);
});

test('a close view is right at the South Pole, on the antimeridian and in an enclave', async () => {
  const at = async (lat, lon) => (await draw('country', around(lat, lon, 320), 'fine')).drawnAt(lat, lon);
  expect([await at(-89.9, 10), await at(-16.6, 179.3), await at(-29.5, 28.2), await at(89.9, 0)]).toEqual([
    'AQ',
    'FJ',
    'LS',
    '',
  ]);
});

test('far inland there are still state lines, rivers and a graticule', async () => {
  const { ground } = await draw('country', around(40, -105, 900));
  expect(
    Math.min(...[ground.stateLines, ground.rivers, ground.graticule].map((path) => path.split('M').length)),
  ).toBeGreaterThan(3);
});

test('continents are drawn as the atlas counts them', async () => {
  const { borders } = await openAtlas(files);
  const { drawnAt } = await draw('continent');
  const places = {
    Moscow: [55.8, 37.6],
    Novosibirsk: [55, 83],
    Papua: [-4.5, 139],
    Ankara: [39, 33],
    Greenland: [72, -40],
  };
  for (const [lat, lon] of Object.values(places))
    expect(drawnAt(lat, lon)).toBe(borders.locate(lat, lon).continent);
});

test.each(['country', 'us_state'])(
  'every %s shows when its map opens, as a shape or as a dot',
  async (level) => {
    const regions = (await openAtlas(files)).regions.list(level);
    const { edges } = await draw(level);
    const dots = smallRegions(regions, await shapes.load(level, 'coarse')).map(({ region }) => region.code);
    expect(regions.filter(({ code }) => !edges.has(code) && !dots.includes(code))).toEqual([]);
    expect(dots).toEqual(expect.arrayContaining(level === 'country' ? ['VA', 'SG', 'SC'] : ['US-DC']));
    expect(dots.filter((code) => ['BE', 'CH', 'US-HI'].includes(code))).toEqual([]);
    const outside = [...edges.values()]
      .flat()
      .filter(([x, y]) => x < 0 || x > size.width || y < 0 || y > size.height);
    expect(outside).toEqual([]);
  },
);
