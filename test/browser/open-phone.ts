import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { ADDRESSES_FILE } from '../stand-ins/addresses';
import { addressesOf, type RunningServer } from './expo';
import { Panel } from './panel';

export const PHONE_WINDOW = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Denver',
} satisfies BrowserContextOptions;

export interface PhoneOptions {
  /**
   * - `installed`: never opened, and no permission asked for.
   * - `empty`: set up, with Boulder as home and every permission, but no fix and no GPS signal.
   * - `firstFix`: the same, with one fix at 40° N, 105° W and 1,600 m.
   * - `sample`: ten years of travel.
   */
  start?: 'installed' | 'empty' | 'firstFix' | 'sample';
  /** The local time from which its clock runs, or null for the real time. */
  time?: string | null;
  /** In place of the preview's own. */
  server?: RunningServer;
  previewUrl?: string;
}

export interface BrowserPhone {
  page: Page;
  panel: Panel;
}

export async function startPhone(page: Page, options: PhoneOptions = {}): Promise<BrowserPhone> {
  const {
    start = 'empty',
    time = '2027-06-15T12:00',
    server,
    previewUrl = process.env.PREVIEW_URL,
  } = options;
  if (!previewUrl) throw new Error('Set PREVIEW_URL to the address of a running preview.');
  const panel = new Panel(page);

  // Metro would otherwise push each saved edit into the run.
  await page.context().routeWebSocket(/\/(hot|message)\b/, () => undefined);
  if (server)
    await page.route(`**/${ADDRESSES_FILE}`, (route) => route.fulfill({ json: addressesOf(server) }));
  await page.goto(previewUrl, { timeout: 90_000 });

  if (time) await panel.setClock(time);
  if (start === 'empty') await panel.press('Go somewhere', 'Lose the signal');
  if (start !== 'installed')
    await panel.press('Quick start', start === 'sample' ? 'Load ten years' : 'Skip set-up');
  if (start === 'firstFix') {
    const frame = page.locator('[name=screen]');
    const app = (await frame.count()) > 0 ? frame.contentFrame() : page;
    await app.getByTestId('record-north').filter({ hasText: '°' }).waitFor();
  }
  return { page, panel };
}

/** A phone with storage of its own. Close it with `page.context().close()`. */
export async function openPhone(
  browser: Browser,
  options: PhoneOptions & BrowserContextOptions = {},
): Promise<BrowserPhone> {
  const context = await browser.newContext({ ...PHONE_WINDOW, ...options });
  return startPhone(await context.newPage(), options);
}
