import { heifFile, jpegFile } from '@milestones/test/node/photo-file';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, Query } from 'expo-media-library';
import * as legacy from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { createPhotoLibrary } from './photo-library';

jest.mock('expo-media-library', () => ({
  Asset: jest.fn(),
  Query: jest.fn(),
  AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
  MediaType: { IMAGE: 'image' },
}));
jest.mock('expo-media-library/legacy', () => ({
  getAssetInfoAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const onIos = Platform.OS === 'ios';
const BARE_ID = onIos ? 'ED7AC36B-A150/L0/001' : '42';
const ID = onIos ? `ph://${BARE_ID}` : `content://media/external/images/media/${BARE_ID}`;
const ZERMATT = { lat: 46.02, lon: 7.75, altitudeM: 1608 };
const library = createPhotoLibrary();

function save(folder, name, bytes) {
  const file = new File(folder, name);
  file.write(new Uint8Array(bytes));
  return file;
}

/** Has the library hold one asset, and answer about it as each platform's native module does. */
function holdAsset({ location = null, bytes = null }) {
  const uri = bytes && save(Paths.document, 'Summit #2 at 100%.jpg', bytes).uri;
  const calls = { downloads: 0 };
  Asset.mockImplementation((id) => {
    const answer = (reply) => async () => {
      if (id !== ID) throw new Error('Asset not found');
      return reply();
    };
    return {
      getFilename: answer(() => 'IMG_0001.HEIC'),
      getLocation: answer(() => (onIos ? location : null)),
      getIsInCloud: answer(() => !uri),
      getUri: answer(() => uri ?? void (calls.downloads += 1)),
    };
  });
  legacy.getAssetInfoAsync.mockImplementation(async (id) =>
    id === '42' ? { id, ...(uri && { localUri: decodeURIComponent(uri), location }) } : null,
  );
  return calls;
}

function holdManipulator(width, height) {
  const calls = { sizes: [], unreleased: 0 };
  const shared = (object) => ((calls.unreleased += 1), { ...object, release: () => (calls.unreleased -= 1) });
  ImageManipulator.manipulate.mockImplementation((uri) => {
    const context = shared({
      resize: (size) => (calls.sizes.push(size), context),
      async renderAsync() {
        if (uri.endsWith('broken')) throw new Error('Could not load the image');
        return shared({
          width,
          height,
          saveAsync: async () => ({ uri: save(Paths.cache, 'small.jpg', [1, 2]).uri }),
        });
      },
    });
    return context;
  });
  return calls;
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'all' }, 'full'],
  [{ status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'undetermined', granted: false, canAskAgain: true, accessPrivileges: 'none' }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true, accessPrivileges: 'none' }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false, accessPrivileges: 'none' }, 'denied'],
])('reads the permission %j as %s', async (reply, access) => {
  legacy.getPermissionsAsync.mockResolvedValue(reply);
  expect(await library.access()).toBe(access);
  expect(legacy.getPermissionsAsync).toHaveBeenLastCalledWith(false, ['photo']);
});

test('pages through still photos', async () => {
  const steps = [];
  const query = {
    exeForMetadata: async () => [
      { id: ID, creationTime: 5 },
      { id: 'other', creationTime: null },
    ],
  };
  for (const name of ['eq', 'orderBy', 'offset', 'limit'])
    query[name] = (...values) => (steps.push([name, ...values]), query);
  Query.mockImplementation(() => query);

  expect(await library.list({ offset: 2000, limit: 10 })).toEqual([
    { id: ID, takenAt: 5 },
    { id: 'other', takenAt: null },
  ]);
  expect(steps).toEqual([
    ['eq', 'mediaType', 'image'],
    ['orderBy', 'creationTime'],
    ['offset', 2000],
    ['limit', 10],
  ]);
});

test('tells a position, no position and a missing asset apart', async () => {
  holdAsset({ location: { latitude: -33.9, longitude: 151.2 }, bytes: jpegFile({}) });
  expect(await library.locate(ID)).toEqual({ lat: -33.9, lon: 151.2 });
  await expect(library.locate(`${ID}0`)).rejects.toThrow();
  expect([await library.uri(ID), await library.uri(`${ID}0`)]).toEqual([ID, null]);

  holdAsset({ bytes: jpegFile({}) });
  expect(await library.locate(ID)).toBeNull();
});

test.each([
  ['at the start of a JPEG', jpegFile(ZERMATT)],
  ['at the end of a HEIF file', heifFile(ZERMATT, 300_000)],
])('reads the altitude %s', async (_, bytes) => {
  holdAsset({ bytes });
  expect(await library.readHeader(ID)).toMatchObject({ altitudeM: 1608 });
});

test('downloads no original for its header', async () => {
  const calls = holdAsset({});
  expect(await library.readHeader(ID).catch(() => 'unreadable')).toBe(onIos ? 'inCloud' : 'unreadable');
  expect(calls.downloads).toBe(0);
});

test.each([
  [4032, 3024, { width: 400 }],
  [3024, 4032, { height: 400 }],
  [120, 90, { width: 120 }],
])('makes a thumbnail of %d × %d, and leaves nothing behind', async (width, height, size) => {
  const calls = holdManipulator(width, height);
  expect([...(await library.thumbnail(ID))]).toEqual([1, 2]);
  expect(calls).toEqual({ sizes: [size], unreleased: 0 });
  expect(new File(Paths.cache, 'small.jpg').exists).toBe(false);
});

test('takes what it can from each picked photo, and deletes the picker’s copies', async () => {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create();
  const copies = [save(folder, 'picked', jpegFile(ZERMATT)), save(folder, 'broken', [0, 1, 2])];
  const calls = holdManipulator(800, 600);
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [
      { uri: copies[0].uri, assetId: BARE_ID },
      { uri: copies[1].uri, assetId: null },
    ],
  });
  expect(await library.pick(30)).toEqual([
    { assetId: ID, reading: expect.objectContaining({ altitudeM: 1608 }), thumbnail: Uint8Array.of(1, 2) },
    { assetId: null, reading: null, thumbnail: null },
  ]);
  expect([copies[0].exists, copies[1].exists, calls.unreleased]).toEqual([false, false, 0]);

  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await library.pick(30)).toEqual([]);
});

test('copies that a kill left behind go at the next start', () => {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create();
  const copy = save(folder, 'picked', jpegFile(ZERMATT));
  createPhotoLibrary();
  expect(copy.exists).toBe(false);
});
