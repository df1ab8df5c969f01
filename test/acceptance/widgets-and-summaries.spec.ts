import { expect, test } from '../browser/fixtures';

test.use({ start: 'firstFix' });

test('acceptance 10: a widget set to Highest shows a new highest record', async ({ page, panel }) => {
  const single = (check) =>
    panel.within('Home screen', (section) => check(section.getByTestId('widget-record')));
  await panel.within('Home screen', (section) =>
    section.getByLabel('Single widget shows').selectOption('Highest'),
  );
  await single((widget) => expect(widget).toContainText('1,600 m'));

  await panel.setBackground(true);
  await panel.goTo({ lat: 39.1178, lon: -106.4454, altitudeM: 4401 });

  await single((widget) => expect(widget).toContainText('4,401 m'));
  await single((widget) => widget.click());
  await expect(page.getByRole('heading', { name: 'Highest' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete record' })).toBeVisible();

  await panel.within('Home screen', (section) => section.getByTestId('widget-regions').click());
  await expect(page.getByRole('tab', { name: 'Regions', selected: true })).toBeVisible();
  await panel.within('Home screen', (section) => section.getByTestId('widget-records').click());
  await expect(page.getByTestId('record-highest')).toContainText('4,401');
  expect(await panel.networkRequests()).toBe(0);
});

test('acceptance 12: the monthly summary is sent once, at 09:00 on the 1st', async ({ page, panel }) => {
  await expect(page.getByTestId('record-north')).toContainText('40.00');
  await panel.setClock('2027-07-10T12:00');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Monthly summary' }).click();
  await panel.setBackground(true);
  await panel.goTo({ lat: 40.5, lon: -105 });
  await panel.setClock('2027-08-01T08:55');
  const before = await panel.notificationsSent();

  await panel.setClock('2027-08-01T09:00');

  await expect.poll(() => panel.notificationsSent()).toBe(before + 1);
  expect((await panel.notifications())[0]).toMatch(
    /Your July 2027.*2 new records: North 40\.50° N · Farthest/s,
  );

  await panel.tapNotification('Your July 2027');
  await expect(page.getByTestId('history-row')).toHaveCount(2);
  await panel.setClock('2027-08-02T09:00');
  await page.reload();
  await expect(page.getByTestId('record-north')).toContainText('40.50');
  await panel.setClock('2027-09-01T10:00');
  expect(await panel.notificationsSent()).toBe(before + 1);
});
