import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

async function seriousProblems(page: Page): Promise<string[]> {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'], iframes: false })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Fails on anything showing that axe rates serious or critical. It looks again, as text that fades in lacks contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect
    .poll(() => seriousProblems(page), { message: 'accessibility problems', timeout: 40_000 })
    .toEqual([]);
}
