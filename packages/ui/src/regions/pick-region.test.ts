import { openAtlas } from '@milestones/atlas/open-atlas';
import { createNodeStorage } from '@milestones/test/node/storage';
import { pickRegion } from './pick-region';

const opened = openAtlas(createNodeStorage());
const [FAR, CLOSE] = [92, 3];

test.each([
  ['the middle of France, a thumb from Andorra and Monaco', 'country', 46.8, 2.5, FAR, 'FR'],
  ['the sea beside the Seychelles', 'country', -9, 62, FAR, 'SC'],
  ['Italy right beside the dot of the Vatican', 'country', 42.1, 12.7, CLOSE, 'VA'],
  ['Italy farther from it', 'country', 42.6, 13.2, CLOSE, 'IT'],
  ['Lesotho, a hole in South Africa', 'country', -29.5, 28.2, CLOSE, 'LS'],
  ['the open ocean', 'country', -45, -120, FAR, null],
  ['Canada on the map of the states', 'us_state', 55, -105, CLOSE, null],
  ['Hawaii', 'us_state', 19.6, -155.5, CLOSE, 'US-HI'],
  ['Siberia', 'continent', 62, 100, FAR, 'AS'],
])('a tap on %s', async (_, level, lat, lon, kmPerPoint, code) => {
  const { borders, regions } = await opened;
  const small = level === 'country' ? ['AD', 'MC', 'VA', 'SC'] : [];
  const dots = small.map((id) => ({ id, position: regions.get(level, id), standsForKm: 1 }));
  expect(pickRegion(borders, level, dots, { position: { lat, lon }, kmPerPoint })).toBe(code);
});
