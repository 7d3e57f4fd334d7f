import { randomUUID } from 'node:crypto';
import { acceptLink, hire, signInByApi, uniqueEmail } from '../../support/openShop';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, scrollToEnd, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, chooseStaff, field, heading, openFromMore } from './accountSteps';

const shownLink = page =>
  page
    .getByRole('dialog')
    .getByText(/token=/)
    .innerText();

async function giveWork(seller) {
  const customer = await seller.addCustomer();
  return [`/customers/${customer.id}`, `/follow-ups/${(await seller.addFollowUp(customer)).id}`];
}

const assigneesOf = (owner, paths: string[]) => Promise.all(paths.map(async path => (await owner.item('GET', path)).assignedUserId));

test('an invite link is shown, copied, shared and revoked', async ({ page, shop, newDevice }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('navigator.share = async content => { window.shared = content.text; }');
  await signIn(page, shop.owner);
  await openFromMore(page, 'Team', 'Invite someone');
  await field(page, 'E-mail').fill('kiran@');
  await button(page, 'Create invite link').click();
  await expect(page.getByRole('alert')).toHaveText('E-mail must look like name@example.com');
  await field(page, 'E-mail').fill(shop.priya.email);
  await button(page, 'Create invite link').click();
  await expect(page.getByRole('alert')).toContainText('already');

  const email = uniqueEmail('kiran');
  await field(page, 'E-mail').fill(email);
  await page.getByRole('radio', { name: 'Owner' }).click();
  await button(page, 'Create invite link').click();
  const link = await shownLink(page);
  await expectAccessible(page);
  await button(page, 'Copy link').click();
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe(link);
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate('window.shared')).toBe(`Join Kaveri Tiles on Tile Sales: ${link}`);
  await button(page.getByRole('dialog'), 'Close').click();

  await expect(page.getByText(/^Owner · expires/)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Revoke the invite for ${email}`).click();
  await button(page.getByRole('alertdialog'), 'Revoke').click();
  await expect(page.getByText(email)).toHaveCount(0);
  const invitee = await newDevice();
  await invitee.goto(link);
  await expect(heading(invitee, 'This link does not work')).toBeVisible();
});

test('an e-mail that is invited twice is listed once, and only under People after joining', async ({ page, shop, server }) => {
  const email = uniqueEmail('kiran');
  await shop.owner.call('POST', '/invites', { id: randomUUID(), email, role: 'sales' });
  await signIn(page, shop.owner);
  await openFromMore(page, 'Team', 'Invite someone');
  await field(page, 'E-mail').fill(email.toUpperCase());
  await button(page, 'Create invite link').click();
  const link = await shownLink(page);
  await page.reload();
  await openFromMore(page, 'Team');
  await expect(button(page, `Revoke the invite for ${email}`)).toHaveCount(1);

  await acceptLink(server.url, link, 'Kiran Das');
  await page.reload();
  await openFromMore(page, 'Team');
  await expect(button(page, /^Kiran Das/)).toBeVisible();
  await expect(heading(page, 'Invited')).toHaveCount(0);
});

test('an owner corrects a name and a role, which the log spells out, and the last owner cannot step down', async ({ page, shop }) => {
  await signIn(page, shop.owner);
  await openFromMore(page, 'Team', 'Meera Shah', 'Edit name or role');
  await page.getByRole('radio', { name: /^Sales/ }).click();
  await button(page, 'Save').click();
  await button(page, 'Change my role').click();
  await expect(page.getByRole('alert')).toContainText('owner');
  expect(await shop.owner.item('GET', '/me')).toMatchObject({ role: 'owner' });
  await page.getByRole('radio', { name: 'Owner' }).click();
  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Back').click();

  await button(page, /^Priya Nair/).click();
  await button(page, 'Edit name or role').click();
  await field(page, 'Name').fill('Priya Menon');
  await page.getByRole('radio', { name: 'Owner' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await shop.priya.item('GET', '/me')).toMatchObject({ name: 'Priya Menon', role: 'owner' });

  await shop.owner.call('PATCH', '/business', { taxPercent: 12 });
  await button(page, 'Back').click();
  await button(page, /^Activity log/).click();
  for (const line of ['Tax %: 18 → 12', 'Name: Priya Nair → Priya Menon', /^Role: Sales\w* → Owner$/])
    await expect(page.getByText(line)).toBeVisible();
  await expect(page.getByText('Joined the team').first()).toBeVisible();
});

test('a reset link lets its user choose a new password', async ({ page, shop, newDevice }) => {
  await signIn(page, shop.owner);
  await openFromMore(page, 'Team', 'Priya Nair', 'Password reset link');
  const priya = await newDevice();
  await priya.goto(await shownLink(page));
  await expect(heading(priya, 'Choose a new password')).toBeVisible();
  await expect(field(priya, 'Your name')).toHaveCount(0);
  await field(priya, 'Password').fill('a-fresh-password');
  await button(priya, 'Save password').click();
  await expect(heading(priya, 'Dashboard')).toBeVisible();
  expect((await signInByApi(shop.owner.serverUrl, { email: shop.priya.email, password: 'a-fresh-password' })).name).toBe('Priya Nair');
});

test('N5: deactivating asks who takes over, proposes the acting owner, and needs a connection', async ({ page, shop }) => {
  const work = await giveWork(shop.priya);
  await hire(shop.owner, 'Asha Menon', uniqueEmail('asha'), 'owner');
  await signIn(page, shop.owner);
  await openFromMore(page, 'Team', 'Priya Nair');
  await expectAccessible(page);
  await button(page, 'Deactivate').click();
  const sheet = page.getByRole('dialog', { name: 'Deactivate Priya Nair?' });
  await expect(sheet).toContainText('1 customer and 1 pending follow-up');
  await expect(sheet.getByRole('radio')).toHaveText(['Meera Shah', 'Asha Menon', 'Rahul Verma']);
  await expect(sheet.getByRole('radio', { name: 'Meera Shah' })).toBeChecked();
  await expectAccessible(page);

  await goOffline(page);
  await button(sheet, 'Deactivate').click();
  await expect(sheet.getByRole('alert')).toContainText('needs a connection');
  await goOnline(page);
  await button(sheet, 'Deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  expect(await assigneesOf(shop.owner, work)).toEqual([shop.owner.id, shop.owner.id]);
  await expect(shop.priya.call('GET', '/me')).rejects.toMatchObject({ answer: { code: 'deactivated' } });

  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
  expect((await signInByApi(shop.owner.serverUrl, shop.priya)).id).toBe(shop.priya.id);
});

test('N5: the same handover can be made without deactivating', async ({ page, shop }) => {
  const work = await giveWork(shop.priya);
  await signIn(page, shop.owner);
  await openFromMore(page, 'Team', 'Priya Nair', 'Hand over work');
  await page.getByRole('radio', { name: 'Rahul Verma' }).click();
  await button(page, 'Hand over').click();
  await expect(page.getByText('Rahul Verma now has Priya Nair’s work')).toBeVisible();
  await expect(page.getByText('No customers or pending follow-ups')).toBeVisible();
  expect(await assigneesOf(shop.owner, work)).toEqual([shop.rahul.id, shop.rahul.id]);
  expect(await shop.priya.list('/customers')).toEqual([]);
});

test('the last owner cannot be deactivated; one of two can leave', async ({ page, shop }) => {
  await signIn(page, shop.owner);
  await openFromMore(page, 'Team', 'Meera Shah');
  await expect(page.getByText('The last owner cannot be deactivated')).toBeVisible();
  await expect(button(page, 'Deactivate')).toHaveCount(0);

  await hire(shop.owner, 'Zara Khan', uniqueEmail('zara'), 'owner');
  await page.reload();
  await openFromMore(page, 'Team', 'Meera Shah', 'Deactivate');
  await expect(page.getByRole('radio', { name: 'Zara Khan' })).toBeChecked();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(heading(page, 'Access removed, contact your admin')).toBeVisible();
});

test('the activity log shows who did what, what was sent to the owner in full, and older pages', async ({ page, shop }) => {
  const { owner, priya, rahul } = shop;
  for (let number = 1; number <= 100; number++) await rahul.addCustomer({ name: `Buyer ${number}` });
  await priya.share(await priya.addQuotation(await priya.addCustomer(), await owner.addProduct()));
  const text = Array.from({ length: 12 }, (_, line) => `<b>Line ${line}</b> of what Priya typed`).join('\n');
  await priya.call('POST', '/activities/owner-note', { id: randomUUID(), text });

  await signIn(page, owner);
  await openFromMore(page, 'Team', 'Activity log');
  const note = page.getByText('<b>Line 11</b>');
  await expect(note).toHaveText(text);
  expect(await note.evaluate(element => element.scrollHeight - element.clientHeight)).toBe(0);
  await expect(page.getByText('Quotation shared').locator('..')).toContainText(/Q-0001.*Anita Rao.*Priya Nair/);
  await expectAccessible(page);

  await button(page, 'Show older').click();
  await expect(button(page, 'Show older')).toHaveCount(0);
  await scrollToEnd(page.getByText('Buyer 1', { exact: true }));

  await chooseStaff(page, 'Priya Nair');
  await expect(note).toBeVisible();
  await expect(page.getByText(/^Buyer/).filter({ visible: true })).toHaveCount(0);
});
