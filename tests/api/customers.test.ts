import { complete, decide, expectInvalid, expectRefused, HOUR, idsOf, MINUTE, nextStep, refusal, withApi } from './harness';

const api = withApi();
let owner, priya, rahul;

beforeEach(async () => {
  ({ owner, priya, rahul } = await api.openShop());
});

const read = customer => owner.item('GET', `/customers/${customer.id}`);
const isOpen = async customer => (await read(customer)).openInquiry;
const contact = async (customer, body) => complete(priya, await priya.addFollowUp(customer), body);

test('a phone is a duplicate however it is written, archived or not, and only its assignee or an owner learns whose', async () => {
  const anita = await priya.addCustomer({ phone: '98450 12345' });
  await priya.call('PATCH', `/customers/${anita.id}`, { archived: true });
  for (const phone of ['9845012345', '+91 98450-12345', '0091 (98450) 12345', '098450 12345', '\u202a98450\u200b12345\u202c']) {
    expect(await refusal(priya.addCustomer({ phone }))).toMatchObject({ status: 409, code: 'duplicate_phone', existingId: anita.id });
  }
  const other = await rahul.addCustomer();
  const edit = person => refusal(person.call('PATCH', `/customers/${other.id}`, { phone: '9845012345' }));
  expect(await edit(rahul)).toEqual({ status: 409, code: 'duplicate_phone', message: 'A colleague has this customer. Ask the owner' });
  expect(await edit(owner)).toMatchObject({ existingId: anita.id });
  await expectInvalid(priya.addCustomer({ phone: '12' }), 'phone', /too few/);
  await (await api.openShop()).owner.addCustomer({ phone: '98450 12345' });
});

test('of ten creates with one phone at once, one is saved', async () => {
  await Promise.allSettled(Array.from({ length: 10 }, () => priya.addCustomer({ phone: '9845012345' })));
  expect(await owner.list('/customers')).toHaveLength(1);
});

test('search matches any part of a name or phone, without case or accents, and takes wildcards literally', async () => {
  const people = { 'José Müller': '9845012345', '100% Tiles': '9740055555', 'A_B!\\ Homes': '9740066666', 'अनिता राव': '9740077777' };
  for (const [name, phone] of Object.entries(people)) await priya.addCustomer({ name, phone });
  const found = async search => (await priya.list('/customers', { search })).map(({ name }) => name);
  for (const search of ['jose', 'MÜLL', 'se mul', '450 123', '+91 98450', '098450']) expect(await found(search)).toEqual(['José Müller']);
  expect(await found('%')).toEqual(['100% Tiles']);
  for (const search of ['_', '!', '\\']) expect(await found(search)).toEqual(['A_B!\\ Homes']);
  expect(await found('राव')).toEqual(['अनिता राव']);
  expect(await found('nobody')).toEqual([]);
  expect(await found('')).toEqual(['100% Tiles', 'A_B!\\ Homes', 'José Müller', 'अनिता राव']);
});

test('pages hold each record once, among equal sort keys too', async () => {
  const customer = await priya.addCustomer();
  const dueAt = api.fromNow(HOUR);
  const made = await Promise.all(Array.from({ length: 7 }, () => priya.addFollowUp(customer, { dueAt })));
  expect(idsOf(await priya.list('/follow-ups', { limit: '2' }))).toEqual(idsOf(made).sort());
  expect((await priya.call('GET', '/follow-ups?limit=7')).nextCursor).toBeNull();
  expect(await priya.list('/activities', { limit: '3' })).toEqual(await priya.list('/activities'));
  await expectInvalid(priya.call('GET', '/follow-ups?cursor=abc'), 'cursor');
});

test('the last patch wins field by field, and only a stale updatedAt is a conflict', async () => {
  const customer = await priya.addCustomer({ notes: 'Grey' });
  const patch = (person, fields) => person.call('PATCH', `/customers/${customer.id}`, fields);
  await contact(customer, { result: 'interested' });
  expect((await patch(priya, { name: 'Anita R', updatedAt: customer.updatedAt })).conflict).toBe(false);
  const stale = await patch(owner, { notes: null, updatedAt: customer.updatedAt });
  expect(stale).toMatchObject({ conflict: true, item: { name: 'Anita R', notes: null, lastResult: 'interested' } });
  expect((await patch(priya, { source: 'Hoarding' })).conflict).toBe(false);
});

test('deleting takes projects and follow-ups along, and is blocked by a quotation', async () => {
  const [plain, quoted] = [await priya.addCustomer(), await priya.addCustomer()];
  await priya.addProject(plain);
  await contact(plain, { next: nextStep() });
  await priya.addQuotation(quoted, await owner.addProduct());
  await expectRefused(priya.call('DELETE', `/customers/${quoted.id}`), 409, 'has_quotations');
  await priya.call('DELETE', `/customers/${plain.id}`);
  expect([await owner.list('/projects'), await owner.list('/follow-ups')]).toEqual([[], []]);
  await priya.addCustomer({ phone: plain.phone });
});

test('an inquiry is open with nothing yet, an active project, or a quotation newer than the last decided one', async () => {
  const [customer, tile] = [await priya.addCustomer(), await owner.addProduct()];
  expect(await isOpen(customer)).toBe(true);
  const project = await priya.addProject(customer);
  await priya.call('PATCH', `/projects/${project.id}`, { status: 'lost' });
  expect(await isOpen(customer)).toBe(false);
  await priya.addQuotation(customer, tile);
  expect(await isOpen(customer)).toBe(true);
  await decide(priya, await priya.share(await priya.addQuotation(customer, tile)), 'rejected');
  expect(await isOpen(customer)).toBe(false);
  await priya.addQuotation(customer, tile);
  expect(await isOpen(customer)).toBe(true);
  expect(await priya.item('PATCH', `/customers/${customer.id}`, { archived: true })).toMatchObject({ openInquiry: false });
  expect(idsOf(await priya.list('/customers', { archived: 'true' }))).toEqual([customer.id]);
  expect(await priya.list('/customers', { archived: 'false' })).toEqual([]);
});

test('Ordered or Not interested closes an inquiry, also when sent late, until something new is made or it is undone', async () => {
  const customer = await priya.addCustomer();
  await contact(customer, { result: 'ordered', completedAt: api.fromNow(-HOUR) });
  expect(await isOpen(customer)).toBe(false);
  await priya.addProject(customer);
  expect(await isOpen(customer)).toBe(true);
  const { item } = await contact(customer, { result: 'not_interested' });
  expect(await isOpen(customer)).toBe(false);
  await priya.call('POST', `/follow-ups/${item.id}/reopen`);
  expect(await read(customer)).toMatchObject({ openInquiry: true, lastResult: 'ordered' });
  await complete(priya, item, { result: 'ordered', next: nextStep() });
  expect(await isOpen(customer)).toBe(true);
});

test('the digest counts unanswered calls in a row by completion time, whatever order they arrive in', async () => {
  const customer = await priya.addCustomer();
  const call = (minutesAgo, result) =>
    contact(customer, { result, outcome: result, completedAt: api.fromNow(-minutesAgo * MINUTE), next: nextStep() });
  for (const minutesAgo of [50, 30, 10]) await call(minutesAgo, 'no_answer');
  expect(await read(customer)).toMatchObject({ noAnswerRun: 3, updatedAt: customer.updatedAt });
  await call(40, 'interested');
  expect(await read(customer)).toMatchObject({ noAnswerRun: 2, lastNote: 'no_answer', lastContactAt: api.fromNow(-10 * MINUTE) });
});

test('N1: “no next step” is an open inquiry with no pending follow-up', async () => {
  const customer = await priya.addCustomer();
  const isWaiting = async () => (await priya.list('/customers', { noNextStep: 'true' })).length === 1;
  expect(await isWaiting()).toBe(true);
  const { next } = await contact(customer, { next: nextStep() });
  expect(await isWaiting()).toBe(false);
  await complete(priya, next);
  expect(await isWaiting()).toBe(true);
  await priya.call('POST', `/follow-ups/${next.id}/reopen`);
  expect(await isWaiting()).toBe(false);
  await priya.call('DELETE', `/follow-ups/${next.id}`);
  expect(await isWaiting()).toBe(true);
});
