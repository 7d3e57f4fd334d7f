// The database answers reads and refuses writes, as on a full disk. tests/operations/fullDisk.test.ts has a real one.
import { sql } from 'kysely';
import { callApi, ApiUser, PASSWORD } from '../support/ApiUser';
import { DAY, expectRefused, refusal, withApi } from './harness';

const api = withApi({ LOG_LEVEL: 'silent' });
const login = ({ email }, password = PASSWORD) => api.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => api.post('/auth/refresh', { refreshToken });
const readWith = ({ user, accessToken }) => new ApiUser(api.server.url, { user, accessToken }).call('GET', '/sync');

function fillDisk() {
  const { store } = api.server.backend;
  const { write } = store;
  const code = process.env.TEST_DATABASE_URL ? '53100' : 'SQLITE_FULL';
  const failAtTheEnd = work => handle => work(handle).then(() => Promise.reject(Object.assign(new Error('No room'), { code })));
  jest.spyOn(store, 'write').mockImplementation(work => write(failAtTheEnd(work)));
}
const freeDisk = () => jest.restoreAllMocks();
afterEach(freeDisk);

async function signInOnFullDisk(person) {
  fillDisk();
  return login(person).finally(freeDisk);
}

test('a day later, refresh, sign-in and reading go on, and /health says what is wrong', async () => {
  const { priya } = await api.openShop();
  const earlier = await login(priya);
  fillDisk();
  api.pass(2 * DAY);
  await readWith(await refresh(earlier));
  const signIn = await login(priya);
  await readWith(signIn);
  await readWith(await refresh(signIn));
  expect(await refusal(callApi(`${api.server.url}/health`, 'GET'))).toMatchObject({
    status: 503,
    message: expect.stringMatching(/disk is full/),
  });
});

test('a sign-in made meanwhile survives a restart, is then stored, and ends at sign-out', async () => {
  const { priya } = await api.openShop();
  const signIn = await signInOnFullDisk(priya);
  await api.server.restart();
  await readWith(await refresh(signIn));
  const stored = await sql`select id from "signIns" where "userId" = ${priya.id}`.execute(api.server.backend.store.sql);
  expect(stored.rows).toHaveLength(2);
  await api.post('/auth/logout', signIn);
  await expectRefused(refresh(signIn), 401, 'unauthenticated');
  await expectRefused(readWith(signIn), 401, 'unauthenticated');
  await priya.call('GET', '/me');
});

test('it ends as any other does: by a new password, by deactivation, and after 180 days', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const [own, other, deactivated, idle] = [
    await signInOnFullDisk(priya),
    await signInOnFullDisk(priya),
    await signInOnFullDisk(rahul),
    await signInOnFullDisk(owner),
  ];
  await new ApiUser(api.server.url, own).call('POST', '/auth/password', { currentPassword: PASSWORD, password: 'a-new-password' });
  await readWith(await refresh(own));
  await expectRefused(refresh(other), 401, 'unauthenticated');

  await owner.call('PATCH', `/users/${rahul.id}`, { active: false });
  await expectRefused(refresh(deactivated), 403, 'deactivated');
  await owner.call('PATCH', `/users/${rahul.id}`, { active: true });
  await expectRefused(refresh(deactivated), 401, 'unauthenticated');

  await expectRefused(
    refresh({ refreshToken: idle.refreshToken.replace(owner.id, priya.id).replace('_0_', '_1_') }),
    401,
    'unauthenticated'
  );
  api.pass(180 * DAY);
  await expectRefused(refresh(idle), 401, 'unauthenticated');
});

test('wrong passwords are still limited, counting those from before', async () => {
  const { priya, rahul } = await api.openShop();
  const guesses = async count => {
    const refused = await Promise.all(Array.from({ length: count }, () => refusal(login(priya, 'wrong-password'))));
    return refused.filter(({ status }) => status === 401).length;
  };
  expect(await guesses(4)).toBe(4);
  fillDisk();
  expect(await guesses(8)).toBe(6);
  await expectRefused(login(priya), 429, 'rate_limited');
  await login(rahul);
});
