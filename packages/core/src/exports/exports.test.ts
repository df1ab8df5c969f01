import { AWKWARD_NOTE, liveIn } from '@milestones/test/histories/lived-in';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { fileOf } from '@milestones/test/stand-ins/files';
import fc from 'fast-check';
import Papa from 'papaparse';
import { SaxesParser } from 'saxes';
import { fileSource } from '../imports/files/file-source';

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
  expect([textsOf(gpx, 'src'), textsOf(gpx, 'trkpt').length]).toEqual([['photo', 'tracked'], 6]);
});

test.each(['gpx', 'geojson', 'csv'])('the app reads its own %s file back', async (format) => {
  const source = fileSource([fileOf('export', await exported(format))]);
  const draft = await empty.app.imports.draft(source);
  const { spot } = (await phone.app.records.current()).highest;
  expect(draft.report.newFixes).toBe(6);
  expect(draft.preview().records.find(({ kind }) => kind === 'highest').record).toMatchObject({
    value: 2175,
    lat: spot.lat,
    lon: spot.lon,
    takenAt: spot.takenAt,
  });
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
