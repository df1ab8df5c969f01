import { expectAccessible } from '../browser/accessibility';
import { controlsOf } from '../browser/controls';
import { expect, test } from '../browser/fixtures';

test.use({ start: 'firstFix', locale: 'de-DE', colorScheme: 'dark' });

test('thresholds, units and a move of house change the records', async ({ page, panel }) => {
  const { press, choose, fill, toggle } = controlsOf(page);
  await press('Settings');
  await expectAccessible(page);
  await press(/^Thresholds/);
  await fill('Latitude', '0');
  await press('Save');
  await expect(page.getByRole('alert')).toContainText('between 0,0001° and 90°');
  await fill('Latitude', ' 0,5 ');
  await press('Save');
  await expect(page.getByRole('button', { name: 'Thresholds' })).toContainText('0,5° · 0,1° · 50 m');
  await choose('Imperial');
  await panel.goTo({ lat: 40.3, lon: -105, altitudeM: 3048 });

  await press(/^Home/);
  await fill('Search for a place', 'münchen');
  await page.getByTestId('place-result').first().click();
  await toggle(/^Keep Boulder as a past home/);
  await press('Set as home');
  await press('Past homes');
  await press(/^Boulder Until 15. Juni 2027/);
  await fill('Last day there', '1.6.27');
  await press('Save');
  await press(/^Boulder Until 1. Juni 2027/);
  await press('Delete past home');
  await expect(page.getByText('Lived somewhere else?')).toBeVisible();
  await press('Undo');
  await expect(page.getByText('Until 1. Juni 2027')).toBeVisible();
  await press('Back');
  await press('Back');

  await expect(page.getByTestId('record-highest')).toContainText('10.000 ft');
  await expect(page.getByTestId('record-north')).toContainText('40,00° N');
  await expect(page.getByTestId('record-farthest')).toContainText(/5\.\d{3} mi.*From Munich/);

  await press('Settings');
  await press(/^Home/);
  await press('Use current location');
  await expect(page.getByText('40,3000° N, 105,0000° W')).toBeVisible();
});

test('banners follow the permissions, and deleting everything starts afresh', async ({ page, panel }) => {
  const { press } = controlsOf(page);
  await panel.setPermissions({ location: 'foreground' });
  await expect(page.getByText('Tracking only while the app is open')).toBeVisible();
  await panel.setPermissions({ precise: false });
  await expect(page.getByText('Precise location is off')).toBeVisible();
  await press('Open system settings');
  await panel.setPermissions({ location: 'always', precise: true, notifications: 'denied' });
  await panel.setBackground(false);
  await expect(page.getByTestId('record-north')).toBeVisible();
  await expect(page.getByText('Open system settings')).toHaveCount(0);

  await press('Settings');
  await expect(page.getByText('Notifications aren’t allowed')).toBeVisible();
  const tracking = page.getByRole('switch', { name: 'Track my location' });
  await tracking.press('Space');
  await page
    .getByRole('switch', { name: 'summary' })
    .evaluateAll((both) => both.forEach((one) => one.click()));
  await expect(tracking).toContainText('Off');
  await expect(page.getByRole('switch', { checked: false })).toHaveText([
    /Track my location/,
    /Count flights/,
  ]);

  await press('Delete all data');
  await press('Save a backup first');
  await expect(page.getByRole('heading', { name: 'Backup and export' })).toBeVisible();
  await press('Back');
  await press('Delete everything');
  await expect(page.getByTestId('toast')).toContainText('All data deleted from this device');
  await press('Get started');
  await press('Skip for now');
  await press('Not now');
  await expect(page.getByText('Not yet set')).toHaveCount(6);
});
