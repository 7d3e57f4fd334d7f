import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, field, fill, heading, openCustomer, startAddingCustomer } from './catalogueSteps';

test('S6, L11: two labelled numbers become the phone and the second number, and Looking for the purpose', async ({ page, shop }) => {
  await startAddingCustomer(page, shop.priya);
  await fill(page, { Name: 'Anita Rao', Phone: 'Mob: 98450 22222 / tel:+919845033333', 'Looking for (optional)': 'Matt tiles' });
  await fill(page, { 'Second number': '98450 44444', 'Whose number': 'Husband, Manoj' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Phone holds two numbers, and there is already a second number');
  await fill(page, { 'Second number': '' });
  await button(page, 'Save').click();
  await expect.poll(() => shop.priya.list('/follow-ups')).toMatchObject([{ purpose: 'Matt tiles' }]);
  expect(await shop.priya.list('/customers')).toMatchObject([
    { phone: '98450 22222', otherPhone: '+919845033333', otherPhoneName: 'Husband, Manoj' },
  ]);
});

test('L11: someone’s second number offers Open existing, and can still be saved', async ({ page, shop: { priya } }) => {
  await priya.addCustomer({ otherPhone: '98450 33333', otherPhoneName: 'Husband' });
  await startAddingCustomer(page, priya);
  await fill(page, { Name: 'Manoj Rao', Phone: '098450-33333' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('98450 33333 (Husband) is the second number of Anita Rao.');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Save').click();
  await button(page, 'Open existing').click();
  await expect(heading(page, 'Anita Rao')).toBeVisible();
  expect(await priya.list('/customers')).toHaveLength(1);

  await button(page, 'Back').click();
  await button(page, 'Add customer').click();
  await fill(page, { Name: 'Manoj Rao', Phone: '9845033333' });
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect.poll(() => priya.list('/customers')).toHaveLength(2);
});

test('an edit sends its changed fields with the version that the form opened on, though a newer one has synced', async ({ page, shop }) => {
  const anita = await shop.priya.addCustomer();
  await signIn(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Edit customer').click();
  await goOffline(page);
  await shop.owner.call('PATCH', `/customers/${anita.id}`, { notes: 'Pays by cheque', source: 'Architect' });
  const synced = page.waitForResponse(async answer => answer.url().includes('/sync') && (await answer.text()).includes('Pays by cheque'));
  await goOnline(page);
  await synced;
  await field(page, 'Notes').fill('Wants matt');
  const sent = page.waitForRequest(request => !!request.postData()?.includes('Wants matt'));
  await button(page, 'Save').click();
  expect((await sent).postData()).toContain(anita.updatedAt);
  await expect.poll(() => shop.priya.list('/customers')).toMatchObject([{ notes: 'Wants matt', source: 'Architect' }]);
});
