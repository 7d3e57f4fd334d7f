import { versionToRevise } from '../../services/queue/RefusedWriteActions';
import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';
import { complete, edit, nextStep, remove, undo, walkIn } from './writes';

jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));
// Loaded after the mock, which this file's transform does not hoist.
const { ownerNoteText } = jest.requireActual('../../screens/sync/describeWrite');

const backend = withShopServer();

/** Priya enters a walk-in offline, with a follow-up and a project, while someone else enters the same phone. */
async function duplicateFoundAtReplay(enteredBy: 'priya' | 'rahul') {
  const shop = await backend.openShop();
  const other = await shop.priya.addCustomer({ name: 'Vikram Shah' });
  const device = await TestDevice.of(shop.priya);
  device.online = false;
  const [duplicate, followUp] = walkIn({ notes: 'Wants Italian marble' });
  await device.save(duplicate, followUp);
  const projectId = await device.create('projects', { customerId: duplicate.id, name: 'Villa' });
  await device.save(complete(followUp, { outcome: 'Coming on Friday' }));
  await device.save(edit('customers', other, { notes: 'Unrelated' }));
  const existing = await shop[enteredBy].addCustomer({ name: 'Farah K', phone: '+919845012345', notes: 'Met at the expo' });
  await device.reconnect();
  return { ...shop, device, duplicate, followUp, projectId, existing, other };
}

test('a refused write leaves the lists, keeps its text over a restart, and holds back only what depends on it', async () => {
  const { device, duplicate, followUp, projectId, other, owner } = await duplicateFoundAtReplay('priya');
  await device.launch();
  await device.sync();

  const [{ refused, held }] = device.needsAttention;
  expect(refused).toMatchObject({ subject: 'Farah Khan', write: duplicate, refusal: { status: 409, answer: { code: 'duplicate_phone' } } });
  expect(held.map(({ write }) => write.id)).toEqual([followUp.id, projectId, followUp.id]);
  expect(device.syncState).toMatchObject({ attentionCount: 1, unsentCount: 4 });
  expect(device.localRecords.customers.has(duplicate.id)).toBe(false);
  expect(device.localRecords.followUps.size).toBe(0);
  expect(await owner.item('GET', `/customers/${other.id}`)).toMatchObject({ notes: 'Unrelated' });
});

test('Open existing gives the follow-up, the project and the notes to the existing customer', async () => {
  const { device, existing, owner } = await duplicateFoundAtReplay('priya');
  await device.refusedWriteActions.moveToExisting(device.needsAttention[0], existing.id);
  await device.sync();

  expect(device.syncState.unsentCount).toBe(0);
  expect(await owner.list('/follow-ups')).toMatchObject([{ customerId: existing.id, outcome: 'Coming on Friday' }]);
  expect(await owner.list('/projects')).toMatchObject([{ customerId: existing.id, name: 'Villa' }]);
  expect(await owner.item('GET', `/customers/${existing.id}`)).toMatchObject({
    name: 'Farah K',
    notes: 'Met at the expo\n\nWants Italian marble\n\nName: Farah Khan',
  });
});

test('Fix checks the new text as a save would, then releases what was held', async () => {
  const { device, duplicate, existing, owner } = await duplicateFoundAtReplay('priya');
  const [item] = device.needsAttention;
  await expect(device.refusedWriteActions.fix(item, { phone: 'none' })).rejects.toMatchObject({ field: 'phone' });
  await expect(device.refusedWriteActions.fix(item, { name: 'Farah' })).rejects.toMatchObject({ answer: { existingId: existing.id } });
  await device.refusedWriteActions.fix(item, { phone: '98450 54321' });
  await device.sync();

  expect(device.syncState.unsentCount).toBe(0);
  expect(await owner.item('GET', `/customers/${duplicate.id}`)).toMatchObject({ phone: '98450 54321', lastNote: 'Coming on Friday' });
});

test('Send to owner needs a connection, and logs the text once even if its answer is lost', async () => {
  const { device, owner } = await duplicateFoundAtReplay('rahul');
  const [item] = device.needsAttention;
  expect(item.refused.refusal.answer.existingId).toBeUndefined();
  device.interfere = (_call, send) => send().then(() => Promise.reject(new TypeError('Network request failed')));
  await expect(device.refusedWriteActions.sendToOwner(item, 'Wants Italian marble')).rejects.toMatchObject({ name: 'Unreachable' });
  expect(device.needsAttention).toHaveLength(1);

  device.interfere = (_call, send) => send();
  await device.refusedWriteActions.sendToOwner(item, 'Wants Italian marble');
  expect(device.syncState.unsentCount).toBe(0);
  const notes = (await owner.list('/activities')).filter(({ detail }) => detail.event === 'sent_to_owner');
  expect(notes).toMatchObject([{ userName: 'Priya Nair', detail: { note: 'Wants Italian marble' } }]);
});

test('Discard takes the held writes along, for good', async () => {
  const { device } = await duplicateFoundAtReplay('priya');
  await device.refusedWriteActions.discard(device.needsAttention[0]);
  expect(device.stored.storage.text).not.toContain('Coming on Friday');
});

test('a note for a customer who was reassigned meanwhile waits, with its undo, and goes by itself once they are back', async () => {
  const { owner, priya, rahul } = await backend.openShop();
  const customer = await priya.addCustomer();
  const followUp = await priya.addFollowUp(customer);
  const device = await TestDevice.of(priya);
  const assign = ({ id }) => owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: id });
  await assign(rahul);
  await device.save(complete(followUp, { outcome: 'Chose the grey' }), undo(followUp));
  await device.sync();
  expect(device.localRecords.customers.size).toBe(0);
  expect(device.needsAttention).toMatchObject([
    { refused: { subject: 'Anita Rao', refusal: { status: 404 } }, held: [{ write: { action: 'reopen' } }] },
  ]);

  await assign(priya);
  await device.sync();
  const { items } = await owner.call('GET', `/customers/${customer.id}/timeline`);
  expect(items.slice(0, 2).map(({ detail }) => detail.note ?? detail.event)).toEqual(['reopened', 'Chose the grey']);
});

test('Open existing fills the empty fields, and adds the rest of what was typed to the notes', async () => {
  const { device, priya } = await backend.priyaWithCustomer();
  const [duplicate] = walkIn({ email: 'farah@example.com', address: '4 Lake Road', type: 'architect' });
  await device.save(duplicate, edit('customers', duplicate, { source: 'Referral', notes: 'Wants marble' }));
  const existing = await priya.addCustomer({ name: 'Farah Khan', phone: '9845012345', address: '12 MG Road' });
  await device.sync();
  await device.refusedWriteActions.moveToExisting(device.needsAttention[0], existing.id);
  await device.sync();

  expect(await priya.item('GET', `/customers/${existing.id}`)).toMatchObject({
    email: 'farah@example.com',
    address: '12 MG Road',
    source: 'Referral',
    type: 'architect',
    notes: 'Wants marble\n\nAddress: 4 Lake Road',
  });
  expect(device.notices).toEqual([]);
});

test('Open existing says so, and keeps everything, when the notes would not fit', async () => {
  const { device, existing, owner } = await duplicateFoundAtReplay('priya');
  await owner.call('PATCH', `/customers/${existing.id}`, { notes: 'n'.repeat(9_990) });
  await device.sync();
  await expect(device.refusedWriteActions.moveToExisting(device.needsAttention[0], existing.id)).rejects.toThrow('Shorten Farah K’s notes');
  expect(device.syncState.unsentCount).toBe(4);
});

test('N8: Send to owner carries all that was typed, as it was typed, and the promised call reminds the owner', async () => {
  const { device, owner, rahul } = await backend.priyaWithCustomer();
  const owners = await TestDevice.of(owner);
  const [duplicate, call] = walkIn({ type: 'architect' });
  await device.save(duplicate, call);
  const areas = [{ label: 'Hall', surface: 'floor', lengthM: '3.2004', widthM: '2.4384' }];
  await device.create('projects', { customerId: duplicate.id, name: 'Villa', areas });
  const existing = await rahul.addCustomer({ name: 'Farah K', phone: '9845012345' });
  await device.sync();
  const text = ownerNoteText(device.needsAttention[0], device.localRecords);
  expect(text).toContain('Type: Architect');
  expect(text).toContain(`Hall · Floor · 10'6" × 8' · 84 sq ft`);
  await device.refusedWriteActions.sendToOwner(device.needsAttention[0], text);

  await owners.sync();
  expect(owners.notices).toMatchObject([{ about: 'ownerNote', subject: 'Farah K', userName: 'Priya Nair', text }]);
  const promised = owners.localRecords.followUps.all.filter(({ customerId }) => customerId === existing.id);
  expect(promised).toMatchObject([{ assignedUserId: owner.id, dueAt: call.body.dueAt, ownerNote: text }]);
  await device.sync();
  expect(device.stored.storage.text).not.toContain(existing.id);
});

test('N8: a completion saved just after its customer has left the device still has their name and phone', async () => {
  const { device, customer, followUp, owner, rahul } = await backend.priyaWithCustomer();
  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id });
  await device.sync();
  const next = nextStep();
  await device.save(complete(followUp, { outcome: 'Chose the grey', next }));
  await device.sync();

  const [item] = device.needsAttention;
  const text = ownerNoteText(item, device.localRecords);
  expect(text).toMatch(new RegExp(`^Completed follow-up · Anita Rao · ${customer.phone}\nNote: Chose the grey`));
  await device.refusedWriteActions.sendToOwner(item, text);
  expect(await owner.list('/follow-ups', { assignedUserId: owner.id })).toMatchObject([{ customerId: customer.id, dueAt: next.dueAt }]);
});

test('a card stops saying Ask the owner once the owner has handed the customer over', async () => {
  const { device, existing, owner, priya } = await duplicateFoundAtReplay('rahul');
  await owner.call('PATCH', `/customers/${existing.id}`, { assignedUserId: priya.id });
  await device.sync();
  expect(device.needsAttention).toMatchObject([{ refused: { refusal: { answer: { existingId: existing.id } } } }]);

  await priya.call('DELETE', `/customers/${existing.id}`);
  await device.sync();
  expect(device.syncState.unsentCount).toBe(0);
});

test.each([
  ['corrected', customer => edit('customers', customer, { phone: '98450 54321' }), [{ phone: '98450 54321', lastNote: 'Called' }]],
  ['deleted', customer => remove('customers', customer), []],
])('a duplicate that was already %s offline needs no attention', async (_name, laterSave, expected) => {
  const { priya, rahul } = await backend.openShop();
  const device = await TestDevice.of(priya);
  const [customer, followUp] = walkIn();
  await device.save(customer, followUp, complete(followUp, { outcome: 'Called' }));
  await device.save(laterSave(customer));
  await rahul.addCustomer({ phone: '98450 12345' });
  await device.sync();
  expect(device.syncState.unsentCount).toBe(0);
  expect(await priya.list('/customers')).toMatchObject(expected);
});

test('a corrected phone that is a duplicate too can be fixed for good', async () => {
  const { priya, rahul } = await backend.openShop();
  const device = await TestDevice.of(priya);
  const [customer] = walkIn();
  await device.save(customer, edit('customers', customer, { phone: '98450 54321' }));
  for (const phone of ['98450 12345', '98450 54321']) await rahul.addCustomer({ phone });
  await device.sync();
  await device.refusedWriteActions.fix(device.needsAttention[0], { phone: '98450 99999' });
  await device.sync();
  expect([device.syncState.unsentCount, await priya.list('/customers')]).toMatchObject([0, [{ phone: '98450 99999' }]]);
});

test('fixing a refused phone does not bring back notes that were edited again since', async () => {
  const { device, customer, rahul } = await backend.priyaWithCustomer();
  const { phone } = await rahul.addCustomer();
  await device.save(edit('customers', customer, { phone, notes: 'Older' }));
  await device.save(edit('customers', customer, { notes: 'Newer' }));
  await device.sync();
  await device.refusedWriteActions.fix(device.needsAttention[0], { phone: '98450 54321' });
  await device.sync();
  expect(device.localRecords.customers.get(customer.id)).toMatchObject({ phone: '98450 54321', notes: 'Newer' });
  expect(device.notices).toEqual([]);
});

test.each([
  ['shared', false],
  ['shared and revised', true],
])('edits of a draft that was %s elsewhere are kept as its revision', async (_name, isRevised) => {
  const { device, customer, owner, priya } = await backend.priyaWithCustomer();
  const product = await owner.addProduct();
  const draft = await priya.addQuotation(customer, product);
  await device.sync();
  await device.save(edit('quotations', draft, { lines: [{ id: draft.lines[0].id, productId: product.id, boxes: 20 }] }));
  await device.save(edit('quotations', draft, { discountPercent: '10' }));
  await owner.share(draft);
  if (isRevised) await owner.call('POST', `/quotations/${draft.id}/revise`, {});
  await device.sync();
  expect(device.needsAttention).toHaveLength(1);

  const [item] = device.needsAttention;
  const id = await device.refusedWriteActions.keepAsRevision(item, versionToRevise(item, device.localRecords));
  await device.sync();
  expect(await owner.item('GET', `/quotations/${id}`)).toMatchObject({ version: 2, status: 'draft', total: '21240.00' });
  expect(await owner.item('GET', `/quotations/${draft.id}`)).toMatchObject({ status: 'superseded', total: '18880.00' });
  expect([device.syncState.unsentCount, device.notices.length]).toEqual([0, isRevised ? 1 : 0]);
});
