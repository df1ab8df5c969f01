import { expectAccessible } from '../browser/accessibility';
import { controlsOf } from '../browser/controls';
import { expect, test } from '../browser/fixtures';
import { trackText } from '../histories/track-files';

const STOPS = [
  ['2025-03-01', 40, -105],
  ['2025-12-30', 48.857, 2.352],
  ['2025-12-31', 48.857, 2.353],
  ['2026-01-02', 45.764, 4.836],
  ['2026-05-10', 1.29, 103.852],
  ['2026-05-12', -33.87, 151.21],
  ['2027-02-01', 21.307, -157.858],
] as const;
const readings = STOPS.map(([date, lat, lon]) => ({ lat, lon, time: Date.parse(`${date}T12:00Z`) }));
const journey = {
  name: 'journey.gpx',
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(trackText('gpx', readings)),
};

const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2] as const;
};

test('the map, the counts, the list and each region’s sheet follow the journey', async ({ page, panel }) => {
  const map = page.getByTestId('regions-map');
  const sheet = page.getByRole('dialog');
  const { choose, press, tab, fill } = controlsOf(page);
  const tap = async (testId) => page.mouse.click(...(await middleOf(map.getByTestId(testId))));
  async function expectShown(count, codes) {
    await expect(page.getByTestId('region-count')).toHaveText(count);
    const filled = () =>
      map
        .getByTestId(/^filled-/)
        .evaluateAll((paths) => paths.map((path) => path.dataset.testid.slice(7)).sort());
    await expect.poll(filled).toEqual(codes);
  }

  await tab('Regions');
  await expectShown('0 countries', []);
  await panel.playGpx(journey);
  await expectShown('4 countries', ['AU', 'FR', 'US']);
  await expect(page.getByTestId('visited-row')).toHaveText([
    /^Australia.*May 12, 2026/,
    /^Singapore/,
    /^France/,
    /^United States/,
  ]);
  await expectAccessible(page);

  await test.step('a place too small to see is a dot that can be tapped', async () => {
    const fill = await map.getByTestId('filled-FR').getAttribute('fill');
    await expect(map.getByTestId('dot-SG')).toHaveAttribute('fill', fill);
    await expect(map.getByTestId('dot-SC')).not.toHaveAttribute('fill', fill);
    await tap('dot-SC');
    await expect(sheet).toHaveAccessibleName('Seychelles');
    await press('I’ve been here');
    await expect(sheet.getByRole('alert')).toContainText('date');
    await sheet.getByRole('textbox').fill('3 August 2019');
    await press('I’ve been here');
    await expect(map.getByTestId('dot-SC')).toHaveAttribute('fill', fill);
    await tap('dot-MV');
    await sheet.getByRole('textbox').fill('4 August 2019');
    await press('I’ve been here');
    await expect(page.getByText('Maldives added')).toBeVisible();
    await expect(map.getByTestId('dot-MV')).toHaveAttribute('fill', fill);
    await press('Undo');
    await expect(map.getByTestId('dot-MV')).not.toHaveAttribute('fill', fill);
  });

  await test.step('a visit can be deleted, and brought back', async () => {
    await tap('filled-AU');
    await expect(sheet).toContainText(/Sydney.*May 12, 2026 · Tracked/);
    await expect(() => expectAccessible(page)).toPass();
    await press('Delete visit');
    await expectShown('4 countries', ['FR', 'US']);
    await press('Undo');
    await expectShown('5 countries', ['AU', 'FR', 'US']);
  });

  await test.step('states and continents', async () => {
    await choose('US states');
    await expectShown('2/50 states', ['US-CO', 'US-HI']);
    await tap('filled-US-CO');
    await expect(sheet).toHaveAccessibleName('Colorado');
    await press('Close');
    await choose('Continents');
    await expectShown('5/7 continents', ['AF', 'AS', 'EU', 'NA', 'OC']);
    await choose('Countries');
  });

  await test.step('days are counted by year, and New Year’s Day, with no fix, is not guessed', async () => {
    await press(/^Sort/);
    await choose('Most days');
    await expect(page.getByTestId('visited-row').first()).toHaveText(/^France.*3 days$/);
    await fill('Search countries', 'FRAN');
    await expect(page.getByTestId(/visited-row$/)).toHaveCount(1);
    await page.getByTestId('visited-row').click();
    await expect(sheet.getByTestId('days-of-year')).toHaveText([/^2026.*1 day$/, /^2025.*2 days$/]);
    await expect(sheet).toContainText('not guessed');
    await press('Show on map');
    await expect
      .poll(async () => (await map.getByTestId('selected-FR').boundingBox())?.width)
      .toBeGreaterThan(200);
    await press('Whole world');
  });

  await test.step('a year or a month shows only its own', async () => {
    await choose('Year');
    await press('Earlier year');
    await expectShown('3 countries', ['AU', 'FR']);
    await expect(page.getByText('in 2026, 2 new')).toBeVisible();
    await choose('Month');
    await expectShown('2 countries', ['AU']);
  });

  await test.step('the alert for a new country opens its sheet', async () => {
    await panel.goTo({ lat: 19.43, lon: -99.13, altitudeM: null });
    await panel.tapNotification(/Mexico/);
    await expect(sheet).toHaveAccessibleName('Mexico');
    await expectShown('6 countries', ['AU', 'FR', 'MX', 'US']);
  });
});

test.describe('after ten years', () => {
  test.use({ start: 'sample', colorScheme: 'dark' });

  test('the count is what is filled, and a region’s years add up to its days', async ({ page }) => {
    const { choose, press, tab } = controlsOf(page);
    const numberIn = async (testId) =>
      parseInt((await page.getByTestId(testId).innerText()).replace(',', ''));
    await tab('Regions');
    await choose('US states');
    await page.getByTestId('filled-US-CO').waitFor();
    await expect(page.getByTestId(/^filled-US-/)).toHaveCount(
      (await numberIn('region-count')) + (await page.getByTestId('filled-US-DC').count()),
    );
    await expectAccessible(page);

    await press(/^Sort/);
    await choose('Most days');
    await page.getByTestId('visited-row').first().filter({ hasText: 'Colorado' }).click();
    const total = await numberIn('days-total');
    const years = await page.getByTestId('days-of-year').allTextContents();
    expect(years.length).toBeGreaterThanOrEqual(10);
    expect(years.reduce((sum, text) => sum + parseInt(text.slice(4)), 0)).toBe(total);
  });
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a record’s map shows its surroundings, and moves exactly as the hand does', async ({
    page,
    panel,
  }) => {
    await panel.goTo({ lat: 35.08, lon: -106.65 });
    await page.getByTestId('overview-map').getByRole('button', { name: 'Map pin: Farthest' }).click();
    const map = page.getByTestId('spot-map');
    await expect(map.getByTestId('town-label').filter({ hasText: 'Colorado Springs' })).toBeVisible();
    await expect(map.getByTestId('region-label').filter({ hasText: 'NEW MEXICO' })).toBeVisible();

    const pins = async () => [
      ...(await middleOf(map.getByTestId('pin-home'))),
      ...(await middleOf(map.getByTestId('pin-spot'))),
    ];
    const [x, y] = await middleOf(map.getByTestId('line-home'));
    let expected = await pins();
    expect([x, y]).toEqual(
      [0, 1].map((axis) => expect.closeTo((expected[axis] + expected[axis + 2]) / 2, -0.5)),
    );
    async function expectZoom(factor, anchor) {
      expected = expected.map((value, index) => anchor[index % 2] + (value - anchor[index % 2]) * factor);
      await expect.poll(pins).toEqual(expected.map((value) => expect.closeTo(value, -0.7)));
    }

    await map.getByRole('button', { name: 'Zoom out' }).press('Enter');
    await expectZoom(0.5, await middleOf(map));
    await page.mouse.dblclick(x + 40, y);
    await expectZoom(2, [x + 40, y]);
    await page.mouse.wheel(0, 250);
    await expectZoom(0.5, [x + 40, y]);

    // A gesture takes hold only after the fingers have gone some way, so each is measured from its middle.
    const session = await page.context().newCDPSession(page);
    async function touch(type, ...xs) {
      const touchPoints = xs.map((each, id) => ({ id, x: each, y }));
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
      // Chromium holds a move back until the next frame, and the map is drawn in the one after.
      await page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
    }
    await touch('touchStart', x - 10, x + 10);
    for (let spread = 15; spread <= 40; spread += 5) await touch('touchMove', x - spread, x + spread);
    const [, homeY, , spotY] = await pins();
    for (let spread = 45; spread <= 60; spread += 5) await touch('touchMove', x - spread, x + spread);
    await expect
      .poll(async () => ((all) => (all[3] - all[1]) / (spotY - homeY))(await pins()))
      .toBeCloseTo(1.5, 1);
    await touch('touchEnd');

    await touch('touchStart', x);
    for (const by of [20, 30]) await touch('touchMove', x + by);
    const [from] = await pins();
    await touch('touchMove', x + 100);
    await expect.poll(async () => (await pins())[0] - from).toBeCloseTo(70, 0);
  });
});
