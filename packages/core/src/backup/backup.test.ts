import { fixSchema } from '@milestones/protocol/fix';
import { AWKWARD_NOTE, liveIn } from '@milestones/test/histories/lived-in';
import { fillWithHistory } from '@milestones/test/histories/seeded-history';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { startTestServer } from '@milestones/test/servers/test-server';
import { fileOf } from '@milestones/test/stand-ins/files';
import { createRandomness } from '@milestones/test/stand-ins/randomness';
import { importSteps, readPresentSteps } from '@milestones/test/sync/imports';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { InputError } from '../input-error';
import { fixOfRow } from '../storage/fix-rows';
import { markOfRow } from '../storage/marks';
import { FIX_COLUMNS } from './backup-format';
import { checkedLines } from './checked-lines';
import { readBackup } from './read-backup';

const VERSION_1 = readFileSync(`${__dirname}/fixtures/version-1.jsonl`, 'utf8');
const VERSION_2 = readFileSync(`${__dirname}/fixtures/version-2.jsonl`, 'utf8');

const phones = [];
async function open(options) {
  phones.push(await openTestApp(options));
  return phones.at(-1);
}

afterEach(async () => {
  for (const { app, errors } of phones.splice(0)) {
    await app.close();
    expect(errors.reported).toEqual([]);
  }
});

async function backUp({ app, sharing }) {
  await app.exports.share('backup');
  const file = sharing.shared.at(-1);
  return fileOf(file.name, await file.text());
}

/** The facts, and all that the user sees of them. */
async function dataOf({ app, thumbnails }) {
  await app.photos.settled();
  const { db } = app.ledger;
  const { home, units, thresholdLatDeg } = await app.settings.get();
  const marks = await db.selectFrom('marks').selectAll().where('field', '!=', 'thumbUrl').execute();
  return {
    fixes: (await db.selectFrom('fixes').selectAll().orderBy('id').execute()).map(fixOfRow),
    marks: marks.map(markOfRow),
    thumbnails: await Promise.all(
      (await thumbnails.list()).sort().map(async (id) => [id, [...(await thumbnails.read(id))]]),
    ),
    settings: { home, units, thresholdLatDeg },
    records: await app.records.current(),
    history: await app.history.list({}),
    trips: await app.trips.list(),
    imports: await app.imports.past(),
  };
}

test('backup, wipe and restore give equal data, and restoring again changes nothing', async () => {
  const phone = await open();
  const empty = await dataOf(phone);
  await liveIn(phone);
  await fillWithHistory(phone.app, { fixes: 700, seed: 8 });
  const before = await dataOf(phone);
  const backup = await backUp(phone);
  expect(backup.name).toBe('milestones-2027-06-15-backup.jsonl');

  phone.photoLibrary.remove();
  await phone.app.sync.deleteAllData();
  expect(await dataOf(phone)).toEqual(empty);
  const fixes = before.fixes.filter(({ deleted }) => !deleted).length;
  expect(await phone.app.exports.restore(backup)).toMatchObject({
    fixes,
    newFixes: fixes,
    thumbnails: before.thumbnails.length,
  });
  expect(await dataOf(phone)).toEqual(before);

  expect(await phone.app.exports.restore(backup)).toMatchObject({ fixes, newFixes: 0 });
  expect(await dataOf(phone)).toEqual(before);
});

test('signed in, what is restored after a wipe reaches the other devices, thumbnails included', async () => {
  const server = await startTestServer();
  async function signedIn() {
    const phone = await open({ serverUrl: server.url, clock: { stoppedAt: null } });
    const { account } = await phone.app.sync.requestCode({ email: 'ada@example.com' });
    await phone.app.sync.signIn(account, await server.inbox.codeFor(account.email));
    await phone.app.sync.syncNow();
    return phone;
  }
  try {
    const phone = await signedIn();
    await liveIn(phone);
    await phone.app.sync.syncNow();
    const tablet = await signedIn();
    const before = await dataOf(phone);
    expect(await dataOf(tablet)).toEqual(before);

    const backup = await backUp(phone);
    phone.photoLibrary.remove();
    expect(await phone.app.sync.deleteAllData()).toEqual({ cloud: true });
    await phone.app.exports.restore(backup);
    for (const { app } of [phone, tablet, phone]) await app.sync.syncNow();
    for (const device of [phone, tablet, await signedIn()]) expect(await dataOf(device)).toEqual(before);
  } finally {
    await server.close();
  }
});

test('merging keeps what was added, changed and removed since the backup', async () => {
  const phone = await open();
  const { app, thumbnails } = phone;
  await liveIn(phone);
  const backup = await backUp(phone);
  const { north } = await app.records.current();
  await app.records.setNote(north.id, 'Written later');
  await app.fixes.addByHand({ lat: -54.8, lon: -68.3, date: '2026-01-01' });
  const [{ ref }] = await app.photos.list({ fixId: north.spot.fixId, eventId: north.id });
  await app.photos.remove(ref);
  const before = await dataOf(phone);

  await app.exports.restore(backup);
  expect(await dataOf(phone)).toEqual(before);
  expect(await thumbnails.list()).not.toContain(ref.id);
});

test('a backup holds every field of a fix, and every mark however many there are', async () => {
  expect([...FIX_COLUMNS].sort()).toEqual(Object.keys(fixSchema.shape).sort());

  const [phone, other] = [await open(), await open()];
  await phone.app.ledger.write(async (write) => {
    for (let note = 0; note < 250; note++)
      await write.setMark('record_events', phone.randomness.uuid(), 'note', `${note}`);
  });
  await other.app.exports.restore(await backUp(phone));
  expect((await dataOf(other)).marks).toHaveLength(250);
});

describe('a backup whose import overlaps an import on the device', () => {
  let phone, backup, importId;
  beforeEach(async () => {
    const oldPhone = await open({ ports: { randomness: createRandomness(1) } });
    await importSteps({ journal: oldPhone.app }, [0, 1]);
    backup = await backUp(oldPhone);
    // The later clock gives this phone's import the later stamp, so it becomes the origin of the shared fix.
    const clock = { stoppedAt: oldPhone.clock.now() + 1000 };
    phone = await open({ clock, ports: { randomness: createRandomness(2) } });
    importId = await importSteps({ journal: phone.app }, [1, 2]);
    await phone.app.exports.restore(backup);
  });

  test("keeps its fixes when the device's import is undone", async () => {
    await phone.app.imports.undo(importId);

    expect(await readPresentSteps({ journal: phone.app })).toEqual([0, 1]);
  });

  test('changes nothing when it is restored again', async () => {
    const expected = await dataOf(phone);

    await phone.app.exports.restore(backup);

    expect(await dataOf(phone)).toEqual(expected);
  });
});

test('the backup that version 2 wrote restores both origins of a fix', async () => {
  const { app } = await open();
  await app.exports.restore(fileOf('backup.jsonl', VERSION_2));
  const [laterImport] = await app.imports.past();

  await app.imports.undo(laterImport.id);

  expect(await readPresentSteps({ journal: app })).toEqual([0, 1]);
});

describe('the backup that version 1 wrote', () => {
  test.each([
    ['as it is', VERSION_1],
    ['after an editor on Windows saved it', `\ufeff${VERSION_1.trimEnd().replaceAll('\n', '\r\n')}`],
  ])('opens %s', async (_, text) => {
    const phone = await open();
    const { app } = phone;
    await app.exports.restore(fileOf('renamed.txt', text));

    const { north, south, highest } = await app.records.current();
    expect(north).toMatchObject({ value: 69.6492, note: AWKWARD_NOTE, spot: { source: 'photo' } });
    expect(south.spot.country).toBe('NP');
    expect(highest).toMatchObject({ value: 2175, spot: { placeName: '+Thamel <east>' } });
    const countries = (await app.regions.visits()).filter(({ region }) => region.level === 'country');
    expect(countries.map(({ region }) => region.code)).toEqual(['NP', 'NO', 'US']);
    expect(await app.settings.get()).toMatchObject({ home: { label: 'Boulder' }, thresholdAltM: 25 });
    expect(await app.settings.pastHomes()).toMatchObject([{ label: 'Seattle' }]);
    expect((await app.trips.list())[0].name).toBe('Windy weekend');
    const photos = await app.photos.list({ fixId: north.spot.fixId, eventId: north.id });
    expect(photos.map(({ thumbnail }) => thumbnail)).toEqual([expect.any(String), expect.any(String)]);
  });

  test('is refused with any one character changed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(VERSION_1.length - 2), async (at) => {
        const text = VERSION_1.slice(0, at) + (VERSION_1[at] === '1' ? '2' : '1') + VERSION_1.slice(at + 1);
        await expect(readBackup(fileOf('backup.jsonl', text), async () => undefined)).rejects.toThrow(
          InputError,
        );
      }),
      { seed: 8 },
    );
  });

  const lines = VERSION_1.trimEnd().split('\n');
  /** As another program might write it, with checksums that agree. */
  function rewritten(pattern, replacement) {
    const checked = checkedLines();
    const values = VERSION_1.replace(pattern, replacement).trimEnd().split('\n');
    return values.map((line) => checked.write({ ...JSON.parse(line), crc: undefined })).join('');
  }
  test.each([
    ['emptied', '', /is empty/],
    ['of another kind', '{"locations":[]}', /is not a backup/],
    ['cut within a line', VERSION_1.slice(0, -90), /is cut off/],
    ['cut after a line', `${lines.slice(0, -1).join('\n')}\n`, /is cut off/],
    ['short of a line', lines.filter((_, index) => index !== 2).join('\n'), /line 3 is not as it was saved/],
    [
      'with one digit changed',
      VERSION_1.replace('",69.6492,', '",79.6492,'),
      /line 3 is not as it was saved/,
    ],
    ['with a latitude off the Earth', rewritten('",69.6492,', '",99.6492,'), /line 3 cannot be read/],
    [
      'with a path for a thumbnail’s name',
      rewritten(/("thumbnail","id":")[^"]+/, '$1../x'),
      /line 4 cannot be read/,
    ],
    ['with an endless line', `${lines[0]}\n${'x'.repeat(8_100_000)}`, /line 2 is too long/],
    ['written twice into one file', VERSION_1 + VERSION_1, /something follows its end/],
    ['of a later version', VERSION_1.replace('"version":1', '"version":3'), /newer version/],
  ])('%s is refused, and changes nothing', async (_, text, message) => {
    const phone = await open();
    const before = await dataOf(phone);
    const refusal = await phone.app.exports.restore(fileOf('backup.jsonl', text)).catch((error) => error);
    expect(refusal).toBeInstanceOf(InputError);
    expect(refusal.message).toMatch(message);
    expect(await dataOf(phone)).toEqual(before);
  });

  test('changes nothing if the restore is cancelled', async () => {
    const phone = await open();
    const before = await dataOf(phone);
    const cancel = new AbortController();
    const { write } = phone.thumbnails;
    phone.thumbnails.write = (id, jpeg) => write(id, jpeg).then(() => cancel.abort());
    await expect(
      phone.app.exports.restore(fileOf('backup.jsonl', VERSION_1), { signal: cancel.signal }),
    ).rejects.toThrow();
    expect(await dataOf(phone)).toEqual(before);
  });
});
