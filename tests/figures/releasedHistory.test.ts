// Release 0.1.0 wrote the fixture, from 1 to 8 January 2027. Each follow-up's purpose says what was done to it.
import { releasedDatabase } from '../operations/releasedDatabase';
import { PASSWORD } from '../support/ApiUser';
import { signInByApi } from '../support/openShop';
import { startTestServer } from '../support/testServer';

let database, server, owner;

beforeAll(async () => {
  database = await releasedDatabase('../figures/movesAndHandovers-0.1.0.sqlite.gz');
  server = await startTestServer({ now: () => Date.parse('2027-01-09T06:00:00Z'), env: database.env });
  owner = await signInByApi(server.url, { email: 'meera@example.com', password: PASSWORD });
});
afterAll(async () => {
  await server.stop();
  await database.remove();
});

test('who missed a follow-up, on which day, and how often it was put off are rebuilt from the log', async () => {
  const names = new Map((await owner.list('/users')).map(({ id, email }) => [id, email.split('@')[0]]));
  const facts = (await owner.list('/follow-ups')).map(({ purpose, missed, moveCount }) => [
    purpose,
    [missed && `${names.get(missed.userId)} ${missed.dueAt.slice(0, 10)}`, moveCount],
  ]);
  expect(Object.fromEntries(facts)).toEqual({
    'missed and put off twice': ['priya 2027-01-04', 2],
    'put off in time': [null, 1],
    'put off and undone': [null, 0],
    'moved after it was done': [null, 0],
    'missed, then its customer went to and fro': ['priya 2027-01-04', 0],
    'missed, moved, then reassigned': ['priya 2027-01-04', 1],
    'reassigned in time, then missed': ['rahul 2027-01-06', 0],
    'missed, then taken by the owner': ['priya 2027-01-04', 0],
    'missed by the owner, then passed on': ['meera 2027-01-04', 0],
    'missed by a leaver': ['kiran 2027-01-04', 0],
    'handed over in time': [null, 0],
  });
});

test('the reports count that history by today’s rules', async () => {
  const report = await owner.call('GET', '/reports?from=2027-01-01&to=2027-01-08');
  expect(Object.fromEntries(report.followUpsByStaff.map(({ name, due }) => [name, due]))).toEqual({
    'Meera Shah': 1,
    'Priya Menon': 5,
    'Rahul Verma': 1,
    'Kiran Das': 1,
  });
  const { userId } = report.followUpsByStaff.find(({ name }) => name === 'Priya Menon');
  expect(await owner.call('GET', `/reports?from=2027-01-01&to=2027-01-08&userId=${userId}`)).toMatchObject({
    followUps: { doneOnTime: 1, doneLate: 1, open: 3, moved: 3 },
    newInquiries: 9,
    projectsByStatus: { inquiry: 1, measured: 0 },
    quotationsByStatus: { rejected: { count: 1 } },
  });
  expect(await owner.list('/quotations')).toMatchObject([{ rejectedAt: expect.stringMatching(/^2027-01-03T06:00/) }]);
});
