import { ALL_KINDS } from '@milestones/core/records/kinds';
import { openTestApp } from '../node/open-test-app';
import { loadTenYears } from './load-ten-years';

test('ten years of travel give the places reached, and nothing that was flown over', async () => {
  const { app, photoLibrary, notifications, errors } = await openTestApp();
  await loadTenYears(app, photoLibrary);

  const records = await app.records.current();
  const visits = await app.regions.visits();
  const codes = visits.map(({ region }) => region.code);
  expect(ALL_KINDS.map((kind) => records[kind].spot.country)).toEqual(['NO', 'AR', 'NZ', 'US', 'TZ', 'SG']);
  expect(records.highest.value).toBe(5895);
  // Seoul was a layover, and the flights to Europe cross Greenland.
  expect(codes).toContain('KR');
  expect(codes).not.toContain('GL');
  const { fixes } = await app.fixes.setAside({ offset: 0, limit: 50 });
  expect(new Set(fixes.map(({ reason, altitudeM }) => `${reason} ${altitudeM}`))).toEqual(
    new Set(['airborne 11000']),
  );

  await loadTenYears(app, photoLibrary);
  expect([await app.records.current(), await app.regions.visits()]).toEqual([records, visits]);
  await app.close();
  expect([notifications.state.sent, errors.reported]).toEqual([[], []]);
});
