import { AWKWARD_NOTE, liveIn } from '@milestones/test/histories/lived-in';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { fileOf } from '@milestones/test/stand-ins/files';
import fc from 'fast-check';
import Papa from 'papaparse';
import { SaxesParser } from 'saxes';
import { admit } from '../fixes/reading';
import { fileSource } from '../imports/files/file-source';
import { MINUTE_MS } from '../time/local-time';

let phone;
let empty;
beforeAll(async () => {
  [phone, empty] = [await openTestApp(), await openTestApp()];
  await liveIn(phone);
});
afterAll(() => Promise.all([phone.app.close(), empty.app.close()]));

async function exported(format, { app, sharing } = phone) {
  await app.exports.share(format);
  return sharing.shared.at(-1).text();
}

const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

/** The text of every element with a name. Throws on XML that is not well-formed. */
function textsOf(xml, name) {
  const texts = [];
  let text = '';
  const parser = new SaxesParser();
  parser.on('text', (read) => (text = read));
  parser.on('closetag', (tag) => tag.name === name && texts.push(text));
  parser.write(xml).close();
  return texts;
}

test('CSV has the milestones and the counted fixes, with local times, and no formula', async () => {
  const rows = rowsOf(await exported('csv'));
  expect(rows.find(({ title, standing }) => title === 'Northernmost' && standing === 'current').note).toBe(
    `'${AWKWARD_NOTE}`,
  );
  expect(rows.find(({ title }) => title === 'Nepal')).toMatchObject({
    type: 'visit',
    time: expect.stringMatching(/^2019-10-05T.{8}\+05:45$/),
    altitude: '2175',
    place: "'+Thamel <east>",
  });
  expect(rows.filter(({ type }) => type === 'position').map(({ longitude }) => longitude)).toEqual([
    '85.324',
    '18.9553',
    '151.2153',
    '-105.2705',
    '-104.6737',
    '-87.9048',
  ]);
});

test('GeoJSON puts longitude first, and keeps a note as it was typed', async () => {
  const { features } = JSON.parse(await exported('geojson'));
  expect(features.filter(({ properties }) => properties.note)).toMatchObject([
    {
      geometry: { type: 'Point', coordinates: [18.9553, 69.6492, 12] },
      properties: {
        title: 'Northernmost',
        time: '2022-01-09T20:00:00+01:00',
        country: 'NO',
        note: AWKWARD_NOTE,
      },
    },
  ]);
});

test('GPX has waypoints and tracks, and keeps markup as text', async () => {
  const gpx = await exported('gpx');
  expect(textsOf(gpx, 'desc')).toEqual([AWKWARD_NOTE]);
  expect(textsOf(gpx, 'name')).toContain('Highest: +Thamel <east>');
  expect([textsOf(gpx, 'src'), textsOf(gpx, 'trkpt').length]).toEqual([['photo', 'tracked', 'tracked'], 6]);
});

describe('with two devices at once, a friend’s photo and a place added by hand', () => {
  const START = Date.UTC(2024, 4, 1, 11, 30) + 123;
  const home = { lat: 40, lon: -105, label: 'Boulder' };
  let traveller;

  beforeAll(async () => {
    const { app, photoLibrary, clock } = (traveller = await openTestApp());
    await app.settings.update({ home });
    for (const [track, lat, lon, start] of [
      ['at home', 40, -105, START],
      ['in Tokyo', 35.6, 139.7, START + MINUTE_MS / 2],
    ]) {
      const walk = Array.from({ length: 120 }, (_, step) =>
        admit(
          { lat: lat + step / 1000, lon, time: start + step * MINUTE_MS },
          'tracked',
          app.atlas.borders,
          clock.now(),
        ),
      );
      await app.ledger.write((write) => write.addFixes(walk, { source: 'tracked', track, importId: null }));
    }
    photoLibrary.add([
      { name: 'Mine', lat: 40, lon: -105.3, time: START + 100_000, altitudeM: 1900 },
      { name: 'A friend’s', lat: -33.85, lon: 151.2, time: START + 200_000 },
      { name: 'Mine too', lat: 40, lon: -105.3, time: START + 310_000 },
    ]);
    await (await app.photos.draft('library')).commit();
    await app.fixes.addByHand({ lat: 64.1, lon: -21.9, date: '2024-05-01' });
  });
  afterAll(() => traveller.app.close());

  const milestonesOf = async ({ app }) =>
    (await app.history.list({})).entries.map(({ key, event, count, spot }) => [
      key,
      event?.value,
      count,
      spot.fixId,
      spot.takenAt,
    ]);

  test.each(['gpx', 'geojson', 'csv'])(
    'a %s file gives the same milestones in an empty app, and adds nothing to its own',
    async (format) => {
      const file = fileOf('export', await exported(format, traveller));
      const other = await openTestApp();
      await other.app.settings.update({ home });
      const { report } = await (await other.app.imports.draft(fileSource([file]))).commit();
      expect(report.setAside).toEqual({});
      expect(await milestonesOf(other)).toEqual(await milestonesOf(traveller));
      await other.app.close();

      const again = await traveller.app.imports.draft(fileSource([file]));
      expect(again.report).toMatchObject({ newFixes: 0, betterFixes: 0 });
    },
  );

  test('GPX has one track for each device', async () => {
    const sources = textsOf(await exported('gpx', traveller), 'src');
    expect(sources.filter((source) => source === 'tracked')).toHaveLength(2);
  });
});

test('a wipe deletes the app’s copy of an export', async () => {
  await exported('backup', empty);
  await empty.app.sync.deleteAllData();
  await empty.app.ledger.settled();
  expect(empty.sharing.shared).toEqual([]);
});

test('an empty history gives files that are still valid', async () => {
  expect(rowsOf(await exported('csv', empty))).toEqual([]);
  expect(JSON.parse(await exported('geojson', empty)).features).toEqual([]);
  expect(textsOf(await exported('gpx', empty), 'gpx')).toHaveLength(1);
});

test('cancelling offers no file', async () => {
  const cancel = new AbortController();
  const offered = phone.sharing.shared.length;
  await expect(
    phone.app.exports.share('gpx', { signal: cancel.signal, onProgress: () => cancel.abort() }),
  ).rejects.toThrow();
  expect(phone.sharing.shared).toHaveLength(offered);
});

test('any note stays text in every format', async () => {
  const { north } = await phone.app.records.current();
  const piece = fc.constantFrom(
    '=',
    '+',
    '-',
    '@',
    '<',
    '&',
    '"',
    ',',
    ';',
    '\n',
    '\t',
    '\u0007',
    ' ',
    ']]>',
    'a',
    '🌌',
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: piece, maxLength: 6 }), async (start) => {
      await phone.app.records.setNote(north.id, `${start}end`);
      const { note } = await phone.app.records.get(north.id);
      const [cell] = rowsOf(await exported('csv')).flatMap((row) => row.note || []);
      expect([cell.replace(/^'/, ''), /^\s*[=+\-@]/.test(cell)]).toEqual([note, false]);
      expect(textsOf(await exported('gpx'), 'desc')).toEqual([note.replaceAll('\u0007', '')]);
    }),
    { seed: 8, numRuns: 20 },
  );
  await phone.app.records.setNote(north.id, AWKWARD_NOTE);
});
