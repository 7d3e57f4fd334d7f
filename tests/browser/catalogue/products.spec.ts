import sharp from 'sharp';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, choose, field, fill, heading, openFromMore, row, shown } from './catalogueSteps';

const ONYX = {
  Name: 'Onyx Blue',
  Code: 'OB-612',
  'Width (mm)': '600',
  'Height (mm)': '1200',
  'Tiles per box': '2',
  'Rate (INR)': '1,250.5',
};
const tilePicture = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, background: '#2a6f97' } })
    .png()
    .toBuffer();

async function chooseFile(page, name, mimeType, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('an owner adds a product with a photo, which then shows offline', async ({ page, shop }) => {
  await signIn(page, shop.owner);
  await openFromMore(page, 'Products');
  await expect(shown(page, 'No products yet')).toBeVisible();
  await button(page, 'Add product').click();
  await fill(page, { ...ONYX, Code: '', 'Width (mm)': '3001', 'Tiles per box': '2.5', 'Rate (INR)': '12,5' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Code is required',
    'Width must be a whole number from 1 to 3,000',
    'Tiles per box must be a whole number from 1 to 100',
    /^Rate: “12,5” can be read in two ways/,
  ]);
  await expect(field(page, 'Rate (INR)')).toHaveValue('12,5');
  await fill(page, ONYX);
  await choose(page, 'Per sq m');

  await chooseFile(page, 'prices.txt', 'text/plain', Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('That file could not be read as a picture. Choose a JPEG or PNG.');
  await chooseFile(page, 'broken.png', 'image/png', Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText(/^(?!.*That file|.*Something).*(image|picture|photo)/i);
  await chooseFile(page, 'onyx.png', 'image/png', await tilePicture());
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(row(page, 'Onyx Blue').first()).toContainText('OB-612 · 600×1200₹1,250.50per sq m');
  await expect
    .poll(() => shop.priya.list('/products'))
    .toMatchObject([{ rate: '1250.50', rateBasis: 'sqm', imageUrl: expect.stringMatching(/^\/images/) }]);

  await goOffline(page);
  await page.reload();
  await openFromMore(page, 'Products');
  await expect(row(page, 'Onyx Blue').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await expectAccessible(page);
});

test('offline, a product saves without its photo and says why', async ({ page, shop }) => {
  await signIn(page, shop.owner);
  await goOffline(page);
  await openFromMore(page, 'Products');
  await button(page, 'Add product').click();
  await fill(page, ONYX);
  await chooseFile(page, 'onyx.png', 'image/png', await tilePicture());
  await expect(page.getByRole('alert')).toContainText('A photo needs a connection. You can save without it and add it later.');
  await button(page, 'Save').click();
  await expect(row(page, 'OB-612')).toContainText('Pending sync');
  await goOnline(page);
  await expect.poll(() => shop.priya.list('/products')).toMatchObject([{ code: 'OB-612', imageUrl: null }]);
});

test('staff search and read products, but cannot edit them', async ({ page, shop }) => {
  await shop.owner.addProduct({ imageUrl: await shop.owner.uploadImage(await tilePicture()) });
  await shop.owner.addProduct({ name: 'Slate Grey', code: 'SG-36', widthMm: 300 });
  await signIn(page, shop.priya);
  await openFromMore(page, 'Products');
  await field(page, 'Search by name, code or size').fill('glossy 600x600');
  await expect(row(page, 'Slate Grey')).toHaveCount(0);
  await expect(button(page, 'Add product')).toHaveCount(0);
  await row(page, 'Statuario White').click();
  await expect(heading(page, 'Statuario White')).toBeVisible();
  await expect(shown(page, '₹1,000.00 per box')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
});

test('deleting removes an unused product, and makes a quoted one inactive', async ({ page, shop }) => {
  await shop.priya.addQuotation(await shop.priya.addCustomer(), await shop.owner.addProduct());
  await shop.owner.addProduct({ name: 'Slate Grey', code: 'SG-36' });
  await signIn(page, shop.owner);
  await openFromMore(page, 'Products');
  for (const name of ['Slate Grey', 'Statuario White']) {
    await row(page, name).click();
    await button(page, 'Delete product').click();
    await button(page, 'Delete').click();
  }
  await expect(row(page, 'Statuario White')).toContainText('Inactive');
  await expect.poll(() => shop.owner.list('/products')).toMatchObject([{ name: 'Statuario White', active: false }]);
});

test('a code that another product has is pointed out before it is saved', async ({ page, shop: { owner } }) => {
  await owner.addProduct();
  await signIn(page, owner);
  await openFromMore(page, 'Products');
  await button(page, 'Add product').click();
  await fill(page, { ...ONYX, Code: 'sw-6060' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alertdialog')).toContainText('Statuario White also has the code SW-6060.');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect.poll(() => owner.list('/products')).toHaveLength(2);
});
