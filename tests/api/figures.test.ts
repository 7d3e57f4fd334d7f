import { randomUUID } from 'node:crypto';
import { complete, DAY, decide, expectInvalid, HOUR, nextStep, START, withApi } from './harness';

const api = withApi();
const get = (person, path, query = {}) => person.call('GET', `${path}?${new URLSearchParams(query)}`);

/** Two months of quotations, each for 18,880.00, ending at START. */
async function shopWithQuotations() {
  api.setTime('2027-02-10T06:00:00Z');
  const shop = await api.openShop();
  const { owner, priya, rahul } = shop;
  const tile = await owner.addProduct();
  const draft = async (person, fields) => person.addQuotation(await person.addCustomer(), tile, { validUntil: '2027-04-30', ...fields });
  const sent = async (person, fields) => person.share(await draft(person, fields));
  const [early, late, revised] = [await sent(priya), await sent(rahul), await sent(priya)];
  // Either side of the shop's midnight, and both in February by UTC.
  api.setTime('2027-02-28T18:29:00Z');
  await decide(priya, early, 'accepted');
  api.setTime('2027-02-28T18:31:00Z');
  await decide(owner, late, 'accepted');
  await decide(priya, await priya.share(await priya.item('POST', `/quotations/${revised.id}/revise`)), 'accepted');
  await Promise.all([draft(priya), sent(priya), sent(rahul, { validUntil: '2027-03-05' })]);
  await decide(rahul, await sent(rahul), 'rejected');
  api.setTime(START);
  return shop;
}

test('a new business’s dashboard is all zeros', async () => {
  const { owner } = await api.openShop();
  expect(await get(owner, '/dashboard')).toEqual({
    openInquiries: 0,
    noNextStep: 0,
    activeProjects: 0,
    quotationsThisMonth: { draft: 0, sent: 0, accepted: 0 },
    followUpsToday: 0,
    followUpsOverdue: 0,
    acceptedValueThisMonth: '0.00',
    acceptedByMonth: ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'].map(month => ({ month, value: '0.00' })),
  });
});

test('each dashboard figure equals the length of its list, for every viewer', async () => {
  const { owner, priya, rahul } = await shopWithQuotations();
  for (const person of [priya, rahul, priya]) {
    const customer = await person.addCustomer();
    for (const status of ['measured', 'lost']) await person.addProject(customer, { status });
    for (const hours of [-30, -2, 2, 30]) await person.addFollowUp(customer, { dueAt: api.fromNow(hours * HOUR) });
    await owner.addFollowUp(customer, { dueAt: START, assignedUserId: owner.id });
  }
  const [month, today, tomorrow] = ['2027-02-28T18:30:00Z', '2027-03-09T18:30:00Z', '2027-03-10T18:30:00Z'];
  const viewers = [[owner], [owner, priya.id], [owner, owner.id], [priya, priya.id], [rahul, rahul.id]];
  for (const [viewer, userId] of viewers) {
    const whose = userId ? { userId, assignedUserId: userId } : {};
    const length = async (path, query) => (await viewer.list(path, { ...whose, ...query })).length;
    expect(await get(viewer, '/dashboard', viewer === owner ? whose : {})).toMatchObject({
      openInquiries: await length('/customers', { openInquiry: true }),
      noNextStep: await length('/customers', { noNextStep: true }),
      activeProjects: await length('/projects', { active: true }),
      quotationsThisMonth: {
        draft: await length('/quotations', { status: 'draft', createdFrom: month }),
        sent: await length('/quotations', { status: 'sent', createdFrom: month }),
        accepted: await length('/quotations', { status: 'accepted', acceptedFrom: month }),
      },
      followUpsToday: await length('/follow-ups', { status: 'pending', dueFrom: today, dueBefore: tomorrow }),
      followUpsOverdue: await length('/follow-ups', { status: 'pending', dueBefore: today }),
    });
  }
  expect(await get(owner, '/dashboard')).toMatchObject({
    openInquiries: 6,
    noNextStep: 3,
    activeProjects: 3,
    quotationsThisMonth: { draft: 1, sent: 1, accepted: 2 },
    followUpsToday: 9,
    followUpsOverdue: 3,
  });
});

test('accepted value counts by the day of acceptance in the zone asked for, and goes to the creator', async () => {
  const { owner, rahul } = await shopWithQuotations();
  const lastTwo = async (person, query) => (await get(person, '/dashboard', query)).acceptedByMonth.slice(-2).map(({ value }) => value);
  expect(await lastTwo(owner)).toEqual(['18880.00', '37760.00']);
  expect(await lastTwo(owner, { timeZone: 'UTC' })).toEqual(['56640.00', '0.00']);
  expect(await lastTwo(rahul)).toEqual(['0.00', '18880.00']);
  await expectInvalid(get(owner, '/dashboard', { timeZone: 'Mars/Olympus' }), 'timeZone');
});

test.each([
  ['America/Vancouver', '2027-03-11T00:01:00Z', '2027-03-10T08:00:00Z', '2027-03-11T08:00:00Z'],
  ['America/New_York', '2027-03-14T15:00:00Z', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z'],
  ['America/New_York', '2027-11-07T15:00:00Z', '2027-11-07T04:00:00Z', '2027-11-08T05:00:00Z'],
  ['America/Santiago', '2027-09-05T15:00:00Z', '2027-09-05T04:00:00Z', '2027-09-06T03:00:00Z'],
  ['America/Havana', '2027-11-07T15:00:00Z', '2027-11-07T04:00:00Z', '2027-11-08T05:00:00Z'],
  ['Pacific/Kiritimati', '2027-12-31T10:30:00Z', '2027-12-31T10:00:00Z', '2028-01-01T10:00:00Z'],
  ['Asia/Kathmandu', '2027-03-10T18:20:00Z', '2027-03-10T18:15:00Z', '2027-03-11T18:15:00Z'],
])('in %s at %s, today runs from %s to %s', async (timeZone, now, start, end) => {
  const { priya } = await api.openShop();
  const customer = await priya.addCustomer();
  for (const edge of [start, end])
    for (const shift of [-1, 0]) await priya.addFollowUp(customer, { dueAt: new Date(Date.parse(edge) + shift) });
  api.setTime(now);
  await priya.signInAgain();
  expect(await get(priya, '/dashboard', { timeZone })).toMatchObject({ followUpsOverdue: 1, followUpsToday: 2 });
});

test('a report counts each number once, and conversion among those first shared in the range', async () => {
  const { owner, priya, rahul } = await shopWithQuotations();
  const one = { count: 1, value: '18880.00' };
  expect(await get(owner, '/reports')).toMatchObject({
    quotationsByStatus: { draft: one, sent: one, accepted: { count: 0 }, rejected: one, expired: one },
    conversion: { shared: 3, accepted: 0, percent: '0.0' },
  });
  expect(await get(owner, '/reports', { from: '2027-02-01', to: '2027-03-10' })).toMatchObject({
    quotationsByStatus: { accepted: { count: 3, value: '56640.00' }, sent: one },
    conversion: { shared: 6, accepted: 3, percent: '50.0' },
    valueByStaff: [
      { userId: priya.id, count: 2, value: '37760.00' },
      { userId: rahul.id, ...one },
      { userId: owner.id, value: '0.00' },
    ],
  });
  const own = await get(rahul, '/reports', { from: '2027-02-01', to: '2027-03-10' });
  expect(own).toMatchObject({ conversion: { shared: 3, percent: '33.3' }, valueByStaff: [{ name: 'Rahul Verma' }] });
  expect((await get(owner, '/reports', { from: '2026-01-01', to: '2026-01-01' })).conversion.percent).toBeNull();
  await expectInvalid(get(owner, '/reports', { from: '2027-03-02', to: '2027-03-01' }), 'to');
});

test('N6: due, on time, late, open and cancelled, without logged contacts or undone successors', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const customer = await priya.addCustomer();
  const due = days => priya.addFollowUp(customer, { dueAt: api.fromNow(days * DAY) });
  const movedToNow = followUp => priya.item('PATCH', `/follow-ups/${followUp.id}`, { dueAt: START });
  await complete(priya, await due(-2), { result: 'interested', completedAt: '2027-03-08T18:29:00Z' });
  await complete(priya, await due(-2), { result: 'no_answer', completedAt: '2027-03-08T18:30:00Z' });
  await complete(priya, await movedToNow(await due(-1)), { result: 'no_answer' });
  await complete(priya, await movedToNow(await due(-0.1)));
  await priya.call('DELETE', `/follow-ups/${(await due(0)).id}`);
  const { item: undone } = await complete(priya, await due(0), { result: 'ordered', next: nextStep() });
  await priya.call('POST', `/follow-ups/${undone.id}/reopen`);
  await priya.call('POST', '/follow-ups/log', { id: randomUUID(), customerId: customer.id, channel: 'call', result: 'ordered' });
  await Promise.all([due(5), due(-3), rahul.addFollowUp(await rahul.addCustomer(), { dueAt: START })]);

  const { followUps, followUpsByStaff } = await get(owner, '/reports', { from: '2027-03-08', to: '2027-03-11' });
  expect(followUpsByStaff.find(({ userId }) => userId === priya.id)).toMatchObject({
    due: 6,
    doneOnTime: 2,
    doneLate: 2,
    open: 1,
    cancelled: 1,
    completionPercent: '80.0',
    results: { interested: 1, no_answer: 2, ordered: 0 },
  });
  expect(followUps).toMatchObject({ due: 7, open: 2, completionPercent: '66.7' });
});

test('N6: neither putting off a missed call nor a handover improves a figure', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const customer = await priya.addCustomer();
  const [done, ...missed] = await Promise.all([1, 2, 3].map(hours => priya.addFollowUp(customer, { dueAt: api.fromNow(hours * HOUR) })));
  await complete(priya, done);
  api.pass(DAY);
  const figuresOf = async person => (await get(person, '/reports', { from: '2027-03-10', to: '2027-03-12' })).followUps;
  await priya.call('PATCH', `/follow-ups/${missed[0].id}`, { dueAt: api.fromNow(5 * DAY) });
  await owner.call('POST', `/users/${priya.id}/handover`, { handoverTo: rahul.id });
  expect(await figuresOf(priya)).toMatchObject({ due: 3, open: 2, moved: 1, completionPercent: '33.3' });
  expect(await figuresOf(rahul)).toMatchObject({ due: 0, completionPercent: null });

  await complete(rahul, missed[0]);
  expect(await figuresOf(priya)).toMatchObject({ due: 3, doneOnTime: 1, doneLate: 1, completionPercent: '66.7' });
});

test('a follow-up is on its day until that day ends in the zone asked for, across a clock change', async () => {
  const { priya } = await api.openShop();
  const customer = await priya.addCustomer();
  const followUps = await Promise.all([1, 2].map(() => priya.addFollowUp(customer, { dueAt: '2027-03-14T15:00:00Z' })));
  api.setTime('2027-03-15T05:00:00Z');
  await complete(priya, followUps[0], { completedAt: '2027-03-15T03:59:59Z' });
  await complete(priya, followUps[1], { completedAt: '2027-03-15T04:00:00Z' });
  const report = await get(priya, '/reports', { from: '1970-01-01', to: '2199-12-31', timeZone: 'America/New_York' });
  expect(report.followUps).toMatchObject({ due: 2, doneOnTime: 1, doneLate: 1 });
});

test('a reason that is given with the contact and again with the rejection is one lost sale', async () => {
  const { owner, priya } = await api.openShop();
  const customer = await priya.addCustomer();
  const sent = await priya.share(await priya.addQuotation(customer, await owner.addProduct()));
  await complete(priya, await priya.addFollowUp(customer, { dueAt: START }), { result: 'not_interested', lostReason: 'price' });
  await priya.call('PATCH', `/quotations/${sent.id}`, { status: 'rejected', lostReason: 'price' });
  expect((await get(owner, '/reports')).lostReasons).toMatchObject({ price: 1, bought_elsewhere: 0 });
});

test('a salesperson’s figures outlast a reassignment, and say how much is now with a colleague', async () => {
  const { owner, priya, rahul } = await shopWithQuotations();
  const before = await get(priya, '/dashboard');
  expect(before.withColleagues).toEqual({ draft: 0, sent: 0, accepted: 0, acceptedValue: '0.00' });
  await owner.call('POST', `/users/${priya.id}/handover`, { handoverTo: rahul.id });
  const { withColleagues, ...figures } = await get(priya, '/dashboard');
  expect(figures).toEqual(await get(owner, '/dashboard', { userId: priya.id }));
  expect(figures).toMatchObject({ quotationsThisMonth: before.quotationsThisMonth, acceptedByMonth: before.acceptedByMonth });
  expect(withColleagues).toEqual({ draft: 1, sent: 1, accepted: 1, acceptedValue: '18880.00' });
  expect(await priya.list('/quotations')).toEqual([]);
});

test('an archived customer’s project is not active', async () => {
  const { priya } = await api.openShop();
  const customer = await priya.addCustomer();
  await priya.addProject(customer);
  await priya.call('PATCH', `/customers/${customer.id}`, { archived: true });
  expect((await get(priya, '/dashboard')).activeProjects).toBe(0);
  expect(await priya.list('/projects', { active: true })).toEqual([]);
  expect(await priya.list('/projects', { active: false })).toHaveLength(1);
});
