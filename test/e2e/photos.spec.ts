import { expectAccessible } from '../browser/accessibility';
import { expect, test } from '../browser/fixtures';
import { addPhotos, openInSettings, photo, pictureWidths } from '../browser/photos';
import { heifFile } from '../node/photo-file';

const OSLO = photo('oslo.jpg', { lat: 59.91, lon: 10.75, dateTimeOriginal: '2020:07:01 12:00:00' });
const ROME = photo('rome.jpg', { lat: 41.89, lon: 12.49, dateTimeOriginal: '2021:07:01 12:00:00' });
const LIMA = {
  name: 'lima.heic',
  mimeType: 'image/heic',
  buffer: heifFile({ lat: -12.05, lon: -77.04, dateTimeOriginal: '2012:02:01 09:00:00' }),
};

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function choose(page, ...photos) {
  const picker = page.getByRole('dialog');
  for (const { name } of photos) await picker.getByRole('checkbox', { name }).check();
  await press(picker, 'Done');
}

test('from denied access, through a selection, to catching up on a new photo', async ({ page, panel }) => {
  await addPhotos(page, [OSLO, ROME, photo('screenshot.jpg', {})]);
  await panel.setPermissions({ photos: 'denied' });
  await openInSettings(page, 'Import from photos');
  await expect(page.getByRole('heading', { name: 'Photo access is off' })).toBeVisible();

  await panel.setPermissions({ photos: 'limited' });
  await expect(page.getByText('Only selected photos are scanned')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Select more photos');
  await choose(page, OSLO, { name: 'screenshot.jpg' });
  await press(page, 'Scan photos');
  await press(page, 'Import');
  await expect(page.getByText(/1 country and 1 continent/)).toBeVisible();
  await expect(page.getByText('No position', { exact: true })).toBeVisible();
  await press(page, 'Done');

  await addPhotos(page, [LIMA]);
  await panel.setPermissions({ photos: 'full' });
  await expect(page.getByText(/add Peru, Italy and South America/)).toBeVisible();
  await press(page, 'Review photos');
  await press(page, 'Import');
  await press(page, 'Done');
  await expect(page.getByTestId('record-south')).toContainText('12.05°');
  await expect(page.getByText('New photos to review')).toBeHidden();
});

test.describe(() => {
  test.use({ start: 'firstFix' });

  test('attached photos show, page, come off with Undo, and outlive their originals', async ({
    page,
    panel,
  }) => {
    const viewed = (number) => pictureWidths(page.getByRole('img', { name: `Photo ${number}` }));
    await addPhotos(page, [OSLO, ROME]);
    await page.getByTestId('record-north').getByText('40.00°').click();
    await press(page, 'Attach photos');
    await choose(page, OSLO, ROME);
    await expect(page.getByTestId('toast')).toContainText('2 photos attached');

    await press(page, 'Open photo 2 of 2');
    await expect(page.getByRole('img', { name: 'Photo 2' })).toBeInViewport({ ratio: 0.9 });
    await expect.poll(() => viewed(2)).toEqual([400, 480]);
    await expectAccessible(page);
    await press(page, 'Previous photo');
    await expect(page.getByRole('img', { name: 'Photo 1' })).toBeInViewport({ ratio: 0.9 });
    await press(page, 'Remove photo');
    await expect(page.getByRole('img', { name: 'Photo 2' })).toBeHidden();
    await press(page, 'Undo');
    await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();

    await panel.press('Photo library', 'Empty');
    await page.reload();
    await expect.poll(() => pictureWidths(page.getByTestId('record-north'))).toEqual([400]);
    await page.getByRole('tab', { name: 'History' }).click();
    const row = page.getByTestId('history-row').filter({ hasText: 'Northernmost' });
    await expect.poll(() => pictureWidths(row)).toEqual([400]);
    await row.click();
    await press(page, 'Open photo 1 of 2');
    await expect(page.getByText('This is a small copy')).toBeVisible();
    await expect.poll(() => viewed(1)).toEqual([400]);
  });
});
