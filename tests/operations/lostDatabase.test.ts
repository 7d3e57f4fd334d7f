import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { callApi } from '../support/ApiUser';
import { signInByApi } from '../support/openShop';
import { startServerProcess } from '../support/serverProcess';
import { withServerProcess } from './withServerProcess';

/** A proxy to the database that the test can cut, at once or when the server next sends some words, or make silent. */
async function proxyTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const [sockets, silenced] = [new Set(), new Set()];
  const proxy = { isCut: false, cutAt: null, silentAt: null };
  /** As in a failover: the open connections pass nothing on and never close, and new ones work. */
  const silence = () => {
    proxy.silentAt = null;
    for (const socket of sockets) silenced.add(socket);
  };
  const cut = () => {
    proxy.isCut = true;
    for (const socket of sockets) socket.destroy();
  };
  const relay = createServer(client => {
    if (proxy.isCut) return client.destroy();
    const database = connect(target);
    for (const socket of [client, database]) sockets.add(socket.on('error', () => {}));
    client.on('data', bytes => {
      if (proxy.silentAt?.test(String(bytes))) silence();
      if (proxy.cutAt?.test(String(bytes))) cut();
      else if (!silenced.has(client)) database.write(bytes);
    });
    client.on('close', () => silenced.has(client) || database.destroy());
    database.pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return Object.assign(proxy, {
    url: url.href,
    cut,
    silence,
    restore: () => Object.assign(proxy, { isCut: false, cutAt: null }),
    close: () => relay.close() && cut(),
  });
}

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('a lost connection to PostgreSQL', () => {
  const run = withServerProcess();
  const UNAVAILABLE = { status: 503, answer: { message: expect.stringMatching(/database/) } };
  let proxy, server, priya;

  beforeAll(async () => {
    proxy = await proxyTo(run.env.DATABASE_URL);
    server = await startServerProcess({ env: { DATABASE_URL: proxy.url, DATABASE_TIMEOUT: '4' } });
    priya = await signInByApi(server.url, run.priya);
  });
  afterAll(async () => {
    await server.dispose();
    proxy.close();
  });

  test('while idle gives a clear error, and the server recovers by itself', async () => {
    proxy.cut();
    await expect(priya.list('/customers')).rejects.toMatchObject(UNAVAILABLE);
    await expect(callApi(`${server.url}/health`, 'GET')).rejects.toMatchObject(UNAVAILABLE);
    proxy.restore();
    expect(await priya.list('/customers')).toEqual([]);
  });

  test('in the middle of a save stores none of it, however often', async () => {
    // More often than the pool has connections, so that one leaked each time would hang the server.
    for (let attempt = 0; attempt < 12; attempt++) {
      proxy.cutAt = attempt % 2 ? /commit/i : /insert into/i;
      await expect(priya.addCustomer({ name: 'Interrupted' })).rejects.toMatchObject(UNAVAILABLE);
      proxy.restore();
    }
    await priya.addCustomer({ name: 'After' });
    expect(await priya.list('/customers')).toMatchObject([{ name: 'After' }]);
  });

  test('that falls silent fails one request, and takes the other silent ones along', async () => {
    await Promise.all(Array.from({ length: 20 }, () => priya.list('/customers')));
    proxy.silence();
    await expect(priya.list('/customers')).rejects.toMatchObject(UNAVAILABLE);
    expect(await priya.list('/customers')).toHaveLength(1);
  });

  test('that falls silent inside a save does not keep its business locked', async () => {
    proxy.silentAt = /commit/i;
    await expect(priya.addCustomer({ name: 'Unanswered' })).rejects.toMatchObject(UNAVAILABLE);
    await priya.addCustomer({ name: 'Later' });
    expect(await priya.list('/customers')).toMatchObject([{ name: 'After' }, { name: 'Later' }]);
  });
});
