import { shiftedDate } from '../../phone/shiftedDate';
import { button, fill, row } from '../catalogue/catalogueSteps';
import { goOffline, goOnline, shopTime, signIn, tab } from '../support/device';
import { openQuotation } from '../support/quotations';
import { compareTaps } from './compareTaps';
import { question, radio, sheet, withSentQuotation } from './tapSteps';

const FORTY_DAYS_MS = 40 * 86_400_000;

compareTaps('writing and sharing a quotation', async function* ({ page, shop }) {
  await shop.priya.addCustomer({ phone: '98450 12345' });
  await shop.owner.addProduct();
  await shop.owner.addProduct({ name: 'Slate Grey', code: 'SG-6060' });
  await signIn(page, shop.priya);
  yield* [tab(page, 'Quotations'), button(page, 'New quotation'), button(page, 'Choose a customer'), row(sheet(page), 'Anita Rao')];
  yield* [button(page, 'Add line'), row(sheet(page), 'Statuario White'), button(sheet(page), 'Calculate boxes')];
  await fill(page, { 'Area (sq ft)': '200' });
  yield* [button(sheet(page), 'Use this quantity'), button(sheet(page), 'Add to quotation')];
  yield* [button(page, 'Add line'), row(sheet(page), 'Slate Grey')];
  await fill(page, { Boxes: '3' });
  yield* [button(sheet(page), 'Add to quotation'), row(page, 'Statuario White'), button(sheet(page), 'Remove'), row(page, 'Slate Grey')];
  yield* [button(sheet(page), 'Change tile'), row(sheet(page), 'Statuario White'), button(sheet(page), 'Update line')];
  yield* [button(page, 'Save draft'), page.getByRole('switch', { name: 'Hide product names' }), button(page, 'Share PDF')];
  yield* [button(sheet(page), 'Save'), button(page, 'Share again')];
});

compareTaps('deciding, revising and deleting a quotation', async function* ({ page, shop }) {
  const { customer, product } = await withSentQuotation(shop);
  await shop.priya.share(await shop.priya.addQuotation(customer, product));
  await shop.owner.call('PATCH', '/business', { taxPercent: '12' });
  await signIn(page, shop.priya);
  yield* [tab(page, 'Quotations'), row(page, 'Q-0001'), button(page, /^Anita Rao/), button(page, 'Back')];
  yield* [button(page, 'Accepted'), button(question(page), 'Cancel'), button(page, 'Accepted'), button(question(page), 'Mark accepted')];
  yield* [button(question(page), 'Cancel follow-up'), button(page, 'Back'), radio(page, 'Sent'), row(page, 'Q-0002')];
  yield* [button(page, 'Schedule follow-up'), button(sheet(page), 'Close'), button(page, 'Rejected'), button(sheet(page), 'Mark rejected')];
  yield* [button(page, 'Revise'), button(page, 'Use 12%'), button(page, 'Delete draft'), button(question(page), 'Delete')];
});

compareTaps('searching, renewing an expired quotation, and sharing for an archived customer', async function* ({ page, shop }) {
  const { product } = await withSentQuotation(shop, { dueAt: shopTime(50, '10:00') });
  const archived = await shop.priya.addCustomer({ name: 'Bela', phone: '98450 22222' });
  await shop.priya.addQuotation(archived, product, { validUntil: '2150-01-01' });
  await shop.priya.call('PATCH', `/customers/${archived.id}`, { archived: true });
  await signIn(page, shop.priya);
  await goOffline(page);
  await page.addInitScript(`Date = (${shiftedDate})(Date, () => ${FORTY_DAYS_MS})`);
  await page.reload();
  yield tab(page, 'Quotations');
  await fill(page, { 'Search by number, name or phone': 'Anita' });
  yield* [button(page, 'Clear search'), row(page, 'Q-0001'), button(page, 'Renew and accept'), button(question(page), 'Renew and accept')];
  yield* [button(question(page), 'Keep'), button(page, 'Back')];
  await goOnline(page);
  yield* [row(page, 'Q-0002'), button(page, 'Share PDF'), button(question(page), 'Restore and share')];
});

compareTaps('from an old version to the new one, and from an area to its draft', async function* ({ page, shop }) {
  await withSentQuotation(shop);
  await signIn(page, shop.priya);
  await openQuotation(page);
  yield* [button(page, 'Revise'), button(page, /^Kitchen/), row(page, 'Hall'), button(page, 'Choose a product')];
  yield* [row(sheet(page), 'Statuario White'), button(page, 'Add to Q-0001 v2'), button(page, 'Save draft'), tab(page, 'Quotations')];
  yield* [radio(page, 'Superseded'), row(page, 'Superseded'), row(page, 'Newer version')];
});
