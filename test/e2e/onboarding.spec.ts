import { expectAccessible } from '../browser/accessibility';
import { controlsOf } from '../browser/controls';
import { expect, test } from '../browser/fixtures';

test.use({ start: 'installed' });

test('everything in the set-up can be skipped, and five kinds work with no home', async ({ page }) => {
  const { press, fill, tab } = controlsOf(page);
  await expect(page.getByRole('button', { name: 'Sign in to restore' })).toBeVisible();
  await expectAccessible(page);
  await press('Get started');
  for (const permission of ['location', 'notifications', 'photos']) {
    await expect(page.getByRole('button', { name: `Allow ${permission}` })).toBeVisible();
    await press('Not now');
  }
  await press('Skip for now');
  await expect(page.getByRole('button', { name: 'Import from photos' })).toBeVisible();
  await press('Not now');
  await expect(page.getByText('Not yet set')).toHaveCount(6);
  await expect(page.getByRole('button', { name: 'Allow location' })).toBeVisible();

  await press('Add by search');
  await fill('Search for a place', 'qqqzzz');
  await expect(page.getByText('No place found')).toBeVisible();
  await fill('Search for a place', 'everest');
  await press(/^Mount Everest/);
  await expect(page.getByRole('textbox', { name: 'Altitude' })).toHaveValue('8849');
  for (const [date, problem] of [
    ['', 'Enter a date'],
    ['31.2.2020', 'no such day'],
    ['1/1/2031', 'future'],
  ]) {
    await fill('Date', date);
    await press('Save place');
    await expect(page.getByRole('alert')).toContainText(problem);
  }
  await fill('Date', '3 feb 2020');
  await expect(page.getByText('Read as Feb 3, 2020')).toBeVisible();
  await fill('Altitude', 'high');
  await press('Save place');
  await expect(page.getByRole('alert')).toContainText('Enter a number');
  await expect(page.getByRole('textbox', { name: 'Altitude' })).toBeFocused();
  await expectAccessible(page);
  await fill('Altitude', ' 5,364 ');
  await press('Back');
  await press('Keep editing');
  await press('Save place');

  await expect(page.getByTestId('record-highest')).toContainText(/5,364 m.*Mount Everest.*Feb 3, 2020/);
  await expect(page.getByTestId('record-farthest')).toContainText('Not yet set');
  await tab('History');
  await expect(page.getByTestId('history-row').filter({ hasText: 'New country' })).toContainText('Nepal');

  await tab('Records');
  await press('Add a place');
  await fill('Search for a place', '64.15, -21.94');
  await page.getByTestId('place-result').click();
  await press('Save place');
  await expect(page.getByTestId('record-north')).toContainText('64.15° N');
  await press('Undo');
  await expect(page.getByTestId('record-north')).toContainText('Mount Everest');
});
