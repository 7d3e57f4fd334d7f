import { randomUUID } from 'node:crypto';
import { uniqueEmail } from '../../support/openShop';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, signIn, submitSignIn, tab } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addFirstCustomer, button, field, heading, openFromMore } from './accountSteps';

const invite = (shop, email = uniqueEmail('kiran')) => shop.owner.call('POST', '/invites', { id: randomUUID(), email, role: 'sales' });

test('sign-in names each problem, keeps what was typed, and needs a connection', async ({ page, shop }) => {
  await page.goto('/app/');
  await submitSignIn(page, { email: 'priya', password: '' });
  await expect(page.getByRole('alert')).toHaveText(['E-mail must look like name@example.com', 'Password is required']);
  await expectAccessible(page);

  await submitSignIn(page, { email: ` ${shop.priya.email.toUpperCase()} `, password: 'not-her-password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'Password')).toHaveValue('not-her-password');
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await button(page, 'Show').click();
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password');

  await goOffline(page);
  await field(page, 'Password').fill(shop.priya.password);
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await goOnline(page);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('a deactivated user who signs in is told that their access is removed', async ({ page, shop }) => {
  await shop.owner.call('PATCH', `/users/${shop.priya.id}`, { active: false });
  await page.goto('/app/');
  await submitSignIn(page, shop.priya);
  await expect(heading(page, 'Access removed, contact your admin')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to sign-in').click();
  await submitSignIn(page, shop.rahul);
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('an invite link leaves the address bar, makes the account, and works once', async ({ page, shop, server, newDevice }) => {
  const { link, item } = await invite(shop);
  await page.goto(link);
  await expect(heading(page, 'Join Kaveri Tiles')).toBeVisible();
  await expect(page.getByText(item.email)).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/`);
  await page.evaluate('navigation.onnavigate = event => { window.opened = event.destination.url; event.preventDefault(); }');
  await button(page, 'Open in the app').click();
  const appLink = `tilesales://invite?server=${encodeURIComponent(server.url)}&token=${link.split('token=').pop()}`;
  await expect.poll(() => page.evaluate('window.opened')).toBe(appLink);

  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText(['Name is required', 'Password needs at least 8 characters']);
  await expectAccessible(page);
  await field(page, 'Your name').fill('Kiran Das');
  await field(page, 'Password').fill('long enough now');
  await button(page, 'Create account').click();
  await openFromMore(page);
  await expect(page.getByText('Sales · Kaveri Tiles')).toBeVisible();
  await expect(button(page, 'Team')).toHaveCount(0);

  // The used link is not offered again after signing out.
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  const other = await newDevice();
  await other.goto(link);
  await expect(heading(other, 'This link does not work')).toBeVisible();
  await expectAccessible(other);
});

test('a link opened offline can be tried again without opening it again', async ({ page, shop }) => {
  const { link } = await invite(shop);
  await goOffline(page);
  await page.goto(link);
  await expect(page.getByText('This needs a connection', { exact: true })).toBeVisible();
  await goOnline(page);
  await button(page, 'Try again').click();
  await expect(heading(page, 'Join Kaveri Tiles')).toBeVisible();
});

test('a link opened while signed in asks first, and a dead one signs no one out', async ({ page, shop }) => {
  const [live, revoked] = [await invite(shop), await invite(shop)];
  await shop.owner.call('DELETE', `/invites/${revoked.item.id}`);
  await signIn(page, shop.owner);

  await page.goto(live.link);
  await expect(page.getByRole('alertdialog')).toContainText('Sign out and open this link?');
  await button(page, 'Cancel').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await page.goto(revoked.link);
  await button(page, 'Open link').click();
  await expect(page.getByText(/link .*(expired|revoked|used)/i)).toBeVisible();
  await expect(tab(page, 'More')).toBeVisible();

  await page.goto(live.link);
  await button(page, 'Open link').click();
  await expect(heading(page, 'Join Kaveri Tiles')).toBeVisible();
});

test('sign-out says when there is unsent work, which is sent on that user’s return', async ({ page, shop }) => {
  await signIn(page, shop.priya);
  await goOffline(page);
  await addFirstCustomer(page);
  await openFromMore(page);
  await expect(button(page, /^Unsent work/)).toContainText('1 waiting');
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change has not reached the server');
  await button(page.getByRole('alertdialog'), 'Sign out').click();

  await goOnline(page);
  await submitSignIn(page, shop.priya);
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect.poll(() => shop.owner.list('/customers')).toMatchObject([{ name: 'Anita Rao' }]);
});
