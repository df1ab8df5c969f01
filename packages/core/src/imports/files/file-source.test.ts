import { at } from '@milestones/test/histories/legs';
import { trackText } from '@milestones/test/histories/track-files';
import { openImporter } from '@milestones/test/node/open-importer';
import fc from 'fast-check';
import { gzipSync, strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';
import { InputError } from '../../input-error';
import { IMPORT_LIMITS } from '../limits';
import { fileSource } from './file-source';

const visit = (lat, lon) =>
  [0, 1, 2].map((step) => at({ lat: lat + step / 1000, lon }, Date.UTC(2024, 0, 1, step)));
const [capeTown, lima, singapore] = [
  trackText('gpx', visit(-33.9, 18.5)),
  trackText('records', visit(-12, -77)),
  trackText('csv', visit(1.35, 103.8)),
];
const savedPlaces = JSON.stringify({
  features: [
    {
      geometry: { type: 'Point', coordinates: [139.7, 35.7] },
      properties: { date: '2023-05-01T10:00:00Z', google_maps_url: 'http://maps.google.com/?cid=1' },
    },
  ],
});
const zip = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, data]) => [name, typeof data === 'string' ? strToU8(data) : data]),
    ),
  );
const changed = (bytes, index, value) => bytes.map((byte, place) => (place === index ? value : byte));
const directoryOf = (bytes) => Buffer.from(bytes).indexOf('PK\x01\x02');

let phone;
beforeAll(async () => (phone = await openImporter()));

const countriesIn = (draft) =>
  draft
    .preview()
    .regions.flatMap(({ region }) => (region.level === 'country' ? region.code : []))
    .sort();

test('a zip gives every track in it, at any depth and under any name, and nothing else', async () => {
  const draft = await phone.draft(
    zip({
      'Takeout/Zeitachse/Verlauf': lima,
      'Takeout/Zeitachse/Settings.json': '{"deviceSettings":[{}]}',
      'Takeout/Maps/Saved Places.json': savedPlaces,
      'Takeout/archive_browser.html': '<html>',
      'Takeout/contacts.csv': 'name,phone\nAda,1\n',
      '__MACOSX/._trip.kmz': '\0\x05',
      'trip.kmz': zip({ 'files/doc.xml': capeTown }),
      'ride.csv.gz': gzipSync(strToU8(singapore)),
    }),
  );
  expect(countriesIn(draft)).toEqual(['PE', 'SG', 'ZA']);
  expect(draft.report).toMatchObject({
    points: 9,
    leftOut: [],
    remarks: ['From 3 files: Google Takeout Records, GPX and CSV.'],
  });
});

test('recordings in a zip that cannot be read are named, not passed over', async () => {
  const { report } = await phone.draft(
    zip({ 'a.gpx': capeTown, 'b.gpx': '', 'c.fit.gz': gzipSync(strToU8('\x0e.FIT')) }),
  );
  expect(report.leftOut).toEqual([
    expect.stringMatching(/^b.gpx in track is empty/),
    expect.stringMatching(/^c.fit.gz in track is not in a format/),
  ]);
});

test('a zip written without sizes is read past data that looks like the end of a file', async () => {
  const parts = [];
  const archive = new Zip((_error, part) => parts.push(part));
  for (const [name, text] of [
    ['noise', 'PK\x07\x08 and PK\x03\x04 and more of it'],
    ['track', capeTown],
  ]) {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    entry.push(strToU8(text), true);
  }
  archive.end();
  expect(countriesIn(await phone.draft(Buffer.concat(parts)))).toEqual(['ZA']);
});

test('a zip with 64-bit sizes', async () => {
  const wide = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const small = Buffer.from(
    zipSync({
      track: [strToU8(capeTown), { level: 0, extra: { 7: wide(capeTown.length, capeTown.length, 0) } }],
    }),
  );
  const [directory, end] = [directoryOf(small), small.length - 22];
  small.writeUInt16LE(1, directory + 46 + 'track'.length);
  for (const field of [20, 24, 42]) small.writeUInt32LE(0xffffffff, directory + field);
  const end64 = [Buffer.from('PK\x06\x06'.padEnd(24, '\0')), wide(1, 1, end - directory, directory)];
  const locator = [Buffer.from('PK\x06\x07\0\0\0\0'), wide(end), Buffer.alloc(4)];
  const large = Buffer.concat([
    small.subarray(0, end),
    ...end64,
    ...locator,
    small.subarray(end).fill(0xff, 8, 20),
  ]);
  expect(countriesIn(await phone.draft(large))).toEqual(['ZA']);
});

test('of several files, one that is cut off is left out whole', async () => {
  const draft = await phone.draft({
    'a.gpx': capeTown,
    'b.json': lima.slice(0, -40),
    'copy of a.gpx': capeTown,
  });
  expect(countriesIn(draft)).toEqual(['ZA']);
  expect(draft.report).toMatchObject({
    points: 6,
    newFixes: 2,
    leftOut: [expect.stringMatching(/^b.json is cut off/)],
  });
});

const packed = zip({ 'a.gpx': capeTown });
const stored = zipSync({ 'a.gpx': strToU8(capeTown) }, { level: 0 });

test.each([
  ['is empty', ''],
  ['is empty', ' \r\n'],
  ['is not UTF-8 text', new Uint8Array(Buffer.from('\ufefflat,lon,time\n48.85,2.29,2024-05-01', 'utf16le'))],
  ['starts with “```json”, and is not in a format', '```json\n{}\n```'],
  ['is not in a format that can be imported', '<html><body/></html>'],
  ['is not in a format that can be imported', '{"songs":[{"title":"a"}]}'],
  ['holds no locations', '{"locations":[]}'],
  ['holds no locations', '<gpx><trk><trkseg/></trk></gpx>'],
  [
    'holds your Google Timeline settings',
    zip({ 'Settings.json': '{"deviceSettings":[]}', 'a.txt': 'hello' }),
  ],
  ['holds no file with locations', zip({ 'a.txt': 'hello' })],
  ['is a backup of this app', '{"format":"milestones-backup","version":1}\n'],
  ['has positions but no times', '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'],
  ['has positions but no times: none of its columns', 'lat,lon,seen\n1,2,2020-01-02\n'],
  ['has times that cannot be read for certain, such as “1.70964E+12”', 'lat,lon,time\n1,2,1.70964E+12\n'],
  [
    'has times that cannot be read for certain, such as “050324 101500”',
    'lat,lon,date,time\n1,2,050324,101500\n',
  ],
  ['holds places that you saved', savedPlaces],
  ['before 1980 or in the future', 'lat,lon,time\n1,2,1970-01-02T00:00:00Z\n'],
  ['too inaccurate', 'lat,lon,time,accuracy\n1,2,2020-01-02,3000\n'],
  ['no valid latitude and longitude', 'lat,lon,time\n0,0,2020-01-02\n91,2,2020-01-02\n'],
  ['is cut off', capeTown.slice(0, -30)],
  ['is cut off', lima.slice(0, -3)],
  ['is cut off', packed.slice(0, -30)],
  ['is cut off', gzipSync(strToU8(singapore)).slice(0, -30)],
  ['stops being valid XML in line 3', capeTown.replace('</ele>', '</elf>')],
  ['“G” is not valid JSON', lima.replace('"GPS"', 'GPS')],
  ['a.gpx in track is damaged', changed(stored, Buffer.from(stored).indexOf('18.5'), 0x32)],
  ['is protected by a password', changed(packed, directoryOf(packed) + 8, 1)],
  ['is packed in an unusual way', changed(packed, directoryOf(packed) + 10, 14)],
  ['is nested more than 64 levels deep', '['.repeat(100_000)],
  ['is nested more than 64 levels deep', '<gpx>'.repeat(100_000)],
  ['a single line longer than 1 MB', `lat,lon,time\n${'1'.repeat(2 ** 21)}`],
  ['is an archive more than 3 deep', zip({ a: zip({ b: zip({ c: packed }) }) })],
  ['unpacks to more than 250 times its size', gzipSync(Buffer.from('<gpx>'.padEnd(2 ** 24)))],
  ['holds more than 200 thousand files', changed(packed, packed.length - 7, 0x7f)],
  ['unpacks to more than 250 times its size', changed(packed, directoryOf(packed) + 27, 0x7f)],
])('a file that %s says so', async (cause, content) => {
  await expect(phone.draft(content)).rejects.toMatchObject({
    name: 'InputError',
    message: expect.stringContaining(cause),
  });
});

test.each([
  ['is larger than 16 GB', IMPORT_LIMITS.fileBytes + 1, '{'],
  ['holds a single value longer than 32 MB', 2 ** 32, '{"name":"'],
  ['holds a single value longer than 32 MB', 2 ** 32, '<gpx><name>'],
])('a file that %s is refused without being read to its end', async (cause, size, start) => {
  let readTo = 0;
  async function read(offset, length) {
    readTo = offset + length;
    return Buffer.from((offset === 0 ? start : '').padEnd(length, 'a'));
  }
  await expect(phone.imports.draft(fileSource([{ name: 'huge', size, read }]))).rejects.toThrow(cause);
  expect(readTo).toBeLessThan(IMPORT_LIMITS.valueBytes * 1.1);
});

test('a file that the system cannot read says so', async () => {
  const file = { name: 'cloud.gpx', size: 10, read: () => Promise.reject(new Error('EIO')) };
  await expect(phone.imports.draft(fileSource([file]))).rejects.toThrow('cloud.gpx could not be read');
});

test('damage anywhere in a file ends in a draft or a message, never in a crash', async () => {
  const samples = fc.constantFrom(
    ...[capeTown, lima, singapore].map((text) => strToU8(text)),
    packed,
    gzipSync(strToU8(lima)),
  );
  const survives = fc.asyncProperty(samples, fc.nat(), fc.nat(255), async (bytes, index, value) => {
    await phone
      .draft(changed(bytes, index % bytes.length, value))
      .catch((error) => expect(error).toBeInstanceOf(InputError));
  });
  await fc.assert(survives, { seed: 1, numRuns: 300 });
});
