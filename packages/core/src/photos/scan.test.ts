import { openTestApp } from '@milestones/test/node/open-test-app';
import { jpegFile } from '@milestones/test/node/photo-file';
import { createKeychain } from '@milestones/test/stand-ins/keychain';
import { createPhotoLibrary } from '@milestones/test/stand-ins/photo-library';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { InputError } from '../input-error';
import { DAY_MS, HOUR_MS } from '../time/local-time';
import { LIBRARY_CALLS } from './scan-job';
import { lastScannedRow } from './scanned-photos';

const PARIS = { name: 'Paris', lat: 48.8584, lon: 2.2945, time: Date.UTC(2019, 4, 1, 10), altitudeM: 35 };
const TOKYO = { name: 'Tokyo', lat: 35.68, lon: 139.77, time: Date.UTC(2009, 3, 2, 3) };
const manyInParis = (count) =>
  Array.from({ length: count }, (_, index) => ({ ...PARIS, time: PARIS.time + index * HOUR_MS }));

const folder = mkdtempSync(join(tmpdir(), 'photos-'));
let phone;
const open = async (options) => (phone = await openTestApp(options));
const importAll = async () => (await phone.app.photos.draft('library')).commit();
const codes = (regions) => regions.map(({ region }) => region.code).sort();

afterEach(async () => {
  await phone.app.close();
  expect(phone.errors.reported).toEqual([]);
});
afterAll(() => rmSync(folder, { recursive: true }));

test('nothing enters the history before Import, and Import is silent', async () => {
  const { app, photoLibrary, notifications } = await open();
  await phone.location.backgroundTask({ readings: [{ lat: 40, lon: -105, time: phone.clock.now() }] });
  photoLibrary.add([PARIS]);
  const before = await app.regions.visits();

  const draft = await app.photos.draft('library');
  const { regions } = draft.preview();
  expect(codes(regions)).toEqual(['EU', 'FR']);
  expect(await app.photos.cover(regions[0])).toBe('original:Paris');
  expect(await app.regions.visits()).toEqual(before);

  await draft.commit();
  await app.photos.settled();
  expect((await app.records.current()).north.spot).toMatchObject({
    source: 'photo',
    country: 'FR',
    altitudeM: 35,
  });
  expect(notifications.state.sent).toEqual([]);
});

test('a later scan reads only assets not seen before, however old, and drops those deleted', async () => {
  const { app, photoLibrary } = await open();
  const [paris] = photoLibrary.add([PARIS, { name: 'Screenshot', time: PARIS.time }]);
  await app.photos.draft('library');

  photoLibrary.remove([paris.id]);
  const [tokyo] = photoLibrary.add([TOKYO]);
  const locate = jest.spyOn(photoLibrary, 'locate');
  expect(codes((await app.photos.draft('library')).preview().regions)).toEqual(['AS', 'JP']);
  expect(locate.mock.calls).toEqual([[tokyo.id]]);
});

test('the same photos under other asset ids add nothing', async () => {
  const { app, photoLibrary } = await open();
  photoLibrary.add([PARIS, TOKYO]);
  await importAll();
  const history = await app.history.list({});

  photoLibrary.remove();
  photoLibrary.add([TOKYO, PARIS]);
  expect(await importAll()).toMatchObject({
    importId: null,
    records: [],
    regions: [],
    report: { newFixes: 0, remarks: [expect.stringMatching(/^2 photos are in your history already/)] },
  });
  expect(await app.history.list({})).toEqual(history);
});

test('a scan resumes after a restart, and overlaps a bounded number of calls', async () => {
  const file = join(folder, 'resume.db');
  const { photoLibrary } = await open({ file });
  photoLibrary.add(manyInParis(2100));
  const { locate } = photoLibrary;
  const cancel = new AbortController();
  const calls = { made: 0, underWay: 0, most: 0 };
  photoLibrary.locate = async (id) => {
    if (++calls.made === 1200) cancel.abort();
    calls.most = Math.max(calls.most, ++calls.underWay);
    await new Promise(setImmediate);
    calls.underWay -= 1;
    return locate(id);
  };
  await expect(phone.app.photos.draft('library', { signal: cancel.signal })).rejects.toThrow();
  expect(calls.most).toBe(LIBRARY_CALLS);
  await phone.app.close();

  calls.made = 0;
  await open({ ports: phone });
  expect((await phone.app.photos.draft('library')).report.newFixes).toBe(2100);
  expect(calls.made).toBeLessThanOrEqual(2100 - 1200 + LIBRARY_CALLS);
});

test('a slow scan saves as it goes, in case the app is killed', async () => {
  const { app, photoLibrary, clock } = await open();
  const last = photoLibrary.add(manyInParis(500)).at(-1);
  const { locate } = photoLibrary;
  let saved;
  photoLibrary.locate = async (id) => {
    if (id === last.id) saved = await lastScannedRow(app.ledger.db);
    clock.advance(20);
    return locate(id);
  };
  clock.setRunning(true);
  await app.photos.draft('library');
  expect(saved).toBe(400);
});

test('photos that are no fix are counted by reason, and the unreadable are tried again', async () => {
  const { app, photoLibrary } = await open();
  const [damaged] = photoLibrary.add([{ ...TOKYO, damaged: true }]);
  const taken = { dateTimeOriginal: '2024:05:01 00:10:00' };
  await photoLibrary.addFile('text.jpg', Buffer.from('This is no picture.'));
  await photoLibrary.addFile('zero.jpg', jpegFile({ lat: 0, lon: 0, ...taken }));
  await photoLibrary.addFile('nowhere.jpg', jpegFile(taken));
  await photoLibrary.addFile(
    '1970.jpg',
    jpegFile({ lat: 54, lon: 10, gpsDate: '1970:01:19', gpsTime: [1, 2, 3] }),
  );
  await photoLibrary.addFile('no-zone.jpg', jpegFile({ lat: 27.71, lon: 85.32, altitudeM: 1400, ...taken }));

  expect((await importAll()).report.setAside).toEqual({ unreadable: 2, noPosition: 2, undated: 1 });
  expect((await app.records.current()).highest.spot).toMatchObject({
    country: 'NP',
    takenAt: Date.parse('2024-05-01T00:10:00+05:45'),
  });

  damaged.damaged = false;
  expect(codes((await importAll()).regions)).toEqual(['JP']);
});

test('access withdrawn during a scan stops it, and spoils no later one', async () => {
  const { app, photoLibrary } = await open();
  photoLibrary.add([PARIS]);
  jest.spyOn(photoLibrary, 'locate').mockImplementationOnce(async () => {
    photoLibrary.state.access = 'denied';
    return null;
  });
  await expect(app.photos.draft('library')).rejects.toThrow(InputError);

  photoLibrary.state.access = 'full';
  expect(codes((await importAll()).regions)).toEqual(['EU', 'FR']);
});

test('a phone set up from another’s system backup forgets that one’s asset ids', async () => {
  const { photoLibrary, storage } = await open({ file: join(folder, 'cloned.db') });
  const [paris] = photoLibrary.add([PARIS]);
  await phone.app.photos.draft('library');
  await phone.app.close();

  await open({ ports: { storage, keychain: createKeychain(), photoLibrary: createPhotoLibrary() } });
  expect(phone.photoLibrary.add([TOKYO])[0].id).toBe(paris.id);
  expect(codes((await importAll()).regions)).toEqual(['AS', 'JP']);
});

describe('catching up', () => {
  async function reopenWith(shots) {
    phone.system.setForeground(false);
    phone.photoLibrary.add(shots);
    phone.system.setForeground(true);
    await phone.app.photos.settled();
    return phone.app.photos.catchUp();
  }

  test('asks once about new photos that would add something, and imports those alone', async () => {
    const { app } = await open();
    phone.photoLibrary.add([PARIS]);
    await importAll();
    expect(await reopenWith([{ ...PARIS, time: PARIS.time + DAY_MS }])).toBeNull();

    const catchUp = await reopenWith([TOKYO]);
    expect([catchUp.records.map(({ kind }) => kind), codes(catchUp.regions)]).toEqual([
      ['south', 'east'],
      ['AS', 'JP'],
    ]);
    expect(codes(await app.regions.visits())).toEqual(['EU', 'FR']);

    const { importId, report } = await (await app.photos.draft('new')).commit();
    expect([report.newFixes, await app.photos.catchUp()]).toEqual([2, null]);
    await app.imports.undo(importId);
    expect(await reopenWith([])).toBeNull();
  });

  test('a tracked fix takes from the prompt what it brings, and asks the library nothing', async () => {
    const { app, clock, photoLibrary } = await open();
    await reopenWith([{ ...PARIS, altitudeM: undefined, time: clock.now() - HOUR_MS }]);
    const access = jest.spyOn(photoLibrary, 'access');
    await app.tracking.deliver({ readings: [{ lat: PARIS.lat, lon: PARIS.lon, time: clock.now() }] });
    await app.photos.settled();
    expect(await app.photos.catchUp()).toBeNull();
    expect(access).not.toHaveBeenCalled();
  });

  test('before a first scan it reads recent photos only, and a dismissal lasts', async () => {
    const { app, clock } = await open();
    expect(codes((await reopenWith([TOKYO, { ...PARIS, time: clock.now() - DAY_MS }])).regions)).toEqual([
      'EU',
      'FR',
    ]);
    await app.photos.dismissCatchUp();
    expect(await reopenWith([])).toBeNull();
    expect(codes((await importAll()).regions)).toEqual(['AS', 'EU', 'FR', 'JP']);
  });
});
