import { expectAccessible } from '../browser/accessibility';
import { controlsOf } from '../browser/controls';
import { expect, test } from '../browser/fixtures';

test.use({ start: 'firstFix' });

const TROMSO = { lat: 69.65, lon: 18.96, altitudeM: 20 };

test('a record takes a note by keyboard, a correction and "I was never here"', async ({ page, panel }) => {
  const { press, fill } = controlsOf(page);
  const north = page.getByTestId('record-north');
  await panel.goTo({ ...TROMSO, lat: 69.654 });
  await expect(north).toContainText('69.65° N');
  await north.press('Enter');
  await expect(
    page.getByText('Reach 69.76° N to set a new record. The nearest well-known place'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Add a note' }).press('Space');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.type('sun');
  await page.keyboard.press('Home');
  await page.keyboard.type('<b>Midnight ');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Edit note' })).toBeFocused();
  await expect(page.getByText('<b>Midnight sun')).toBeVisible();

  await press(/^Correct details/);
  await fill('Place name', ' The cabin ');
  await fill('Altitude', '1,000 ft');
  await press('Save');
  await expect(page.getByText(/^305 m/)).toBeVisible();
  await press('Back');
  await expect(north).toContainText('The cabin');
  await expect(north).toBeFocused();

  await north.click();
  await press(/^I was never here/);
  await expect(north).toContainText('40.00° N');
  await expect(page.getByTestId('record-east')).toContainText('105.00° W');
  await press('Settings');
  await press('Positions set aside');
  await press(/You were never here/);
  await press(/^Count it anyway/);
  await expect(page.getByText('Every position counts')).toBeVisible();
  await press('Back');
  await press('Back');
  await north.getByText('The cabin').click();
  await expect(page.getByText('<b>Midnight sun')).toBeVisible();
});

test('past periods have their own bests, and History folds and filters', async ({ page, panel }) => {
  const { press, choose, fill, tab } = controlsOf(page);
  const north = page.getByTestId('record-north');
  const rows = page.getByTestId('history-row');
  await choose('Year');
  await expect(north).toContainText(/40.00° N.*All-time record/);

  await panel.setClock('2028-03-10T04:00');
  await panel.goTo({ ...TROMSO, lat: 69.2 });
  await panel.setClock('2028-03-10T06:00');
  await panel.goTo(TROMSO);
  await panel.setClock('2028-04-20T04:00');
  await panel.goTo({ ...TROMSO, lat: 69.7 });
  await expect(north).toContainText('40.00° N');
  await press('Later year');
  await expect(north).toContainText(/69.70° N.*Just beyond your record/);
  await expectAccessible(page);
  await north.click();
  await expect(page.getByText('Best of 2028')).toBeVisible();
  await expect(page.getByText('by less than the threshold')).toBeVisible();
  await press('Back');
  await choose('Month');
  await press('Month: April 2028');
  await expect(page.getByRole('radio')).toHaveText(['April 2028', 'March 2028', 'June 2027']);
  await choose('March 2028');
  await expect(north).toContainText(/69.65° N.*All-time record/);

  await tab('History');
  await expect(rows.filter({ hasText: 'First crossing' })).toContainText('Arctic Circle');
  await expectAccessible(page);
  await press('Kind: All kinds');
  await choose('Northernmost');
  await expect(rows).toHaveText([/69.65° N.*Tromsø.*69.6500° N, 18.9600° E.*20\sm/, /40.00° N/]);
  await press(/^1 more that day/);
  await page.getByTestId('history-step').filter({ hasText: '69.20° N' }).click();
  await expect(page.getByText('Former record')).toBeVisible();
  await press('Back');

  await press('Time frame: All time');
  await choose('Custom range');
  await fill('From', '6/16/27');
  await fill('To', '2027-06-15');
  await press('Apply');
  await expect(page.getByRole('alert')).toContainText('before the first');
  await fill('From', 'June 15, 2027');
  await press('Apply');
  await expect(rows).toHaveText([/40.00° N/]);
  await press('Time frame: Jun 15, 2027');
  await choose('This month');
  await expect(page.getByText('No milestones match')).toBeVisible();
  await press('Time frame: This month');
  await choose('Last 12 months');
  await expect(rows).toHaveCount(2);
});
