import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openDatabase } from '../../server/database/openDatabase';
import { readSettings } from '../../server/settings';
import { startTestServer } from '../support/testServer';
import { expectRefused, fetchAs, refusal, withApi } from './harness';

const api = withApi({ PUBLIC_URL: 'https://sales.example.com/' });
const BUNDLE = `_expo/index-${'a1'.repeat(16)}.js`;
const get = (path, options = {}) => fetch(api.server.url + path, options);

beforeAll(() => {
  const { webDir } = api.server.settings;
  mkdirSync(join(webDir, '_expo'));
  writeFileSync(join(webDir, 'index.html'), '<title>Tile Sales</title>');
  writeFileSync(join(webDir, BUNDLE), 'start();'.repeat(2_000));
});

test('/ leads to the web app, whose own routes all load it', async () => {
  for (const path of ['/', '/app', '/app/', '/app/invite?token=a.b']) expect(await (await get(path)).text()).toContain('Tile Sales');
  expect((await get('/app/missing.js')).status).toBe(404);
});

test('the web app runs only its own scripts, leaks no link by referrer, and works over plain HTTP', async () => {
  for (const path of ['/app/', '/app/invite?token=secret']) {
    const headers = Object.fromEntries((await get(path)).headers);
    expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'cache-control': 'no-cache' });
    expect(headers['content-security-policy'].split(';')).toEqual(expect.arrayContaining(["script-src 'self'", "object-src 'none'"]));
    expect(JSON.stringify(headers)).not.toMatch(/upgrade-insecure-requests|strict-transport-security|unsafe-eval/);
  }
});

test('a hashed file is compressed and cached for good; an API answer is never cached, and compressed only when big', async () => {
  const { headers } = await get(`/app/${BUNDLE}`);
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual(['gzip', 'public, max-age=31536000, immutable']);
  const { priya } = await api.openShop();
  const list = async () => Object.fromEntries((await fetchAs(priya, '/customers')).headers);
  expect(await list()).not.toHaveProperty('content-encoding');
  await priya.addCustomer({ notes: 'x'.repeat(9_000) });
  expect(await list()).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});

test('links use PUBLIC_URL', async () => {
  const { owner, priya } = await api.openShop();
  expect((await owner.call('POST', `/users/${priya.id}/reset-link`)).link).toMatch(
    /^https:\/\/sales\.example\.com\/app\/invite\?token=[\w-]{43}$/
  );
});

test('without TRUST_PROXY, a forwarded address does not escape the sign-in limit', async () => {
  const guess = n => api.post('/auth/login', { email: 'a@example.com', password: 'guess' }, { 'x-forwarded-for': `192.0.2.${n}` });
  await Promise.all(Array.from({ length: 10 }, (_, n) => refusal(guess(n))));
  await expectRefused(guess(99), 429, 'rate_limited');
});

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ DATABASE_URL: 'mysql://user:secret@host' }, /^DATABASE_URL must start with postgres:\/\/$/],
  [{ PUBLIC_URL: 'sales.example.com' }, /^PUBLIC_URL must be an address/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must list/],
  [{ TRUST_PROXY: '0.0.0.0/0' }, /^TRUST_PROXY must list/],
])('the setting %j is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('a database from a newer release is refused', async () => {
  const server = await startTestServer();
  await sql`insert into kysely_migration values ('999-from-the-future', '2199-01-01')`.execute(server.backend.store.sql);
  await expect(openDatabase(server.settings)).rejects.toThrow(/newer release/);
  await server.stop();
});
