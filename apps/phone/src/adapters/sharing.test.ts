import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const sharedFile = (name) => new File(Paths.cache, 'shared', name);

beforeEach(() => shareAsync.mockClear());

test('offers the pieces as one file, and keeps it until the next start', async () => {
  await createSharing().share({ name: 'a.csv', mimeType: 'text/csv' }, async (append) => {
    await append(Uint8Array.of(97));
    await append(Uint8Array.of(98, 99));
  });
  expect(shareAsync).toHaveBeenCalledWith(sharedFile('a.csv').uri, {
    mimeType: 'text/csv',
    dialogTitle: 'a.csv',
  });
  expect(await sharedFile('a.csv').text()).toBe('abc');

  createSharing();
  expect(sharedFile('a.csv').exists).toBe(false);
});

test('a file that is not finished is neither offered nor kept', async () => {
  const sharing = createSharing().share({ name: 'b.csv', mimeType: 'text/csv' }, async (append) => {
    await append(Uint8Array.of(97));
    throw new Error('Cancelled');
  });
  await expect(sharing).rejects.toThrow('Cancelled');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(sharedFile('b.csv').exists).toBe(false);
});
