// Installs the package outside the checkout, from a tarball and from a git URL, and does the main job with each.
// Usage: npm run test:install [-- tarball|git]. The git URL holds only what is committed.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, expect } from '@playwright/test';
import { openTab, signIn } from '../tests/browser/support/device';
import { openShop, type Shop } from '../tests/support/openShop';
import { CHROMIUM, PHONE } from '../tests/support/phoneBrowser';
import { ROOT, startServerProcess } from '../tests/support/serverProcess';
import { asPng, MONOGRAM } from './demo/tilePictures';

// Without the settings that `npm run` passes down, which describe this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(config_(local_prefix|allow_scripts)|package_)/.test(name))
);
const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync('npm', args, { cwd, env: env as NodeJS.ProcessEnv, stdio: 'inherit' });

const SOURCES: Record<string, (folder: string) => string> = {
  tarball(folder) {
    npm(ROOT, 'pack', '--loglevel=warn', '--pack-destination', folder);
    return join(folder, readdirSync(folder).find(name => name.endsWith('.tgz')) ?? '');
  },
  git: () => `git+${pathToFileURL(ROOT)}`,
};

async function doMainJob({ owner, priya }: Shop): Promise<void> {
  const customer = await priya.addCustomer({ name: 'Anita Rao' });
  const call = await priya.addFollowUp(customer);
  const next = { id: randomUUID(), dueAt: call.dueAt, channel: 'visit' };
  await priya.call('POST', `/follow-ups/${call.id}/complete`, { result: 'will_visit', next });
  const product = await owner.addProduct({ imageUrl: await owner.uploadImage(await asPng(MONOGRAM)) });
  const quotation = await priya.share(await priya.addQuotation(customer, product, { discountPercent: 10 }));
  expect(quotation).toMatchObject({ number: 'Q-0001', status: 'sent', total: '16992.00' });
}

async function seeItInTheApp(baseURL: string, { priya }: Shop): Promise<void> {
  const browser = await chromium.launch(CHROMIUM);
  try {
    const page = await browser.newPage({ ...PHONE, baseURL });
    const troubles: string[] = [];
    page.on('pageerror', error => troubles.push(error.message));
    page.on('response', answer => answer.ok() || troubles.push(`${answer.status()} ${answer.url()}`));
    await signIn(page, priya);
    await openTab(page, 'Quotations');
    await page.getByRole('button', { name: /^Q-0001/ }).waitFor();
    expect(await page.evaluate(async () => [...(await document.fonts.ready)].map(font => font.status))).toEqual(['loaded']);
    expect(troubles.filter(trouble => !trouble.startsWith('30'))).toEqual([]);
  } finally {
    await browser.close();
  }
}

async function check(sourceIn: (folder: string) => string): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'tile-sales-install-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts: { 'better-sqlite3': true } }));
  npm(folder, 'install', '--no-audit', '--no-fund', sourceIn(folder));
  expect(existsSync(join(folder, 'node_modules/react-native')), 'the phone’s libraries are installed').toBe(false);

  const server = await startServerProcess({ command: [join(folder, 'node_modules/.bin/tile-sales')] });
  try {
    const shop = await openShop(server);
    await doMainJob(shop);
    await server.restart();
    await seeItInTheApp(server.url, shop);
  } finally {
    await server.dispose();
  }
}

async function main(wanted: string[]): Promise<void> {
  for (const [name, sourceIn] of Object.entries(SOURCES).filter(([name]) => !wanted.length || wanted.includes(name))) {
    console.log(`\n▸ Installing from ${name}. This takes a few minutes.`);
    await check(sourceIn);
    console.log(`Installed from ${name}: the main job works.`);
  }
}

void main(process.argv.slice(2));
