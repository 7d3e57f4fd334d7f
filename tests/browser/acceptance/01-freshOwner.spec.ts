import { uniqueEmail } from '../../support/openShop';
import { button, field, heading } from '../account/accountSteps';
import { expectAccessible } from '../support/accessibility';
import { submitSignIn } from '../support/device';
import { expect, test } from '../support/fixtures';

test('Acceptance check 1: a fresh owner signs in and completes setup; the dashboard shows zeros and both "add" prompts', async ({
  page,
  server,
  newDevice,
}) => {
  const owner = { email: uniqueEmail('meera'), password: 'polished-porcelain' };
  const firstVisit = await newDevice();
  await firstVisit.goto(`/app/invite?token=${(await server.cli('invite-owner', owner.email)).split('token=').pop()}`);
  await field(firstVisit, 'Your name').fill('Meera Shah');
  await field(firstVisit, 'Password').fill(owner.password);
  await button(firstVisit, 'Create account').click();
  await expect(heading(firstVisit, 'Business Setup')).toBeVisible();

  await page.goto('/app/');
  await submitSignIn(page, owner);
  await field(page, 'Business name').fill('Kaveri Tiles');
  await field(page, 'Tax %').fill('18');
  await button(page, 'Finish setup').click();

  const counts = ['Due today', 'Overdue', 'No next step', 'Open inquiries', 'Active projects', 'Draft', 'Sent', 'Accepted'];
  for (const label of counts) await expect(button(page, `0 ${label}`)).toBeVisible();
  await expect(button(page, '₹0.00 Accepted value')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Add your first product/).click();
  await expect(field(page, 'Tiles per box')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Add customer/).click();
  await expect(field(page, 'Phone')).toBeVisible();
});
