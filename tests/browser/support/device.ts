// What a person does with a phone, whatever the screen.
import { TZDate } from '@date-fns/tz';
import { expect, type Locator, type Page } from '@playwright/test';
import { TIME_ZONE } from '../../support/phoneBrowser';

export type TabName = 'Dashboard' | 'Customers' | 'Quotations' | 'Follow-ups' | 'More';

export const tab = (page: Page, name: TabName): Locator => page.getByRole('tab', { name: new RegExp(`^${name}`) });

export const openTab = (page: Page, name: TabName): Promise<void> => tab(page, name).click();

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the app, signs in, and waits for the first sync. */
export async function signIn(page: Page, person: { email: string; password: string }): Promise<void> {
  await page.goto('/app/');
  await submitSignIn(page, person);
  await tab(page, 'More').waitFor({ timeout: 120_000 });
}

/** Scrolls the list under the pointer until a row at its end is in view. Rows may still be arriving. */
export const scrollToEnd = (row: Locator): Promise<void> =>
  expect(async () => {
    await row.page().mouse.wheel(0, 3_000);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });

const isApiCall = ({ pathname, protocol }: URL): boolean => protocol === 'http:' && !pathname.startsWith('/app/');

/** Airplane mode. The app's own files still load, as they do on a phone, so the page can be reloaded. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(isApiCall, route => route.abort('internetdisconnected'));
  await announceNetwork(page, false);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute(isApiCall);
  await announceNetwork(page, true);
}

async function announceNetwork(page: Page, online: boolean): Promise<void> {
  const setOnline = `Object.defineProperty(navigator, 'onLine', { value: ${online}, configurable: true });`;
  await page.context().addInitScript(setOnline);
  await page.evaluate(
    `${setOnline} dispatchEvent(new Event('${online ? 'online' : 'offline'}')); navigator.connection?.dispatchEvent(new Event('change'));`
  );
}

/** A clock time in the showroom's zone, some days from today: `shopTime(-2, '10:30')`. */
export function shopTime(daysFromToday: number, clock: string): Date {
  const [hours = 0, minutes = 0] = clock.split(':').map(Number);
  const now = TZDate.tz(TIME_ZONE);
  return new Date(+new TZDate(now.getFullYear(), now.getMonth(), now.getDate() + daysFromToday, hours, minutes, TIME_ZONE));
}
