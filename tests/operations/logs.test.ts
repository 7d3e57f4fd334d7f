import { randomUUID } from 'node:crypto';
import { callApi, PASSWORD } from '../support/ApiUser';
import { acceptLink } from '../support/openShop';
import { withServerProcess } from './withServerProcess';

const run = withServerProcess();

test('the log holds no password, and no token but the first owner’s link', async () => {
  const { server, owner, priya } = run;
  const post = (path, body) => callApi(server.url + path, 'POST', body);
  const session = await post('/auth/login', { email: priya.email, password: PASSWORD });
  const renewed = await post('/auth/refresh', { refreshToken: session.refreshToken });
  await expect(post('/auth/login', { email: priya.email, password: 'a-wrong-guess' })).rejects.toMatchObject({ status: 401 });
  const brokenJson = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"password": half-typed-secret' };
  expect((await fetch(`${server.url}/auth/login`, brokenJson)).status).toBe(400);
  const invite = await owner.call('POST', '/invites', { id: randomUUID(), email: 'new@example.com', role: 'sales' });
  const reset = await owner.call('POST', `/users/${priya.id}/reset-link`, {});
  for (const { link } of [invite, reset]) {
    await (await fetch(link)).text();
    await (await fetch(link.replace('/app/', '/nowhere/'))).text();
    await acceptLink(server.url, link, 'Nikhil', 'another-password');
  }
  await server.stop();

  const tokens = [session, renewed].flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]);
  const linkTokens = [invite, reset].map(({ link }) => link.split('token=')[1]);
  for (const secret of [PASSWORD, 'a-wrong-guess', 'half-typed', 'another-password', owner.accessToken, ...tokens, ...linkTokens]) {
    expect(server.output).not.toContain(secret);
  }
  expect(server.output.match(/token=/g)).toHaveLength(1);
});
