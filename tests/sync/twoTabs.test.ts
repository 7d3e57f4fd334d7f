import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';
import { edit, walkIn } from './writes';

const backend = withShopServer();

async function twoTabs() {
  const shop = await backend.openShop();
  const customer = await shop.priya.addCustomer();
  const first = await TestDevice.of(shop.priya);
  const second = new TestDevice(first.stored);
  await second.launch();
  await second.sync();
  return { ...shop, customer, first, second };
}

test('saves and half-typed forms made at the same moment in two tabs are all kept, and each is applied once', async () => {
  const { first, second, owner } = await twoTabs();
  first.online = second.online = false;
  first.userData.savedForms.write('a', 'first');
  second.userData.savedForms.write('b', 'second');
  await Promise.all([first.save(...walkIn({ phone: '98450 11111' })), second.save(...walkIn({ phone: '98450 22222' }))]);
  for (const tab of [first, second]) {
    await tab.until(() => tab.localRecords.customers.size === 3);
    expect(['a', 'b'].map(tab.userData.savedForms.read)).toEqual(['first', 'second']);
  }

  const sizes = new Set();
  second.services.localRecords.subscribe(localRecords => sizes.add(localRecords.customers.size));
  await first.reconnect();
  await second.reconnect();
  await second.until(() => second.syncState.unsentCount === 0);
  expect([...sizes]).toEqual([3]);
  expect(await owner.list('/follow-ups')).toHaveLength(2);
});

test('a tab that is behind and writes its older cache last loses nothing for the next start', async () => {
  const { first, second, customer, owner } = await twoTabs();
  const rename = name => owner.call('PATCH', `/customers/${customer.id}`, { name });
  await rename('Older');
  second.interfere = async (_call, send) => {
    const older = await send();
    await rename('Newer');
    await first.sync();
    return older;
  };
  await second.sync();
  second.kill();
  await owner.addProduct();
  await first.sync();

  await first.launch();
  await first.sync();
  expect(first.localRecords.customers.get(customer.id).name).toBe('Newer');
});

test('signing out in one tab signs out the other, and leaves no cache', async () => {
  const { first, second, customer } = await twoTabs();
  await second.save(edit('customers', customer, { source: 'Expo' }));
  await second.sync();
  await first.services.session.signOut();
  await second.until(() => second.phase === 'signedOut' && !first.stored.storage.text.includes('/cache/'));
  expect(second.localRecords).toBeNull();
});

test('a notice shows in both tabs and is dismissed in both, and one tab’s edit is no conflict for the other’s', async () => {
  const { first, second, customer, owner } = await twoTabs();
  await first.save(edit('customers', customer, { notes: 'First tab' }));
  await first.sync();
  await second.save(edit('customers', customer, { notes: 'Second tab', updatedAt: customer.updatedAt }));
  await second.sync();
  await first.sync();
  expect([first.notices, second.notices]).toEqual([[], []]);

  await owner.call('PATCH', `/customers/${customer.id}`, { notes: 'Meera’s' });
  await first.save(edit('customers', customer, { notes: 'Priya’s' }));
  await first.sync();
  await second.until(() => second.notices.length === 1);
  second.userData.notices.dismiss(second.notices);
  await first.until(() => first.notices.length === 0);
});
