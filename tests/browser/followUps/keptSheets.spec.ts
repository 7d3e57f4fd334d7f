// The common sheets keep their views between openings.
import { expect, test } from '../support/fixtures';
import { at, button, chip, sheet, startMorning, withFollowUp } from './followUpScreens';

test('a sheet carries nothing over to the next customer, and holds nothing once closed', async ({ page, shop }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '15:00'), { purpose: 'Confirm the shade' });
  await withFollowUp(shop.priya, 'Bela Shah', at(0, '16:00'));
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'Needs time').click();
  await sheet(page).getByLabel('Note').fill('Her husband decides');
  await sheet(page).getByLabel('Purpose').fill('Ask about the hall');
  await expect(chip(page, 'No answer')).not.toBeInViewport();
  const sheetsOfAnita = page.locator('main ~ *').filter({ hasText: 'Anita Rao' });
  await expect(sheetsOfAnita).toHaveCount(1);
  await page.keyboard.press('Escape');

  const typedAnywhere = () => page.locator('input, textarea').evaluateAll(fields => fields.map(field => field.value).join(''));
  await expect.poll(typedAnywhere).toBe('');
  await expect(sheetsOfAnita).toHaveCount(0);
  await expect(page.locator('input:focus, textarea:focus')).toHaveCount(0);

  await button(page, 'Done, Bela Shah').click();
  await expect(sheet(page)).toContainText('Bela Shah');
  await expect(chip(page, 'No answer')).toBeInViewport();
  await expect(chip(page, 'Needs time')).not.toBeChecked();
  expect(await typedAnywhere()).toBe('');
});

test('a saved row has already faded when its sheet closes', async ({ page, shop }) => {
  for (const name of ['Anita Rao', 'Bela Shah']) await withFollowUp(shop.priya, name, at(0, '15:00'));
  await startMorning(page, shop.priya);
  for (const [opener, saver] of [
    ['Done, Anita Rao', 'Save'],
    ['Move, Bela Shah', /^Tomorrow/],
  ]) {
    await button(page, opener).click();
    await sheet(page).evaluate((dialog, label) => {
      const card = document.querySelector(`[aria-label="${label}"]`).closest('[data-testid=follow-up-row]');
      window.opacityAtClosing = new Promise(resolve =>
        new MutationObserver(() => resolve(getComputedStyle(card).opacity)).observe(dialog, { attributeFilter: ['role'] })
      );
    }, opener);
    await button(sheet(page), saver).click();
    expect(await page.evaluate(() => window.opacityAtClosing)).toBe('0.4');
  }
});
