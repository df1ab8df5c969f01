import { expect, test } from '../browser/fixtures';
import { addPhotos, openInSettings, photo, pictureWidths } from '../browser/photos';

const LIBRARY = [
  photo('boulder.jpg', {
    lat: 39.9992,
    lon: -105.2815,
    altitudeM: 1730,
    dateTimeOriginal: '2021:04:03 10:15:00',
  }),
  photo('paris.jpg', {
    lat: 48.8584,
    lon: 2.2945,
    altitudeM: 35,
    dateTimeOriginal: '2022:09:18 19:40:00',
    offsetTimeOriginal: '+02:00',
  }),
  photo('moab.jpg', {
    lat: 38.7436,
    lon: -109.4993,
    altitudeM: 1470,
    dateTimeOriginal: '2023:05:27 07:05:00',
  }),
];

async function importLibrary(page, review = async () => undefined) {
  await addPhotos(page, LIBRARY);
  await openInSettings(page, 'Import from photos');
  await page.getByRole('button', { name: 'Scan photos' }).click();
  await review();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test.use({ viewport: { width: 390, height: 1500 } });

test('acceptance 5: a photo import previews France and Europe, and adds them to Regions', async ({
  page,
  panel,
}) => {
  await importLibrary(page, async () => {
    const france = page.getByRole('checkbox', { name: /^France, .*Sep 18, 2022/ });
    await expect(france).toBeChecked();
    await expect(page.getByRole('checkbox', { name: /^Europe/ })).toBeChecked();
    await expect.poll(() => pictureWidths(france)).toEqual([480]);
  });

  await expect(page.getByTestId('record-north')).toContainText('48.86°');
  await expect.poll(() => pictureWidths(page.getByTestId('record-north'))).toEqual([400]);
  await page.getByRole('tab', { name: 'Regions' }).click();
  await expect(page.getByRole('button', { name: /^France.*2022/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Continents' }).click();
  await expect(page.getByRole('button', { name: /^Europe.*2022/ })).toBeVisible();
  expect(await panel.notificationsSent()).toBe(0);
});

test('acceptance 6: importing again, even under other asset ids, adds no visit or record', async ({
  page,
  panel,
}) => {
  await importLibrary(page);
  await page.getByRole('tab', { name: 'History' }).click();
  const rows = page.getByTestId('history-row');
  await expect(rows).toHaveCount(17);
  const history = await rows.allTextContents();

  await openInSettings(page, 'Import from photos');
  await page.getByRole('button', { name: 'Scan photos' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing new' })).toBeVisible();

  await panel.press('Photo library', 'Empty');
  await addPhotos(page, LIBRARY);
  await page.getByRole('button', { name: 'Start again' }).click();
  await page.getByRole('button', { name: 'Scan photos' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing new' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(rows).toHaveText(history);
});
