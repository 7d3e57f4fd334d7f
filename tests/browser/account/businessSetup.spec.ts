import sharp from 'sharp';
import { acceptLink, uniqueEmail } from '../../support/openShop';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, submitSignIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, field, heading } from './accountSteps';

async function startSetup(page, server) {
  const owner = await acceptLink(server.url, await server.cli('invite-owner', uniqueEmail('meera')), 'Meera Shah');
  await page.goto('/app/');
  await submitSignIn(page, owner);
  await field(page, 'Business name').fill('Kaveri Tiles');
  return owner;
}

async function chooseLogo(page) {
  const buffer = await sharp({ create: { width: 80, height: 80, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove')).toBeVisible();
}

test('set-up starts from the phone’s region, and saves the terms and the logo', async ({ newDevice, server }) => {
  const page = await newDevice({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  const owner = await startSetup(page, server);
  await field(page, 'Tax %').fill('19,5');
  await field(page, 'Terms (optional)').fill('Half in advance.\nNo returns.');
  await chooseLogo(page);
  await expectAccessible(page);
  await button(page, 'Finish setup').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect
    .poll(() => owner.item('GET', '/business'))
    .toMatchObject({
      ...{ name: 'Kaveri Tiles', country: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin', defaultUnit: 'sqm', taxPercent: '19.5' },
      terms: 'Half in advance.\nNo returns.',
      logoUrl: expect.stringMatching(/^\/images\//),
    });
});

test('set-up names each bad field, loses nothing offline, and says when only the logo failed', async ({ page, server }) => {
  const owner = await startSetup(page, server);
  await field(page, 'Currency').fill('rupees');
  await field(page, 'Tax %').fill('180');
  await button(page, 'Finish setup').click();
  await expect(page.getByRole('alert')).toHaveText(['Currency must be a three-letter code, such as INR', 'Tax must be from 0 to 100']);

  await field(page, 'Currency').fill('inr');
  await field(page, 'Tax %').fill('18%');
  await button(page, /^Time zone, /).click();
  await field(page, 'Search by country or city').fill('emirates');
  await expectAccessible(page);
  await button(page.getByRole('dialog'), /Dubai/).click();
  await page.getByRole('checkbox', { name: /^Sun/ }).click();
  await chooseLogo(page);
  await goOffline(page);
  await button(page, 'Finish setup').click();
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await expect(field(page, 'Business name')).toHaveValue('Kaveri Tiles');

  await goOnline(page);
  await page.route('**/images', route => route.abort());
  await button(page, 'Finish setup').click();
  await expect(page.getByText('its logo could not be uploaded')).toBeVisible();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  expect(await owner.item('GET', '/business')).toMatchObject({
    currency: 'INR',
    taxPercent: '18',
    timeZone: 'Asia/Dubai',
    closedDays: [0],
  });
});
