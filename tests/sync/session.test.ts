import { acceptLink, BUSINESS, uniqueEmail } from '../support/openShop';
import { withShopServer } from './shopServer';
import { answered, answeredByGateway, lost, TestDevice } from './TestDevice';
import { walkIn } from './writes';

const DAY = 86_400_000;
const backend = withShopServer();
const refreshes = (device: TestDevice) => device.calls.filter(({ path }) => path === '/auth/refresh').length;
const reaches = (device: TestDevice, phase: string) =>
  device.until(() => device.phase === phase && !device.userData && !device.stored.tokens);

/** Priya has a synced customer, and an unsent walk-in and a half-typed form. */
async function priyaWithUnsentWork() {
  const shop = await backend.openShop();
  await shop.priya.addCustomer({ name: 'Cached Customer' });
  const device = await TestDevice.of(shop.priya);
  device.online = false;
  await device.save(...walkIn());
  device.userData.savedForms.write('note', 'Half a thought');
  await device.sync();
  return { ...shop, device };
}

async function expectWorkAwaitsPriya({ device, priya, rahul }) {
  expect(device.localRecords).toBeNull();
  expect(device.stored.storage.text).not.toContain('Cached Customer');
  device.online = true;
  device.interfere = (_call, send) => send();
  await device.signIn(rahul);
  expect(device.syncState.unsentCount).toBe(0);
  expect(device.localRecords.customers.size).toBe(0);
  expect(device.userData.savedForms.read('note')).toBeUndefined();

  await device.services.session.signOut();
  await device.signIn(priya);
  expect(device.userData.savedForms.read('note')).toBe('Half a thought');
  expect(device.localRecords.customers.all.map(({ name }) => name).sort()).toEqual(['Cached Customer', 'Farah Khan']);
  expect(device.syncState.unsentCount).toBe(0);
}

test('signing out, even offline, clears the cache and keeps unsent work for that user alone', async () => {
  const setting = await priyaWithUnsentWork();
  await setting.device.services.session.signOut();
  await setting.device.launch();
  expect(setting.device.services.session.state.getState()).toEqual({
    phase: 'signedOut',
    serverUrl: setting.priya.serverUrl,
    hasStartFailed: false,
  });
  await expectWorkAwaitsPriya(setting);
});

test('a deactivated user’s next request ends in Access removed, and their work waits for their return', async () => {
  const setting = await priyaWithUnsentWork();
  const { device, owner, priya } = setting;
  await owner.call('PATCH', `/users/${priya.id}`, { active: false });
  await device.reconnect();
  await reaches(device, 'accessRemoved');
  await expect(device.signIn(priya)).rejects.toMatchObject({ answer: { code: 'deactivated' } });

  await owner.call('PATCH', `/users/${priya.id}`, { active: true });
  await owner.call('POST', `/users/${owner.id}/handover`, { handoverTo: priya.id });
  await expectWorkAwaitsPriya(setting);
});

test('a refused refresh token returns to sign-in, with the queue kept', async () => {
  const setting = await priyaWithUnsentWork();
  setting.device.interfere = () => answered(401, 'unauthenticated');
  await setting.device.reconnect();
  await reaches(setting.device, 'signedOut');
  expect(refreshes(setting.device)).toBe(1);
  await expectWorkAwaitsPriya(setting);
});

test('after a quarter of an hour away, calls that start together share one refresh and the user stays signed in', async () => {
  const { device } = await priyaWithUnsentWork();
  device.clockErrorMs = backend.aheadMs = 16 * 60_000;
  device.online = true;
  device.calls = [];
  await device.launch();
  await Promise.all([device.sync(), device.userData.request({ method: 'GET', path: '/dashboard' })]);
  expect([device.phase, refreshes(device), device.syncState.unsentCount]).toEqual(['ready', 1, 0]);
});

test.each([
  ['a gateway’s 401', () => answeredByGateway(401, 'unauthenticated')],
  ['a gateway’s 403', () => answeredByGateway(403, 'deactivated')],
  ['a gateway that drops the bearer token', (_call, send) => send({ authorization: '' })],
  [
    'a gateway’s empty answer to the refresh',
    async call => (call.path === '/auth/refresh' ? Response.json({}) : answered(401, 'unauthenticated')),
  ],
])('%s signs no one out, and refuses no write', async (_name, interfere) => {
  const { device } = await priyaWithUnsentWork();
  device.interfere = interfere;
  await device.reconnect();
  await device.launch();
  await device.sync();
  expect([device.phase, device.syncState.unsentCount, device.needsAttention]).toEqual(['ready', 2, []]);

  device.interfere = (_call, send) => send();
  await device.sync();
  expect(device.syncState).toMatchObject({ unsentCount: 0, error: null });
});

test('a gateway’s 404 does not drop a queued delete', async () => {
  const { priya } = await backend.openShop();
  const { id } = await priya.addCustomer({ name: 'Typed Twice' });
  const device = await TestDevice.of(priya);
  device.interfere = (call, send) => (call.method === 'DELETE' ? answeredByGateway(404, 'not_found') : send());
  await device.save({ kind: 'customers', action: 'delete', id });
  await device.sync();
  expect(device.syncState.unsentCount).toBe(1);

  device.interfere = (_call, send) => send();
  await device.sync();
  expect((await priya.call('GET', '/customers')).items).toEqual([]);
});

test('a damaged saved form or queued save does not lock its user out of the rest', async () => {
  const { device, priya } = await priyaWithUnsentWork();
  await device.stored.storage.set(`v1/${priya.id}/drafts/broken`, '{"outcome":"cut of');
  await device.stored.storage.set(`v1/${priya.id}/queue/0000000000-broken`, '[{"key');
  await device.launch();
  expect([device.phase, device.userData.savedForms.read('note'), device.syncState.unsentCount]).toEqual(['ready', 'Half a thought', 2]);
});

test('days later, the app starts offline in its lists; an expired token is refreshed once, and a lost refresh signs no one out', async () => {
  const { device } = await priyaWithUnsentWork();
  device.clockErrorMs = backend.aheadMs = 20 * DAY;
  await device.launch();
  expect(device.phase).toBe('ready');
  expect(device.localRecords.customers.size).toBe(2);

  await device.sync();
  device.interfere = (call, send) => (call.path === '/auth/refresh' ? send().then(lost) : send());
  await device.reconnect();
  expect(device.phase).toBe('ready');

  device.interfere = (_call, send) => send();
  device.calls = [];
  await Promise.all([device.sync(), device.userData.request({ method: 'GET', path: '/me' })]);
  expect(refreshes(device)).toBe(1);
  expect(device.syncState).toMatchObject({ unsentCount: 0, error: null });
});

test('tokens that the keychain kept over a reinstall are cleared, and none is ever in the plain storage', async () => {
  const { device } = await priyaWithUnsentWork();
  expect(device.stored.storage.text).not.toContain(device.stored.tokens.refreshToken);
  device.stored.storage.values.clear();
  await device.launch();
  expect([device.phase, device.stored.tokens]).toEqual(['signedOut', null]);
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
  expect([device.phase, device.localRecords.business.name]).toEqual(['ready', 'Kaveri Tiles']);
});

test('a storage or keychain failure at any point of start-up shows no Sign-in, and a second try opens everything', async () => {
  const { device } = await priyaWithUnsentWork();
  let failures = 0;
  for (let failing = 0, hasFailed = true; hasFailed; failing++) {
    let uses = 0;
    hasFailed = false;
    device.beforeStorage = () => {
      if (uses++ !== failing) return;
      hasFailed = true;
      throw new Error('database is locked');
    };
    await device.launch();
    await device.sync();
    const { phase, hasStartFailed } = device.services.session.state.getState();
    expect(phase).toBe(hasStartFailed ? 'starting' : 'ready');
    failures += Number(hasStartFailed);
    if (hasStartFailed) await device.services.session.restore();
    expect([device.phase, device.localRecords.customers.size, device.syncState.unsentCount]).toEqual(['ready', 2, 2]);
  }
  expect(failures).toBeGreaterThan(3);
});

test('signing out is the way out of a start that keeps failing, and clears the cache', async () => {
  const setting = await priyaWithUnsentWork();
  const { device } = setting;
  device.beforeStorage = operation => {
    if (operation === 'getMany') throw new Error('database is locked');
  };
  await device.launch();
  await device.services.session.signOut();
  expect(device.services.session.state.getState()).toEqual({
    phase: 'signedOut',
    serverUrl: setting.priya.serverUrl,
    hasStartFailed: false,
  });
  device.beforeStorage = () => undefined;
  await expectWorkAwaitsPriya(setting);
});

test('someone who gets a new user id under the same e-mail finds their unsent work', async () => {
  const { owner, priya, rahul } = await backend.openShop();
  const device = await TestDevice.of(priya);
  device.online = false;
  await device.save(...walkIn({ assignedUserId: priya.id }));
  device.userData.savedForms.write('note', 'Half a thought');
  await device.services.session.signOut();
  // As after a restore and a new invite, the e-mail now belongs to another user id.
  await backend.server.backend.store.write(async sql => {
    for (const [{ id }, email] of [
      [priya, uniqueEmail('gone')],
      [rahul, priya.email],
    ]) {
      await sql.updateTable('users').set({ email }).where('id', '=', id).execute();
    }
  });
  device.online = true;
  await device.signIn(owner);
  expect(await owner.list('/customers')).toEqual([]);
  await device.services.session.signOut();

  await device.signIn(priya);
  expect(device.userData.savedForms.read('note')).toBe('Half a thought');
  expect(await owner.list('/customers')).toMatchObject([{ name: 'Farah Khan', assignedUserId: rahul.id }]);
  expect(Object.keys(device.stored.storage.dump()).filter(key => key.includes(priya.id))).toEqual([]);
});
