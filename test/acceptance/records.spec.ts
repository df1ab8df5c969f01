import { ALL_KINDS } from '@milestones/core/records/kinds';
import { expect, test } from '../browser/fixtures';

test.describe('on a fresh install', () => {
  test.use({ start: 'installed' });

  test('acceptance 1: the first fix after setting home fills all six cards, silently', async ({
    page,
    panel,
  }) => {
    const press = (name) => page.getByRole('button', { name, exact: true }).click();
    await panel.press('Go somewhere', 'Lose the signal');
    await press('Get started');
    await press('Allow location');
    await press('While using the app');
    await press('Allow always');
    await press('Change to Always');
    await press('Allow notifications');
    await press('Allow');
    await expect(page.getByRole('button', { name: 'Allow photos' })).toBeVisible();
    await press('Not now');
    await page.getByLabel('Search for a place').fill('Boulder, Colorado');
    await page.getByTestId('place-result').first().click();
    await press('Set as home');
    await press('Not now');
    for (const kind of ALL_KINDS)
      await expect(page.getByTestId(`record-${kind}`)).toContainText('Not yet set');

    await panel.goTo({ lat: 40, lon: -105, altitudeM: 1600 });

    const values = {
      north: '40.00° N',
      south: '40.00° N',
      east: '105.00° W',
      west: '105.00° W',
      highest: '1,600 m',
      farthest: '23.1 km',
    };
    for (const kind of ALL_KINDS)
      await expect(page.getByTestId(`record-${kind}`)).toContainText(values[kind]);
    expect(await panel.notificationsSent()).toBe(0);

    // The silence was the rule's doing, and not a missing permission's.
    await panel.goTo({ lat: 40.5, lon: -105 });
    expect(await panel.notificationsSent()).toBe(1);
  });

  test('acceptance 11: with location denied, Records shows a banner and Add by Search still saves', async ({
    page,
    panel,
  }) => {
    const press = (name) => page.getByRole('button', { name, exact: true }).click();
    await panel.setPermissions({ notifications: 'granted', photos: 'denied' });
    await press('Get started');
    await press('Allow location');
    await press('Don’t allow');
    await press('Skip for now');
    await press('Not now');
    await expect(page.getByText('Location is off')).toBeVisible();

    await panel.goTo({ lat: 70, lon: 25 });
    await press('Add a place');
    await page.getByLabel('Search for a place').fill('Reykjavik');
    await page.getByTestId('place-result').first().click();
    await press('Save place');

    await expect(page.getByTestId('record-north')).toContainText(/64\.1\d°\sN.*Reykjavík/);
    await expect(page.getByText('Location is off')).toBeVisible();

    await press('Open system settings');
    await page.getByLabel('Location access').selectOption('Always');
    await press('Return to Milestones');
    await expect(page.getByText('Location is off')).toBeHidden();
    await expect(page.getByTestId('record-north')).toContainText('70.00° N');
  });
});

test.describe('with one fix at 40° N, 105° W', () => {
  test.use({ start: 'firstFix' });

  test('acceptance 2: a fix below the threshold sets no north record', async ({ page, panel }) => {
    // It is higher, which shows when the app has judged it.
    await panel.goTo({ lat: 40.05, lon: -105, altitudeM: 1700 });

    await expect(page.getByTestId('record-highest')).toContainText('1,700 m');
    await expect(page.getByTestId('record-north')).toContainText('40.00° N');
    expect(await panel.notifications()).toEqual([expect.not.stringMatching(/north/i)]);
  });

  test('acceptance 3: a fix in the background sets a north record and notifies', async ({ page, panel }) => {
    await expect(page.getByTestId('record-north')).toContainText('40.00° N');
    await panel.setBackground(true);

    await panel.goTo({ lat: 40.15, lon: -105 });

    const lockScreen = page.getByRole('region', { name: 'Lock screen' });
    await expect(lockScreen.getByRole('button', { name: /northernmost.*40\.15°\sN/i })).toBeVisible({
      timeout: 10_000,
    });
    expect(await panel.notificationsSent()).toBe(1);
    await lockScreen.getByRole('button', { name: 'Return to Milestones' }).click();
    await expect(page.getByTestId('record-north')).toContainText('40.15° N');
  });

  test('acceptance 4: deleting the current record promotes the one before', async ({ page, panel }) => {
    const north = page.getByTestId('record-north');
    await panel.goTo({ lat: 40.15, lon: -105 });
    await panel.goTo({ lat: 40.5, lon: -105 });
    await expect(north).toContainText('40.50° N');

    await north.click();
    await page.getByRole('button', { name: 'Delete record' }).click();

    await expect(north).toBeVisible();
    await expect(north).toContainText('40.15° N');
  });
});

test.describe('with records from 2023', () => {
  test.use({ start: 'firstFix', time: '2023-05-20T12:00' });

  test('acceptance 7: the filter "This year" shows only this year’s rows', async ({ page, panel }) => {
    const rows = page.getByTestId('history-row').filter({ visible: true });
    await expect(page.getByTestId('record-north')).toContainText('May 20, 2023');
    await panel.setClock('2027-03-04T12:00');
    await panel.goTo({ lat: 40, lon: -105, altitudeM: 2000 });
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByRole('heading', { name: 'May 20, 2023' })).toBeVisible();
    await expect(rows.filter({ hasText: 'Northernmost' })).toHaveCount(1);

    await page.getByRole('button', { name: /^Time frame/ }).click();
    await page.getByRole('radio', { name: 'This year' }).click();

    await expect(rows).toHaveText([/Highest.*2,000\sm/]);
    await expect(page.getByRole('heading', { name: 'Mar 4, 2027' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'May 20, 2023' })).toBeHidden();
  });
});
