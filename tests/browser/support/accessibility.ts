import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

async function violations(page: Page): Promise<string[]> {
  const found = await page.evaluate(async () => (await window.axe.run({ resultTypes: ['violations'] })).violations);
  return found.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`));
}

/** Runs every axe rule on the screen, in dark and then in light. Polling lets a transition finish. */
export async function expectAccessible(page: Page): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => violations(page), { message: `axe, ${colorScheme}`, timeout: 30_000 }).toEqual([]);
  }
}
