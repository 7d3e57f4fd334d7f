import type { Locator, Page } from '@playwright/test';
import { openTab } from '../support/device';

export const button = (within: Page | Locator, name: string | RegExp): Locator => within.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string): Locator => page.getByLabel(label, { exact: true });
export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });

/** Taps through More's menus. Each name is the start of a row's text. */
export async function openFromMore(page: Page, ...rows: string[]): Promise<void> {
  await openTab(page, 'More');
  for (const row of rows) await button(page, new RegExp(`^${row}`)).click();
}

export async function chooseStaff(page: Page, name: string): Promise<void> {
  await button(page, /^Staff: /).click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

/** From the empty dashboard's prompt, with no first follow-up. */
export async function addFirstCustomer(page: Page): Promise<void> {
  await button(page, /^Add customer/).click();
  await field(page, 'Name').fill('Anita Rao');
  await field(page, 'Phone').fill('98450 12345');
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await field(page, 'Name').waitFor({ state: 'hidden' });
}
