import { chromiumOptions } from '@milestones/test/browser/chromium';
import { openPhone, type BrowserPhone } from '@milestones/test/browser/open-phone';
import { servePreview } from '@milestones/test/browser/serve-preview';
import { fromRoot } from '@milestones/test/node/project-root';
import { chromium, type Locator, type Page } from '@playwright/test';

/** Long enough for maps and photos to be drawn, and for a sheet to slide in. */
const SETTLE_MS = 1500;

async function photograph({ page, panel }: BrowserPhone): Promise<void> {
  const phone = page.frameLocator('[name=screen]');
  const press = (role: 'button' | 'radio' | 'tab', name: string | RegExp): Promise<void> =>
    phone.getByRole(role, { name, exact: true }).first().click();

  async function save(name: string, subject: Locator | Page = page.locator('[name=screen]')): Promise<void> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    const style = subject === page ? undefined : '.frame iframe { border-radius: 0 !important }';
    await subject.screenshot({
      path: fromRoot('docs/images', `${name}.png`),
      style,
      scale: subject === page ? 'css' : 'device',
    });
    console.log(`docs/images/${name}.png`);
  }

  await save('welcome');
  await panel.press('Quick start', 'Load ten years');
  await save('records');
  await phone.getByTestId('record-north').click();
  await save('record');
  await press('button', 'Share');
  await save('share-record');
  await press('button', 'Back');
  await phone
    .getByText('The nearest well-known place')
    .evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await save('whats-next');
  await press('button', 'Back');
  await press('radio', 'Year');
  await press('button', 'Earlier year');
  await save('bests');
  await press('radio', 'All time');
  await press('tab', 'History');
  await save('history');
  await press('radio', 'Trips');
  await save('trips');
  await press('button', 'Year in review: 2026');
  await save('year');
  await press('button', 'Share');
  await save('share-year');
  await press('button', 'Back');
  await phone.getByTestId('trip-row').filter({ visible: true }).first().click();
  await save('trip');
  await press('button', 'Back');
  await press('button', 'Back');
  await press('tab', 'Regions');
  await save('regions');
  await press('button', 'Share');
  await save('share-map');
  await press('button', 'Back');
  await press('radio', 'US states');
  await save('us-states');
  await press('tab', 'Stats');
  await save('stats');
  await press('button', 'Settings');
  await save('settings');
  await press('button', 'Back');
  await press('tab', 'Records');
  await save('preview', page);
  await save('widgets', page.locator('.home-screen'));

  await page.emulateMedia({ colorScheme: 'dark' });
  await save('records-dark');
  await press('tab', 'Regions');
  await press('radio', 'Countries');
  await save('regions-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await press('button', /^Sort/);
  await press('radio', 'Most days');
  await press('button', /^United States/);
  await save('days');

  await panel.reinstall();
  await panel.press('Quick start', 'Skip set-up');
  await press('radio', 'Year');
  await save('first-fix-bests');
  await press('radio', 'All time');
  await phone.getByTestId('record-north').click();
  await press('button', 'Share');
  await save('first-fix-share');
  await press('button', 'Back');
  await press('button', 'Back');
  await press('tab', 'History');
  await press('radio', 'Trips');
  await save('first-fix-trips');
  await press('tab', 'Stats');
  await press('button', /in review$/);
  await save('first-fix-year');
  await press('button', /^United States/);
  await save('first-fix-days');
}

const browser = await chromium.launch(chromiumOptions());
const preview = process.env.PREVIEW_URL ? null : await servePreview();
try {
  const desk = { viewport: { width: 1320, height: 900 }, deviceScaleFactor: 2 };
  await photograph(
    await openPhone(browser, {
      ...desk,
      previewUrl: preview?.url,
      start: 'installed',
      time: '2027-06-15T09:41',
    }),
  );
} finally {
  await browser.close();
  await preview?.close();
}
