// The phone's clock stands at 11:00 yesterday, so no test depends on when it runs,
// and the server, which never accepts a completion from the future, takes its times as they are.
import { TZDate } from '@date-fns/tz';
import { expect, type Locator, type Page } from '@playwright/test';
import { format } from 'date-fns';
import { TIME_ZONE } from '../../support/phoneBrowser';
import { openTab, shopTime, signIn } from '../support/device';

const MIDNIGHT = +shopTime(-1, '00:00');

export function at(days: number, clock = '10:00'): Date {
  const [hours, minutes] = clock.split(':').map(Number);
  return new Date(MIDNIGHT + ((days * 24 + hours) * 60 + minutes) * 60_000);
}

export const inShop = (days: number, pattern: string): string => format(new TZDate(at(days), TIME_ZONE), pattern);
export const day = (days: number): string => inShop(days, inShop(days, 'y') === inShop(0, 'y') ? 'EEE d MMM' : 'EEE d MMM y');
export const isoDay = (days: number): string => inShop(days, 'yyyy-MM-dd');
export const weekdayNumber = (days: number): number => new TZDate(at(days), TIME_ZONE).getDay();

export async function startMorning(page: Page, person, clock = '11:00'): Promise<void> {
  await page.clock.install({ time: at(0, clock) });
  await signIn(page, person);
  await openTab(page, 'Follow-ups');
  await expect(listTab(page, 'Today')).toBeVisible();
}

/** Lets the phone's once-a-minute sync begin. Its minute starts only when the one before has ended. */
export const nextSync = (page: Page): Promise<void> =>
  expect(() => Promise.all([page.waitForRequest(/\/sync\?/, { timeout: 3_000 }), page.clock.fastForward('01:05')])).toPass();

export async function withFollowUp(person, name: string, dueAt: Date, fields = {}) {
  const customer = await person.addCustomer({ name });
  return { customer, followUp: await person.addFollowUp(customer, { dueAt, ...fields }) };
}

export async function withSentQuotation(shop, fields = {}) {
  const customer = await shop.priya.addCustomer();
  const project = await shop.priya.addProject(customer);
  const draft = await shop.priya.addQuotation(customer, await shop.owner.addProduct(), {
    projectId: project.id,
    discountPercent: 10,
    ...fields,
  });
  const quotation = await shop.priya.share(draft);
  return { customer, project, quotation, links: { projectId: project.id, quotationId: quotation.id } };
}

export const listTab = (page: Page, name: string): Locator => page.getByRole('tab', { name: new RegExp(`^${name} \\d`) });
export const sheet = (page: Page): Locator => page.getByRole('dialog');
export const question = (page: Page): Locator => page.getByRole('alertdialog');
export const button = (within: Page | Locator, name: string | RegExp): Locator => within.getByRole('button', { name, exact: true });
export const chip = (page: Page, name: string): Locator => sheet(page).getByRole('radio', { name, exact: true });
export const dayCell = (page: Page, days: number): Locator => page.getByRole('radio', { name: new RegExp(`(^|, )${day(days)}(,|$)`) });
export const tick = (page: Page, name: string | RegExp): Locator => sheet(page).getByRole('checkbox', { name });
export const unfold = (page: Page): Promise<void> => button(sheet(page), /Change/).click();
export const scheduleNext = (page: Page): Locator => page.getByRole('switch', { name: 'Schedule next' });
export const timeline = (page: Page): Locator => page.getByRole('list', { name: 'Timeline' });
export const row = (page: Page, name: string): Locator => page.getByTestId('follow-up-row').filter({ hasText: name, visible: true });

export async function expectCounts(page: Page, today: number, overdue: number, upcoming: number): Promise<void> {
  await expect(page.getByRole('tablist', { name: 'Lists' })).toHaveText(`Today${today}Overdue${overdue}Upcoming${upcoming}`);
}

/** Recycled rows are in no order in the document, so this goes by where they are drawn. */
export const rowsTopDown = (page: Page): Promise<string[]> =>
  page
    .getByRole('button', { name: /^Done, / })
    .evaluateAll(buttons =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(done => done.ariaLabel.slice('Done, '.length))
    );

export async function openCustomer(page: Page, name: string): Promise<void> {
  await openTab(page, 'Customers');
  await page.getByRole('button', { name: new RegExp(`^${name} .*\\d`) }).click();
  await expect(button(page, 'Log a contact')).toBeVisible();
}

/** The taps that the page received while the job was done. */
export async function tapsFor(page: Page, job: () => Promise<void>): Promise<number> {
  await page.evaluate(() => {
    window.taps = 0;
    window.onpointerdown = () => window.taps++;
  });
  await job();
  return page.evaluate(() => window.taps);
}

/** Waits until the server holds these follow-ups, in due order. */
export async function expectOnServer(person, query: Record<string, string>, expected: object[]): Promise<void> {
  const inDueOrder = async () => (await person.list('/follow-ups', query)).sort((a, b) => a.dueAt.localeCompare(b.dueAt));
  await expect.poll(inDueOrder).toMatchObject(expected);
}

export async function leaveAndComeBack(page: Page): Promise<void> {
  for (const value of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
}

export async function complete(page: Page, name: string, outcome: string, note = ''): Promise<void> {
  await button(page, `Done, ${name}`).click();
  await chip(page, outcome).click();
  await sheet(page).getByLabel('Note').fill(note);
  await button(sheet(page), 'Save').click();
}

export const openDetails = (page: Page, name: string): Promise<void> => row(page, name).getByText(name, { exact: true }).click();

/** Returns the last link that the app opened, decoded. Chromium's own "open this application?" prompt would swallow later taps. */
export async function catchLinks(page: Page): Promise<() => Promise<string>> {
  await page.evaluate(() =>
    window.navigation.addEventListener('navigate', event => {
      if (event.destination.url.startsWith('http')) return;
      window.lastLink = decodeURIComponent(event.destination.url);
      event.preventDefault();
    })
  );
  return () => page.evaluate(() => window.lastLink);
}

export const expectRecord = (person, path: string, expected: object): Promise<void> =>
  expect.poll(() => person.item('GET', path)).toMatchObject(expected);
