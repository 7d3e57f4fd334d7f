import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/ApiUser';
import { hire, uniqueEmail } from '../support/openShop';
import { complete, expectInvalid, expectRefused, idsOf, nextStep, tokenOf, withApi } from './harness';

const api = withApi();
const assigneeOf = async (owner, path, { id }) => (await owner.item('GET', `${path}/${id}`)).assignedUserId;
const editUser = (owner, user, patch) => owner.item('PATCH', `/users/${user.id}`, patch);

test('a deactivated user is refused at once, on every route, until reactivated', async () => {
  const { owner, priya } = await api.openShop();
  const credentials = { email: priya.email, password: PASSWORD };
  const { refreshToken } = await api.post('/auth/login', credentials);
  await editUser(owner, priya, { active: false });
  await expectRefused(priya.call('GET', '/sync'), 403, 'deactivated');
  await expectRefused(api.post('/auth/refresh', { refreshToken }), 403, 'deactivated');
  await expectRefused(api.post('/auth/login', credentials), 403, 'deactivated');
  expect(await owner.addCustomer({ assignedUserId: priya.id })).toMatchObject({ assignedUserId: owner.id });
  await editUser(owner, priya, { active: true });
  await api.post('/auth/login', credentials);
  expect((await owner.list('/activities', { entityId: priya.id })).map(({ detail }) => detail.event)).toEqual([
    'reactivated',
    'deactivated',
    'created',
  ]);
});

test('reactivation brings back neither a lost phone’s sign-in nor an old reset link', async () => {
  const { owner, priya } = await api.openShop();
  const { refreshToken } = await api.post('/auth/login', { email: priya.email, password: PASSWORD });
  const { link } = await owner.call('POST', `/users/${priya.id}/reset-link`);
  await editUser(owner, priya, { active: false });
  await editUser(owner, priya, { active: true });
  await expectRefused(priya.call('GET', '/sync'), 401, 'unauthenticated');
  await expectRefused(api.post('/auth/refresh', { refreshToken }), 401, 'unauthenticated');
  await expectInvalid(api.post('/auth/accept-invite', { token: tokenOf(link), password: 'a-new-password' }), 'token');
  await priya.signInAgain();
  await editUser(owner, priya, { active: true, name: 'Priya N' });
  await priya.call('GET', '/sync');
});

test('the log has joins, reset links, password changes, and what was changed of a person or the business', async () => {
  const { owner, priya } = await api.openShop();
  await priya.call('POST', '/auth/password', { currentPassword: PASSWORD, password: 'a-new-password' });
  const { link } = await owner.call('POST', `/users/${priya.id}/reset-link`);
  await api.post('/auth/accept-invite', { token: tokenOf(link), password: 'a-third-password' });
  await editUser(owner, priya, { name: 'Priya N', role: 'owner' });
  const secret = field => ({ event: 'edited', label: 'Priya Nair', changes: [{ field, from: null, to: null }] });
  const edits = [
    { field: 'name', from: 'Priya Nair', to: 'Priya N' },
    { field: 'role', from: 'sales', to: 'owner' },
  ];
  expect((await owner.list('/activities', { entityId: priya.id })).map(({ userId, detail }) => [userId, detail])).toEqual([
    [owner.id, { event: 'edited', label: 'Priya N', changes: edits }],
    [priya.id, secret('password')],
    [owner.id, secret('resetLink')],
    [priya.id, secret('password')],
    [priya.id, { event: 'created', label: 'Priya Nair' }],
  ]);

  for (const _time of [1, 2]) await owner.call('PATCH', '/business', { name: 'Kaveri Tiles', taxPercent: 12, closedDays: [0] });
  const [newest, second] = await owner.list('/activities');
  expect(second.entity).toBe('user');
  expect(newest.detail.changes).toHaveLength(2);
  expect(newest.detail.changes).toContainEqual({ field: 'taxPercent', from: '18', to: '12' });
  expect(newest.detail.changes).toContainEqual({ field: 'closedDays', from: '[]', to: '[0]' });
});

test('N5: a handover of more customers than one batch moves every record, and tells the former assignee’s device', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const customers = await Promise.all(Array.from({ length: 510 }, () => priya.addCustomer()));
  const followUps = await Promise.all(customers.slice(0, 50).map(customer => priya.addFollowUp(customer)));
  const { syncedAt } = await priya.call('GET', '/sync');
  await owner.call('POST', `/users/${priya.id}/handover`, { handoverTo: rahul.id });
  const everyId = idsOf([...customers, ...followUps]).sort();
  const [gained, lost] = await Promise.all([rahul, priya].map(person => person.call('GET', `/sync?updatedSince=${syncedAt}`)));
  expect(idsOf([...gained.customers, ...gained.followUps].filter(each => each.assignedUserId === rahul.id)).sort()).toEqual(everyId);
  expect(idsOf(lost.removed).sort()).toEqual(everyId);
  expect((await owner.list('/activities')).filter(({ detail }) => detail.event === 'reassigned')).toHaveLength(561);
});

test('N4: a follow-up goes to the customer’s assignee or an owner, and moves along with the customer', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const customer = await priya.addCustomer();
  await expectInvalid(owner.addFollowUp(customer, { assignedUserId: rahul.id }), 'assignedUserId');
  const [hers, owners] = [await owner.addFollowUp(customer), await owner.addFollowUp(customer, { assignedUserId: owner.id })];
  const { item: done } = await complete(priya, await priya.addFollowUp(customer));
  expect(hers.assignedUserId).toBe(priya.id);

  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id });
  const assignees = await Promise.all([hers, owners, done].map(followUp => assigneeOf(rahul, '/follow-ups', followUp)));
  expect(assignees).toEqual([rahul.id, owner.id, priya.id]);
  await expectRefused(priya.call('GET', `/follow-ups/${hers.id}`), 404, 'not_found');
  const { items } = await rahul.call('GET', `/customers/${customer.id}/timeline`);
  expect(items.slice(0, 2)).toMatchObject([
    { userName: 'Meera Shah', detail: { event: 'reassigned', assigneeName: 'Rahul Verma' } },
    { userName: 'Priya Nair', detail: { event: 'completed' } },
  ]);
});

test('N4: work that starts from a former assignee’s finished follow-up goes to the present one', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const customer = await priya.addCustomer();
  const [first, second] = [await priya.addFollowUp(customer), await priya.addFollowUp(customer)];
  await Promise.all([complete(priya, first), complete(priya, second)]);
  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id });
  expect(await rahul.item('POST', `/follow-ups/${first.id}/reopen`)).toMatchObject({ status: 'pending', assignedUserId: rahul.id });
  expect((await complete(rahul, second, { next: nextStep() })).next.assignedUserId).toBe(rahul.id);
});

test('N5: deactivating hands the work to the acting owner, or to whoever is named', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const customer = await priya.addCustomer();
  const followUp = await priya.addFollowUp(customer);
  const holders = async () => [await assigneeOf(owner, '/customers', customer), await assigneeOf(owner, '/follow-ups', followUp)];
  await expectInvalid(editUser(owner, priya, { active: false, handoverTo: priya.id }), 'handoverTo');
  await editUser(owner, priya, { active: false, handoverTo: rahul.id });
  expect(await holders()).toEqual([rahul.id, rahul.id]);
  await expectInvalid(editUser(owner, rahul, { active: false, handoverTo: priya.id }), 'handoverTo');
  await editUser(owner, rahul, { active: false });
  expect(await holders()).toEqual([owner.id, owner.id]);
});

test('N5: a handover alone leaves the user active, and a colleague’s customer’s follow-up goes to that colleague', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const own = await owner.addCustomer();
  const ownersFollowUp = await owner.addFollowUp(await priya.addCustomer(), { assignedUserId: owner.id });
  expect(await owner.item('POST', `/users/${owner.id}/handover`, { handoverTo: rahul.id })).toMatchObject({ active: true });
  expect(idsOf(await rahul.list('/customers'))).toEqual([own.id]);
  expect(await assigneeOf(owner, '/follow-ups', ownersFollowUp)).toBe(priya.id);
});

test('no write that races a deactivation leaves a customer with the leaver', async () => {
  const { owner, priya } = await api.openShop();
  const adding = () => Array.from({ length: 10 }, () => priya.addCustomer());
  await Promise.allSettled([...adding(), editUser(owner, priya, { active: false }), ...adding()]);
  expect(await owner.list('/customers', { assignedUserId: priya.id })).toEqual([]);
});

test('the last owner stays, even when two owners remove each other at once', async () => {
  const { owner } = await api.openShop();
  await expectRefused(editUser(owner, owner, { active: false }), 409, 'last_owner');
  await expectRefused(editUser(owner, owner, { role: 'sales' }), 409, 'last_owner');
  const partner = await hire(owner, 'Partner', uniqueEmail('partner'), 'owner');
  const tries = await Promise.allSettled([editUser(owner, partner, { active: false }), editUser(partner, owner, { active: false })]);
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('an owner who becomes a salesperson loses their links, their reach and their colleagues’ follow-ups', async () => {
  const { owner, priya } = await api.openShop();
  const partner = await hire(owner, 'Partner', uniqueEmail('partner'), 'owner');
  const { link } = await partner.call('POST', '/invites', { id: randomUUID(), email: uniqueEmail('friend'), role: 'owner' });
  const followUp = await partner.addFollowUp(await priya.addCustomer(), { assignedUserId: partner.id });
  const { epoch } = await partner.call('GET', '/sync');
  await editUser(owner, partner, { role: 'sales' });
  await expectInvalid(api.post('/auth/inspect-link', { token: tokenOf(link) }), 'token');
  expect(await assigneeOf(owner, '/follow-ups', followUp)).toBe(priya.id);
  expect(await partner.list('/customers')).toEqual([]);
  expect((await partner.call('GET', '/sync')).epoch).not.toBe(epoch);
});

test('R11: a push token is stored, and shown to its user alone', async () => {
  const { owner, priya } = await api.openShop();
  await priya.call('PATCH', '/me', { name: 'Priya N', pushToken: 'device-1', role: 'owner' });
  expect(await priya.item('GET', '/me')).toMatchObject({ name: 'Priya N', pushToken: 'device-1', role: 'sales' });
  expect(await owner.list('/users')).toContainEqual(expect.objectContaining({ name: 'Priya N', pushToken: null }));
});

test('“Send to owner” reaches the owner’s log once, and no colleague’s', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const note = { id: randomUUID(), text: 'Anita Rao, wants <b>grey</b>' };
  await priya.call('POST', '/activities/owner-note', note);
  await priya.call('POST', '/activities/owner-note', note);
  expect(await owner.list('/activities', { userId: priya.id })).toMatchObject([
    { detail: { event: 'sent_to_owner', note: note.text } },
    { detail: { event: 'created' } },
  ]);
  expect(await rahul.list('/activities')).toMatchObject([{ entityId: rahul.id, detail: { event: 'created' } }]);
});
