// What needs a connection is tapped again after its answer was lost.
import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/ApiUser';
import { signInByApi, uniqueEmail } from '../support/openShop';
import { withShopServer } from './shopServer';
import { lost, TestDevice } from './TestDevice';

const backend = withShopServer();

async function loseAnswer(device: TestDevice, tap: () => Promise<unknown>): Promise<Error> {
  device.interfere = (_call, send) => send().then(lost);
  const error = await tap().catch(failure => failure);
  device.interfere = (_call, send) => send();
  expect(error).toMatchObject({ name: 'Unreachable' });
  return error;
}

const post = (device: TestDevice, path: string, body: object) => () => device.userData.writeNow({ method: 'POST', path, body });

test('Share and Revise each happen once, and a later share is a new one', async () => {
  const { device, customer, owner, priya } = await backend.priyaWithCustomer();
  const { id, updatedAt } = await priya.addQuotation(customer, await owner.addProduct());
  const shares = async () => (await owner.list('/activities')).filter(({ action }) => action === 'share').length;
  const share = post(device, `/quotations/${id}/share`, { updatedAt });
  expect((await loseAnswer(device, share)).message).toContain('it will not be done twice');
  expect(await share()).toMatchObject({ item: { status: 'sent' } });
  expect(await shares()).toBe(1);
  const shareAgain = post(device, `/quotations/${id}/share`, {});
  await shareAgain();
  await shareAgain();
  expect(await shares()).toBe(3);

  const revise = post(device, `/quotations/${id}/revise`, { id: randomUUID() });
  await loseAnswer(device, revise);
  expect(await revise()).toMatchObject({ item: { version: 2 } });
  expect(device.localRecords.quotations.size).toBe(2);
});

test('Invite makes one invite, whose link works, and so does Create account', async () => {
  const { owner } = await backend.openShop();
  const device = await TestDevice.of(owner);
  const email = uniqueEmail('zoya');
  const invite = post(device, '/invites', { id: randomUUID(), email, role: 'sales' });
  await loseAnswer(device, invite);
  const { link } = await invite();
  expect((await owner.list('/invites')).filter(each => each.email === email)).toHaveLength(1);

  const zoyas = new TestDevice();
  await zoyas.launch();
  const accept = password => () =>
    zoyas.services.session.acceptInvite(owner.serverUrl, { token: link.split('token=').pop(), name: 'Zoya Iyer', password });
  await loseAnswer(zoyas, accept(PASSWORD));
  await expect(accept('another-password')()).rejects.toThrow('sign in with the password that you typed then');
  await accept(PASSWORD)();
  await zoyas.sync();
  expect(zoyas.localRecords.me.email).toBe(email);
});

test('Change password succeeds on the second tap, and other text is told what to try', async () => {
  const { device, priya } = await backend.priyaWithCustomer();
  const change = password => post(device, '/auth/password', { currentPassword: PASSWORD, password });
  await loseAnswer(device, change('first-new-password'));
  await expect(change('second-new-password')()).rejects.toMatchObject({
    answer: { fields: { currentPassword: expect.stringContaining('enter the new password that you typed then') } },
  });
  await change('first-new-password')();
  expect(await signInByApi(priya.serverUrl, { email: priya.email, password: 'first-new-password' })).toMatchObject({ id: priya.id });
});
