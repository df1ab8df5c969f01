import { fromWallTime, offsetInZone, zoneOffsetMin } from './zones';

test('an offset changes at the very instant that the clocks do', () => {
  const change = Date.parse('2026-03-29T01:00Z');
  expect([change - 1, change].map((time) => zoneOffsetMin('Europe/Berlin', time))).toEqual([60, 120]);
  expect(
    ['Asia/Kathmandu', 'America/St_Johns', 'Pacific/Kiritimati'].map((zone) => zoneOffsetMin(zone, change)),
  ).toEqual([345, -150, 840]);
});

test('at sea, and in a zone that the phone does not know, time goes by longitude', () => {
  expect([
    offsetInZone(null, -44, 0),
    offsetInZone('America/Not_Yet', -72, 0),
    offsetInZone(null, -1, 0),
  ]).toEqual([-180, -300, 0]);
});

test('a time with no zone is read on the clocks of its place, on either side of a change', () => {
  const borders = { locate: () => ({ timeZone: 'Australia/Sydney' }) };
  const instant = (wall) =>
    new Date(fromWallTime(borders, -34, 151, Date.parse(`${wall}Z`)).takenAt).toISOString();
  expect(instant('2026-10-03T20:00')).toBe('2026-10-03T10:00:00.000Z');
  expect(instant('2026-10-04T08:00')).toBe('2026-10-03T21:00:00.000Z');
});
