import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ApiUser } from '../support/ApiUser';
import { signInByApi } from '../support/openShop';
import { startServerProcess } from '../support/serverProcess';
import { withServerProcess } from './withServerProcess';

const run = withServerProcess();
let second;

beforeAll(async () => (second = await startServerProcess({ env: run.env })));
afterAll(() => second.dispose());

/** The same person, with the token that the first process issued. */
const throughSecond = person => new ApiUser(second.url, { user: person, accessToken: person.accessToken });

test('100 quotations saved at once get 100 consecutive numbers, and a device that syncs meanwhile misses none', async () => {
  const clients = [run.priya, throughSecond(run.priya)];
  const [customer, product] = [await run.priya.addCustomer(), await run.owner.addProduct()];
  const synced = new Set();
  let updatedSince = (await run.priya.call('GET', '/sync')).syncedAt;
  async function sync(client, cursor) {
    const page = await client.call('GET', `/sync?${new URLSearchParams({ updatedSince, limit: '7', ...(cursor && { cursor }) })}`);
    for (const { number } of page.quotations) synced.add(number);
    if (page.nextCursor) await sync(client, page.nextCursor);
    else updatedSince = page.syncedAt;
  }

  let isSaving = true;
  const saves = Array.from({ length: 100 }, (_, index) => clients[index % 2].addQuotation(customer, product));
  const saved = Promise.all(saves).finally(() => (isSaving = false));
  for (let turn = 0; isSaving; turn++) await sync(clients[turn % 2]);
  await sync(clients[0]);

  const expected = Array.from({ length: 100 }, (_, index) => `Q-${String(index + 1).padStart(4, '0')}`);
  expect((await saved).map(({ number }) => number).sort()).toEqual(expected);
  expect([...synced].sort()).toEqual(expected);
});

test('one idempotency key sent to both at once makes one change', async () => {
  const followUp = await run.rahul.addFollowUp(await run.rahul.addCustomer());
  const body = { outcome: 'Once', next: { id: randomUUID(), dueAt: followUp.dueAt, channel: 'visit' } };
  const headers = { 'idempotency-key': randomUUID() };
  const clients = [run.rahul, throughSecond(run.rahul)];

  const answers = await Promise.all(
    [...clients, ...clients].map(client => client.call('POST', `/follow-ups/${followUp.id}/complete`, body, headers))
  );

  expect(answers).toEqual(Array(4).fill({ ...answers[0], conflict: false }));
  const { items } = await run.rahul.call('GET', `/customers/${followUp.customerId}/timeline`);
  expect(items.filter(({ detail }) => detail.event === 'completed')).toHaveLength(1);
});

test('a photo uploaded to one is served by the other', async () => {
  const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  const url = await run.owner.uploadImage(await picture.png().toBuffer());

  const answer = await fetch(second.url + url, { headers: { authorization: `Bearer ${run.owner.accessToken}` } });

  expect(await sharp(Buffer.from(await answer.arrayBuffer())).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
});

test('failed sign-ins at one count at the other, and leave colleagues alone', async () => {
  const guess = url => signInByApi(url, { email: run.rahul.email, password: 'not-the-password' }).catch(({ status }) => status);
  for (let tries = 0; tries < 50 && (await guess(run.server.url)) === 401;) tries++;

  expect(await guess(second.url)).toBe(429);
  expect(await signInByApi(second.url, run.priya)).toMatchObject({ name: 'Priya Nair' });
});
