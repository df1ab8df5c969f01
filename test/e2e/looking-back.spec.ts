import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../browser/accessibility';
import { controlsOf } from '../browser/controls';
import { expect, test } from '../browser/fixtures';

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const words = (page, text) => page.getByText(text).filter({ visible: true });

/** The mean colour of each of 20 by 25 patches. A canvas's own scaling would blur each size differently. */
const patchesOf = (page, png) =>
  page.evaluate(async (encoded) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${encoded}` });
    await image.decode();
    const context = new OffscreenCanvas(1200, 1500).getContext('2d');
    context.drawImage(image, 0, 0, 1200, 1500);
    return Array.from({ length: 500 }, (_, patch) => {
      const { data } = context.getImageData((patch % 20) * 60, Math.floor(patch / 20) * 60, 60, 60);
      const sums = [0, 0, 0, 0];
      for (let at = 0; at < data.length; at++) sums[at % 4] += data[at] / 3600;
      return sums;
    }).flat();
  }, png.toString('base64'));

/** Shares the card on show, and holds the file against a screenshot of its preview. */
async function shareCard(page) {
  const downloading = page.waitForEvent('download');
  await controlsOf(page).press('Share picture');
  const download = await downloading;
  const files = [await readFile(await download.path()), await shown(page, 'share-card').screenshot()];
  const [file, preview] = await Promise.all(files.map((png) => patchesOf(page, png)));
  // In levels of 255. One flag or word that is missing moves its patch by more.
  expect(Math.max(...file.map((level, at) => Math.abs(level - preview[at])))).toBeLessThan(12);
  expect([files[0].readUInt32BE(16), files[0].readUInt32BE(20)]).toEqual([1200, 1500]);
  return download.suggestedFilename();
}

test.describe('after ten years', () => {
  test.use({ start: 'sample' });

  test('trips and years agree with the journey, and their cards with their previews', async ({ page }) => {
    const { press, choose, fill, tab, toggle } = controlsOf(page);
    const [trips, card] = [shown(page, 'trip-row'), shown(page, 'share-card')];

    await test.step('a year', async () => {
      await tab('Stats');
      await press('2025 in review');
      await press('Earlier year');
      await expect(shown(page, 'year-totals')).toHaveText('10Countries3Trips33Days away2Records');
      await expect(shown(page, 'travel-map').getByTestId('filled-TZ')).toBeVisible();
      await expect(shown(page, 'record-set')).toHaveText([/5,895 m.*Kilimanjaro/, /14,553 km.*Singapore/]);
      await expect(page.getByRole('button', { name: /^Open photo/ })).toHaveCount(9);
      await expectAccessible(page);
      await press('Share');
      await expect(card).toContainText(/2024.*9 new on the map.*33Days away/);
      expect(await shareCard(page)).toBe('milestones-2024.png');
      await press('Back');
    });

    await test.step('a trip', async () => {
      await trips.filter({ hasText: 'Moshi' }).click();
      await expect(words(page, 'Feb 10 – Feb 21, 2024')).toBeVisible();
      await expect(shown(page, /^line-route/).first()).toBeVisible();
      await expect(shown(page, /^line-hop/).first()).toHaveAttribute('stroke-dasharray');
      await expect(shown(page, 'stop-label').first()).toHaveText('Moshi');
      await expect(shown(page, 'region-travelled')).toHaveText([
        'Germany1 day',
        'Tanzania11 days',
        'Kenya2 days',
      ]);
      await expect(shown(page, 'record-set')).toHaveText([/Highest.*Still stands/, /Farthest.*Since beaten/]);
      await press(/^Open photo 2 of/);
      await press('Next photo');
      await expect(page.getByRole('heading', { name: /^3 of/ })).toBeVisible();
      await press('Close');
      await press('Rename trip');
      await fill('Name', 'x'.repeat(1000));
      await press('Save');
      await expect(page.getByRole('alert')).toContainText('characters');
      await fill('Name', ' Kili & <friends> ');
      await page.keyboard.press('Enter');
      await expect(page.getByRole('heading', { name: 'Kili & <friends>' })).toBeVisible();
      await expectAccessible(page);
      await press('Back');
      await expect(trips.first()).toContainText('Kili & <friends>');
    });

    await test.step('its bests, what is next, and a record’s card', async () => {
      await press(/^Bests of 2024/);
      await expect(shown(page, 'record-north')).toContainText(/5\d\.\d\d° N.*2024/);
      await shown(page, 'record-farthest').click();
      await expect(words(page, 'Just beyond your record')).toBeVisible();
      await press('Back');
      await shown(page, 'record-highest').click();
      await expect(page.getByRole('button', { name: /^This set an all-time record/ })).toBeVisible();
      await press('Back');
      await choose('All time');
      await shown(page, 'record-farthest').filter({ hasText: 'Nov 26' }).click();
      await expect(words(page, /^Reach 14,554 km from home.*nearest well-known place/)).toBeVisible();
      await press('Share');
      await toggle('Include photos');
      await expect(card).toContainText('About 14,500 kmSingapore');
      await expect(card).not.toContainText(/14,553|Boulder/);
      await expect(card.getByTestId(/^(pin|line|dot)-/)).toHaveCount(1);
      await expectAccessible(page);
      await choose('Night');
      expect(await shareCard(page)).toBe('milestones-farthest.png');
      await press('Back');
      await press('Back');
    });

    await test.step('the map’s card is of the period on show', async () => {
      await tab('Regions');
      await choose('Year');
      await press('Earlier year');
      await expect(shown(page, 'region-count')).toHaveText('11 countries');
      await press('Share');
      await expect(card).toContainText('Where I was in 202611 countries');
      await press('Back');
    });

    await test.step('crossings and trips follow History’s time frame', async () => {
      await tab('History');
      await press(/^Time frame/);
      await choose('Custom range');
      await fill('From', '2025-06-01');
      await fill('To', '2025-06-24');
      await press('Apply');
      await expect(shown(page, 'history-row').filter({ hasText: 'First crossing' })).toContainText(
        'Arctic Circle',
      );
      await choose('Trips');
      await expect(trips).toHaveCount(1);
      await press(/^Time frame/);
      await choose('This month');
      await press('Show all trips');
      await expect(trips.first()).toContainText('Quito and Otavalo');
      await expectAccessible(page);
    });

    await test.step('time at a past home is no trip', async () => {
      await press('Settings');
      await press('Past homes');
      await press('Add a past home');
      await fill('Search for a place', 'quito');
      await page.getByTestId('place-result').first().click();
      await fill('Last day there', '2027-03-31');
      await press('Save');
      await expect(words(page, 'Until Mar 31, 2027')).toBeVisible();
      await press('Back');
      await press('Back');
      await expect(trips.first()).toContainText('Boulder');
      await expect(trips.filter({ hasText: 'Quito' })).toHaveCount(0);
    });
  });
});

test.describe('with a single fix', () => {
  test.use({ start: 'firstFix', colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('every screen has something to say, no card shows home, and the summary opens the year', async ({
    page,
    panel,
  }) => {
    const { press, choose, tab, toggle } = controlsOf(page);
    const card = shown(page, 'share-card');
    await shown(page, 'record-north').filter({ hasText: '40.00° N' }).click();
    await expect(words(page, /^Reach 40.10° N.*nearest well-known place/)).toBeVisible();
    await press('Share');
    await expect(card).toHaveText('Northernmost · My recordClose to homeJun 15, 2027Milestones');
    await expect(card.getByTestId(/^(land|picture|pin-|dot-)/)).toHaveCount(0);
    await press('Back');
    await press('Back');

    await tab('History');
    await expect(shown(page, 'history-row').first()).toBeVisible();
    await expect(words(page, 'First crossing')).toHaveCount(0);
    await choose('Trips');
    await expect(words(page, 'No trips yet')).toBeVisible();
    await tab('Regions');
    await press('Share');
    await expect(card).toContainText('1 country');
    expect(await shareCard(page)).toBe('milestones-map.png');
    await expect(card.getByTestId(/^(pin|line|dot)-/)).toHaveCount(0);
    await press('Back');

    await press('Settings');
    await toggle(/^Yearly summary/);
    await panel.within('Notifications', (section) => section.getByText(/^Scheduled.*Your 2027/).waitFor());
    await panel.setBackground(true);
    await panel.setClock('2028-01-01T09:00');
    await panel.tapNotification('Your 2027');
    await expect(shown(page, 'year-totals')).toHaveText('1Country0Trips0Days away6Records');
    await expect(page.getByRole('button', { name: 'Earlier year' })).toBeDisabled();
    await expectAccessible(page);
    await press('United States 1 day');
    await expect(page.getByRole('dialog')).toContainText(/1 day.*not guessed/);
  });
});

test.describe('with no home', () => {
  test.use({ start: 'installed' });

  test('trips ask for one, and appear once it is set', async ({ page }) => {
    const { press, choose, fill, tab } = controlsOf(page);
    async function pick(place) {
      await fill('Search for a place', place);
      await page.getByTestId('place-result').first().click();
    }
    await press('Get started');
    for (const permission of ['location', 'notifications', 'photos']) {
      await page.getByRole('button', { name: `Allow ${permission}` }).waitFor();
      await press('Not now');
    }
    for (const button of ['Skip for now', 'Not now', 'Add by search']) await press(button);
    await pick('lisbon');
    await press('Save place');
    await tab('History');
    await choose('Trips');
    await press('Set your home');
    await pick('berlin');
    await press('Set as home');
    await expect(shown(page, 'trip-row')).toHaveText('LisbonJun 15, 20271 day');

    await test.step('once a place is a home, its old card does not show even for a moment', async () => {
      const card = shown(page, 'share-card');
      await tab('Records');
      await shown(page, 'record-north').click();
      await press('Share');
      await expect(card).toContainText('Lisbon');
      for (const button of ['Back', 'Back', 'Settings', 'Past homes', 'Add a past home']) await press(button);
      await pick('lisbon');
      await fill('Last day there', '2020-01-01');
      await press('Save');
      await expect(words(page, 'Until Jan 1, 2020')).toBeVisible();
      for (const button of ['Back', 'Back']) await press(button);
      await shown(page, 'record-north').click();
      const seen = await page.evaluateHandle(() => {
        const texts = [];
        const look = () => texts.push(document.querySelector('[data-testid=share-card]')?.textContent);
        new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
        return texts;
      });
      await press('Share');
      await expect(card).toContainText('Close to home');
      expect((await seen.jsonValue()).find(Boolean)).toContain('Close to home');
    });
  });
});
