import { openTestApp } from '@milestones/test/node/open-test-app';
import { openingViewport, pointOf } from '../map/vector/viewport';
import { travelFrame } from './travel-frame';

const PERTH = { lat: -31.95, lon: 115.86 };
const SEATTLE = { lat: 47.6, lon: -122.3 };

test('a year’s map holds the far side of each country, and stays close for neighbours', async () => {
  const { app } = await openTestApp();
  const shapes = await app.shapes.load('country', 'coarse');
  function shows(codes, position) {
    const countries = codes.map((code) => app.atlas.regions.get('country', code));
    const viewport = openingViewport(travelFrame(countries, [], shapes), { width: 356, height: 210 });
    return pointOf(viewport, position) !== null;
  }
  expect(shows(['US', 'AU', 'NZ', 'GR'], PERTH)).toBe(true);
  expect(shows(['US'], SEATTLE)).toBe(true);
  expect(shows(['DE', 'AT'], SEATTLE)).toBe(false);
  expect(shows([], PERTH)).toBe(true);
});
