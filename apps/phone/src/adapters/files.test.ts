import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createFiles().pick()).toEqual([]);
});

test('reads any part of a file, and deletes it only if it is a copy', async () => {
  const stored = new File(Paths.cache, 'picked.json');
  stored.write('0123456789');
  // Android gives a null size where the document's provider states none.
  const assets = [{ uri: stored.uri, name: 'Timeline.json', size: null, lastModified: 0 }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  const [file] = await createFiles().pick();
  const copies = Platform.OS === 'ios';
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ multiple: true, copyToCacheDirectory: copies });
  expect(file).toMatchObject({ name: 'Timeline.json', size: 10 });
  const text = async (offset, length) => String.fromCharCode(...(await file.read(offset, length)));
  expect([await text(7, 9), await text(2, 3), await text(10, 1)]).toEqual(['789', '234', '']);

  await file.close();
  await file.close();
  expect(stored.exists).toBe(!copies);
});
