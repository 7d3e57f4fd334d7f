import { goOffline, goOnline, openTab, scrollToEnd, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, openQuotation, shown } from '../support/quotations';

const pageWith = parameter => url => url.pathname.endsWith('/quotations') && url.searchParams.has(parameter);

// A full first page of drafts, which the device has anyway, then one rejected quotation that only the server has.
test.beforeEach(async ({ shop: { owner } }) => {
  const [customer, product] = await Promise.all([owner.addCustomer(), owner.addProduct()]);
  const { id } = await owner.share(await owner.addQuotation(customer, product));
  await owner.call('PATCH', `/quotations/${id}`, { status: 'rejected' });
  for (let made = 0; made < 30; made += 1) await owner.addQuotation(customer, product);
});

async function openListAtItsEnd(page, owner) {
  await signIn(page, owner);
  await openTab(page, 'Quotations');
  await button(page, /^Q-0031 /).hover();
  await scrollToEnd(button(page, /^Q-0002 /));
}

test('a late first page that adds no row still leads on to the next page', async ({ page, shop: { owner } }) => {
  let letThrough;
  const signal = new Promise(resolve => (letThrough = resolve));
  await page.route(pageWith('order'), route => signal.then(() => route.continue()));
  await openListAtItsEnd(page, owner);
  await expect(button(page, /^Q-0001 /)).toHaveCount(0);
  letThrough();
  await expect(shown(page, '31 quotations')).toBeVisible();
});

const RECOVERIES = {
  'Try again': page => button(page, 'Try again').click(),
  'a new connection': page => goOffline(page).then(() => goOnline(page)),
};

for (const [name, recover] of Object.entries(RECOVERIES)) {
  test(`a page that fails is asked for once, and again after ${name}`, async ({ page, shop: { owner } }) => {
    let asked = 0;
    await page.route(pageWith('cursor'), route => (++asked === 1 ? route.abort() : route.continue()));
    await openListAtItsEnd(page, owner);
    await expect(shown(page, /^No connection\. Some older/)).toBeVisible();
    await page.waitForTimeout(1000);
    expect(asked).toBe(1);

    await recover(page);
    await expect(shown(page, '31 quotations')).toBeVisible();
    expect(asked).toBe(2);
  });
}

test('five pages arrive one after another, each asked for once', async ({ page, shop: { owner } }) => {
  const [customer, product] = await Promise.all([owner.addCustomer(), owner.addProduct()]);
  for (let made = 0; made < 100; made += 1) await owner.addQuotation(customer, product);
  const asked = [];
  await page.route(pageWith('cursor'), route => (asked.push(route.request().url()), route.continue()));
  await signIn(page, owner);
  await openTab(page, 'Quotations');
  await button(page, /^Q-0131 /).hover();
  await scrollToEnd(button(page, /^Q-0001 /));
  await expect(shown(page, '131 quotations')).toBeVisible();
  expect(asked).toHaveLength(4);
});

test('a list that is out of view is not fetched after a save, but when it comes back', async ({ page, shop: { owner } }) => {
  let asked = 0;
  await page.route(pageWith('order'), route => (asked++, route.continue()));
  await signIn(page, owner);
  await openQuotation(page, 'Q-0031');
  await goOffline(page);
  await page.getByRole('switch', { name: 'Hide images' }).click();
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await goOnline(page);
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  expect(asked).toBe(1);
  await button(page, 'Back').click();
  await expect.poll(() => asked).toBe(2);
});
