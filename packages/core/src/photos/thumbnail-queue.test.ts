import { openTestApp } from '@milestones/test/node/open-test-app';
import { fixId } from '../ids';
import { DAY_MS, MINUTE_MS } from '../time/local-time';
import { coverPhotoId } from './cover';

const START = Date.UTC(2020, 0, 1, 12);
/** Due north through Sweden, a day and a record apart. */
const stop = (day, more) => ({
  name: `Day ${day}`,
  lat: 57 + day / 8,
  lon: 15,
  time: START + day * DAY_MS,
  ...more,
});
const subjectOf = (event) => ({ fixId: event.spot.fixId, eventId: event.id });

let phone;
beforeEach(async () => (phone = await openTestApp()));
afterEach(async () => {
  await phone.app.close();
  expect(phone.errors.reported).toEqual([]);
});

async function importAll(shots) {
  phone.photoLibrary.add(shots);
  const result = await (await phone.app.photos.draft('library')).commit();
  await phone.app.photos.settled();
  return result;
}

const north = async () => (await phone.app.records.current()).north;
const nameIn = async (id) => Buffer.from((await phone.thumbnails.read(id)).subarray(6, -2)).toString();

async function thumbnailed() {
  await phone.app.photos.settled();
  await phone.app.ledger.settled();
  return Promise.all((await phone.thumbnails.list()).map(nameIn));
}

test('only milestones get thumbnails, current records first, and any other photo still shows', async () => {
  const snapshots = Array.from({ length: 50 }, (_, index) =>
    stop(1, { name: 'Snapshot', time: stop(1).time + (index + 1) * MINUTE_MS }),
  );
  await importAll([stop(0), stop(1), ...snapshots, stop(2), stop(3)]);
  expect(await thumbnailed()).toEqual(['Day 3', 'Day 0', 'Day 2', 'Day 1']);

  const spots = [];
  await phone.app.fixes.eachCounted(async (page) => void spots.push(...page));
  expect(await phone.app.photos.cover(spots[10])).toBe('original:Snapshot');
});

test('a photo that becomes the record after a delete gets its thumbnail then, even if it was once taken off', async () => {
  await importAll([stop(0), stop(1, { name: 'A friend’s', lat: 66 }), stop(2)]);
  expect(await thumbnailed()).not.toContain('Day 2');
  const [{ ref }] = await phone.app.photos.list({ fixId: fixId(stop(2).time, stop(2).lat, stop(2).lon) });
  const putBack = await phone.app.photos.remove(ref);
  await putBack();

  await phone.app.records.remove((await north()).id);
  await phone.app.photos.settled();
  expect(await nameIn(await coverPhotoId(phone.app.ledger.db, subjectOf(await north())))).toBe('Day 2');
});

test('undoing an import drops its thumbnails, and importing again brings them back', async () => {
  const { importId } = await importAll([stop(0), stop(1)]);
  await phone.app.imports.undo(importId);
  expect(await thumbnailed()).toEqual([]);

  await importAll([]);
  expect(await thumbnailed()).toEqual(['Day 1', 'Day 0']);
});

test('a photo that the user takes off its record stays off', async () => {
  const { app, system } = phone;
  await importAll([stop(0)]);
  const subject = subjectOf(await north());
  await app.photos.remove((await app.photos.list(subject))[0].ref);

  system.setForeground(false);
  system.setForeground(true);
  await importAll([]);
  expect([await thumbnailed(), await app.photos.list(subject), await app.photos.cover(subject)]).toEqual([
    [],
    [],
    null,
  ]);
});

test('attaching the photo that a record came from does not double it', async () => {
  await importAll([stop(0)]);
  phone.photoLibrary.choose = async () => phone.photoLibrary.state.photos;
  expect(await phone.app.photos.attach(await north())).toMatchObject({ added: 0, alreadyThere: 1 });

  const [picked] = await phone.photoLibrary.pick(1);
  phone.photoLibrary.pick = async () => [{ ...picked, assetId: null }];
  expect(await phone.app.photos.attach(await north())).toMatchObject({ added: 0, alreadyThere: 1 });
});

test('one that fails holds up no other, and is tried again at the next opening', async () => {
  jest.spyOn(phone.photoLibrary, 'thumbnail').mockRejectedValueOnce(new Error('The network is offline.'));
  await importAll([stop(0), stop(1)]);
  expect(await thumbnailed()).toEqual(['Day 0']);

  phone.system.setForeground(false);
  phone.system.setForeground(true);
  expect(await thumbnailed()).toEqual(['Day 0', 'Day 1']);
});

test('cloud originals of past records come down a few at a time', async () => {
  await importAll(Array.from({ length: 40 }, (_, day) => stop(day, { inCloud: true })));
  expect(await thumbnailed()).toHaveLength(2 + 25);

  phone.system.setForeground(false);
  phone.system.setForeground(true);
  expect(await thumbnailed()).toHaveLength(40);
});

test('a wipe leaves no thumbnail and no scanned position, even while one is being made', async () => {
  const { app, photoLibrary } = phone;
  await importAll([stop(0)]);
  const { thumbnail } = photoLibrary;
  photoLibrary.thumbnail = (id) => app.sync.deleteAllData().then(() => thumbnail(id));
  await importAll([stop(1)]);

  expect(await thumbnailed()).toEqual([]);
  for (const table of ['marks', 'photo_assets']) {
    expect(await app.ledger.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
