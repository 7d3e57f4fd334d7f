import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hire, openShop } from '../support/openShop';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { TestDevice } from './TestDevice';
import { complete, walkIn } from './writes';

const folder = mkdtempSync(join(tmpdir(), 'tile-sales-backup-'));
let server: ServerProcess;
beforeAll(async () => void (server = await startServerProcess()));
afterAll(async () => {
  await server.dispose();
  rmSync(folder, { recursive: true });
});

test('someone hired since the backup, and invited again after its restore, has all their unsent work', async () => {
  const backup = join(folder, 'before-dev.sqlite');
  const { owner } = await openShop(server);
  await server.cli('backup', backup);
  const dev = await hire(owner, 'Dev Patel', 'dev@example.com');
  const customer = await dev.addCustomer();
  const followUp = await dev.addFollowUp(customer);
  const device = await TestDevice.of(dev);
  device.online = false;
  await device.save(...walkIn());
  await device.save(complete(followUp, { outcome: 'Chose the grey' }));
  device.userData.savedForms.write('note', 'Half a thought');

  await server.stop();
  await server.cli('restore', backup);
  await server.start();
  await device.reconnect();
  await device.until(() => device.phase === 'signedOut');
  const { link } = await owner.call('POST', '/invites', { id: randomUUID(), email: dev.email, role: 'sales' });
  await device.services.session.acceptInvite(server.url, { token: link.split('token=').pop(), name: dev.name, password: dev.password });
  await device.sync();

  expect(await owner.list('/customers')).toMatchObject([{ name: 'Farah Khan', assignedUserId: device.localRecords.me.id }]);
  expect(await owner.list('/follow-ups', { status: 'pending' })).toHaveLength(1);
  // The backup has no such customer, so the note waits with their name and phone.
  expect(device.needsAttention).toMatchObject([
    { refused: { customer: { name: 'Anita Rao', phone: customer.phone }, write: { body: { outcome: 'Chose the grey' } } } },
  ]);
  expect(device.userData.savedForms.read('note')).toBe('Half a thought');
});
