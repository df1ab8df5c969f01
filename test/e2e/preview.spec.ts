import { MINUTE_MS } from '@milestones/core/time/local-time';
import { expectAccessible } from '../browser/accessibility';
import { expect, test } from '../browser/fixtures';
import { along } from '../histories/legs';
import { trackText } from '../histories/track-files';

const gpxFile = (name, text) => ({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });

test('the phone outlasts a reload, passes to a second tab, and is emptied by a reinstall', async ({
  page,
  panel,
  context,
}) => {
  await panel.goTo({ lat: 40, lon: -105 });
  await panel.goTo({ lat: 40.5, lon: -105, altitudeM: 2345 });
  await panel.setAirplaneMode(true);

  await panel.setLocale('de-DE');
  await expect(page.getByTestId('record-highest')).toContainText('2.345 m');
  await panel.within('Phone', (section) => expect(section.getByLabel('Airplane mode')).toBeChecked());
  await panel.within('Clock', (section) => expect(section).toContainText('15. Juni 2027'));
  expect(await panel.notifications()).toHaveLength(1);

  await panel.reinstall();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await panel.notifications()).toEqual([]);
  await panel.within('Permissions', (section) =>
    expect(section.getByLabel('Location access')).toHaveValue('undetermined'),
  );
  await panel.press('Quick start', 'Skip set-up');
  await expect(page.getByTestId('record-south')).toContainText('40,50° N');

  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText('This phone is open in another tab')).toBeVisible();
  await page.close();
  await expect(secondTab.getByTestId('record-south')).toContainText('40,50° N');
});

test('playing a GPX file fills Records and History, and one with no times says so', async ({
  page,
  panel,
}) => {
  const route = gpxFile('route.gpx', '<gpx><rte><rtept lat="46" lon="14"/></rte></gpx>');
  await expect(panel.playGpx(route)).rejects.toThrow('route.gpx has no points with a usable time');

  const [ljubljana, klagenfurt] = [
    { lat: 46.05, lon: 14.51 },
    { lat: 46.62, lon: 14.31 },
  ];
  const drive = along(ljubljana, klagenfurt, Date.UTC(2019, 7, 5, 9), 5 * MINUTE_MS, () => ({
    kmh: 70,
    altitudeM: 450,
  }));
  await panel.playGpx(gpxFile('drive.gpx', trackText('gpx', drive)));

  await expect(page.getByTestId('record-south')).toContainText(/46\.10°\sN.*Aug 5, 2019/);
  await expect(page.getByTestId('record-highest')).toContainText('450 m');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('history-row').filter({ hasText: /New country.*Austria/ })).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 }, start: 'installed' });

  test('a newcomer sets a record in two clicks, opens it from its notification, and adds a second device', async ({
    page,
    panel,
  }) => {
    const phone = page.frameLocator('[name=screen]');
    await page.getByRole('button', { name: 'Skip set-up' }).click();
    await expect(phone.getByTestId('record-north')).toContainText('40.00° N');
    await page.getByRole('button', { name: 'Reykjavík Far north' }).click();

    await expect(phone.getByTestId('record-north')).toContainText('64.15° N');
    await panel.tapNotification(/Northernmost/);
    await expect(phone.getByRole('heading', { name: 'Northernmost' })).toBeVisible();
    await expect(phone.getByRole('button', { name: 'Delete record' })).toBeAttached();
    expect(await phone.locator('body').evaluate(() => innerWidth)).toBe(390);
    await expectAccessible(page);

    await page.getByRole('switch', { name: 'Second device' }).check();
    await page.getByRole('radio', { name: 'Second' }).check();
    const secondDesk = page.frameLocator('[name=second-desk]');
    await secondDesk.getByRole('button', { name: 'Skip set-up' }).click();
    await expect(secondDesk.frameLocator('[name=screen]').getByTestId('record-north')).toContainText(
      '40.00° N',
    );
  });
});
