import { Client } from 'pg';
import { openShop } from '../support/openShop';
import { withServerProcess } from './withServerProcess';

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('a business in the middle of a long write', () => {
  const run = withServerProcess();

  test('holds up its own saves, and no other business’s', async () => {
    const other = await openShop(run.server);
    const longWrite = new Client(run.env.DATABASE_URL);
    await longWrite.connect();
    await longWrite.query('begin');
    await longWrite.query('update businesses set clock = clock where id = $1', [run.business.id]);
    let settled = 0;
    // Three times as many as the pool has connections.
    const saves = Array.from({ length: 30 }, () => run.priya.addCustomer().finally(() => settled++));
    for (let turn = 0; turn < 5; turn++) await other.priya.addCustomer();
    expect([settled, await run.priya.list('/customers')]).toEqual([0, []]);
    await longWrite.end();
    await Promise.all(saves);
    expect(await run.priya.list('/customers')).toHaveLength(30);
  });
});
