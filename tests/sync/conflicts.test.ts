// A patch carries the version that its form opened with. A colleague's change since then is a conflict, and the user's own is not.
import { randomUUID } from 'node:crypto';
import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';
import { complete, edit, inAnHour, nextStep, undo, walkIn } from './writes';

const backend = withShopServer();
const { priyaWithCustomer } = backend;

/** Gives the form's Save. */
function openForm(device: TestDevice, kind, { id }) {
  const { updatedAt } = device.localRecords[kind].get(id);
  return async fields => {
    await device.save(edit(kind, { id }, { ...fields, updatedAt }));
    await device.sync();
  };
}

async function replacedTexts(owner, { id }) {
  const { items } = await owner.call('GET', `/customers/${id}/timeline`);
  return items.flatMap(({ entity, detail }) => (entity === 'follow_up' ? [] : (detail.changes ?? []).map(({ from }) => from)));
}

test('a colleague’s note that syncs while the form is open is a conflict, and stays in the timeline', async () => {
  const { device, customer, owner } = await priyaWithCustomer();
  const save = openForm(device, 'customers', customer);
  await owner.call('PATCH', `/customers/${customer.id}`, { notes: 'Meera’s' });
  await device.sync();
  await save({ notes: 'Priya’s' });
  expect(device.notices).toMatchObject([{ about: 'conflict', subject: 'Anita Rao' }]);
  expect(await replacedTexts(owner, customer)).toEqual(['Meera’s']);
});

test.each([
  ['no one else', null, []],
  ['a colleague too', 'Meera’s', ['Meera’s']],
])('the user’s own edit syncs while the form is open, the app restarts, and %s has edited', async (_who, notes, replaced) => {
  const { device, customer, owner } = await priyaWithCustomer();
  await device.save(edit('customers', customer, { notes: 'First' }));
  const save = openForm(device, 'customers', customer);
  await device.sync();
  if (notes)
    await owner.call('PATCH', `/customers/${customer.id}`, { notes, updatedAt: device.localRecords.customers.get(customer.id).updatedAt });
  device.online = false;
  await save({ notes: 'Second' });
  await device.launch();
  await device.reconnect();
  expect(device.notices).toHaveLength(replaced.length);
  expect(await replacedTexts(owner, customer)).toEqual(replaced);
});

test('a colleague’s text is kept whichever queued edit replaces it, with one notice, and the user’s own is not', async () => {
  const { device, customer, owner } = await priyaWithCustomer();
  for (const fields of [{ notes: 'First' }, { notes: 'Second' }, { address: 'Priya’s road' }])
    await device.save(edit('customers', customer, fields));
  await owner.call('PATCH', `/customers/${customer.id}`, { notes: 'Meera’s note', address: 'Meera’s road' });
  await device.sync();
  expect(device.notices).toHaveLength(1);
  expect(await replacedTexts(owner, customer)).toEqual(['Meera’s road', 'Meera’s note']);
});

test.each([
  ['no one else', false],
  ['a colleague too', true],
])('own writes change a project and a follow-up as side effects, and %s has edited', async (_who, hasColleagueEdited) => {
  const { device, customer, followUp, owner, priya } = await priyaWithCustomer();
  const project = await priya.addProject(customer, { siteAddress: 'Old road' });
  const quotation = await priya.addQuotation(customer, await owner.addProduct(), { projectId: project.id });
  await device.sync();
  const [saveProject, saveFollowUp] = [openForm(device, 'projects', project), openForm(device, 'followUps', followUp)];
  if (hasColleagueEdited)
    await owner.call('PATCH', `/projects/${project.id}`, { siteAddress: 'Meera’s road', updatedAt: project.updatedAt });
  await device.userData.writeNow({ method: 'POST', path: `/quotations/${quotation.id}/share`, body: {} });
  device.online = false;
  await device.save(edit('quotations', quotation, { status: 'accepted' }), complete(followUp, { next: nextStep() }));
  await device.save(undo(followUp));
  await saveProject({ siteAddress: 'New road' });
  await saveFollowUp({ dueAt: inAnHour() });
  await device.launch();
  await device.reconnect();

  expect(device.notices.map(({ subject }) => subject)).toEqual(hasColleagueEdited ? ['Kitchen · Anita Rao'] : []);
  expect(await replacedTexts(owner, customer)).toEqual(hasColleagueEdited ? ['Meera’s road'] : []);
});

test('a form opened on an unsent record raises a conflict only once a colleague has changed it', async () => {
  const { device, owner } = await priyaWithCustomer();
  const [customer, followUp] = walkIn({ notes: 'First' });
  await device.save(customer, followUp);
  const [saveCustomer, saveFollowUp] = [openForm(device, 'customers', customer), openForm(device, 'followUps', followUp)];
  await device.sync();
  await owner.call('PATCH', `/follow-ups/${followUp.id}`, { purpose: 'Meera’s' });
  await saveCustomer({ notes: 'Second' });
  await saveFollowUp({ purpose: 'Priya’s' });
  expect(device.notices).toMatchObject([{ about: 'conflict', kind: 'followUps' }]);
});

test('an edit behind hundreds of other writes still knows its own record’s version', async () => {
  const { device, customer } = await priyaWithCustomer();
  await device.save(edit('customers', customer, { notes: 'First' }));
  const body = { customerId: customer.id, dueAt: inAnHour(), channel: 'call' };
  await device.save(...Array.from({ length: 220 }, () => ({ kind: 'followUps', action: 'create', id: randomUUID(), body })));
  await device.save(edit('customers', customer, { notes: 'Second' }));
  device.interfere = (call, send) => (JSON.stringify(call.body ?? '').includes('Second') ? Promise.reject(new TypeError()) : send());
  await device.sync();
  device.interfere = (_call, send) => send();
  await device.launch();
  await device.sync();
  expect([device.syncState.unsentCount, device.notices]).toEqual([0, []]);
});
