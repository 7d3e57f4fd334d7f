import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, choose, field, fill, heading, openCustomer, row, shown, startAddingCustomer } from './catalogueSteps';

test('S6: a walk-in is a name, a phone and Save, offline too', async ({ page, shop }) => {
  await startAddingCustomer(page, shop.priya);
  await expect(page.getByRole('radiogroup', { name: 'Assigned to' })).toHaveCount(0);
  await goOffline(page);
  await fill(page, { Name: 'Anita Rao', Phone: '098765 43210' });
  await button(page, 'Save').dblclick();
  await expect(heading(page, 'Anita Rao')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Anita Rao')).toContainText('Pending sync');
  await expectAccessible(page);

  await goOnline(page);
  await expect(row(page, 'Anita Rao')).not.toContainText('Pending sync');
  expect(await shop.owner.list('/customers')).toMatchObject([
    { phoneE164: '+919876543210', type: 'walk_in', assignedUserId: shop.priya.id },
  ]);
  await expect
    .poll(() => shop.owner.list('/follow-ups'))
    .toMatchObject([{ status: 'pending', channel: 'call', assignedUserId: shop.priya.id }]);
});

test('bad input names each field and loses nothing; an owner assigns the customer', async ({ page, shop }) => {
  await startAddingCustomer(page, shop.owner);
  await fill(page, { Phone: '98765 4321', 'E-mail': 'anita@', Notes: 'Wants <matt> & "large"' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Name is required',
    'Phone has too few digits',
    'E-mail must look like name@example.com',
  ]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await fill(page, { Name: 'Anita Rao', Phone: '98765 43210', 'E-mail': 'anita@example.com' });
  await choose(page, 'Architect');
  await choose(page, 'Rahul Verma');
  await page.getByRole('switch', { name: 'First follow-up' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Wants <matt> & "large"')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => shop.rahul.list('/customers')).toMatchObject([{ type: 'architect', email: 'anita@example.com' }]);
  expect(await shop.owner.list('/follow-ups')).toEqual([]);
});

test('a duplicate that only the server can see offers “Open existing”, which takes the follow-up along', async ({ page, shop }) => {
  await startAddingCustomer(page, shop.priya);
  await goOffline(page);
  const anita = await shop.priya.addCustomer({ name: 'Anita Rao', phone: '+91 98765 43210' });
  await fill(page, { Name: 'Mrs Rao', Phone: '9876543210' });
  await button(page, 'Save').click();
  await heading(page, 'Mrs Rao').waitFor();
  await goOnline(page);
  await button(page, /^Open existing/).click();
  await expect(heading(page, 'Anita Rao')).toBeVisible();
  await expect.poll(() => shop.owner.list('/follow-ups')).toMatchObject([{ customerId: anita.id }]);
  await button(page, 'Back').click();
  await expect(shown(page, '1 customer')).toBeVisible();
});

test('a colleague’s number says to ask the owner, without naming their customer, and can be fixed', async ({ page, shop }) => {
  await shop.rahul.addCustomer({ name: 'Vikram Joshi', phone: '9876543210' });
  await startAddingCustomer(page, shop.priya);
  await fill(page, { Name: 'Anita Rao', Phone: '9876543210' });
  await button(page, 'Save').click();
  await expect(shown(page, 'A colleague already has a customer with this phone number. Ask the owner.')).toBeVisible();
  await expect(page.getByText(/Vikram|Open existing/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /^Fix/).click();
  await fill(page, { Phone: '9876543211' });
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(heading(page, 'Anita Rao')).toBeVisible();
  await expect.poll(() => shop.priya.list('/follow-ups')).toHaveLength(1);
});

test('an edit refuses another’s number, sends only what changed, and reassigns (N4)', async ({ page, shop }) => {
  const anita = await shop.priya.addCustomer({ name: 'Anita Rao' });
  await shop.priya.addFollowUp(anita);
  await shop.rahul.addCustomer({ name: 'Vikram Joshi', phone: '9822011111' });
  await signIn(page, shop.owner);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Edit customer').click();
  await fill(page, { Phone: '+91 98220 11111' });
  await button(page, 'Save').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('alert')).toHaveText('Phone already belongs to Vikram Joshi');

  await shop.priya.item('PATCH', `/customers/${anita.id}`, { notes: 'Written meanwhile' });
  await fill(page, { Phone: anita.phone });
  await choose(page, 'Rahul Verma');
  await button(page, 'Save').click();
  await expect.poll(() => shop.rahul.list('/follow-ups')).toMatchObject([{ assignedUserId: shop.rahul.id }]);
  expect(await shop.rahul.item('GET', `/customers/${anita.id}`)).toMatchObject({ notes: 'Written meanwhile' });
});

test('the list is searched in any case, accent or spacing, and filtered by staff', async ({ page, shop }) => {
  await shop.priya.addCustomer({ name: 'José Núñez', phone: '9876543210' });
  await shop.rahul.addCustomer({ name: 'Vikram Joshi' });
  await signIn(page, shop.owner);
  await openTab(page, 'Customers');
  for (const search of ['JOSE nun', '098765-432']) {
    await expect(shown(page, '2 customers')).toBeVisible();
    await field(page, 'Search by name or phone').fill(search);
    await expect(row(page, 'Vikram Joshi')).toHaveCount(0);
    await expect(row(page, 'José Núñez')).toBeVisible();
    await button(page, 'Clear search').click();
  }
  await button(page, /^Staff/).click();
  await page.getByRole('dialog').getByText('Rahul Verma').click();
  await expect(row(page, 'Vikram Joshi')).toBeVisible();
  await expect(row(page, 'José Núñez')).toHaveCount(0);
});

test('N3: a customer with quotations is archived, not deleted, with an offer to cancel follow-ups', async ({ page, shop }) => {
  const anita = await shop.priya.addCustomer();
  await shop.priya.addFollowUp(anita);
  await shop.priya.addQuotation(anita, await shop.owner.addProduct());
  await signIn(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Delete').click();
  await expect(heading(page, 'Anita Rao cannot be deleted')).toBeVisible();
  await button(page.getByRole('alertdialog'), 'Archive').click();
  await button(page, 'Cancel follow-up').click();
  await expect.poll(() => shop.priya.list('/follow-ups')).toMatchObject([{ status: 'cancelled' }]);

  await button(page, 'Back').click();
  await expect(shown(page, 'No customer found')).toBeVisible();
  await choose(page, 'Archived');
  await row(page, 'Anita Rao').filter({ hasText: anita.phone }).click();
  await button(page, 'Restore').click();
  await expect.poll(() => shop.priya.item('GET', `/customers/${anita.id}`)).toMatchObject({ archived: false });
});

test('deleting a customer names what goes along', async ({ page, shop }) => {
  const anita = await shop.priya.addCustomer();
  await shop.priya.addFollowUp(anita);
  await shop.priya.addProject(anita, { name: 'Kitchen' });
  await signIn(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    /Their project “Kitchen” is deleted too. Their pending follow-up \(.+\) is deleted too/
  );
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(shown(page, 'No customers yet')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => shop.owner.list('/projects')).toEqual([]);
});

test('going back finds the list where it was left, with the edit showing', async ({ page, shop }) => {
  await Promise.all(Array.from({ length: 150 }, (_, index) => shop.priya.addCustomer({ name: `Customer ${index + 100}` })));
  await signIn(page, shop.priya);
  await openTab(page, 'Customers');
  await row(page, 'Customer 102').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row(page, 'Customer 230')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await row(page, 'Customer 230').click();
  await button(page, 'Edit customer').click();
  await fill(page, { Name: 'Customer 230 of Pune' });
  await button(page, 'Save').click();
  await heading(page, 'Customer 230 of Pune').waitFor();
  await button(page, 'Back').click();
  await expect(row(page, 'Customer 230 of Pune')).toBeInViewport();
});
