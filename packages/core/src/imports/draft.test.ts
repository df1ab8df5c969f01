import { along, at, flight } from '@milestones/test/histories/legs';
import { trackText } from '@milestones/test/histories/track-files';
import { travelLog } from '@milestones/test/histories/travel-log';
import { openImporter } from '@milestones/test/node/open-importer';
import { fileOf } from '@milestones/test/stand-ins/files';
import { sql } from 'kysely';
import { HOUR_MS, MINUTE_MS } from '../time/local-time';
import { fileSource } from './files/file-source';

const START = Date.UTC(2024, 5, 1, 18);
const HELSINKI = { lat: 60.317, lon: 24.963 };
const TOKYO = { lat: 35.765, lon: 140.386 };
const BERLIN = { lat: 52.52, lon: 13.405 };
const PARIS = { lat: 48.85, lon: 2.35 };
const AMSTERDAM = { lat: 52.37, lon: 4.9 };

const walk = ({ lat, lon }, start = START, more = {}) =>
  Array.from({ length: 20 }, (_, minute) =>
    at({ lat: lat + minute / 5000, lon }, start + minute * MINUTE_MS, more),
  );

let phone;
beforeEach(async () => (phone = await openImporter({ atlas: phone?.journal.atlas })));

const fixCount = async () =>
  (await phone.journal.ledger.db.selectFrom('fixes').select('id').where('deleted', '=', 0).execute()).length;

describe('what counts', () => {
  const cruise = along(HELSINKI, TOKYO, START, MINUTE_MS, () => ({ kmh: 900, altitudeM: 11_000 }));
  const flights = [
    ['at one height', cruise],
    ['with its climb', flight(HELSINKI, TOKYO, START, MINUTE_MS)],
  ];

  test.each(
    flights.flatMap((each) => [
      [...each, true],
      [...each, false],
    ]),
  )('Helsinki to Tokyo %s adds Finland and Japan only', async (_how, air, altitudes) => {
    const journey = [
      ...walk(HELSINKI, START - 19 * MINUTE_MS),
      ...air,
      ...walk(TOKYO, air.at(-1).time + MINUTE_MS),
    ];
    const { report } = await phone.accept(
      trackText('gpx', altitudes ? journey : journey.map((fix) => ({ ...fix, altitudeM: null }))),
    );
    expect(await phone.countries()).toEqual(['FI', 'JP']);
    expect((await phone.journal.records.current()).highest?.value ?? 0).toBeLessThan(300);
    expect(report.setAside.airborne).toBeGreaterThan(500);
    expect((await phone.journal.fixes.setAside({ offset: 0, limit: 1 })).fixes[0].reason).toBe('airborne');
  });

  test.each([
    ['two fixes in Tokyo within a walk in Berlin', BERLIN, [TOKYO, TOKYO], 'DE'],
    ['one fix at longitude 0 in Ohio', { lat: 40, lon: -83 }, [{ lon: 0 }], 'US'],
  ])('%s: nothing is added', async (_what, place, strays, country) => {
    const { report } = await phone.accept(
      trackText(
        'records',
        walk(place).map((fix, minute) => ({ ...fix, ...strays[minute - 9] })),
      ),
    );
    expect(report.setAside).toEqual({ spike: strays.length });
    expect(await phone.countries()).toEqual([country]);
    expect((await phone.journal.records.current()).east.value).toBe(place.lon);
  });

  test('a train at 300 km/h with an accuracy of 150 m', async () => {
    const ride = along(PARIS, AMSTERDAM, START, 5000, () => ({ kmh: 300, altitudeM: 50 }));
    const scattered = ride.map((fix, index) => ({
      ...fix,
      lat: fix.lat + (index % 2) / 800,
      accuracyM: 150,
    }));
    expect((await phone.accept(trackText('csv', scattered))).report.setAside).toEqual({});
    expect(await phone.countries()).toEqual(['BE', 'FR', 'NL']);
  });

  test.each([
    [
      ['IN_PASSENGER_VEHICLE', 'FLYING'],
      ['BE', 'FR', 'NL'],
    ],
    [
      ['FLYING', 'IN_PASSENGER_VEHICLE'],
      ['FR', 'NL'],
    ],
  ])('a journey guessed to be %j gives %j', async (guesses, countries) => {
    const e7 = ({ lat, lon }) => ({ latitudeE7: lat * 1e7, longitudeE7: lon * 1e7 });
    const activitySegment = {
      startLocation: e7(PARIS),
      endLocation: e7(AMSTERDAM),
      duration: { startTimestampMs: START, endTimestampMs: START + 6 * HOUR_MS },
      activities: guesses.map((activityType) => ({ activityType })),
      simplifiedRawPath: {
        points: [{ latE7: 508_500_000, lngE7: 43_500_000, timestampMs: START + 3 * HOUR_MS }],
      },
    };
    await phone.accept(JSON.stringify({ timelineObjects: [{ activitySegment }] }));
    expect(await phone.countries()).toEqual(countries);
  });

  test.each(['records', 'csv'])('two devices in one %s file, one at home and one abroad', async (format) => {
    const both = [
      ...walk(BERLIN, START, { device: 1 }),
      ...walk(TOKYO, START + 30_000, { device: 2 }).slice(5, 8),
    ];
    const { report } = await phone.accept(
      trackText(
        format,
        both.sort((a, b) => a.time - b.time),
      ),
    );
    expect(report.setAside).toEqual({});
    expect(await phone.countries()).toEqual(['DE', 'JP']);
  });

  test('places with only a date all count, however near their noons are', async () => {
    const diary = 'date,lat,lon\n2024-03-05,52.52,13.4\n2024-03-05,51.5,-0.12\n2024-03-06,-33.87,151.2\n';
    expect((await phone.accept(diary)).report.setAside).toEqual({});
    expect(await phone.countries()).toEqual(['AU', 'DE', 'GB']);
  });

  test('a time with no zone is local, and Google’s altitude is brought down to the sea', async () => {
    await phone.accept('time,lat,lon\n2024-06-01 09:00,35.7,139.7\n');
    await phone.accept(trackText('records', [at({ lat: 64.14, lon: -21.9 }, START, { altitudeM: 100 })]));
    const { east, highest } = await phone.journal.records.current();
    expect(east.spot.takenAt).toBe(Date.UTC(2024, 5, 1));
    expect(highest.value).toBeCloseTo(34, -1);
  });

  test('of two copies of a fix the more accurate wins, in one file or in two', async () => {
    const copy = (accuracyM, altitudeM) => at(BERLIN, START, { accuracyM, altitudeM });
    const highest = async () => (await phone.journal.records.current()).highest.value;
    await phone.accept(trackText('csv', [copy(90, 500), copy(40, 300), copy(60, 400)]));
    expect(await highest()).toBe(300);
    expect(await phone.accept(trackText('csv', [copy(5, 35)]))).toMatchObject({
      importId: null,
      report: { newFixes: 0, betterFixes: 1 },
    });
    expect([await highest(), await fixCount()]).toEqual([35, 1]);
  });

  test('a list that makes stored places look like a flight takes none of them away', async () => {
    const places = [PARIS, BERLIN, { lat: 59.33, lon: 18.07 }].map((place, hour) =>
      at(place, START + hour * HOUR_MS),
    );
    for (const place of places) await phone.accept(trackText('csv', [place]));
    const { report } = await phone.accept(trackText('csv', places));
    expect(report).toMatchObject({ setAside: { airborne: expect.any(Number) }, betterFixes: 0 });
    expect(await phone.countries()).toEqual(['DE', 'FR', 'SE']);
  });
});

test('Undo removes only what its import added, and importing again works, all without a notification', async () => {
  await phone.journal.tracking.deliver({ readings: [at(PARIS, phone.clock.now())] });
  const [first, both] = [walk(BERLIN), [...walk(BERLIN), ...walk(TOKYO, START + 72 * HOUR_MS)]];
  await phone.accept({ 'first.gpx': trackText('gpx', first) });
  phone.clock.advance(1000);
  const { importId, report } = await phone.accept({ 'both.gpx': trackText('gpx', both) });
  expect(await phone.imports.past()).toMatchObject([
    { id: importId, label: 'both.gpx', fixCount: report.newFixes },
    { label: 'first.gpx' },
  ]);

  expect(await phone.imports.undo(importId)).toEqual({
    removedCount: report.newFixes,
    keptCount: 0,
    sharedCount: 0,
  });
  expect(await phone.countries()).toEqual(['DE', 'FR']);
  expect(await phone.imports.past()).toHaveLength(1);
  await phone.accept(trackText('gpx', both));
  expect(await phone.countries()).toEqual(['DE', 'FR', 'JP']);
  expect(phone.notifications.state.sent).toEqual([]);
});

describe('a long import', () => {
  const log = trackText('csv', travelLog({ points: 6000, seed: 3, everyMs: 20 * MINUTE_MS, flying: 0.05 }));
  const source = fileSource([fileOf('log.csv', log)]);

  test.each(['Reading', 'Sorting out your travels', 'Finding records and regions'])(
    'stops on Cancel while %s',
    async (when) => {
      const cancel = new AbortController();
      const onProgress = ({ step }) => step === when && cancel.abort();
      await expect(phone.imports.draft(source, { signal: cancel.signal, onProgress })).rejects.toThrow(
        'Cancelled',
      );
      expect(await fixCount()).toBe(0);
    },
  );

  test('writes nothing if it is cancelled or the disk is full, and can then be tried again', async () => {
    const draft = await phone.imports.draft(source);
    const cancel = new AbortController();
    await expect(draft.commit({ signal: cancel.signal, onProgress: () => cancel.abort() })).rejects.toThrow(
      'Cancelled',
    );
    const allowPages = (count) =>
      sql.raw(`pragma max_page_count = ${count}`).execute(phone.journal.ledger.db);
    await allowPages(80);
    await expect(draft.commit()).rejects.toThrow('out of storage');
    expect([await fixCount(), await phone.countries(), await phone.imports.past()]).toEqual([0, [], []]);

    await allowPages(100_000);
    await draft.commit();
    expect(await fixCount()).toBe(draft.report.newFixes);
  });

  test('loses no fix that is delivered meanwhile, and leaves those out of its Undo', async () => {
    const deliveries = [];
    function deliver() {
      const reading = at(
        { lat: 78.2 + deliveries.length / 1000, lon: 15.6 },
        phone.clock.now() + deliveries.length * 1000,
      );
      deliveries.push(phone.journal.tracking.deliver({ readings: [reading] }));
    }
    const draft = await phone.imports.draft(source, { onProgress: deliver });
    const { importId, records } = await draft.commit({ onProgress: deliver });
    await Promise.all(deliveries);
    expect(await fixCount()).toBe(draft.report.newFixes + deliveries.length);
    expect((await phone.journal.records.current()).north.value).toBe(78.2);
    expect(records.map(({ kind }) => kind)).not.toContain('north');

    await phone.imports.undo(importId);
    expect([await fixCount(), await phone.countries()]).toEqual([deliveries.length, ['SJ']]);
  });
});
