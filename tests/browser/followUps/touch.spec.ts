// The browser's own handling of fingers and keys. Other specs click with a mouse.
import { expect, test } from '../support/fixtures';
import { at, button, chip, listTab, row, sheet, startMorning, withFollowUp } from './morning';

async function fingerOn(page, target) {
  const devTools = await page.context().newCDPSession(page);
  const box = await target.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const send = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [start]);
  return {
    async move(x, y) {
      for (let step = 1; step <= 10; step++) await send('touchMove', [{ x: start.x + (x * step) / 10, y: start.y + (y * step) / 10 }]);
    },
    addSecond: x =>
      send('touchStart', [
        { x: start.x + x, y: start.y, id: 0 },
        { x: start.x - 150, y: start.y - 60, id: 1 },
      ]),
    lift: () => send('touchEnd', []),
  };
}

const clicksHeard = page => page.evaluate(() => window.clicks);
const listenForClicks = page =>
  page.evaluate(() => {
    window.clicks = [];
    addEventListener('click', ({ isTrusted }) => window.clicks.push(isTrusted ? 'browser' : 'lift'), true);
  });

test('a tap acts once and ends typing; one that may be stopping a scroll is left to the browser', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '15:00'));
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').tap();
  await sheet(page).getByLabel('Note').fill('Rang');
  await listenForClicks(page);
  await chip(page, 'Interested').tap();
  await expect(chip(page, 'Interested')).toBeChecked();
  await expect(sheet(page).getByLabel('Note')).not.toBeFocused();

  await page.evaluate(() => addEventListener('pointerdown', () => document.dispatchEvent(new Event('scroll')), { once: true }));
  await chip(page, 'Will visit').tap();
  await expect(chip(page, 'Will visit')).toBeChecked();
  expect(await clicksHeard(page)).toEqual(['lift', 'browser']);
});

test('scrolling or a short pull from a button, even with a second finger, presses nothing, and a long press selects', async ({
  page,
  shop,
}) => {
  for (let n = 0; n < 8; n++) await withFollowUp(shop.priya, `Customer ${n}`, at(0, `15:0${n}`));
  await startMorning(page, shop.priya);
  await listenForClicks(page);
  const card = row(page, 'Customer 2');
  const before = await card.boundingBox();
  for (const [x, y] of [
    [-50, 0],
    [0, -60],
  ]) {
    const finger = await fingerOn(page, button(page, 'Done, Customer 2'));
    await finger.move(x, y);
    if (x) await expect.poll(async () => (await card.boundingBox()).x).toBe(before.x + x);
    if (x) await finger.addSecond(x);
    await finger.lift();
    await expect.poll(async () => (await card.boundingBox()).x).toBe(before.x);
    await expect(card).toHaveCSS('pointer-events', 'auto');
  }
  expect((await card.boundingBox()).y).toBeLessThan(before.y);
  expect(await clicksHeard(page)).toEqual([]);
  await expect(sheet(page)).toHaveCount(0);

  await card.tap({ trial: true });
  const finger = await fingerOn(page, card.getByText('Customer 2'));
  await expect(page.getByRole('checkbox', { name: /Customer 2/ })).toBeChecked();
  await finger.lift();
  await page.getByRole('checkbox', { name: /Customer 3/ }).tap();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('the keyboard presses tabs, buttons, chips and switches once each, and stays in the open sheet', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(-1));
  await startMorning(page, shop.priya);
  await listTab(page, 'Overdue').press('Enter');
  await button(page, 'Done, Anita Rao').press('Enter');
  await expect(sheet(page)).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(sheet(page), 'Close')).toBeFocused();
  await chip(page, 'Interested').press('Space');
  await expect(chip(page, 'Interested')).toBeChecked();
  await sheet(page).getByRole('switch').press('Enter');
  await expect(sheet(page).getByRole('switch')).not.toBeChecked();

  await sheet(page).getByLabel('Note').fill('x'.repeat(10_001));
  await button(sheet(page), 'Save').tap({ force: true });
  await expect(button(sheet(page), 'Save')).toBeDisabled();
});
