import { links } from '@milestones/core/links';
import { destinationOf } from './destination';

const regions = { list: (level) => (level === 'us_state' ? [{ level, code: 'US-CO' }] : []) };
const eventId = '0123abcd-0123-8abc-8abc-0123456789ab';
const tab = (screen, params) => ({ name: 'Tabs', params: { screen, params } });

test.each([
  [links.records(), tab('Records', {})],
  [links.record(eventId), { name: 'Record', params: { eventId } }],
  [links.regions(), tab('Regions', {})],
  [links.region('us_state', 'US-CO'), tab('Regions', { level: 'us_state', code: 'US-CO' })],
  [links.region('country', 'US-CO'), tab('Regions', {})],
  [links.history('2028-02'), tab('History', { time: { from: '2028-02-01', to: '2028-02-29' } })],
  [links.history('2026'), tab('History', { time: { from: '2026-01-01', to: '2026-12-31' } })],
  [links.year(2026), { name: 'Year', params: { year: 2026 } }],
])('%s leads to its screen', (link, destination) => {
  expect(destinationOf(link, regions)).toEqual(destination);
});

test.each([
  '',
  'milestones://',
  'elsewhere1://records',
  'milestones://record/',
  "milestones://record/' or 1=1",
  'milestones://regions?level=planet&code=EU',
  'milestones://history?period=2026-13',
  'milestones://year/NaN',
])('"%s" leads nowhere', (link) => {
  expect(destinationOf(link, regions)).toBeNull();
});
