import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { findProgram } from '../../scripts/lib/findProgram';
import { callApi } from '../support/ApiUser';
import { signInByApi } from '../support/openShop';
import { withServerProcess } from './withServerProcess';

// A limit on file size makes the server's own writes fail, with no need to be root or to fill a real disk.
const onLinux = findProgram('prlimit') ? describe : describe.skip;

onLinux('a disk with no room', () => {
  const run = withServerProcess('sqlite');
  const limitFiles = bytes => execFileSync('prlimit', ['--pid', String(run.server.pid), `--fsize=${bytes}:`]);
  const health = () => callApi(`${run.server.url}/health`, 'GET');

  test('refuses a save with a clear error, keeps reading, and recovers without a restart', async () => {
    const { priya } = run;
    await priya.addCustomer({ name: 'Before' });

    limitFiles(1);
    await expect(priya.addCustomer({ name: 'Refused' })).rejects.toMatchObject({ status: 503, answer: { code: 'unavailable' } });
    expect(await priya.list('/customers')).toMatchObject([{ name: 'Before' }]);

    await expect(health()).rejects.toMatchObject({ status: 503, answer: { code: 'unavailable' } });
    await (await signInByApi(run.server.url, priya)).call('GET', '/sync');

    limitFiles('unlimited');
    expect(await health()).toEqual({ status: 'ok' });
    await priya.addCustomer({ name: 'After' });
    expect((await priya.list('/customers')).map(({ name }) => name).sort()).toEqual(['After', 'Before']);
  });

  test('is logged when it stops a run of writes, whose answer gives no reason', async () => {
    const { priya, server } = run;
    const { id } = await priya.addCustomer();
    const writes = [{ method: 'PATCH', path: `/customers/${id}`, body: { name: 'Refused' }, idempotencyKey: randomUUID() }];
    limitFiles(1);
    expect(await priya.call('POST', '/sync/writes', { writes })).toEqual({ answers: [] });
    limitFiles('unlimited');
    await server.stop();
    expect(server.output).toMatch(/"route":"POST \/sync\/writes".*request failed/);
  });
});
