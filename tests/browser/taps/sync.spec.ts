import { button, fill, heading, row } from '../catalogue/catalogueSteps';
import { goOffline, goOnline, openTab, signIn, tab } from '../support/device';
import { expect } from '../support/fixtures';
import { openQuotation } from '../support/quotations';
import { addCustomer } from '../sync/syncSteps';
import { compareTaps } from './compareTaps';
import { question, sheet, withCalls } from './tapSteps';

/** The bars move when the sync's own goes, which would take them from under the finger. */
async function reconnect(page) {
  await goOnline(page);
  await expect(page.getByRole('status').filter({ hasText: /Offline|Syncing|waiting/ })).toHaveCount(0);
}

compareTaps('the cards of refused work', async function* ({ page, shop }) {
  const draft = await shop.priya.addQuotation(await shop.priya.addCustomer({ phone: '98450 12345' }), await shop.owner.addProduct());
  await signIn(page, shop.priya);
  await goOffline(page);
  for (const [n, name] of ['Farah', 'Vikram', 'Zoya'].entries()) {
    await shop.rahul.addCustomer({ phone: `98450 0000${n}` });
    await addCustomer(page, name, `98450 0000${n}`);
    await heading(page, name).waitFor();
  }
  await openQuotation(page);
  yield button(page, 'Edit');
  await fill(page, { 'Discount %': '10' });
  yield* [button(page, 'Save draft'), tab(page, 'More'), row(page, 'Unsent work'), button(page, 'Sync now'), button(page, 'Back')];
  await shop.owner.share(draft);
  await reconnect(page);
  yield* [button(page, '4 changes need attention'), button(page, 'Fix: Farah')];
  await fill(page, { Phone: '98450 44444' });
  yield* [button(sheet(page), 'Save'), button(page, 'Send to owner: Vikram'), button(page, 'Discard: Zoya')];
  yield* [button(question(page), 'Discard'), button(page, /^Keep as a revision/)];
});

compareTaps('the cards of notices', async function* ({ page, shop }) {
  const names = ['Anita', 'Bela', 'Chetan', 'Deepa'];
  const calls = await withCalls(shop.priya, names);
  await signIn(page, shop.priya);
  await goOffline(page);
  await openTab(page, 'Follow-ups');
  await page.getByRole('tab', { name: /^Upcoming/ }).tap();
  for (const name of names) yield* [button(page, `Move, ${name}`), button(sheet(page), /^Next week/)];
  for (const { id } of calls) await shop.owner.call('POST', `/follow-ups/${id}/complete`, {});
  await reconnect(page);
  await page.getByRole('tab', { name: 'Upcoming 0' }).waitFor();
  yield* [button(page, /^4 notices/), button(page, 'Dismiss: Anita'), button(page, 'Schedule anew: Bela'), button(sheet(page), 'Save')];
  yield button(page, 'Dismiss all');
});
