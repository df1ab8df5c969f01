import { MARK_FIELDS } from '@milestones/protocol/marks';
import { mergeFix } from '@milestones/protocol/merge-fix';
import { signInOverHttp } from '@milestones/test/servers/api-client';
import { startTestServer } from '@milestones/test/servers/test-server';
import { fixOf, idOf, noteOf, PHOTO, photoOf, stampOf } from '@milestones/test/sync/facts';
import fc from 'fast-check';

let server, call;
beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => ({ call } = await signInOverHttp(server)));
afterAll(() => server.close());

const push = async (body) => (await call('POST /sync/push', body)).body;
const pull = async (since = '') => (await call(`GET /sync/pull?since=${since}`)).body;
const range = (length, from = 0) => Array.from({ length }, (_, index) => from + index);

test('every field of every entity comes back as it went in', async () => {
  const text = `'); DROP TABLE fixes; -- "\\ \n null 🏔️ Þórsmörk`;
  const home = { lat: -33.9248685, lon: 0.1 + 0.2, label: text };
  const made = { stamp: stampOf(1), skipped: false };
  const values = {
    settings: {
      home,
      thresholdLatDeg: 0.1 + 0.2,
      thresholdLonDeg: 0.0001,
      thresholdAltM: 45.72,
      units: 'imperial',
      countFlights: false,
    },
    past_homes: { home: { ...home, until: '1999-12-31' } },
    fix_edits: {
      verdict: 'never',
      time: { takenAt: -1e12, utcOffsetMin: 345 },
      altitude: { altitudeM: null },
      placeName: '',
    },
    fix_origins: {
      origin: {
        source: 'file',
        track: text,
        importId: idOf(2),
        thresholdLatDeg: 0.1,
        thresholdLonDeg: 0.1,
        thresholdAltM: 50,
        fixIds: [idOf(3)],
      },
    },
    record_events: {
      note: text,
      dismissal: { ...made, lat: 1, lon: 2, altitudeM: null, track: 't', threshold: 0.1, from: 0, to: 1 },
    },
    region_visits: { dismissal: { ...made, until: 5 } },
    photo_refs: { photo: PHOTO, thumbUrl: '123' },
    trips: { title: { name: text, from: 0, to: 1 } },
    imports: { summary: { source: 'file', label: text, importedAt: 3, fixCount: 0 } },
  };
  const marks = Object.entries(MARK_FIELDS).flatMap(([entity, fields]) =>
    Object.keys(fields).map((field) => ({
      entity,
      id: idOf(1),
      field,
      value: values[entity][field],
      stamp: stampOf(2),
    })),
  );
  const fixes = [
    fixOf(1, { track: text, importId: idOf(2), takenAt: Date.UTC(1900, 0, 1), speedMps: 0.01, flight: true }),
  ];
  expect((await push({ fixes, marks })).refused).toEqual([]);
  const page = await pull();
  expect([page.fixes, page.marks]).toEqual([fixes, marks]);
});

test('copies of a row join to the same result in any order and any batches', async () => {
  const copy = fc.record({ stamp: fc.integer({ min: 1, max: 6 }), accuracyM: fc.constantFrom(null, 3, 30) });
  let row = 0;
  let cursor;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(copy, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 4 }),
      async (batches) => {
        row++;
        const asFix = ({ stamp, accuracyM }) =>
          fixOf(row, { stamp: stampOf(stamp), deleted: stamp % 2 === 0, accuracyM });
        const asNote = ({ stamp }) => noteOf(row, stamp % 2 ? `Note ${stamp}` : null, stamp);
        for (const batch of batches) await push({ fixes: batch.map(asFix), marks: batch.map(asNote) });
        const page = await pull(cursor);
        cursor = page.cursor;
        expect(page.fixes).toEqual([
          batches
            .flat()
            .map(asFix)
            .reduce((held, fix) => mergeFix(held, fix)),
        ]);
        expect(page.marks).toEqual([
          asNote({ stamp: Math.max(...batches.flat().map(({ stamp }) => stamp)) }),
        ]);
      },
    ),
    { seed: 6, numRuns: 30 },
  );
});

test('a bad row is refused alone, with its reason', async () => {
  const { refused } = await push({
    fixes: [fixOf(1, { lat: 91 }), fixOf(2), null],
    marks: [
      noteOf(1, 'a\0b'),
      noteOf(2, 'x'.repeat(10_001)),
      noteOf(3, 'Fine'),
      { ...noteOf(4, ''), entity: 'users' },
    ],
  });
  expect(refused.map(({ list, index, reason }) => `${list} ${index} ${reason.split(':')[0]}`)).toEqual([
    'fixes 0 lat',
    'fixes 2 row',
    'marks 0 value',
    'marks 1 value',
    'marks 3 The server does not know this kind of change',
  ]);
  expect(await pull()).toMatchObject({ fixes: [fixOf(2)], marks: [noteOf(3, 'Fine')] });
});

test("a newer app's row is refused, not stored without the keys that this server does not know", async () => {
  const { refused } = await push({
    fixes: [fixOf(1, { headingDeg: 90 }), fixOf(2, { floor: null })],
    marks: [photoOf(1, { ...PHOTO, crop: { x: 1 } }), photoOf(2)],
  });
  expect(refused.map(({ reason }) => reason)).toEqual(
    Array(3).fill(expect.stringContaining('does not know')),
  );
  expect(await pull()).toMatchObject({ fixes: [], marks: [photoOf(2)] });
});

test('a receipt shows whether the device has missed anything, and a repeat changes nothing', async () => {
  const { cursor } = await pull();
  const first = await push({ fixes: [fixOf(1)] });
  expect(first.before).toBe(cursor);
  expect((await push({ fixes: [fixOf(1)] })).head).toBe(first.head);

  const missed = await push({ fixes: [fixOf(2)] });
  expect((await push({ since: first.head, fixes: [fixOf(3)] })).before).toBe(missed.head);
  expect((await pull(first.head)).fixes).toEqual([fixOf(2), fixOf(3)]);
});

test('a reader beside three writers misses no row, and a long history comes in pages', async () => {
  const received = new Set();
  let [writing, cursor] = [true, ''];
  const writers = Promise.all(
    range(3).map(async (writer) => {
      for (const batch of range(15, writer * 15))
        await push({ fixes: range(50, batch * 50).map((step) => fixOf(step)) });
    }),
  ).finally(() => (writing = false));
  for (let last = false; !last;) {
    const finished = !writing;
    const page = await pull(cursor);
    page.fixes.forEach(({ id }) => received.add(id));
    [cursor, last] = [page.cursor, finished && page.cursor === page.head];
  }
  await writers;
  expect(received.size).toBe(2250);

  const first = await pull();
  const second = await pull(first.cursor);
  expect([first.fixes.length, first.remaining, second.fixes.length, second.cursor]).toEqual([
    2000,
    250,
    250,
    first.head,
  ]);
});

test('long notes make short pages', async () => {
  for (const batch of range(3))
    await push({ marks: range(60, batch * 60).map((id) => noteOf(id, 'x'.repeat(10_000))) });
  expect((await pull()).marks).toHaveLength(120);
});
