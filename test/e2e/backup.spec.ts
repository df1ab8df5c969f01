import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../browser/accessibility';
import { expect, test } from '../browser/fixtures';
import { addPhotos, openInSettings, photo, pictureWidths } from '../browser/photos';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function save(page, row) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: row }).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'text/plain',
    buffer: await readFile(await download.path()),
  };
}

async function restore(page, button, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button }).click(),
  ]);
  await chooser.setFiles(file);
  await press(page, 'Restore');
}

test('a backup carries records and their photos to a phone with no account', async ({ page, openPhone }) => {
  await addPhotos(page, [
    photo('oslo.jpg', { lat: 59.91, lon: 10.75, dateTimeOriginal: '2020:07:01 12:00:00' }),
  ]);
  await openInSettings(page, 'Import from photos');
  for (const button of ['Scan photos', 'Import', 'Done']) await press(page, button);
  await expect.poll(() => pictureWidths(page.getByTestId('record-north'))).toEqual([400]);

  await openInSettings(page, 'Backup and export');
  await expectAccessible(page);
  expect(String((await save(page, 'CSV')).buffer)).toContain(
    'visit,Norway,,2020-07-01T12:00:00+02:00,59.91,10.75',
  );
  const backup = await save(page, 'Save a backup');
  expect(backup.name).toBe('milestones-2027-06-15-backup.jsonl');

  await restore(page, 'Restore a backup', { ...backup, buffer: backup.buffer.subarray(0, 900) });
  await expect(page.getByText(`${backup.name} is cut off before its end.`)).toBeVisible();

  const other = (await openPhone()).page;
  await openInSettings(other, 'Import from files');
  await restore(other, 'Choose files', backup);
  await expect(other.getByText('The backup of Jun 15, 2027 holds 1 position and 1 photo.')).toBeVisible();
  await other.reload();
  await expect(other.getByTestId('record-north')).toContainText('59.91°');
  await expect.poll(() => pictureWidths(other.getByTestId('record-north'))).toEqual([400]);
});
