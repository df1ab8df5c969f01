import { at } from '@milestones/test/histories/legs';
import { AIRPORTS, travelLog } from '@milestones/test/histories/travel-log';
import { openImporter } from '@milestones/test/node/open-importer';
import fc from 'fast-check';
import { admit } from '../../fixes/reading';

const sourceOf = (tracks) => ({
  source: 'file',
  label: 'log',
  read: async (stage) =>
    tracks.forEach((track, device) => track.forEach((reading) => stage.add(reading, String(device)))),
});

async function storeWhole({ journal, clock }, readings, track) {
  const fixes = readings.map((reading) => admit(reading, 'file', journal.atlas.borders, clock.now()));
  await journal.ledger.write((write) => write.addFixes(fixes, { source: 'file', track, importId: null }));
}

const outcome = async ({ journal: { ledger, regions, trips } }) => ({
  events: await ledger.db
    .selectFrom('record_events')
    .select(['kind', 'fix_id'])
    .orderBy('kind')
    .orderBy('fix_id')
    .execute(),
  visits: await ledger.db.selectFrom('region_visits').select(['code', 'fix_id']).orderBy('code').execute(),
  days: [await regions.days('country'), await regions.days('us_state')],
  trips: (await trips.list()).map(({ from, to, countries }) => [from, to, countries]),
});

const bestsOfADay = async ({ journal }) =>
  Object.values(await journal.records.bests({ from: '2007-01-02', to: '2007-01-02' })).map(
    (best) => best?.value,
  );

const verdicts = async ({ journal }) =>
  new Map(
    (await journal.ledger.db.selectFrom('fixes').select(['id', 'vetted']).execute()).map(({ id, vetted }) => [
      id,
      vetted,
    ]),
  );

const logs = fc
  .record({
    seed: fc.nat(),
    everyMs: fc.constantFrom(8000, 60_000, 300_000),
    altitudes: fc.boolean(),
    spikeEvery: fc.integer({ min: 90, max: 900 }),
  })
  .map(
    ({ altitudes, spikeEvery, ...options }) =>
      () =>
        Array.from(
          travelLog({ ...options, points: options.everyMs < 60_000 ? 8000 : 2000, flying: 0.4 }),
          (reading, index) => ({
            ...reading,
            ...(altitudes ? {} : { altitudeM: null, speedMps: null }),
            ...(index % spikeEvery === 50 ? { lat: reading.lat - 3 } : {}),
          }),
        ),
  );

test('thinned tracks give what the whole ones give, and a second import adds nothing', async () => {
  const { atlas } = (await openImporter()).journal;
  const agrees = fc.asyncProperty(
    fc.array(logs, { minLength: 1, maxLength: 2 }),
    fc.boolean(),
    async (makers, countFlights) => {
      const tracks = makers.map((make, device) =>
        make().map((reading) => ({ ...reading, time: reading.time + device * 1000 })),
      );
      const [thinned, whole] = [await openImporter({ atlas }), await openImporter({ atlas })];
      for (const phone of [thinned, whole]) {
        await phone.journal.settings.update({ home: { ...AIRPORTS[0], label: 'Home' }, countFlights });
        await storeWhole(
          phone,
          [at({ lat: 47.72, lon: 7.7 }, '2007-01-01T06:00:07Z', { altitudeM: 95 })],
          'earlier',
        );
      }
      for (const [device, track] of tracks.entries()) await storeWhole(whole, track, String(device));
      const { report } = await (await thinned.imports.draft(sourceOf(tracks))).commit();

      const [kept, all] = [await verdicts(thinned), await verdicts(whole)];
      expect([...kept].filter(([id, verdict]) => verdict !== all.get(id))).toEqual([]);
      expect(await outcome(thinned)).toEqual(await outcome(whole));
      if (tracks.length === 1) expect(await bestsOfADay(thinned)).toEqual(await bestsOfADay(whole));
      expect(report.newFixes).toBeLessThan(report.points * 0.7);

      await thinned.journal.settings.update({
        home: { ...AIRPORTS[3], label: 'Moved' },
        thresholdLatDeg: 0.01,
      });
      const again = await thinned.imports.draft(sourceOf(tracks.map((track) => [...track].reverse())));
      expect(again.report).toMatchObject({ newFixes: 0, betterFixes: 0 });
    },
  );
  await fc.assert(agrees, { seed: 1, numRuns: Number(process.env.RUNS ?? 8), endOnFailure: true });
});

test('a walk logged every second keeps about a fix a kilometre', async () => {
  const { imports } = await openImporter();
  const start = Date.UTC(2024, 5, 1, 8);
  const walk = Array.from({ length: 14_400 }, (_, second) =>
    at({ lat: 52.3 + second / 80_000, lon: 13.4 }, start + second * 1000),
  );
  const { report } = await imports.draft(sourceOf([walk]));
  expect(report.newFixes).toBeGreaterThanOrEqual(20);
  expect(report.newFixes).toBeLessThanOrEqual(25);
});
