import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  expectCounts,
  expectOnServer,
  openCustomer,
  sheet,
  startMorning,
  tapsFor,
  withFollowUp,
  withSentQuotation,
} from './followUpScreens';

test('N1: an inquiry with no next step is listed, and schedules in 2 taps', async ({ page, shop }) => {
  await shop.priya.addCustomer({ name: 'Silent Shah' });
  await withFollowUp(shop.priya, 'Planned Patel', at(3));
  const { links } = await withSentQuotation(shop);
  await startMorning(page, shop.priya);
  await button(page, '2 inquiries have no next step').click();
  await expect(button(page, /^Schedule for/).first()).toHaveAccessibleName('Schedule for Anita Rao');
  await expectAccessible(page);
  const taps = await tapsFor(page, async () => {
    await button(page, 'Schedule for Anita Rao').tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(2);
  await expectOnServer(shop.priya, {}, [links, {}]);
  await button(page, 'Back').click();
  await expect(button(page, '1 inquiry has no next step')).toBeVisible();
});

test('N1: an owner’s rows say whose customer each is, and narrow to one person', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await shop.rahul.addCustomer({ name: 'Vikram Shah' });
  await startMorning(page, shop.owner);
  await button(page, '2 inquiries have no next step').click();
  await expect(button(page, /^Anita Rao/)).toContainText('Priya Nair’s customer');
  await button(page, 'Staff: All staff').click();
  await button(sheet(page), 'Rahul Verma').click();
  await expect(button(page, /^Schedule for/)).toHaveAccessibleName('Schedule for Vikram Shah');
});

test('N4: reassigning a customer takes their pending follow-ups along, and history keeps its names', async ({ page, newDevice, shop }) => {
  const { customer } = await withFollowUp(shop.priya, 'Anita Rao', at(0, '15:00'));
  const rahulsPhone = await newDevice();
  await Promise.all([startMorning(page, shop.priya), startMorning(rahulsPhone, shop.rahul)]);
  await expectCounts(page, 1, 0, 0);
  await shop.owner.item('PATCH', `/customers/${customer.id}`, { assignedUserId: shop.rahul.id });
  await Promise.all([page, rahulsPhone].map(phone => phone.clock.fastForward('01:05')));
  await expectCounts(page, 0, 0, 0);
  await expectCounts(rahulsPhone, 1, 0, 0);
  await openCustomer(rahulsPhone, 'Anita Rao');
  await expect(rahulsPhone.getByRole('list', { name: 'Timeline' })).toContainText(/Call scheduled for .*Priya Nair/);
});
