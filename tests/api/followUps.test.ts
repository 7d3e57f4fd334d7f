import { randomUUID } from 'node:crypto';
import { complete, DAY, decide, expectInvalid, expectRefused, HOUR, idsOf, MINUTE, nextStep, START, withApi } from './harness';

const api = withApi();
let owner, priya, customer, followUp;

beforeEach(async () => {
  ({ owner, priya } = await api.openShop());
  customer = await priya.addCustomer();
  followUp = await priya.addFollowUp(customer, { dueAt: api.fromNow(HOUR), purpose: 'Confirm shade' });
});

const read = ({ id }) => priya.item('GET', `/follow-ups/${id}`);
const act = ({ id }, action, body = {}) => priya.item('POST', `/follow-ups/${id}/${action}`, body);
const pendingIds = async () => idsOf(await priya.list('/follow-ups', { status: 'pending' }));
const timeline = async () => (await priya.call('GET', `/customers/${customer.id}/timeline`)).items;
const notes = async () => (await timeline()).flatMap(({ detail }) => detail.note ?? []);

test('S4: a time in the past is accepted, and an offset is answered in UTC', async () => {
  expect(await priya.addFollowUp(customer, { dueAt: '2026-01-01T10:00:00+05:30' })).toMatchObject({ dueAt: '2026-01-01T04:30:00.000Z' });
});

test('a link must be to the same customer’s record', async () => {
  const project = await priya.addProject(await priya.addCustomer());
  await expectInvalid(priya.addFollowUp(customer, { projectId: project.id }), 'projectId', /another customer/);
});

test('a list runs in due order, from dueFrom up to but not including dueBefore', async () => {
  const [later, earlier] = [
    await priya.addFollowUp(customer, { dueAt: api.fromNow(DAY) }),
    await priya.addFollowUp(customer, { dueAt: START }),
  ];
  expect(await pendingIds()).toEqual(idsOf([earlier, followUp, later]));
  expect(idsOf(await priya.list('/follow-ups', { dueFrom: START, dueBefore: later.dueAt }))).toEqual(idsOf([earlier, followUp]));
  expect(await owner.list('/follow-ups', { assignedUserId: owner.id })).toEqual([]);
});

test('S7: cancelling is repeatable, and refuses one that is done', async () => {
  const cancelled = await act(followUp, 'cancel', { reason: 'Bought elsewhere' });
  expect(await priya.item('DELETE', `/follow-ups/${followUp.id}`)).toEqual({ ...cancelled, status: 'cancelled' });
  expect(await notes()).toEqual(['Bought elsewhere']);
  await expectRefused(act(followUp, 'reopen'), 409, 'wrong_status');
  const { item: done } = await complete(priya, await priya.addFollowUp(customer));
  await expectRefused(priya.call('DELETE', `/follow-ups/${done.id}`), 409, 'wrong_status');
});

test('C3: the successor keeps the links and purpose, and a repeat changes nothing even without a key', async () => {
  const project = await priya.addProject(customer);
  await priya.call('PATCH', `/follow-ups/${followUp.id}`, { projectId: project.id });
  const request = { result: 'interested', outcome: 'Likes grey', next: nextStep() };
  const answer = await complete(priya, followUp, request);
  expect(answer).toMatchObject({
    conflict: false,
    item: { status: 'done', result: 'interested', outcome: 'Likes grey', completedBy: priya.id, completedAt: START },
    next: { ...request.next, status: 'pending', previousId: followUp.id, projectId: project.id, purpose: 'Confirm shade' },
  });
  const history = await timeline();
  expect(await complete(priya, followUp, request)).toEqual({ ...answer, conflict: true, versions: undefined });
  expect(await timeline()).toEqual(history);
});

test('C3: when the successor cannot be made, the completion does not happen', async () => {
  await expectRefused(complete(priya, followUp, { result: 'ordered', next: nextStep({ id: followUp.id }) }), 409, 'duplicate_id');
  expect(await read(followUp)).toEqual(followUp);
  expect(await timeline()).toHaveLength(1);
});

test('C3: completedAt is when the user saved, but never later than the server’s clock', async () => {
  expect((await complete(priya, followUp, { completedAt: api.fromNow(DAY) })).item.completedAt).toBe(START);
  const completedAt = api.fromNow(-DAY);
  expect((await complete(priya, await priya.addFollowUp(customer), { completedAt })).item).toMatchObject({ completedAt });
});

test('C5: undo reopens it, clears the outcome, cancels the successor and keeps the note', async () => {
  const { next } = await complete(priya, followUp, { result: 'needs_time', outcome: 'After Holi', next: nextStep() });
  api.pass(10 * MINUTE);
  const reopened = await act(followUp, 'reopen');
  expect(reopened).toEqual({ ...followUp, updatedAt: reopened.updatedAt });
  expect((await read(next)).status).toBe('cancelled');
  expect(await notes()).toEqual(['After Holi']);
  expect(await priya.item('GET', `/customers/${customer.id}`)).toMatchObject({ lastResult: null, lastNote: null, lastContactAt: null });
  expect(await act(followUp, 'reopen')).toEqual(reopened);
});

test('C5: undo is refused once the successor is completed', async () => {
  await complete(priya, (await complete(priya, followUp, { next: nextStep() })).next);
  await expectRefused(act(followUp, 'reopen'), 409, 'wrong_status');
});

test('S8, C5: a logged contact is done at once, and undo cancels it', async () => {
  const request = { id: randomUUID(), customerId: customer.id, channel: 'visit', result: 'will_visit', next: nextStep() };
  const { item, next } = await priya.call('POST', '/follow-ups/log', request);
  expect([item, next]).toMatchObject([{ status: 'done', logged: true, dueAt: START }, { previousId: item.id }]);
  expect(await act(item, 'reopen')).toMatchObject({ status: 'cancelled', result: null });
  expect(await pendingIds()).toEqual([followUp.id]);
});

test('C7: the last to arrive is the follow-up’s outcome, the later in time the customer’s, and both notes stay', async () => {
  api.pass(2 * HOUR);
  const first = await complete(priya, followUp, {
    result: 'interested',
    outcome: 'Spoke',
    completedAt: api.fromNow(-MINUTE),
    next: nextStep(),
  });
  const second = await complete(owner, followUp, {
    result: 'no_answer',
    outcome: 'Rang',
    completedAt: api.fromNow(-HOUR),
    next: nextStep(),
  });
  expect(second).toMatchObject({ conflict: true, earlierSuccessor: 'replaced', item: { result: 'no_answer', completedBy: owner.id } });
  expect((await read(first.next)).status).toBe('cancelled');
  expect(await pendingIds()).toEqual([second.next.id]);
  expect(await notes()).toEqual(['Rang', 'Spoke']);
  expect(await priya.item('GET', `/customers/${customer.id}`)).toMatchObject({ lastResult: 'interested', noAnswerRun: 0 });
});

test.each([
  ['moved', next => priya.call('PATCH', `/follow-ups/${next.id}`, { dueAt: api.fromNow(9 * DAY) })],
  ['completed', next => complete(priya, next)],
  ['cancelled', next => act(next, 'cancel')],
])('C7: no second successor is made when the first was %s', async (_how, workOn) => {
  await workOn((await complete(priya, followUp, { next: nextStep() })).next);
  expect(await complete(owner, followUp, { next: nextStep() })).toMatchObject({ conflict: true, next: null, earlierSuccessor: 'kept' });
  expect(await priya.list('/follow-ups')).toHaveLength(2);
});

test('C7: ten completions at once leave one pending successor and ten notes', async () => {
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, n) => complete(priya, followUp, { outcome: `Note ${n}`, next: nextStep() }))
  );
  expect(answers.filter(({ conflict }) => !conflict)).toHaveLength(1);
  expect([(await pendingIds()).length, (await notes()).length]).toEqual([1, 10]);
});

test('C7: a replaced successor that is completed and then undone does not become a second pending one', async () => {
  const { next: replaced } = await complete(priya, followUp, { next: nextStep() });
  const { next } = await complete(owner, followUp, { next: nextStep() });
  expect(await complete(priya, replaced, { outcome: 'Done offline' })).toMatchObject({ conflict: true, item: { status: 'done' } });
  await act(replaced, 'reopen');
  expect(await pendingIds()).toEqual([next.id]);
});

test('C7: an edit that arrives after completion changes nothing', async () => {
  await complete(owner, followUp, { outcome: 'Spoke' });
  const late = await priya.call('PATCH', `/follow-ups/${followUp.id}`, {
    channel: 'visit',
    status: 'pending',
    updatedAt: followUp.updatedAt,
  });
  expect(late).toMatchObject({ conflict: true, item: { status: 'done', outcome: 'Spoke', channel: 'call' }, remarks: ['not_applied'] });
});

test('L8: the timeline says who did what, newest first, with the quotations in between', async () => {
  const dueAt = api.fromNow(DAY);
  await owner.call('PATCH', `/follow-ups/${followUp.id}`, { dueAt });
  const quotation = await priya.share(await priya.addQuotation(customer, await owner.addProduct()));
  await complete(priya, followUp, { result: 'ordered', outcome: 'Paid advance', next: nextStep() });
  await decide(owner, quotation, 'accepted');
  await act(followUp, 'reopen');
  const answer = await priya.call('GET', `/customers/${customer.id}/timeline`);
  expect(answer.items.map(({ userName, detail }) => ({ by: userName.split(' ')[0], ...detail }))).toMatchObject([
    { by: 'Priya', event: 'reopened' },
    { by: 'Priya', event: 'cancelled' },
    { by: 'Meera', event: 'accepted', label: 'Q-0001' },
    { by: 'Priya', event: 'scheduled' },
    { by: 'Priya', event: 'completed', result: 'ordered', note: 'Paid advance' },
    { by: 'Priya', event: 'shared', label: 'Q-0001', version: 1 },
    { by: 'Meera', event: 'moved', fromDueAt: followUp.dueAt, dueAt },
    { by: 'Priya', event: 'scheduled', channel: 'call', purpose: 'Confirm shade' },
  ]);
  expect([answer.followUps.length, answer.quotations.length]).toEqual([2, 1]);
});

test('L8: a contact recorded offline keeps its own time in the timeline', async () => {
  api.pass(3 * DAY);
  const [called, visited] = [api.fromNow(-2 * DAY), api.fromNow(-DAY)];
  await complete(priya, followUp, { completedAt: called });
  await priya.call('POST', '/follow-ups/log', { id: randomUUID(), customerId: customer.id, channel: 'visit', completedAt: visited });
  const { items } = await priya.call('GET', `/customers/${customer.id}/timeline`);
  expect(items.map(({ detail }) => [detail.event, detail.completedAt])).toEqual([
    ['logged', visited],
    ['completed', called],
    ['scheduled', undefined],
  ]);
});
