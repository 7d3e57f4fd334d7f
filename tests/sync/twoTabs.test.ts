import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';
import { edit, walkIn } from './writes';

const backend = withShopServer();

async function twoTabs() {
  const shop = await backend.openShop();
  const customer = await shop.priya.addCustomer();
  const first = await TestDevice.of(shop.priya);
  const second = new TestDevice(first.hardware);
  await second.launch();
  await second.sync();
  return { ...shop, customer, first, second };
}

test('saves and drafts made at the same moment in two tabs are all kept, and each is applied once', async () => {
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
  await second.until(() => second.facts.unsentCount === 0);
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
  await second.until(() => second.phase === 'signedOut' && !first.hardware.storage.text.includes('/cache/'));
  expect(second.localRecords).toBeNull();
});
