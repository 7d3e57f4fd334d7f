import { randomUUID } from 'node:crypto';
import { firstOwnerToken, resetTokenFor } from '../../server/services/issuingLinks';
import { callApi, ApiUser, PASSWORD } from '../support/ApiUser';
import { acceptLink, BUSINESS, signInByApi, uniqueEmail } from '../support/openShop';
import { DAY, expectInvalid, expectRefused, fetchAs, MINUTE, picture, refusal, tokenOf, withApi } from './harness';

const api = withApi({ TRUST_PROXY: 'loopback' });
const login = (email, password = PASSWORD, from = '192.0.2.1') => api.post('/auth/login', { email, password }, { 'x-forwarded-for': from });
const invite = (owner, email = uniqueEmail('new')) => owner.call('POST', '/invites', { id: randomUUID(), email, role: 'sales' });
const accept = (link, fields = {}) => api.post('/auth/accept-invite', { token: tokenOf(link), name: 'Dev', password: PASSWORD, ...fields });

test('a server with no owner offers a link until one is accepted, and then its other printed links die', async () => {
  const [first, second] = [await firstOwnerToken(api.server.backend), await firstOwnerToken(api.server.backend)];
  expect(await api.post('/auth/inspect-link', { token: first })).toEqual({ purpose: 'invite', email: null, businessName: null });
  await expectInvalid(accept(first), 'email');
  const { user } = await accept(first, { email: ' Meera@Example.COM ' });
  expect(user).toMatchObject({ email: 'meera@example.com', role: 'owner', businessId: null, active: true });
  await expectInvalid(accept(second, { email: 'other@example.com' }), 'token');
  expect(await firstOwnerToken(api.server.backend)).toBeNull();
});

test('set-up comes first, happens once, and can use a logo uploaded before it', async () => {
  const owner = await acceptLink(api.server.url, await api.server.inviteOwner(uniqueEmail('owner')), 'Meera');
  await expectRefused(owner.call('GET', '/customers'), 409, 'no_business');
  await expectRefused(invite(owner), 409, 'no_business');
  await expectInvalid(owner.call('POST', '/business', { ...BUSINESS, timeZone: 'Asia/Nowhere' }), 'timeZone');
  await expectInvalid(owner.call('POST', '/business', { ...BUSINESS, opensAt: '20:00' }), 'closesAt');
  const logoUrl = await owner.uploadImage(await picture().png().toBuffer());
  const tries = await Promise.allSettled([1, 2, 3].map(() => owner.item('POST', '/business', { ...BUSINESS, logoUrl })));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  const business = await owner.item('GET', '/business');
  expect(business).toMatchObject({ ...BUSINESS, logoUrl, nextQuoteNo: 1, terms: '', opensAt: '10:00', closesAt: '19:00', closedDays: [] });
  expect(await owner.item('GET', '/me')).toMatchObject({ businessId: business.id });
});

test('an invite works once, even when accepted twice at the same moment, and only for its own e-mail', async () => {
  const { owner, business } = await api.openShop();
  const { item, link } = await invite(owner);
  expect(link).toBe(`${api.server.url}/app/invite?token=${tokenOf(link)}`);
  expect(await api.post('/auth/inspect-link', { token: tokenOf(link) })).toMatchObject({ email: item.email, businessName: 'Kaveri Tiles' });
  await expectInvalid(accept(link, { password: 'short' }), 'password', /at least 8/);
  await expectInvalid(accept(link, { name: undefined }), 'name');
  const tries = await Promise.allSettled([accept(link, { email: 'x@example.com' }), accept(link, { email: 'y@example.com' })]);
  expect(tries.flatMap(({ value }) => value?.user ?? [])).toMatchObject([{ email: item.email, role: 'sales', businessId: business.id }]);
  expect(await owner.list('/invites')).toContainEqual({ ...item, status: 'accepted' });
  await expectRefused(owner.call('DELETE', `/invites/${item.id}`), 409, 'wrong_status');
});

test('an invite dies when revoked, or after 7 days', async () => {
  const { owner } = await api.openShop();
  const [revoked, kept] = [await invite(owner), await invite(owner)];
  expect(await owner.item('DELETE', `/invites/${revoked.item.id}`)).toMatchObject({ status: 'revoked' });
  await expectInvalid(accept(revoked.link), 'token');
  api.pass(7 * DAY - MINUTE);
  await api.post('/auth/inspect-link', { token: tokenOf(kept.link) });
  api.pass(2 * MINUTE);
  await expectInvalid(accept(kept.link), 'token');
});

test('inviting an e-mail again replaces its invite, so that no one is both a person and invited', async () => {
  const { owner } = await api.openShop();
  const email = uniqueEmail('twice');
  const statuses = async () => (await owner.list('/invites')).filter(each => each.email === email).map(({ status }) => status);
  const [first, second] = [await invite(owner, email), await invite(owner, email.toUpperCase())];
  expect((await statuses()).sort()).toEqual(['pending', 'revoked']);
  await expectInvalid(accept(first.link), 'token');
  await accept(second.link);
  expect((await statuses()).sort()).toEqual(['accepted', 'revoked']);
});

test.each(['invite', 'reset'])('accepting a link to %s can be repeated with its key and password, and in no other way', async purpose => {
  const { owner, priya } = await api.openShop();
  const { link } = await (purpose === 'invite' ? invite(owner) : owner.call('POST', `/users/${priya.id}/reset-link`));
  const attempt = (key, password = 'a-new-password') =>
    api.post('/auth/accept-invite', { token: tokenOf(link), name: 'Dev', password }, key ? { 'idempotency-key': key } : {});
  const answers = [...(await Promise.all([attempt('one'), attempt('one')])), await attempt('one')];
  for (const answer of answers) expect(await new ApiUser(api.server.url, answer).item('GET', '/me')).toEqual(answers[0].user);
  await expectRefused(attempt('one', 'another-password'), 401, 'unauthenticated');
  await expectInvalid(attempt('two'), 'token');
  await expectInvalid(attempt(null), 'token');
});

test('a password change that is sent twice with one key succeeds both times', async () => {
  const { priya } = await api.openShop();
  const change = () =>
    priya.call('POST', '/auth/password', { currentPassword: PASSWORD, password: 'a-new-one' }, { 'idempotency-key': 'k' });
  expect([...(await Promise.all([change(), change()])), await change()]).toEqual([{}, {}, {}]);
  await login(priya.email, 'a-new-one');
});

test('an invite never changes an existing account', async () => {
  const [one, other] = [await api.openShop(), await api.openShop()];
  await expectRefused(invite(other.owner, one.priya.email.toUpperCase()), 409, 'email_taken');
  const email = uniqueEmail('sought');
  const [first, second] = [await invite(one.owner, email), await invite(other.owner, email)];
  await accept(first.link);
  await expectRefused(accept(second.link, { password: 'another-password' }), 409, 'email_taken');
  expect((await login(email)).user.businessId).toBe(one.business.id);
});

test('sign-in ignores the e-mail’s case and spaces, and does not say which half was wrong', async () => {
  const { priya } = await api.openShop();
  expect((await login(` ${priya.email.toUpperCase()} `)).user.id).toBe(priya.id);
  const wrongPassword = await refusal(login(priya.email, 'wrong-password'));
  expect(wrongPassword).toMatchObject({ status: 401, code: 'unauthenticated' });
  expect(await refusal(login(uniqueEmail('nobody')))).toEqual(wrongPassword);
});

test('guessing locks one account from one address for 15 minutes, and no colleague', async () => {
  const { priya, rahul } = await api.openShop();
  const guesses = await Promise.all(Array.from({ length: 14 }, () => refusal(login(priya.email, 'wrong-password'))));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  await api.server.restart();
  await expectRefused(login(priya.email), 429, 'rate_limited');
  await login(rahul.email);
  await login(priya.email, PASSWORD, '192.0.2.2');
  api.pass(15 * MINUTE);
  await login(priya.email);
});

test('tokens survive a restart and a repeated refresh, and end at sign-out', async () => {
  const { priya } = await api.openShop();
  const { refreshToken } = await login(priya.email);
  await api.server.restart();
  await api.post('/auth/refresh', { refreshToken });
  const phone = new ApiUser(api.server.url, await api.post('/auth/refresh', { refreshToken }));
  expect((await phone.item('GET', '/me')).id).toBe(priya.id);
  await api.post('/auth/logout', { refreshToken });
  await expectRefused(phone.call('GET', '/me'), 401, 'unauthenticated');
  await expectRefused(api.post('/auth/refresh', { refreshToken }), 401, 'unauthenticated');
  await priya.call('GET', '/me');
});

test('a sign-in lasts while it is used, and lapses after 180 idle days', async () => {
  const { refreshToken } = await login((await api.openShop()).priya.email);
  for (const days of [179, 179]) {
    api.pass(days * DAY);
    await api.post('/auth/refresh', { refreshToken });
  }
  api.pass(181 * DAY);
  await expectRefused(api.post('/auth/refresh', { refreshToken }), 401, 'unauthenticated');
});

test('an access token expires by the server’s clock', async () => {
  const { priya } = await api.openShop();
  api.pass(14 * MINUTE);
  expect((await fetchAs(priya, '/me')).status).toBe(200);
  api.pass(MINUTE);
  expect((await fetchAs(priya, '/me')).status).toBe(401);
});

test('an access token lasts 15 minutes, and an altered or unsigned one is refused', async () => {
  const { priya, rahul } = await api.openShop();
  const [header, claims, signature] = priya.accessToken.split('.');
  const { iat, exp } = JSON.parse(Buffer.from(claims, 'base64url').toString());
  expect(exp - iat).toBe(900);
  const unsigned = `${Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url')}.${claims}.`;
  for (const token of [unsigned, `${header}.${rahul.accessToken.split('.')[1]}.${signature}`, 'nonsense']) {
    await expectRefused(callApi(`${api.server.url}/me`, 'GET', undefined, { authorization: `Bearer ${token}` }), 401, 'unauthenticated');
  }
  await priya.call('GET', '/me');
});

test('changing a password needs the current one, and ends only the other sign-ins', async () => {
  const { priya } = await api.openShop();
  const otherPhone = await signInByApi(api.server.url, priya);
  const change = currentPassword => priya.call('POST', '/auth/password', { currentPassword, password: 'caf\u00e9-tiles' });
  await expectInvalid(change('wrong-password'), 'currentPassword');
  await change(PASSWORD);
  await priya.call('GET', '/me');
  await expectRefused(otherPhone.call('GET', '/me'), 401, 'unauthenticated');
  await expectRefused(login(priya.email), 401, 'unauthenticated');
  await login(priya.email, 'cafe\u0301-tiles');
});

test('a reset link replaces earlier ones, changes only the password, and ends other sign-ins', async () => {
  const { owner, priya } = await api.openShop();
  const earlier = await resetTokenFor(api.server.backend, priya.email);
  const { link } = await owner.call('POST', `/users/${priya.id}/reset-link`);
  await expectInvalid(accept(earlier), 'token');
  expect(await api.post('/auth/inspect-link', { token: tokenOf(link) })).toMatchObject({ purpose: 'reset', email: priya.email });
  expect((await accept(link, { password: 'a-new-password' })).user).toMatchObject({ id: priya.id, name: 'Priya Nair' });
  await expectRefused(priya.call('GET', '/me'), 401, 'unauthenticated');
  await login(priya.email, 'a-new-password');
  await expectInvalid(accept(link), 'token');
  expect(await owner.list('/invites')).toHaveLength(2);
});

test('the database holds no password, token or idempotency key as it was sent', async () => {
  const { owner } = await api.openShop();
  const key = randomUUID();
  const request = { id: randomUUID(), email: uniqueEmail('new'), role: 'sales' };
  const { link } = await owner.call('POST', '/invites', request, { 'idempotency-key': key });
  const { refreshToken, accessToken } = await login(owner.email);
  const tables = ['users', 'signIns', 'links', 'receipts', 'activities'];
  const stored = JSON.stringify(
    await Promise.all(tables.map(table => api.server.backend.store.sql.selectFrom(table).selectAll().execute()))
  );
  expect([PASSWORD, key, tokenOf(link), refreshToken, accessToken].filter(secret => stored.includes(secret))).toEqual([]);
  expect(stored).toContain('$argon2id$');
});
