import { noticeText, offersSchedule } from '../../screens/sync/noticeText';
import { planText } from '../../utils/followUpText';
import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';
import { complete, edit, inAnHour, nextStep, undo } from './writes';

const { priyaWithCustomer } = withShopServer();
const texts = (device: TestDevice): string[] => device.notices.map(notice => noticeText(notice, device.localRecords.staff));

test('C7: a conflict and a visit that was not made are both told, over restarts, until each is dismissed', async () => {
  const { device, customer, followUp, owner } = await priyaWithCustomer();
  const [visit, theirs] = [nextStep({ channel: 'visit' }), nextStep()];
  await device.save(edit('customers', customer, { notes: 'Priya’s' }), complete(followUp, { next: visit }));
  await owner.call('PATCH', `/customers/${customer.id}`, { notes: 'Meera’s' });
  await owner.call('POST', `/follow-ups/${followUp.id}/complete`, { next: theirs });
  await owner.call('POST', `/follow-ups/${theirs.id}/complete`, {});
  await device.sync();
  await device.launch();
  await device.sync();

  const notMade = `The follow-up with Anita Rao was also completed elsewhere. Both notes are in the timeline. Your next step (${planText(visit)}) was not made, because an earlier one had already been worked on.`;
  expect(texts(device)).toEqual(['Someone else also changed Anita Rao. Your changes were kept.', notMade]);
  device.userData.notices.dismiss([device.notices[0]]);
  await device.sync();
  await device.launch();
  expect(texts(device)).toEqual([notMade]);
});

test('C7: the person whose next step was replaced is told, until an undo brings it back', async () => {
  const { device, followUp, owner } = await priyaWithCustomer();
  const visit = nextStep({ channel: 'visit' });
  const owners = await TestDevice.of(owner);
  await owners.save(complete(followUp, { next: nextStep({ assignedUserId: owner.id }) }));
  await device.save(complete(followUp, { next: visit }));
  await device.sync();
  await owners.sync();
  await device.sync();
  expect(texts(device)).toEqual([
    `Meera Shah also completed the follow-up with Anita Rao, and their next step replaced yours (${planText(visit)}).`,
  ]);
  expect(texts(owners)).toEqual([expect.stringContaining('replaced the earlier one')]);

  await owners.save(undo(followUp));
  await owners.sync();
  await device.sync();
  expect(texts(device)).toEqual([]);
  expect(owners.notices).toMatchObject([{ about: 'undo' }]);
});

test.each([
  ['complete', 'The follow-up with Anita Rao is already completed, so your move was not made.'],
  ['cancel', 'The follow-up with Anita Rao is cancelled, so your move was not made.'],
])('C7: a move that arrives after someone’s %s says so, and offers to schedule anew', async (action, text) => {
  const { device, followUp, owner } = await priyaWithCustomer();
  await device.save(edit('followUps', followUp, { dueAt: inAnHour() }));
  await owner.call('POST', `/follow-ups/${followUp.id}/${action}`, {});
  await device.sync();
  expect([texts(device), device.notices.map(offersSchedule)]).toEqual([[text], [true]]);
});

test('a late move’s notice stops offering a second follow-up once the first is pending again', async () => {
  const { device, followUp, owner } = await priyaWithCustomer();
  await device.save(edit('followUps', followUp, { dueAt: inAnHour() }));
  await owner.call('POST', `/follow-ups/${followUp.id}/complete`, {});
  await device.sync();
  await owner.call('POST', `/follow-ups/${followUp.id}/reopen`, {});
  await device.sync();
  expect([texts(device), device.notices.map(offersSchedule)]).toEqual([[expect.stringContaining('It is pending again')], [false]]);
});

test('completing a follow-up that was cancelled elsewhere does not claim a second note', async () => {
  const { device, followUp, owner } = await priyaWithCustomer();
  await device.save(complete(followUp, { outcome: 'Called anyway' }));
  await owner.call('POST', `/follow-ups/${followUp.id}/cancel`, {});
  await device.sync();
  expect(texts(device)).toEqual(['The follow-up with Anita Rao had been cancelled elsewhere. Your outcome was saved all the same.']);
});

test('R11: news of a customer goes when the customer has gone again', async () => {
  const { device, owner, priya, rahul } = await priyaWithCustomer();
  const { id } = await owner.addCustomer({ name: 'Vikram Shah', assignedUserId: priya.id });
  await device.sync();
  expect(texts(device)).toEqual(['Vikram Shah is now your customer.']);
  await owner.call('PATCH', `/customers/${id}`, { assignedUserId: rahul.id });
  await device.sync();
  expect(texts(device)).toEqual([]);
});

test('R11: a customer whom the user first entered is announced on coming back to them', async () => {
  const { device, customer, owner, priya, rahul } = await priyaWithCustomer();
  for (const { id } of [rahul, priya]) {
    await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: id });
    await device.sync();
  }
  expect(texts(device)).toEqual(['Anita Rao is now your customer.']);
});

test('a kill at any point of a sync loses no notice and doubles none', async () => {
  const { device, customer, owner, priya } = await priyaWithCustomer();
  for (let operations = 0, survived = false; !survived; operations++) {
    const followUp = await priya.addFollowUp(customer);
    await device.sync();
    await device.save(complete(followUp));
    await owner.call('POST', `/follow-ups/${followUp.id}/complete`, {});
    device.operationsUntilKill = operations;
    await device.sync();
    survived = device.isRunning;
    await device.launch();
    await device.sync();
    expect(device.notices).toHaveLength(operations + 1);
  }
});
