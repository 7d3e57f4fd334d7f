import type { Locator, Page } from '@playwright/test';
import { button, field } from '../account/accountSteps';
import { openTab } from '../support/device';

/** Screens under the one in view, and in other tabs, are still in the page. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).and(page.locator(':visible:not([aria-hidden=true] *, [inert] *)'));

export async function addCustomer(page: Page, name: string, phone: string): Promise<void> {
  // The second tap takes the tab back to its list.
  await openTab(page, 'Customers');
  await openTab(page, 'Customers');
  await button(page, 'Add customer').last().click();
  await field(page, 'Name').fill(name);
  await field(page, 'Phone').fill(phone);
  await button(page, 'Save').click();
}

/** Syncs, as the app does whenever it comes to the front. */
export const comeToFront = (page: Page): Promise<unknown> => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
