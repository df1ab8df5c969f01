import { expectAccessible } from '../browser/accessibility';
import { controlsOf } from '../browser/controls';
import { expect, test } from '../browser/fixtures';
import { trackText } from '../histories/track-files';

const STOPS = [
  ['2019-01-01', 40, -105, 1600],
  ['2020-01-01', 51.507, -0.128, 20],
  ['2022-07-01', 31.5, 35.39, -400],
  ['2026-01-01', 64.146, -21.94, 30],
  ['2027-03-01', -33.45, -70.67, 570],
] as const;
const readings = STOPS.map(([date, lat, lon, altitudeM]) => ({
  lat,
  lon,
  altitudeM,
  time: Date.parse(`${date}T12:00Z`),
}));
const journey = {
  name: 'journey.gpx',
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(trackText('gpx', readings)),
};

/** Reads marks off a chart as a person would, against the first and last labels of its axes: [year, value]. */
const readOff = (chart, testId) =>
  chart.evaluate((card, testId) => {
    const all = (id) => [...card.querySelectorAll(`[data-testid=${id}]`)];
    const along = (id, name) => {
      const ticks = all(id).map((tick) => ({
        at: Number(tick.getAttribute(name)),
        value: parseFloat(tick.textContent.replace(',', '')) * (/[SW]$/.test(tick.textContent) ? -1 : 1),
      }));
      const [first, last] = [ticks[0], ticks.at(-1)];
      return (at) => first.value + ((at - first.at) / (last.at - first.at)) * (last.value - first.value);
    };
    const [year, value] = [along('time-tick', 'x'), along('value-tick', 'y')];
    return all(testId).map((mark) => [year(mark.getAttribute('cx')), value(mark.getAttribute('cy'))]);
  }, testId);
const near = (...marks) => marks.map((mark) => mark.map((number) => expect.closeTo(number, 1)));

test('the charts agree with the journey, and a step leads to its record', async ({ page, panel }) => {
  const { choose, press, tab } = controlsOf(page);
  const chart = (name) => page.getByTestId(`chart-${name}`);
  const reading = (name) => chart(name).getByTestId('reading');

  await tab('Stats');
  await expect(page.getByText('Travel or import photos to see charts')).toBeVisible();
  await panel.playGpx(journey);

  await expect
    .poll(() => readOff(chart('north'), 'step'))
    .toEqual(near([2019, 40], [2020, 51.507], [2026, 64.146]));
  await expect
    .poll(() => readOff(chart('south'), 'step'))
    .toEqual(near([2019, 40], [2022.5, 31.5], [2027.16, -33.45]));
  expect(await readOff(chart('countries'), 'step')).toEqual(
    near([2019, 1], [2020, 2], [2022.5, 3], [2026, 4], [2027.16, 5]),
  );
  await expectAccessible(page);

  await test.step('the bars from home are to scale', async () => {
    await expect(page.getByTestId('reach-north')).toContainText('2,683 km');
    await expect(page.getByTestId('reach-south')).toContainText('8,169 km');
    const length = (kind) =>
      page.getByTestId(`bar-${kind}`).evaluate((bar) => bar.getBoundingClientRect().width);
    expect((await length('north')) / (await length('south'))).toBeCloseTo(2683 / 8169);
    expect(await length('west')).toBe(0);
  });

  await test.step('altitude has its own time frame, and goes below sea level', async () => {
    await expect(reading('altitude')).toContainText('1,600 m');
    await chart('altitude').getByRole('button', { name: 'Later day' }).click({ clickCount: 2 });
    await expect(reading('altitude')).toContainText(/Jul 1, 2022.400 m/);
    expect((await readOff(chart('altitude'), 'chosen-step'))[0][1]).toBeCloseTo(-400);
    await press(/^Time frame/);
    await choose('This year');
    await expect(reading('altitude')).toContainText(/570 m.*Santiago/);
    await press(/^Time frame/);
    await choose('This month');
    await expect(chart('altitude')).toContainText('No altitude was recorded');
  });

  await test.step('axes follow the units', async () => {
    await press('Settings');
    await choose('Imperial');
    await press('Back');
    await expect.poll(() => readOff(chart('highest'), 'step')).toEqual(near([2019, 1600 / 0.3048]));
  });

  await chart('north').getByTestId('step').nth(1).click({ force: true });
  await expect(reading('north')).toContainText(/Jan 1, 2020.*51\.51° N.*London/);
  await reading('north').click();
  await expect(page.getByTestId('spot-map')).toBeVisible();
  await expect(page.getByText('Jan 1, 2020, 12:00 PM')).toBeVisible();
});
