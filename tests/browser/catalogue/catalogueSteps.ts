import type { Locator, Page, Response } from '@playwright/test';
import type { ApiUser } from '../../support/ApiUser';
import { goOffline, goOnline, openTab, signIn } from '../support/device';
import { expect } from '../support/fixtures';
import { comeToFront } from '../sync/syncSteps';

// By role, since that leaves out the screens underneath.
export const button = (within: Page | Locator, name: string | RegExp): Locator => within.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
export const row = (within: Page | Locator, text: string): Locator => within.getByRole('button').filter({ hasText: text });
export const choose = (page: Page, name: string): Promise<void> => page.getByRole('radio', { name, exact: true }).click();
export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });
export const shown = (page: Page, text: string): Locator => page.getByText(text).filter({ visible: true });

export async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export async function openFromMore(page: Page, name: 'Products' | 'Calculator'): Promise<void> {
  await openTab(page, 'More');
  await row(page, name).first().click();
}

export async function openCustomer(page: Page, name: string): Promise<void> {
  await openTab(page, 'Customers');
  await row(page, name).click();
  await heading(page, name).waitFor();
}

export async function startAddingCustomer(page: Page, person: ApiUser): Promise<void> {
  await signIn(page, person);
  await openTab(page, 'Customers');
  await button(page, 'Add customer').click();
}

/** A colleague makes a change, which reaches this device without the screen in view being left. */
export async function syncAfter(page: Page, change: () => Promise<{ updatedAt: string }>): Promise<void> {
  await goOffline(page);
  const { updatedAt } = await change();
  const isSync = (answer: Response): boolean => answer.url().includes('/sync');
  await Promise.all([page.waitForResponse(async answer => isSync(answer) && (await answer.text()).includes(updatedAt)), goOnline(page)]);
  // Syncs run one at a time, so the next one's answer shows that this one has been applied.
  await Promise.all([page.waitForResponse(isSync), comeToFront(page)]);
}

export async function expectResult(page: Page, figures: Record<string, string | number>): Promise<void> {
  for (const [label, value] of Object.entries(figures))
    await expect(page.getByRole('group', { name: `${label}: ${value}`, exact: true })).toBeVisible();
}
