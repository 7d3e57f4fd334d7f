// npm run pictures: takes the manual's pictures from the demo, by working through a salesperson's morning.
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { openTab, signIn } from '../tests/browser/support/device';
import { CHROMIUM, PHONE } from '../tests/support/phoneBrowser';
import { ROOT, startServerProcess } from '../tests/support/serverProcess';
import { DEMO_STAFF, seedDemo } from './demo/seedDemo';

const FOLDER = join(ROOT, 'docs/pictures');
const ANIMATION_MS = 600;
const TOAST_MS = 15_000;

/** A zone where it is between 11 and 12 now. The sign in these names is the reverse of the offset's. */
function lateMorningZone(): string {
  const behind = new Date().getUTCHours() - 11;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

async function workTheMorning(page: Page): Promise<void> {
  const button = (name: string | RegExp): Locator => page.getByRole('button', { name, exact: true }).first();
  async function picture(name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_MS);
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(join(FOLDER, `${name}.png`));
  }
  await signIn(page, DEMO_STAFF.priya);
  await page
    .getByRole('button', { name: /^Dismiss (reminder|all)$/ })
    .last()
    .tap();
  await picture('dashboard');
  await openTab(page, 'Quotations');
  await button(/Anita Rao/).tap();
  await picture('quotation');
  await openTab(page, 'Follow-ups');
  await picture('today');
  await button(/^Anita Rao/).tap();
  await picture('details');
  await button('Done').tap();
  await page.getByRole('radio', { name: 'Interested', exact: true }).tap();
  await page.getByLabel('Note').fill('Happy with the shade. Will confirm once the plumber is done.');
  await picture('completion');
  await button('Save').tap();
  await picture('next-up');
  await button('Done, Farhan Sheikh').tap();
  await page.getByRole('radio', { name: 'Ordered', exact: true }).tap();
  await button('Save').tap();
  await picture('order');
  await button('Mark accepted').tap();
  await button('Dismiss').tap();
  await page.getByText(/^Q-\d+ accepted$/).waitFor({ state: 'hidden', timeout: TOAST_MS });
  await page.getByRole('tab', { name: /^Overdue/ }).tap();
  await button('Move all').tap();
  await picture('move-all');
  await button('Close').tap();
  await button(/no next step/).tap();
  await button(/^Schedule for/).tap();
  await picture('schedule');
  await button('Close').tap();
  await openTab(page, 'Customers');
  await page
    .getByLabel(/^Search/)
    .first()
    .fill('Anita Rao');
  await button(/Anita Rao/).tap();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
  await page.getByRole('heading', { name: 'Timeline' }).evaluate(heading => heading.scrollIntoView());
  await picture('timeline');
}

async function takePictures(): Promise<void> {
  const [dataDir, timezoneId] = [await mkdtemp(join(tmpdir(), 'tile-sales-')), lateMorningZone()];
  await mkdir(FOLDER, { recursive: true });
  await seedDemo(dataDir, timezoneId);
  const server = await startServerProcess({ env: { DATA_DIR: dataDir } });
  const browser = await chromium.launch(CHROMIUM);
  try {
    await workTheMorning(
      await browser.newPage({
        ...PHONE,
        locale: 'en-IN',
        timezoneId,
        deviceScaleFactor: 2,
        permissions: ['notifications'],
        baseURL: server.url,
      })
    );
  } finally {
    await browser.close();
    await server.dispose();
    await rm(dataDir, { recursive: true, force: true });
  }
}

void takePictures();
