import { button, fill, heading, row } from '../catalogue/catalogueSteps';
import { signIn, tab } from '../support/device';
import { addCustomer } from '../sync/syncSteps';
import { compareTaps } from './compareTaps';
import { radio } from './tapSteps';

/** Fails those requests until "Try again" is offered. */
async function tryAgainAfterFailing(page, path: RegExp, start: () => Promise<unknown>) {
  await page.route(path, route => route.abort());
  await start();
  await button(page, 'Try again').waitFor();
  await page.unroute(path);
  return button(page, 'Try again');
}

compareTaps('a reset link on a bad connection, a failed report, and removed access', async function* ({ page, shop }) {
  const { link } = await shop.owner.call('POST', `/users/${shop.priya.id}/reset-link`, {});
  yield await tryAgainAfterFailing(page, /inspect-link/, () => page.goto(link));
  await fill(page, { Password: 'a-fresh-password' });
  yield* [button(page, 'Save password'), tab(page, 'More')];
  yield await tryAgainAfterFailing(page, /\/reports\?/, () => row(page, 'Reports').tap());
  await shop.owner.call('PATCH', `/users/${shop.priya.id}`, { active: false });
  await page.reload();
  await heading(page, 'Access removed, contact your admin').waitFor();
  yield button(page, 'Back to sign-in');
});

compareTaps('filters that match nothing, a long timeline, and Retry', async function* ({ page, shop }) {
  const customer = await shop.priya.addCustomer({ phone: '98450 12345' });
  for (let call = 0; call < 40; call++)
    await shop.priya.call('POST', '/follow-ups/log', { id: crypto.randomUUID(), customerId: customer.id, channel: 'call' });
  await shop.rahul.addCustomer({ phone: '98450 00001' });
  await signIn(page, shop.priya);
  yield* [tab(page, 'Quotations'), radio(page, 'Draft'), button(page, 'Clear filters')];
  yield* [tab(page, 'Customers'), radio(page, 'Archived'), button(page, 'Clear filters')];
  yield* [row(page, 'Anita Rao'), button(page, 'Show earlier'), button(page, 'Back')];
  await addCustomer(page, 'Farah', '98450 00001');
  yield* [button(page, '1 change needs attention'), button(page, 'Retry: Farah')];
});
