import { openTestApp } from '@milestones/test/node/open-test-app';
import { attachedPhotoId, sourcePhotoId } from './photo-refs';

const CAPE = { lat: 71.1695, lon: 25.7832 };
const NOON = Date.UTC(2024, 5, 21, 10);
const GLOBE = { name: 'Globe', ...CAPE, time: NOON + 60_000 };
const CLIFF = { name: 'Cliff', ...CAPE, time: NOON + 120_000 };

const phones = [];
afterEach(() => Promise.all(phones.splice(0).map(({ app }) => app.close())));

async function atTheCape() {
  const phone = await openTestApp();
  phones.push(phone);
  const { app, photoLibrary } = phone;
  await app.fixes.addByHand({ ...CAPE, date: '2024-06-21' });
  const { north, east } = await app.records.current();
  const subjectOf = (event) => ({ fixId: event.spot.fixId, eventId: event.id });
  return {
    ...phone,
    subject: subjectOf(north),
    otherSubject: subjectOf(east),
    list: () => app.photos.list(subjectOf(north)),
    attach(photos) {
      photoLibrary.choose = async () => photos;
      return app.photos.attach(north);
    },
  };
}

test('attaches several in the order picked, each once, to that record alone', async () => {
  const { app, photoLibrary, attach, list, subject, otherSubject } = await atTheCape();
  const photos = photoLibrary.add([
    CLIFF,
    GLOBE,
    { ...GLOBE, name: 'Globe, in the same instant' },
    { name: 'Undated' },
    { name: 'Broken', damaged: true },
  ]);
  expect(await attach(null)).toEqual({ added: 0, alreadyThere: 0, unreadable: 0 });
  expect(await attach(photos)).toEqual({ added: 4, alreadyThere: 0, unreadable: 1 });
  expect(await attach(photos)).toEqual({ added: 0, alreadyThere: 4, unreadable: 1 });

  const shown = await list();
  expect(shown.map(({ original }) => original)).toEqual(
    photos.slice(0, 4).map(({ name }) => `original:${name}`),
  );
  expect(await app.photos.cover(subject)).toBe(shown[0].thumbnail);
  expect(await app.photos.cover({ fixId: subject.fixId })).toBe(shown[0].thumbnail);
  expect(await app.photos.cover(otherSubject)).toBeNull();
});

test('one photo attached on two phones is one reference', async () => {
  const [first, second] = [await atTheCape(), await atTheCape()];
  await first.attach(first.photoLibrary.add([GLOBE]));
  await second.attach(
    second.photoLibrary.add([CLIFF, { ...GLOBE, name: 'Globe, encoded otherwise' }]).slice(1),
  );
  expect((await second.list())[0].ref.id).toBe((await first.list())[0].ref.id);
});

test('reference ids are a stored format', () => {
  const id = '00ea1f2b-2000-8f5e-8d96-013a00500000';
  expect([sourcePhotoId(id), attachedPhotoId(id, '1')]).toEqual([
    '372ef9bb-8b2f-82fa-8dbe-50749df6805a',
    'da22b2ba-f6ca-8541-89d9-65eb9913ebe1',
  ]);
});

test('falls back from the asset id to time and position, to the thumbnail, to nothing', async () => {
  const { app, photoLibrary, thumbnails, attach, list, subject } = await atTheCape();
  await attach(photoLibrary.add([GLOBE]));

  photoLibrary.remove();
  const [, copy] = photoLibrary.add([
    { ...GLOBE, name: 'Elsewhere at that moment', lat: 60 },
    { ...GLOBE, name: 'Globe again', time: GLOBE.time + 400 },
  ]);
  expect(await list()).toMatchObject([{ original: 'original:Globe again' }]);

  photoLibrary.remove([copy.id]);
  const [photo] = await list();
  expect(photo).toMatchObject({ original: null, thumbnail: expect.stringContaining('image/jpeg') });

  jest.spyOn(photoLibrary, 'takenBetween').mockRejectedValueOnce(new Error('The library is busy.'));
  expect(await list()).toEqual([photo]);

  await thumbnails.remove(photo.ref.id);
  expect([await list(), await app.photos.cover(subject)]).toMatchObject([
    [{ original: null, thumbnail: null }],
    null,
  ]);
});

test('works with no access to the library, and removing has an Undo', async () => {
  const { app, photoLibrary, thumbnails, attach, list } = await atTheCape();
  photoLibrary.state.access = 'denied';
  await attach(photoLibrary.add([GLOBE, CLIFF]));
  const before = await list();

  const undo = await app.photos.remove(before[0].ref);
  await app.ledger.settled();
  expect([await list(), await thumbnails.list()]).toEqual([[before[1]], [before[1].ref.id]]);

  await undo();
  await app.ledger.settled();
  expect(await list()).toEqual(before);
});

test('a full disk attaches none, and leaves no file', async () => {
  const { photoLibrary, thumbnails, attach, list } = await atTheCape();
  const { write } = thumbnails;
  jest.spyOn(thumbnails, 'write').mockImplementationOnce(write).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(attach(photoLibrary.add([GLOBE, CLIFF]))).rejects.toThrow('ENOSPC');
  expect([await list(), await thumbnails.list()]).toEqual([[], []]);
});
