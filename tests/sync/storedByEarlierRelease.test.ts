// The fixture is a phone's storage as release 0.1 left it. Never regenerate it: a release that stores things differently
// must still pass this, and adds a fixture of its own.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';

const backend = withShopServer();
const id = (number: number): string => `00000000-0000-4000-8000-00000000000${number}`;

test('a cache, queue and drafts stored by release 0.1 open offline, and the queue replays', async () => {
  const { owner, priya } = await backend.openShop();
  const text = readFileSync(join(__dirname, 'fixtures/device-v1.json'), 'utf8');
  const { storage } = JSON.parse(text.replaceAll(JSON.parse(text).userId, priya.id));
  const device = new TestDevice();
  for (const [key, value] of Object.entries(storage)) await device.hardware.storage.set(key, value);
  device.hardware.tokens = (await TestDevice.of(priya)).hardware.tokens;
  device.online = false;
  await device.launch();

  const expectItsWork = ({ customers, followUps, quotations }) => {
    expect(customers.all).toMatchObject([{ name: 'Anita Rao', source: 'Referral', lastNote: 'Likes the grey' }]);
    expect([3, 7].map(number => followUps.get(id(number)).status)).toEqual(['done', 'pending']);
    expect(quotations.get(id(8))).toMatchObject({ projectId: id(4), total: '16992.00' });
    expect(device.stuck).toMatchObject([
      { refused: { write: { body: { notes: 'Wants Italian marble' } } }, held: [{ write: { id: id(6) } }] },
    ]);
    expect(device.userData.savedForms.read('note')).toEqual({ text: 'Half a thought' });
  };
  expectItsWork(device.localRecords);

  await owner.addProduct({ id: id(1) });
  const customer = await priya.addCustomer({ id: id(2) });
  await priya.addFollowUp(customer, { id: id(3) });
  await priya.addProject(customer, { id: id(4) });
  await device.reconnect();
  expect(device.facts).toMatchObject({ unsentCount: 2, error: null });
  expectItsWork(device.localRecords);
});
