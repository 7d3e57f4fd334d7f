import { randomUUID } from 'node:crypto';
import { expectRefused, nextStep, withApi } from './harness';

const api = withApi();
const write = (method, path, body?) => ({ method, path, body, idempotencyKey: randomUUID() });
const run = async (person, ...writes) => (await person.call('POST', '/sync/writes', { writes })).answers;

test('a run is made in order, and shares its keys with the plain routes', async () => {
  const { priya } = await api.openShop();
  const [customerId, id] = [randomUUID(), randomUUID()];
  const writes = [
    write('POST', '/customers', { id: customerId, name: ' Dev ', phone: '9845011111' }),
    write('POST', '/follow-ups', { id, customerId, dueAt: api.fromNow(0), channel: 'call' }),
    write('POST', `/follow-ups/${id}/complete`, { outcome: 'Spoke', next: nextStep() }),
    write('POST', `/follow-ups/${id}/reopen`, {}),
  ];
  const answers = await run(priya, ...writes);
  expect(answers.map(({ item }) => item.name ?? item.status)).toEqual(['Dev', 'pending', 'done', 'pending']);
  for (const [index, { method, path, body, idempotencyKey }] of writes.entries()) {
    expect(await priya.call(method, path, body, { 'idempotency-key': idempotencyKey })).toEqual(answers[index]);
  }
  expect((await priya.item('GET', `/follow-ups/${id}`)).status).toBe('pending');
});

test('a run stops at whatever the plain route would refuse, and at any route that is not a record’s', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const [own, colleagues, product] = [await priya.addCustomer(), await rahul.addCustomer(), await owner.addProduct()];
  const rename = name => write('PATCH', `/customers/${own.id}`, { name });
  const refused = [
    rename(''),
    write('PATCH', `/customers/${colleagues.id}`, { name: 'Taken' }),
    write('DELETE', `/products/${product.id}`),
    write('DELETE', '/customers/:id'),
    write('POST', '/customers/nowhere'),
    write('POST', '/activities/owner-note', { id: randomUUID(), text: 'Hello' }),
  ];
  for (const stopper of refused)
    expect(await run(priya, rename('Before'), stopper, rename('After'))).toMatchObject([{ item: { name: 'Before' } }]);
  expect((await priya.item('GET', `/customers/${own.id}`)).name).toBe('Before');
  await expectRefused(run(priya, ...Array(51).fill(rename('Many'))), 400, 'invalid');
});
