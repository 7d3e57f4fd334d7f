// Writes that arrive after their records have changed.
import { randomUUID } from 'node:crypto';
import { complete, DAY, expectInvalid, expectRefused, HOUR, idsOf, MINUTE, nextStep, START, withApi } from './harness';

const api = withApi();
let owner, priya, rahul, customer, tile;

beforeEach(async () => {
  ({ owner, priya, rahul } = await api.openShop());
  [customer, tile] = [await priya.addCustomer({ phone: '98450 12345', notes: 'Likes grey' }), await owner.addProduct()];
});

const read = (path, { id }) => owner.item('GET', `${path}/${id}`);
const patch = (person, path, { id }, body) => person.call('PATCH', `${path}/${id}`, body);
const undo = (person, { id }, completedAt) => person.call('POST', `/follow-ups/${id}/reopen`, { completedAt });
const pending = () => owner.list('/follow-ups', { status: 'pending' });
const timeline = async () => (await owner.call('GET', `/customers/${customer.id}/timeline`)).items.map(({ detail }) => detail);
const call = (fields = {}) => priya.addFollowUp(customer, { dueAt: api.fromNow(HOUR), ...fields });
const syncedAt = async person => (await person.call('GET', '/sync')).syncedAt;
const noticesSince = async (person, updatedSince) => (await person.call('GET', `/sync?updatedSince=${updatedSince}`)).notices;

describe('judged by when it was done', () => {
  test('a quotation accepted on its last day is accepted on that day, however late it arrives', async () => {
    const sent = await priya.share(await priya.addQuotation(customer, tile, { validUntil: '2027-03-31' }));
    api.setTime('2027-04-01T04:00:00Z');
    await expectRefused(patch(priya, '/quotations', sent, { status: 'accepted' }), 409, 'wrong_status');
    await expectRefused(patch(priya, '/quotations', sent, { status: 'accepted', decidedAt: '2027-03-31T18:30:00Z' }), 409, 'wrong_status');
    const decidedAt = '2027-03-31T18:29:00.000Z';
    expect((await patch(priya, '/quotations', sent, { status: 'accepted', decidedAt })).item).toMatchObject({ acceptedAt: decidedAt });
  });

  test('a write’s own time is kept between the record’s last state and now', async () => {
    const [sent, followUp] = [await priya.share(await priya.addQuotation(customer, tile)), await call()];
    api.pass(DAY);
    expect((await patch(priya, '/quotations', sent, { status: 'accepted', decidedAt: '2020-01-01T00:00:00Z' })).item.acceptedAt).toBe(
      sent.sentAt
    );
    expect((await complete(priya, followUp, { completedAt: '2020-01-01T00:00:00Z' })).item.completedAt).toBe(START);
  });

  test('one scheduled and done offline keeps both times', async () => {
    api.pass(DAY);
    const followUp = await call({ scheduledAt: api.fromNow(-5 * HOUR) });
    const completedAt = api.fromNow(-4 * HOUR);
    expect((await complete(priya, followUp, { completedAt })).item).toMatchObject({ completedAt });
  });

  test('a move made in time is no miss, and one made after is, once', async () => {
    const [inTime, late] = [await call(), await call()];
    api.pass(DAY);
    const dueAt = api.fromNow(HOUR);
    expect((await patch(priya, '/follow-ups', inTime, { dueAt, movedAt: START })).item).toMatchObject({ missed: null, moveCount: 1 });
    await patch(priya, '/follow-ups', late, { dueAt });
    api.pass(DAY);
    expect((await patch(priya, '/follow-ups', late, { dueAt: api.fromNow(HOUR) })).item).toMatchObject({
      missed: { dueAt: late.dueAt, userId: priya.id },
      moveCount: 2,
    });
  });

  test('an undone move, or one within the day, does not count as put off', async () => {
    const followUp = await call();
    expect((await patch(priya, '/follow-ups', followUp, { dueAt: api.fromNow(3 * HOUR) })).item.moveCount).toBe(0);
    await patch(priya, '/follow-ups', followUp, { dueAt: api.fromNow(DAY) });
    expect((await patch(priya, '/follow-ups', followUp, { dueAt: followUp.dueAt, undoesMove: true })).item.moveCount).toBe(0);
  });
});

describe('stored if there is a right way to store it', () => {
  test('a draft and a project keep a product that was deleted, which comes back inactive', async () => {
    const other = await owner.addProduct();
    for (const { id } of [tile, other]) await owner.call('DELETE', `/products/${id}`);
    const lines = [{ productId: tile.id, boxes: 2 }];
    expect(await priya.call('POST', '/quotations', { id: randomUUID(), customerId: customer.id, lines })).toMatchObject({
      item: { subtotal: '2000.00', lines: [{ name: tile.name }] },
      remarks: ['product_restored'],
    });
    expect(await priya.addProject(customer, { productIds: [other.id] })).toMatchObject({ productIds: [other.id] });
    expect(await priya.list('/products')).toMatchObject([{ active: false }, { active: false }]);
  });

  test('another business’s deleted product, or a link that never existed, is still unknown', async () => {
    const stranger = (await api.openShop()).owner;
    const [product, project] = [await stranger.addProduct(), await stranger.addProject(await stranger.addCustomer())];
    await stranger.call('DELETE', `/products/${product.id}`);
    await stranger.call('DELETE', `/projects/${project.id}`);
    await expectRefused(priya.addQuotation(customer, product), 404, 'not_found');
    await expectRefused(call({ projectId: project.id }), 404, 'not_found');
  });

  test('a follow-up and a draft outlive their deleted project', async () => {
    const { id: projectId } = await priya.addProject(customer);
    await owner.call('DELETE', `/projects/${projectId}`);
    expect([await call({ projectId }), await priya.addQuotation(customer, tile, { projectId })]).toMatchObject([
      { projectId: null },
      { projectId: null },
    ]);
  });

  test('a follow-up for the customer’s former assignee goes to the present one, and one for someone deactivated to the owner', async () => {
    await patch(owner, '/customers', customer, { assignedUserId: rahul.id });
    expect(await owner.addFollowUp(customer, { assignedUserId: priya.id })).toMatchObject({ assignedUserId: rahul.id });
    await patch(owner, '/users', priya, { active: false });
    expect(await owner.addFollowUp(customer, { assignedUserId: priya.id })).toMatchObject({ assignedUserId: owner.id });
  });
});

describe('nothing typed is lost', () => {
  test('text that a late edit replaces unseen stays in the timeline', async () => {
    await patch(owner, '/customers', customer, { notes: 'Budget 2 lakh', updatedAt: customer.updatedAt });
    expect(await timeline()).toEqual([]);
    expect(await patch(priya, '/customers', customer, { notes: 'Wants matt', updatedAt: customer.updatedAt })).toMatchObject({
      conflict: true,
    });
    expect(await timeline()).toMatchObject([{ changes: [{ field: 'notes', from: 'Budget 2 lakh', to: 'Wants matt' }] }]);
  });

  test('C7: a move or a cancellation after a completion changes nothing, and its words stay in the timeline', async () => {
    const { item: done } = await complete(owner, await call());
    const tooLate = { item: done, conflict: true, remarks: ['not_applied'] };
    expect(await patch(priya, '/follow-ups', done, { dueAt: api.fromNow(DAY), purpose: 'Ask about grout' })).toEqual(tooLate);
    expect(await priya.call('POST', `/follow-ups/${done.id}/cancel`, { reason: 'Moved away', cancelledAt: START })).toEqual(tooLate);
    expect((await timeline()).slice(0, 2)).toMatchObject([
      { notApplied: true, note: 'Moved away' },
      { notApplied: true, changes: [{ field: 'dueAt' }, { field: 'purpose', to: 'Ask about grout' }] },
    ]);
  });

  test('S7: an edit that changes nothing records nothing', async () => {
    const followUp = await call();
    expect((await patch(priya, '/follow-ups', followUp, { dueAt: followUp.dueAt, purpose: '', projectId: null })).item).toEqual(followUp);
    expect(await timeline()).toHaveLength(1);
  });

  test.each(['before', 'after'])('C5: an undo leaves standing a colleague’s completion that arrived %s it, with its visit', async order => {
    const followUp = await call();
    api.pass(HOUR);
    const [hers, visit] = [{ result: 'ordered', completedAt: api.fromNow(DAY), next: nextStep() }, nextStep({ channel: 'visit' })];
    const since = await syncedAt(owner);
    const completions = [
      () => complete(owner, followUp, { result: 'will_visit', outcome: 'Saturday', next: visit }),
      () => complete(priya, followUp, hers),
    ];
    for (const send of order === 'before' ? completions : completions.reverse()) {
      await send();
      api.pass(MINUTE);
    }
    for (let repeat = 0; repeat < 2; repeat++) await undo(priya, followUp, hers.completedAt);

    expect(await read('/follow-ups', followUp)).toMatchObject({
      status: 'done',
      result: 'will_visit',
      outcome: 'Saturday',
      completedBy: owner.id,
    });
    expect(await pending()).toMatchObject([visit]);
    expect(await read('/customers', customer)).toMatchObject({ lastResult: 'will_visit', lastNote: 'Saturday', openInquiry: true });
    expect(await noticesSince(owner, since)).toEqual([]);
  });

  test('C5: a named undo that comes after its successor was done changes nothing, and is not refused', async () => {
    const { item, next } = await complete(priya, await call(), { next: nextStep() });
    await complete(owner, next);
    expect(await undo(priya, item, item.completedAt)).toEqual({ item, conflict: true, remarks: ['not_applied'] });
  });

  test('C5: undoing the completion of a cancelled follow-up leaves it cancelled', async () => {
    const followUp = await call();
    await owner.call('DELETE', `/follow-ups/${followUp.id}`);
    const { item } = await complete(priya, followUp);
    expect((await undo(priya, item, item.completedAt)).item.status).toBe('cancelled');
  });

  test('C7: the person whose next step was replaced is told at their next sync, and no one else', async () => {
    const followUp = await call();
    const { next } = await complete(priya, followUp, { next: nextStep() });
    const since = await syncedAt(priya);
    await complete(owner, followUp, { next: nextStep() });
    expect(await noticesSince(priya, since)).toMatchObject([
      { entityId: next.id, detail: { withdrawnBy: 'completion', label: 'Anita Rao' } },
    ]);
    expect([await noticesSince(owner, since), await noticesSince(rahul, since)]).toEqual([[], []]);
  });

  test('C10: a note is corrected by its author or an owner, and the earlier words are kept', async () => {
    const { item: hers } = await complete(priya, await call(), { outcome: 'Husbnad decides' });
    api.pass(MINUTE);
    const { item: owners } = await complete(owner, await call(), { result: 'no_answer' });
    expect(await patch(priya, '/follow-ups', hers, { outcome: 'Husband decides' })).toMatchObject({
      conflict: false,
      item: { outcome: 'Husband decides' },
    });
    expect((await timeline())[0]).toMatchObject({
      completedAt: hers.completedAt,
      changes: [{ from: 'Husbnad decides', to: 'Husband decides' }],
    });
    expect(await read('/customers', customer)).toMatchObject({
      lastResult: 'no_answer',
      lastNote: 'Husband decides',
      lastNoteAt: hers.completedAt,
    });
    await expectRefused(patch(priya, '/follow-ups', owners, { outcome: 'Mine now' }), 403, 'forbidden');
    await patch(owner, '/follow-ups', hers, { outcome: null });
    expect(await read('/customers', customer)).toMatchObject({ lastNote: null });
  });

  test('a share is refused if the draft has changed since the preview', async () => {
    const draft = await priya.addQuotation(customer, tile);
    await patch(owner, '/quotations', draft, { hideNames: true });
    await expectRefused(
      priya.call('POST', `/quotations/${draft.id}/share`, { hideNames: false, updatedAt: draft.updatedAt }),
      409,
      'changed'
    );
    expect(await read('/quotations', draft)).toMatchObject({ status: 'draft', hideNames: true });
  });
});

describe('N8: Send to owner', () => {
  const send = fields => rahul.call('POST', '/activities/owner-note', { id: randomUUID(), text: 'Wants marble', ...fields });

  test.each(['phone', 'customerId'])('named by %s, gives the owner a follow-up that shows the text, once', async field => {
    const since = await syncedAt(owner);
    const note = { id: randomUUID(), dueAt: api.fromNow(DAY), [field]: field === 'phone' ? '+91 98450-12345' : customer.id };
    expect(await send(note)).toEqual(await send(note));
    expect(await pending()).toMatchObject([
      { customerId: customer.id, assignedUserId: owner.id, dueAt: note.dueAt, ownerNote: 'Wants marble' },
    ]);
    expect(await noticesSince(owner, since)).toMatchObject([{ userName: 'Rahul Verma', detail: { note: 'Wants marble' } }]);
    expect(await noticesSince(priya, since)).toEqual([]);
  });

  test('tells the sender nothing of whether the customer exists', async () => {
    const answers = [await send({ phone: '98450 12345' }), await send({ phone: '98450 99999' }), await send({ customerId: randomUUID() })];
    const shapes = answers.map(({ item: { id: _id, entityId: _entityId, at: _at, ...item }, ...rest }) => ({ item, ...rest }));
    expect(shapes).toEqual([shapes[0], shapes[0], shapes[0]]);
    expect(idsOf(await rahul.list('/activities')).slice(0, 3)).toEqual(idsOf(answers.map(({ item }) => item)).reverse());
    expect(await rahul.list('/follow-ups')).toEqual([]);
  });
});

test('L11: a second number is checked, searched and not unique', async () => {
  await expectInvalid(patch(priya, '/customers', customer, { otherPhone: '12' }), 'otherPhone');
  const other = await priya.addCustomer({ name: 'Manoj', phone: '98860 55555' });
  await patch(priya, '/customers', customer, { otherPhone: '098860 55555', otherPhoneName: 'Husband' });
  expect(idsOf(await priya.list('/customers', { search: '98860 55555' }))).toEqual(idsOf([customer, other]));
  expect((await patch(priya, '/customers', customer, { otherPhone: '' })).item).toMatchObject({ otherPhone: null, otherPhoneE164: null });
});
