// The fixture is a phone's storage as release 0.1 left it. Never regenerate it: a release that stores things differently
// must still pass this, and adds a fixture of its own.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { noticeText } from '../../screens/sync/noticeText';
import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';

const backend = withShopServer();
const id = (number: number): string => `00000000-0000-4000-8000-00000000000${number}`;

test('a cache, queue, notices and half-typed forms stored by release 0.1 open offline, and the queue replays', async () => {
  const { owner, priya } = await backend.openShop();
  const text = readFileSync(join(__dirname, 'fixtures/device-v1.json'), 'utf8');
  const { storage } = JSON.parse(text.replaceAll(JSON.parse(text).userId, priya.id));
  const device = new TestDevice();
  for (const [key, value] of Object.entries(storage)) await device.stored.storage.set(key, value);
  const notices = [
    ...JSON.parse(storage[`v1/${priya.id}/cache/notices`]),
    { about: 'conflict', kind: 'customers', subject: 'Anita Rao' },
    { about: 'secondCompletion', subject: 'Anita Rao', earlierSuccessor: 'kept' },
    { about: 'assigned', customers: 1, followUps: 0, subject: 'Anita Rao' },
  ];
  await device.stored.storage.set(`v1/${priya.id}/cache/notices`, JSON.stringify(notices));
  device.stored.tokens = (await TestDevice.of(priya)).stored.tokens;
  device.online = false;
  await device.launch();

  const expectItsWork = ({ customers, followUps, quotations }) => {
    expect(customers.all).toMatchObject([{ name: 'Anita Rao', source: 'Referral', lastNote: 'Likes the grey' }]);
    expect([3, 7].map(number => followUps.get(id(number)).status)).toEqual(['done', 'pending']);
    expect(quotations.get(id(8))).toMatchObject({ projectId: id(4), total: '16992.00' });
    expect(device.needsAttention).toMatchObject([
      { refused: { write: { body: { notes: 'Wants Italian marble' } } }, held: [{ write: { id: id(6) } }] },
    ]);
    expect(device.notices.slice(0, 3).map(notice => noticeText(notice, new Map()))).toEqual([
      'Someone else also changed Anita Rao. Your changes were kept.',
      expect.stringContaining('Your next step was not made'),
      'Anita Rao is now your customer.',
    ]);
    expect(device.userData.savedForms.read('note')).toEqual({ text: 'Half a thought' });
  };
  expectItsWork(device.localRecords);

  await owner.addProduct({ id: id(1) });
  const customer = await priya.addCustomer({ id: id(2) });
  await priya.addFollowUp(customer, { id: id(3) });
  await priya.addProject(customer, { id: id(4) });
  await device.reconnect();
  expect(device.syncState).toMatchObject({ unsentCount: 2, error: null });
  expectItsWork(device.localRecords);
});
