// Takes three phones, each with a shop of its own, through the same journey. One taps each target once and the others
// tap it twice. After every tap they must show the same, and have sent and opened the same.
import type { Locator, Page } from '@playwright/test';
import { openShop, type Shop } from '../../support/openShop';
import type { ServerProcess } from '../../support/serverProcess';
import { doubleTap, singleTap } from '../support/finger';
import { expect, test } from '../support/fixtures';

export const GAPS_MS = [120, 280];

/** Yields each target to tap. The page keeps its real clock, since a fake one also replaces the times of touches. */
type Journey = (device: { page: Page; shop: Shop; server: ServerProcess }) => AsyncGenerator<Locator, void>;

/** Runs in the page. Chromium's own prompts for these would swallow later taps. */
function recordOtherApps(): void {
  window.openedApps = [];
  const record = (app: string) => async () => void window.openedApps.push(app);
  navigation.addEventListener('navigate', event => {
    if (event.destination.url.startsWith('http')) return;
    event.preventDefault();
    window.openedApps.push(new URL(event.destination.url).protocol);
  });
  document.addEventListener('load', ({ target }) => target.contentWindow && (target.contentWindow.print = record('print')), true);
  window.open = record('window');
  navigator.share = record('share');
  if (navigator.clipboard) navigator.clipboard.writeText = record('clipboard');
}

/** Runs in the page. Toasts and the sync strip are left out, since they come and go by themselves. */
function describeScreen(): string[] {
  const parts = `[role=heading], [role=button], [aria-modal], [aria-checked=true], [aria-selected=true], input:focus, textarea:focus`;
  return [...document.querySelectorAll(parts)]
    .filter(part => part.checkVisibility() && !part.closest('[aria-hidden=true], [role=status]'))
    .map(part => `${part.role ?? 'typing in'}: ${part.ariaLabel ?? part.textContent}`.replace(/\d\d:\d\d|\w{8}@/g, '*'))
    .sort();
}

/** Returns a way to read all that the taps have led to so far. */
async function watch(page: Page): Promise<() => Promise<object>> {
  const writes: string[] = [];
  page.on('requestfinished', request => {
    if (request.method() !== 'GET') writes.push(`${request.method()} ${new URL(request.url()).pathname.replace(/[\da-f-]{36}/g, ':id')}`);
  });
  await page.addInitScript(recordOtherApps);
  return async () => ({ screen: await page.evaluate(describeScreen), apps: await page.evaluate('openedApps'), writes: [...writes] });
}

export function compareTaps(title: string, journey: Journey): void {
  test(title, async ({ newDevice, server }) => {
    test.slow();
    const devices = await Promise.all(
      [undefined, ...GAPS_MS].map(async gapMs => {
        const [page, shop] = await Promise.all([newDevice(), openShop(server)]);
        return { gapMs, read: await watch(page), targets: journey({ page, shop, server }) };
      })
    );
    const tapNext = async ({ gapMs, targets }: (typeof devices)[number]): Promise<Locator | void> => {
      const { value: target } = await targets.next();
      if (target) await (gapMs ? doubleTap(target, gapMs) : singleTap(target));
      return target;
    };
    for (;;) {
      const [target] = await Promise.all(devices.map(tapNext));
      if (!target) break;
      await expect(async () => {
        const [once, ...twice] = await Promise.all(devices.map(({ read }) => read()));
        twice.forEach((result, n) => expect(result, `${target}, twice in ${GAPS_MS[n]} ms`).toEqual(once));
      }).toPass({ timeout: 20_000 });
    }
  });
}
