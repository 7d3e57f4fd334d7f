import { acceptLink, BUSINESS, uniqueEmail } from '../support/openShop';
import { withShopServer } from './shopServer';
import { answered, lost, TestDevice } from './TestDevice';
import { walkIn } from './writes';

const DAY = 86_400_000;
const backend = withShopServer();
const refreshes = (device: TestDevice) => device.calls.filter(({ path }) => path === '/auth/refresh').length;
const reaches = (device: TestDevice, phase: string) =>
  device.until(() => device.phase === phase && !device.workspace && !device.hardware.tokens);

/** Priya has a synced customer, and an unsent walk-in and a draft. */
async function priyaWithUnsentWork() {
  const shop = await backend.openShop();
  await shop.priya.addCustomer({ name: 'Cached Customer' });
  const device = await TestDevice.of(shop.priya);
  device.online = false;
  await device.save(...walkIn());
  device.workspace.drafts.write('note', 'Half a thought');
  await device.sync();
  return { ...shop, device };
}

async function expectWorkAwaitsPriya({ device, priya, rahul }) {
  expect(device.showroom).toBeNull();
  expect(device.hardware.storage.text).not.toContain('Cached Customer');
  device.online = true;
  device.interfere = (_call, send) => send();
  await device.signIn(rahul);
  expect(device.facts.unsentCount).toBe(0);
  expect(device.showroom.customers.size).toBe(0);
  expect(device.workspace.drafts.read('note')).toBeUndefined();

  await device.services.session.signOut();
  await device.signIn(priya);
  expect(device.workspace.drafts.read('note')).toBe('Half a thought');
  expect(device.showroom.customers.all.map(({ name }) => name).sort()).toEqual(['Cached Customer', 'Farah Khan']);
  expect(device.facts.unsentCount).toBe(0);
}

test('signing out, even offline, clears the cache and keeps unsent work for that user alone', async () => {
  const scene = await priyaWithUnsentWork();
  await scene.device.services.session.signOut();
  await scene.device.launch();
  expect(scene.device.services.session.state.getState()).toEqual({ phase: 'signedOut', serverUrl: scene.priya.serverUrl });
  await expectWorkAwaitsPriya(scene);
});

test('a deactivated user’s next request ends in Access removed, and their work waits for their return', async () => {
  const scene = await priyaWithUnsentWork();
  const { device, owner, priya } = scene;
  await owner.call('PATCH', `/users/${priya.id}`, { active: false });
  await device.reconnect();
  await reaches(device, 'accessRemoved');
  await expect(device.signIn(priya)).rejects.toMatchObject({ answer: { code: 'deactivated' } });

  await owner.call('PATCH', `/users/${priya.id}`, { active: true });
  await owner.call('POST', `/users/${owner.id}/handover`, { handoverTo: priya.id });
  await expectWorkAwaitsPriya(scene);
});

test('a 401 that one refresh does not cure returns to sign-in, with the queue kept', async () => {
  const scene = await priyaWithUnsentWork();
  scene.device.interfere = () => answered(401, 'unauthenticated');
  await scene.device.reconnect();
  await reaches(scene.device, 'signedOut');
  expect(refreshes(scene.device)).toBe(1);
  await expectWorkAwaitsPriya(scene);
});

test('days later, the app starts offline in its lists; an expired token is refreshed once, and a lost refresh signs no one out', async () => {
  const { device } = await priyaWithUnsentWork();
  device.clockErrorMs = backend.aheadMs = 20 * DAY;
  device.hardware.tokens.accessToken += 'expired';
  await device.launch();
  expect(device.phase).toBe('ready');
  expect(device.showroom.customers.size).toBe(2);

  await device.sync();
  device.interfere = (call, send) => (call.path === '/auth/refresh' ? send().then(lost) : send());
  await device.reconnect();
  expect(device.phase).toBe('ready');

  device.interfere = (_call, send) => send();
  device.calls = [];
  await Promise.all([device.sync(), device.workspace.ask({ method: 'GET', path: '/me' })]);
  expect(refreshes(device)).toBe(1);
  expect(device.facts).toMatchObject({ unsentCount: 0, error: null });
});

test('tokens that the keychain kept over a reinstall are cleared, and none is ever in the plain storage', async () => {
  const { device } = await priyaWithUnsentWork();
  expect(device.hardware.storage.text).not.toContain(device.hardware.tokens.refreshToken);
  device.hardware.storage.values.clear();
  await device.launch();
  expect([device.phase, device.hardware.tokens]).toEqual(['signedOut', null]);
});

test('a new owner sets up the business, also when the first answer is lost', async () => {
  const owner = await acceptLink(backend.server.url, await backend.server.inviteOwner(uniqueEmail('meera')), 'Meera Shah');
  const device = await TestDevice.of(owner);
  await device.launch();
  expect(device.phase).toBe('needsSetup');
  device.interfere = (_call, send) => send().then(lost);
  await expect(device.services.session.setUpBusiness(BUSINESS)).rejects.toMatchObject({ name: 'Unreachable' });

  device.interfere = (_call, send) => send();
  await device.services.session.setUpBusiness(BUSINESS);
  await device.sync();
  expect([device.phase, device.showroom.business.name]).toEqual(['ready', 'Kaveri Tiles']);
});
