import { signIn, unusedEmail } from '../browser/account';
import { controlsOf } from '../browser/controls';
import { expect, test } from '../browser/fixtures';
import { addPhotos, openInSettings, photo, pictureWidths } from '../browser/photos';

test.use({ start: 'firstFix' });

async function signInFromSettings(page, email, answer = 'Done') {
  const { press } = controlsOf(page);
  await openInSettings(page, 'Sign in');
  await signIn(page, email);
  await press(answer);
  await expect(page.getByTestId('sync-status')).toContainText('Up to date');
  await press('Back');
}

test('acceptance 8: a note written offline is saved, and reaches the cloud on reconnecting', async ({
  page,
  panel,
  openPhone,
}) => {
  const { press } = controlsOf(page);
  const email = unusedEmail();
  await signInFromSettings(page, email);
  await panel.setAirplaneMode(true);
  await page.getByTestId('record-north').click();
  await press('Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Sleet at the top');
  await press('Save');
  await expect(page.getByRole('button', { name: 'Edit note' })).toBeVisible();
  await press('Back');
  await press('Settings');
  await expect(page.getByTestId('sync-status')).toContainText(/Offline.*1 change waiting/);

  await panel.setAirplaneMode(false);
  await expect(page.getByTestId('sync-status')).toContainText('Up to date');
  const tablet = (await openPhone({ start: 'empty' })).page;
  await signInFromSettings(tablet, email, 'Don’t track here');
  await tablet.getByTestId('record-north').filter({ hasText: '40.00°' }).click();
  await expect(tablet.getByText('Sleet at the top')).toBeVisible();
});

test('acceptance 9: records, regions and photos come back after a reinstall, and follow to a second device', async ({
  page,
  panel,
  openPhone,
}) => {
  const { press } = controlsOf(page);
  const email = unusedEmail();
  await panel.goTo({ lat: 64.15, lon: -21.94 });
  await addPhotos(page, [photo('harbour.jpg', {})]);
  await page.getByTestId('record-north').click();
  await press('Attach photos');
  await page.getByRole('checkbox', { name: 'harbour.jpg' }).check();
  await press('Done');
  await expect(page.getByTestId('toast')).toContainText('attached');
  await press('Back');
  await signInFromSettings(page, email);

  await panel.reinstall();
  await panel.setPermissions({ location: 'denied', notifications: 'granted', photos: 'denied' });
  await press('Sign in to restore');
  await signIn(page, email);
  await press('Track on this device');
  await press('Get started');
  const tablet = await openPhone({ start: 'empty' });
  await signInFromSettings(tablet.page, email, 'Don’t track here');

  for (const device of [{ page, panel }, tablet]) {
    await expect(device.page.getByTestId('record-north')).toContainText('64.15°');
    await expect(device.page.getByTestId('record-south')).toContainText('40.00°');
    await expect.poll(() => pictureWidths(device.page.getByTestId('record-north'))).toEqual([400]);
    await device.page.getByRole('tab', { name: 'Regions' }).click();
    await expect(device.page.getByRole('button', { name: /Iceland/ }).first()).toBeVisible();
    expect(await device.panel.notificationsSent()).toBe(0);
  }
});
