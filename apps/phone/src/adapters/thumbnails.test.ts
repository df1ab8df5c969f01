import { Directory, File, Paths } from 'expo-file-system';
import { createThumbnails } from './thumbnails';

const thumbnails = createThumbnails();

test('keeps thumbnails among the documents, which the system never clears', async () => {
  expect([await thumbnails.list(), await thumbnails.read('a'), await thumbnails.uri('a')]).toEqual([
    [],
    null,
    null,
  ]);
  await thumbnails.remove('a');

  await thumbnails.write('a', Uint8Array.of(1));
  await thumbnails.write('a', Uint8Array.of(2, 3));
  await thumbnails.write('b', Uint8Array.of(4));
  await thumbnails.remove('b');
  expect(await thumbnails.list()).toEqual(['a']);
  expect(await thumbnails.read('a')).toEqual(Uint8Array.of(2, 3));
  expect(await thumbnails.uri('a')).toBe(`${Paths.document.uri}thumbnails/a.jpg`);
});

test('a write that fails half-way leaves no thumbnail, and nothing that a wipe would miss', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.subarray(0, 1));
    throw new Error('No space left on device');
  });
  await expect(thumbnails.write('c', Uint8Array.of(5, 6))).rejects.toThrow('No space');
  expect(await thumbnails.read('c')).toBeNull();

  for (const id of await thumbnails.list()) await thumbnails.remove(id);
  expect(new Directory(Paths.document, 'thumbnails').list()).toEqual([]);
});
