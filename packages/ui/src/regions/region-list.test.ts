import { listRegions } from './region-list';

const NAMES = { AT: 'Austria', CI: 'Côte d’Ivoire', FR: 'France', LC: 'Saint Lucia', GB: 'United Kingdom' };
const regions = Object.entries(NAMES).map(([code, name]) => ({ level: 'country', code, name }));
const [austria, , france, , britain] = regions;
const source = {
  regions,
  visits: [france, austria, britain].map((region, takenAt) => ({ region, spot: { takenAt } })),
  days: [
    { region: france, total: 30 },
    { region: britain, total: 2 },
    { region: austria, total: 2 },
  ],
};
const list = (query, order = 'name') =>
  listRegions(source, query, order)
    .map((item) => item.region?.code ?? (item.visited ? 'visited:' : 'not:'))
    .join(' ');

test('visited regions come first in the chosen order, with ties by name', () => {
  expect(list('', 'date')).toBe('visited: GB AT FR not: CI LC');
  expect(list('', 'days')).toBe('visited: FR AT GB not: CI LC');
  expect(list('', 'name')).toBe('visited: AT FR GB not: CI LC');
});

test.each([
  [' COTE ', 'not: CI'],
  ['king', 'visited: GB'],
  ['scotland', 'visited: GB'],
  ['St. Lucia', 'not: LC'],
  ['at', 'visited: AT'],
  ['atlantis', ''],
])('searching for "%s"', (query, found) => expect(list(query)).toBe(found));
