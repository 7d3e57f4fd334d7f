import { startLoadedServer } from '../../bench/support/loadedServer';
import { pendingFollowUps } from '../../domain/followUps/lists';
import { MB } from './AndroidStorage';
import { TestDevice } from './TestDevice';
import { complete } from './writes';

test('10,000 customers and 5,000 pending follow-ups fit Android’s limits and survive a restart offline; a save rewrites little', async () => {
  const { server, owner } = await startLoadedServer(10_000);
  try {
    const device = await TestDevice.of(owner);
    const { storage } = device.stored;
    expect(Math.max(...storage.writes.map(({ bytes }) => bytes))).toBeLessThan(MB);
    const [first, second] = pendingFollowUps(device.localRecords.followUps);

    storage.writes = [];
    await device.save(complete(first, { outcome: 'Synced' }));
    expect(storage.writes[0].bytes).toBeLessThan(1_000);
    await device.sync();
    expect(storage.writes.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(storage.used / 50);

    device.online = false;
    await device.save(complete(second, { outcome: 'Unsent' }));
    await device.launch();
    const { customers, followUps, unsentIds } = device.localRecords;
    expect([customers.size, pendingFollowUps(followUps).length, [...unsentIds]]).toEqual([10_000, 4_998, [second.id]]);
    expect([first, second].map(({ customerId }) => customers.get(customerId).lastNote)).toEqual(['Synced', 'Unsent']);
  } finally {
    await server.dispose();
  }
}, 240_000);
