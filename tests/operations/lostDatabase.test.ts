import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { callApi } from '../support/Colleague';
import { signInByApi } from '../support/openShop';
import { startServerProcess } from '../support/serverProcess';
import { runningShop } from './runningShop';

/** A wire to the database that the test can cut, at once or when the server next sends some words. */
async function wireTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set();
  const wire = { isCut: false, cutAt: null };
  const cut = () => {
    wire.isCut = true;
    for (const socket of sockets) socket.destroy();
  };
  const relay = createServer(client => {
    if (wire.isCut) return client.destroy();
    const database = connect(target);
    for (const socket of [client, database]) sockets.add(socket.on('error', () => {}));
    client.on('data', bytes => (wire.cutAt?.test(String(bytes)) ? cut() : database.write(bytes)));
    client.on('close', () => database.destroy());
    database.pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return Object.assign(wire, {
    url: url.href,
    cut,
    mend: () => Object.assign(wire, { isCut: false, cutAt: null }),
    close: () => relay.close(),
  });
}

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('a lost connection to PostgreSQL', () => {
  const run = runningShop();
  const UNAVAILABLE = { status: 503, answer: { message: expect.stringMatching(/database/) } };
  let wire, server, priya;

  beforeAll(async () => {
    wire = await wireTo(run.env.DATABASE_URL);
    server = await startServerProcess({ env: { DATABASE_URL: wire.url } });
    priya = await signInByApi(server.url, run.priya);
  });
  afterAll(async () => {
    await server.dispose();
    wire.close();
  });

  test('while idle gives a clear error, and the server recovers by itself', async () => {
    wire.cut();
    await expect(priya.list('/customers')).rejects.toMatchObject(UNAVAILABLE);
    await expect(callApi(`${server.url}/health`, 'GET')).rejects.toMatchObject(UNAVAILABLE);
    wire.mend();
    expect(await priya.list('/customers')).toEqual([]);
  });

  test('in the middle of a save stores none of it, however often', async () => {
    // More often than the pool has connections, so that one leaked each time would hang the server.
    for (let attempt = 0; attempt < 12; attempt++) {
      wire.cutAt = attempt % 2 ? /commit/i : /insert into/i;
      await expect(priya.addCustomer({ name: 'Interrupted' })).rejects.toMatchObject(UNAVAILABLE);
      wire.mend();
    }
    await priya.addCustomer({ name: 'After' });
    expect(await priya.list('/customers')).toMatchObject([{ name: 'After' }]);
  });
});
