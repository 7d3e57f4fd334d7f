import type { Locator, Page } from '@playwright/test';
import type { ApiUser } from '../../support/ApiUser';
import type { Shop } from '../../support/openShop';
import { shopTime } from '../support/device';

export const sheet = (page: Page): Locator => page.getByRole('dialog');
export const question = (page: Page): Locator => page.getByRole('alertdialog');
export const radio = (page: Page, name: string | RegExp): Locator => page.getByRole('radio', { name, exact: true });

/** A customer for each name, with a call in five days. Their phones are the same in every shop. */
export async function withCalls(person: ApiUser, names: string[], fields = {}) {
  const calls = [];
  for (const [n, name] of names.entries()) {
    const customer = await person.addCustomer({ name, phone: `98450 000${name.charCodeAt(0)}` });
    calls.push(await person.addFollowUp(customer, { dueAt: shopTime(5, `1${n}:00`), ...fields }));
  }
  return calls;
}

/** Anita Rao's kitchen, with Q-0001 sent and a call about it in five days. */
export async function withSentQuotation({ owner, priya }: Shop, call = {}) {
  const customer = await priya.addCustomer({ phone: '98450 12345' });
  const project = await priya.addProject(customer, {
    siteAddress: '12 Baner Road',
    areas: [{ label: 'Hall', surface: 'floor', areaSqm: '20' }],
  });
  const product = await owner.addProduct();
  const quotation = await priya.share(await priya.addQuotation(customer, product, { projectId: project.id }));
  await priya.addFollowUp(customer, { dueAt: shopTime(5, '10:00'), projectId: project.id, quotationId: quotation.id, ...call });
  return { customer, product };
}
