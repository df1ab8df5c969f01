import { createFormat } from '@milestones/core/text/format';
import { axisOf, timeLabels } from './axes';

const metric = createFormat('en-US', 'metric');

test('south and west lead down the axis, and are never signed', () => {
  const south = axisOf('south', metric);
  expect([south.shown(33.9), south.descends]).toEqual([-33.9, true]);
  expect([-20, 0, 40.5].map(south.label)).toEqual(['20° S', '0°', '40.5° N']);
  expect([-180, -100, 100].map(axisOf('west', metric).label)).toEqual(['180°', '100° W', '100° E']);
});

test('heights and distances are plotted in the user’s units, so that ticks are round in them', () => {
  const imperial = createFormat('de-DE', 'imperial');
  const height = axisOf('highest', imperial);
  expect(height.label(height.shown(3048))).toBe('10.000 ft');
  expect(axisOf('farthest', imperial).shown(1609.344)).toBeCloseTo(1000);
});

test('time is labelled by years, months or days, as the ticks fall', () => {
  const labels = (...dates) => timeLabels(dates.map(Date.parse), 'en-US');
  expect(labels('2020-01-01', '2022-01-01')).toEqual(['2020', '2022']);
  expect(labels('2026-10-01', '2027-01-01', '2027-04-01')).toEqual(['Oct', '2027', 'Apr']);
  expect(labels('2027-01-01', '2027-01-03')).toEqual(['Jan 1', 'Jan 3']);
});
