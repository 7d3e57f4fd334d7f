import { button, choose, field, fill, heading, openCustomer, row } from '../catalogue/catalogueSteps';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openQuotation, shareHtml, shown } from '../support/quotations';

const AREAS = [
  { label: 'Living', surface: 'floor', areaSqm: '20' },
  { label: 'Bedroom', surface: 'floor', areaSqm: '10' },
];
const SLATE = { name: 'Slate Grey', code: 'SG-30', widthMm: 300, heightMm: 300, tilesPerBox: 10, rate: '400' };

const sheet = page => page.getByRole('dialog');

async function editLivingRoom(page, owner) {
  const [anita, product] = await Promise.all([owner.addCustomer(), owner.addProduct()]);
  const project = await owner.addProject(anita, { areas: AREAS });
  const lines = [
    { productId: product.id, areaLabel: 'Living', areaSqm: '20' },
    { productId: product.id, areaLabel: 'Porch', boxes: 2 },
  ];
  await owner.addQuotation(anita, product, { projectId: project.id, lines });
  await signIn(page, owner);
  await openQuotation(page);
  await button(page, 'Edit').click();
  await row(page, 'Living').click();
}

test('two rooms from the calculator make one quotation, with the project’s products offered first', async ({ page, shop: { owner } }) => {
  await owner.addProduct(SLATE);
  const statuario = await owner.addProduct();
  await owner.addProject(await owner.addCustomer(), { areas: AREAS, productIds: [statuario.id] });
  await signIn(page, owner);
  await openCustomer(page, 'Anita Rao');
  await row(page, 'Kitchen').click();
  for (const [room, action] of Object.entries({ Living: 'Add to quotation', Bedroom: 'Add to Q-0001' })) {
    await row(page, room).click();
    await button(page, 'Choose a product').click();
    await expect(row(sheet(page), 'Glossy')).toHaveText([/Statuario White.*In this project/, /Slate Grey/]);
    await row(sheet(page), 'Statuario White').click();
    await button(page, action).click();
    await button(page, 'Add line').click();
    await expect(row(sheet(page), 'Glossy')).toHaveText([/Statuario White/, /Slate Grey/]);
    await button(page, 'Close').click();
    await button(page, 'Save draft').click();
    await expect(heading(page, 'Q-0001')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  }
  const lines = [
    { areaLabel: 'Living', boxes: 16 },
    { areaLabel: 'Bedroom', boxes: 8 },
  ];
  await expect.poll(() => owner.list('/quotations')).toMatchObject([{ lines }]);
});

test('a line’s tile is changed in its place, and its room is counted again', async ({ page, shop: { owner } }) => {
  await owner.addProduct(SLATE);
  await editLivingRoom(page, owner);
  await button(page, 'Change tile').click();
  await row(sheet(page), 'Slate Grey').click();
  await expect(field(page, 'Boxes')).toHaveValue('25');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Update line').click();
  await button(page, 'Save draft').click();
  const lines = [{ name: 'Slate Grey', areaLabel: 'Living', areaSqm: '20', boxes: 25, amount: '10000.00' }, { areaLabel: 'Porch' }];
  await expect.poll(() => owner.list('/quotations')).toMatchObject([{ lines }]);
});

test('a line retyped as another room no longer prints the first room’s area', async ({ page, shop: { owner } }) => {
  await editLivingRoom(page, owner);
  await expect(sheet(page)).toContainText('215.28 sq ft with 10% wastage');
  await fill(page, { 'Room (optional)': 'Balcony', Boxes: '3' });
  await expect(sheet(page)).not.toContainText('wastage');
  await button(page, 'Update line').click();
  await button(page, 'Save draft').click();
  const html = await shareHtml(page);
  expect(html).toContain('>Balcony<');
  expect(html).not.toContain('215.28');
});

test('another basis converts the rate, and going back restores it exactly', async ({ page, shop: { owner } }) => {
  await editLivingRoom(page, owner);
  await choose(page, 'Per sq ft');
  await expect(field(page, 'Rate')).toHaveValue('64.52');
  await expect(sheet(page)).toContainText(/Converted from ₹1,000.00 per box.*₹16,000.98/);
  await choose(page, 'Per sq m');
  await expect(field(page, 'Rate')).toHaveValue('694.44');
  await choose(page, 'Per box');
  await expect(field(page, 'Rate')).toHaveValue('1000');
});

test('a line is kept when its product is deleted while the editor is open', async ({ page, shop: { owner } }) => {
  const slate = await owner.addProduct(SLATE);
  await editLivingRoom(page, owner);
  await button(page, 'Change tile').click();
  await row(sheet(page), 'Slate Grey').click();
  await button(page, 'Update line').click();
  await button(page, 'Add line').click();
  await goOffline(page);
  await owner.call('DELETE', `/products/${slate.id}`);
  await goOnline(page);
  await expect(row(sheet(page), 'Glossy')).toHaveText([/Statuario White/]);
  await button(page, 'Close').click();
  await button(page, 'Save draft').click();
  await expect.poll(() => owner.list('/quotations')).toMatchObject([{ lines: [{ name: 'Slate Grey' }, { areaLabel: 'Porch' }] }]);
});

test('a revision says that it keeps an old tax rate, in the preview and the editor', async ({ page, shop: { owner } }) => {
  await owner.share(await owner.addQuotation(await owner.addCustomer(), await owner.addProduct()));
  await owner.call('PATCH', '/business', { taxPercent: '12', taxName: 'GST' });
  await signIn(page, owner);
  await openQuotation(page);
  await button(page, 'Revise').click();
  const hint = shown(page, 'This version has 18% tax. The business now charges 12%.');
  await expect(hint).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Use 12%').click();
  await expect(shown(page, 'GST (12%)')).toBeVisible();
  await field(page, 'Tax %').fill('18%');
  await button(page, 'Save draft').click();
  await heading(page, 'Q-0001 v2').waitFor();
  await button(page, 'Use 12%').click();
  await expect(hint).toHaveCount(0);
  await expect.poll(() => owner.list('/quotations', { status: 'draft' })).toMatchObject([{ version: 2, total: '17920.00' }]);
});
