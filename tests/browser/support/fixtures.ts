import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { openShop, type Shop } from '../../support/openShop';
import { startServerProcess, type ServerProcess } from '../../support/serverProcess';
import { shopTime } from './device';
import { ignoreHiddenTabs } from './hiddenTabs';

const LONGEST_TEST_MS = 180_000;

interface TestFixtures {
  /** Shared by the tests of one worker, one at a time, so a test may stop or restart it. */
  server: ServerProcess;
  /** A business of this test's own. */
  shop: Shop;
  /** Another phone, with its own storage. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors, crashed screens and content security policy violations, on any device. One left here fails the test. */
  pageErrors: string[];
  /** Holds back a test that could run into the showroom's midnight, so that "today" is one day throughout. */
  withinOneDay: void;
}

function prepare(context: BrowserContext, errors: string[]): BrowserContext {
  context.on('page', ignoreHiddenTabs);
  context.on('weberror', thrown => errors.push(thrown.error().stack ?? thrown.error().message));
  context.on(
    'console',
    message => message.type() === 'error' && /^\w*Error: |Content Security Policy/.test(message.text()) && errors.push(message.text())
  );
  return context;
}

export const test = base.extend<TestFixtures, { workerServer: ServerProcess }>({
  workerServer: [
    async ({ browserName: _ }, use) => {
      const server = await startServerProcess();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  withinOneDay: [
    async ({ browserName: _ }, use) => {
      const untilMidnight = +shopTime(1, '00:00') - Date.now();
      if (untilMidnight < LONGEST_TEST_MS) await sleep(untilMidnight + 1_000);
      await use();
    },
    { auto: true, timeout: 2 * LONGEST_TEST_MS },
  ],
  server: async ({ workerServer }, use) => use(await workerServer.start()),
  baseURL: ({ server }, use) => use(server.url),
  shop: async ({ server }, use) => use(await openShop(server)),
  pageErrors: async ({ browserName: _ }, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the page').toEqual([]);
  },
  context: ({ context, pageErrors }, use) => use(prepare(context, pageErrors)),
  newDevice: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = prepare(await browser.newContext(options), pageErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
