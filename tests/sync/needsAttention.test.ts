import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';
import { complete, edit, undo, walkIn } from './writes';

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

  const [{ refused, held }] = device.stuck;
  expect(refused).toMatchObject({ subject: 'Farah Khan', write: duplicate, refusal: { status: 409, answer: { code: 'duplicate_phone' } } });
  expect(held.map(({ write }) => write.id)).toEqual([followUp.id, projectId, followUp.id]);
  expect(device.facts).toMatchObject({ attentionCount: 1, unsentCount: 4 });
  expect(device.localRecords.customers.has(duplicate.id)).toBe(false);
  expect(device.localRecords.followUps.size).toBe(0);
  expect(await owner.item('GET', `/customers/${other.id}`)).toMatchObject({ notes: 'Unrelated' });
});

test('Open existing gives the follow-up, the project and the notes to the existing customer', async () => {
  const { device, existing, owner } = await duplicateFoundAtReplay('priya');
  await device.refusedWrites.moveToExisting(device.stuck[0], existing.id);
  await device.sync();

  expect(device.facts.unsentCount).toBe(0);
  expect(await owner.list('/follow-ups')).toMatchObject([{ customerId: existing.id, outcome: 'Coming on Friday' }]);
  expect(await owner.list('/projects')).toMatchObject([{ customerId: existing.id, name: 'Villa' }]);
  expect(await owner.item('GET', `/customers/${existing.id}`)).toMatchObject({
    name: 'Farah K',
    notes: 'Met at the expo\n\nWants Italian marble',
  });
});

test('Fix checks the new text as a save would, then releases what was held', async () => {
  const { device, duplicate, existing, owner } = await duplicateFoundAtReplay('priya');
  const [stuck] = device.stuck;
  await expect(device.refusedWrites.fix(stuck, { phone: 'none' })).rejects.toMatchObject({ field: 'phone' });
  await expect(device.refusedWrites.fix(stuck, { name: 'Farah' })).rejects.toMatchObject({ answer: { existingId: existing.id } });
  await device.refusedWrites.fix(stuck, { phone: '98450 54321' });
  await device.sync();

  expect(device.facts.unsentCount).toBe(0);
  expect(await owner.item('GET', `/customers/${duplicate.id}`)).toMatchObject({ phone: '98450 54321', lastNote: 'Coming on Friday' });
});

test('Send to owner needs a connection, and logs the text once even if its answer is lost', async () => {
  const { device, owner } = await duplicateFoundAtReplay('rahul');
  const [stuck] = device.stuck;
  expect(stuck.refused.refusal.answer.existingId).toBeUndefined();
  device.interfere = (_call, send) => send().then(() => Promise.reject(new TypeError('Network request failed')));
  await expect(device.refusedWrites.sendToOwner(stuck, 'Wants Italian marble')).rejects.toMatchObject({ name: 'Unreachable' });
  expect(device.stuck).toHaveLength(1);

  device.interfere = (_call, send) => send();
  await device.refusedWrites.sendToOwner(stuck, 'Wants Italian marble');
  expect(device.facts.unsentCount).toBe(0);
  const notes = (await owner.list('/activities')).filter(({ detail }) => detail.event === 'sent_to_owner');
  expect(notes).toMatchObject([{ userName: 'Priya Nair', detail: { note: 'Wants Italian marble' } }]);
});

test('Discard takes the held writes along, for good', async () => {
  const { device } = await duplicateFoundAtReplay('priya');
  await device.refusedWrites.discard(device.stuck[0]);
  expect(device.hardware.storage.text).not.toContain('Coming on Friday');
});

test('a note for a customer who was reassigned meanwhile waits, with its undo, and Retry sends it once they are back', async () => {
  const { owner, priya, rahul } = await backend.openShop();
  const customer = await priya.addCustomer();
  const followUp = await priya.addFollowUp(customer);
  const device = await TestDevice.of(priya);
  const assign = ({ id }) => owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: id });
  await assign(rahul);
  await device.save(complete(followUp, { outcome: 'Chose the grey' }), undo(followUp));
  await device.sync();
  expect(device.localRecords.customers.size).toBe(0);
  expect(device.stuck).toMatchObject([
    { refused: { subject: 'Anita Rao', refusal: { status: 404 } }, held: [{ write: { action: 'reopen' } }] },
  ]);

  await assign(priya);
  await device.refusedWrites.retry(device.stuck[0]);
  await device.sync();
  const { items } = await owner.call('GET', `/customers/${customer.id}/timeline`);
  expect(items.slice(0, 2).map(({ detail }) => detail.note ?? detail.event)).toEqual(['reopened', 'Chose the grey']);
});
