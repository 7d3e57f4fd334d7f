import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { callApi } from '../support/ApiUser';
import { withServerProcess } from './withServerProcess';

const run = withServerProcess();

test('SIGTERM stops taking requests, finishes the open one, and exits cleanly', async () => {
  const { server, priya } = run;
  const id = randomUUID();
  const headers = { authorization: `Bearer ${priya.accessToken}`, 'content-type': 'application/json', expect: '100-continue' };
  const open = request(`${server.url}/customers`, { method: 'POST', headers, agent: new Agent({ keepAlive: true }) });
  await once(open, 'continue');

  const exitCode = server.stop('SIGTERM');
  while (await callApi(`${server.url}/health`, 'GET').catch(() => false)) await sleep(20);
  open.end(JSON.stringify({ id, name: 'Last One In', phone: '98450 12345' }));
  const [answer] = await once(open, 'response');
  answer.resume();

  expect(answer.statusCode).toBeLessThan(300);
  expect(await exitCode).toBe(0);
  await server.start();
  expect(await priya.item('GET', `/customers/${id}`)).toMatchObject({ name: 'Last One In' });
});
