import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { startPhone, type BrowserPhone, type PhoneOptions } from './open-phone';
import { Panel } from './panel';

interface Fixtures extends Pick<PhoneOptions, 'start' | 'time'> {
  panel: Panel;
  /** A further phone, with storage of its own. */
  openPhone(options?: PhoneOptions & BrowserContextOptions): Promise<BrowserPhone>;
  /** A console error or an uncaught one fails the test, unless it was allowed. */
  consoleErrors: { allow(pattern: RegExp): void; watch(context: BrowserContext): void };
}

/** Its `page` is the app, started as the `start` option says. */
export const test = base.extend<Fixtures>({
  start: ['empty', { option: true }],
  time: [undefined, { option: true }],

  async consoleErrors({ browserName }, provide) {
    const errors: string[] = [];
    const allowed: RegExp[] = [];
    function watch(watched: BrowserContext): void {
      watched.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      watched.on('weberror', (failure) => errors.push(failure.error().stack || failure.error().message));
    }
    await provide({ watch, allow: (pattern) => allowed.push(pattern) });
    const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
    expect(unexpected, `errors in ${browserName}'s console`).toEqual([]);
  },

  async openPhone({ browser, consoleErrors, start, time }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      consoleErrors.watch(context);
      return startPhone(await context.newPage(), { start, time, ...options });
    });
    for (const context of contexts) await context.close();
  },

  async page({ page, consoleErrors, start, time }, provide) {
    consoleErrors.watch(page.context());
    await startPhone(page, { start, time });
    await provide(page);
  },

  panel: ({ page }, provide) => provide(new Panel(page)),
});

export { expect };
