import { PASSWORD } from '../../support/ApiUser';
import { uniqueEmail } from '../../support/openShop';
import { button, fill, row } from '../catalogue/catalogueSteps';
import { signIn, tab } from '../support/device';
import { compareTaps } from './compareTaps';
import { question, radio, sheet, withSentQuotation } from './tapSteps';

compareTaps('joining, set-up, the first steps, and signing out and in', async function* ({ page, server }) {
  const email = uniqueEmail('kiran');
  await page.goto(`/app/invite?token=${(await server.cli('invite-owner', email)).split('token=').pop()}`);
  await fill(page, { 'Your name': 'Kiran Shah', Password: PASSWORD });
  yield* [button(page, 'Show'), button(page, 'Create account')];
  await fill(page, { 'Business name': 'Kaveri Tiles', 'Tax %': '18' });
  yield* [button(page, /^Time zone/), row(sheet(page), 'UTC').first(), button(page, 'Finish setup')];
  yield* [row(page, 'Add your first product'), button(page, 'Back'), row(page, 'Add customer'), button(page, 'Back')];
  yield* [tab(page, 'More'), row(page, 'Sign out'), button(question(page), 'Sign out')];
  await fill(page, { 'E-mail': email, Password: PASSWORD });
  yield* [button(page, 'Sign in'), tab(page, 'Customers')];
});

compareTaps('the dashboard’s cards, and the reports', async function* ({ page, shop }) {
  await withSentQuotation(shop);
  await signIn(page, shop.owner);
  for (const card of [/Due today$/, /Overdue$/, '0 left today, Priya Nair']) yield* [button(page, card), tab(page, 'Dashboard')];
  for (const card of [/No next step$/, /Open inquiries$/, /Sent$/, /Accepted value$/]) yield* [button(page, card), button(page, 'Back')];
  yield* [button(page, /^Staff: /), sheet(page).getByText('Priya Nair'), button(page, 'Reports'), radio(page, 'This week')];
});

compareTaps('the team', async function* ({ page, shop }) {
  await withSentQuotation(shop);
  await signIn(page, shop.owner);
  yield* [tab(page, 'More'), row(page, 'Team'), button(page, 'Invite someone')];
  await fill(page, { 'E-mail': uniqueEmail('kiran') });
  yield* [button(page, 'Create invite link'), button(page, 'Copy link'), button(page, 'Share'), button(sheet(page), 'Close')];
  yield* [button(page, /^Revoke the invite/), button(question(page), 'Revoke'), row(page, 'Priya Nair'), row(page, 'Edit name or role')];
  await fill(page, { Name: 'Priya Menon' });
  yield* [button(sheet(page), 'Save'), row(page, 'Password reset link'), button(sheet(page), 'Close')];
  yield* [row(page, 'Hand over work'), radio(page, 'Rahul Verma'), button(sheet(page), 'Hand over')];
  yield* [button(page, 'Deactivate'), button(sheet(page), 'Deactivate'), button(page, 'Reactivate')];
  yield* [button(page, 'Back'), row(page, 'Activity log')];
});

compareTaps('the settings', async function* ({ page, shop }) {
  await signIn(page, shop.owner);
  yield* [tab(page, 'More'), button(page, 'Edit your name'), button(sheet(page), 'Close'), row(page, 'Settings')];
  yield row(page, 'Business profile');
  await fill(page, { 'Tax %': '12' });
  yield* [button(page, 'Save'), row(page, 'Opening hours'), button(page, 'Add a closed date'), button(page, 'Add a closed date')];
  yield* [button(page, /^Open on .* again$/).first(), button(page, 'Save'), row(page, 'Message texts')];
  yield* [button(page, 'Insert {customer}').first(), button(page, 'Save'), page.getByRole('switch', { name: 'Before closing' })];
  yield row(page, 'Change password');
  await fill(page, { 'Current password': shop.owner.password, 'New password': 'a-fresh-password' });
  yield* [button(page, 'Save'), button(page, 'Send a test reminder')];
});
