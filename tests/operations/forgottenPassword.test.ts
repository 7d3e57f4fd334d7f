import { acceptLink, signInByApi } from '../support/openShop';
import { withServerProcess } from './withServerProcess';

const run = withServerProcess();

test('reset-password lets the only owner back in while the server runs, and ends their earlier sign-ins', async () => {
  const { server, owner } = run;
  await expect(server.cli('reset-password', 'nobody@example.com')).rejects.toThrow('nobody@example.com');
  const renewed = await acceptLink(server.url, await server.cli('reset-password', owner.email.toUpperCase()), undefined, 'a-new-password');
  expect(await (await signInByApi(server.url, renewed)).item('GET', '/me')).toMatchObject({ id: owner.id, role: 'owner' });
  await expect(owner.call('GET', '/me')).rejects.toMatchObject({ status: 401 });
  await expect(signInByApi(server.url, owner)).rejects.toMatchObject({ status: 401 });
});
