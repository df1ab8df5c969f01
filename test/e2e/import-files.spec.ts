import { expectAccessible } from '../browser/accessibility';
import { signIn, unusedEmail } from '../browser/account';
import { expect, test } from '../browser/fixtures';
import { openInSettings } from '../browser/photos';
import { at, flight } from '../histories/legs';
import { trackText } from '../histories/track-files';
import { AIRPORTS, travelLog } from '../histories/travel-log';

const [, , HELSINKI, TOKYO] = AIRPORTS;
const DEPARTURE = Date.UTC(2024, 5, 10, 12);
const timeline = trackText('records', [
  at({ lat: 69.65, lon: 18.96 }, '2024-06-01T12:00Z'),
  at(HELSINKI, DEPARTURE),
  ...flight(HELSINKI, TOKYO, DEPARTURE, 300_000),
]);
const route = '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function choose(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose files')]);
  await chooser.setFiles(
    Object.entries(files).map(([name, text]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    })),
  );
}

test('a Timeline is reviewed, imported without a friend’s trip, and undone', async ({ page, panel }) => {
  const box = (name) => page.getByRole('checkbox', { name });
  await openInSettings(page, 'Import from files');
  await choose(page, { 'plan.gpx': route });
  await expect(page.getByRole('alert')).toContainText('plan.gpx has positions but no times');

  await choose(page, { 'Records.json': timeline, 'plan.gpx': route });
  await expect(page.getByText('Found 6 records, 3 countries and 2 continents')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Not every file could be used');
  await box(/^Northernmost, 69.65° N, Tromsø.*Jun 1, 2024/s).click();
  await expect(page.getByText('60.32° N becomes the record instead.')).toBeVisible();
  await expect(box('Select all')).toHaveAttribute('aria-checked', 'mixed');
  await expectAccessible(page);
  await page.mouse.wheel(0, 600);
  await box(/^Norway/).click();

  await press(page, 'Import');
  await expect(page.getByText('It brought you 6 records, 2 countries and 2 continents.')).toBeVisible();
  await expect(page.getByText('In the air', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Done');
  await expect(page.getByTestId('record-north')).toContainText('60.32°');
  expect(await panel.notifications()).toEqual([]);

  await openInSettings(page, 'Import from files');
  await choose(page, { 'Again.json': timeline });
  await expect(page.getByText('Nothing new')).toBeVisible();
  await press(page, 'See skipped items');
  await press(page, 'Include Norway');
  await expect(page.getByTestId('toast')).toContainText('Norway included');
  await press(page, 'Undo import of Records.json and 1 more');
  await press(page, 'Remove');
  await expect(page.getByText('No imports yet')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Done');
  await expect(page.getByTestId('record-north')).toContainText('Not yet set');
});

test('undoing one of two imports of the same file from different devices keeps the history', async ({
  page,
  openPhone,
}) => {
  const email = unusedEmail();
  async function importAndSignIn(devicePage, fileName, signInAnswer) {
    await openInSettings(devicePage, 'Import from files');
    await choose(devicePage, { [fileName]: timeline });
    await press(devicePage, 'Import');
    await press(devicePage, 'Done');
    await openInSettings(devicePage, 'Sign in');
    await signIn(devicePage, email);
    await press(devicePage, signInAnswer);
    await expect(devicePage.getByTestId('sync-status')).toContainText('Up to date');
  }
  await importAndSignIn(page, 'Phone.json', 'Done');
  // The later clock makes the tablet's import the origin of every fix.
  const tabletPage = (await openPhone({ start: 'empty', time: '2027-06-16T12:00' })).page;
  await importAndSignIn(tabletPage, 'Tablet.json', 'Don’t track here');

  await tabletPage.getByRole('button', { name: 'Past imports' }).click();
  await press(tabletPage, 'Undo import of Tablet.json');
  await press(tabletPage, 'Remove');

  await expect(tabletPage.getByTestId('toast')).toContainText('109 positions that you also added elsewhere');
  await press(tabletPage, 'Back');
  await press(tabletPage, 'Back');
  await expect(tabletPage.getByTestId('record-north')).toContainText('69.65°');
});

test('a long import shows its progress, and Cancel changes nothing', async ({ page }) => {
  await openInSettings(page, 'Import from files');
  // A slow disk keeps the import under way on any machine.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = function () {
      return new Promise((resolve) => setTimeout(resolve, 700)).then(() => arrayBuffer.call(this));
    };
  });
  await choose(page, {
    'Records.json': trackText('records', travelLog({ points: 30_000, seed: 1, everyMs: 60_000, flying: 0 })),
  });
  await expect(page.getByText(/ left$/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Stay');
  await expect(page.getByRole('progressbar', { name: 'Reading' })).not.toHaveAttribute('aria-valuenow', '0');
  await press(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Choose files' })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Past imports');
  await expect(page.getByText('No imports yet')).toBeVisible();
});
