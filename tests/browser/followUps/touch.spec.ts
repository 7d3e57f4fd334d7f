// Swipes, drags, long presses and keys. Other specs click with a mouse.
import { openCustomer } from '../catalogue/catalogueSteps';
import { signIn } from '../support/device';
import { drag, fingerOn } from '../support/finger';
import { expect, test } from '../support/fixtures';
import { at, button, chip, listTab, question, row, sheet, startMorning, withFollowUp } from './followUpScreens';

const placeOf = async target => {
  const { x, y } = await target.boundingBox();
  return { x: Math.round(x), y: Math.round(y) };
};

test('L3: a swipe right is Done and a swipe left is Move, and the row springs back', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '15:00'));
  await startMorning(page, shop.priya);
  const card = row(page, 'Anita Rao');
  const before = await placeOf(card);
  for (const [travel, title] of [
    [130, 'How did it go?'],
    [-130, 'Move to'],
  ]) {
    await drag(card, travel, 0);
    await expect(sheet(page)).toHaveAccessibleName(title);
    await button(sheet(page), 'Close').tap();
    await expect.poll(() => placeOf(card)).toEqual(before);
  }
  await button(page, 'Done, Anita Rao').tap();
  await expect(sheet(page)).toBeVisible();
});

test('scrolling or a short pull from a button presses nothing, and a long press selects', async ({ page, shop }) => {
  for (let n = 0; n < 9; n++) await withFollowUp(shop.priya, `Customer ${n}`, at(0, `15:0${n}`));
  await startMorning(page, shop.priya);
  const card = row(page, 'Customer 2');
  const done = button(page, 'Done, Customer 2');
  await done.tap({ trial: true });
  const before = await placeOf(card);
  const pulling = await fingerOn(done);
  await pulling.move(-40, 0);
  await expect.poll(async () => (await placeOf(card)).x).toBeLessThan(before.x);
  await pulling.lift();
  await expect.poll(() => placeOf(card)).toEqual(before);
  await drag(done, 0, -60);
  await expect.poll(async () => (await placeOf(card)).y).toBeLessThan(before.y);
  await expect(sheet(page)).toHaveCount(0);

  const holding = await fingerOn(card.getByText('Customer 2'));
  await expect(page.getByRole('checkbox', { name: /Customer 3/ })).toBeVisible();
  await holding.lift();
  await expect(page.getByRole('checkbox', { name: /Customer 2/ })).toBeChecked();
  await page.getByRole('checkbox', { name: /Customer 3/ }).tap();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('a sheet follows a drag down and closes, but not after a short one, nor while it holds typed text', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await signIn(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'New project').tap();
  await button(page, 'Add area').tap();
  const title = sheet(page).getByRole('heading').first();
  await title.tap({ trial: true });
  const before = await placeOf(title);
  const finger = await fingerOn(title);
  await finger.move(0, 40);
  await expect.poll(async () => (await placeOf(title)).y).toBeGreaterThan(before.y);
  await finger.lift();
  await expect.poll(() => placeOf(title)).toEqual(before);
  await drag(title, 0, 160);
  await expect(sheet(page)).toHaveCount(0);

  await button(page, 'Add area').tap();
  const name = sheet(page).getByRole('textbox').first();
  await name.fill('Hall');
  await drag(title, 0, 160);
  await button(question(page), 'Keep editing').tap();
  await expect(name).toHaveValue('Hall');
  await expect.poll(() => placeOf(title)).toEqual(before);
});

test('the rows below a saved one slide into its place', async ({ page, shop }) => {
  for (const [n, name] of ['Anita Rao', 'Bela Shah'].entries()) await withFollowUp(shop.priya, name, at(0, `15:0${n}`));
  await startMorning(page, shop.priya);
  await button(page, 'Move, Anita Rao').tap();
  const [gap, below] = [await placeOf(row(page, 'Anita Rao')), row(page, 'Bela Shah')];
  const travel = (await placeOf(below)).y - gap.y;
  await below.evaluate(card => {
    const cell = card.closest('[style*="top:"]');
    window.offsets = [];
    new MutationObserver(() => window.offsets.push(Math.round(new DOMMatrix(cell.style.transform).f))).observe(cell, { attributes: true });
  });
  await button(sheet(page), /^Tomorrow/).tap();
  await expect.poll(() => placeOf(below)).toEqual(gap);
  expect(await page.evaluate(() => window.offsets)).toContain(travel);
});

test('no frame shows a saved row once its sheet has closed, and Undo brings it back', async ({ page, shop }) => {
  for (const [n, name] of ['Anita Rao', 'Bela Shah'].entries()) await withFollowUp(shop.priya, name, at(0, `15:0${n}`));
  await startMorning(page, shop.priya);
  await button(page, 'Move, Anita Rao').tap();
  await row(page, 'Anita Rao').evaluate(card => {
    window.atClosing = new Promise(resolve => {
      const isShown = () => card.checkVisibility({ visibilityProperty: true }) && card.textContent.includes('Anita Rao');
      const report = () => !document.querySelector('[role=dialog]') && resolve(isShown() ? 'shown' : 'gone');
      new MutationObserver(report).observe(document.body, { childList: true, subtree: true });
    });
  });
  await button(sheet(page), /^Tomorrow/).tap();
  expect(await page.evaluate(() => window.atClosing)).toBe('gone');
  await button(page, 'Undo').tap();
  await expect(button(page, 'Done, Anita Rao')).toBeVisible();
});

test('on a small phone, a toast’s Undo does not cover a tall sheet’s Close, and the sheet stays put when it goes', async ({
  page,
  shop,
}) => {
  for (const [n, name] of ['Anita Rao', 'Bela Shah'].entries()) await withFollowUp(shop.priya, name, at(0, `15:0${n}`));
  await page.setViewportSize({ width: 320, height: 568 });
  await startMorning(page, shop.priya);
  await button(page, 'Move, Anita Rao').tap();
  await button(sheet(page), /^Tomorrow/).tap();
  await expect(listTab(page, 'Today')).toHaveAccessibleName('Today 1');
  await button(page, 'Done, Bela Shah').tap();
  const [close, undo] = [button(sheet(page), 'Close'), button(page, 'Undo')];
  await expect(sheet(page)).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  const [place, toast] = [await placeOf(close), await undo.boundingBox()];
  expect(place.y).toBeGreaterThan(toast.y + toast.height);
  await page.clock.fastForward('00:10');
  await expect(undo).toHaveCount(0);
  await close.tap({ trial: true });
  expect(await placeOf(close)).toEqual(place);
});

test('the keyboard presses tabs, buttons, chips and switches once each, and stays in the open sheet', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(-1));
  await startMorning(page, shop.priya);
  await listTab(page, 'Overdue').press('Enter');
  await button(page, 'Done, Anita Rao').press('Enter');
  await expect(sheet(page).getByRole('heading').first()).toBeFocused();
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
