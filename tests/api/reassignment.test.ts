// A reassignment rewrites none of the customer's older records, and yet they must arrive and leave with the customer.
import { complete, idsOf, withApi } from './harness';

const api = withApi();
let owner, priya, rahul, customers, projects, done, since;

beforeEach(async () => {
  ({ owner, priya, rahul } = await api.openShop());
  [customers, projects, done] = [[await priya.addCustomer(), await priya.addCustomer()], [], []];
  for (const customer of [...customers, ...customers, ...customers]) {
    projects.push(await priya.addProject(customer));
    done.push((await complete(priya, await priya.addFollowUp(customer))).item);
  }
  since = (await owner.call('GET', '/sync')).syncedAt;
});

const handOver = (from, to) => owner.call('POST', `/users/${from.id}/handover`, { handoverTo: to.id });
const sortedIds = records => idsOf(records).sort();

async function pagesOf(person, path, updatedSince, afterFirstPage = async () => {}) {
  const read = cursor => person.call('GET', `${path}?${new URLSearchParams({ limit: 2, updatedSince, ...(cursor && { cursor }) })}`);
  const pages = [await read()];
  await afterFirstPage();
  while (pages.at(-1).nextCursor) pages.push(await read(pages.at(-1).nextCursor));
  return Object.assign(pages, { all: (...lists) => pages.flatMap(page => lists.flatMap(list => page[list])) });
}

test('each record arrives once and leaves once, in pages smaller than one customer’s records', async () => {
  await handOver(priya, owner);
  await handOver(owner, rahul);
  await rahul.call('PATCH', `/projects/${projects[0].id}`, { name: 'Edited since' });
  const everything = sortedIds([...customers, ...projects, ...done]);

  const gained = await pagesOf(rahul, '/sync', since);
  expect([gained[0].total, sortedIds(gained.all('customers', 'projects', 'followUps'))]).toEqual([14, everything]);
  expect(sortedIds((await pagesOf(priya, '/sync', since)).all('removed'))).toEqual(everything);
  expect((await pagesOf(owner, '/sync', since)).all('removed', 'followUps')).toEqual([]);

  const listed = await pagesOf(rahul, '/projects', since);
  expect([listed.map(({ items }) => items.length), sortedIds(listed.all('items'))]).toEqual([[2, 2, 2], sortedIds(projects)]);
  expect(await rahul.list('/follow-ups', { updatedSince: since, customerId: customers[0].id, status: 'done' })).toHaveLength(3);
  expect((await pagesOf(priya, '/projects', since)).all('removedIds').sort()).toEqual(sortedIds(projects));
});

test('a former assignee is told of what was deleted since, and not of what was made since', async () => {
  await handOver(priya, rahul);
  await rahul.addProject(customers[0]);
  await rahul.call('DELETE', `/projects/${(await rahul.addProject(customers[0])).id}`);
  await rahul.call('DELETE', `/projects/${projects[0].id}`);
  const lost = await pagesOf(priya, '/sync', since, () => rahul.call('DELETE', `/customers/${customers[1].id}`));
  expect(new Set(idsOf(lost.all('removed')))).toEqual(new Set(idsOf([...customers, ...projects, ...done])));
});

test('a customer who comes back brings their records back', async () => {
  await handOver(priya, rahul);
  const [{ syncedAt }] = await pagesOf(priya, '/sync', since);
  const added = await rahul.addProject(customers[0]);
  await handOver(rahul, priya);
  for (const from of [since, syncedAt]) {
    const back = await pagesOf(priya, '/sync', from);
    expect([sortedIds(back.all('projects')), back.all('removed')]).toEqual([sortedIds([...projects, added]), []]);
  }
});

test('no record arrives before its customer, when the reassignment falls between two pages', async () => {
  const own = await rahul.addCustomer();
  const ownProjects = [await rahul.addProject(own), await rahul.addProject(own)];
  const recent = await priya.addProject(customers[0]);
  const during = await pagesOf(rahul, '/sync', since, () => handOver(priya, rahul));
  expect(idsOf(during.all('customers', 'projects', 'followUps'))).toEqual(idsOf([own, ...ownProjects]));
  expect(sortedIds((await pagesOf(rahul, '/sync', during[0].syncedAt)).all('projects'))).toEqual(sortedIds([...projects, recent]));
});
