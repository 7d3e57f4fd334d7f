import { randomUUID } from 'node:crypto';
import { button, field, heading } from '../account/accountSteps';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { comeToFront, shown } from './syncSteps';

test('notices wait together until they are read, and a late move offers to schedule anew', async ({ page, shop }) => {
  const { owner, priya } = shop;
  const customer = await priya.addCustomer();
  const followUp = await priya.addFollowUp(customer, { dueAt: new Date() });
  await signIn(page, priya);
  await goOffline(page);
  await openTab(page, 'Follow-ups');
  await button(page, /^Move/).last().click();
  await button(page.getByRole('dialog'), /^Tomorrow/)
    .first()
    .click();
  await openTab(page, 'Customers');
  await button(page, /^Anita Rao/).click();
  await button(page, /^Edit/).first().click();
  await field(page, 'Name').fill('Anita S Rao');
  await button(page, 'Save').click();
  await owner.call('PATCH', `/customers/${customer.id}`, { name: 'Dr Anita Rao' });
  await owner.call('POST', `/follow-ups/${followUp.id}/complete`, {});
  await goOnline(page);
  await expect(button(page, '2 notices: Anita S Rao, Anita Rao')).toBeVisible();

  await page.reload();
  await button(page, /^2 notices/).click();
  await expect(shown(page, 'Someone else also changed Anita S Rao. Your changes were kept.')).toBeVisible();
  await expect(shown(page, 'The follow-up with Anita Rao is already completed, so your move was not made.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Schedule anew: Anita Rao').click();
  await button(page.getByRole('dialog'), /^(Save|Schedule)$/).click();
  await expect.poll(() => priya.list('/follow-ups', { status: 'pending' })).toHaveLength(1);
  await button(page, 'Open customer: Anita S Rao').click();
  await expect(heading(page, 'Anita S Rao')).toBeVisible();

  await owner.addCustomer({ name: 'Vikram Shah', assignedUserId: priya.id });
  await comeToFront(page);
  await expect(shown(page, 'Vikram Shah is now your customer.')).toBeVisible();
  await expectAccessible(page);
  await button(page.getByRole('status').filter({ hasText: 'Vikram Shah' }), 'Dismiss').click();
  await expect(shown(page, 'Vikram Shah is now your customer.')).toHaveCount(0);
});

test('N8: the owner reads what was sent to them', async ({ page, shop }) => {
  const { phone } = await shop.rahul.addCustomer({ name: 'Farah Khan' });
  await signIn(page, shop.owner);
  await shop.priya.call('POST', '/activities/owner-note', { id: randomUUID(), phone, text: 'New customer · Farah\nNotes: Wants marble' });
  await comeToFront(page);
  await button(page, 'Priya Nair sent you work for Farah Khan that could not be saved.').click();
  await expect(shown(page, /Notes: Wants marble/)).toBeVisible();
  await button(page, 'Dismiss: Farah Khan').click();
  await expect(shown(page, 'No notices')).toBeVisible();
});
