// The fixture was written by release 0.1.0. It holds what that release kept beside the records, which the sample showroom lacks.
import { PASSWORD } from '../support/ApiUser';
import { signInByApi } from '../support/openShop';
import { startTestServer } from '../support/testServer';
import { releasedDatabase } from './releasedDatabase';

let database, server, owner, priya;

beforeAll(async () => {
  database = await releasedDatabase('upgradeEdgeCases/0.1.0.sqlite.gz');
  server = await startTestServer({ now: () => Date.parse('2027-01-06T05:00:00Z'), env: database.env });
  owner = await signInByApi(server.url, { email: 'meera.527d59f2@example.com', password: PASSWORD });
  priya = await signInByApi(server.url, { email: 'priya.3f714779@example.com', password: PASSWORD });
});
afterAll(async () => {
  await server.stop();
  await database.remove();
});

test('both completions of one follow-up stand, and one can be undone alone', async () => {
  const [customer] = await priya.list('/customers', { search: 'rao anita' });
  expect(customer).toMatchObject({ lastResult: 'no_answer', lastNote: 'Husband decides' });
  const [twice] = await priya.list('/follow-ups', { customerId: customer.id, status: 'done' });
  expect(twice).toMatchObject({ completedBy: priya.id, otherCompletions: [{ completedBy: owner.id, outcome: 'Husband decides' }] });

  expect(await priya.item('POST', `/follow-ups/${twice.id}/reopen`)).toMatchObject({ status: 'done', result: 'will_visit' });
  expect(await priya.list('/follow-ups', { status: 'pending' })).toMatchObject([{ channel: 'visit' }]);
});

test('a revision belongs to whoever made version 1, which comes back as rejected when the revision is deleted', async () => {
  const [first, revision] = await owner.list('/quotations', { search: 'vikram 0001', userId: priya.id });
  expect(revision).toMatchObject({ createdBy: owner.id, firstCreatedAt: first.createdAt, firstSentAt: first.sentAt });
  expect(first.parties.business).toMatchObject({ currency: 'INR', country: 'IN' });
  await owner.call('DELETE', `/quotations/${revision.id}`);
  expect(await owner.item('GET', `/quotations/${first.id}`)).toMatchObject({ status: 'rejected' });
});

test('an order that was never recorded comes into No next step, and names are searched by today’s rule', async () => {
  expect(await priya.list('/customers', { noNextStep: 'true', search: 'khan जोया' })).toMatchObject([{ hasUnrecordedOrder: true }]);
});
